"""Records doses. Rows are only ever appended: a correction supersedes its original."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from homeround.administrations.corrections import validate_correction
from homeround.administrations.enums import Outcome
from homeround.administrations.errors import InvalidDoseError
from homeround.administrations.flags import find_flag_causes
from homeround.administrations.follow_ups import open_administration_follow_ups
from homeround.administrations.models import Administration
from homeround.administrations.rules import AUTHOR_CORRECTION_PERIOD
from homeround.administrations.schemas import AdministrationRequest, AdministrationResponse
from homeround.core.context import RequestContext
from homeround.core.errors import InvalidFieldError, NotFoundError
from homeround.core.local_time import get_local_date
from homeround.database.queries import get_row
from homeround.doses.history import DoseHistory
from homeround.doses.history_query import load_dose_history
from homeround.medications.enums import Frequency, SupportLevel
from homeround.medications.models import Medication
from homeround.medications.rules import map_dose_times
from homeround.medications.schemas import MedicationResponse
from homeround.queued_actions.action import ActionDefinition, CareAction, audit_action
from homeround.queued_actions.enums import ActionType
from homeround.visits.attendance import verify_attendance
from homeround.visits.errors import VisitNotInProgressError

AUDITED_FIELDS = (
    "medication_id",
    "due_at",
    "outcome",
    "reason",
    "unit_count",
    "flagged",
    "is_voided",
    "superseded_administration_id",
)


async def record_administration(
    context: RequestContext, action: CareAction, request: AdministrationRequest
) -> AdministrationResponse:
    session, service_user_id = context.session, action.visit.service_user_id
    medication = await _get_medication(context, service_user_id, request.medication_id)
    original, occurred_at = None, action.times.occurred_at
    if request.superseded_administration_id is not None:
        original = await get_row(session, Administration, request.superseded_administration_id)
        await validate_correction(context, action, request, original)
        request, occurred_at = _inherit_from_original(request, original), original.occurred_at
    _validate_dose(medication, request, context.zone)

    instants = (occurred_at, request.due_at or occurred_at)
    time_range = min(instants), max(instants)
    history = await load_dose_history(session, service_user_id, time_range, include_givens=True)
    if original is None and not action.is_admin_entry:
        await _verify_new_record(context, action, request, history)

    flag_causes = find_flag_causes(
        history, medication, request, action.author_id, occurred_at, context.zone
    )
    row = Administration(
        **request.model_dump(include=set(AUDITED_FIELDS) - {"flagged"}),
        id=action.client_id,
        org_id=context.org_id,
        visit_id=action.visit.id,
        service_user_id=service_user_id,
        flagged=request.flagged or bool(flag_causes),
        flag_causes=[cause.value for cause in flag_causes],
        device_at=action.times.device_at,
        occurred_at=occurred_at,
        recorded_at=action.times.recorded_at,
        recorded_by=action.author_id,
        entered_by=action.entered_by,
        late_entry_reason=action.late_entry_reason,
    )
    session.add(row)
    await audit_action(
        context,
        action,
        entity=Administration.__tablename__,
        entity_id=row.id,
        name="correct" if original else "create",
        old_values=_get_audited_values(original) if original else None,
        new_values=_get_audited_values(row),
    )

    history = await load_dose_history(session, service_user_id, time_range)
    [administration] = [item for item in history.administrations if item.id == row.id]
    await open_administration_follow_ups(context, action, history, medication, administration)
    return administration


ADMINISTRATION_ACTION = ActionDefinition(
    ActionType.ADMINISTRATION, AdministrationRequest, record_administration
)


async def _get_medication(
    context: RequestContext, service_user_id: UUID, medication_id: UUID
) -> MedicationResponse:
    row = await get_row(context.session, Medication, medication_id)
    if row.service_user_id != service_user_id:
        raise NotFoundError(f"The visit's service user has no medication with id {medication_id}")
    return MedicationResponse.model_validate(row)


def _inherit_from_original(
    request: AdministrationRequest, original: Administration
) -> AdministrationRequest:
    unit_count = request.unit_count
    if unit_count is None and request.outcome == Outcome.GIVEN:
        unit_count = original.unit_count
    return request.model_copy(update={"due_at": original.due_at, "unit_count": unit_count})


def _validate_dose(
    medication: MedicationResponse, request: AdministrationRequest, zone: ZoneInfo
) -> None:
    if not _is_recordable(medication, request.due_at, zone):
        raise InvalidDoseError(
            f"Medication {medication.id} has no dose with due_at {request.due_at}"
        )
    if request.due_at is None and request.outcome == Outcome.GIVEN and not request.is_voided:
        if not request.has_reason:
            raise InvalidFieldError("reason", "is required for a PRN dose")
        if request.unit_count is None:
            raise InvalidFieldError("unit_count", "is required for a PRN dose")


def _is_recordable(medication: MedicationResponse, due_at: datetime | None, zone: ZoneInfo) -> bool:
    if due_at is not None:
        return due_at in map_dose_times(medication, get_local_date(due_at, zone), zone)
    return medication.frequency == Frequency.PRN and medication.support_level != SupportLevel.SELF


async def _verify_new_record(
    context: RequestContext,
    action: CareAction,
    request: AdministrationRequest,
    history: DoseHistory,
) -> None:
    earlier_rows = [
        row
        for row in history.administrations
        if (row.visit_id, row.medication_id, row.due_at)
        == (action.visit.id, request.medication_id, request.due_at)
    ]
    # PRN records never conflict, so only a review can detect that a late entry is the same dose.
    if request.due_at is None and any(_is_late_entry(row) for row in earlier_rows):
        raise VisitNotInProgressError(action.visit)
    replaces_voided_record = any(
        row.is_voided and action.times.occurred_at - row.occurred_at <= AUTHOR_CORRECTION_PERIOD
        for row in earlier_rows
    )
    if not replaces_voided_record:
        await verify_attendance(context, action)


def _is_late_entry(row: AdministrationResponse) -> bool:
    return row.late_entry is not None and row.superseded_administration_id is None


def _get_audited_values(row: Administration) -> dict[str, object]:
    return {name: getattr(row, name) for name in AUDITED_FIELDS}
