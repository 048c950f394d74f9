"""Builds the table rows of the demo's Completed orders, which are too many for checkout."""

import json
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from ambertill.members.points import calculate_points
from ambertill.models.accounts import User
from ambertill.models.base import generate_id
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Level, Member
from ambertill.models.stores import DiningTable, Store
from ambertill.orders.lines import get_tax_rate
from ambertill.orders.numbering import format_order_number, get_pickup_number
from ambertill.orders.pricing import (
    calculate_discount,
    calculate_order_totals,
    calculate_unit_price,
)
from dev.demo.demand import BasketLine

TableRow = dict[str, Any]

CUSTOMER_NAMES = ["Sam", "Priya", "Leo", "Noor", "Jo", "Mateo", "Ivy", "Kai"]
COUPON_USE_PROBABILITY = 0.5


@dataclass(frozen=True)
class Visit:
    store: Store
    local_date: date
    local_minute: int
    daily_sequence: int
    basket: list[BasketLine]
    member: Member | None


@dataclass
class OrderRowBuilder:
    """Collects rows by table name, and updates the stores, members and issues that it is given."""

    generator: Random
    cashier: User
    cook: User
    tables: dict[UUID, list[DiningTable]]
    levels: list[Level]
    issues: dict[UUID, list[tuple[CouponIssue, Coupon]]]
    rows: dict[str, list[TableRow]] = field(default_factory=lambda: defaultdict(list))

    def add_order(self, visit: Visit) -> None:
        store = visit.store
        order: TableRow = {"id": generate_id(), "brand_id": store.brand_id, "store_id": store.id}
        self.rows["orders"].append(order)
        order |= self.build_identity(visit) | self.build_service(visit)
        order |= self.add_lines(order, visit)
        order |= self.credit_member(order, visit.member)
        self.add_tender(order)
        self.add_timeline(order, store)

    def add_child_row(self, table_name: str, order: TableRow, **values: Any) -> None:
        keys = {"id": generate_id(), "brand_id": order["brand_id"], "order_id": order["id"]}
        self.rows[table_name].append(keys | values)

    def build_identity(self, visit: Visit) -> TableRow:
        local_time = time(*divmod(visit.local_minute, 60), tzinfo=ZoneInfo(visit.store.timezone))
        created_at = datetime.combine(visit.local_date, local_time)
        rush_factor = 1.8 if local_time.hour in (8, 12, 13) else 1
        wait = timedelta(seconds=self.generator.uniform(10, 110) * rush_factor)
        preparation = timedelta(seconds=self.generator.uniform(60, 150) * len(visit.basket))
        return {
            "number": format_order_number(visit.local_date, visit.daily_sequence),
            "daily_sequence": visit.daily_sequence,
            "pickup_number": get_pickup_number(visit.daily_sequence),
            "status": "completed",
            "local_date": visit.local_date,
            "local_minute": visit.local_minute,
            "created_by": self.cashier.id,
            "created_at": created_at,
            "started_at": created_at + wait,
            "completed_at": created_at + wait + preparation,
        }

    def build_service(self, visit: Visit) -> TableRow:
        [order_type] = self.generator.choices(["takeout", "dine_in", "pickup"], [52, 36, 12])
        table = self.generator.choice(self.tables[visit.store.id])
        name = self.generator.choice(CUSTOMER_NAMES)
        return {
            "type": order_type,
            "table_id": table.id if order_type == "dine_in" else None,
            "table_label": table.label if order_type == "dine_in" else None,
            "customer_name": name if order_type == "pickup" and not visit.member else None,
        }

    def use_coupon(self, order: TableRow, member: Member | None, subtotal: int) -> int:
        """Sometimes spend one of the member's valid issues on `order`. Return the discount."""
        order |= {"coupon_issue_id": None, "coupon_title": None}
        for issue, coupon in self.issues.get(member.id, []) if member else []:
            if (
                issue.used_order_id is None
                and coupon.valid_from <= order["local_date"] <= coupon.valid_to
                and subtotal >= coupon.min_spend
                and self.generator.random() < COUPON_USE_PROBABILITY
            ):
                issue.used_order_id = order["id"]
                order |= {"coupon_issue_id": issue.id, "coupon_title": coupon.title}
                return calculate_discount(subtotal, coupon.kind, coupon.value)
        return 0

    def add_lines(self, order: TableRow, visit: Visit) -> TableRow:
        """Add the order's lines, and return its amounts."""
        store, basket = visit.store, visit.basket
        prices = [
            calculate_unit_price(line.item.price, [each["price_delta"] for each in line.options])
            for line in basket
        ]
        subtotals = [price * line.qty for price, line in zip(prices, basket, strict=True)]
        rates = [get_tax_rate(store, line.item.category_id) for line in basket]
        discount = self.use_coupon(order, visit.member, sum(subtotals))
        tip_percent = self.generator.choice([0, 0, 10, 15]) if store.tips_enabled else 0
        tip = (sum(subtotals) - discount) * tip_percent // 100
        totals = calculate_order_totals(subtotals, rates, discount, store.tax_mode, tip)
        for index, line in enumerate(basket):
            self.add_child_row(
                "order_lines",
                order,
                position=index,
                menu_item_id=line.item.id,
                category_id_snapshot=line.item.category_id,
                name_snapshot=line.item.name,
                unit_price=prices[index],
                unit_cost=line.item.cost,
                qty=line.qty,
                options=json.dumps(line.options),
                subtotal=subtotals[index],
                discount=totals.line_discounts[index],
                cost=line.item.cost * line.qty,
                tax_rate=rates[index],
                tax=totals.line_taxes[index],
            )
        return {
            "subtotal": totals.subtotal,
            "discount": totals.discount,
            "total": totals.total,
            "cost_total": sum(line.item.cost * line.qty for line in basket),
            "tax_mode": store.tax_mode.value,
            "tax_total": totals.tax_total,
            "tip": tip,
            "amount_due": totals.amount_due,
        }

    def credit_member(self, order: TableRow, member: Member | None) -> TableRow:
        if member is None:
            return {"member_id": None, "points_earned": 0, "points_multiplier": None}
        level = [level for level in self.levels if level.min_spend <= member.total_spend][-1]
        points = calculate_points(order["total"], level.points_multiplier)
        self.add_child_row(
            "points_entries",
            order,
            member_id=member.id,
            delta=points,
            reason="earn",
            note="",
            at=order["completed_at"],
        )
        if member.visits == 0:
            member.created_at = member.first_visit_at = order["created_at"]
            member.first_visit_date = order["local_date"]
        member.last_visit_at, member.last_visit_date = order["created_at"], order["local_date"]
        member.visits += 1
        member.total_spend += order["total"]
        member.points += points
        return {
            "member_id": member.id,
            "points_earned": points,
            "points_multiplier": level.points_multiplier,
        }

    def add_tender(self, order: TableRow) -> None:
        [method] = self.generator.choices(["card_terminal", "cash", "qr_wallet"], [62, 23, 15])
        amount = order["amount_due"]
        change = -amount % 500 if method == "cash" else 0
        self.add_child_row(
            "tenders", order, method=method, amount=amount, tendered=amount + change, change=change
        )

    def add_timeline(self, order: TableRow, store: Store) -> None:
        steps = [("created", self.cashier), ("started", self.cook), ("completed", self.cook)]
        for kind, user in steps:
            store.revision += 1
            self.add_child_row(
                "order_events",
                order,
                revision=store.revision,
                kind=kind,
                user_id=user.id,
                user_name=user.name,
                details="{}",
                at=order[f"{kind}_at"],
            )
        order["revision"] = store.revision
