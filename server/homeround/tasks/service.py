from collections.abc import Sequence

from sqlalchemy import select

from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext, ServiceContext
from homeround.core.errors import NotFoundError
from homeround.queued_actions.action import ActionDefinition, CareAction, apply_action_values
from homeround.queued_actions.enums import ActionType
from homeround.tasks.enums import TaskStatus
from homeround.tasks.models import Task
from homeround.tasks.schemas import TaskOutcome, TaskRequest, TaskResponse
from homeround.visits.attendance import verify_attendance
from homeround.visits.errors import VisitNotInProgressError
from homeround.visits.models import Visit


async def record_task_outcome(
    context: RequestContext, action: CareAction, outcome: TaskOutcome
) -> TaskResponse:
    statement = select(Task).filter_by(id=action.task_id, visit_id=action.visit.id)
    task = await context.session.scalar(statement.execution_options(populate_existing=True))
    if task is None:
        raise NotFoundError(f"Visit {action.visit.id} has no task with id {action.task_id}")
    if not action.is_admin_entry:
        # The worker's own check-out, or a late entry of this task, makes its outcome final.
        if action.visit.check_out_method is not None or task.entered_by is not None:
            raise VisitNotInProgressError(action.visit)
        await verify_attendance(context, action)

    is_open = outcome.status == TaskStatus.OPEN
    values = {
        "status": outcome.status,
        "reason": outcome.reason or None,
        "completed_by": None if is_open else action.author_id,
        "completed_at": None if is_open else action.times.occurred_at,
        "recorded_at": action.times.recorded_at,
        "entered_by": action.entered_by,
        "late_entry_reason": action.late_entry_reason,
        "is_removed": False,
    }
    # The task may have been recorded again while a rejected action waited for review.
    is_superseded = (
        action.is_admin_entry
        and action.entered_by is None
        and task.completed_at is not None
        and task.completed_at > action.times.occurred_at
    )
    await apply_action_values(
        context, action, task, values, name="update", is_superseded=is_superseded
    )
    return TaskResponse.model_validate(task)


TASK_ACTION = ActionDefinition(ActionType.TASK, TaskRequest, record_task_outcome)


def add_task(context: ServiceContext, visit: Visit, title: str, position: int) -> Task:
    """`visit` must have been flushed."""
    task = Task(
        org_id=visit.org_id,
        visit_id=visit.id,
        service_user_id=visit.service_user_id,
        position=position,
        title=title,
        created_at=context.now,
    )
    context.session.add(task)
    return task


async def replace_tasks(context: ServiceContext, visit: Visit, titles: Sequence[str]) -> bool:
    """Make `titles` the checklist of `visit`, and return whether that changed it.

    A task whose title stays keeps its id, and a task with an outcome is never removed.
    """
    statement = select(Task).filter_by(visit_id=visit.id, is_removed=False).order_by(Task.position)
    unmatched_tasks = list(await context.session.scalars(statement))
    old_titles = [task.title for task in unmatched_tasks]
    if old_titles == list(titles):
        return False

    for position, title in enumerate(titles):
        task = next((task for task in unmatched_tasks if task.title == title), None)
        if task is None:
            add_task(context, visit, title, position)
        else:
            task.position = position
            unmatched_tasks.remove(task)
    for position, task in enumerate(unmatched_tasks, start=len(titles)):
        task.position = position
        task.is_removed = task.status == TaskStatus.OPEN

    visit.version += 1
    await record_audit_event(
        context,
        entity=Visit.__tablename__,
        entity_id=visit.id,
        action="update",
        old_values={"task_titles": old_titles},
        new_values={"task_titles": titles},
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
    return True
