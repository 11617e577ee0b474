"""Tells the workers who are going to visit a service user about a change to their care."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.core.context import ServiceContext
from homeround.database.queries import get_row
from homeround.events.service import publish_event
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit

OPEN_VISIT_LOOKBACK = timedelta(days=2)


async def publish_service_user_change(context: ServiceContext, service_user_id: UUID) -> None:
    next_visit_ids = await _map_next_visit_ids(context, service_user_id)
    await publish_event(context, "service_user", service_user_id, next_visit_ids.keys())


async def alert_visiting_workers(
    context: ServiceContext, service_user_id: UUID, title: str, details: str
) -> None:
    """Send each worker one alert, which opens their next visit to the service user."""
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    next_visit_ids = await _map_next_visit_ids(context, service_user_id)
    for worker_id, visit_id in next_visit_ids.items():
        await send_alert(
            context,
            [worker_id],
            AlertType.SCHEDULE_CHANGE,
            title=title,
            body=f"{service_user.full_name}: {details}",
            visit_id=visit_id,
            service_user_id=service_user_id,
        )
    await publish_event(context, "service_user", service_user_id, next_visit_ids.keys())


async def _map_next_visit_ids(context: ServiceContext, service_user_id: UUID) -> dict[UUID, UUID]:
    """Map each worker id to the id of their earliest open visit to the service user."""
    rows = await context.session.execute(
        select(Visit.worker_id, Visit.id)
        .ext(distinct_on(Visit.worker_id))
        .where(
            Visit.service_user_id == service_user_id,
            Visit.planned_start >= context.now - OPEN_VISIT_LOOKBACK,
            Visit.status.in_([VisitStatus.SCHEDULED, VisitStatus.IN_PROGRESS]),
            Visit.worker_id.is_not(None),
        )
        .order_by(Visit.worker_id, Visit.planned_start)
    )
    return {row.worker_id: row.id for row in rows}
