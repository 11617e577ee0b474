from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, Versioned, WorkerId
from homeround.workers.enums import Role


class Worker(OrganisationEntity, Versioned):
    __tablename__ = "worker"
    __table_args__ = (Index(None, "org_id", "role"),)

    auth_user_id: Mapped[UUID] = mapped_column(ForeignKey("auth_user.id"), unique=True)
    full_name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    phone: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)
    disabled_at: Mapped[datetime | None]
    last_synced_at: Mapped[datetime | None]


class LeaveBalance(OrganisationEntity, Versioned):
    __tablename__ = "leave_balance"
    __table_args__ = (UniqueConstraint("worker_id", "year"),)

    worker_id: Mapped[WorkerId]
    year: Mapped[int]
    entitled_days: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    taken_days: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    booked_days: Mapped[Decimal] = mapped_column(Numeric(5, 2))
