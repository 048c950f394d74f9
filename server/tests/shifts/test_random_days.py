"""Random days of sales, cancellations and refunds reconcile to the minor unit."""

from collections import Counter
from decimal import Decimal

from hypothesis import given, settings
from hypothesis import strategies as st

from ambertill.models.stores import PaymentMethod, TaxMode
from ambertill.orders.pricing import calculate_order_totals
from tests.support.cafe import Cafe
from tests.support.refunds import patch_tender, refund_order
from tests.support.responses import read_json
from tests.support.shifts import close_shift, open_shift, post_cash_movement

METHODS = [method.value for method in PaymentMethod]
RATES = [Decimal(rate) for rate in ("0", "5.5", "8.875", "21")]
OUTCOMES = ["pending", "cancelled", "completed", "corrected", "partly_refunded", "refunded"]
DAYS = st.randoms(use_true_random=True)


class RandomDay:
    """Drives one store through the API, with two tax rates, coupons, tips and split tenders."""

    def __init__(self, server, random):
        self.random = random
        self.cafe = Cafe(server)
        self.member = self.cafe.add_member()
        self.tax_mode = random.choice(list(TaxMode))
        food = self.cafe.add_category("Food")
        self.rates = {self.cafe.drinks.id: random.choice(RATES), food.id: random.choice(RATES)}
        self.items = [
            self.cafe.add_item(f"Item {index}", random.randint(1, 2000), category=category)
            for index, category in enumerate([self.cafe.drinks, food] * 2)
        ]
        self.cafe.update_store(
            tax_mode=self.tax_mode,
            category_tax_rates={str(key): str(rate) for key, rate in self.rates.items()},
            tips_enabled=True,
        )

    def build_tenders(self, amount_due):
        cash = self.random.choice([0, amount_due, self.random.randint(0, amount_due)])
        tenders = [
            {"method": "cash", "amount": cash, "tendered": cash + self.random.randint(0, 500)},
            {"method": self.random.choice(METHODS), "amount": amount_due - cash},
        ]
        return [tender for tender in tenders if tender["amount"]]

    def check_out(self):
        random = self.random
        chosen_items = random.sample(self.items, random.randint(1, 3))
        items = [(item, random.randint(1, 4)) for item in chosen_items]
        subtotals = [item.price * qty for item, qty in items]
        discount = min(random.choice([0, random.randint(1, 3000)]), sum(subtotals))
        tip = random.choice([0, random.randint(1, 300)])
        rates = [self.rates[item.category_id] for item in chosen_items]
        totals = calculate_order_totals(subtotals, rates, discount, self.tax_mode, tip)
        fields = {"memberId": self.member.id, "tip": tip}
        if discount:
            coupon = self.cafe.add_coupon(kind="amount", value=discount)
            fields["couponIssueId"] = self.cafe.add_coupon_issue(self.member, coupon).id
        tenders = self.build_tenders(totals.amount_due)
        return self.cafe.check_out(items, total=totals.total, tenders=tenders, **fields)

    def split_into_parts(self, order):
        """Return refund quantities, by line index, that together cover the whole order."""
        parts = [Counter() for _ in range(self.random.randint(1, 5))]
        for index, line in enumerate(order["lines"]):
            for _ in range(line["qty"]):
                self.random.choice(parts)[index] += 1
        return [part for part in parts if part]

    def refund(self, order, quantities, **fields):
        method = self.random.choice(METHODS)
        return refund_order(self.cafe.owner, order, quantities, method=method, **fields)

    def run_order(self, outcome):
        order = self.check_out()
        if outcome == "cancelled":
            self.cafe.cancel(order)
        elif outcome != "pending":
            self.cafe.complete(order)
        if outcome == "corrected" and order["tenders"]:
            read_json(patch_tender(self.cafe.owner, order, self.random.choice(METHODS)))
        if outcome in ("partly_refunded", "refunded"):
            first_part, *other_parts = self.split_into_parts(order)
            self.refund(order, first_part, includeTip=self.random.choice([True, False]))
            for part in other_parts if outcome == "refunded" else []:
                self.refund(order, part)


def sum_money_by_method(orders):
    amounts = dict.fromkeys(METHODS, 0)
    for order in orders:
        for tender in order["tenders"]:
            amounts[tender["method"]] += 0 if tender["repaidAt"] else tender["amount"]
        for refund in order["refunds"]:
            amounts[refund["method"]] -= refund["amount"]
    return amounts


@settings(max_examples=8)
@given(random=DAYS)
def test_tenders_less_repayments_and_refunds_equal_the_report(server, random):
    day = RandomDay(server, random)
    opening_cash, cash_in, cash_out = (random.randint(1, 9000) for _ in range(3))
    shift = open_shift(day.cafe, opening_cash)
    read_json(post_cash_movement(day.cafe, shift, "cash_in", cash_in))
    for outcome in random.choices(OUTCOMES, k=8):
        day.run_order(outcome)
    read_json(post_cash_movement(day.cafe, shift, "cash_out", cash_out))

    closed = close_shift(day.cafe, shift)

    report = closed["report"]
    expected = sum_money_by_method(day.cafe.list_orders()["items"])
    reported = {entry["method"]: entry["net"] for entry in report["paymentMethods"]}
    exclusive_tax = report["taxTotal"] if day.tax_mode is TaxMode.EXCLUSIVE else 0
    assert dict.fromkeys(METHODS, 0) | reported == expected
    assert report["netCollected"] == sum(expected.values())
    assert report["netCollected"] == report["netSales"] + exclusive_tax + report["tipTotal"]
    assert closed["expectedCash"] == opening_cash + expected["cash"] + cash_in - cash_out


@settings(max_examples=15)
@given(random=DAYS)
def test_an_order_refunded_in_parts_returns_its_total_plus_exclusive_tax(server, random):
    day = RandomDay(server, random)
    order = day.cafe.complete(day.check_out())

    refunds = [day.refund(order, part) for part in day.split_into_parts(order)]

    exclusive_tax = order["taxTotal"] if day.tax_mode is TaxMode.EXCLUSIVE else 0
    assert sum(refund["amount"] for refund in refunds) == order["total"] + exclusive_tax
    assert sum(refund["taxTotal"] for refund in refunds) == order["taxTotal"]
    assert sum(refund["pointsReversed"] for refund in refunds) == order["pointsEarned"]
