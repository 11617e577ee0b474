"""The office's corrections of a completed visit's times and task outcomes.

These rows are updated in place, so each one's late-entry mark states the value that it replaced.
"""

from datetime import datetime
from uuid import UUID

from homeround.audit.service import update_with_audit
from homeround.core.context import RequestContext
from homeround.core.errors import InvalidFieldError
from homeround.core.local_time import format_day_and_time
from homeround.database.queries import check_version, get_row
from homeround.late_entries.enums import LateEntryKind
from homeround.late_entries.log import log_late_entry
from homeround.late_entries.rules import verify_instants
from homeround.late_entries.schemas import TaskCorrectionRequest, TimeCorrectionRequest
from homeround.tasks.enums import TaskStatus
from homeround.tasks.models import Task
from homeround.visits.enums import VisitStatus
from homeround.visits.events import publish_care_event
from homeround.visits.locking import lock_visit_for_care
from homeround.visits.models import Visit

TIME_LABELS = {"check_in_at": "Arrival", "check_out_at": "Leaving time"}
TASK_STATUS_LABELS = {TaskStatus.DONE: "Done", TaskStatus.NOT_DONE: "Not done"}


async def correct_visit_times(context: RequestContext, request: TimeCorrectionRequest) -> Visit:
    visit = await _lock_completed_visit(context, request.visit_id, request.expected_version)
    instants = request.model_dump(include=set(TIME_LABELS), exclude_none=True)
    instants = {name: value for name, value in instants.items() if value != getattr(visit, name)}
    if not instants:
        raise InvalidFieldError("check_out_at", "check_in_at or check_out_at must change")
    verify_instants(visit, instants, context.now)

    def format_instant(instant: datetime | None) -> str:
        return format_day_and_time(instant, context.zone) if instant else "not known"

    changes = [
        f"{TIME_LABELS[name]} corrected from {format_instant(getattr(visit, name))}"
        f" to {format_instant(instant)}."
        for name, instant in instants.items()
    ]
    await _apply_correction(context, visit, visit, instants, " ".join([*changes, request.reason]))
    return visit


async def correct_task_outcome(context: RequestContext, request: TaskCorrectionRequest) -> Visit:
    task = await get_row(context.session, Task, request.task_id)
    visit = await _lock_completed_visit(context, task.visit_id, request.expected_version)
    await context.session.refresh(task)
    if task.status in (TaskStatus.OPEN, request.status):
        raise InvalidFieldError("status", "must replace a different recorded outcome")

    reason = request.reason if request.status == TaskStatus.NOT_DONE else None
    old_label, new_label = TASK_STATUS_LABELS[task.status], TASK_STATUS_LABELS[request.status]
    mark = f"{task.title}: corrected from {old_label} to {new_label}. {request.reason}"
    await _apply_correction(
        context, visit, task, {"status": request.status, "reason": reason}, mark
    )
    visit.version += 1
    return visit


async def _lock_completed_visit(
    context: RequestContext, visit_id: UUID, expected_version: int | None
) -> Visit:
    visit = await lock_visit_for_care(context, visit_id)
    check_version(visit, expected_version)
    if visit.status != VisitStatus.COMPLETED:
        raise InvalidFieldError("visit_id", f"the visit has status {visit.status}, not completed")
    return visit


async def _apply_correction(
    context: RequestContext, visit: Visit, row: Visit | Task, values: dict[str, object], mark: str
) -> None:
    await update_with_audit(
        context,
        row,
        values | {"entered_by": context.actor_id, "late_entry_reason": mark},
        action="correct",
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
    assert visit.worker_id is not None
    log_late_entry(context, LateEntryKind.CORRECTION, visit, visit.worker_id, mark)
    await publish_care_event(context, visit)
