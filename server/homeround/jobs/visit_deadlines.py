"""Finds visits that have passed a deadline, and handles each of them once."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, false, or_, select, text, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute

from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.models import FollowUp
from homeround.jobs import deadline_handlers
from homeround.jobs.context import process_rows
from homeround.jobs.models import HandledDeadline
from homeround.visits.enums import VisitStatus
from homeround.visits.locking import lock_visit_for_care
from homeround.visits.models import Visit, VisitRelease
from homeround.visits.rules import LATE_CHECK_IN_THRESHOLD, LATE_CHECK_OUT_THRESHOLD

IS_SCHEDULED = Visit.status == VisitStatus.SCHEDULED
HAS_WORKER = Visit.worker_id.is_not(None)
HAS_UNREPORTED_RELEASE = exists().where(
    VisitRelease.visit_id == Visit.id,
    ~exists().where(
        FollowUp.visit_id == VisitRelease.visit_id,
        FollowUp.cause == FollowUpCause.UNASSIGNED_VISIT,
        FollowUp.resolved_at.is_(None) | (FollowUp.resolved_at >= VisitRelease.released_at),
    ),
)


@dataclass(frozen=True)
class Deadline:
    """Applies to a visit that still meets `condition` at `offset` after its `planned_time`."""

    name: str
    condition: ColumnElement[bool]
    planned_time: InstrumentedAttribute[datetime]
    offset: timedelta
    handler: Callable[[ServiceContext, Visit], Awaitable[None]]
    # While this holds, a deadline that has been handled is pending again.
    repeat_condition: ColumnElement[bool] = field(default_factory=false)

    def build_pending_condition(self, now: datetime) -> ColumnElement[bool]:
        has_passed = and_(self.condition, self.planned_time <= now - self.offset)
        is_handled = exists().where(
            HandledDeadline.visit_id == Visit.id,
            HandledDeadline.name == self.name,
            HandledDeadline.planned_time == self.planned_time,
            HandledDeadline.worker_id.is_not_distinct_from(Visit.worker_id),
        )
        return has_passed & (~is_handled | self.repeat_condition)


# "missed" is first, so that after downtime a missed visit is not also reported as due and late.
DEADLINES = (
    Deadline(
        "missed",
        IS_SCHEDULED,
        Visit.planned_end,
        timedelta(minutes=60),
        deadline_handlers.mark_visit_missed,
        repeat_condition=true(),
    ),
    Deadline(
        "unassigned",
        IS_SCHEDULED & ~HAS_WORKER,
        Visit.planned_start,
        timedelta(hours=-12),
        deadline_handlers.report_unassigned_visit,
        repeat_condition=HAS_UNREPORTED_RELEASE,
    ),
    Deadline(
        "due",
        IS_SCHEDULED & HAS_WORKER,
        Visit.planned_start,
        timedelta(minutes=-15),
        deadline_handlers.send_visit_due_alert,
    ),
    Deadline(
        "late_check_in",
        IS_SCHEDULED & HAS_WORKER,
        Visit.planned_start,
        LATE_CHECK_IN_THRESHOLD,
        deadline_handlers.report_late_check_in,
    ),
    Deadline(
        "late_check_out",
        Visit.status == VisitStatus.IN_PROGRESS,
        Visit.planned_end,
        LATE_CHECK_OUT_THRESHOLD,
        deadline_handlers.report_late_check_out,
    ),
)


async def handle_visit_deadlines(resources: Resources) -> None:
    now = resources.clock.get_time()
    statement = (
        select(Visit.org_id, Visit.id)
        .where(
            # The first two conditions select a range of the partial index `ix_visit_open`.
            text("visit.status IN ('scheduled', 'in_progress')"),
            Visit.planned_start <= now - min(deadline.offset for deadline in DEADLINES),
            or_(*(deadline.build_pending_condition(now) for deadline in DEADLINES)),
        )
        .order_by(Visit.planned_start)
    )
    await process_rows(resources, statement, _handle_pending_deadlines)


async def _handle_pending_deadlines(context: ServiceContext, visit_id: UUID) -> None:
    # The conditions are evaluated again under the lock: a check-in or another job process may
    # have committed since the visit was selected.
    visit = await lock_visit_for_care(context, visit_id)
    for deadline in DEADLINES:
        is_pending = select(deadline.build_pending_condition(context.now))
        if not await context.session.scalar(is_pending.where(Visit.id == visit_id)):
            continue
        statement = insert(HandledDeadline).values(
            org_id=visit.org_id,
            visit_id=visit.id,
            name=deadline.name,
            planned_time=getattr(visit, deadline.planned_time.key),
            worker_id=visit.worker_id,
        )
        await context.session.execute(statement.on_conflict_do_nothing())
        await deadline.handler(context, visit)
