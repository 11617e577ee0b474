"""The office's changes to single visits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from homeround.audit.service import record_audit_event
from homeround.core.context import ServiceContext
from homeround.core.errors import InvalidFieldError
from homeround.database.queries import check_version, get_row, lock_row
from homeround.service_users.models import ServiceUser
from homeround.tasks.service import add_task, replace_tasks
from homeround.visits.admin_schemas import (
    CancelVisitRequest,
    CreateVisitRequest,
    UpdateVisitRequest,
    VisitAssignment,
)
from homeround.visits.change_alerts import VisitChange, announce_visit_changes, get_visit_plan
from homeround.visits.enums import MissedReason, VisitStatus
from homeround.visits.errors import VisitAlreadyStartedError, VisitCancelledError
from homeround.visits.locking import lock_visits
from homeround.visits.models import OPEN_VISIT_VALUES, Visit
from homeround.visits.planning import cancel_visits, change_visit
from homeround.visits.rules import MAX_VISIT_DURATION
from homeround.workers.errors import WorkerDisabledError
from homeround.workers.models import Worker

WINDOW_FIELDS = {"planned_start", "planned_end"}


async def create_visit(context: ServiceContext, request: CreateVisitRequest) -> Visit:
    await verify_service_user(context, request.service_user_id)
    await verify_worker(context, request.worker_id)
    _verify_window(request.planned_start, request.planned_end)

    visit = await insert_visit(context, request)
    await announce_visit_changes(context, [VisitChange(visit, old_plan=None)])
    return visit


async def insert_visit(context: ServiceContext, request: CreateVisitRequest) -> Visit:
    values = request.model_dump(exclude={"task_titles"})
    visit = Visit(org_id=context.org_id, created_at=context.now, **values)
    context.session.add(visit)
    await context.session.flush()
    for position, title in enumerate(request.task_titles):
        add_task(context, visit, title, position)
    await record_audit_event(
        context,
        entity=Visit.__tablename__,
        entity_id=visit.id,
        action="create",
        new_values=request.model_dump(),
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
    return visit


async def update_visit(
    context: ServiceContext, visit_id: UUID, request: UpdateVisitRequest
) -> None:
    visit = await lock_row(context.session, Visit, visit_id)
    check_version(visit, request.expected_version)
    if change := await _edit_visit(context, visit, request.get_changes()):
        await announce_visit_changes(context, [change])


async def reassign_visits(context: ServiceContext, assignments: Sequence[VisitAssignment]) -> None:
    """Apply all of `assignments` or none, with one alert for each worker affected."""
    await lock_visits(context, Visit.id.in_([assignment.visit_id for assignment in assignments]))
    changes = []
    for assignment in assignments:
        visit = await get_row(context.session, Visit, assignment.visit_id)
        check_version(visit, assignment.expected_version)
        if change := await _edit_visit(context, visit, {"worker_id": assignment.worker_id}):
            changes.append(change)
    await announce_visit_changes(context, changes)


async def cancel_single_visit(
    context: ServiceContext, visit_id: UUID, request: CancelVisitRequest
) -> None:
    visit = await lock_row(context.session, Visit, visit_id)
    check_version(visit, request.expected_version)
    _verify_editable(visit)
    visit.is_edited = True
    await cancel_visits(context, [visit], request.reason)


async def _edit_visit(
    context: ServiceContext, visit: Visit, values: dict[str, Any]
) -> VisitChange | None:
    _verify_editable(visit)
    task_titles = values.pop("task_titles", None)
    values = {name: value for name, value in values.items() if getattr(visit, name) != value}
    is_moved = not WINDOW_FIELDS.isdisjoint(values)
    if visit.is_started and (is_moved or "worker_id" in values):
        raise VisitAlreadyStartedError(visit)
    await verify_worker(context, values.get("worker_id"))
    _verify_window(
        values.get("planned_start", visit.planned_start),
        values.get("planned_end", visit.planned_end),
    )
    if is_moved and visit.status == VisitStatus.MISSED:
        values |= {"status": VisitStatus.SCHEDULED, **OPEN_VISIT_VALUES}

    change = await change_visit(context, visit, values)
    if task_titles is not None and await replace_tasks(context, visit, task_titles):
        change = change or VisitChange(visit, get_visit_plan(visit))
    if change is not None:
        visit.is_edited = True
    return change


def _verify_editable(visit: Visit) -> None:
    if visit.is_cancelled:
        raise VisitCancelledError(visit)
    if visit.status == VisitStatus.COMPLETED or visit.missed_reason == MissedReason.NO_ACCESS:
        raise VisitAlreadyStartedError(visit)


async def verify_service_user(context: ServiceContext, service_user_id: UUID) -> None:
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    if not service_user.active:
        raise InvalidFieldError("service_user_id", "the service user's care has ended")


async def verify_worker(context: ServiceContext, worker_id: UUID | None) -> None:
    if worker_id is not None and not (await get_row(context.session, Worker, worker_id)).active:
        raise WorkerDisabledError(f"Worker {worker_id} is disabled")


def _verify_window(planned_start: datetime, planned_end: datetime) -> None:
    if not timedelta(0) < planned_end - planned_start <= MAX_VISIT_DURATION:
        max_hours = MAX_VISIT_DURATION // timedelta(hours=1)
        raise InvalidFieldError(
            "planned_end", f"must be after planned_start, by at most {max_hours} hours"
        )
