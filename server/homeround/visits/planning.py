"""Moves, reassigns and cancels visits. Callers hold the visits' row locks."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.follow_ups.enums import LATENESS_CAUSES, FollowUpCause
from homeround.follow_ups.service import close_obsolete_follow_ups
from homeround.visits.change_alerts import VisitChange, announce_visit_changes, get_visit_plan
from homeround.visits.enums import VisitStatus
from homeround.visits.locking import lock_visits
from homeround.visits.models import OPEN_VISIT_VALUES, Visit, VisitRelease
from homeround.visits.rules import EARLY_CHECK_IN_PERIOD, LATE_CHECK_IN_THRESHOLD


async def change_visit(
    context: ServiceContext, visit: Visit, values: Mapping[str, object]
) -> VisitChange | None:
    """Assign and audit `values`. The caller passes the result to `announce_visit_changes`."""
    old_plan = get_visit_plan(visit)
    old_values = await update_with_audit(
        context, visit, values, service_user_id=visit.service_user_id, visit_id=visit.id
    )
    if not old_values:
        return None

    has_check_in_opened = old_plan.planned_start - EARLY_CHECK_IN_PERIOD <= context.now
    is_released = "worker_id" in old_values or (
        has_check_in_opened and old_plan != get_visit_plan(visit)
    )
    if is_released and old_plan.worker_id is not None:
        context.session.add(
            VisitRelease(
                org_id=visit.org_id,
                visit_id=visit.id,
                service_user_id=visit.service_user_id,
                worker_id=old_plan.worker_id,
                planned_start=old_plan.planned_start,
                planned_end=old_plan.planned_end,
                released_at=context.now,
            )
        )
    if "worker_id" in old_values and old_plan.worker_id is None:
        causes = [FollowUpCause.UNASSIGNED_VISIT]
        await close_obsolete_follow_ups(context, visit.id, causes, "The visit was assigned.")
    is_late = visit.planned_start + LATE_CHECK_IN_THRESHOLD <= context.now
    if "planned_start" in old_values and not is_late:
        causes = [FollowUpCause.LATE_CHECK_IN]
        await close_obsolete_follow_ups(context, visit.id, causes, "The visit was moved.")
    return VisitChange(visit, old_plan)


async def cancel_visit(context: ServiceContext, visit: Visit, reason: str) -> VisitChange:
    """The caller passes the result to `announce_visit_changes`."""
    values = {
        **OPEN_VISIT_VALUES,
        "status": VisitStatus.CANCELLED,
        "cancel_reason": reason,
        "closed_at": context.now,
    }
    await update_with_audit(
        context,
        visit,
        values,
        action="cancel",
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
    causes = [*LATENESS_CAUSES, FollowUpCause.UNASSIGNED_VISIT]
    await close_obsolete_follow_ups(context, visit.id, causes, "The visit was cancelled.")
    return VisitChange(visit, get_visit_plan(visit))


async def cancel_visits(context: ServiceContext, visits: Iterable[Visit], reason: str) -> None:
    """Cancel `visits`, with one alert for each of their workers."""
    changes = [await cancel_visit(context, visit, reason) for visit in visits]
    await announce_visit_changes(context, changes)


async def unassign_worker_visits(context: ServiceContext, worker_id: UUID) -> None:
    """Remove a disabled worker from all the visits that they have not started."""
    visits = await lock_visits(
        context, Visit.worker_id == worker_id, Visit.status == VisitStatus.SCHEDULED
    )
    changes = [await change_visit(context, visit, {"worker_id": None}) for visit in visits]
    await announce_visit_changes(
        context, [change for change in changes if change], excluded_worker_id=worker_id
    )


async def assign_attended_visit(context: ServiceContext, visit: Visit, worker_id: UUID) -> None:
    """Give `visit` to the worker who attended it, and tell the worker who held it."""
    if change := await change_visit(context, visit, {"worker_id": worker_id}):
        await announce_visit_changes(context, [change], excluded_worker_id=worker_id)
