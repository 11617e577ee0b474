"""Rate-limited password checks."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.auth.models import AuthUser
from homeround.auth.passwords import verify_password
from homeround.auth.rate_limits import PASSWORD_FAILURE_LIMITER
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.workers.models import Worker


async def lock_password_hash(session: AsyncSession, worker: Worker) -> str | None:
    """Return the hash, and block password changes until the transaction ends."""
    statement = select(AuthUser.password_hash).where(AuthUser.id == worker.auth_user_id)
    return await session.scalar(statement.with_for_update(key_share=True))


async def check_password(
    resources: Resources, email: str, password: str, password_hash: str | None
) -> bool:
    """Call outside any transaction: a check can wait seconds for a hashing thread."""
    is_match = await verify_password(password, password_hash)
    if not is_match:
        await PASSWORD_FAILURE_LIMITER.record_attempt(resources, email)
    return is_match


async def clear_password_failures(context: ServiceContext, email: str) -> None:
    """Call after a correct password. Raises if concurrent failures have reached the limit."""
    await PASSWORD_FAILURE_LIMITER.check_limit(context.session, email, context.now)
    await PASSWORD_FAILURE_LIMITER.reset_count(context.session, email)
