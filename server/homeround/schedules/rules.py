"""The visit windows that a schedule describes."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from homeround.core.local_time import get_local_date, list_dates, resolve_local_time

GENERATED_DAY_COUNT = 28


class PlannedWindow(NamedTuple):
    start: datetime
    end: datetime


def compute_planned_window(
    local_date: date, start_time: time, duration_min: int, zone: ZoneInfo
) -> PlannedWindow:
    """Both ends are clock times, so a visit across a clock change is an hour longer or shorter."""
    duration = timedelta(minutes=duration_min)
    local_end = datetime.combine(local_date, start_time) + duration
    start = resolve_local_time(local_date, start_time, zone)
    end = resolve_local_time(local_end.date(), local_end.time(), zone)
    # A start in the skipped hour moves forward, possibly past an end that does not.
    return PlannedWindow(start, end if end > start else start + duration)


def list_upcoming_dates(now: datetime, zone: ZoneInfo, day_count: int) -> list[date]:
    today = get_local_date(now, zone)
    return list_dates(today, today + timedelta(days=day_count - 1))
