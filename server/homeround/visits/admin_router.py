from uuid import UUID

from fastapi import APIRouter

from homeround.auth.dependencies import CoordinatorContext
from homeround.visits import admin_service
from homeround.visits.admin_schemas import (
    CancelVisitRequest,
    CreateVisitRequest,
    ReassignVisitsRequest,
    UpdateVisitRequest,
    VisitRecord,
)
from homeround.visits.record import load_visit_record

router = APIRouter(prefix="/admin/visits")


@router.post("", status_code=201)
async def create_visit(context: CoordinatorContext, body: CreateVisitRequest) -> VisitRecord:
    visit = await admin_service.create_visit(context, body)
    return await load_visit_record(context, visit.id)


@router.post("/reassign", status_code=204)
async def reassign_visits(context: CoordinatorContext, body: ReassignVisitsRequest) -> None:
    await admin_service.reassign_visits(context, body.assignments)


@router.get("/{visit_id}")
async def get_visit_record(context: CoordinatorContext, visit_id: UUID) -> VisitRecord:
    return await load_visit_record(context, visit_id)


@router.patch("/{visit_id}")
async def update_visit(
    context: CoordinatorContext, visit_id: UUID, body: UpdateVisitRequest
) -> VisitRecord:
    await admin_service.update_visit(context, visit_id, body)
    return await load_visit_record(context, visit_id)


@router.post("/{visit_id}/cancel")
async def cancel_visit(
    context: CoordinatorContext, visit_id: UUID, body: CancelVisitRequest
) -> VisitRecord:
    await admin_service.cancel_single_visit(context, visit_id, body)
    return await load_visit_record(context, visit_id)
