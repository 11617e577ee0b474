"""The list of the occasions on which the office wrote to a visit's record."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from homeround.core.context import RequestContext
from homeround.core.fields import Instant
from homeround.core.pagination import PageQuery, decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.late_entries.enums import LateEntryKind
from homeround.late_entries.models import LateEntry
from homeround.late_entries.schemas import LateEntryResponse
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit
from homeround.workers.models import Worker

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def log_late_entry(
    context: RequestContext, kind: LateEntryKind, visit: Visit, worker_id: UUID, reason: str
) -> None:
    context.session.add(
        LateEntry(
            org_id=context.org_id,
            kind=kind,
            visit_id=visit.id,
            service_user_id=visit.service_user_id,
            worker_id=worker_id,
            entered_by=context.actor_id,
            reason=reason,
            created_at=context.now,
        )
    )


async def list_late_entries(context: RequestContext, query: PageQuery) -> Page[LateEntryResponse]:
    office_user = aliased(Worker)
    statement = (
        select(
            *LateEntry.__table__.columns,
            Visit.planned_start,
            Visit.planned_end,
            ServiceUser.full_name.label("service_user_name"),
            Worker.full_name.label("worker_name"),
            office_user.full_name.label("entered_by_name"),
        )
        .select_from(LateEntry)
        .join(Visit, Visit.id == LateEntry.visit_id)
        .join(ServiceUser, ServiceUser.id == LateEntry.service_user_id)
        .join(Worker, Worker.id == LateEntry.worker_id)
        .join(office_user, office_user.id == LateEntry.entered_by)
        .order_by(LateEntry.created_at.desc(), LateEntry.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(LateEntry.created_at, LateEntry.id) < sort_key)
    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: (row.created_at, row.id))
    items = [LateEntryResponse.model_validate(row) for row in page_rows]
    return Page[LateEntryResponse](items=items, next_cursor=next_cursor)
