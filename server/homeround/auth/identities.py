"""Transactions for routes that identify a worker without an access token."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Function, func, select

from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.core.errors import InvalidTokenError
from homeround.database.session import Identity
from homeround.organisations.models import Organisation
from homeround.workers.models import Worker


@dataclass(frozen=True)
class AccountContext(ServiceContext):
    """A transaction under the policies of `worker`, who may be disabled."""

    worker: Worker

    @property
    def actor_id(self) -> UUID:
        return self.worker.id


async def find_identity_by_email(resources: Resources, email: str) -> Identity | None:
    return await _find_identity(resources, func.find_identity_by_email(email))


async def find_identity_by_password_token(resources: Resources, token_hash: str) -> Identity | None:
    return await _find_identity(resources, func.find_identity_by_password_token(token_hash))


@asynccontextmanager
async def open_account_context(
    resources: Resources, identity: Identity
) -> AsyncIterator[AccountContext]:
    statement = (
        select(Worker, Organisation)
        .join(Organisation, Organisation.id == Worker.org_id)
        .where(Worker.id == identity.worker_id)
    )
    async with resources.database.begin_transaction(identity) as session:
        row = (await session.execute(statement)).one_or_none()
        if row is None:
            raise InvalidTokenError("The token's worker does not exist")
        yield AccountContext(session, identity.now, row.Organisation, row.Worker)


async def _find_identity(resources: Resources, lookup: Function[object]) -> Identity | None:
    async with resources.database.begin_transaction(None) as session:
        result = await session.execute(select(lookup.table_valued("org_id", "worker_id")))
        row = result.one_or_none()
    return Identity(row.org_id, row.worker_id, resources.clock.get_time()) if row else None
