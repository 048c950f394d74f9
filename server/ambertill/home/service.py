"""Home's figures for one store. Sales come from the same sources as the reports."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.auth.context import Context
from ambertill.auth.permissions import Permission
from ambertill.clock import get_local_date, get_local_minute
from ambertill.home.schemas import HomeRead, HourRead, SetupRead, TodaySalesRead, TopSellerRead
from ambertill.models.menu import MenuItem
from ambertill.models.orders import IS_OPEN, Order
from ambertill.models.rollups import DayRollup, HourRollup, ItemRollup
from ambertill.models.staff import Role, StaffMember
from ambertill.models.stores import DiningTable, Store
from ambertill.reports.ratios import calculate_average_order_value
from ambertill.reports.scope import ReportScope, ReportStore
from ambertill.reports.sources import SumRow, load_sums

TOP_SELLER_COUNT = 5


async def get_home(context: Context, store_id: UUID) -> HomeRead:
    session = context.session
    membership = context.caller.authorize_store(store_id, Permission.VIEW_ORDERS)
    store = await session.get_one(Store, store_id)
    today = get_local_date(context.now, store.timezone)
    report_store = ReportStore(store.id, store.name, store.timezone)
    scope = ReportScope(membership, (report_store,), today, today, context.now)

    [totals] = await load_sums(session, scope, DayRollup)
    open_counts = await session.execute(
        select(func.count(), func.count().filter(Order.local_date < today)).where(
            Order.store_id == store_id, IS_OPEN
        )
    )
    open_order_count, earlier_open_order_count = open_counts.one()
    home = HomeRead(
        local_date=today,
        order_count=totals.order_count,
        open_order_count=open_order_count,
        earlier_open_order_count=earlier_open_order_count,
    )
    if membership.has_permission(Permission.CHECK_OUT):
        home.sales = await get_today_sales(session, scope, totals)
    if membership.has_permission(Permission.MANAGE_STORE):
        home.setup = await get_setup(session, store)
    return home


async def get_today_sales(
    session: AsyncSession, scope: ReportScope, totals: SumRow
) -> TodaySalesRead:
    previous = scope.get_previous()
    [previous_totals] = await load_sums(session, previous, DayRollup, sums=["revenue"])
    revenues = await load_revenue_by_hour(session, scope)
    whole_previous_day = previous.replace_range(previous.start_date, previous.end_date)
    previous_revenues = await load_revenue_by_hour(session, whole_previous_day)
    return TodaySalesRead(
        revenue=totals.revenue,
        previous_revenue=previous_totals.revenue,
        average_order_value=calculate_average_order_value(totals.revenue, totals.order_count),
        current_hour=get_local_minute(scope.now, scope.stores[0].timezone) // 60,
        hours=[
            HourRead(
                hour=hour,
                revenue=revenues.get(hour, 0),
                previous_revenue=previous_revenues.get(hour, 0),
            )
            for hour in range(24)
        ],
        top_sellers=await load_top_sellers(session, scope),
    )


async def load_revenue_by_hour(session: AsyncSession, scope: ReportScope) -> dict[int, int]:
    rows = await load_sums(session, scope, HourRollup, group_by=["hour"], sums=["revenue"])
    return {row.hour: row.revenue for row in rows}


async def load_top_sellers(session: AsyncSession, scope: ReportScope) -> list[TopSellerRead]:
    rows = await session.execute(
        select(ItemRollup.menu_item_id, MenuItem.name, ItemRollup.qty, ItemRollup.revenue)
        .join(MenuItem, MenuItem.id == ItemRollup.menu_item_id)
        .where(ItemRollup.scope_id == scope.stores[0].id, ItemRollup.local_date == scope.end_date)
        .order_by(ItemRollup.qty.desc(), MenuItem.name)
        .limit(TOP_SELLER_COUNT)
    )
    return [TopSellerRead.model_validate(row) for row in rows]


async def get_setup(session: AsyncSession, store: Store) -> SetupRead | None:
    """Return the progress of the set-up checklist, or None once the brand has made a sale."""
    brand_id = store.brand_id
    if await session.scalar(select(exists().where(Store.brand_id == brand_id, Store.revision > 0))):
        return None
    has_item = exists().where(MenuItem.brand_id == brand_id, MenuItem.deleted_at.is_(None))
    has_table = exists().where(DiningTable.store_id == store.id, DiningTable.deleted_at.is_(None))
    has_staff = exists().where(StaffMember.brand_id == brand_id, StaffMember.role != Role.OWNER)
    progress = await session.execute(
        select(
            has_item.label("has_menu_item"),
            has_table.label("has_table"),
            has_staff.label("has_staff"),
        )
    )
    return SetupRead.model_validate(progress.one())
