"""Reads dates and times. It never fills in a missing part, or swaps day and month."""

import re
from contextlib import suppress
from datetime import date, datetime, time, timedelta, timezone, tzinfo

from babel.dates import get_month_names
from dateutil import parser
from openpyxl.utils.datetime import from_excel

from ambertill.imports.parsing.problems import CellError
from ambertill.imports.parsing.text import fold_keyword
from ambertill.models.imports import DateOrder

TIME_START = re.compile(r"(?:^|[\sT,]+)(?=\d{1,2}:\d\d|\d{1,2}\s?[ap]\.?\s?m\b)", re.IGNORECASE)
DAY_MONTH_YEAR = re.compile(r"(?<!\d)(\d{1,2})[/.\- ]+(\d{1,2})[/.\- ]+(\d{4}|\d{2})(?!\d)")
SERIAL_DATE = re.compile(r"(\d{5})([.,]\d+)?")
DAY_FRACTION = re.compile(r"0?[.,]\d+")
MERIDIEM = re.compile(r"([ap])\.?\s?m\b\.?", re.IGNORECASE)
DAY_MONTH_FORMATS = {DateOrder.DAY_FIRST: "%d %m", DateOrder.MONTH_FIRST: "%m %d"}
# A text that gives different dates with these two defaults lacks a year, a month or a day.
PROBE_DEFAULTS = (datetime(2000, 1, 1), datetime(2004, 3, 3))  # noqa: DTZ001
MAX_TEXT_LENGTH = 60


class BilingualParserInfo(parser.parserinfo):  # type: ignore[misc]
    """dateutil's vocabulary, with Spanish month names."""

    JUMP = [*parser.parserinfo.JUMP, "de"]
    MONTHS = [
        (*english_names, spanish_name, spanish_name[:3])
        for english_names, spanish_name in zip(
            parser.parserinfo.MONTHS,
            (fold_keyword(get_month_names(locale="es")[month]) for month in range(1, 13)),
            strict=True,
        )
    ]


PARSER = parser.parser(BilingualParserInfo())


def split_timestamp(text: str) -> tuple[str, str]:
    """Split `text` into its date and its time, either of which may be empty."""
    if serial := SERIAL_DATE.fullmatch(text):
        return serial[1], serial[2] or ""
    if time_start := TIME_START.search(text):
        return text[: time_start.start()], text[time_start.end() :]
    return text, ""


def parse_date_candidates(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` means under each order for which it is valid."""
    if match := DAY_MONTH_YEAR.search(text):
        candidates = {}
        year_format = "%Y" if len(match[3]) == len("2026") else "%y"
        for order, day_month_format in DAY_MONTH_FORMATS.items():
            with suppress(ValueError):
                date_format = f"{day_month_format} {year_format}"
                parsed = datetime.strptime(" ".join(match.groups()), date_format)  # noqa: DTZ007
                candidates[order] = parsed.date()
        return candidates
    try:
        return dict.fromkeys(DateOrder, parse_unambiguous_date(text))
    except (ValueError, ArithmeticError):
        return {}


def parse_unambiguous_date(text: str) -> date:
    """Parse a serial number, a date that starts with its year, or one that names its month."""
    if SERIAL_DATE.fullmatch(text):
        serial_date: date = from_excel(int(text)).date()
        return serial_date
    with suppress(ValueError):
        return date.fromisoformat(text)
    if len(text) > MAX_TEXT_LENGTH or not re.search(r"\d{4}|[^\W\d]{3}", text):
        raise ValueError("text has neither a four-digit year nor a month name")
    first, second = (PARSER.parse(text, default, ignoretz=True) for default in PROBE_DEFAULTS)
    if first != second:
        raise ValueError("text lacks a year, a month or a day")
    parsed_date: date = first.date()
    return parsed_date


def parse_date(text: str, order: DateOrder) -> date:
    candidates = parse_date_candidates(text)
    if not candidates:
        raise CellError("invalid_date", "The value is not a date")
    if order not in candidates:
        raise CellError("wrong_date_order", f"The value is not a date in the order {order}")
    return candidates[order]


def resolve_offset(zone_name: str | None, offset_seconds: int | None) -> tzinfo | None:
    """Accept explicit offsets only: an abbreviation such as CST names several zones."""
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if zone_name:
        raise ValueError(f"zone_name {zone_name} has no offset")
    return None


def parse_time(text: str) -> time:
    """Parse `11:38:36 AM`, `9:05`, `10:15:50.520+02:00` or a spreadsheet's fraction of a day."""
    with suppress(ValueError, ArithmeticError):
        if DAY_FRACTION.fullmatch(text):
            seconds = round(float(text.replace(",", ".")) * timedelta(days=1).total_seconds())
            return (PROBE_DEFAULTS[0] + timedelta(seconds=min(seconds, 86_399))).time()
        if TIME_START.match(text) and len(text) <= MAX_TEXT_LENGTH:
            with suppress(ValueError):
                return time.fromisoformat(text)
            # dateutil reads `GMT+2` as two hours west of Greenwich, as POSIX does.
            text = re.sub(r"(GMT|UTC)(?=[+-])", "", MERIDIEM.sub(r"\1m", text))
            parsed: datetime = PARSER.parse(text, PROBE_DEFAULTS[0], tzinfos=resolve_offset)
            return parsed.timetz()
    raise CellError("invalid_time", "The value is not a time of day")
