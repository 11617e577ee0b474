from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity
from homeround.database.types import Encrypted


class AuditEvent(OrganisationEntity):
    """An append-only record. Its ids are not foreign keys, since it outlives erased rows."""

    __tablename__ = "audit_event"
    __table_args__ = (
        Index(None, "org_id", "at", "sequence_number"),
        Index(None, "service_user_id", "at"),
        Index(None, "actor_id", "at"),
        # Finds the edits of a person without reading their far more numerous access events.
        Index(
            "ix_audit_event_person_update",
            "org_id",
            postgresql_where=text("action = 'update' AND entity IN ('service_user', 'worker')"),
        ),
    )

    # Orders the events of one transaction, which share `at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(always=True))
    actor_id: Mapped[UUID | None]
    entity: Mapped[str]
    entity_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[str]
    service_user_id: Mapped[UUID | None]
    visit_id: Mapped[UUID | None] = mapped_column(index=True)
    at: Mapped[datetime]
    device_at: Mapped[datetime | None]
    occurred_at: Mapped[datetime | None]
    time_marks: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    old_values: Mapped[dict[str, Any] | None] = mapped_column(Encrypted)
    new_values: Mapped[dict[str, Any] | None] = mapped_column(Encrypted)
