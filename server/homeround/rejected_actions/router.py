from typing import Annotated

from fastapi import APIRouter, Query

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.schemas import Page
from homeround.rejected_actions import queries, review
from homeround.rejected_actions.schemas import (
    AcceptActionsRequest,
    DismissActionsRequest,
    RejectedActionQuery,
    RejectedActionResponse,
)

router = APIRouter(prefix="/admin/rejected-actions")


@router.get("")
async def list_rejected_actions(
    context: CoordinatorContext, query: Annotated[RejectedActionQuery, Query()]
) -> Page[RejectedActionResponse]:
    """In order of upload."""
    return await queries.list_rejected_actions(context, query)


@router.post("/accept", status_code=204)
async def accept_rejected_actions(context: CoordinatorContext, body: AcceptActionsRequest) -> None:
    await review.accept_actions(context, body.ids)


@router.post("/dismiss", status_code=204)
async def dismiss_rejected_actions(
    context: CoordinatorContext, body: DismissActionsRequest
) -> None:
    await review.dismiss_actions(context, body.ids, body.reason)
