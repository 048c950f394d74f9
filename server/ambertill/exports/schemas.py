from enum import StrEnum

from ambertill.exports.csv_writer import DecimalMark
from ambertill.reports.schemas import TrendsQuery


class ExportName(StrEnum):
    OVERVIEW = "overview"
    TIME_PERIODS = "time-periods"
    CATEGORIES = "categories"
    MENU_RANKING = "menu-ranking"
    MEMBERS = "members"
    PROFIT = "profit"
    TRENDS = "trends"
    ORDERS = "orders"
    LINES = "lines"
    TENDERS = "tenders"
    REFUNDS = "refunds"


class ExportQuery(TrendsQuery):
    """`interval` applies to the Trends export only."""

    decimal_mark: DecimalMark = DecimalMark.POINT
