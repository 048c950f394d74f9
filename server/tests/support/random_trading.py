"""A seeded history of trading through the API, across time zones and daylight-saving changes."""

import random
from datetime import UTC, datetime, timedelta

from ambertill.models.stores import PaymentMethod, PeriodName
from tests.support.cafe import Cafe
from tests.support.refunds import refund_order
from tests.support.responses import read_json

TIME_ZONES = ["America/New_York", "Europe/Madrid", "America/Havana", "Australia/Lord_Howe"]
FIXED_TIME_ZONES = ["Pacific/Kiritimati", "Asia/Kathmandu", "Pacific/Pago_Pago"]
# The turns of two months, and the days on which the clocks of `TIME_ZONES` change.
ANCHOR_DATES = ["2026-01-31", "2026-02-28", "2026-03-08", "2026-03-29", "2026-04-05", "2026-04-12"]
ORDER_COUNT = 40


class RandomTrading:
    """`orders` holds each order as the API last returned it, and `stores` each store by id."""

    def __init__(self, server, seed):
        self.random = random.Random(seed)
        self.clock = server.clock
        self.cafe = cafe = Cafe(server, timezone=self.random.choice(TIME_ZONES))
        other_stores = [
            cafe.add_store("Old Town", self.random.choice(TIME_ZONES)),
            cafe.add_store("Airport", self.random.choice(FIXED_TIME_ZONES)),
        ]
        self.store_records = [cafe.store, *other_stores]
        self.categories = [cafe.add_category(name) for name in ("Coffee", "Food", "Retail")]
        self.items = [self._add_item(index) for index in range(7)]
        self.members = [cafe.add_member(f"Member {index}") for index in range(6)]
        self.stores = {}
        self.orders = []

        for store in self.store_records:
            self._edit_store(store)
        for instant in sorted(self._choose_instant() for _ in range(ORDER_COUNT)):
            self.clock.now = instant
            self.orders.append(self._place_order())
            self._change_something()
        self.orders = [cafe.get_order(order) for order in self.orders]

    def _choose_instant(self):
        anchor = datetime.fromisoformat(self.random.choice(ANCHOR_DATES)).replace(tzinfo=UTC)
        return anchor + timedelta(minutes=30 * self.random.randint(-24, 60))

    def _add_item(self, index):
        price, cost = self.random.randint(1, 1500), self.random.choice([0, 99, 333])
        return self.cafe.add_item(f"Item {index}", price, cost, self.random.choice(self.categories))

    def _edit_store(self, store):
        starts = [f"{n // 2:02}:{n % 2 * 30:02}" for n in sorted(self.random.sample(range(48), 5))]
        periods = zip(PeriodName, starts, starts[1:] + starts[:1], strict=True)
        body = {
            "periods": [{"name": name, "start": start, "end": end} for name, start, end in periods],
            "taxMode": self.random.choice(["none", "inclusive", "exclusive"]),
            "taxRate": self.random.choice(["8.875", "21"]),
            "categoryTaxRates": {str(self.categories[0].id): self.random.choice(["0", "5.5"])},
            "tipsEnabled": True,
        }
        self.stores[str(store.id)] = read_json(self.cafe.owner.patch(f"/stores/{store.id}", body))

    def _place_order(self):
        cafe, choose = self.cafe, self.random.choice
        items = [(choose(self.items), choose([1, 1, 2, 7])) for _ in range(choose([1, 2, 4]))]
        member = choose([None, None, *self.members])
        fields = {
            "storeId": choose(self.store_records).id,
            "type": choose(["takeout", "pickup"]),
            "customerName": "Sam",
            "memberId": member and member.id,
            "tip": choose([0, 0, 75]),
        }
        if member and self.random.random() < 0.5:
            coupon = cafe.add_coupon(*choose([("percent", 7), ("amount", 333), ("amount", 5000)]))
            fields["couponIssueId"] = cafe.add_coupon_issue(member, coupon).id

        # A checkout with a wrong total is refused with the right amounts.
        quote = cafe.post_checkout(items, total=10**9, **fields).json()["params"]
        tenders = self._split_payment(quote["amountDue"])
        order = cafe.check_out(items, total=quote["total"], tenders=tenders, **fields)
        return choose([cafe.complete] * 8 + [cafe.cancel, cafe.start])(order)

    def _split_payment(self, amount_due):
        first_amount = self.random.choice([0, amount_due // 3])
        return [
            {"method": self.random.choice(list(PaymentMethod)), "amount": amount}
            for amount in (first_amount, amount_due - first_amount)
            if amount
        ]

    def _change_something(self):
        draw = self.random.random()
        if draw < 0.1:
            self._edit_store(self.random.choice(self.store_records))
        elif draw < 0.2:
            category = self.random.choice(self.categories)
            self.cafe.server.update(self.random.choice(self.items), category_id=category.id)
        elif draw < 0.4:
            order = self.cafe.get_order(self.random.choice(self.orders))
            if order["status"] == "completed" and not order["refunds"]:
                method = self.random.choice(list(PaymentMethod))
                refund_order(self.cafe.owner, order, {0: 1}, method=method)
