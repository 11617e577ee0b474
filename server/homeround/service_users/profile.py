"""What an assigned worker reads about a service user."""

from uuid import UUID

from sqlalchemy import select, text

from homeround.core.context import RequestContext, ServiceContext
from homeround.core.pagination import PageQuery
from homeround.medications.rules import has_ended
from homeround.medications.service import list_medications
from homeround.schedules.models import CareSchedule
from homeround.service_users.absences import map_current_absences
from homeround.service_users.models import ServiceUser
from homeround.service_users.notes import list_notes
from homeround.service_users.schemas import (
    DirectoryEntry,
    ProfileSchedule,
    ServiceUserDetails,
    ServiceUserProfile,
)
from homeround.service_users.service import read_service_user
from homeround.workers.enums import ADMIN_ROLES

RECENT_NOTE_COUNT = 10
# Repeats part of the policy, which by itself is tested against every row of the organisation.
IS_ASSIGNED = text("id = ANY((SELECT list_assigned_service_user_ids())::uuid[])")


async def list_directory(context: RequestContext) -> list[DirectoryEntry]:
    """Return the active service users that the row-level policies let the caller see."""
    columns = [getattr(ServiceUser, name) for name in DirectoryEntry.model_fields]
    statement = select(*columns).where(ServiceUser.active).order_by(ServiceUser.full_name)
    if context.actor.role not in ADMIN_ROLES:
        statement = statement.where(IS_ASSIGNED)
    return [DirectoryEntry.model_validate(row) for row in await context.session.execute(statement)]


async def read_profile(context: ServiceContext, service_user_id: UUID) -> ServiceUserProfile:
    service_user = await read_service_user(context, service_user_id)
    details = ServiceUserDetails.model_validate(service_user)
    details.absence = (await map_current_absences(context, [service_user_id])).get(service_user_id)
    schedules = await context.session.scalars(
        select(CareSchedule)
        .where(CareSchedule.service_user_id == service_user_id, CareSchedule.active)
        .order_by(CareSchedule.start_time)
    )
    medications = await list_medications(context, service_user_id)
    notes = await list_notes(context, service_user_id, PageQuery(limit=RECENT_NOTE_COUNT))
    return ServiceUserProfile(
        **dict(details),
        schedules=[ProfileSchedule.model_validate(schedule) for schedule in schedules],
        medications=[row for row in medications if not has_ended(row, context.now, context.zone)],
        recent_notes=notes.items,
    )
