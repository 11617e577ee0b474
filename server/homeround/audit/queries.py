"""Reads the audit trail, newest event first."""

from datetime import datetime
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Row, func, literal, select, tuple_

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

EventRow = Row[AuditEvent, Any, Any, Any]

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
    rows, next_cursor = split_page(await _load_rows(context, query), query.limit, _get_sort_key)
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


def _get_sort_key(row: EventRow) -> tuple[datetime, int]:
    return row.AuditEvent.at, row.AuditEvent.sequence_number


async def _load_rows(context: ServiceContext, query: AuditEventQuery) -> list[EventRow]:
    # Row-level policies make the planner underestimate rows. Given a constant limit above its
    # estimate, it sorts every matching event for each page instead of reading an index in order.
    limit = select(literal(query.limit + 1)).scalar_subquery()
    statement = SELECT_EVENTS.where(*_build_conditions(context, query)).limit(limit)
    statements = [statement]
    if query.worker_id is not None:
        # An OR of these conditions could not read an index in order either.
        statements = [
            statement.where(AuditEvent.actor_id == query.worker_id),
            statement.where(
                AuditEvent.entity_id == query.worker_id,
                AuditEvent.actor_id.is_distinct_from(query.worker_id),
            ),
        ]
    rows = [row for statement in statements for row in await context.session.execute(statement)]
    return sorted(rows, key=_get_sort_key, reverse=True)


def _build_conditions(context: ServiceContext, query: AuditEventQuery) -> list[ColumnElement[bool]]:
    filters = query.model_dump(include=EQUALITY_FILTERS, exclude_none=True)
    conditions = [getattr(AuditEvent, name) == value for name, value in filters.items()]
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
