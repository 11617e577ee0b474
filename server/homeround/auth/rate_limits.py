"""Fixed-window counters. They are rows, so all API processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.auth.errors import RateLimitedError
from homeround.auth.models import RateLimit
from homeround.core.dependencies import Resources

RATE_LIMIT_WINDOW = timedelta(minutes=15)

RateLimitKey = tuple[str, ...]


@dataclass(frozen=True)
class RateLimiter:
    name: str
    max_attempt_count: int

    async def check_limit(self, session: AsyncSession, key: RateLimitKey, now: datetime) -> None:
        """Raise `RateLimitedError` if `key` has no attempts left."""
        statement = select(RateLimit.window_started_at).where(
            RateLimit.key_hash == self._hash_key(key),
            RateLimit.window_started_at > now - RATE_LIMIT_WINDOW,
            RateLimit.attempt_count >= self.max_attempt_count,
        )
        window_started_at = await session.scalar(statement)
        if window_started_at is not None:
            raise self._build_error(window_started_at, now)

    async def record_attempt(self, resources: Resources, key: RateLimitKey) -> None:
        """Count one attempt, and raise `RateLimitedError` if it exceeds the limit.

        This commits its own transaction, so that the count survives the request's failure.
        """
        now = resources.clock.get_time()
        is_current = RateLimit.window_started_at > now - RATE_LIMIT_WINDOW
        statement = (
            insert(RateLimit)
            .values(key_hash=self._hash_key(key), window_started_at=now, attempt_count=1)
            .on_conflict_do_update(
                index_elements=[RateLimit.key_hash],
                set_={
                    "attempt_count": case((is_current, RateLimit.attempt_count + 1), else_=1),
                    "window_started_at": case((is_current, RateLimit.window_started_at), else_=now),
                },
            )
            .returning(RateLimit.attempt_count, RateLimit.window_started_at)
        )
        async with resources.database.begin_transaction(None) as session:
            attempt_count, window_started_at = (await session.execute(statement)).one()
        if attempt_count > self.max_attempt_count:
            raise self._build_error(window_started_at, now)

    async def reset_count(self, session: AsyncSession, key: RateLimitKey) -> None:
        await session.execute(delete(RateLimit).where(RateLimit.key_hash == self._hash_key(key)))

    async def reset_counts_by_prefix(self, session: AsyncSession, prefix: RateLimitKey) -> None:
        has_prefix = RateLimit.key_hash.startswith(self._hash_key(prefix))
        await session.execute(delete(RateLimit).where(has_prefix))

    def _hash_key(self, key: RateLimitKey) -> str:
        return ":".join(hashlib.sha256(f"{self.name}:{part}".encode()).hexdigest() for part in key)

    def _build_error(self, window_started_at: datetime, now: datetime) -> RateLimitedError:
        seconds = math.ceil((window_started_at + RATE_LIMIT_WINDOW - now).total_seconds())
        return RateLimitedError(
            f"The limit of {self.max_attempt_count} {self.name} is reached; retry in {seconds} s",
            {"retry_after_seconds": seconds},
            {"Retry-After": str(seconds)},
        )


CLIENT_FAILURE_LIMITER = RateLimiter("password failures per email and client", max_attempt_count=10)
EMAIL_FAILURE_LIMITER = RateLimiter("password failures per email", max_attempt_count=100)
RESET_REQUEST_LIMITER = RateLimiter("password reset requests", max_attempt_count=5)
