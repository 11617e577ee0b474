import hashlib
import secrets
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, Versioned
from homeround.database.types import Encrypted


def generate_qr_token() -> str:
    return secrets.token_urlsafe(24)


class ServiceUser(OrganisationEntity, Versioned):
    __tablename__ = "service_user"
    __table_args__ = (Index(None, "org_id", "full_name"),)

    full_name: Mapped[str]
    date_of_birth: Mapped[date | None]
    address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    care_needs: Mapped[str | None] = mapped_column(Encrypted)
    access_notes: Mapped[str | None] = mapped_column(Encrypted)
    allergies: Mapped[str | None]
    gp_practice: Mapped[str | None]
    resuscitation_status: Mapped[str | None]
    contacts: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    qr_token: Mapped[str] = mapped_column(default=generate_qr_token)
    active: Mapped[bool] = mapped_column(default=True)
    care_ended_at: Mapped[datetime | None]
    care_end_reason: Mapped[str | None]

    @property
    def qr_token_hash(self) -> str:
        return hashlib.sha256(self.qr_token.encode()).hexdigest()


class Absence(OrganisationEntity, Versioned):
    """A period, such as a hospital stay, in which a service user has no visits or doses."""

    __tablename__ = "absence"

    service_user_id: Mapped[ServiceUserId] = mapped_column(index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime | None]
    reason: Mapped[str]
    # The visits to reinstate if the absence ends early.
    cancelled_visit_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    @property
    def is_withdrawn(self) -> bool:
        return self.ends_at == self.starts_at
