from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from homeround.core.fields import (
    MIN_REASON_LENGTH,
    Latitude,
    Longitude,
    LongText,
    LongTextOrEmpty,
)
from homeround.core.schemas import ResponseModel
from homeround.doses.schemas import VisitDoses
from homeround.notes.schemas import NoteResponse
from homeround.queued_actions.schemas import LateEntryMark, QueuedActionRequest
from homeround.service_users.schemas import ServiceUserSummary
from homeround.tasks.schemas import TaskResponse
from homeround.visits.enums import CheckMethod, MissedReason, VisitStatus


class CheckInRequest(QueuedActionRequest):
    method: CheckMethod
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: Annotated[float, Field(ge=0)] | None = None
    qr_payload: LongTextOrEmpty | None = None
    reason: LongTextOrEmpty | None = None

    @model_validator(mode="after")
    def validate_evidence(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        if self.method == CheckMethod.GPS and (self.lat is None or self.accuracy_m is None):
            raise ValueError("method gps requires lat, lng and accuracy_m")
        if self.method == CheckMethod.QR and not self.qr_payload:
            raise ValueError("method qr requires qr_payload")
        if self.method == CheckMethod.MANUAL and len(self.reason or "") < MIN_REASON_LENGTH:
            raise ValueError(
                f"method manual requires a reason of at least {MIN_REASON_LENGTH} characters"
            )
        return self


class CheckOutRequest(CheckInRequest):
    checklist_version: str | None = None


class NoAccessRequest(QueuedActionRequest):
    reason: LongText = Field(description="Stored as a note whose id is `client_id`.")


class VisitSchedule(ResponseModel):
    description: str
    notes: str | None


class OverlappingVisit(ResponseModel):
    """Another worker's visit to the same service user at the same time."""

    id: UUID
    worker_id: UUID | None
    worker_name: str | None


class VisitResponse(VisitDoses):
    """All that a device needs to show and complete one visit offline."""

    id: UUID
    version: int
    schedule_id: UUID | None
    service_user_id: UUID
    worker_id: UUID | None
    planned_start: datetime
    planned_end: datetime
    status: VisitStatus
    missed_reason: MissedReason | None
    cancel_reason: str | None
    is_primary_medication_visit: bool
    updated_at: datetime
    late_entry: LateEntryMark | None

    check_in_at: datetime | None
    check_in_recorded_at: datetime | None
    check_in_method: CheckMethod | None
    check_in_lat: float | None
    check_in_lng: float | None
    check_in_distance_m: int | None
    check_out_at: datetime | None
    check_out_recorded_at: datetime | None
    check_out_method: CheckMethod | None
    check_out_lat: float | None
    check_out_lng: float | None
    check_out_distance_m: int | None

    service_user: ServiceUserSummary
    schedule: VisitSchedule | None
    overlapping_visits: list[OverlappingVisit]
    last_note: NoteResponse | None = Field(description="The latest note of an earlier visit.")
    tasks: list[TaskResponse]
    notes: list[NoteResponse] = Field(description="Oldest first.")
    checklist_version: str = Field(default="", description="Opaque; echoed by the check-out.")
