"""Reads the audit trail, newest event first."""

from typing import Annotated

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_

from homeround.audit.models import AuditEvent
from homeround.audit.schemas import AuditEventQuery, AuditEventResponse
from homeround.core.context import ServiceContext
from homeround.core.fields import Instant
from homeround.core.local_time import get_day_bounds
from homeround.core.pagination import decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker

SORT_KEY_ADAPTER = TypeAdapter(tuple[Instant, Annotated[int, Field(ge=0, lt=2**63)]])
EQUALITY_FILTERS = {"service_user_id", "actor_id", "visit_id", "entity", "entity_id"}


async def list_audit_events(
    context: ServiceContext, query: AuditEventQuery
) -> Page[AuditEventResponse]:
    statement = (
        select(
            AuditEvent.__table__,
            Worker.full_name.label("actor_name"),
            ServiceUser.full_name.label("service_user_name"),
        )
        .outerjoin(Worker, Worker.id == AuditEvent.actor_id)
        .outerjoin(ServiceUser, ServiceUser.id == AuditEvent.service_user_id)
        .where(*_build_conditions(context, query))
        .order_by(AuditEvent.at.desc(), AuditEvent.sequence_number.desc())
        .limit(query.limit + 1)
    )
    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(
        rows, query.limit, lambda row: (row.at, row.sequence_number)
    )
    items = [AuditEventResponse.model_validate(row) for row in page_rows]
    return Page(items=items, next_cursor=next_cursor)


def _build_conditions(context: ServiceContext, query: AuditEventQuery) -> list[ColumnElement[bool]]:
    filters = query.model_dump(include=EQUALITY_FILTERS, exclude_none=True)
    conditions = [getattr(AuditEvent, name) == value for name, value in filters.items()]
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
