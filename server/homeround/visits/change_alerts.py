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
        descriptions = list(_describe_change(change, context.zone))
        for worker_id, title, detail in descriptions:
            text = f"{names[visit.service_user_id]}: {detail}"
            lines_by_worker[worker_id].append(_AlertLine(visit, title, text))
        worker_ids = [worker_id for worker_id, _, _ in descriptions]
        await publish_event(context, "visit", visit.id, worker_ids)

    for worker_id, lines in lines_by_worker.items():
        if worker_id is not None and worker_id != excluded_worker_id:
            await _send_change_alert(context, worker_id, lines)


def _describe_change(change: VisitChange, zone: ZoneInfo) -> Iterator[tuple[UUID | None, str, str]]:
    """Yield the worker id, title and detail for each side of `change`."""
    old, new = change.old_plan, get_visit_plan(change.visit)
    new_window = _format_window(new, zone)
    if old is None:
        yield new.worker_id, "New visit", f"new visit on {new_window}."
        return

    old_window = _format_window(old, zone)
    if change.visit.is_cancelled:
        detail = f"{old_window} is cancelled. {change.visit.cancel_reason}"
        yield old.worker_id, "Visit cancelled", detail
    elif old.worker_id != new.worker_id:
        yield old.worker_id, "Visit reassigned", f"{old_window} is no longer your visit."
        yield new.worker_id, "New visit", f"new visit on {new_window}."
    elif old != new:
        if get_local_date(old.planned_start, zone) == get_local_date(new.planned_start, zone):
            old_window = _format_time_range(old, zone)
        yield new.worker_id, "Visit moved", f"now {new_window}, was {old_window}."
    else:
        detail = f"what you are to do on {new_window} has changed."
        yield new.worker_id, "Visit details changed", detail


def _format_window(plan: VisitPlan, zone: ZoneInfo) -> str:
    day = format_day(get_local_date(plan.planned_start, zone))
    return f"{day} {_format_time_range(plan, zone)}"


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
