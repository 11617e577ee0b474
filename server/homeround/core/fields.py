"""Validated field types. Request schemas use these so that no value can fail in PostgreSQL."""

from datetime import UTC, date, datetime, time
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

MIN_YEAR = 1900
MAX_YEAR = 2199
MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 2000
MIN_REASON_LENGTH = 3


def reject_nul_characters(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain the NUL character")
    return text


def _validate_date(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def _normalise_instant(value: datetime) -> datetime:
    _validate_date(value)
    return value.astimezone(UTC)


def _validate_clock_time(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError("must be a local time in whole minutes, with no offset")
    return value


def _sort_unique_values(values: list[int]) -> list[int]:
    return sorted(set(values))


def _constrain_text(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


_NO_NUL = AfterValidator(reject_nul_characters)

# Lengths count Unicode code points, after outer whitespace is stripped.
ShortText = Annotated[str, _constrain_text(1, MAX_SHORT_TEXT_LENGTH), _NO_NUL]
LongText = Annotated[str, _constrain_text(1, MAX_LONG_TEXT_LENGTH), _NO_NUL]
ShortTextOrEmpty = Annotated[str, _constrain_text(0, MAX_SHORT_TEXT_LENGTH), _NO_NUL]
LongTextOrEmpty = Annotated[str, _constrain_text(0, MAX_LONG_TEXT_LENGTH), _NO_NUL]
Reason = Annotated[str, _constrain_text(MIN_REASON_LENGTH, MAX_LONG_TEXT_LENGTH), _NO_NUL]

Instant = Annotated[AwareDatetime, AfterValidator(_normalise_instant)]
CalendarDate = Annotated[date, AfterValidator(_validate_date)]
ClockTime = Annotated[time, AfterValidator(_validate_clock_time)]
DaysOfWeek = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekdays: Monday is 1."),
    AfterValidator(_sort_unique_values),
]

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
