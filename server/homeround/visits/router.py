from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from homeround.auth.dependencies import WorkerContext
from homeround.core.fields import CalendarDate
from homeround.core.local_time import get_local_date
from homeround.core.schemas import ItemList
from homeround.queued_actions.dependencies import Processor, RawBody, document_body
from homeround.visits.admin_router import router as admin_router
from homeround.visits.check_in import CHECK_IN_ACTION, NO_ACCESS_ACTION
from homeround.visits.check_out import CHECK_OUT_ACTION
from homeround.visits.queries import list_day_visits, load_own_visit
from homeround.visits.schemas import CheckInRequest, CheckOutRequest, NoAccessRequest, VisitResponse

router = APIRouter(tags=["visits"])


@router.get("/visits")
async def list_visits(
    context: WorkerContext,
    date: Annotated[CalendarDate | None, Query(description="Defaults to today.")] = None,
    queued_action_count: Annotated[int, Header(alias="X-Queued-Action-Count", ge=0)] = 0,
) -> ItemList[VisitResponse]:
    local_date = date or get_local_date(context.now, context.zone)
    visits = await list_day_visits(context, local_date, is_queue_empty=queued_action_count == 0)
    return ItemList[VisitResponse](items=visits)


@router.get("/visits/{visit_id}")
async def get_visit(context: WorkerContext, visit_id: UUID) -> VisitResponse:
    return await load_own_visit(context, visit_id)


@router.post("/visits/{visit_id}/check-in", response_model=VisitResponse)
async def submit_check_in(
    processor: Processor, visit_id: UUID, body: Annotated[RawBody, document_body(CheckInRequest)]
) -> Response:
    return await processor.process_action(CHECK_IN_ACTION, body, visit_id=visit_id)


@router.post("/visits/{visit_id}/check-out", response_model=VisitResponse)
async def submit_check_out(
    processor: Processor, visit_id: UUID, body: Annotated[RawBody, document_body(CheckOutRequest)]
) -> Response:
    return await processor.process_action(CHECK_OUT_ACTION, body, visit_id=visit_id)


@router.post("/visits/{visit_id}/no-access", response_model=VisitResponse)
async def submit_no_access(
    processor: Processor, visit_id: UUID, body: Annotated[RawBody, document_body(NoAccessRequest)]
) -> Response:
    return await processor.process_action(NO_ACCESS_ACTION, body, visit_id=visit_id)


router.include_router(admin_router)
