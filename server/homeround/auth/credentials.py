"""Rate-limited password checks."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.auth.models import AuthUser
from homeround.auth.passwords import verify_password
from homeround.auth.rate_limits import CLIENT_FAILURE_LIMITER, EMAIL_FAILURE_LIMITER
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.workers.models import Worker


async def lock_password_hash(session: AsyncSession, worker: Worker) -> str | None:
    """Return the hash, and block password changes until the transaction ends."""
    statement = select(AuthUser.password_hash).where(AuthUser.id == worker.auth_user_id)
    return await session.scalar(statement.with_for_update(key_share=True))


async def check_failure_limits(
    session: AsyncSession, email: str, client_address: str, now: datetime
) -> None:
    await CLIENT_FAILURE_LIMITER.check_limit(session, (email, client_address), now)
    await EMAIL_FAILURE_LIMITER.check_limit(session, (email,), now)


async def check_password(
    resources: Resources, email: str, client_address: str, password: str, password_hash: str | None
) -> bool:
    """Call outside any transaction: a check can wait seconds for a hashing thread."""
    is_match = await verify_password(password, password_hash)
    if not is_match:
        # The client's limit raises first, so one client cannot exhaust the limit of `email`.
        await CLIENT_FAILURE_LIMITER.record_attempt(resources, (email, client_address))
        await EMAIL_FAILURE_LIMITER.record_attempt(resources, (email,))
    return is_match


async def clear_client_failures(context: ServiceContext, email: str, client_address: str) -> None:
    """Call after a correct password. Raises if concurrent failures have reached a limit."""
    await check_failure_limits(context.session, email, client_address, context.now)
    await CLIENT_FAILURE_LIMITER.reset_count(context.session, (email, client_address))


async def clear_all_failures(session: AsyncSession, email: str) -> None:
    await CLIENT_FAILURE_LIMITER.reset_counts_by_prefix(session, (email,))
    await EMAIL_FAILURE_LIMITER.reset_count(session, (email,))
