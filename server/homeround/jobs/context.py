from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.database.queries import get_row
from homeround.database.session import Identity
from homeround.organisations.models import Organisation


@asynccontextmanager
async def open_job_context(resources: Resources, org_id: UUID) -> AsyncIterator[ServiceContext]:
    """Begin a transaction in which the job role sees only the organisation `org_id`."""
    now = resources.clock.get_time()
    async with resources.database.begin_transaction(Identity(org_id, None, now)) as session:
        yield ServiceContext(session, now, await get_row(session, Organisation, org_id))
