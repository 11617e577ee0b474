from uuid import UUID

from fastapi import APIRouter

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.schemas import ItemList
from homeround.daily_schedule.schemas import ChangePreview
from homeround.schedules import preview, service
from homeround.schedules.schemas import ScheduleCreate, ScheduleResponse, ScheduleUpdate

router = APIRouter(prefix="/admin/schedules", tags=["schedules"])


@router.get("")
async def list_schedules(
    context: CoordinatorContext, service_user_id: UUID | None = None
) -> ItemList[ScheduleResponse]:
    schedules = await service.list_schedules(context, service_user_id)
    return ItemList(items=[ScheduleResponse.model_validate(schedule) for schedule in schedules])


@router.post("", status_code=201)
async def create_schedule(context: CoordinatorContext, request: ScheduleCreate) -> ScheduleResponse:
    return ScheduleResponse.model_validate(await service.create_schedule(context, request))


@router.patch("/{schedule_id}")
async def update_schedule(
    context: CoordinatorContext, schedule_id: UUID, request: ScheduleUpdate
) -> ScheduleResponse:
    schedule = await service.update_schedule(context, schedule_id, request)
    return ScheduleResponse.model_validate(schedule)


@router.post("/preview")
async def preview_new_schedule(
    context: CoordinatorContext, request: ScheduleCreate
) -> ChangePreview:
    """List the consequences of creating the schedule. Nothing is stored."""
    return await preview.preview_new_schedule(context, request)


@router.post("/{schedule_id}/preview")
async def preview_schedule_update(
    context: CoordinatorContext, schedule_id: UUID, request: ScheduleUpdate
) -> ChangePreview:
    """List the consequences of the update. Nothing is stored."""
    return await preview.preview_schedule_update(context, schedule_id, request)
