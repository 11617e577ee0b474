"""Finds what the office should know about a Given. None of it prevents the record."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from homeround.administrations.enums import FlagCause, Outcome
from homeround.administrations.limits import find_limit_violations
from homeround.administrations.schemas import AdministrationRequest
from homeround.doses.history import DoseHistory
from homeround.doses.visit_view import get_visit_dose_range
from homeround.medications.rules import apply_group_limits, is_given_after_stop, is_in_use
from homeround.medications.schemas import MedicationResponse


def find_flag_causes(
    history: DoseHistory,
    medication: MedicationResponse,
    request: AdministrationRequest,
    author_id: UUID,
    occurred_at: datetime,
    zone: ZoneInfo,
) -> list[FlagCause]:
    """`history` must hold the Givens within 24 hours of `occurred_at`."""
    if request.outcome != Outcome.GIVEN or request.is_voided:
        return []
    pending_givens = history.list_other_pending_givens(request.visit_id, author_id)
    other_givens = [
        given
        for given in (*history.givens, *pending_givens)
        if given.administration_id != request.superseded_administration_id
    ]
    limited_medication = apply_group_limits(medication, history.medications)
    violations = find_limit_violations(limited_medication, other_givens, occurred_at)
    causes = [violation.cause for violation in violations]
    if is_given_after_stop(medication, history.medications, request.due_at, occurred_at):
        causes.append(FlagCause.MEDICATION_STOPPED)
    elif not _was_offered(history, medication, request.due_at, occurred_at, zone):
        causes.append(FlagCause.NOT_DUE)
    return causes


def _was_offered(
    history: DoseHistory,
    medication: MedicationResponse,
    due_at: datetime | None,
    occurred_at: datetime,
    zone: ZoneInfo,
) -> bool:
    if due_at is None:
        return is_in_use(medication, occurred_at, occurred_at, zone)
    start, end = get_visit_dose_range(occurred_at, occurred_at, zone)
    start = max(start, medication.first_due_at or start)
    return start <= due_at <= end and not history.is_absent_at(due_at)
