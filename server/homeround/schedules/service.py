from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from homeround.audit.bulk import AuditedRow, record_audit_events
from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.database.queries import acquire_advisory_lock, check_version, get_row
from homeround.schedules.generation import (
    create_missing_visits,
    lock_schedule,
    update_future_visits,
)
from homeround.schedules.models import CareSchedule
from homeround.schedules.schemas import ScheduleCreate, ScheduleUpdate
from homeround.service_users.models import ServiceUser
from homeround.service_users.notifications import publish_service_user_change
from homeround.visits.admin_service import verify_service_user, verify_worker
from homeround.visits.change_alerts import VisitChange, announce_visit_changes


async def list_schedules(
    context: ServiceContext, service_user_id: UUID | None
) -> Sequence[CareSchedule]:
    statement = select(CareSchedule).order_by(
        CareSchedule.active.desc(), CareSchedule.start_time, CareSchedule.id
    )
    if service_user_id is not None:
        await get_row(context.session, ServiceUser, service_user_id)
        statement = statement.filter_by(service_user_id=service_user_id)
    return (await context.session.scalars(statement)).all()


async def create_schedule(context: ServiceContext, request: ScheduleCreate) -> CareSchedule:
    schedule = await insert_schedule(context, request)
    await _apply_schedule(context, schedule)
    return schedule


async def insert_schedule(context: ServiceContext, request: ScheduleCreate) -> CareSchedule:
    await acquire_advisory_lock(context.session, request.service_user_id)
    await verify_service_user(context, request.service_user_id)
    await verify_worker(context, request.default_worker_id)
    [schedule] = await insert_schedules(context, [request])
    return schedule


async def insert_schedules(
    context: ServiceContext, requests: Sequence[ScheduleCreate]
) -> list[CareSchedule]:
    """Store and audit the schedules, without their visits."""
    rows = [AuditedRow(uuid4(), item.model_dump(), item.service_user_id) for item in requests]
    schedules = [
        CareSchedule(id=row.entity_id, org_id=context.org_id, **row.new_values) for row in rows
    ]
    context.session.add_all(schedules)
    await context.session.flush()
    await record_audit_events(context, CareSchedule.__tablename__, "create", rows)
    return schedules


async def update_schedule(
    context: ServiceContext, schedule_id: UUID, request: ScheduleUpdate
) -> CareSchedule:
    schedule = await lock_schedule(context, schedule_id)
    check_version(schedule, request.expected_version)
    await verify_service_user(context, schedule.service_user_id)
    await verify_worker(context, request.default_worker_id)

    if await update_with_audit(
        context, schedule, request.get_changes(), service_user_id=schedule.service_user_id
    ):
        await _apply_schedule(context, schedule)
    return schedule


async def unassign_worker_from_schedules(context: ServiceContext, worker_id: UUID) -> None:
    statement = select(CareSchedule).filter_by(default_worker_id=worker_id)
    for schedule in await context.session.scalars(statement.with_for_update(key_share=True)):
        await update_with_audit(
            context, schedule, {"default_worker_id": None}, service_user_id=schedule.service_user_id
        )


async def update_schedule_visits(
    context: ServiceContext, schedule: CareSchedule
) -> list[VisitChange]:
    changes = await update_future_visits(context, schedule)
    new_visits = await create_missing_visits(context, schedule)
    return changes + [VisitChange(visit, old_plan=None) for visit in new_visits]


async def _apply_schedule(context: ServiceContext, schedule: CareSchedule) -> None:
    await announce_visit_changes(context, await update_schedule_visits(context, schedule))
    await publish_service_user_change(context, schedule.service_user_id)
