from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from homeround.core.fields import Reason
from homeround.core.pagination import PageQuery
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.enums import ActionType, TimeMark
from homeround.queued_actions.submission import ActionFields
from homeround.rejected_actions.enums import ReviewStatus
from homeround.visits.enums import VisitStatus

MAX_DECIDED_ACTION_COUNT = 500


class RejectedActionQuery(PageQuery):
    status: ReviewStatus | Literal["all"] = ReviewStatus.PENDING
    visit_id: UUID | None = None
    worker_id: UUID | None = None


class AcceptActionsRequest(RequestModel):
    ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_DECIDED_ACTION_COUNT)]


class DismissActionsRequest(AcceptActionsRequest):
    reason: Reason


class RejectedActionResponse(ResponseModel):
    id: UUID
    client_id: UUID
    action_type: ActionType
    payload: ActionFields
    error_code: str
    can_accept: bool = Field(
        default=False, description="False if the payload is invalid or names no known visit."
    )
    worker_id: UUID
    worker_name: str
    visit_id: UUID | None
    visit_status: VisitStatus | None
    planned_start: datetime | None
    planned_end: datetime | None
    service_user_id: UUID | None
    service_user_name: str | None
    task_title: str | None
    medication_name: str | None
    medication_dose: str | None
    device_at: datetime | None
    occurred_at: datetime
    recorded_at: datetime
    time_marks: list[TimeMark]
    status: ReviewStatus
    decided_by_name: str | None
    decided_at: datetime | None
    dismissal_reason: str | None
