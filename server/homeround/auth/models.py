from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import Base, OrganisationEntity, WorkerId


class AuthUser(OrganisationEntity):
    """A worker's credentials, kept apart from the `worker` row that colleagues can read."""

    __tablename__ = "auth_user"

    password_hash: Mapped[str | None]


class AuthSession(OrganisationEntity):
    __tablename__ = "auth_session"

    worker_id: Mapped[WorkerId] = mapped_column(index=True)
    token_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    last_activity_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class PasswordToken(OrganisationEntity):
    """A single-use invitation or password reset token."""

    __tablename__ = "password_token"

    worker_id: Mapped[WorkerId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class RateLimit(Base):
    __tablename__ = "rate_limit"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    window_started_at: Mapped[datetime]
    attempt_count: Mapped[int]
