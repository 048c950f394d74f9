from datetime import date
from uuid import UUID

from ambertill.schemas import Restricted, Schema


class HourRead(Schema):
    hour: int
    revenue: int
    previous_revenue: int


class TopSellerRead(Schema):
    menu_item_id: UUID
    name: str
    qty: int
    revenue: int


class TodaySalesRead(Schema):
    """ "Previous" is the same weekday last week: up to the current time, but whole in `hours`."""

    revenue: int
    previous_revenue: int
    average_order_value: int | None
    current_hour: int
    hours: list[HourRead]
    top_sellers: list[TopSellerRead]


class SetupRead(Schema):
    has_menu_item: bool
    has_table: bool
    has_staff: bool


class HomeRead(Schema):
    """`order_count` is today's Completed orders. `setup` ends with the brand's first sale."""

    local_date: date
    order_count: int
    open_order_count: int
    earlier_open_order_count: int
    sales: Restricted[TodaySalesRead] = None
    setup: Restricted[SetupRead] = None
