"""Takes a service user's coordinates from the position that a worker checked in at."""

from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.core.errors import InvalidFieldError
from homeround.database.queries import get_row
from homeround.service_users.models import ServiceUser
from homeround.service_users.schemas import AdoptPositionRequest, CheckInPosition
from homeround.service_users.service import update_service_user
from homeround.visits.models import Visit
from homeround.workers.models import Worker

LISTED_POSITION_COUNT = 8


async def list_check_in_positions(
    context: ServiceContext, service_user_id: UUID
) -> list[CheckInPosition]:
    await get_row(context.session, ServiceUser, service_user_id)
    rows = await context.session.execute(
        select(
            Visit.id.label("visit_id"),
            Worker.full_name.label("worker_name"),
            Visit.check_in_at,
            Visit.check_in_method.label("method"),
            Visit.check_in_lat.label("lat"),
            Visit.check_in_lng.label("lng"),
            Visit.check_in_accuracy_m.label("accuracy_m"),
            Visit.check_in_distance_m.label("distance_m"),
        )
        .join(Worker, Worker.id == Visit.worker_id)
        .where(
            Visit.service_user_id == service_user_id,
            Visit.check_in_lat.is_not(None),
            Visit.check_in_lng.is_not(None),
        )
        .order_by(Visit.planned_start.desc())
        .limit(LISTED_POSITION_COUNT)
    )
    return [CheckInPosition.model_validate(row) for row in rows]


async def adopt_check_in_position(
    context: ServiceContext, service_user_id: UUID, request: AdoptPositionRequest
) -> ServiceUser:
    visit = await get_row(context.session, Visit, request.visit_id)
    if visit.service_user_id != service_user_id or visit.check_in_lat is None:
        raise InvalidFieldError("visit_id", "must be this service user's and have a position")
    changes = {"lat": visit.check_in_lat, "lng": visit.check_in_lng}
    return await update_service_user(context, service_user_id, changes, request.expected_version)
