from uuid import UUID

from homeround.core.context import ServiceContext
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
