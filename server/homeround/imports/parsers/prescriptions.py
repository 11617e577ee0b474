"""Parsers of doses and frequencies. They accept only wording that has a single meaning."""

import re
from dataclasses import dataclass
from datetime import time

from homeround.imports.errors import ParseError
from homeround.imports.parsers.text import normalise_key, parse_single_line
from homeround.imports.parsers.times import parse_times
from homeround.medications.enums import Frequency


@dataclass(frozen=True)
class StatedFrequency:
    """A frequency, and what its wording implies about the other columns of its row."""

    frequency: Frequency
    times_per_day: int | None = None
    days_per_week: int | None = None
    interval_days: int | None = None


SPELLINGS = {
    StatedFrequency(Frequency.DAILY): "daily|every day|each day",
    StatedFrequency(Frequency.DAILY, times_per_day=1): "od",
    StatedFrequency(Frequency.DAILY, times_per_day=2): "bd|bid",
    StatedFrequency(Frequency.DAILY, times_per_day=3): "tds|tid",
    StatedFrequency(Frequency.DAILY, times_per_day=4): "qds|qid",
    StatedFrequency(Frequency.WEEKLY): "weekly|every week|on set weekdays",
    StatedFrequency(Frequency.INTERVAL): "interval|every few days",
    StatedFrequency(Frequency.INTERVAL, interval_days=2): "every other day|alternate days",
    StatedFrequency(Frequency.INTERVAL, interval_days=14): "fortnightly|every other week",
    StatedFrequency(Frequency.PRN): (
        "prn|when required|as required|when needed|as needed|when required prn|as required prn"
    ),
}
FREQUENCY_BY_SPELLING = {
    spelling: frequency for frequency, text in SPELLINGS.items() for spelling in text.split("|")
}
COUNT_BY_WORD = {"once": 1, "twice": 2, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6}

_COUNT = rf"(?P<count>[1-9]\d{{0,2}}|{'|'.join(COUNT_BY_WORD)})"
COUNT_PER_PERIOD = re.compile(
    rf"{_COUNT}(?: times| ?x)? (?:a |per |each )?(?P<period>day|daily|week|weekly)"
)
INTERVAL = re.compile(rf"every {_COUNT} (?P<unit>days|weeks)")

_MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
# Spreadsheets turn "1/2" and "1-2" into dates.
CONVERTED_DATE = re.compile(
    rf"\d{{4}}-\d\d-\d\d.*|\d\d?/\d\d?/\d{{4}}|0\d/\d\d/\d\d"
    rf"|\d\d?[ -]{_MONTH}(?:[ -]\d+)?|{_MONTH}-\d+"
)
UNITLESS_NUMBER = re.compile(r"[+-]?[\d.,]+(?:[eE][+-]?\d+)?")
UNKNOWN_AMOUNT_KEYS = {"", "tbc", "tba", "unknown", "notknown", "none", "null", "nan"}


def parse_frequency(text: str) -> StatedFrequency:
    text = " ".join(re.sub(r"(?<=[a-z])\.|[()]", "", text.lower()).split())
    if text in FREQUENCY_BY_SPELLING:
        return FREQUENCY_BY_SPELLING[text]
    if match := COUNT_PER_PERIOD.fullmatch(text):
        count = _parse_count(match["count"])
        if match["period"].startswith("week"):
            return StatedFrequency(Frequency.WEEKLY, days_per_week=count)
        return StatedFrequency(Frequency.DAILY, times_per_day=count)
    if match := INTERVAL.fullmatch(text):
        day_count = _parse_count(match["count"]) * (7 if match["unit"] == "weeks" else 1)
        return StatedFrequency(Frequency.INTERVAL, interval_days=day_count)
    raise ParseError


def parse_amount(text: str) -> str:
    """Return a dose or strength exactly as it was written, unless its meaning has been lost."""
    if CONVERTED_DATE.fullmatch(text.lower()):
        raise ParseError(
            "is a date. Spreadsheets turn amounts like 1/2 into dates."
            " Type it again with its unit, like 1/2 tablet."
        )
    if UNITLESS_NUMBER.fullmatch(text):
        raise ParseError("has no unit. Add it from the prescription, like 2 tablets or 5 mg.")
    if "?" in text or normalise_key(text) in UNKNOWN_AMOUNT_KEYS:
        raise ParseError("isn't a definite amount. Copy it from the prescription.")
    return parse_single_line(text)


def parse_dose_times(text: str) -> list[time]:
    """A medication that is taken when required often says so in its times column too."""
    stated = FREQUENCY_BY_SPELLING.get(text.lower())
    return [] if stated and stated.frequency == Frequency.PRN else parse_times(text)


def _parse_count(text: str) -> int:
    return COUNT_BY_WORD.get(text) or int(text)
