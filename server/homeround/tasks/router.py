from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response

from homeround.queued_actions.dependencies import Processor, RawBody, document_body
from homeround.tasks.schemas import TaskRequest, TaskResponse
from homeround.tasks.service import TASK_ACTION

router = APIRouter(tags=["tasks"])


@router.post("/tasks/{task_id}", response_model=TaskResponse)
async def update_task(
    processor: Processor, task_id: UUID, body: Annotated[RawBody, document_body(TaskRequest)]
) -> Response:
    return await processor.process_action(TASK_ACTION, body, task_id=task_id)
