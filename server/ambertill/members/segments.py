"""The one definition of member segments, and of the brand-wide date that they are as of."""

from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from ambertill.clock import get_local_date
from ambertill.models.members import IS_NOT_ERASED, Member
from ambertill.models.stores import Store

ACTIVE_DAYS = 30
AT_RISK_DAYS = 90


class Segment(StrEnum):
    """`NEW` overlaps `ACTIVE`. A member with no Completed order is in no segment."""

    NEW = "new"
    ACTIVE = "active"
    AT_RISK = "at_risk"
    LOST = "lost"


async def get_brand_today(session: AsyncSession, brand_id: UUID, now: datetime) -> date:
    """Return the earliest local date among the brand's stores: a day ends in all of them."""
    timezones = await session.scalars(select(Store.timezone).where(Store.brand_id == brand_id))
    return min(get_local_date(now, timezone) for timezone in timezones)


def build_new_member_filter(start_date: date, end_date: date) -> ColumnElement[bool]:
    """Return the condition of `NEW` for a report's range."""
    return IS_NOT_ERASED & Member.first_visit_date.between(start_date, end_date)


def build_segment_filter(segment: Segment, today: date) -> ColumnElement[bool]:
    """Return the condition on `Member` for `segment`. An erased member is in none.

    `NEW` is a first visit in the last 30 days; a report uses its own range instead.
    """
    active_since = today - timedelta(days=ACTIVE_DAYS)
    at_risk_since = today - timedelta(days=AT_RISK_DAYS)
    conditions = {
        Segment.NEW: Member.first_visit_date > active_since,
        Segment.ACTIVE: Member.last_visit_date >= active_since,
        Segment.AT_RISK: (Member.last_visit_date < active_since)
        & (Member.last_visit_date >= at_risk_since),
        Segment.LOST: Member.last_visit_date < at_risk_since,
    }
    return IS_NOT_ERASED & conditions[segment]
