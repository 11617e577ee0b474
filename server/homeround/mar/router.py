from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from homeround.auth.dependencies import WorkerContext
from homeround.core.local_time import get_local_date
from homeround.mar.schemas import MarChart
from homeround.mar.service import read_mar_chart

MONTH_PATTERN = r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$"

router = APIRouter(tags=["mar"])


@router.get("/service-users/{service_user_id}/mar")
async def get_mar_chart(
    context: WorkerContext,
    service_user_id: UUID,
    month: Annotated[str | None, Query(pattern=MONTH_PATTERN)] = None,
) -> MarChart:
    """Return the chart for `month` (YYYY-MM), by default the current one."""
    today = get_local_date(context.now, context.zone)
    month_date = date.fromisoformat(f"{month}-01") if month else today
    return await read_mar_chart(context, service_user_id, month_date)
