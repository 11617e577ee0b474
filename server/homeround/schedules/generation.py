"""Makes a schedule's visits agree with it. Callers lock the schedule with `lock_schedule`."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, insert, select, true

from homeround.audit.bulk import AuditedRow, record_audit_events
from homeround.core.context import ServiceContext
from homeround.database.bulk import match_any_id
from homeround.database.queries import acquire_advisory_lock, get_row, lock_row
from homeround.schedules.models import CareSchedule
from homeround.schedules.rules import (
    GENERATED_DAY_COUNT,
    compute_planned_window,
    list_upcoming_dates,
)
from homeround.service_users.models import Absence
from homeround.tasks.models import Task
from homeround.tasks.service import replace_tasks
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


async def create_missing_visits(
    context: ServiceContext, *schedules: CareSchedule, day_count: int = GENERATED_DAY_COUNT
) -> list[Visit]:
    """Create the visits and tasks of each upcoming date that has none, by schedule and date."""
    dates = list_upcoming_dates(context.now, context.zone, day_count)
    absences = await _map_absences(context, schedules)
    missing_dates = await _map_missing_dates(context, schedules, dates)
    visits, audited_rows = [], []
    for schedule in schedules:
        schedule.generated_until = dates[-1]
        new_visits = [
            visit
            for visit in (
                _build_visit(context, schedule, day) for day in missing_dates[schedule.id]
            )
            if visit.planned_end > context.now
            and not _is_absent(absences[schedule.service_user_id], visit.planned_start)
        ]
        if new_visits:
            visits += new_visits
            values = {"dates": [visit.schedule_date for visit in new_visits]}
            audited_rows.append(AuditedRow(schedule.id, values, schedule.service_user_id))
    if not visits:
        return []

    context.session.add_all(visits)
    await context.session.flush()
    await _insert_schedule_tasks(context, visits)
    await record_audit_events(context, CareSchedule.__tablename__, "generate_visits", audited_rows)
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
    absences = (await _map_absences(context, [schedule]))[schedule.service_user_id]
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


def _build_visit(context: ServiceContext, schedule: CareSchedule, schedule_date: date) -> Visit:
    return Visit(
        org_id=schedule.org_id,
        service_user_id=schedule.service_user_id,
        schedule_id=schedule.id,
        schedule_date=schedule_date,
        created_at=context.now,
        **_build_visit_values(context, schedule, schedule_date),
    )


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


async def _insert_schedule_tasks(context: ServiceContext, visits: Sequence[Visit]) -> None:
    titles = (
        func.unnest(CareSchedule.task_titles)
        .table_valued("title", with_ordinality="ordinal")
        .render_derived()
    )
    values = {
        "id": func.gen_random_uuid(),
        "org_id": Visit.org_id,
        "visit_id": Visit.id,
        "service_user_id": Visit.service_user_id,
        "position": titles.c.ordinal - 1,
        "title": titles.c.title,
        "created_at": Visit.created_at,
    }
    rows = (
        select(*values.values())
        .join_from(Visit, CareSchedule)
        .join(titles, true())
        .where(match_any_id(Visit.id, (visit.id for visit in visits)))
    )
    await context.session.execute(insert(Task).from_select(list(values), rows))


async def _map_missing_dates(
    context: ServiceContext, schedules: Sequence[CareSchedule], dates: Sequence[date]
) -> dict[UUID, list[date]]:
    statement = select(Visit.schedule_id, Visit.schedule_date).where(
        match_any_id(Visit.schedule_id, (schedule.id for schedule in schedules)),
        Visit.schedule_date >= dates[0],
    )
    existing_keys = {tuple(row) for row in await context.session.execute(statement)}
    return {
        schedule.id: [
            day
            for day in dates
            if schedule.active
            and day.isoweekday() in schedule.days_of_week
            and (schedule.id, day) not in existing_keys
        ]
        for schedule in schedules
    }


async def _map_absences(
    context: ServiceContext, schedules: Sequence[CareSchedule]
) -> defaultdict[UUID, list[Absence]]:
    service_user_ids = {schedule.service_user_id for schedule in schedules}
    statement = select(Absence).where(match_any_id(Absence.service_user_id, service_user_ids))
    absences = defaultdict(list)
    for absence in await context.session.scalars(statement):
        absences[absence.service_user_id].append(absence)
    return absences


def _is_absent(absences: Sequence[Absence], instant: datetime) -> bool:
    return any(
        absence.starts_at <= instant and (absence.ends_at is None or instant < absence.ends_at)
        for absence in absences
    )
