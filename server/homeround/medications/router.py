from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.fields import CalendarDate
from homeround.core.local_time import get_local_date
from homeround.core.schemas import ItemList
from homeround.doses import unallocated
from homeround.doses.schemas import UnallocatedDose
from homeround.medications import service
from homeround.medications.schemas import (
    CreateMedicationRequest,
    MedicationResponse,
    ReplaceMedicationRequest,
    StopMedicationRequest,
)

router = APIRouter(prefix="/admin", tags=["medications"])


@router.get("/medications")
async def list_medications(
    context: CoordinatorContext, service_user_id: UUID
) -> ItemList[MedicationResponse]:
    return ItemList(items=await service.list_medications(context, service_user_id))


@router.post("/medications", status_code=201)
async def create_medication(
    context: CoordinatorContext, request: CreateMedicationRequest
) -> MedicationResponse:
    return await service.create_medication(context, request)


@router.post("/medications/{medication_id}/stop")
async def stop_medication(
    context: CoordinatorContext, medication_id: UUID, request: StopMedicationRequest
) -> MedicationResponse:
    return await service.stop_medication(context, medication_id, request.stop_reason)


@router.post("/medications/{medication_id}/replace")
async def replace_medication(
    context: CoordinatorContext, medication_id: UUID, request: ReplaceMedicationRequest
) -> MedicationResponse:
    return await service.replace_medication(context, medication_id, request)


@router.get("/unallocated-doses")
async def list_unallocated_doses(
    context: CoordinatorContext,
    date: CalendarDate | None = None,
    day_count: Annotated[int, Query(ge=1, le=7)] = 1,
    service_user_id: UUID | None = None,
) -> ItemList[UnallocatedDose]:
    """List the doses with no visit on `day_count` local dates from `date`, by default today."""
    first_date = date or get_local_date(context.now, context.zone)
    last_date = first_date + timedelta(days=day_count - 1)
    doses = await unallocated.list_unallocated_doses(
        context, first_date, last_date, service_user_id
    )
    return ItemList(items=doses)
