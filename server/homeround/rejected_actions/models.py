from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.database.types import Encrypted
from homeround.queued_actions.enums import ActionType
from homeround.rejected_actions.enums import ReviewStatus


class RejectedAction(OrganisationEntity):
    """A queued write that the server refused, held until the office accepts or dismisses it."""

    __tablename__ = "rejected_action"
    __table_args__ = (
        UniqueConstraint("worker_id", "request_hash"),
        Index(None, "org_id", "status", "sequence_number"),
        Index(None, "service_user_id", postgresql_where=text("is_reported_given")),
    )

    # The order of upload, which is the order of the device's queue.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(always=True))
    worker_id: Mapped[WorkerId]
    client_id: Mapped[UUID]
    request_hash: Mapped[str]
    action_type: Mapped[ActionType]
    visit_id: Mapped[VisitId | None] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId | None]
    payload: Mapped[dict[str, Any]] = mapped_column(Encrypted)
    error_code: Mapped[str]

    # Copied from a request that may be invalid, so these are not foreign keys.
    task_id: Mapped[UUID | None]
    medication_id: Mapped[UUID | None]
    due_at: Mapped[datetime | None]
    # An uncorrected Given from a worker who holds or held the visit.
    is_reported_given: Mapped[bool] = mapped_column(default=False)

    device_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime]
    recorded_at: Mapped[datetime]
    time_marks: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    decided_by: Mapped[WorkerId | None]
    decided_at: Mapped[datetime | None]
    dismissal_reason: Mapped[str | None] = mapped_column(Encrypted)
    # Differs from `visit_id` if another worker had attended that visit as well.
    accepted_visit_id: Mapped[VisitId | None] = mapped_column(index=True)
