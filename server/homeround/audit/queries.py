"""Reads the audit trail, newest event first."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, func, or_, select, tuple_

from homeround.audit.descriptions import describe_events
from homeround.audit.models import AuditEvent
from homeround.audit.schemas import (
    AuditEventKind,
    AuditEventQuery,
    AuditEventResponse,
    StoredAuditEvent,
)
from homeround.core.context import ServiceContext
from homeround.core.fields import Instant
from homeround.core.local_time import get_day_bounds
from homeround.core.pagination import decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.exports.expressions import select_by_id, select_full_name
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit
from homeround.workers.models import Worker

SORT_KEY_ADAPTER = TypeAdapter(tuple[Instant, Annotated[int, Field(ge=0, lt=2**63)]])
EQUALITY_FILTERS = {"service_user_id", "actor_id", "visit_id", "entity", "entity_id"}
IS_ACCESS = AuditEvent.action.regexp_match("^(read|export|sign_)")
CONDITION_BY_KIND = {
    AuditEventKind.CHANGE: ~IS_ACCESS,
    AuditEventKind.ACCESS: IS_ACCESS,
    AuditEventKind.TIME_MARKED: func.cardinality(AuditEvent.time_marks) > 0,
}
SELECT_EVENTS = select(
    AuditEvent,
    select_full_name(Worker, AuditEvent.actor_id).label("actor_name"),
    select_full_name(ServiceUser, AuditEvent.service_user_id).label("service_user_name"),
    select_by_id(Visit.planned_start, AuditEvent.visit_id).label("visit_planned_start"),
).order_by(AuditEvent.at.desc(), AuditEvent.sequence_number.desc())


async def list_audit_events(
    context: ServiceContext, query: AuditEventQuery
) -> Page[AuditEventResponse]:
    statement = SELECT_EVENTS.where(*_build_conditions(context, query)).limit(query.limit + 1)
    rows, next_cursor = split_page(
        (await context.session.execute(statement)).all(),
        query.limit,
        lambda row: (row.AuditEvent.at, row.AuditEvent.sequence_number),
    )
    descriptions = await describe_events(context, [row.AuditEvent for row in rows])
    items = [
        AuditEventResponse(
            **dict(StoredAuditEvent.model_validate(row.AuditEvent)),
            **dict(description),
            actor_name=row.actor_name,
            service_user_name=row.service_user_name,
            visit_planned_start=row.visit_planned_start,
        )
        for row, description in zip(rows, descriptions, strict=True)
    ]
    return Page(items=items, next_cursor=next_cursor)


def _build_conditions(context: ServiceContext, query: AuditEventQuery) -> list[ColumnElement[bool]]:
    filters = query.model_dump(include=EQUALITY_FILTERS, exclude_none=True)
    conditions = [getattr(AuditEvent, name) == value for name, value in filters.items()]
    if query.worker_id is not None:
        conditions.append(
            or_(AuditEvent.actor_id == query.worker_id, AuditEvent.entity_id == query.worker_id)
        )
    if query.event_kind is not None:
        conditions.append(CONDITION_BY_KIND[query.event_kind])
    if query.from_date is not None:
        start, _ = get_day_bounds(query.from_date, context.zone)
        conditions.append(AuditEvent.at >= start)
    if query.to_date is not None:
        _, end = get_day_bounds(query.to_date, context.zone)
        conditions.append(AuditEvent.at < end)
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        conditions.append(tuple_(AuditEvent.at, AuditEvent.sequence_number) < sort_key)
    return conditions
