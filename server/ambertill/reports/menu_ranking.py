from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.database import fetch_rows
from ambertill.models.menu import Category, MenuItem
from ambertill.reports.schemas import ItemSales, MenuRankingReport, PreviousRange
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import load_item_sums

SELECT_MENU = (
    select(
        MenuItem.id,
        MenuItem.name,
        MenuItem.category_id,
        Category.name,
        MenuItem.listed & MenuItem.deleted_at.is_(None),
    )
    .join(Category, Category.id == MenuItem.category_id)
    .where(MenuItem.brand_id == bindparam("brand_id"))
)


async def build_menu_ranking(session: AsyncSession, scope: ReportScope) -> MenuRankingReport:
    """Rank every item that sold from the most units down, and every listed one from the fewest."""
    current = await load_item_sums(session, scope, ["qty", "revenue"])
    previous = await load_item_sums(session, scope.get_previous(), ["qty", "revenue"])
    menu = await fetch_rows(session, SELECT_MENU, {"brand_id": scope.brand_id})

    sold_items, listed_items = [], []
    for item_id, name, category_id, category_name, is_listed in menu:
        sums, previous_sums = current.get(item_id), previous.get(item_id)
        item = ItemSales(
            id=item_id,
            name=name,
            category_id=category_id,
            category_name=category_name,
            qty=sums.qty if sums else 0,
            revenue=sums.revenue if sums else 0,
            previous_qty=previous_sums.qty if previous_sums else 0,
            previous_revenue=previous_sums.revenue if previous_sums else 0,
        )
        if sums:
            sold_items.append(item)
        if is_listed:
            listed_items.append(item)

    return MenuRankingReport(
        previous_range=PreviousRange.from_scope(scope),
        best_sellers=sorted(
            sold_items, key=lambda item: (-item.qty, item.name.casefold(), item.id)
        ),
        slow_movers=sorted(
            listed_items, key=lambda item: (item.qty, item.name.casefold(), item.id)
        ),
    )
