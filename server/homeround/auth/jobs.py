from sqlalchemy import delete, select

from homeround.auth.models import AuthSession, PasswordToken, RateLimit
from homeround.auth.rate_limits import RATE_LIMIT_WINDOW
from homeround.auth.rules import DISABLED_SUBMISSION_PERIOD
from homeround.core.dependencies import Resources
from homeround.workers.models import Worker


async def purge_expired_credentials(resources: Resources) -> None:
    """Delete the sessions, password tokens and rate limit counters that can have no effect."""
    now = resources.clock.get_time()
    cutoff = now - DISABLED_SUBMISSION_PERIOD
    recently_disabled_ids = select(Worker.id).where(Worker.disabled_at >= cutoff)
    statements = (
        delete(AuthSession).where(
            AuthSession.last_activity_at < cutoff,
            AuthSession.worker_id.not_in(recently_disabled_ids),
        ),
        delete(PasswordToken).where(PasswordToken.expires_at <= now),
        delete(RateLimit).where(RateLimit.window_started_at <= now - RATE_LIMIT_WINDOW),
    )
    async with resources.database.begin_transaction(None) as session:
        for statement in statements:
            await session.execute(statement)
