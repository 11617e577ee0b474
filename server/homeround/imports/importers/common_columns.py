"""Columns that several entity types have."""

from datetime import date
from functools import partial

from homeround.imports.columns import Column
from homeround.imports.errors import ParseError, RowError
from homeround.imports.matching import Values
from homeround.imports.parsers.dates import parse_date_of_birth
from homeround.imports.parsers.text import normalise_key, parse_name
from homeround.imports.parsers.weekdays import parse_iso_weekdays, parse_weekdays

CURRENT_STATUS_KEYS = {"active", "current", "ongoing", "live", "yes", "y", "true", "1"}
SERVICE_USER_ALIASES = (
    "full name|service user|service user name|client|client name|customer|customer name"
    "|resident|resident name|patient|patient name|person"
)


def _parse_current_status(text: str) -> None:
    if normalise_key(text) not in CURRENT_STATUS_KEYS:
        raise ParseError(
            "may mean that this isn't current. Only current records are imported:"
            " write Active, or delete the row."
        )


STATUS_COLUMN = Column(
    "active", "Status", _parse_current_status, aliases="current|is active", is_in_template=False
)


def build_date_of_birth_column(today: date, hint: str) -> Column:
    return Column(
        "date_of_birth",
        "Date of birth",
        partial(parse_date_of_birth, today=today),
        hint,
        aliases="dob|birth date|born|client dob|service user dob|service user date of birth",
        related_pattern=r"\bdob\b|date of birth",
    )


def build_weekday_columns(hint: str, related_pattern: str) -> list[Column]:
    return [
        Column(
            "days_of_week",
            "Days",
            parse_weekdays,
            hint,
            aliases="day|day of week|days of the week|day of the week|weekdays|visit days",
            related_pattern=related_pattern,
        ),
        Column("days_of_week", "days_of_week", parse_iso_weekdays, hint, is_in_template=False),
    ]


def build_name_part_columns(request_field: str) -> list[Column]:
    build_column = partial(Column, parse=parse_name, part_of=request_field, is_in_template=False)
    return [
        build_column("first_name", "First name", aliases="first names|forename|forenames"),
        build_column("last_name", "Surname", aliases="family name"),
    ]


def join_name_parts(values: Values, field: str = "full_name") -> None:
    parts = [values[part] for part in ("first_name", "last_name") if part in values]
    if field in values:
        if any(normalise_key(part) not in normalise_key(values[field]) for part in parts):
            raise RowError(
                field,
                "This doesn't match the first name or surname in the same row."
                " If this column holds only first names, head it “First name”.",
            )
    elif len(parts) == 2:
        values[field] = " ".join(parts)
    elif parts:
        missing_part = "last_name" if "first_name" in values else "first_name"
        raise RowError(missing_part, "Give both a first name and a surname.")
