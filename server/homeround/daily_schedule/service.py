from datetime import date, datetime

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Text, and_, func, literal, select

from homeround.core.context import ServiceContext
from homeround.core.local_time import get_day_bounds
from homeround.daily_schedule.schemas import DailySchedule, DailyScheduleVisit
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit
from homeround.visits.rules import MAX_VISIT_DURATION
from homeround.workers.models import Worker

VISITS_ADAPTER = TypeAdapter(list[DailyScheduleVisit])

# Policies make the planner underestimate both tables, and a join then compares every pair of rows.
SERVICE_USER_NAME = (
    select(ServiceUser.full_name)
    .where(ServiceUser.id == Visit.service_user_id)
    .scalar_subquery()
    .label("service_user_name")
)
SELECT_VISITS = select(
    Visit.id,
    Visit.version,
    Visit.worker_id,
    Visit.service_user_id,
    SERVICE_USER_NAME,
    Visit.planned_start,
    Visit.planned_end,
    Visit.status,
    Visit.missed_reason,
    Visit.check_in_at,
    Visit.check_out_at,
    Visit.entered_by.is_not(None).label("is_late_entry"),
).order_by(Visit.planned_start, Visit.id)
SELECT_WORKERS = select(
    Worker.id, Worker.full_name, Worker.role, Worker.phone, Worker.active, Worker.last_synced_at
).order_by(Worker.full_name, Worker.id)

# A bound parameter would keep a prepared statement from using the partial index.
IS_IN_PROGRESS = Visit.status == literal(VisitStatus.IN_PROGRESS.value, literal_execute=True)


def build_overlap_condition(start: datetime, end: datetime) -> ColumnElement[bool]:
    return and_(
        Visit.planned_start > start - MAX_VISIT_DURATION,
        Visit.planned_start < end,
        Visit.planned_end > start,
    )


async def load_daily_schedule(context: ServiceContext, local_date: date) -> DailySchedule:
    """Return the visits that overlap `local_date`; for today, any in progress too."""
    day_start, day_end = get_day_bounds(local_date, context.zone)
    condition = build_overlap_condition(day_start, day_end)
    if day_start <= context.now < day_end:
        condition |= IS_IN_PROGRESS
    # Pydantic parses thousands of visits faster as one JSON array than as rows.
    rows = SELECT_VISITS.where(condition).subquery()
    document = await context.session.scalar(select(func.json_agg(rows.table_valued()).cast(Text)))
    visits = VISITS_ADAPTER.validate_json(document or "[]")

    worker_ids = {visit.worker_id for visit in visits}
    workers = [
        worker
        for worker in await context.session.execute(SELECT_WORKERS)
        if worker.active or worker.id in worker_ids
    ]
    return DailySchedule.model_validate({"date": local_date, "workers": workers, "visits": visits})
