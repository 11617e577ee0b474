"""Keeps a service user's visits in step with an absence."""

from sqlalchemy import ColumnElement, and_, false, not_, select

from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.database.queries import get_row
from homeround.schedules.generation import (
    create_missing_visits,
    lock_schedule,
    update_future_visits,
)
from homeround.schedules.models import CareSchedule
from homeround.service_users.models import Absence
from homeround.visits.change_alerts import VisitChange, announce_visit_changes
from homeround.visits.enums import MissedReason, VisitStatus
from homeround.visits.locking import lock_visits
from homeround.visits.models import OPEN_VISIT_VALUES, Visit
from homeround.visits.planning import cancel_visits
from homeround.workers.models import Worker


def _is_covered_by(absence: Absence) -> ColumnElement[bool]:
    if absence.is_withdrawn:
        return false()
    if absence.ends_at is None:
        return Visit.planned_end > absence.starts_at
    return and_(Visit.planned_end > absence.starts_at, Visit.planned_start < absence.ends_at)


async def cancel_covered_visits(context: ServiceContext, absence: Absence) -> None:
    """A backdated absence also cancels missed visits. A no-access report stays in the record."""
    visits = await lock_visits(
        context,
        Visit.service_user_id == absence.service_user_id,
        (Visit.status == VisitStatus.SCHEDULED) | (Visit.missed_reason == MissedReason.NO_CHECK_IN),
        _is_covered_by(absence),
    )
    absence.cancelled_visit_ids = [*absence.cancelled_visit_ids, *(visit.id for visit in visits)]
    await cancel_visits(context, visits, absence.reason)


async def restore_uncovered_visits(context: ServiceContext, absence: Absence) -> None:
    """Restore the future visits that `absence` cancelled and no longer covers.

    A visit that it cancelled after `planned_end` is restored too, and so becomes missed again.
    """
    visits = await lock_visits(
        context,
        Visit.id.in_(absence.cancelled_visit_ids),
        Visit.status == VisitStatus.CANCELLED,
        (Visit.planned_end > context.now) | (Visit.closed_at > Visit.planned_end),
        not_(_is_covered_by(absence)),
    )
    absence.cancelled_visit_ids = list(set(absence.cancelled_visit_ids) - {v.id for v in visits})
    for visit in visits:
        await _restore_visit(context, visit)

    # A schedule may have changed during the absence, and generated no visits inside it.
    added_visits = list(visits)
    schedule_ids = select(CareSchedule.id).filter_by(service_user_id=absence.service_user_id)
    for schedule_id in await context.session.scalars(schedule_ids):
        schedule = await lock_schedule(context, schedule_id)
        await update_future_visits(context, schedule)
        added_visits += await create_missing_visits(context, schedule)
    changes = [
        VisitChange(visit, old_plan=None)
        for visit in added_visits
        if not visit.is_cancelled and visit.planned_end > context.now
    ]
    await announce_visit_changes(context, changes)


async def _restore_visit(context: ServiceContext, visit: Visit) -> None:
    values: dict[str, object] = {**OPEN_VISIT_VALUES, "status": VisitStatus.SCHEDULED}
    if visit.worker_id and not (await get_row(context.session, Worker, visit.worker_id)).active:
        values["worker_id"] = None
    await update_with_audit(
        context,
        visit,
        values,
        action="restore",
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
