from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity
from homeround.database.types import Encrypted


class OutboxMessage(OrganisationEntity):
    __tablename__ = "outbox_message"

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str] = mapped_column(Encrypted)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
