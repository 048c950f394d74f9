"""Classifies the items sold by popularity and unit margin."""

from collections.abc import Sequence
from dataclasses import dataclass
from fractions import Fraction
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.schemas import (
    ClassifiedItem,
    ItemQty,
    MenuClass,
    MenuEngineering,
    Shortfall,
)
from ambertill.models.menu import MenuItem
from ambertill.reports.scope import ReportScope
from ambertill.reports.sources import SumRow, load_item_sums

POPULARITY_FACTOR = Fraction(7, 10)
MIN_UNIT_COUNT = 30
MIN_COSTED_ITEM_COUNT = 2
# By (is popular, is profitable).
MENU_CLASSES = {
    (True, True): MenuClass.STAR,
    (True, False): MenuClass.PLOWHORSE,
    (False, True): MenuClass.PUZZLE,
    (False, False): MenuClass.DOG,
}


@dataclass(frozen=True)
class SoldItem:
    """`margin` is that of all `qty` units, and None when their cost is unknown."""

    id: UUID
    name: str
    qty: int
    margin: int | None


def calculate_margin(sums: SumRow, current_unit_cost: int) -> int | None:
    """Return the profit excluding tax. Units that were sold without a cost take the current one."""
    if sums.uncosted_qty and not current_unit_cost:
        return None
    cost = sums.cost + sums.uncosted_qty * current_unit_cost
    return int(sums.revenue - sums.inclusive_tax - cost)


def classify_items(items: Sequence[SoldItem]) -> MenuEngineering:
    ranked = sorted(items, key=lambda item: (-item.qty, item.name.casefold(), item.id))
    margins = {item: item.margin for item in ranked if item.margin is not None}
    uncosted_items = [ItemQty.model_validate(item) for item in ranked if item.margin is None]
    total_qty = sum(item.qty for item in margins)

    if items and len(margins) < MIN_COSTED_ITEM_COUNT:
        shortfall = Shortfall(unit="costed_items", count=MIN_COSTED_ITEM_COUNT - len(margins))
        return MenuEngineering(shortfall=shortfall, uncosted_items=uncosted_items)
    if total_qty < MIN_UNIT_COUNT:
        shortfall = Shortfall(unit="units", count=MIN_UNIT_COUNT - total_qty)
        return MenuEngineering(shortfall=shortfall, uncosted_items=uncosted_items)

    popularity_threshold = POPULARITY_FACTOR / len(margins)
    average_unit_margin = Fraction(sum(margins.values()), total_qty)
    classified_items = []
    for item, margin in margins.items():
        share, unit_margin = Fraction(item.qty, total_qty), Fraction(margin, item.qty)
        menu_class = MENU_CLASSES[share >= popularity_threshold, unit_margin >= average_unit_margin]
        classified_items.append(
            ClassifiedItem(
                id=item.id,
                name=item.name,
                qty=item.qty,
                share=float(share),
                unit_margin=round(unit_margin),
                menu_class=menu_class,
            )
        )
    return MenuEngineering(
        popularity_threshold=float(popularity_threshold),
        average_unit_margin=round(average_unit_margin),
        items=classified_items,
        uncosted_items=uncosted_items,
    )


async def build_menu_engineering(session: AsyncSession, scope: ReportScope) -> MenuEngineering:
    sums = await load_item_sums(session, scope)
    menu = await session.execute(
        select(MenuItem.id, MenuItem.name, MenuItem.cost).where(
            MenuItem.brand_id == scope.brand_id, MenuItem.deleted_at.is_(None)
        )
    )
    return classify_items(
        [
            SoldItem(item_id, name, sums[item_id].qty, calculate_margin(sums[item_id], cost))
            for item_id, name, cost in menu
            if item_id in sums
        ]
    )
