"""Makes a schedule's visits agree with it. Callers lock the schedule with `lock_schedule`."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select

from homeround.audit.service import record_audit_event
from homeround.core.context import ServiceContext
from homeround.database.queries import acquire_advisory_lock, get_row, lock_row
from homeround.schedules.models import CareSchedule
from homeround.schedules.rules import (
    compute_planned_window,
    get_last_generated_date,
    list_upcoming_dates,
)
from homeround.service_users.models import Absence
from homeround.tasks.service import add_task, replace_tasks
from homeround.visits.change_alerts import VisitChange, get_visit_plan
from homeround.visits.enums import VisitStatus
from homeround.visits.locking import lock_visits
from homeround.visits.models import OPEN_VISIT_VALUES, Visit
from homeround.visits.planning import cancel_visit, change_visit

SCHEDULE_CANCEL_REASON = "No longer on the schedule"


async def lock_schedule(context: ServiceContext, schedule_id: UUID) -> CareSchedule:
    """Lock the service user too, so that an absence cannot begin while visits are generated."""
    schedule = await get_row(context.session, CareSchedule, schedule_id)
    await acquire_advisory_lock(context.session, schedule.service_user_id)
    return await lock_row(context.session, CareSchedule, schedule_id)


async def create_missing_visits(context: ServiceContext, schedule: CareSchedule) -> list[Visit]:
    """Create the visits and tasks of each upcoming date that has none."""
    absences = await _list_absences(context, schedule)
    candidates = [
        Visit(
            org_id=schedule.org_id,
            service_user_id=schedule.service_user_id,
            schedule_id=schedule.id,
            schedule_date=schedule_date,
            created_at=context.now,
            **_build_visit_values(context, schedule, schedule_date),
        )
        for schedule_date in await _list_missing_dates(context, schedule)
    ]
    visits = [
        visit
        for visit in candidates
        if visit.planned_end > context.now and not _is_absent(absences, visit.planned_start)
    ]
    schedule.generated_until = get_last_generated_date(context.now, context.zone)
    if not visits:
        return []

    context.session.add_all(visits)
    await context.session.flush()
    for visit in visits:
        for position, title in enumerate(schedule.task_titles):
            add_task(context, visit, title, position)
    await record_audit_event(
        context,
        entity=CareSchedule.__tablename__,
        entity_id=schedule.id,
        action="generate_visits",
        new_values={"dates": [visit.schedule_date for visit in visits]},
        service_user_id=schedule.service_user_id,
    )
    return visits


async def update_future_visits(
    context: ServiceContext, schedule: CareSchedule
) -> list[VisitChange]:
    """Apply an edit of `schedule` to its future visits that nobody has edited or started."""
    visits = await lock_visits(
        context,
        Visit.schedule_id == schedule.id,
        Visit.planned_start > context.now,
        ~Visit.is_edited,
        (Visit.status == VisitStatus.SCHEDULED) | (Visit.cancel_reason == SCHEDULE_CANCEL_REASON),
    )
    absences = await _list_absences(context, schedule)
    changes = [await _update_visit(context, schedule, visit, absences) for visit in visits]
    return [change for change in changes if change is not None]


async def _update_visit(
    context: ServiceContext, schedule: CareSchedule, visit: Visit, absences: Sequence[Absence]
) -> VisitChange | None:
    assert visit.schedule_date is not None
    if not schedule.active or visit.schedule_date.isoweekday() not in schedule.days_of_week:
        if visit.is_cancelled:
            return None
        return await cancel_visit(context, visit, SCHEDULE_CANCEL_REASON)

    values = _build_visit_values(context, schedule, visit.schedule_date)
    if values["planned_start"] <= context.now:
        # Moving today's visit to a time that has passed would make it late or missed.
        del values["planned_start"], values["planned_end"]

    is_reinstated = visit.is_cancelled
    if is_reinstated:
        if _is_absent(absences, values.get("planned_start", visit.planned_start)):
            return None
        values |= {"status": VisitStatus.SCHEDULED, **OPEN_VISIT_VALUES}

    old_plan = None if is_reinstated else get_visit_plan(visit)
    is_plan_changed = await change_visit(context, visit, values) is not None
    are_tasks_changed = await replace_tasks(context, visit, schedule.task_titles)
    return VisitChange(visit, old_plan) if is_plan_changed or are_tasks_changed else None


def _build_visit_values(
    context: ServiceContext, schedule: CareSchedule, schedule_date: date
) -> dict[str, Any]:
    window = compute_planned_window(
        schedule_date, schedule.start_time, schedule.duration_min, context.zone
    )
    return {
        "worker_id": schedule.default_worker_id,
        "planned_start": window.start,
        "planned_end": window.end,
        "is_primary_medication_visit": schedule.is_primary_medication_visit,
    }


async def _list_missing_dates(context: ServiceContext, schedule: CareSchedule) -> list[date]:
    if not schedule.active:
        return []
    dates = list_upcoming_dates(schedule.days_of_week, context.now, context.zone)
    statement = select(Visit.schedule_date).where(
        Visit.schedule_id == schedule.id, Visit.schedule_date.in_(dates)
    )
    existing_dates = set(await context.session.scalars(statement))
    return [schedule_date for schedule_date in dates if schedule_date not in existing_dates]


async def _list_absences(context: ServiceContext, schedule: CareSchedule) -> Sequence[Absence]:
    statement = select(Absence).filter_by(service_user_id=schedule.service_user_id)
    return (await context.session.scalars(statement)).all()


def _is_absent(absences: Sequence[Absence], instant: datetime) -> bool:
    return any(
        absence.starts_at <= instant and (absence.ends_at is None or instant < absence.ends_at)
        for absence in absences
    )
