from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Response

from homeround.administrations import admin_corrections
from homeround.administrations.schemas import (
    AdminCorrectionRequest,
    AdministrationRequest,
    AdministrationResponse,
)
from homeround.administrations.service import ADMINISTRATION_ACTION
from homeround.auth.dependencies import CoordinatorContext
from homeround.queued_actions.dependencies import Processor, RawBody, document_body

router = APIRouter(tags=["administrations"])


@router.post("/administrations", response_model=AdministrationResponse)
async def create_administration(
    processor: Processor, body: Annotated[RawBody, document_body(AdministrationRequest)]
) -> Response:
    return await processor.process_action(ADMINISTRATION_ACTION, body)


@router.post("/admin/administrations/{administration_id}/correct")
async def correct_administration(
    context: CoordinatorContext, administration_id: UUID, request: AdminCorrectionRequest
) -> AdministrationResponse:
    return await admin_corrections.correct_administration(context, administration_id, request)
