"""Parsers of clock times. They reject a 12-hour time that lacks its "am" or "pm"."""

import re
from datetime import time
from itertools import pairwise

from homeround.imports.errors import ParseError

NAMED_TIMES = {"noon": time(12), "12noon": time(12), "midday": time(12), "midnight": time(0)}
AMBIGUOUS_TIME_REASON = (
    "could be morning or evening. Add am or pm, or write it like 06:30 or 18:30."
)

CLOCK_TIME = re.compile(r"(?P<hour>\d{1,2})(?:[:.]?(?P<minute>\d\d)(?::00)?)?(?P<period>[ap]m)?")
PERIOD = re.compile(r"\s*(?<![a-z])([ap])\.?m\b\.?")
DECIMAL_NUMBER = re.compile(r"\d{1,2}\.(?:\d|\d{3,})|0\.(?!00)\d\d")
# "6.30", "6:30", "630" and "10.30". The 24-hour notations are "06.30", "10:30" and "1030".
AMBIGUOUS_TIME = re.compile(r"(?:[1-9][:.]?|1[01]\.)\d\d(?::00)?")
# A spreadsheet saves a time cell as "8:00". Below 6:00, a mistyped afternoon is more likely.
MORNING_TIME_CELL = re.compile(r"[6-9]:\d\d(?::00)?")
EARLIEST_UNMARKED_MORNING = time(6)
LATE_MORNING_TIME = re.compile(r"1[01]:?\d\d(?::00)?")
LIST_SEPARATOR = re.compile(r"""(?:[\s,;|/&+\[\]"']|\band\b)+""")


def parse_time(text: str) -> time:
    text = _attach_suffixes(text)
    value = _parse_clock_time(text)
    if AMBIGUOUS_TIME.fullmatch(text) and not MORNING_TIME_CELL.fullmatch(text):
        raise ParseError(AMBIGUOUS_TIME_REASON)
    return value


def parse_times(text: str) -> list[time]:
    items = [item for item in LIST_SEPARATOR.split(_attach_suffixes(text)) if item]
    if len(items) == 1:
        return [parse_time(items[0])]

    times = [_parse_clock_time(item) for item in items]
    for index, item in enumerate(items):
        if _is_ambiguous_in_list(items, times, index):
            raise ParseError(f"has {item}, which {AMBIGUOUS_TIME_REASON}")
    # In "08:00, 13:00, 10:00" the last probably means 22:00.
    has_implied_pm = any(
        later < earlier and LATE_MORNING_TIME.fullmatch(item)
        for (earlier, later), item in zip(pairwise(times), items[1:], strict=True)
    )
    if has_implied_pm or len(set(times)) < len(times):
        raise ParseError(
            "has a time that is repeated or out of order, so it could be morning or evening."
            " List them in order on the 24-hour clock, like 08:00, 20:00."
        )
    return times


def _parse_clock_time(text: str) -> time:
    """Read `text` on the 24-hour clock, unless it has "am" or "pm"."""
    if text in NAMED_TIMES:
        return NAMED_TIMES[text]
    if DECIMAL_NUMBER.fullmatch(text):
        raise ParseError("is a decimal number, not a time. Write it like 06:30 or 18:30.")
    match = CLOCK_TIME.fullmatch(text)
    if match is None:
        raise ParseError
    if not match["period"] and not match["minute"]:
        raise ParseError(AMBIGUOUS_TIME_REASON)

    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["period"] and 1 <= hour <= 12:
        hour = hour % 12 + (12 if match["period"] == "pm" else 0)
    if hour > 23 or minute > 59 or match["period"] not in (None, "am" if hour < 12 else "pm"):
        raise ParseError
    return time(hour, minute)


def _is_ambiguous_in_list(items: list[str], times: list[time], index: int) -> bool:
    """Return whether `items[index]`, parsed as the morning `times[index]`, could mean pm."""
    has_period = any(item.endswith(("am", "pm")) for item in items)
    if AMBIGUOUS_TIME.fullmatch(items[index]):
        # "8.00, 13.00, 6.00" mixes both clocks, so a 24-hour list must be in ascending order.
        is_24_hour_list = not has_period and times == sorted(times) and times[-1] >= time(13)
        if is_24_hour_list and times[index] >= EARLIEST_UNMARKED_MORNING:
            return False
        return not _is_morning_by_order(times, index)
    if has_period and LATE_MORNING_TIME.fullmatch(items[index]):
        precedes_am_time = any(
            item.endswith("am") and later > times[index]
            for item, later in zip(items[index + 1 :], times[index + 1 :], strict=True)
        )
        return not (precedes_am_time or _is_morning_by_order(times, index))
    return False


def _is_morning_by_order(times: list[time], index: int) -> bool:
    """Return whether `times[index]`, read as pm, would not precede a later afternoon time."""
    pm_time = times[index].replace(hour=times[index].hour + 12)
    return any(time(12) <= later <= pm_time for later in times[index + 1 :])


def _attach_suffixes(text: str) -> str:
    """Rewrite "8 a.m." as "8am", so that a space can separate two times."""
    text = PERIOD.sub(r"\1m", text.lower()).replace("12 noon", "12noon")
    return re.sub(r"(?<=\d\d) ?hrs\b", "", text)
