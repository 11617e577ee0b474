from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text

from homeround.core.context import RequestContext
from homeround.database.queries import acquire_advisory_lock
from homeround.queued_actions.submission import Submission

FIND_VISIT = text("SELECT * FROM find_action_visit(:visit_id, :task_id)")


class TargetVisit(NamedTuple):
    id: UUID
    service_user_id: UUID
    worker_id: UUID | None
    planned_start: datetime
    planned_end: datetime
    is_holder: bool
    """The caller holds the visit, or held it before a reassignment."""
    open_follow_up_causes: list[str]


async def find_target_visit(context: RequestContext, submission: Submission) -> TargetVisit | None:
    """Find the visit of `submission` in the caller's organisation, even if policies hide it."""
    parameters = {"visit_id": submission.visit_id, "task_id": submission.task_id}
    row = (await context.session.execute(FIND_VISIT, parameters)).one_or_none()
    return TargetVisit(*row) if row else None


async def lock_target_service_users(
    context: RequestContext, submissions: Iterable[Submission]
) -> None:
    """Take the advisory locks in id order, as a review of rejected actions does."""
    visits = [await find_target_visit(context, submission) for submission in submissions]
    for service_user_id in sorted({visit.service_user_id for visit in visits if visit}):
        await acquire_advisory_lock(context.session, service_user_id)
