from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.alerts.enums import AlertType
from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.database.types import Encrypted


class Alert(OrganisationEntity):
    __tablename__ = "alert"
    __table_args__ = (
        Index(None, "worker_id", "created_at", "id"),
        Index("ix_alert_unread", "org_id", "worker_id", postgresql_where=text("read_at IS NULL")),
    )

    worker_id: Mapped[WorkerId]
    type: Mapped[AlertType]
    title: Mapped[str] = mapped_column(Encrypted)
    body: Mapped[str] = mapped_column(Encrypted)
    visit_id: Mapped[VisitId | None] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId | None]
    # The service users besides `service_user_id` that `body` names, for export and erasure.
    other_service_user_ids: Mapped[list[UUID]] = mapped_column(
        ARRAY(Uuid), default=list, server_default="{}"
    )
    read_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
