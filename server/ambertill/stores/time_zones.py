from functools import cache
from zoneinfo import available_timezones


@cache
def get_time_zone_names() -> frozenset[str]:
    """Return the IANA names with an area, and UTC. The others are aliases that phones may lack."""
    return frozenset(name for name in available_timezones() if "/" in name or name == "UTC")
