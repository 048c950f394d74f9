"""Suggests listed items to feature, from the last four weeks of the caller's stores."""

from collections.abc import Sequence
from itertools import chain, zip_longest
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.insights.items import TREND_SPAN, ItemTrend, load_item_trends
from ambertill.insights.menu_engineering import MIN_UNIT_COUNT, build_menu_engineering
from ambertill.insights.schemas import (
    ClassifiedItem,
    MenuClass,
    Shortfall,
    Suggestion,
    SuggestionReason,
    Suggestions,
)
from ambertill.reports.scope import ONE_DAY, ReportScope

MAX_SUGGESTION_COUNT = 4
BEST_SELLER_COUNT = 5


def list_rising_items(trends: Sequence[ItemTrend]) -> list[Suggestion]:
    return [
        Suggestion(
            id=item.id,
            name=item.name,
            reason=SuggestionReason.RISING,
            qty=item.qty,
            previous_qty=item.previous_qty,
        )
        for item in sorted(trends, key=lambda item: item.previous_qty - item.qty)
        if item.direction > 0
    ]


def list_best_sellers(trends: Sequence[ItemTrend]) -> list[Suggestion]:
    """Return the items that sell most, among those that sell at least the average."""
    total_qty = sum(item.qty + item.previous_qty for item in trends)
    items = [
        Suggestion(id=item.id, name=item.name, reason=SuggestionReason.BEST_SELLER, qty=qty)
        for item in trends
        if (qty := item.qty + item.previous_qty) * len(trends) >= total_qty
    ]
    return sorted(items, key=lambda item: -item.qty)[:BEST_SELLER_COUNT]


def list_profitable_items(
    items: Sequence[ClassifiedItem], menu_class: MenuClass, reason: SuggestionReason
) -> list[Suggestion]:
    """Return the items of `menu_class` that make money, from the highest unit margin."""
    return [
        Suggestion(
            id=item.id, name=item.name, reason=reason, qty=item.qty, unit_margin=item.unit_margin
        )
        for item in sorted(items, key=lambda item: -item.unit_margin)
        if item.menu_class is menu_class and item.unit_margin > 0
    ]


def choose_suggestions(
    trends: Sequence[ItemTrend], classified_items: Sequence[ClassifiedItem]
) -> Suggestions:
    """Take the best item of each reason in turn. Margins enter only through `classified_items`."""
    total_qty = sum(item.qty + item.previous_qty for item in trends)
    if total_qty < MIN_UNIT_COUNT:
        return Suggestions(shortfall=Shortfall(unit="units", count=MIN_UNIT_COUNT - total_qty))

    candidate_ids = {item.id for item in trends if not item.is_featured}
    rankings = [
        [item for item in ranking if item.id in candidate_ids]
        for ranking in (
            list_profitable_items(classified_items, MenuClass.PUZZLE, SuggestionReason.HIGH_MARGIN),
            list_rising_items(trends),
            list_profitable_items(classified_items, MenuClass.STAR, SuggestionReason.STAR),
            list_best_sellers(trends),
        )
    ]
    suggestions: dict[UUID, Suggestion] = {}
    for item in filter(None, chain.from_iterable(zip_longest(*rankings))):
        suggestions.setdefault(item.id, item)
    return Suggestions(items=list(suggestions.values())[:MAX_SUGGESTION_COUNT])


async def build_suggestions(session: AsyncSession, today_scope: ReportScope) -> Suggestions:
    today = today_scope.end_date
    scope = today_scope.replace_range(today - 2 * TREND_SPAN + ONE_DAY, today)
    trends = await load_item_trends(session, scope)
    if not scope.can_view_profit:
        return choose_suggestions(trends, [])
    return choose_suggestions(trends, (await build_menu_engineering(session, scope)).items)
