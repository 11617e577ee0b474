"""Puts values and validation errors into the words that office staff read."""

from collections.abc import Mapping
from datetime import date, time
from enum import StrEnum
from uuid import UUID

from pydantic_core import ErrorDetails

from homeround.exports.labels import format_duration, format_full_date
from homeround.imports.columns import UNREADABLE_CHARACTER, Column
from homeround.schedules.messages import format_weekdays

MAX_QUOTED_LENGTH = 60


def shorten_text(text: str) -> str:
    line = UNREADABLE_CHARACTER.sub("\N{REPLACEMENT CHARACTER}", " ".join(text.split()))
    return line if len(line) <= MAX_QUOTED_LENGTH else f"{line[:MAX_QUOTED_LENGTH]}…"


def quote_text(text: str) -> str:
    return f"“{shorten_text(text)}”"


def describe_invalid_cell(column: Column, text: str, reason: str | None) -> str:
    if reason is None:
        return f"We can't use {quote_text(text)} here. {column.hint}".strip()
    return f"{quote_text(text)} {reason}"


def describe_empty_cell(column: Column) -> str:
    return f"This can't be empty. {column.hint}".strip()


def describe_validation_error(column: Column, error: ErrorDetails) -> str:
    limits = error.get("ctx", {})
    unit = " minutes" if column.field.endswith(("_min", "_minutes")) else ""
    match error["type"]:
        case "missing" | "string_too_short" | "too_short":
            return describe_empty_cell(column)
        case "string_too_long":
            return f"This is longer than {limits['max_length']:,} characters. Shorten it."
        case "too_long":
            return f"This list can have {limits['max_length']} items at most."
        case "greater_than_equal":
            return f"This is {error['input']:,}, but it must be at least {limits['ge']:,g}."
        case "less_than_equal":
            return f"This is {error['input']:,}{unit}, but it can be {limits['le']:,g} at most."
    return describe_invalid_cell(column, format_value(column.field, error["input"], {}), None)


def format_value(field: str, value: object, labels: Mapping[UUID | str, str]) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "Yes" if value else "No"
        case int() if field == "min_interval_minutes":
            return format_duration(value)
        case UUID() | StrEnum():
            return labels.get(value, str(value))
        case date():
            return format_full_date(value)
        case time():
            return f"{value:%H:%M}"
        case dict():
            return ", ".join(filter(None, map(value.get, ["name", "relation", "phone"])))
        case list() if field == "days_of_week":
            return format_weekdays(value)
        case list():
            separator = ", " if field == "times" else "; "
            return separator.join(format_value(field, item, labels) for item in value)
    return str(value)
