"""What the route of a queued write declares."""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Header
from fastapi.responses import JSONResponse
from pydantic import BeforeValidator

from homeround.auth.dependencies import Claims
from homeround.core.dependencies import AppResources
from homeround.queued_actions.action import ActionDefinition
from homeround.queued_actions.schemas import QueuedActionRequest
from homeround.queued_actions.service import process_submission
from homeround.queued_actions.submission import Submission

RawBody = dict[str, Any]
DeviceTime = Annotated[
    str | None,
    Header(alias="X-Device-Time", description="The device's clock at sending, in ISO 8601."),
]


def document_body(request_model: type[QueuedActionRequest]) -> BeforeValidator:
    """Describe a `RawBody` as `request_model` in the OpenAPI file.

    FastAPI would discard an invalid body before the route runs, so validation happens later, where
    a failure is captured like any other rejection.
    """
    return BeforeValidator(lambda body: body, json_schema_input_type=request_model)


@dataclass(frozen=True)
class ActionProcessor:
    resources: AppResources
    claims: Claims
    device_time: DeviceTime

    async def process_action(
        self,
        definition: ActionDefinition[Any],
        body: RawBody,
        *,
        visit_id: UUID | None = None,
        task_id: UUID | None = None,
    ) -> JSONResponse:
        # Read before any wait for a connection or a lock, which would distort the clock offset.
        received_at = self.resources.clock.get_time()
        submission = Submission(
            definition.action_type, body, received_at, self.device_time, visit_id, task_id
        )
        outcome = await process_submission(self.resources, self.claims, definition, submission)
        return JSONResponse(outcome.response_body, outcome.status_code)


async def get_action_processor(
    resources: AppResources, claims: Claims, device_time: DeviceTime = None
) -> ActionProcessor:
    return ActionProcessor(resources, claims, device_time)


Processor = Annotated[ActionProcessor, Depends(get_action_processor)]
