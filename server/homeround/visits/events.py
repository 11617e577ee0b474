from datetime import timedelta

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.events.service import publish_event
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit

NEARBY_VISIT_PERIOD = timedelta(hours=25)


async def publish_care_event(context: ServiceContext, visit: Visit) -> None:
    """Announce an entry to the office, and to the workers whose open visits show its effects."""
    worker_ids = await context.session.scalars(
        select(Visit.worker_id).where(
            Visit.service_user_id == visit.service_user_id,
            Visit.planned_start > visit.planned_start - NEARBY_VISIT_PERIOD,
            Visit.planned_start < visit.planned_start + NEARBY_VISIT_PERIOD,
            Visit.status.in_([VisitStatus.SCHEDULED, VisitStatus.IN_PROGRESS]),
        )
    )
    await publish_event(
        context,
        "visit",
        visit.id,
        [visit.worker_id, *worker_ids],
        service_user_id=visit.service_user_id,
    )
