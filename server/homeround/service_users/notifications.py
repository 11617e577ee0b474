"""Tells the workers who are going to visit a service user about a change to their care."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on

from homeround.alerts.summaries import CareChange, send_care_change_alerts
from homeround.core.context import ServiceContext
from homeround.database.bulk import match_any_id
from homeround.database.queries import get_row
from homeround.events.service import publish_events
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit

OPEN_VISIT_LOOKBACK = timedelta(days=2)


async def publish_service_user_change(context: ServiceContext, service_user_id: UUID) -> None:
    next_visit_ids = await _map_next_visit_ids(context, [service_user_id])
    await publish_events(context, "service_user", next_visit_ids)


async def alert_visiting_workers(
    context: ServiceContext, service_user_id: UUID, title: str, details: str
) -> None:
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    line = (service_user_id, f"{service_user.full_name}: {details}")
    await announce_care_changes(context, [line], title, plural_title=title)


async def announce_care_changes(
    context: ServiceContext, lines: Sequence[tuple[UUID, str]], title: str, plural_title: str
) -> None:
    """Send each worker one alert, which opens their next visit to its first service user.

    Each of `lines` is a service user's id, and a text for the workers who visit them.
    """
    next_visit_ids = await _map_next_visit_ids(context, {row_id for row_id, _ in lines})
    changes = (
        CareChange(worker_id, service_user_id, visit_id, text)
        for service_user_id, text in lines
        for worker_id, visit_id in next_visit_ids[service_user_id].items()
    )
    await send_care_change_alerts(context, changes, title, plural_title)
    await publish_events(context, "service_user", next_visit_ids)


async def _map_next_visit_ids(
    context: ServiceContext, service_user_ids: Collection[UUID]
) -> dict[UUID, dict[UUID, UUID]]:
    """For each service user, map each worker's id to that of their earliest open visit."""
    rows = await context.session.execute(
        select(Visit.service_user_id, Visit.worker_id, Visit.id)
        .ext(distinct_on(Visit.service_user_id, Visit.worker_id))
        .where(
            match_any_id(Visit.service_user_id, service_user_ids),
            Visit.planned_start >= context.now - OPEN_VISIT_LOOKBACK,
            Visit.status.in_([VisitStatus.SCHEDULED, VisitStatus.IN_PROGRESS]),
            Visit.worker_id.is_not(None),
        )
        .order_by(Visit.service_user_id, Visit.worker_id, Visit.planned_start)
    )
    visit_ids: dict[UUID, dict[UUID, UUID]] = {row_id: {} for row_id in service_user_ids}
    for row in rows:
        visit_ids[row.service_user_id][row.worker_id] = row.id
    return visit_ids
