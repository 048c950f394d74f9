"""Thirteen months of the demo café's sales, up to a few minutes ago."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from psycopg import sql
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import get_local_date, get_local_minute
from ambertill.models.accounts import User
from ambertill.models.coupons import Coupon, CouponIssue
from ambertill.models.members import Level, Member
from ambertill.models.menu import Category, MenuItem
from ambertill.models.orders import Order
from ambertill.models.stores import DiningTable, Store
from ambertill.rollups.service import add_orders_to_rollups
from dev.demo.demand import BasketGenerator, draw_order_minutes
from dev.demo.order_rows import OrderRowBuilder, TableRow, Visit
from dev.demo.regulars import draw_regulars, draw_visitors

DAY_COUNT = 396
DAILY_ORDER_MEANS = [52, 26, 14]


def generate_visits(
    generator: Random,
    baskets: BasketGenerator,
    stores: list[Store],
    members: list[Member],
    end_time: datetime,
) -> Iterator[Visit]:
    """Yield the visits of all stores, oldest first."""
    timezone = stores[0].timezone
    regulars = draw_regulars(generator, members, DAY_COUNT)
    for age_days in range(DAY_COUNT, -1, -1):
        day = get_local_date(end_time, timezone) - timedelta(days=age_days)
        slots = sorted(
            (minute, store_index, sequence)
            for store_index, daily_mean in enumerate(DAILY_ORDER_MEANS)
            for sequence, minute in enumerate(
                draw_order_minutes(generator, daily_mean, day, age_days), start=1
            )
        )
        visitors = draw_visitors(generator, regulars, age_days)
        member_slots = dict(zip(generator.sample(slots, len(slots)), visitors, strict=False))
        for slot in slots:
            minute, store_index, sequence = slot
            if age_days > 0 or minute <= get_local_minute(end_time, timezone):
                basket = baskets.draw_basket(minute, age_days)
                yield Visit(
                    stores[store_index], day, minute, sequence, basket, member_slots.get(slot)
                )


async def load_items_by_category(
    session: AsyncSession, brand_id: UUID
) -> dict[str, list[MenuItem]]:
    rows = await session.execute(
        select(Category.name, MenuItem)
        .join(MenuItem)
        .where(MenuItem.brand_id == brand_id, MenuItem.listed)
        .order_by(MenuItem.id)
    )
    items_by_category = defaultdict(list)
    for category_name, item in rows:
        items_by_category[category_name].append(item)
    return items_by_category


async def create_row_builder(
    session: AsyncSession, brand_id: UUID, generator: Random, cashier: User, cook: User
) -> OrderRowBuilder:
    tables = defaultdict(list)
    for table in await session.scalars(select(DiningTable).filter_by(brand_id=brand_id)):
        tables[table.store_id].append(table)
    issues = defaultdict(list)
    issue_query = select(CouponIssue, Coupon).join(Coupon).where(Coupon.brand_id == brand_id)
    for issue, coupon in await session.execute(issue_query.order_by(Coupon.id)):
        issues[issue.member_id].append((issue, coupon))
    levels = await session.scalars(
        select(Level).filter_by(brand_id=brand_id).order_by(Level.min_spend)
    )
    return OrderRowBuilder(generator, cashier, cook, tables, list(levels), issues)


async def copy_rows(session: AsyncSession, table_name: str, rows: list[TableRow]) -> None:
    columns = list(rows[0])
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table_name), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    connection = await (await session.connection()).get_raw_connection()
    async with connection.driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row([row[column] for column in columns])


async def create_history(
    session: AsyncSession,
    stores: list[Store],
    members: list[Member],
    cashier: User,
    cook: User,
    end_time: datetime,
) -> None:
    brand_id, generator = stores[0].brand_id, Random(1)
    baskets = BasketGenerator(generator, await load_items_by_category(session, brand_id))
    builder = await create_row_builder(session, brand_id, generator, cashier, cook)
    for visit in generate_visits(generator, baskets, stores, members, end_time):
        builder.add_order(visit)
    for table_name, rows in builder.rows.items():
        await copy_rows(session, table_name, rows)
    await add_orders_to_rollups(session, Order.brand_id == brand_id)
