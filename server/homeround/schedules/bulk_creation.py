"""Creates many schedules in one transaction."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from homeround.alerts.summaries import CareChange, send_care_change_alerts
from homeround.core.context import ServiceContext
from homeround.database.bulk import BATCH_SIZE, split_into_batches
from homeround.events.service import publish_events
from homeround.schedules.generation import create_missing_visits
from homeround.schedules.messages import describe_schedule
from homeround.schedules.rules import GENERATED_DAY_COUNT
from homeround.schedules.schemas import ScheduleCreate
from homeround.schedules.service import insert_schedules
from homeround.service_users.locks import lock_active_service_users

# Beyond this, the request generates fewer days and the periodic job generates the rest.
MAX_IMMEDIATE_VISIT_COUNT = 500 * GENERATED_DAY_COUNT


async def create_schedules(context: ServiceContext, requests: Sequence[ScheduleCreate]) -> None:
    """Send each default worker one alert. The caller has checked that those workers are active."""
    names = await lock_active_service_users(context, {item.service_user_id for item in requests})
    day_count = max(1, min(MAX_IMMEDIATE_VISIT_COUNT // len(requests), GENERATED_DAY_COUNT))

    changes = []
    planned_starts: dict[UUID | None, datetime] = {}
    for batch in split_into_batches(requests, BATCH_SIZE // day_count):
        schedules = await insert_schedules(context, batch)
        visits = await create_missing_visits(context, *schedules, day_count=day_count)
        first_visits = {visit.schedule_id: visit for visit in reversed(visits)}
        planned_starts |= {visit.id: visit.planned_start for visit in first_visits.values()}
        # Clients refetch their lists on any event, so one visit of each schedule is enough.
        await publish_events(
            context, "visit", {visit.id: [visit.worker_id] for visit in first_visits.values()}
        )
        changes += [
            CareChange(
                schedule.default_worker_id,
                schedule.service_user_id,
                first_visits[schedule.id].id if schedule.id in first_visits else None,
                f"{names[schedule.service_user_id]}: {describe_schedule(schedule)}",
            )
            for schedule in schedules
            if schedule.default_worker_id is not None
        ]

    changes.sort(key=lambda change: planned_starts.get(change.visit_id, context.now))
    await send_care_change_alerts(context, changes, "New regular visit", "new regular visits")
    worker_ids: dict[UUID, list[UUID]] = {service_user_id: [] for service_user_id in names}
    for change in changes:
        worker_ids[change.service_user_id].append(change.worker_id)
    await publish_events(context, "service_user", worker_ids)
