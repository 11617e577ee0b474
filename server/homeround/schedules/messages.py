"""Describes schedules in the words that users read."""

import calendar
from collections.abc import Sequence

from homeround.schedules.models import CareSchedule


def format_weekdays(days_of_week: Sequence[int]) -> str:
    if len(days_of_week) == len(calendar.day_abbr):
        return "Every day"
    return ", ".join(calendar.day_abbr[day - 1] for day in days_of_week)


def describe_schedule(schedule: CareSchedule) -> str:
    days = format_weekdays(schedule.days_of_week)
    return f"{schedule.description}. {days} at {schedule.start_time:%H:%M}."
