"""Parsers of clock times. A time without "am" or "pm" is on the 24-hour clock."""

import re
from datetime import time
from itertools import pairwise

from homeround.imports.errors import ParseError

NAMED_TIMES = {"noon": time(12), "12noon": time(12), "midday": time(12), "midnight": time(0)}

CLOCK_TIME = re.compile(r"(?P<hour>\d{1,2})(?:[:.]?(?P<minute>\d\d)(?::00)?)?(?P<period>[ap]m)?")
PERIOD = re.compile(r"\s*(?<![a-z])([ap])\.?m\b\.?")
DECIMAL_NUMBER = re.compile(r"\d{1,2}\.(?:\d|\d{3,})|0\.(?!00)\d\d")
SINGLE_DIGIT_HOUR = re.compile(r"[1-9][:.]?\d\d(?::00)?")
# With no leading zero, "4.30" is more often 16:30 than 04:30.
LIKELY_AFTERNOON_TIME = re.compile(r"[1-5][:.]?\d\d(?::00)?")
LIST_SEPARATOR = re.compile(r"""(?:[\s,;|/&+\[\]"']|\band\b)+""")


def parse_time(text: str) -> time:
    text = _attach_suffixes(text)
    if text in NAMED_TIMES:
        return NAMED_TIMES[text]
    if DECIMAL_NUMBER.fullmatch(text):
        raise ParseError("is a decimal number, not a time. Write it like 08:30.")
    match = CLOCK_TIME.fullmatch(text)
    if match is None:
        raise ParseError
    if not match["period"] and (not match["minute"] or LIKELY_AFTERNOON_TIME.fullmatch(text)):
        raise ParseError("could be morning or evening. Write it like 08:00 or 8pm.")

    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["period"] and 1 <= hour <= 12:
        hour = hour % 12 + (12 if match["period"] == "pm" else 0)
    if hour > 23 or minute > 59 or match["period"] not in (None, "am" if hour < 12 else "pm"):
        raise ParseError
    return time(hour, minute)


def parse_times(text: str) -> list[time]:
    items = [item for item in LIST_SEPARATOR.split(_attach_suffixes(text)) if item]
    times = [parse_time(item) for item in items]
    # In "8.00, 12.00, 6.00" the last probably means 18:00.
    has_implied_pm = any(
        later < earlier and SINGLE_DIGIT_HOUR.fullmatch(item)
        for (earlier, later), item in zip(pairwise(times), items[1:], strict=True)
    )
    if has_implied_pm or len(set(times)) < len(times):
        raise ParseError(
            "has a time that is repeated or out of order, so it could be morning or evening."
            " Use the 24-hour clock, like 08:00, 20:00."
        )
    return times


def _attach_suffixes(text: str) -> str:
    """Rewrite "8 a.m." as "8am", so that a space can separate two times."""
    text = PERIOD.sub(r"\1m", text.lower()).replace("12 noon", "12noon")
    return re.sub(r"(?<=\d\d) ?hrs\b", "", text)
