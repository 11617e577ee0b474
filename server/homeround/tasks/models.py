from datetime import datetime

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId, VisitId, WorkerId
from homeround.late_entries.models import LateEntryColumns
from homeround.tasks.enums import TaskStatus


class Task(OrganisationEntity, LateEntryColumns):
    __tablename__ = "task"

    visit_id: Mapped[VisitId] = mapped_column(index=True)
    service_user_id: Mapped[ServiceUserId]
    position: Mapped[int]
    title: Mapped[str]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    reason: Mapped[str | None]
    completed_by: Mapped[WorkerId | None]
    completed_at: Mapped[datetime | None]
    recorded_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    # A removed task keeps its row, because an offline device may still report it.
    is_removed: Mapped[bool] = mapped_column(default=False, server_default=false())
