"""Tells workers how the office has changed their visits."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.alerts.summaries import MAX_ALERT_LINE_COUNT, join_alert_lines
from homeround.core.context import ServiceContext
from homeround.core.local_time import format_clock_time, format_day, get_local_date
from homeround.events.service import publish_event
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit


@dataclass(frozen=True)
class VisitPlan:
    worker_id: UUID | None
    planned_start: datetime
    planned_end: datetime


@dataclass(frozen=True)
class VisitChange:
    """`visit` after a change. `old_plan` is None if it was created or restored."""

    visit: Visit
    old_plan: VisitPlan | None


@dataclass(frozen=True)
class _AlertLine:
    visit: Visit
    title: str
    text: str


def get_visit_plan(visit: Visit) -> VisitPlan:
    return VisitPlan(visit.worker_id, visit.planned_start, visit.planned_end)


async def announce_visit_changes(
    context: ServiceContext,
    changes: Sequence[VisitChange],
    *,
    excluded_worker_id: UUID | None = None,
) -> None:
    """Publish an event for each visit, and send one alert to each worker affected."""
    statement = select(ServiceUser.id, ServiceUser.full_name).where(
        ServiceUser.id.in_({change.visit.service_user_id for change in changes})
    )
    names = {row.id: row.full_name for row in await context.session.execute(statement)}

    lines_by_worker = defaultdict(list)
    for change in sorted(changes, key=lambda change: change.visit.planned_start):
        visit = change.visit
        descriptions = list(_describe_change(context, change, names[visit.service_user_id]))
        for worker_id, title, text in descriptions:
            lines_by_worker[worker_id].append(_AlertLine(visit, title, text))
        worker_ids = [worker_id for worker_id, _, _ in descriptions]
        await publish_event(
            context, "visit", visit.id, worker_ids, service_user_id=visit.service_user_id
        )

    for worker_id, lines in lines_by_worker.items():
        if worker_id is not None and worker_id != excluded_worker_id:
            await _send_change_alert(context, worker_id, lines)


def _describe_change(
    context: ServiceContext, change: VisitChange, name: str
) -> Iterator[tuple[UUID | None, str, str]]:
    """Yield the worker id, title and text for each side of `change`."""
    old, new = change.old_plan, get_visit_plan(change.visit)
    new_window = f"{_format_day(new, context.zone)}, {_format_time_range(new, context.zone)}"
    new_visit_text = f"You have a new visit to {name} on {new_window}."
    if old is None:
        yield new.worker_id, "New visit", new_visit_text
        return

    old_start = format_clock_time(old.planned_start, context.zone)
    subject = f"{name} on {_format_day(old, context.zone)} at {old_start}"
    if change.visit.is_cancelled:
        text = f"Your visit to {subject} is cancelled. Reason: {change.visit.cancel_reason}"
        yield old.worker_id, "Visit cancelled", text
    elif old.worker_id != new.worker_id:
        yield old.worker_id, "Visit reassigned", f"{subject} is no longer your visit."
        yield new.worker_id, "New visit", new_visit_text
    elif old != new:
        yield new.worker_id, "Visit moved", _describe_move(context, name, old, new)
    else:
        text = f"Your visit to {subject} has changed. Check its tasks and medicines."
        yield new.worker_id, "Visit details changed", text


def _describe_move(context: ServiceContext, name: str, old: VisitPlan, new: VisitPlan) -> str:
    """Name the day unless it is today, and the end times only if the duration changed."""
    zone = context.zone
    if old.planned_end - old.planned_start == new.planned_end - new.planned_start:
        old_time = format_clock_time(old.planned_start, zone)
        new_time = format_clock_time(new.planned_start, zone)
    else:
        old_time, new_time = _format_time_range(old, zone), _format_time_range(new, zone)

    old_day, new_day = _format_day(old, zone), _format_day(new, zone)
    if old_day != new_day:
        return f"{name} is now {new_day} {new_time}, was {old_day} {old_time}."
    is_today = get_local_date(new.planned_start, zone) == get_local_date(context.now, zone)
    subject = name if is_today else f"{name} on {new_day}"
    return f"{subject} is now {new_time}, was {old_time}."


def _format_day(plan: VisitPlan, zone: ZoneInfo) -> str:
    return format_day(get_local_date(plan.planned_start, zone))


def _format_time_range(plan: VisitPlan, zone: ZoneInfo) -> str:
    start = format_clock_time(plan.planned_start, zone)
    return f"{start} to {format_clock_time(plan.planned_end, zone)}"


async def _send_change_alert(
    context: ServiceContext, worker_id: UUID, lines: Sequence[_AlertLine]
) -> None:
    held_lines = [
        line for line in lines if line.visit.worker_id == worker_id and not line.visit.is_cancelled
    ]
    linked_line = (held_lines or lines)[0]
    await send_alert(
        context,
        [worker_id],
        AlertType.SCHEDULE_CHANGE,
        title=linked_line.title if len(lines) == 1 else f"{len(lines)} visits changed",
        body=join_alert_lines([line.text for line in lines]),
        visit_id=linked_line.visit.id,
        service_user_id=linked_line.visit.service_user_id,
        named_service_user_ids=[
            line.visit.service_user_id for line in lines[:MAX_ALERT_LINE_COUNT]
        ],
    )
