"""Groups sales rows into orders."""

import hashlib
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple

# The native type, whose text form is several times faster to make than `generate_id`'s.
from uuid_utils import uuid7

from ambertill.imports.parsing.fields import ORDER_TYPE_WORDS, PAYMENT_METHOD_WORDS
from ambertill.imports.parsing.members import MemberRecord, parse_identifier
from ambertill.imports.parsing.menu import check_item_count
from ambertill.imports.parsing.problems import RowError, SkipReason
from ambertill.imports.parsing.records import ItemRecord
from ambertill.imports.parsing.sale_rows import DEFAULT_TIME, LineAmounts, SaleRowReader
from ambertill.imports.parsing.text import fold_name
from ambertill.models.base import generate_id
from ambertill.models.orders import OrderType
from ambertill.models.stores import PaymentMethod

ROW_HASH_LENGTH = 10
# Order lists return whole orders, so a wrongly mapped key must not create huge ones.
MAX_IMPORTED_LINE_COUNT = 1000


class OrderRecord(NamedTuple):
    id: str
    position: int
    number: str
    created_at: datetime
    local_date: date
    local_minute: int
    type: str
    payment_method: str
    phone_digits: str | None
    subtotal: int
    total: int
    cost_total: int


class LineRecord(NamedTuple):
    id: str
    order_position: int
    position: int
    # An index into `SalesReader.items`.
    item_index: int
    qty: int
    subtotal: int
    total: int
    cost: int


@dataclass(slots=True)
class OrderDraft:
    position: int
    local_time: datetime
    store_name: str
    type: str | None = None
    payment_method: str | None = None
    phone_digits: str | None = None
    line_count: int = 0
    subtotal: int = 0
    total: int = 0
    cost: int = 0


class SalesReader:
    """Exhaust `read_lines` first; the orders, items and members are complete after it."""

    def __init__(self, row: SaleRowReader) -> None:
        self.row = row
        self.reader = row.reader
        self.read_item_key = self.reader.memoize(self._read_item_key, "category", "itemName")
        self.read_order_key = self.reader.memoize(self._read_order_key, "orderKey")
        self.read_labels = self.reader.memoize(self._read_labels, "orderType", "paymentMethod")
        self.untimed_row_count = 0
        self.orders: dict[tuple[date, str], OrderDraft] = {}
        # The orders that have an invalid row. The date is None if that cell is the invalid one.
        self.invalid_orders: set[tuple[date | None, str]] = set()
        self.row_hash_counts: Counter[str] = Counter()
        self.items: list[ItemRecord] = []
        self.item_indexes: dict[tuple[str, str], int] = {}
        self.members: dict[str, MemberRecord] = {}

    def read_lines(self) -> Iterator[LineRecord]:
        reader, log = self.reader, self.reader.log
        other_store_names = self.find_other_store_names()
        for _ in reader.iterate_rows():
            if reader.get_text("storeName") in other_store_names:
                log.skip_rows(SkipReason.OTHER_STORE)
                continue
            try:
                result = self.row.read_skip_reason() or self.read_line()
            except RowError as error:
                log.reject_row(error)
                self.mark_order_invalid()
                continue
            if isinstance(result, SkipReason):
                log.skip_rows(result)
            else:
                yield result
        if row_count := self.untimed_row_count:
            message = f"{row_count} rows have no time and are placed at {DEFAULT_TIME:%H:%M}"
            log.warn_about_file("time_missing", message, count=row_count)

    def find_other_store_names(self) -> set[str]:
        """In a file of several stores that include the chosen one, return the others' names."""
        names = set(self.reader.cells.columns.get("storeName", [])) - {""}
        other_names = {name for name in names if fold_name(name) != fold_name(self.row.store.name)}
        if other_names != names:
            return other_names
        if len(names) > 1:
            message = f"The file has {len(names)} stores, all imported into the chosen one"
            self.reader.log.warn_about_file("several_stores", message, count=len(names))
        return set()

    def _read_order_key(self) -> str:
        order_key = self.reader.read_value("orderKey", parse_identifier) or ""
        return self.reader.limit_name_length("orderKey", order_key)

    def mark_order_invalid(self) -> None:
        local_date = None
        with suppress(RowError):
            local_date = self.row.read_sale_time().local_time.date()
        with suppress(RowError):
            self.invalid_orders.add((local_date, self.read_order_key()))

    def read_line(self) -> LineRecord | SkipReason:
        reader = self.reader
        reader.check_cell_count()
        amounts = self.row.read_amounts()
        if amounts is None:
            return SkipReason.REFUND
        local_time, has_time = self.row.read_sale_time()
        item_key = self.read_item_key()
        order = self.find_order(local_time, amounts)
        self.untimed_row_count += not has_time
        item_index = self.item_indexes.get(item_key)
        if item_index is None:
            item_index = self.add_item(item_key, amounts)
        line = LineRecord(str(uuid7()), order.position, order.line_count, item_index, *amounts)
        order.line_count += 1
        order.subtotal += amounts.subtotal
        order.total += amounts.total
        order.cost += amounts.cost
        order.local_time = min(order.local_time, local_time)
        order.phone_digits = order.phone_digits or self.read_member_digits()
        order_type, payment_method = self.read_labels()
        order.type = order.type or order_type
        order.payment_method = order.payment_method or payment_method
        return line

    def find_order(self, local_time: datetime, amounts: LineAmounts) -> OrderDraft:
        reader = self.reader
        number = self.read_order_key() or self.derive_number(local_time, amounts)
        store_name = reader.get_text("storeName")
        key = (local_time.date(), number)
        if key not in self.orders:
            self.orders[key] = OrderDraft(len(self.orders), local_time, store_name)
        if self.orders[key].store_name != store_name:
            message = "Another store in the file has this orderKey on this date"
            raise reader.build_error("orderKey", "order_key_shared", message)
        if self.orders[key].line_count >= MAX_IMPORTED_LINE_COUNT:
            limit = MAX_IMPORTED_LINE_COUNT
            message = f"More than {limit} rows have this orderKey on this date"
            raise reader.build_error("orderKey", "too_many_lines", message, limit=limit)
        return self.orders[key]

    def derive_number(self, local_time: datetime, amounts: LineAmounts) -> str:
        """Number a row without a key by its values and its occurrence, whatever its spelling."""
        _, item_name = self.read_item_key()
        values = f"{local_time:%F %T}|{item_name}|{amounts.qty}|{amounts.total}"
        row_hash = hashlib.sha256(values.encode()).hexdigest()[:ROW_HASH_LENGTH]
        self.row_hash_counts[row_hash] += 1
        return f"{row_hash}-{self.row_hash_counts[row_hash]}"

    def _read_labels(self) -> tuple[str | None, str | None]:
        order_type = ORDER_TYPE_WORDS.get(self.reader.get_keyword("orderType"))
        return order_type, PAYMENT_METHOD_WORDS.get(self.reader.get_keyword("paymentMethod"))

    def _read_item_key(self) -> tuple[str, str]:
        reader = self.reader
        reader.require_value("itemName")
        return fold_name(reader.read_name("category")), fold_name(reader.read_name("itemName"))

    def add_item(self, item_key: tuple[str, str], amounts: LineAmounts) -> int:
        category, name = self.reader.read_name("category"), self.reader.read_name("itemName")
        price, cost = amounts.subtotal // amounts.qty, amounts.cost // amounts.qty
        self.item_indexes[item_key] = len(self.items)
        self.items.append(ItemRecord(category, name, is_unpriced=True, price=price, cost=cost))
        check_item_count(len(self.items))
        return self.item_indexes[item_key]

    def read_member_digits(self) -> str | None:
        phone = self.row.read_phone()
        if phone is None:
            return None
        if phone.digits not in self.members:
            name = self.reader.read_name("memberName")
            self.members[phone.digits] = MemberRecord(
                generate_id(), phone.digits, phone.text, name, points=0
            )
        return phone.digits

    def build_orders(self) -> Iterator[OrderRecord]:
        """Leave out an order with an invalid row: a later import could not complete it."""
        for (local_date, number), order in self.orders.items():
            if not self.invalid_orders.isdisjoint([(local_date, number), (None, number)]):
                self.reader.log.skip_rows(SkipReason.INCOMPLETE, order.line_count)
                continue
            yield OrderRecord(
                id=str(uuid7()),
                position=order.position,
                number=number,
                created_at=order.local_time,
                local_date=local_date,
                local_minute=order.local_time.hour * 60 + order.local_time.minute,
                type=order.type or OrderType.TAKEOUT,
                payment_method=order.payment_method or PaymentMethod.OTHER,
                phone_digits=order.phone_digits,
                subtotal=order.subtotal,
                total=order.total,
                cost_total=order.cost,
            )
