"""Alerts as the office sends and monitors them."""

from datetime import timedelta

from sqlalchemy import select

from homeround.alerts.enums import AlertType
from homeround.alerts.inbox import NEWEST_FIRST, build_cursor_condition, get_sort_key
from homeround.alerts.models import Alert
from homeround.alerts.schemas import AlertContent, GeneralAlertCreate, UnreadChange
from homeround.alerts.service import send_alert
from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.core.pagination import PageQuery, split_page
from homeround.core.schemas import Page
from homeround.database.queries import get_row
from homeround.workers.errors import WorkerDisabledError
from homeround.workers.models import Worker

UNREAD_CHANGE_MAX_AGE = timedelta(days=28)


async def send_general_alert(context: RequestContext, request: GeneralAlertCreate) -> int:
    """Return the number of recipients."""
    if request.worker_id is None:
        statement = select(Worker.id).where(Worker.active, Worker.id != context.actor.id)
        worker_ids = list(await context.session.scalars(statement))
    elif (await get_row(context.session, Worker, request.worker_id)).active:
        worker_ids = [request.worker_id]
    else:
        raise WorkerDisabledError(f"Worker {request.worker_id} is disabled")

    await send_alert(context, worker_ids, AlertType.GENERAL, title=request.title, body=request.body)
    await record_audit_event(
        context,
        entity="worker" if request.worker_id else "organisation",
        entity_id=request.worker_id or context.org_id,
        action="send_alert",
        new_values={"title": request.title, "body": request.body},
    )
    return len(worker_ids)


async def list_unread_changes(context: RequestContext, query: PageQuery) -> Page[UnreadChange]:
    """List the recent visit and medication changes that active workers have not read."""
    result = await context.session.execute(
        select(Alert, Worker)
        .join(Worker, Worker.id == Alert.worker_id)
        .where(
            Alert.type == AlertType.SCHEDULE_CHANGE,
            Alert.read_at.is_(None),
            Alert.created_at > context.now - UNREAD_CHANGE_MAX_AGE,
            Worker.active,
            build_cursor_condition(query.cursor),
        )
        .order_by(*NEWEST_FIRST)
        .limit(query.limit + 1)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: get_sort_key(row.Alert))
    items = [
        UnreadChange(**dict(AlertContent.model_validate(alert)), worker=worker)
        for alert, worker in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
