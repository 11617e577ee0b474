"""Parsers of sets of days, as ISO weekday numbers."""

import re

from homeround.imports.errors import ParseError
from homeround.imports.parsers.text import normalise_key

DAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
ALL_DAYS = [1, 2, 3, 4, 5, 6, 7]
DAYS_BY_KEY = {
    **dict.fromkeys(["everyday", "daily", "all", "allweek", "7days", "7daysaweek"], ALL_DAYS),
    **dict.fromkeys(["weekday", "weekdays"], ALL_DAYS[:5]),
    **dict.fromkeys(["weekend", "weekends"], ALL_DAYS[5:]),
}

RANGE_SEPARATOR = re.compile(r" ?(?:[-\N{EN DASH}\N{EM DASH}]|\bto\b|\bthrough\b) ?")
LIST_SEPARATOR = re.compile(r"""(?:[\s,;|/&+\[\]"']|\band\b|^every\b|\bonly$)+""")


def parse_weekdays(text: str) -> list[int]:
    if text.isdigit():
        raise ParseError("could be a day or a number of days. Name the days, like Mon-Fri.")
    return parse_iso_weekdays(text)


def parse_iso_weekdays(text: str) -> list[int]:
    """Like `parse_weekdays`, but a single number is a weekday too."""
    if named_days := DAYS_BY_KEY.get(normalise_key(text)):
        return list(named_days)
    text = RANGE_SEPARATOR.sub("-", " ".join(text.lower().split()))
    return sorted({day for item in LIST_SEPARATOR.split(text) if item for day in _parse_item(item)})


def _parse_item(text: str) -> list[int]:
    if text in DAYS_BY_KEY:
        return DAYS_BY_KEY[text]
    days = [_parse_day(name.removesuffix(".")) for name in text.split("-")]
    if len(days) != 2:
        return days
    first, last = days
    if first == last:
        raise ParseError("could be one day or the whole week. Write Every day, or name the day.")
    return [(first - 1 + offset) % 7 + 1 for offset in range((last - first) % 7 + 1)]


def _parse_day(text: str) -> int:
    prefix = "wed" if text == "weds" else text
    numbers = [
        number
        for number, name in enumerate(DAY_NAMES, start=1)
        if text == str(number) or (prefix and f"{name}s".startswith(prefix))
    ]
    if not numbers:
        raise ParseError
    if len(numbers) > 1:
        names = " or ".join(DAY_NAMES[number - 1].title() for number in numbers)
        raise ParseError(f"could mean {names}. Use three letters for each day, like Tue, Thu.")
    return numbers[0]
