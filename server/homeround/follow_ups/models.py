from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, Versioned, VisitId, WorkerId
from homeround.database.types import Encrypted
from homeround.follow_ups.enums import FollowUpCause

IS_OPEN = text("resolved_at IS NULL")


class FollowUp(OrganisationEntity, Versioned):
    """One thing that the office must deal with."""

    __tablename__ = "follow_up"
    __table_args__ = (
        Index("uq_follow_up_open", "visit_id", "cause", unique=True, postgresql_where=IS_OPEN),
        Index("ix_follow_up_open", "org_id", "created_at", postgresql_where=IS_OPEN),
        Index(None, "org_id", "created_at"),
    )

    cause: Mapped[FollowUpCause]
    is_urgent: Mapped[bool] = mapped_column(default=False)
    visit_id: Mapped[VisitId | None] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId | None]
    raised_by: Mapped[WorkerId | None]
    title: Mapped[str] = mapped_column(Encrypted)
    summary: Mapped[str] = mapped_column(Encrypted)
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[WorkerId | None]
    resolution_note: Mapped[str | None] = mapped_column(Encrypted)
