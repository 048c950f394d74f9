"""Reads the cells of one sales row."""

from datetime import UTC, date, datetime, time
from decimal import ROUND_HALF_UP, Decimal
from functools import lru_cache, partial
from typing import NamedTuple
from zoneinfo import ZoneInfo

from ambertill.imports.parsing.dates import parse_date, parse_time, split_timestamp
from ambertill.imports.parsing.fields import FALSE_WORDS, NON_SALE_WORDS, SALE_WORDS, TRUE_WORDS
from ambertill.imports.parsing.job import TargetStore
from ambertill.imports.parsing.members import Phone, parse_phone
from ambertill.imports.parsing.problems import CellError, RowError, SkipReason
from ambertill.imports.parsing.rows import CACHE_SIZE, RowReader
from ambertill.models.imports import DateOrder
from ambertill.schemas import MAX_LINE_QTY, MAX_PRICE

MAX_QTY = 99_999
MAX_LINE_AMOUNT = MAX_PRICE * MAX_LINE_QTY
EARLIEST_DATE = date(1970, 1, 2)
DEFAULT_TIME = time(12)
AMOUNT_FIELDS = ("qty", "unitPrice", "lineSubtotal", "lineTotal", "lineCost")
STATUS_FIELDS = ("status", "transactionType")


class SaleTime(NamedTuple):
    local_time: datetime
    has_time: bool


class LineAmounts(NamedTuple):
    qty: int
    subtotal: int
    total: int
    cost: int


class SaleRowReader:
    def __init__(self, reader: RowReader, store: TargetStore, date_order: DateOrder) -> None:
        self.reader = reader
        self.store = store
        self.zone = ZoneInfo(store.timezone)
        self.parse_date = lru_cache(CACHE_SIZE)(partial(parse_date, order=date_order))
        self.parse_time = lru_cache(CACHE_SIZE)(parse_time)
        self.status_fields = [name for name in STATUS_FIELDS if name in reader.mapping]
        self.read_skip_reason = reader.memoize(self._read_skip_reason, *STATUS_FIELDS)
        self.read_sale_time = reader.memoize(self._read_sale_time, "date", "time")
        self.read_amounts = reader.memoize(self._read_amounts, *AMOUNT_FIELDS)
        self.read_phone = reader.memoize(self._read_phone, "memberPhone")

    def _read_skip_reason(self) -> SkipReason | None:
        """Return why the row is not a sale. A column named `Void?` holds yes or no."""
        for field_name in self.status_fields:
            word = self.reader.get_keyword(field_name)
            column_words = self.reader.fold_keyword(self.reader.mapping[field_name]).split()
            flag_word = next((name for name in column_words if name in NON_SALE_WORDS), None)
            if flag_word and word in TRUE_WORDS:
                word = flag_word
            if word in NON_SALE_WORDS:
                return SkipReason(NON_SALE_WORDS[word])
            if word and word not in SALE_WORDS and not (flag_word and word in FALSE_WORDS):
                message = f"{field_name} is neither a sale nor a void, cancellation or refund"
                raise self.reader.build_error(field_name, "unknown_status", message)
        return None

    def parse_time_cell(self, text: str) -> time:
        """Parse a time, or the time within a full timestamp."""
        return self.parse_time(split_timestamp(text)[1] or text)

    def parse_date_cell(self, text: str) -> tuple[date, time | None]:
        date_text, time_text = split_timestamp(text)
        day = self.parse_date(date_text)
        # An offset can still move the date by a day, so the exact check comes later.
        if day < EARLIEST_DATE or day.year > self.store.today.year + 1:
            raise self.build_range_error()
        return day, self.parse_time(time_text) if time_text else None

    def build_range_error(self) -> CellError:
        message = f"date is not between {EARLIEST_DATE} and today, {self.store.today}"
        return CellError("date_out_of_range", message)

    def _read_sale_time(self) -> SaleTime:
        reader = self.reader
        date_cell = reader.read_value("date", self.parse_date_cell)
        if date_cell is None:
            raise reader.build_error("date", "required", "date is empty")
        day, time_in_date = date_cell
        time_of_day = reader.read_value("time", self.parse_time_cell) or time_in_date
        wall_time = time_of_day or DEFAULT_TIME
        timestamp = datetime.combine(day, wall_time, wall_time.tzinfo or self.zone)
        # The round trip through UTC moves a time that daylight saving skips to one that exists.
        local_time = timestamp.astimezone(UTC).astimezone(self.zone)
        if local_time.date() > self.store.today:
            error = self.build_range_error()
            raise reader.build_error("date", error.code, error.message)
        return SaleTime(local_time, has_time=time_of_day is not None)

    def _read_amounts(self) -> LineAmounts | None:
        """Return the line's amounts, or None for a refund: a negative quantity or amount."""
        reader = self.reader
        for field_name in ("qty", "lineTotal"):
            if field_name in reader.mapping:
                reader.require_value(field_name)
        exact_qty = reader.read_number("qty", MAX_QTY)
        total = reader.read_amount("lineTotal", MAX_LINE_AMOUNT)
        subtotal = reader.read_amount("lineSubtotal", MAX_LINE_AMOUNT)
        if (exact_qty or 0) < 0 or (total or 0) < 0 or (subtotal or 0) < 0:
            return None
        if exact_qty == 0:
            raise reader.build_error("qty", "zero_quantity", "qty is 0")

        if subtotal is None:
            subtotal = self.multiply_unit_price(exact_qty or 1, total)
        if subtotal < 0:
            return None
        total = subtotal if total is None else total
        cost = reader.read_cost("lineCost", MAX_LINE_AMOUNT) or 0
        qty = 1 if exact_qty is None else max(int(exact_qty.to_integral_value(ROUND_HALF_UP)), 1)
        if exact_qty not in (None, qty):
            message = f"qty is not a whole number; counted as {qty}, with the exact amount"
            reader.warn("qty", "quantity_rounded", message, qty=qty)
        return LineAmounts(qty, max(subtotal, total), total, cost)

    def multiply_unit_price(self, qty: Decimal | int, total: int | None) -> int:
        """Return the subtotal of a line that does not state one."""
        reader = self.reader
        unit_price = reader.read_amount("unitPrice", MAX_LINE_AMOUNT)
        if unit_price is None:
            if total is None:
                field_name = "unitPrice" if "unitPrice" in reader.mapping else "lineSubtotal"
                raise reader.build_error(field_name, "required", f"{field_name} is empty")
            return total
        subtotal = int(Decimal(unit_price * qty).to_integral_value(ROUND_HALF_UP))
        if abs(subtotal) > MAX_LINE_AMOUNT:
            message = f"unitPrice times qty exceeds {MAX_LINE_AMOUNT} minor units"
            raise reader.build_error("unitPrice", "number_too_large", message)
        return subtotal

    def _read_phone(self) -> Phone | None:
        """Return the member's phone. A sale with an invalid one is imported without a member."""
        try:
            return self.reader.read_value("memberPhone", parse_phone)
        except RowError as error:
            self.reader.warn("memberPhone", "member_ignored", error.problem.message)
            return None
