"""Enters a visit that was recorded on paper, through the same handlers as a queued write."""

from dataclasses import replace
from datetime import datetime
from uuid import uuid4

from homeround.administrations.schemas import AdministrationRequest
from homeround.administrations.service import record_administration
from homeround.core.context import RequestContext
from homeround.core.errors import InvalidFieldError
from homeround.database.queries import check_version, get_row
from homeround.doses.service import freeze_doses
from homeround.follow_ups.enums import LATENESS_CAUSES
from homeround.follow_ups.service import close_obsolete_follow_ups
from homeround.late_entries.enums import LateEntryKind
from homeround.late_entries.log import log_late_entry
from homeround.late_entries.rules import verify_instants
from homeround.late_entries.schemas import LateEntryRequest
from homeround.notes.service import record_note
from homeround.queued_actions.action import CareAction, apply_action_values
from homeround.queued_actions.rules import ActionTimes
from homeround.queued_actions.submission import validate_body
from homeround.service_users.models import ServiceUser
from homeround.tasks.service import record_task_outcome
from homeround.visits.enums import VisitStatus
from homeround.visits.errors import VisitCancelledError
from homeround.visits.events import publish_care_event
from homeround.visits.locking import lock_visit_for_care
from homeround.visits.models import Visit
from homeround.visits.planning import assign_attended_visit
from homeround.workers.models import Worker


async def create_late_entry(context: RequestContext, request: LateEntryRequest) -> None:
    visit = await lock_visit_for_care(context, request.visit_id)
    check_version(visit, request.expected_version)
    worker = await get_row(context.session, Worker, request.worker_id)
    if visit.is_cancelled:
        raise VisitCancelledError(visit)
    _verify_times(visit, request, context.now)
    _verify_content(visit, request)

    started_at = request.check_in_at or visit.check_in_at or visit.planned_start
    ended_at = request.check_out_at or visit.check_out_at or started_at
    action = CareAction(
        client_id=uuid4(),
        author_id=worker.id,
        visit=visit,
        service_user=await get_row(context.session, ServiceUser, visit.service_user_id),
        times=ActionTimes(device_at=None, recorded_at=context.now, occurred_at=ended_at),
        is_admin_entry=True,
        entered_by=context.actor_id,
        late_entry_reason=request.reason,
    )

    kind = _classify_entry(visit, request)
    await assign_attended_visit(context, visit, worker.id)
    await _record_entries(context, action, request, started_at)
    if kind == LateEntryKind.RECORDS_ADDED:
        visit.version += 1
    else:
        await _complete_visit(context, action, request)
    log_late_entry(context, kind, visit, worker.id, request.reason)
    await publish_care_event(context, visit)


def _classify_entry(visit: Visit, request: LateEntryRequest) -> LateEntryKind:
    if request.check_in_at is not None:
        return LateEntryKind.VISIT_ENTERED
    if request.check_out_at is not None or visit.status == VisitStatus.IN_PROGRESS:
        return LateEntryKind.VISIT_CLOSED
    return LateEntryKind.RECORDS_ADDED


def _verify_content(visit: Visit, request: LateEntryRequest) -> None:
    if visit.is_attended and visit.worker_id != request.worker_id:
        raise InvalidFieldError("worker_id", "must be the worker who attended the visit")
    has_records = request.administrations or request.tasks or request.note
    if _classify_entry(visit, request) == LateEntryKind.RECORDS_ADDED and not has_records:
        raise InvalidFieldError("note", "a completed visit needs administrations, tasks or a note")


def _verify_times(visit: Visit, request: LateEntryRequest, now: datetime) -> None:
    if request.check_in_at is None and not visit.is_started:
        raise InvalidFieldError("check_in_at", "is required for a visit that was not started")
    if request.check_in_at and visit.check_in_at:
        raise InvalidFieldError("check_in_at", "the visit already has a check-in")
    if request.check_out_at and visit.check_out_at:
        raise InvalidFieldError("check_out_at", "the visit already has a check-out")

    instants = {"check_in_at": request.check_in_at, "check_out_at": request.check_out_at}
    for index, administration in enumerate(request.administrations):
        instants[f"administrations.{index}.occurred_at"] = administration.occurred_at
    verify_instants(visit, instants, now)


async def _record_entries(
    context: RequestContext, action: CareAction, request: LateEntryRequest, started_at: datetime
) -> None:
    ended_at = action.times.occurred_at
    for entry in request.administrations:
        nearest_instant = min(max(entry.due_at or started_at, started_at), ended_at)
        times = replace(action.times, occurred_at=entry.occurred_at or nearest_instant)
        dose_action = replace(action, client_id=uuid4(), times=times)
        body = dict(
            entry, client_id=dose_action.client_id, device_at=context.now, visit_id=request.visit_id
        )
        await record_administration(
            context, dose_action, validate_body(AdministrationRequest, body)
        )
    for task in request.tasks:
        await record_task_outcome(context, replace(action, task_id=task.task_id), task)
    if request.note is not None:
        await record_note(context, action, request.note)


async def _complete_visit(
    context: RequestContext, action: CareAction, request: LateEntryRequest
) -> None:
    visit = action.visit
    values: dict[str, object] = {
        "entered_by": context.actor_id,
        "late_entry_reason": request.reason,
    }
    if request.check_in_at is not None:
        values |= {"check_in_at": request.check_in_at, "check_in_recorded_at": context.now}
    if request.check_out_at is not None:
        values |= {"check_out_at": request.check_out_at, "check_out_recorded_at": context.now}
    if visit.status != VisitStatus.COMPLETED:
        values |= {"status": VisitStatus.COMPLETED, "missed_reason": None, "closed_at": context.now}
    await apply_action_values(context, action, visit, values, name="late_entry")
    await freeze_doses(context, [visit.id])
    note = f"{context.actor.full_name} made a late entry: {request.reason}"
    await close_obsolete_follow_ups(context, visit.id, LATENESS_CAUSES, note)
