from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import conv

from homeround.database.base import (
    OrganisationEntity,
    ServiceUserId,
    Versioned,
    VisitId,
    WorkerId,
)
from homeround.late_entries.models import LateEntryColumns
from homeround.visits.enums import CheckMethod, MissedReason, VisitStatus

# Resets the columns that only a missed or cancelled visit has.
OPEN_VISIT_VALUES = dict.fromkeys(["missed_reason", "cancel_reason", "closed_at", "frozen_doses"])


class Visit(OrganisationEntity, Versioned, LateEntryColumns):
    __tablename__ = "visit"
    __table_args__ = (
        UniqueConstraint("schedule_id", "schedule_date"),
        # The upper bound lets overlap queries use a range on `planned_start`.
        CheckConstraint(
            "planned_end > planned_start AND planned_end - planned_start <= interval '25 hours'",
            name=conv("ck_visit_duration"),
        ),
        # Covers `list_assigned_service_user_ids()`, which row-level policies call.
        Index(None, "worker_id", "planned_start", postgresql_include=["service_user_id", "status"]),
        Index(None, "service_user_id", "planned_start"),
        Index(None, "org_id", "planned_start"),
        Index("ix_visit_in_progress", "worker_id", postgresql_where=text("status = 'in_progress'")),
        Index(
            "ix_visit_open",
            "planned_start",
            postgresql_where=text("status IN ('scheduled', 'in_progress')"),
        ),
    )

    service_user_id: Mapped[ServiceUserId]
    worker_id: Mapped[WorkerId | None]
    schedule_id: Mapped[UUID | None] = mapped_column(ForeignKey("care_schedule.id"))
    schedule_date: Mapped[date | None]
    # An edited visit no longer follows changes to its schedule.
    is_edited: Mapped[bool] = mapped_column(default=False)
    planned_start: Mapped[datetime]
    planned_end: Mapped[datetime]
    status: Mapped[VisitStatus] = mapped_column(default=VisitStatus.SCHEDULED)
    missed_reason: Mapped[MissedReason | None]
    cancel_reason: Mapped[str | None]
    is_primary_medication_visit: Mapped[bool] = mapped_column(default=False)
    frozen_doses: Mapped[list[Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime] = mapped_column(
        default=func.get_request_time(), onupdate=func.get_request_time(), server_default=func.now()
    )
    closed_at: Mapped[datetime | None]

    check_in_at: Mapped[datetime | None]
    check_in_device_at: Mapped[datetime | None]
    check_in_recorded_at: Mapped[datetime | None]
    check_in_time_marks: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    check_in_method: Mapped[CheckMethod | None]
    check_in_lat: Mapped[float | None]
    check_in_lng: Mapped[float | None]
    check_in_accuracy_m: Mapped[float | None]
    check_in_distance_m: Mapped[int | None]
    check_in_reason: Mapped[str | None]

    check_out_at: Mapped[datetime | None]
    check_out_device_at: Mapped[datetime | None]
    check_out_recorded_at: Mapped[datetime | None]
    check_out_time_marks: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    check_out_method: Mapped[CheckMethod | None]
    check_out_lat: Mapped[float | None]
    check_out_lng: Mapped[float | None]
    check_out_accuracy_m: Mapped[float | None]
    check_out_distance_m: Mapped[int | None]
    check_out_reason: Mapped[str | None]

    @property
    def is_cancelled(self) -> bool:
        return self.status == VisitStatus.CANCELLED

    @property
    def is_started(self) -> bool:
        return self.status in (VisitStatus.IN_PROGRESS, VisitStatus.COMPLETED)

    @property
    def is_attended(self) -> bool:
        """Whether the visit holds a record of its worker's arrival."""
        return (
            self.is_started
            or self.check_in_at is not None
            or self.missed_reason == MissedReason.NO_ACCESS
        )


class VisitRelease(OrganisationEntity):
    """Records that a worker held a visit at these times until it was reassigned or moved."""

    __tablename__ = "visit_release"
    __table_args__ = (Index(None, "service_user_id", "planned_end"),)

    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId]
    worker_id: Mapped[WorkerId]
    planned_start: Mapped[datetime]
    planned_end: Mapped[datetime]
    released_at: Mapped[datetime]
