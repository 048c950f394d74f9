"""A brand with one store, and factories for its data."""

import secrets
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Level, Member
from ambertill.models.menu import Category, MenuItem
from ambertill.models.staff import StaffMember
from ambertill.models.stores import DiningTable, Store
from tests.support.responses import read_json


class Cafe:
    """`add_*` inserts a record and returns its model. The order methods go through the API."""

    def __init__(self, server, timezone="UTC", currency="USD"):
        self.server = server
        self.owner = server.add_user()
        body = {
            "name": "Harbor Coffee",
            "currency": currency,
            "store": {"name": "Harbor Street", "timezone": timezone},
        }
        self.brand_id = UUID(read_json(self.owner.post("/brands", body))["id"])
        [(self.store,)] = server.query(select(Store).where(Store.brand_id == self.brand_id))

    @cached_property
    def manager(self):
        return self.add_staff("manager")

    @cached_property
    def cashier(self):
        return self.add_staff("cashier")

    @cached_property
    def kitchen(self):
        return self.add_staff("kitchen")

    @cached_property
    def drinks(self):
        return self.add_category("Drinks")

    @cached_property
    def latte(self):
        return self.add_item("Latte", price=450, cost=120)

    def add(self, model, **values):
        return self.server.insert(model(brand_id=self.brand_id, **values))

    def add_staff(self, role, stores=None, can_see_profit=False):
        """Return the client of a new staff member."""
        client = self.server.add_user(name=f"{role.title()} User")
        self.add(
            StaffMember,
            user_id=client.user.id,
            email=client.user.email,
            role=role,
            store_ids=[store.id for store in stores or [self.store]],
            can_see_profit=can_see_profit,
            status="active",
            created_at=self.server.clock(),
        )
        return client

    def add_store(self, name="Old Town", timezone="UTC", **values):
        now = self.server.clock()
        return self.add(Store, name=name, timezone=timezone, created_at=now, **values)

    def update_store(self, **values):
        self.server.update(self.store, **values)

    def add_table(self, label="T1", store=None):
        return self.add(DiningTable, store_id=(store or self.store).id, label=label, seats=2)

    def add_category(self, name, sort=0):
        return self.add(Category, name=name, sort=sort)

    def add_item(self, name, price, cost=0, category=None, **values):
        return self.add(
            MenuItem,
            category_id=(category or self.drinks).id,
            name=name,
            price=price,
            cost=cost,
            updated_at=self.server.clock(),
            **values,
        )

    def add_member(self, name="Ana Ruiz", phone=None, **values):
        digits = phone or f"555{secrets.randbelow(10**9):09d}"
        now = self.server.clock()
        return self.add(
            Member, name=name, phone=digits, phone_digits=digits, created_at=now, **values
        )

    def add_level(self, name, min_spend, points_multiplier):
        return self.add(Level, name=name, min_spend=min_spend, points_multiplier=points_multiplier)

    def add_coupon(self, kind="percent", value=10, **values):
        defaults = {
            "title": "Spring offer",
            "valid_from": date(2026, 1, 1),
            "valid_to": date(2026, 12, 31),
            "created_at": self.server.clock(),
        }
        return self.add(Coupon, kind=kind, value=value, **(defaults | values))

    def add_coupon_issue(self, member, coupon=None):
        coupon = coupon or self.add_coupon()
        self.server.update(coupon, issued_count=Coupon.issued_count + 1)
        now = self.server.clock()
        return self.add(CouponIssue, coupon_id=coupon.id, member_id=member.id, issued_at=now)

    def build_checkout(self, items=None, *, total=None, amount_due=None, method="cash", **fields):
        """Return a checkout body for `items`, a list of (item, qty): two lattes by default.

        Give `total` when options or a coupon change it, and `amount_due` for tax or a tip.
        `fields` are more JSON fields, such as `memberId`.
        """
        items = items or [(self.latte, 2)]
        total = sum(item.price * qty for item, qty in items) if total is None else total
        amount_due = total if amount_due is None else amount_due
        return {
            "storeId": self.store.id,
            "type": "takeout",
            "lines": [{"menuItemId": item.id, "qty": qty} for item, qty in items],
            "tenders": [{"method": method, "amount": amount_due}] if amount_due else [],
            "expectedTotal": total,
            **fields,
        }

    def post_checkout(self, items=None, *, client=None, key=None, **options):
        return (client or self.owner).post(
            "/orders", self.build_checkout(items, **options), key=key
        )

    def check_out(self, items=None, **options):
        """Return a new Pending order, as JSON."""
        return read_json(self.post_checkout(items, **options))

    def post_status(self, order, status, client=None):
        body = {"status": status, "expectedStatus": order["status"]}
        return (client or self.owner).post(f"/orders/{order['id']}/status", body)

    def start(self, order):
        return read_json(self.post_status(order, "in_progress"))

    def complete(self, order):
        started = self.start(order) if order["status"] == "pending" else order
        return read_json(self.post_status(started, "completed"))

    def sell(self, items=None, **options):
        """Return a new Completed order, as JSON."""
        return self.complete(self.check_out(items, **options))

    def post_cancel(self, order, client=None, reason="Changed their mind"):
        return (client or self.owner).post(f"/orders/{order['id']}/cancel", {"reason": reason})

    def cancel(self, order, client=None):
        return read_json(self.post_cancel(order, client))

    def get_order(self, order):
        return read_json(self.owner.get(f"/orders/{order['id']}"))

    def list_orders(self, **params):
        return read_json(self.owner.get("/orders", params={"storeId": self.store.id, **params}))
