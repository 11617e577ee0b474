"""Finds the consequences of changes to visits before the office saves them."""

from collections.abc import Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.daily_schedule.schemas import ChangePreview, ProposedVisit, VisitSlot, WorkerOverlap
from homeround.daily_schedule.service import SERVICE_USER_NAME, build_overlap_condition
from homeround.database.queries import get_row
from homeround.doses.schemas import UnallocatedDose
from homeround.doses.unallocated import list_doses_losing_visit
from homeround.service_users.models import ServiceUser
from homeround.visits.admin_schemas import WorkerSyncStatus
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit
from homeround.workers.models import Worker

RECENT_SYNC_PERIOD = timedelta(minutes=15)
# A device caches today and the next two days, so it holds no outdated copy of a later visit.
DEVICE_CACHE_PERIOD = timedelta(days=3)


async def preview_changes(
    context: ServiceContext, proposals: Sequence[ProposedVisit]
) -> ChangePreview:
    visits = {
        proposal.visit_id: await get_row(context.session, Visit, proposal.visit_id)
        for proposal in proposals
        if proposal.visit_id is not None
    }
    return ChangePreview(
        overlaps=await _list_overlaps(context, proposals, changed_ids=list(visits)),
        unallocated_doses=await _list_unallocated_doses(context, proposals, visits),
        unsynced_workers=await _list_unsynced_workers(context, [*proposals, *visits.values()]),
    )


async def _list_overlaps(
    context: ServiceContext, proposals: Sequence[ProposedVisit], changed_ids: Sequence[UUID]
) -> list[WorkerOverlap]:
    overlaps = []
    proposed_slots: list[VisitSlot] = []
    for proposal in proposals:
        if proposal.worker_id is None or proposal.is_cancelled:
            continue
        worker = await get_row(context.session, Worker, proposal.worker_id)
        service_user = await get_row(context.session, ServiceUser, proposal.service_user_id)
        slot = VisitSlot.model_validate(dict(proposal, service_user_name=service_user.full_name))
        other_slots = await _list_overlapping_slots(context, slot, excluded_ids=changed_ids)
        other_slots += [other for other in proposed_slots if _is_overlapping(slot, other)]
        overlaps += [
            WorkerOverlap(worker_name=worker.full_name, visit=slot, other_visit=other)
            for other in other_slots
        ]
        proposed_slots.append(slot)
    return overlaps


def _is_overlapping(slot: VisitSlot, other: VisitSlot) -> bool:
    return (
        slot.worker_id == other.worker_id
        and slot.planned_start < other.planned_end
        and other.planned_start < slot.planned_end
    )


async def _list_overlapping_slots(
    context: ServiceContext, slot: VisitSlot, excluded_ids: Sequence[UUID]
) -> list[VisitSlot]:
    rows = await context.session.execute(
        select(
            Visit.id.label("visit_id"),
            Visit.worker_id,
            SERVICE_USER_NAME,
            Visit.planned_start,
            Visit.planned_end,
        )
        .where(
            Visit.worker_id == slot.worker_id,
            build_overlap_condition(slot.planned_start, slot.planned_end),
            Visit.status.not_in([VisitStatus.CANCELLED, VisitStatus.MISSED]),
            Visit.id.not_in(excluded_ids),
        )
        .order_by(Visit.planned_start)
    )
    return [VisitSlot.model_validate(row) for row in rows]


async def _list_unallocated_doses(
    context: ServiceContext, proposals: Sequence[ProposedVisit], visits: Mapping[UUID, Visit]
) -> list[UnallocatedDose]:
    doses = []
    for proposal in proposals:
        if proposal.visit_id is None:
            continue
        visit = visits[proposal.visit_id]
        window = None if proposal.is_cancelled else (proposal.planned_start, proposal.planned_end)
        if window != (visit.planned_start, visit.planned_end):
            doses += await list_doses_losing_visit(context, visit.service_user_id, visit.id, window)
    return doses


async def _list_unsynced_workers(
    context: ServiceContext, plans: Sequence[ProposedVisit | Visit]
) -> list[WorkerSyncStatus]:
    worker_ids = {
        plan.worker_id
        for plan in plans
        if plan.worker_id is not None
        and plan.planned_end > context.now
        and plan.planned_start < context.now + DEVICE_CACHE_PERIOD
    }
    is_recently_synced = Worker.last_synced_at >= context.now - RECENT_SYNC_PERIOD
    workers = await context.session.scalars(
        select(Worker)
        .where(Worker.id.in_(worker_ids), is_recently_synced.is_not(True))
        .order_by(Worker.full_name)
    )
    return [WorkerSyncStatus.model_validate(worker) for worker in workers]
