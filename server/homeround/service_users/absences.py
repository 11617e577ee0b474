"""Absences, such as a hospital stay: their visits are cancelled and no dose is due."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select

from homeround.audit.service import record_audit_event, update_with_audit
from homeround.core.context import ServiceContext
from homeround.core.errors import InvalidFieldError
from homeround.database.queries import check_version, get_row, lock_row
from homeround.service_users.absence_visits import cancel_covered_visits, restore_uncovered_visits
from homeround.service_users.errors import AbsenceOverlapError
from homeround.service_users.locks import lock_active_service_user
from homeround.service_users.models import Absence, ServiceUser
from homeround.service_users.notifications import publish_service_user_change
from homeround.service_users.schemas import AbsenceResponse, CreateAbsenceRequest, EndAbsenceRequest

IS_NOT_WITHDRAWN = Absence.ends_at.is_distinct_from(Absence.starts_at)


def _ends_after(instant: datetime) -> ColumnElement[bool]:
    return Absence.ends_at.is_(None) | (Absence.ends_at > instant)


async def map_current_absences(
    context: ServiceContext, service_user_ids: Sequence[UUID]
) -> dict[UUID, AbsenceResponse]:
    rows = await context.session.scalars(
        select(Absence).where(
            Absence.service_user_id.in_(service_user_ids),
            Absence.starts_at <= context.now,
            _ends_after(context.now),
        )
    )
    return {row.service_user_id: AbsenceResponse.model_validate(row) for row in rows}


async def list_absences(context: ServiceContext, service_user_id: UUID) -> list[AbsenceResponse]:
    await get_row(context.session, ServiceUser, service_user_id)
    rows = await context.session.scalars(
        select(Absence)
        .where(Absence.service_user_id == service_user_id, IS_NOT_WITHDRAWN)
        .order_by(Absence.starts_at.desc())
    )
    return [AbsenceResponse.model_validate(row) for row in rows]


async def create_absence(
    context: ServiceContext, service_user_id: UUID, request: CreateAbsenceRequest
) -> AbsenceResponse:
    await lock_active_service_user(context, service_user_id)
    if request.ends_at is not None and request.ends_at <= request.starts_at:
        raise InvalidFieldError("ends_at", "must be after starts_at")
    values = request.model_dump()
    absence = Absence(id=uuid4(), org_id=context.org_id, service_user_id=service_user_id, **values)
    context.session.add(absence)
    await _check_for_overlap(context, absence)
    await record_audit_event(
        context,
        entity=Absence.__tablename__,
        entity_id=absence.id,
        action="create",
        new_values=values,
        service_user_id=service_user_id,
    )
    await cancel_covered_visits(context, absence)
    await publish_service_user_change(context, service_user_id)
    return AbsenceResponse.model_validate(absence)


async def end_absence(
    context: ServiceContext, absence_id: UUID, request: EndAbsenceRequest
) -> AbsenceResponse:
    """Set or move the end of an absence."""
    service_user_id = (await get_row(context.session, Absence, absence_id)).service_user_id
    await lock_active_service_user(context, service_user_id)
    absence = await lock_row(context.session, Absence, absence_id)
    check_version(absence, request.expected_version)
    values = {"ends_at": max(request.ends_at, absence.starts_at)}
    await update_with_audit(context, absence, values, service_user_id=service_user_id)
    if not absence.is_withdrawn:
        await _check_for_overlap(context, absence)
        await cancel_covered_visits(context, absence)
    await restore_uncovered_visits(context, absence)
    await publish_service_user_change(context, service_user_id)
    return AbsenceResponse.model_validate(absence)


async def _check_for_overlap(context: ServiceContext, absence: Absence) -> None:
    statement = select(Absence.id).where(
        Absence.service_user_id == absence.service_user_id,
        Absence.id != absence.id,
        IS_NOT_WITHDRAWN,
        _ends_after(absence.starts_at),
    )
    if absence.ends_at is not None:
        statement = statement.where(Absence.starts_at < absence.ends_at)
    if other_id := await context.session.scalar(statement.limit(1)):
        raise AbsenceOverlapError(f"The period overlaps absence {other_id}")
