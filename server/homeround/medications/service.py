"""Adds, stops and replaces medications. A prescription is never edited in place."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.core.local_time import format_day, format_day_and_time, get_day_start
from homeround.database.queries import acquire_advisory_lock, get_row, lock_row
from homeround.medications.creation import build_medication, create_medications, insert_medications
from homeround.medications.errors import MedicationStoppedError
from homeround.medications.messages import (
    describe_changes,
    format_medication_name,
)
from homeround.medications.models import Medication
from homeround.medications.replacement import build_replacement_fields
from homeround.medications.schemas import (
    CreateMedicationRequest,
    MedicationResponse,
    ReplaceMedicationRequest,
)
from homeround.service_users.locks import lock_active_service_user
from homeround.service_users.models import ServiceUser
from homeround.service_users.notifications import alert_visiting_workers


async def list_medications(
    context: ServiceContext, service_user_id: UUID
) -> list[MedicationResponse]:
    """Return every row, stopped ones included, by name and then oldest first."""
    await get_row(context.session, ServiceUser, service_user_id)
    rows = await context.session.scalars(
        select(Medication)
        .where(Medication.service_user_id == service_user_id)
        .order_by(func.lower(Medication.name), Medication.created_at, Medication.stopped_at)
    )
    return [MedicationResponse.model_validate(row) for row in rows]


async def create_medication(
    context: ServiceContext, request: CreateMedicationRequest
) -> MedicationResponse:
    await lock_active_service_user(context, request.service_user_id)
    [medication_id] = await create_medications(context, [request])
    row = await get_row(context.session, Medication, medication_id)
    return MedicationResponse.model_validate(row)


async def stop_medication(
    context: ServiceContext, medication_id: UUID, reason: str
) -> MedicationResponse:
    """Stop the medication now, together with any replacement that has not started."""
    row = await _lock_medication(context, medication_id)
    if row.stopped_at is not None and row.stopped_at <= context.now:
        raise MedicationStoppedError(f"Medication {row.id} was stopped at {row.stopped_at}")
    await stop_medications_now(context, row.service_user_id, reason, lineage_id=row.lineage_id)
    medication = MedicationResponse.model_validate(row)
    await alert_visiting_workers(
        context,
        row.service_user_id,
        "Medicine stopped",
        f"{format_medication_name(medication)} has been stopped. Do not give it. Reason: {reason}",
    )
    return medication


async def replace_medication(
    context: ServiceContext, medication_id: UUID, request: ReplaceMedicationRequest
) -> MedicationResponse:
    """Start a new row. The old one stops at the midnight before it, or now with `first_due_at`."""
    row = await _lock_medication(context, medication_id)
    if row.stopped_at is not None:
        raise MedicationStoppedError(f"Medication {row.id} has already been stopped or replaced")
    old = MedicationResponse.model_validate(row)
    fields = build_replacement_fields(old, request, context.now, context.zone)

    if request.first_due_at is None:
        midnight = get_day_start(fields.start_date, context.zone)
        await _stop_rows(context, [row], midnight, request.stop_reason)
        timing = f"changes from {format_day(fields.start_date)}"
    else:
        await stop_medications_now(
            context, row.service_user_id, request.stop_reason, lineage_id=row.lineage_id
        )
        first_dose = format_day_and_time(request.first_due_at, context.zone)
        timing = f"has changed. The old dose has stopped and the new one starts {first_dose}"

    new = build_medication(
        row.service_user_id, fields, replaced=old, first_due_at=request.first_due_at
    )
    await insert_medications(context, [new])
    sentences = [f"{format_medication_name(old)} {timing}.", *describe_changes(old, new)]
    await alert_visiting_workers(
        context, row.service_user_id, "Medicine changed", " ".join(sentences)
    )
    return new


async def stop_medications_now(
    context: ServiceContext, service_user_id: UUID, reason: str, *, lineage_id: UUID | None = None
) -> None:
    """Stop every medication of the service user, or those of `lineage_id`, and alert nobody."""
    statement = select(Medication).where(
        Medication.service_user_id == service_user_id,
        Medication.stopped_at.is_(None) | (Medication.stopped_at > context.now),
    )
    if lineage_id is not None:
        statement = statement.where(Medication.lineage_id == lineage_id)
    await _stop_rows(context, (await context.session.scalars(statement)).all(), context.now, reason)


async def _stop_rows(
    context: ServiceContext, rows: Sequence[Medication], stopped_at: datetime, reason: str
) -> None:
    values = {
        "active": False,
        "stopped_at": stopped_at,
        "stop_reason": reason,
        "is_stop_scheduled": stopped_at > context.now,
    }
    for row in rows:
        await update_with_audit(
            context, row, values, action="stop", service_user_id=row.service_user_id
        )


async def _lock_medication(context: ServiceContext, medication_id: UUID) -> Medication:
    row = await get_row(context.session, Medication, medication_id)
    await acquire_advisory_lock(context.session, row.service_user_id)
    return await lock_row(context.session, Medication, medication_id)
