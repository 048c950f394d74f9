"""Insight bodies. Amounts are minor units, ratios run from 0 to 1, and durations are seconds."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from ambertill.models.stores import PeriodName
from ambertill.schemas import Restricted, Schema

ShortfallUnit = Literal["days", "orders", "units", "costed_items", "members"]


class Shortfall(Schema):
    """How much more data an insight needs."""

    unit: ShortfallUnit
    count: int


class Insight(Schema):
    """With a `shortfall`, the insight has no figures."""

    shortfall: Shortfall | None = None


class ItemQty(Schema):
    id: UUID
    name: str
    qty: int


class ForecastDay(Schema):
    date: date
    is_closed: bool
    revenue: int
    lower_bound: int
    upper_bound: int
    order_count: int
    order_lower_bound: int
    order_upper_bound: int


class ForecastAccuracy(Schema):
    """Weighted absolute errors of revenue. The baseline is the same day of the week before."""

    day_count: int
    error: float
    baseline_error: float


class Forecast(Insight):
    """`prep_list` is for the first day of `items`."""

    items: list[ForecastDay] = []
    range_coverage: float
    accuracy: ForecastAccuracy | None = None
    prep_list: list[ItemQty] = []
    excluded_store_names: list[str] = []


class MenuClass(StrEnum):
    STAR = "star"
    PLOWHORSE = "plowhorse"
    PUZZLE = "puzzle"
    DOG = "dog"


class ClassifiedItem(ItemQty):
    share: float
    unit_margin: int
    menu_class: MenuClass


class MenuEngineering(Insight):
    popularity_threshold: float | None = None
    average_unit_margin: int | None = None
    items: list[ClassifiedItem] = []
    uncosted_items: list[ItemQty] = []


class ItemPair(Schema):
    """`confidence` is the share of the item's orders that have the companion."""

    item_id: UUID
    item_name: str
    companion_id: UUID
    companion_name: str
    order_count: int
    support: float
    confidence: float
    lift: float


class ItemPairs(Insight):
    min_order_count: int
    items: list[ItemPair] = []


class CohortMonth(Schema):
    member_count: int
    rate: float
    is_partial: bool


class Cohort(Schema):
    """`month` is a first day. `returns` has an entry for each later month."""

    month: date
    member_count: int
    returns: list[CohortMonth]


class Cohorts(Insight):
    next_month_rate: float | None = None
    items: list[Cohort] = []


class Duration(Schema):
    median: int
    p90: int


class Speed(Insight):
    order_count: int
    wait: Duration | None = None
    preparation: Duration | None = None


class PeriodSpeed(Speed):
    name: PeriodName


class KitchenSpeed(Speed):
    items: list[PeriodSpeed]


class SuggestionReason(StrEnum):
    HIGH_MARGIN = "high_margin"
    RISING = "rising"
    STAR = "star"
    BEST_SELLER = "best_seller"


class Suggestion(ItemQty):
    """For `RISING`, `qty` and `previous_qty` are the two halves of the range."""

    reason: SuggestionReason
    previous_qty: int | None = None
    unit_margin: Restricted[int] = None


class Suggestions(Insight):
    items: list[Suggestion] = []


class SlowDayFinding(Schema):
    """With `end_hour`, the amounts cover the day's hours before it."""

    kind: Literal["slow_day"] = "slow_day"
    date: date
    end_hour: int | None
    revenue: int
    usual_revenue: int


class FallingItemFinding(ItemQty):
    kind: Literal["falling_item"] = "falling_item"
    previous_qty: int


class AtRiskMembersFinding(Schema):
    kind: Literal["at_risk_members"] = "at_risk_members"
    member_count: int
    total_spend: int


Finding = Annotated[
    SlowDayFinding | FallingItemFinding | AtRiskMembersFinding, Field(discriminator="kind")
]


class Findings(Schema):
    items: list[Finding]
