"""Transactions for jobs."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import Select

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


async def process_rows(
    resources: Resources,
    statement: Select[UUID, UUID],
    process_row: Callable[[ServiceContext, UUID], Awaitable[None]],
) -> None:
    """Call `process_row` in its own transaction for each `(org_id, id)` of `statement`.

    Errors are raised at the end, so that one failing row does not block those after it.
    """
    async with resources.database.begin_transaction(None) as session:
        rows = (await session.execute(statement)).all()

    errors = []
    for org_id, row_id in rows:
        try:
            async with open_job_context(resources, org_id) as context:
                await process_row(context, row_id)
        except Exception as error:
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"{len(errors)} of {len(rows)} rows failed", errors)
