from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.verifications.enums import UnableCause, VerificationStatus

IS_PENDING = text("status = 'pending'")


class PillVerification(OrganisationEntity):
    """One pair of pack photos and its result. A retake is a new row, and the newest one shows."""

    __tablename__ = "pill_verification"
    __table_args__ = (
        Index(None, "administration_id", "created_at"),
        Index(None, "created_at", postgresql_where=IS_PENDING),
    )

    administration_id: Mapped[UUID] = mapped_column(ForeignKey("med_administration.id"))
    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId] = mapped_column(index=True)
    before_image_ref: Mapped[str]
    after_image_ref: Mapped[str]
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    unable_cause: Mapped[UnableCause | None]
    ai_summary: Mapped[str] = mapped_column(default="")
    emptied_pockets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    created_at: Mapped[datetime]
    created_by: Mapped[WorkerId]
    checked_at: Mapped[datetime | None]
    lease_expires_at: Mapped[datetime]
