"""Stores new prescriptions, one or many at a time."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from homeround.audit.bulk import AuditedRow, record_audit_events
from homeround.core.context import ServiceContext
from homeround.core.local_time import format_day
from homeround.database.bulk import insert_rows, split_into_batches
from homeround.medications.messages import describe_directions, format_medication_name
from homeround.medications.models import Medication
from homeround.medications.rules import validate_prescription
from homeround.medications.schemas import (
    CreateMedicationRequest,
    MedicationFields,
    MedicationResponse,
)
from homeround.service_users.locks import lock_active_service_users
from homeround.service_users.notifications import announce_care_changes

PRESCRIPTION_FIELDS = set(MedicationFields.model_fields)
AUDITED_FIELDS = PRESCRIPTION_FIELDS | {"first_due_at", "replaced_medication_id"}


def build_medication(
    service_user_id: UUID,
    fields: MedicationFields,
    *,
    replaced: MedicationResponse | None = None,
    first_due_at: datetime | None = None,
) -> MedicationResponse:
    """Validate `fields`, and return the values of their new row."""
    validate_prescription(fields)
    medication_id = uuid4()
    return MedicationResponse(
        id=medication_id,
        service_user_id=service_user_id,
        lineage_id=replaced.lineage_id if replaced else medication_id,
        replaced_medication_id=replaced.id if replaced else None,
        first_due_at=first_due_at,
        active=True,
        stopped_at=None,
        stop_reason=None,
        is_stop_scheduled=False,
        **fields.model_dump(include=PRESCRIPTION_FIELDS),
    )


async def insert_medications(
    context: ServiceContext, medications: Sequence[MedicationResponse]
) -> None:
    """Store and audit `medications`, and alert nobody."""
    common_values = {"org_id": context.org_id, "created_at": context.now}
    rows = (common_values | medication.model_dump() for medication in medications)
    await insert_rows(context.session, Medication, rows)
    audited_rows = (
        AuditedRow(item.id, item.model_dump(include=AUDITED_FIELDS), item.service_user_id)
        for item in medications
    )
    await record_audit_events(context, Medication.__tablename__, "create", audited_rows)


async def create_medications(
    context: ServiceContext, requests: Sequence[CreateMedicationRequest]
) -> list[UUID]:
    """Return the new ids. Each visiting worker receives one alert for all of them."""
    names = await lock_active_service_users(context, {item.service_user_id for item in requests})
    lines_by_id = {}
    for batch in split_into_batches(requests):
        medications = [build_medication(request.service_user_id, request) for request in batch]
        await insert_medications(context, medications)
        for medication in medications:
            lines_by_id[medication.id] = (
                medication.service_user_id,
                f"{names[medication.service_user_id]}: {format_medication_name(medication)},"
                f" from {format_day(medication.start_date)}. {describe_directions(medication)}.",
            )
    lines = list(lines_by_id.values())
    await announce_care_changes(context, lines, "New medicine", "new medicines")
    return list(lines_by_id)
