from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.administrations.enums import Outcome
from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.late_entries.models import LateEntryColumns


class Administration(OrganisationEntity, LateEntryColumns):
    """One record of a dose. A unique constraint per dose would hide a real double dose."""

    __tablename__ = "med_administration"
    __table_args__ = (
        Index(None, "service_user_id", "due_at"),
        Index(None, "service_user_id", "occurred_at"),
        Index(None, "medication_id", "occurred_at"),
    )

    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId]
    medication_id: Mapped[UUID] = mapped_column(ForeignKey("medication.id"))
    due_at: Mapped[datetime | None]
    outcome: Mapped[Outcome]
    reason: Mapped[str | None]
    unit_count: Mapped[float | None]
    flagged: Mapped[bool] = mapped_column(default=False)
    flag_causes: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    superseded_administration_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("med_administration.id"), unique=True
    )
    is_voided: Mapped[bool] = mapped_column(default=False)
    device_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    recorded_by: Mapped[WorkerId]
    # Orders rows that have the same `occurred_at`, such as a record and its corrections.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
