"""Connections and transactions that run under row-level security."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url, text
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Session, SessionTransaction

from homeround.database.types import register_cipher
from homeround.settings import Settings

POOL_TIMEOUT_SECONDS = 30
SET_IDENTITY = text(
    "SELECT set_config('homeround.org_id', :org_id, true),"
    " set_config('homeround.worker_id', :worker_id, true),"
    " set_config('homeround.now', :now, true)"
)


class DatabaseRole(StrEnum):
    REQUEST = "homeround_request"
    JOB = "homeround_job"


@dataclass(frozen=True)
class Identity:
    """The values that row-level policies read. Jobs have no `worker_id`."""

    org_id: UUID
    worker_id: UUID | None
    now: datetime


class IdentifiedSession(Session):
    """A session that applies `info["identity"]` to each transaction that it begins."""


@event.listens_for(IdentifiedSession, "after_begin")
def _set_identity(
    session: Session, transaction: SessionTransaction, connection: Connection
) -> None:
    identity: Identity | None = session.info["identity"]
    if identity is not None and not transaction.nested:
        parameters = {
            "org_id": str(identity.org_id),
            "worker_id": str(identity.worker_id or ""),
            "now": identity.now.isoformat(),
        }
        connection.execute(SET_IDENTITY, parameters)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_owner_engine(settings: Settings) -> Engine:
    """Return a synchronous engine that bypasses row-level security, for maintenance commands."""
    engine = create_engine(
        build_engine_url(settings.database_url),
        connect_args={"options": "-c timezone=UTC"},
        hide_parameters=True,
    )
    register_cipher(engine, settings.create_cipher())
    return engine


class Database:
    """A pool of connections that have assumed `role`."""

    def __init__(self, settings: Settings, role: DatabaseRole) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            connect_args={"options": f"-c role={role} -c jit=off -c timezone=UTC"},
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_pre_ping=True,
            hide_parameters=True,
        )
        register_cipher(self.engine.sync_engine, settings.create_cipher())
        self._create_session = async_sessionmaker(
            self.engine, sync_session_class=IdentifiedSession, expire_on_commit=False
        )
        self._free_connections = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def begin_transaction(self, identity: Identity | None) -> AsyncIterator[AsyncSession]:
        """Commit on exit, or roll back on an exception.

        With no `identity`, the request role reads no organisation's rows and the job role reads
        all. Do not nest calls: a request that holds two connections can exhaust the pool.
        """
        async with (
            self._reserve_connection(),
            self._create_session(info={"identity": identity}) as session,
        ):
            yield session
            await session.commit()

    @asynccontextmanager
    async def _reserve_connection(self) -> AsyncIterator[None]:
        """Wait in arrival order. In the pool's own queue, new callers can starve waiting ones."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._free_connections.acquire()
        except TimeoutError:
            message = f"No connection was free within {POOL_TIMEOUT_SECONDS} s"
            raise PoolTimeoutError(message) from None
        try:
            yield
        finally:
            self._free_connections.release()

    async def close(self) -> None:
        await self.engine.dispose()
