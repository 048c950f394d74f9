"""Each report equals a plain computation from the orders of a seeded random history."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from tests.support.random_trading import RandomTrading
from tests.support.reports import get_export_rows, get_report, load_rollups, rebuild_rollups

SEEDS = range(3)
# Whole months with days around them; whole months alone; two clock changes; a single day.
RANGES = [
    (date(2026, 1, 30), date(2026, 4, 13)),
    (date(2026, 3, 1), date(2026, 4, 30)),
    (date(2026, 3, 29), date(2026, 4, 5)),
    (date(2026, 3, 8), date(2026, 3, 8)),
]


@dataclass
class Selection:
    """A range and some stores of a history, with the client that may see just those."""

    trading: RandomTrading
    start: date
    end: date
    store_ids: list[str]
    options: dict

    def get_report(self, name):
        return get_report(self.trading.cafe, name, self.start, self.end, **self.options)

    def sum_export(self, name, header):
        rows = get_export_rows(self.trading.cafe, name, self.start, self.end, **self.options)
        return sum(Decimal(row[header]) * 100 for row in rows)

    def get_local_time(self, order, record=None):
        timezone = ZoneInfo(self.trading.stores[order["storeId"]]["timezone"])
        return datetime.fromisoformat((record or order)["createdAt"]).astimezone(timezone)

    def get_date(self, order):
        return str(self.get_local_time(order).date())

    def get_period(self, order):
        periods = self.trading.stores[order["storeId"]]["periods"]
        clock_time = self.get_local_time(order).strftime("%H:%M")
        started = [period for period in periods if period["start"] <= clock_time]
        return max(started or periods, key=lambda period: period["start"])["name"]

    def list_orders(self, previous=False):
        offset = self.end - self.start + timedelta(days=1) if previous else timedelta()
        return [
            order
            for order in self.trading.orders
            if order["status"] == "completed"
            and order["storeId"] in self.store_ids
            and self.start <= self.get_local_time(order).date() + offset <= self.end
        ]

    def list_lines(self, previous=False):
        return [line for order in self.list_orders(previous) for line in order["lines"]]

    def list_refunds(self):
        return [
            refund
            for order in self.trading.orders
            for refund in order["refunds"]
            if order["storeId"] in self.store_ids
            and self.start <= self.get_local_time(order, refund).date() <= self.end
        ]


@pytest.fixture(scope="module", params=SEEDS)
def trading(shared_server, request):
    shared_server.clock.reset()
    return RandomTrading(shared_server, request.param)


@pytest.fixture
def selections(trading, clock):
    clock.set("2026-05-10T12:00Z")
    first_id, second_id, third_id = trading.stores
    manager = trading.cafe.add_staff("manager", trading.store_records[1:], can_see_profit=True)
    store_choices = [
        ([first_id, second_id, third_id], {}),
        ([second_id, third_id], {"client": manager}),
        ([first_id], {"storeId": first_id}),
    ]
    return [Selection(trading, *dates, *stores) for dates in RANGES for stores in store_choices]


def sum_by(records, key, value="total"):
    """Sum `value` by `key`. Each is a field name or a function. Zero sums equal missing ones."""
    sums = Counter()
    for record in records:
        group = key(record) if callable(key) else record[key]
        sums[group] += value(record) if callable(value) else record[value]
    return sums


def sum_field(records, name):
    return sum(record[name] for record in records)


def count_by(records, key):
    return sum_by(records, key, lambda record: 1)


def calculate_line_profit(line):
    return (line["unitPrice"] - line["unitCost"]) * line["qty"] - line["discount"]


def test_the_overview_report_matches_the_orders(selections):
    for selection in selections:
        report, orders = selection.get_report("overview"), selection.list_orders()
        tenders = [tender for order in orders for tender in order["tenders"]]
        refunds, methods = selection.list_refunds(), report["paymentMethods"]

        assert report["revenue"] == sum_field(orders, "total")
        assert report["orderCount"] == len(orders)
        assert report["previousRevenue"] == sum_field(selection.list_orders(previous=True), "total")
        assert report["taxTotal"] == sum_field(orders, "taxTotal")
        assert report["tipTotal"] == sum_field(orders, "tip")
        assert report["netRevenue"] == sum_field(orders, "total") - sum_field(refunds, "total")
        assert sum_by(report["days"], "date", "revenue") == sum_by(orders, selection.get_date)
        assert sum_by(report["stores"], "id", "revenue") == sum_by(orders, "storeId")
        assert sum_by(report["orderTypes"], "type", "revenue") == sum_by(orders, "type")
        assert sum_by(methods, "method", "amount") == sum_by(tenders, "method", "amount")
        assert sum_by(methods, "method", "refundedAmount") == sum_by(refunds, "method", "amount")


def test_the_taxes_report_matches_the_orders(selections):
    for selection in selections:
        rates = selection.get_report("taxes")["items"]

        assert sum_by(rates, "rate", "tax") == sum_by(selection.list_lines(), "taxRate", "tax")
        assert sum_field(rates, "refundedTax") == sum_field(selection.list_refunds(), "taxTotal")


def test_the_time_periods_report_matches_the_orders(selections):
    for selection in selections:
        report, orders = selection.get_report("time-periods"), selection.list_orders()
        periods, previous_orders = report["items"], selection.list_orders(previous=True)
        times = [selection.get_local_time(order) for order in orders]

        assert sum_by(periods, "name", "revenue") == sum_by(orders, selection.get_period)
        assert sum_by(periods, "name", "orderCount") == count_by(orders, selection.get_period)
        assert sum_by(periods, "name", "previousRevenue") == sum_by(
            previous_orders, selection.get_period
        )
        assert sum_by(
            report["heatmap"], lambda cell: (cell["weekday"], cell["hour"]), "orderCount"
        ) == count_by(times, lambda time: (time.weekday(), time.hour))


def test_the_categories_report_matches_the_orders(selections):
    for selection in selections:
        categories, lines = selection.get_report("categories")["items"], selection.list_lines()

        assert sum_by(categories, "id", "revenue") == sum_by(lines, "categoryIdSnapshot")
        assert sum_by(categories, "id", "qty") == sum_by(lines, "categoryIdSnapshot", "qty")
        assert sum(sum(row["trend"]) for row in categories) == sum_field(lines, "total")
        assert sum_field(categories, "revenue") == sum_field(selection.list_orders(), "total")


def test_the_menu_ranking_report_matches_the_orders(selections):
    for selection in selections:
        report, lines = selection.get_report("menu-ranking"), selection.list_lines()
        best_sellers, previous_lines = report["bestSellers"], selection.list_lines(previous=True)

        assert sum_by(best_sellers, "id", "qty") == sum_by(lines, "menuItemId", "qty")
        assert sum_by(best_sellers, "id", "revenue") == sum_by(lines, "menuItemId")
        assert sum_field(best_sellers, "revenue") == sum_field(selection.list_orders(), "total")
        assert sum_by(report["slowMovers"], "id", "previousQty") == sum_by(
            previous_lines, "menuItemId", "qty"
        )


def test_the_members_report_matches_the_orders(selections):
    for selection in selections:
        report = selection.get_report("members")
        orders = [order for order in selection.list_orders() if order["memberId"]]
        visits = count_by(orders, "memberId")
        previous_ids = {order["memberId"] for order in selection.list_orders(previous=True)}

        assert report["purchasingMemberCount"] == len(visits)
        assert report["repeatMemberCount"] == sum(count >= 2 for count in visits.values())
        assert report["memberRevenue"] == sum_field(orders, "total")
        assert report["previous"]["purchasingMemberCount"] == len(previous_ids - {None})
        assert sum_by(report["topSpenders"], "id", "revenue") == sum_by(orders, "memberId")


def test_the_profit_report_matches_the_orders(selections):
    for selection in selections:
        report, lines = selection.get_report("profit"), selection.list_lines()
        orders = selection.list_orders()
        profit = sum(map(calculate_line_profit, lines))
        inclusive_tax = sum_by(orders, "taxMode", "taxTotal")["inclusive"]

        assert (report["profit"], report["discount"]) == (profit, sum_field(orders, "discount"))
        assert report["profitExcludingTax"] == profit - inclusive_tax
        assert sum_by(report["items"], "id", "profit") == sum_by(
            lines, "menuItemId", calculate_line_profit
        )
        for table in ("days", "categories", "items"):
            assert sum_field(report[table], "profitExcludingTax") == profit - inclusive_tax


def test_the_trends_report_matches_the_orders(selections):
    for selection in selections:
        points, orders = selection.get_report("trends")["items"], selection.list_orders()
        previous_orders = selection.list_orders(previous=True)

        assert len(points) == (selection.end - selection.start).days + 1
        assert sum_by(points, "date", "revenue") == sum_by(orders, selection.get_date)
        assert sum_by(points, "date", "orderCount") == count_by(orders, selection.get_date)
        assert sum_field(points, "previousRevenue") == sum_field(previous_orders, "total")


def test_exports_reconcile_with_the_overview(selections):
    for selection in selections:
        report = selection.get_report("overview")

        assert selection.sum_export("orders", "Total") == report["revenue"]
        assert selection.sum_export("lines", "Line total") == report["revenue"]
        assert selection.sum_export("refunds", "Total") == report["refundTotal"]
        assert selection.sum_export("tenders", "Amount") == sum_field(
            report["paymentMethods"], "amount"
        )


def test_rollups_match_a_rebuild(trading):
    assert load_rollups(trading.cafe) == rebuild_rollups(trading.cafe)
