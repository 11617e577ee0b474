from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from homeround.administrations.enums import Outcome
from homeround.administrations.schemas import UnitCount
from homeround.core.fields import Instant, LongTextOrEmpty, Reason
from homeround.core.schemas import RequestModel, ResponseModel, VersionedRequest
from homeround.late_entries.enums import LateEntryKind
from homeround.notes.schemas import NoteContent
from homeround.tasks.enums import TaskStatus
from homeround.tasks.schemas import TaskOutcome

MAX_ENTRY_COUNT = 200


class LateAdministration(RequestModel):
    medication_id: UUID
    due_at: Instant | None = None
    outcome: Outcome
    reason: LongTextOrEmpty | None = None
    flagged: bool = False
    unit_count: UnitCount | None = None
    occurred_at: Instant | None = Field(
        default=None, description="Defaults to the instant of the visit that is nearest `due_at`."
    )


class LateTask(TaskOutcome):
    task_id: UUID


class LateEntryRequest(VersionedRequest):
    """Completes a visit from a paper record, or adds entries to a completed one."""

    visit_id: UUID
    worker_id: UUID = Field(description="The worker who gave the care.")
    reason: Reason
    check_in_at: Instant | None = Field(
        default=None, description="Required if the visit has no check-in, and refused if it has."
    )
    check_out_at: Instant | None = Field(
        default=None, description="Null if unknown. Refused if the visit has a check-out."
    )
    administrations: list[LateAdministration] = Field(
        default_factory=list, max_length=MAX_ENTRY_COUNT
    )
    tasks: list[LateTask] = Field(default_factory=list, max_length=MAX_ENTRY_COUNT)
    note: NoteContent | None = None


class TimeCorrectionRequest(VersionedRequest):
    """A time that is null stays as it is."""

    visit_id: UUID
    check_in_at: Instant | None = None
    check_out_at: Instant | None = None
    reason: Reason


class TaskCorrectionRequest(VersionedRequest):
    """`expected_version` is that of the task's visit."""

    task_id: UUID
    status: Literal[TaskStatus.DONE, TaskStatus.NOT_DONE]
    reason: Reason


class LateEntryResponse(ResponseModel):
    id: UUID
    kind: LateEntryKind
    visit_id: UUID
    planned_start: datetime
    planned_end: datetime
    service_user_id: UUID
    service_user_name: str
    worker_id: UUID
    worker_name: str
    entered_by: UUID
    entered_by_name: str
    reason: str
    created_at: datetime
