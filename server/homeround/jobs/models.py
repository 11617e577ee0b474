from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import Base


class PeriodicJobRun(Base):
    """The last successful run of each periodic job."""

    __tablename__ = "periodic_job_run"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
