"""Derives the prescription that replaces a medication."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from homeround.core.errors import InvalidFieldError
from homeround.core.local_time import get_local_date
from homeround.medications.enums import Frequency
from homeround.medications.rules import (
    RECURRENCE_FIELDS,
    RECURRENCE_FIELDS_BY_FREQUENCY,
    get_next_cycle_date,
)
from homeround.medications.schemas import (
    MedicationFields,
    MedicationResponse,
    ReplaceMedicationRequest,
)

MAX_FIRST_DOSE_AGE = timedelta(hours=24)


def build_replacement_fields(
    old: MedicationResponse, request: ReplaceMedicationRequest, now: datetime, zone: ZoneInfo
) -> MedicationFields:
    """Apply the fields of `request` to `old`. A null clears an optional field."""
    field_names = set(MedicationFields.model_fields)
    changes = request.model_dump(include=field_names, exclude_unset=True)
    used_fields = RECURRENCE_FIELDS_BY_FREQUENCY[request.frequency or old.frequency]
    inherited = old.model_dump(include=field_names, exclude=set(RECURRENCE_FIELDS) - used_fields)
    changes["start_date"] = _select_start_date(old, request, now, zone)
    return MedicationFields.model_construct(**(inherited | changes))


def _select_start_date(
    old: MedicationResponse, request: ReplaceMedicationRequest, now: datetime, zone: ZoneInfo
) -> date:
    if request.first_due_at is not None:
        if request.first_due_at < now - MAX_FIRST_DOSE_AGE:
            raise InvalidFieldError("first_due_at", "must not be more than 24 hours in the past")
        return get_local_date(request.first_due_at, zone)

    tomorrow = get_local_date(now, zone) + timedelta(days=1)
    if request.start_date is not None and request.start_date != old.start_date:
        # The row that `old` replaces remains due until `old.start_date`.
        earliest = max(tomorrow, old.start_date) if old.replaced_medication_id else tomorrow
        if request.start_date < earliest:
            raise InvalidFieldError("start_date", f"must not be before {earliest}")
        return request.start_date
    if (request.frequency or old.frequency) == Frequency.INTERVAL:
        return get_next_cycle_date(old, tomorrow)
    return max(tomorrow, old.start_date)
