"""The menu and member files, in the layouts that `ambertill_menu` and `ambertill_members` read."""

from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import SessionFactory
from ambertill.exports.csv_writer import Cell, Rows, convert_to_major_units
from ambertill.menu.categories import list_categories
from ambertill.menu.items import list_items
from ambertill.models.members import Member
from ambertill.models.menu import MenuItem

ITEM_HEADER = ["Category", "Name", "Price", "Cost", "Listed", "Featured"]
OPTION_HEADER = [
    "Option group",
    "Option choice",
    "Option price change",
    "Minimum selections",
    "Maximum selections",
]
MENU_HEADER = [*ITEM_HEADER, *OPTION_HEADER]
MEMBER_HEADER = ["Name", "Phone", "Points", "Visits", "Total spend"]
MEMBER_BATCH_SIZE = 1000


def format_flag(flag: bool) -> str:
    return "Yes" if flag else "No"


def build_item_rows(category_name: str, item: MenuItem, exponent: int) -> Iterator[list[Cell]]:
    """Yield the item's row, then one row for each of its options."""
    amounts = [convert_to_major_units(amount, exponent) for amount in (item.price, item.cost)]
    yield [category_name, item.name, *amounts, format_flag(item.listed), format_flag(item.featured)]
    groups = {group["name"]: group for group in item.option_groups}
    for option in item.options:
        group = groups[option["group"]]
        yield [
            category_name,
            item.name,
            *[None] * (len(ITEM_HEADER) - 2),
            option["group"],
            option["choice"],
            convert_to_major_units(option["price_delta"], exponent),
            group["min_selections"],
            group["max_selections"],
        ]


async def build_menu_rows(session: AsyncSession, brand_id: UUID, exponent: int) -> Rows:
    items_by_category = defaultdict(list)
    for item in await list_items(session, brand_id):
        items_by_category[item.category_id].append(item)
    rows: list[list[Cell]] = []
    for category in await list_categories(session, brand_id):
        if not items_by_category[category.id]:
            rows.append([category.name])
        for item in items_by_category[category.id]:
            rows.extend(build_item_rows(category.name, item, exponent))
    return [row + [None] * (len(MENU_HEADER) - len(row)) for row in rows]


async def stream_member_rows(
    session_factory: SessionFactory, brand_id: UUID, exponent: int
) -> AsyncIterator[Rows]:
    """Yield batches. Each takes a connection briefly, so a slow download holds none."""
    statement = (
        select(Member.name, Member.phone, Member.points, Member.visits)
        .add_columns(Member.total_spend, Member.phone_digits)
        .where(Member.brand_id == brand_id)
        .order_by(Member.phone_digits)
        .limit(MEMBER_BATCH_SIZE)
    )
    last_digits = ""
    while True:
        async with session_factory() as session:
            result = await session.execute(statement.where(Member.phone_digits > last_digits))
        members = result.all()
        if not members:
            return
        yield [
            [name, phone, points, visits, convert_to_major_units(total_spend, exponent)]
            for name, phone, points, visits, total_spend, _ in members
        ]
        last_digits = members[-1].phone_digits
