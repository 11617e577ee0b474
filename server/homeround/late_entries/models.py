from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.late_entries.enums import LateEntryKind


class LateEntryColumns:
    """Set when an office user entered the record on behalf of its author."""

    entered_by: Mapped[WorkerId | None]
    late_entry_reason: Mapped[str | None]


class LateEntry(OrganisationEntity):
    """One occasion on which the office wrote to a visit's record on behalf of `worker_id`."""

    __tablename__ = "late_entry"
    __table_args__ = (Index(None, "org_id", "created_at", "id"),)

    kind: Mapped[LateEntryKind]
    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId]
    worker_id: Mapped[WorkerId]
    entered_by: Mapped[WorkerId]
    reason: Mapped[str]
    created_at: Mapped[datetime]
