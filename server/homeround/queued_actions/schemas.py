from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, model_validator

from homeround.auth.schemas import Token
from homeround.core.fields import Instant
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.enums import ActionType

# About 300 years: the widest gap between two valid instants.
MAX_CLOCK_OFFSET_MS = 10**13
MAX_SUBMITTED_ACTION_COUNT = 1000

ClockOffset = Annotated[float, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)]


class QueuedActionRequest(RequestModel):
    client_id: UUID
    device_at: Instant
    clock_offset_ms: ClockOffset | None = Field(
        default=None, description="Server time minus device time, as last known at the tap."
    )

    @model_validator(mode="before")
    @classmethod
    def omit_null_fields(cls, body: dict[str, Any]) -> dict[str, Any]:
        """Treat null as absent, so that an unset optional field never rejects a record."""
        return {name: value for name, value in body.items() if value is not None}


class SubmittedAction(RequestModel):
    type: ActionType
    visit_id: UUID | None = Field(
        default=None, description="The id in the path of a check-in, check-out or no-access."
    )
    task_id: UUID | None = Field(default=None, description="The id in the path of a task update.")
    body: dict[str, Any] = Field(description="The request body of the action's own route.")


class SubmitQueuedActionsRequest(RequestModel):
    refresh_token: Token
    actions: Annotated[list[SubmittedAction], Field(max_length=MAX_SUBMITTED_ACTION_COUNT)]


class LateEntryMark(ResponseModel):
    """Marks a record that the office entered on behalf of the worker who gave the care."""

    entered_by_name: str
    reason: str
