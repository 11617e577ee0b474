from datetime import date, time

from sqlalchemy import Integer, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, Versioned, WorkerId


class CareSchedule(OrganisationEntity, Versioned):
    __tablename__ = "care_schedule"

    service_user_id: Mapped[ServiceUserId] = mapped_column(index=True)
    description: Mapped[str]
    notes: Mapped[str | None]
    days_of_week: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    start_time: Mapped[time]
    duration_min: Mapped[int]
    default_worker_id: Mapped[WorkerId | None]
    task_titles: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_primary_medication_visit: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
    # The last local date for which visits have been generated.
    generated_until: Mapped[date | None]
