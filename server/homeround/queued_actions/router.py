from fastapi import APIRouter

from homeround.auth.sessions import open_disabled_worker_context
from homeround.core.dependencies import AppResources
from homeround.queued_actions.dependencies import DeviceTime
from homeround.queued_actions.schemas import SubmitQueuedActionsRequest
from homeround.queued_actions.service import hold_actions_for_review
from homeround.queued_actions.submission import Submission
from homeround.rejected_actions.router import router as rejected_actions_router

router = APIRouter(tags=["queued_actions"])


@router.post("/auth/submit-queued-actions", status_code=204)
async def submit_queued_actions(
    resources: AppResources, body: SubmitQueuedActionsRequest, device_time: DeviceTime = None
) -> None:
    received_at = resources.clock.get_time()
    submissions = [
        Submission(item.type, item.body, received_at, device_time, item.visit_id, item.task_id)
        for item in body.actions
    ]
    async with open_disabled_worker_context(resources, body.refresh_token) as context:
        await hold_actions_for_review(context, submissions)


router.include_router(rejected_actions_router)
