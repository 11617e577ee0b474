"""A worker's own alerts."""

from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, and_, func, select, true, tuple_, update

from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.alerts.schemas import AlertContent, AlertPage, AlertResponse
from homeround.core.context import RequestContext
from homeround.core.errors import NotFoundError
from homeround.core.fields import Instant
from homeround.core.pagination import PageQuery, decode_cursor, split_page
from homeround.database.queries import get_row
from homeround.events.service import publish_event
from homeround.visits.models import Visit

NEWEST_FIRST = (Alert.created_at.desc(), Alert.id.desc())
SORT_KEY_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def get_sort_key(alert: Alert) -> tuple[datetime, UUID]:
    return alert.created_at, alert.id


def build_cursor_condition(cursor: str | None) -> ColumnElement[bool]:
    if cursor is None:
        return true()
    return tuple_(Alert.created_at, Alert.id) < decode_cursor(cursor, SORT_KEY_ADAPTER)


async def list_alerts(context: RequestContext, query: PageQuery) -> AlertPage:
    is_own = Alert.worker_id == context.actor.id
    result = await context.session.execute(
        select(Alert, Visit.status)
        .outerjoin(Visit, and_(Visit.id == Alert.visit_id, Visit.worker_id == Alert.worker_id))
        .where(is_own, build_cursor_condition(query.cursor))
        .order_by(*NEWEST_FIRST)
        .limit(query.limit + 1)
    )
    rows, next_cursor = split_page(result.all(), query.limit, lambda row: get_sort_key(row.Alert))
    count_unread = select(func.count()).where(is_own, Alert.read_at.is_(None))
    return AlertPage(
        items=[
            AlertResponse(**dict(AlertContent.model_validate(alert)), visit_status=visit_status)
            for alert, visit_status in rows
        ],
        next_cursor=next_cursor,
        unread_count=await context.session.scalar(count_unread),
    )


async def mark_alert_read(context: RequestContext, alert_id: UUID) -> None:
    alert = await get_row(context.session, Alert, alert_id)
    if alert.worker_id != context.actor.id:
        raise NotFoundError(f"No alert with id {alert_id}")
    await _mark_alerts_read(context, Alert.id == alert_id)


async def mark_all_alerts_read(context: RequestContext, created_until: datetime | None) -> None:
    await _mark_alerts_read(context, Alert.created_at <= created_until if created_until else true())


async def _mark_alerts_read(context: RequestContext, condition: ColumnElement[bool]) -> None:
    alert_types = await context.session.scalars(
        update(Alert)
        .where(Alert.worker_id == context.actor.id, Alert.read_at.is_(None), condition)
        .values(read_at=context.now)
        .returning(Alert.type)
    )
    if AlertType.SCHEDULE_CHANGE in alert_types.all():
        await publish_event(context, "worker", context.actor.id)
