from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from homeround.auth.dependencies import CoordinatorContext
from homeround.follow_ups import admin_service
from homeround.follow_ups.schemas import (
    FollowUpPage,
    FollowUpQuery,
    FollowUpResolution,
    FollowUpResponse,
)

router = APIRouter(prefix="/admin/follow-ups", tags=["follow_ups"])


@router.get("")
async def list_follow_ups(
    query: Annotated[FollowUpQuery, Query()], context: CoordinatorContext
) -> FollowUpPage:
    return await admin_service.list_follow_ups(context, query)


@router.post("/{follow_up_id}/resolve")
async def resolve_follow_up(
    follow_up_id: UUID, body: FollowUpResolution, context: CoordinatorContext
) -> FollowUpResponse:
    return await admin_service.resolve_follow_up(context, follow_up_id, body)
