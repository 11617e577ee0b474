"""Follow-ups as the office reads and resolves them."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import aliased

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.core.context import RequestContext
from homeround.core.errors import EditConflictError
from homeround.core.fields import Instant
from homeround.core.pagination import decode_cursor, split_page
from homeround.database.queries import check_version, lock_row
from homeround.follow_ups.models import FollowUp
from homeround.follow_ups.schemas import (
    FollowUpPage,
    FollowUpQuery,
    FollowUpResolution,
    FollowUpResponse,
)
from homeround.follow_ups.service import close_follow_up
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit
from homeround.workers.models import Worker

IS_UNRESOLVED = FollowUp.resolved_at.is_(None)
# Urgency orders only the open list, so that the history can be read from an index.
OPEN_SORT_COLUMNS = (FollowUp.is_urgent, FollowUp.created_at, FollowUp.id)
OPEN_KEY_ADAPTER: TypeAdapter[Any] = TypeAdapter(tuple[bool, Instant, UUID])
HISTORY_SORT_COLUMNS = (FollowUp.created_at, FollowUp.id)
HISTORY_KEY_ADAPTER: TypeAdapter[Any] = TypeAdapter(tuple[Instant, UUID])


async def list_follow_ups(context: RequestContext, query: FollowUpQuery) -> FollowUpPage:
    is_open_list = query.status == "open"
    sort_columns = OPEN_SORT_COLUMNS if is_open_list else HISTORY_SORT_COLUMNS
    filters = query.model_dump(include={"cause", "visit_id", "service_user_id"}, exclude_none=True)
    statement = (
        _select_follow_ups()
        .where(*(getattr(FollowUp, name) == value for name, value in filters.items()))
        .order_by(*(column.desc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.status != "all":
        statement = statement.where(IS_UNRESOLVED if is_open_list else ~IS_UNRESOLVED)
    if query.cursor is not None:
        key_adapter = OPEN_KEY_ADAPTER if is_open_list else HISTORY_KEY_ADAPTER
        last_key = decode_cursor(query.cursor, key_adapter)
        statement = statement.where(tuple_(*sort_columns) < last_key)

    rows, next_cursor = split_page(
        (await context.session.execute(statement)).all(),
        query.limit,
        lambda row: [getattr(row, column.key) for column in sort_columns],
    )
    return FollowUpPage(
        items=[FollowUpResponse.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        open_count=await context.session.scalar(select(func.count()).where(IS_UNRESOLVED)),
    )


async def resolve_follow_up(
    context: RequestContext, follow_up_id: UUID, resolution: FollowUpResolution
) -> FollowUpResponse:
    follow_up = await lock_row(context.session, FollowUp, follow_up_id)
    check_version(follow_up, resolution.expected_version)
    if follow_up.resolved_at is not None:
        raise EditConflictError(f"Follow-up {follow_up_id} is already resolved")

    await close_follow_up(context, follow_up, resolution.note, resolved_by=context.actor.id)
    if follow_up.raised_by is not None and follow_up.raised_by != context.actor.id:
        await send_alert(
            context,
            [follow_up.raised_by],
            AlertType.FLAG_FOLLOWUP,
            title=f"Followed up: {follow_up.title}",
            body=f"{context.actor.full_name}: {resolution.note}",
            visit_id=follow_up.visit_id,
            service_user_id=follow_up.service_user_id,
        )
    result = await context.session.execute(_select_follow_ups().where(FollowUp.id == follow_up_id))
    return FollowUpResponse.model_validate(result.one())


def _select_follow_ups() -> Select[Any]:
    worker = aliased(Worker, name="worker")
    resolver = aliased(Worker, name="resolver")
    return (
        select(
            *FollowUp.__table__.columns,
            Visit.status.label("visit_status"),
            Visit.planned_start,
            ServiceUser.full_name.label("service_user_name"),
            worker,
            resolver.full_name.label("resolved_by_name"),
        )
        .select_from(FollowUp)
        .outerjoin(Visit, Visit.id == FollowUp.visit_id)
        .outerjoin(ServiceUser, ServiceUser.id == FollowUp.service_user_id)
        .outerjoin(worker, worker.id == func.coalesce(FollowUp.raised_by, Visit.worker_id))
        .outerjoin(resolver, resolver.id == FollowUp.resolved_by)
    )
