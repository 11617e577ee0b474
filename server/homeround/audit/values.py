"""Formats the JSON values of audit events for users."""

import calendar
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import date, datetime, time
from typing import Any
from zoneinfo import ZoneInfo

from homeround.exports.labels import format_duration, format_full_date, format_full_time

ERASED_NAME = "(erased)"


@dataclass(frozen=True)
class FormatContext:
    zone: ZoneInfo
    names_by_id: Mapping[str, str]


Formatter = Callable[[Any, FormatContext], str]


def format_identifier(identifier: str) -> str:
    """Format "not_required" as "Not required"."""
    return identifier.replace("_", " ").replace("-", " ").capitalize()


def format_text(value: object, context: FormatContext) -> str:
    if isinstance(value, bool):
        return "Yes" if value else "No"
    if isinstance(value, dict):
        return "\n".join(f"{format_identifier(key)}: {item}" for key, item in value.items())
    return f"{value:.8g}" if isinstance(value, float) else str(value)


def format_choice(value: str, context: FormatContext) -> str:
    return format_identifier(value)


def format_name(value: str, context: FormatContext) -> str:
    return context.names_by_id.get(value, ERASED_NAME)


def format_instant(value: str, context: FormatContext) -> str:
    return format_full_time(datetime.fromisoformat(value), context.zone)


def format_date(value: str, context: FormatContext) -> str:
    return format_full_date(date.fromisoformat(value))


def format_month(value: str, context: FormatContext) -> str:
    return date.fromisoformat(f"{value}-01").strftime("%B %Y")


def format_time_of_day(value: str, context: FormatContext) -> str:
    return time.fromisoformat(value).isoformat("minutes")


def format_weekday(value: int, context: FormatContext) -> str:
    return calendar.day_abbr[value - 1]


def format_minutes(value: int, context: FormatContext) -> str:
    return format_duration(value)


def format_decimal(value: str, context: FormatContext) -> str:
    return f"{float(value):g}"


def format_metres(value: float, context: FormatContext) -> str:
    return f"{value:,.0f} m"


def format_contact(value: Mapping[str, str], context: FormatContext) -> str:
    return ", ".join(filter(None, [value["name"], value["relation"], value["phone"]]))


def create_label_formatter(labels: Mapping[str, str]) -> Formatter:
    return lambda value, _context: labels.get(value) or format_identifier(value)
