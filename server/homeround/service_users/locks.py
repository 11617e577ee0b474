from collections.abc import Set
from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.database.bulk import match_any_id
from homeround.database.queries import acquire_advisory_lock, check_version, lock_row
from homeround.service_users.errors import CareEndedError
from homeround.service_users.models import ServiceUser


async def lock_service_user(
    context: ServiceContext, service_user_id: UUID, expected_version: int | None = None
) -> ServiceUser:
    """Serialise this office change with every other write to the service user's care."""
    await acquire_advisory_lock(context.session, service_user_id)
    service_user = await lock_row(context.session, ServiceUser, service_user_id)
    check_version(service_user, expected_version)
    return service_user


async def lock_active_service_user(
    context: ServiceContext, service_user_id: UUID, expected_version: int | None = None
) -> ServiceUser:
    service_user = await lock_service_user(context, service_user_id, expected_version)
    if not service_user.active:
        raise CareEndedError(f"The care of service user {service_user_id} has ended")
    return service_user


async def lock_active_service_users(
    context: ServiceContext, service_user_ids: Set[UUID]
) -> dict[UUID, str]:
    """Hold off the office's other changes to these service users, and return their names by id.

    This takes only row locks: thousands of advisory locks would fill PostgreSQL's lock table.
    """
    rows = await context.session.execute(
        select(ServiceUser.id, ServiceUser.full_name)
        .where(match_any_id(ServiceUser.id, service_user_ids), ServiceUser.active)
        .with_for_update(read=True)
    )
    names = {row.id: row.full_name for row in rows}
    if ended_ids := service_user_ids - names.keys():
        raise CareEndedError(f"The care of service user {min(ended_ids)} has ended")
    return names
