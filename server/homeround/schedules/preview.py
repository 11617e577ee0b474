"""Finds the consequences of saving a schedule, by saving it and rolling back."""

from uuid import UUID

from homeround.core.context import ServiceContext
from homeround.daily_schedule.preview import preview_changes
from homeround.daily_schedule.schemas import ChangePreview, ProposedVisit
from homeround.doses.schemas import UnallocatedDose
from homeround.doses.unallocated import list_unallocated_doses
from homeround.schedules.generation import lock_schedule
from homeround.schedules.models import CareSchedule
from homeround.schedules.rules import GENERATED_DAY_COUNT, list_upcoming_dates
from homeround.schedules.schemas import ScheduleCreate, ScheduleUpdate
from homeround.schedules.service import insert_schedule, update_schedule_visits
from homeround.visits.admin_service import verify_worker
from homeround.visits.change_alerts import VisitChange, VisitPlan, get_visit_plan


async def preview_new_schedule(context: ServiceContext, request: ScheduleCreate) -> ChangePreview:
    savepoint = await context.session.begin_nested()
    preview = await _preview_visits(context, await insert_schedule(context, request))
    await savepoint.rollback()
    return preview


async def preview_schedule_update(
    context: ServiceContext, schedule_id: UUID, request: ScheduleUpdate
) -> ChangePreview:
    savepoint = await context.session.begin_nested()
    schedule = await lock_schedule(context, schedule_id)
    await verify_worker(context, request.default_worker_id)
    for name, value in request.get_changes().items():
        setattr(schedule, name, value)
    preview = await _preview_visits(context, schedule)
    await savepoint.rollback()
    return preview


async def _preview_visits(context: ServiceContext, schedule: CareSchedule) -> ChangePreview:
    old_doses = await _list_unallocated_doses(context, schedule.service_user_id)
    old_keys = {(dose.medication_id, dose.due_at) for dose in old_doses}
    changes = await update_schedule_visits(context, schedule)
    preview = await preview_changes(
        context, [proposal for change in changes for proposal in _list_proposals(change)]
    )
    preview.unallocated_doses = [
        dose
        for dose in await _list_unallocated_doses(context, schedule.service_user_id)
        if (dose.medication_id, dose.due_at) not in old_keys
    ]
    preview.overlaps.sort(key=lambda overlap: overlap.visit.planned_start)
    return preview


async def _list_unallocated_doses(
    context: ServiceContext, service_user_id: UUID
) -> list[UnallocatedDose]:
    dates = list_upcoming_dates(context.now, context.zone, GENERATED_DAY_COUNT)
    return await list_unallocated_doses(context, dates[0], dates[-1], service_user_id)


def _list_proposals(change: VisitChange) -> list[ProposedVisit]:
    """Express `change` as the cancellation of its old plan and the addition of its new one."""
    visit = change.visit

    def build_proposal(plan: VisitPlan, **values: object) -> ProposedVisit:
        return ProposedVisit(service_user_id=visit.service_user_id, **vars(plan), **values)

    proposals = [build_proposal(change.old_plan, is_cancelled=True)] if change.old_plan else []
    if not visit.is_cancelled:
        proposals.append(build_proposal(get_visit_plan(visit), visit_id=visit.id))
    return proposals
