"""Gives a café a sales history through an import."""

from datetime import date, timedelta
from uuid import uuid4

from tests.support.imports import SALES_HEADER, import_file

TODAY = date(2026, 3, 10)


def list_days_ago(first, last=1):
    """Return the dates from `first` days before the fake clock's date to `last` days before it."""
    return [TODAY - timedelta(days=offset) for offset in range(first, last - 1, -1)]


def build_order_rows(day, items, time="09:00", phone=""):
    """Return the CSV rows of one order of `items`, a list of (item, qty)."""
    key = uuid4().hex
    return "".join(
        f"{key},{day},{time},Drinks,{item.name},{qty},{item.price * qty / 100:.2f},{phone}\n"
        for item, qty in items
    )


def import_orders(cafe, orders, store=None):
    import_file(cafe, "sales", SALES_HEADER + "".join(orders), store)


def import_daily_orders(cafe, days, items, store=None):
    import_orders(cafe, [build_order_rows(day, items) for day in days], store)
