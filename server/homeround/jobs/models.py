from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import Base, OrganisationEntity, VisitId, WorkerId


class PeriodicJobRun(Base):
    """The last successful run of each periodic job."""

    __tablename__ = "periodic_job_run"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]


class HandledDeadline(OrganisationEntity):
    """Makes a job act once on a visit's deadline, and again if it is moved or reassigned."""

    __tablename__ = "handled_deadline"
    __table_args__ = (
        UniqueConstraint(
            "visit_id", "name", "planned_time", "worker_id", postgresql_nulls_not_distinct=True
        ),
    )

    visit_id: Mapped[VisitId]
    name: Mapped[str]
    planned_time: Mapped[datetime]
    worker_id: Mapped[WorkerId | None]
