from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homeround.core.fields import Instant
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.doses.schemas import UnallocatedDose
from homeround.visits.admin_schemas import MAX_BULK_CHANGE_COUNT, WorkerSyncStatus
from homeround.visits.enums import MissedReason, VisitStatus


class DailyScheduleVisit(ResponseModel):
    id: UUID
    version: int
    worker_id: UUID | None
    service_user_id: UUID
    service_user_name: str
    planned_start: datetime
    planned_end: datetime
    status: VisitStatus
    missed_reason: MissedReason | None
    check_in_at: datetime | None
    check_out_at: datetime | None
    is_late_entry: bool


class DailySchedule(ResponseModel):
    date: date
    workers: list[WorkerSyncStatus] = Field(
        description="Active workers, and disabled ones with a visit on this date."
    )
    visits: list[DailyScheduleVisit]


class ProposedVisit(RequestModel):
    """A visit as it would be after a change."""

    visit_id: UUID | None = Field(default=None, description="Null for a new visit.")
    service_user_id: UUID
    worker_id: UUID | None
    planned_start: Instant
    planned_end: Instant
    is_cancelled: bool = False


class PreviewChangesRequest(RequestModel):
    visits: Annotated[list[ProposedVisit], Field(max_length=MAX_BULK_CHANGE_COUNT)]


class VisitSlot(ResponseModel):
    visit_id: UUID | None
    worker_id: UUID
    service_user_name: str
    planned_start: datetime
    planned_end: datetime


class WorkerOverlap(ResponseModel):
    """A proposed visit that would overlap another visit of the same worker."""

    worker_name: str
    visit: VisitSlot
    other_visit: VisitSlot


class ChangePreview(ResponseModel):
    overlaps: list[WorkerOverlap]
    unallocated_doses: list[UnallocatedDose]
    unsynced_workers: list[WorkerSyncStatus] = Field(
        description="Affected workers whose device has not synced recently."
    )
