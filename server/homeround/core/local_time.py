"""Conversions between instants and an organisation's local dates and clock times."""

from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo


# Dose allocation resolves the same few times for each medication.
@lru_cache(maxsize=4096)
def resolve_local_time(local_date: date, clock_time: time, zone: ZoneInfo) -> datetime:
    """Return the UTC instant of `clock_time` on `local_date`.

    With the default `fold=0`, a repeated clock time resolves to its first occurrence and a
    skipped one moves forward by the size of the gap.
    """
    return datetime.combine(local_date, clock_time, zone).astimezone(UTC)


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_day_start(local_date: date, zone: ZoneInfo) -> datetime:
    return resolve_local_time(local_date, time.min, zone)


def get_day_bounds(local_date: date, zone: ZoneInfo) -> tuple[datetime, datetime]:
    """Return the half-open UTC range of `local_date`."""
    return get_day_start(local_date, zone), get_day_start(local_date + timedelta(days=1), zone)


def list_dates(first_date: date, last_date: date) -> list[date]:
    """Return every date from `first_date` to `last_date` inclusive."""
    day_count = (last_date - first_date).days + 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def format_local_time(instant: datetime, zone: ZoneInfo, pattern: str) -> str:
    """Apply the strftime `pattern`. A clock time that occurs twice gets the zone's abbreviation."""
    local_time = instant.astimezone(zone)
    is_repeated = (
        local_time.fold or local_time.utcoffset() != local_time.replace(fold=1).utcoffset()
    )
    return local_time.strftime(f"{pattern} %Z" if is_repeated else pattern)


def format_clock_time(instant: datetime, zone: ZoneInfo) -> str:
    """Format `instant` for users, as "08:15" or "01:15 BST"."""
    return format_local_time(instant, zone, "%H:%M")


def format_day(local_date: date) -> str:
    """Format `local_date` for users, as "Fri 8 Jan"."""
    return f"{local_date:%a} {local_date.day} {local_date:%b}"


def format_day_and_time(instant: datetime, zone: ZoneInfo) -> str:
    """Format `instant` for users, as "Fri 8 Jan 08:15"."""
    return f"{format_day(get_local_date(instant, zone))} {format_clock_time(instant, zone)}"
