"""Merges the changes of one office action into one alert for each worker."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.core.context import ServiceContext

MAX_ALERT_LINE_COUNT = 12


class CareChange(NamedTuple):
    worker_id: UUID
    service_user_id: UUID
    visit_id: UUID | None
    text: str


def join_alert_lines(lines: Sequence[str]) -> str:
    omitted_count = len(lines) - MAX_ALERT_LINE_COUNT
    last_lines = [f"And {omitted_count} more."] if omitted_count > 0 else []
    return "\n".join([*lines[:MAX_ALERT_LINE_COUNT], *last_lines])


async def send_care_change_alerts(
    context: ServiceContext, changes: Iterable[CareChange], title: str, plural_title: str
) -> None:
    """Each alert opens the first visit that its changes name. A count precedes `plural_title`."""
    changes_by_worker = defaultdict(list)
    for change in changes:
        changes_by_worker[change.worker_id].append(change)
    for worker_id, items in changes_by_worker.items():
        linked_change = next((item for item in items if item.visit_id), items[0])
        await send_alert(
            context,
            [worker_id],
            AlertType.SCHEDULE_CHANGE,
            title=title if len(items) == 1 else f"{len(items)} {plural_title}",
            body=join_alert_lines([item.text for item in items]),
            visit_id=linked_change.visit_id,
            service_user_id=linked_change.service_user_id,
            named_service_user_ids=[item.service_user_id for item in items[:MAX_ALERT_LINE_COUNT]],
        )
