"""Row lookups that every domain needs."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.core.errors import EditConflictError, NotFoundError
from homeround.database.base import Entity, Versioned

EntityT = TypeVar("EntityT", bound=Entity)


def _require_row(row: EntityT | None, model: type[EntityT], row_id: UUID) -> EntityT:
    if row is None:
        raise NotFoundError(f"No {model.__tablename__} with id {row_id}")
    return row


async def get_row(session: AsyncSession, model: type[EntityT], row_id: UUID) -> EntityT:
    """Raise `NotFoundError` if the row does not exist or the policies hide it."""
    return _require_row(await session.get(model, row_id), model, row_id)


async def lock_row(session: AsyncSession, model: type[EntityT], row_id: UUID) -> EntityT:
    """Like `get_row`, but reload the row and lock it until the transaction ends."""
    statement = select(model).where(model.id == row_id).with_for_update(key_share=True)
    row = await session.scalar(statement.execution_options(populate_existing=True))
    return _require_row(row, model, row_id)


async def acquire_advisory_lock(session: AsyncSession, key: UUID) -> None:
    """Wait for other transactions that locked `key`, and hold it until this one ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(key), 0))))


def check_version(row: Versioned, expected_version: int | None) -> None:
    if expected_version is not None and expected_version != row.version:
        raise EditConflictError(
            f"expected_version is {expected_version} but the row has version {row.version}",
            {"version": row.version},
        )
