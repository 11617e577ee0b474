"""What a single prescription means: its dose times, its validity and when it applies."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from homeround.core.errors import InvalidFieldError
from homeround.core.local_time import get_day_start, get_local_date, resolve_local_time
from homeround.medications.enums import Frequency, SupportLevel
from homeround.medications.schemas import MedicationFields, MedicationResponse

RECURRENCE_FIELDS = ("times", "days_of_week", "interval_days")
RECURRENCE_FIELDS_BY_FREQUENCY: dict[Frequency, set[str]] = {
    Frequency.DAILY: {"times"},
    Frequency.WEEKLY: {"times", "days_of_week"},
    Frequency.INTERVAL: {"times", "interval_days"},
    Frequency.PRN: set(),
}


def validate_prescription(fields: MedicationFields) -> None:
    """Raise `InvalidFieldError` if `fields` contradict each other.

    An unused recurrence field is an error: `days_of_week` with a daily frequency is more likely
    a weekly medication entered wrongly than a daily one.
    """
    for name in RECURRENCE_FIELDS:
        is_used = name in RECURRENCE_FIELDS_BY_FREQUENCY[fields.frequency]
        if is_used != bool(getattr(fields, name)):
            requirement = "is required" if is_used else "must be empty"
            raise InvalidFieldError(name, f"{requirement} when frequency is {fields.frequency}")
    if fields.end_date is not None and fields.end_date < fields.start_date:
        raise InvalidFieldError("end_date", f"must not be before start_date {fields.start_date}")


def has_scheduled_doses(medication: MedicationResponse) -> bool:
    return medication.frequency != Frequency.PRN and medication.support_level != SupportLevel.SELF


def is_dose_date(medication: MedicationResponse, local_date: date) -> bool:
    if not medication.start_date <= local_date <= (medication.end_date or date.max):
        return False
    if medication.days_of_week:
        return local_date.isoweekday() in medication.days_of_week
    return (local_date - medication.start_date).days % (medication.interval_days or 1) == 0


def map_dose_times(
    medication: MedicationResponse, local_date: date, zone: ZoneInfo
) -> dict[datetime, time]:
    """Map each `due_at` on `local_date` to its clock time, ignoring stops and `first_due_at`.

    A skipped clock time that moves onto another of the medication's times is one dose.
    """
    if not has_scheduled_doses(medication) or not is_dose_date(medication, local_date):
        return {}
    return {
        resolve_local_time(local_date, dose_time, zone): dose_time for dose_time in medication.times
    }


def is_prescribed_at(medication: MedicationResponse, due_at: datetime) -> bool:
    """Return whether `due_at` is in the half-open range from `first_due_at` to `stopped_at`."""
    return (medication.first_due_at is None or medication.first_due_at <= due_at) and (
        medication.stopped_at is None or due_at < medication.stopped_at
    )


def has_ended(medication: MedicationResponse, now: datetime, zone: ZoneInfo) -> bool:
    if medication.stopped_at is not None and medication.stopped_at <= now:
        return True
    return medication.end_date is not None and medication.end_date < get_local_date(now, zone)


def get_immediate_stop_time(medication: MedicationResponse) -> datetime | None:
    """Return `stopped_at` if the stop also ended the prompts for earlier, unrecorded doses."""
    return None if medication.is_stop_scheduled else medication.stopped_at


def find_lineage_stop_time(
    medication: MedicationResponse, medications: Sequence[MedicationResponse]
) -> datetime | None:
    """Return the immediate stop time of `medication`, or else of a row that replaced it."""
    if not medication.is_stop_scheduled:
        return medication.stopped_at
    for other in medications:
        if other.replaced_medication_id == medication.id:
            return find_lineage_stop_time(other, medications)
    return None


def is_in_use(
    medication: MedicationResponse, start: datetime, end: datetime, zone: ZoneInfo
) -> bool:
    """Return whether the medication applies at any instant from `start` to `end` inclusive."""
    first_instant = max(
        start, medication.first_due_at or get_day_start(medication.start_date, zone)
    )
    return (
        first_instant <= end
        and is_prescribed_at(medication, first_instant)
        and get_local_date(start, zone) <= (medication.end_date or date.max)
    )


def is_given_after_stop(
    medication: MedicationResponse,
    medications: Sequence[MedicationResponse],
    due_at: datetime | None,
    occurred_at: datetime,
) -> bool:
    if medication.stopped_at is None:
        return False
    if medication.is_stop_scheduled and (due_at or occurred_at) >= medication.stopped_at:
        return True
    stopped_at = find_lineage_stop_time(medication, medications)
    return stopped_at is not None and occurred_at >= stopped_at


def get_next_cycle_date(medication: MedicationResponse, earliest_date: date) -> date:
    """Return the first date from `earliest_date` that keeps the phase of `interval_days`."""
    if earliest_date <= medication.start_date:
        return medication.start_date
    elapsed_days = (earliest_date - medication.start_date).days
    return earliest_date + timedelta(days=-elapsed_days % (medication.interval_days or 1))


def apply_group_limits(
    medication: MedicationResponse, medications: Iterable[MedicationResponse]
) -> MedicationResponse:
    """Fill each limit that `medication` lacks with the strictest in its ingredient group."""
    if medication.ingredient_group is None:
        return medication
    group = [
        other
        for other in medications
        if other.active
        and other.ingredient_group == medication.ingredient_group
        and other.lineage_id != medication.lineage_id
    ]
    intervals = [other.min_interval_minutes for other in group if other.min_interval_minutes]
    daily_limits = [other.max_doses_24h for other in group if other.max_doses_24h]
    limits = {
        "min_interval_minutes": medication.min_interval_minutes or max(intervals, default=None),
        "max_doses_24h": medication.max_doses_24h or min(daily_limits, default=None),
    }
    return medication.model_copy(update=limits)
