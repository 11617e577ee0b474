from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.database.types import Encrypted
from homeround.late_entries.models import LateEntryColumns


class Note(OrganisationEntity, LateEntryColumns):
    __tablename__ = "note"
    __table_args__ = (Index(None, "service_user_id", "occurred_at"),)

    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId]
    author_id: Mapped[WorkerId]
    body: Mapped[str] = mapped_column(Encrypted)
    is_concern: Mapped[bool] = mapped_column(default=False)
    occurred_at: Mapped[datetime]
    created_at: Mapped[datetime]
