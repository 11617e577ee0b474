from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from homeround.core.fields import MIN_REASON_LENGTH, LongTextOrEmpty, ShortText
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.schemas import LateEntryMark, QueuedActionRequest
from homeround.tasks.enums import TaskStatus

MAX_TASK_COUNT = 50

TaskTitles = Annotated[list[ShortText], Field(max_length=MAX_TASK_COUNT)]


class TaskOutcome(RequestModel):
    status: TaskStatus = Field(description="`open` withdraws an earlier outcome.")
    reason: LongTextOrEmpty | None = None

    @model_validator(mode="after")
    def validate_reason(self) -> Self:
        if self.status == TaskStatus.NOT_DONE and len(self.reason or "") < MIN_REASON_LENGTH:
            raise ValueError(
                f"reason must have at least {MIN_REASON_LENGTH} characters for status not_done"
            )
        return self


class TaskRequest(QueuedActionRequest, TaskOutcome):
    pass


class TaskResponse(ResponseModel):
    id: UUID
    visit_id: UUID
    title: str
    status: TaskStatus
    reason: str | None
    completed_by: UUID | None
    completed_at: datetime | None
    recorded_at: datetime | None
    late_entry: LateEntryMark | None = None
