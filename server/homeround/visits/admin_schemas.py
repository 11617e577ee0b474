from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homeround.administrations.schemas import AdministrationResponse
from homeround.core.fields import Instant, LongText
from homeround.core.omittable import Omittable
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.queued_actions.enums import TimeMark
from homeround.tasks.schemas import TaskTitles
from homeround.visits.schemas import VisitResponse
from homeround.workers.enums import Role

MAX_BULK_CHANGE_COUNT = 100


class CreateVisitRequest(RequestModel):
    service_user_id: UUID
    worker_id: UUID | None = None
    planned_start: Instant
    planned_end: Instant
    task_titles: TaskTitles = Field(default_factory=list)
    is_primary_medication_visit: bool = False


class UpdateVisitRequest(VersionedRequest):
    worker_id: UUID | None = Field(default=None, description="Null unassigns the visit.")
    planned_start: Omittable[Instant] = None
    planned_end: Omittable[Instant] = None
    task_titles: Omittable[TaskTitles] = None
    is_primary_medication_visit: Omittable[bool] = None


class CancelVisitRequest(VersionedRequest):
    reason: LongText


class VisitAssignment(VersionedRequest):
    visit_id: UUID
    worker_id: UUID | None


class ReassignVisitsRequest(RequestModel):
    assignments: Annotated[
        list[VisitAssignment], Field(min_length=1, max_length=MAX_BULK_CHANGE_COUNT)
    ]


class WorkerSyncStatus(ResponseModel):
    id: UUID
    full_name: str
    role: Role
    phone: str | None
    active: bool
    last_synced_at: datetime | None


class VisitEvidence(ResponseModel):
    closed_at: datetime | None
    check_in_device_at: datetime | None
    check_in_time_marks: list[TimeMark] | None
    check_in_accuracy_m: float | None
    check_in_reason: str | None
    check_out_device_at: datetime | None
    check_out_time_marks: list[TimeMark] | None
    check_out_accuracy_m: float | None
    check_out_reason: str | None


class VisitRecord(VisitResponse, VisitEvidence):
    """The office's view of a visit."""

    worker: WorkerSyncStatus | None
    administrations: list[AdministrationResponse] = Field(
        description="Every record made at this visit, oldest first, corrected ones included."
    )
