"""Parsers of dates. A numeric date is day-first unless it starts with a four-digit year."""

import re
from datetime import date

from homeround.imports.errors import ParseError
from homeround.imports.parsers.text import normalise_key

MONTH_NAMES = (
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
)
MAX_AGE_YEARS = 115
OPEN_END_KEYS = {"ongoing", "none", "noenddate", "longterm", "indefinite"}

WEEKDAY_PREFIX = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[,. ]+")
TIME_SUFFIX = re.compile(r"[ t]\d{1,2}:\d\d(?::\d\d(?:\.0+)?)?(?: ?[ap]m)?$|t00:00:00(?:\.0+)?z$")
SERIAL_NUMBER = re.compile(r"\d{5}(?:\.\d+)?")

_SEPARATOR = r"[ ,./-]+"
_DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
_MONTH = r"(?P<month>\d{1,2}|[a-z]{3,9})"
DATE_PATTERNS = [
    re.compile(rf"{_DAY}(?: of)?{_SEPARATOR}{_MONTH}{_SEPARATOR}(?P<year>\d{{4}}|\d\d)"),
    re.compile(rf"(?P<year>\d{{4}}){_SEPARATOR}{_MONTH}{_SEPARATOR}{_DAY}"),
    re.compile(rf"(?P<month>[a-z]{{3,9}}){_SEPARATOR}{_DAY}{_SEPARATOR}(?P<year>\d{{4}})"),
    re.compile(rf"{_DAY}(?P<month>[a-z]{{3,9}})(?P<year>\d{{4}}|\d\d)"),
]


def parse_date_of_birth(text: str, today: date) -> date:
    return _parse_date(text, range(today.year - MAX_AGE_YEARS, today.year + 1))


def parse_recent_date(text: str, today: date) -> date:
    return _parse_date(text, range(today.year - 50, today.year + 50))


def parse_end_date(text: str, today: date) -> date | None:
    return None if normalise_key(text) in OPEN_END_KEYS else parse_recent_date(text, today)


def _parse_date(text: str, plausible_years: range) -> date:
    """A two-digit year must identify exactly one of `plausible_years`."""
    text = TIME_SUFFIX.sub("", WEEKDAY_PREFIX.sub("", text.lower())).strip()
    if SERIAL_NUMBER.fullmatch(text):
        raise ParseError("is a number, not a date. Format the column as dates and save it again.")
    match = next(filter(None, (pattern.fullmatch(text) for pattern in DATE_PATTERNS)), None)
    if match is None:
        raise ParseError

    day, month = int(match["day"]), _parse_month(match["month"])
    if day <= 12 < month <= 31:
        raise ParseError(
            "looks like an American date, with the month first."
            " Put the day first, and check every other date in this file."
        )
    try:
        return date(_parse_year(match["year"], plausible_years), month, day)
    except ValueError:
        raise ParseError("isn't a date in the calendar.") from None


def _parse_month(text: str) -> int:
    if text.isdigit():
        return int(text)
    for number, name in enumerate(MONTH_NAMES, start=1):
        if name.startswith(text):
            return number
    raise ParseError


def _parse_year(digits: str, plausible_years: range) -> int:
    if len(digits) == 4:
        return int(digits)
    years = plausible_years[(int(digits) - plausible_years.start) % 100 :: 100]
    if len(years) > 1:
        raise ParseError(f"could be in {years[0]} or {years[1]}. Write the year in full.")
    return years[0]
