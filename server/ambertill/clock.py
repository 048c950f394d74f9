"""The injected clock, and conversions to store-local time."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_local_minute(instant: datetime, timezone: str) -> int:
    """Return the wall-clock minute of the day, 0 to 1439, at `instant` in `timezone`."""
    local_time = instant.astimezone(ZoneInfo(timezone))
    return local_time.hour * 60 + local_time.minute
