"""Parsers of counts, coordinates and durations."""

import re
import unicodedata
from decimal import Decimal

from homeround.imports.errors import ParseError

INTEGER = re.compile(r"(\d{1,9}|\d{1,3},\d{3})(?:\.00?)?")
DECIMAL = re.compile(r"[+-]?\d{1,3}(?:\.\d+)?(?:e[+-]?\d{1,2})?")
EXPONENT_NOTATION = re.compile(r"\d(?:\.\d+)?[eE][+-]?\d{1,2}")
DECIMAL_COMMA = re.compile(r"(?<=\d),(?=\d\d?(?!\d))")

_HOUR_UNIT = r" ?(?:hours?|hrs?|h)"
_MINUTE_UNIT = r" ?(?:minutes?|mins?|m)"
MINUTES = re.compile(rf"([\d,.]+){_MINUTE_UNIT}")
DECIMAL_HOURS = re.compile(rf"(\d{{1,4}}(?:\.\d+)?){_HOUR_UNIT}")
HOURS_AND_MINUTES = re.compile(
    rf"(\d{{1,4}})(?::(?=\d\d)|{_HOUR_UNIT} ?)([0-5]?\d)(?::00|{_MINUTE_UNIT})?"
)
# A visit's length without a unit is in minutes, unless it is also plausible in hours.
PLAUSIBLE_VISIT_HOURS = {*range(1, 15), 24}


def parse_integer(text: str) -> int:
    match = INTEGER.fullmatch(_normalise_number(text))
    if match is None:
        raise ParseError
    return int(match[1].replace(",", ""))


def parse_coordinate(text: str) -> float:
    # No coordinate reaches 1,000, so a comma can only be a decimal separator.
    text = unicodedata.normalize("NFKC", text).replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not DECIMAL.fullmatch(text.lower()):
        raise ParseError
    return float(text)


def parse_duration(text: str) -> int:
    """Return the minutes of a duration that states its unit, such as "1h 30" or "0:45"."""
    text = _normalise_number(" ".join(text.lower().split()))
    if _is_unitless(text):
        raise ParseError("could be minutes or hours. Write it like 30 minutes or 4 hours.")
    if match := MINUTES.fullmatch(text):
        return parse_integer(match[1])
    if match := HOURS_AND_MINUTES.fullmatch(text):
        return int(match[1]) * 60 + int(match[2])
    if match := DECIMAL_HOURS.fullmatch(text):
        minutes = float(match[1]) * 60
        # "1.30 hours" is more often 90 minutes than 78.
        if minutes % 15:
            raise ParseError("could be read in two ways. Write it like 1 hour 30 minutes.")
        return int(minutes)
    raise ParseError


def parse_minutes(text: str) -> int:
    return parse_integer(text) if _is_unitless(text) else parse_duration(text)


def parse_hours_as_minutes(text: str) -> int:
    return parse_duration(f"{_normalise_number(text)} hours" if _is_unitless(text) else text)


def parse_visit_duration(text: str) -> int:
    if (
        INTEGER.fullmatch(_normalise_number(text))
        and parse_integer(text) not in PLAUSIBLE_VISIT_HOURS
    ):
        return parse_integer(text)
    return parse_duration(text)


def _normalise_number(text: str) -> str:
    """Rewrite "4.5E+01" as "45", and "1,5" as "1.5"."""
    if EXPONENT_NOTATION.fullmatch(text):
        return f"{Decimal(text).normalize():f}"
    return DECIMAL_COMMA.sub(".", text)


def _is_unitless(text: str) -> bool:
    return re.fullmatch(r"[\d,.]+", _normalise_number(text)) is not None
