from typing import Annotated

from fastapi import APIRouter, Query

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.pagination import PageQuery
from homeround.core.schemas import Page
from homeround.late_entries import corrections, log, service
from homeround.late_entries.schemas import (
    LateEntryRequest,
    LateEntryResponse,
    TaskCorrectionRequest,
    TimeCorrectionRequest,
)
from homeround.visits.admin_schemas import VisitRecord
from homeround.visits.record import load_visit_record

router = APIRouter(prefix="/admin/late-entries", tags=["late_entries"])


@router.get("")
async def list_late_entries(
    context: CoordinatorContext, query: Annotated[PageQuery, Query()]
) -> Page[LateEntryResponse]:
    """Newest first."""
    return await log.list_late_entries(context, query)


@router.post("", status_code=201)
async def create_late_entry(context: CoordinatorContext, body: LateEntryRequest) -> VisitRecord:
    await service.create_late_entry(context, body)
    return await load_visit_record(context, body.visit_id)


@router.post("/time-corrections", status_code=201)
async def correct_visit_times(
    context: CoordinatorContext, body: TimeCorrectionRequest
) -> VisitRecord:
    visit = await corrections.correct_visit_times(context, body)
    return await load_visit_record(context, visit.id)


@router.post("/task-corrections", status_code=201)
async def correct_task_outcome(
    context: CoordinatorContext, body: TaskCorrectionRequest
) -> VisitRecord:
    visit = await corrections.correct_task_outcome(context, body)
    return await load_visit_record(context, visit.id)
