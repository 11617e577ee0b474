from fastapi import APIRouter

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.fields import CalendarDate
from homeround.daily_schedule.preview import preview_changes
from homeround.daily_schedule.schemas import ChangePreview, DailySchedule, PreviewChangesRequest
from homeround.daily_schedule.service import load_daily_schedule

router = APIRouter(prefix="/admin/daily-schedule", tags=["daily_schedule"])


@router.get("")
async def get_daily_schedule(context: CoordinatorContext, date: CalendarDate) -> DailySchedule:
    return await load_daily_schedule(context, date)


@router.post("/preview")
async def preview_visit_changes(
    context: CoordinatorContext, body: PreviewChangesRequest
) -> ChangePreview:
    """List the consequences of adding, moving, reassigning or cancelling visits. Saves nothing."""
    return await preview_changes(context, body.visits)
