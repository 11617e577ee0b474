"""Writes a rejected action into the care record, under its author and its time of care."""

from uuid import UUID

from sqlalchemy import select

from homeround.core.context import RequestContext
from homeround.core.errors import NotFoundError
from homeround.database.queries import get_row, lock_row
from homeround.queued_actions.action import CareAction
from homeround.queued_actions.enums import ActionType, TimeMark
from homeround.queued_actions.errors import IdempotencyConflictError
from homeround.queued_actions.rules import ActionTimes
from homeround.queued_actions.submission import validate_body
from homeround.rejected_actions.definitions import DEFINITION_BY_TYPE
from homeround.rejected_actions.models import RejectedAction
from homeround.service_users.models import ServiceUser
from homeround.tasks.models import Task
from homeround.tasks.service import add_task
from homeround.visits.admin_schemas import CreateVisitRequest
from homeround.visits.admin_service import insert_visit
from homeround.visits.models import Visit
from homeround.visits.planning import assign_attended_visit


async def apply_rejected_action(context: RequestContext, rejected: RejectedAction) -> Visit:
    """Return the visit that received the entry."""
    definition = DEFINITION_BY_TYPE[rejected.action_type]
    request = validate_body(definition.request_model, rejected.payload)
    visit = await _resolve_visit(context, rejected)
    is_client_id_taken = rejected.error_code == IdempotencyConflictError.code
    marks = tuple(TimeMark(mark) for mark in rejected.time_marks)
    action = CareAction(
        client_id=rejected.id if is_client_id_taken else rejected.client_id,
        author_id=rejected.worker_id,
        visit=visit,
        service_user=await get_row(context.session, ServiceUser, visit.service_user_id),
        times=ActionTimes(rejected.device_at, rejected.recorded_at, rejected.occurred_at, marks),
        task_id=await _resolve_task_id(context, rejected, visit),
        is_admin_entry=True,
    )
    await definition.run_handler(context, action, request)
    return visit


async def _resolve_visit(context: RequestContext, rejected: RejectedAction) -> Visit:
    """An accepted check-in or check-out makes the visit its author's.

    If another worker attended it too, the author gets a second visit, so both records are kept.
    """
    if rejected.visit_id is None:
        raise NotFoundError("The action names no known visit")
    second_visit_id = await context.session.scalar(
        select(RejectedAction.accepted_visit_id)
        .filter_by(visit_id=rejected.visit_id, worker_id=rejected.worker_id)
        .where(RejectedAction.accepted_visit_id != rejected.visit_id)
        .limit(1)
    )
    visit = await lock_row(context.session, Visit, second_visit_id or rejected.visit_id)
    is_attendance = rejected.action_type in (ActionType.CHECK_IN, ActionType.CHECK_OUT)
    if visit.worker_id == rejected.worker_id or not is_attendance:
        return visit
    if not visit.is_attended:
        await assign_attended_visit(context, visit, rejected.worker_id)
        return visit
    second_visit = CreateVisitRequest(
        service_user_id=visit.service_user_id,
        worker_id=rejected.worker_id,
        planned_start=visit.planned_start,
        planned_end=visit.planned_end,
    )
    return await insert_visit(context, second_visit)


async def _resolve_task_id(
    context: RequestContext, rejected: RejectedAction, visit: Visit
) -> UUID | None:
    """On a second visit, return the id of a copy of the task."""
    if rejected.task_id is None or visit.id == rejected.visit_id:
        return rejected.task_id
    original = await get_row(context.session, Task, rejected.task_id)
    task = await context.session.scalar(
        select(Task).filter_by(visit_id=visit.id, position=original.position, title=original.title)
    )
    if task is None:
        task = add_task(context, visit, original.title, original.position)
        await context.session.flush()
    return task.id
