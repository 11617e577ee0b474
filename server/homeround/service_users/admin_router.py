from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from homeround.auth.dependencies import CoordinatorContext
from homeround.core.context import ServiceContext
from homeround.core.pagination import PageQuery
from homeround.core.schemas import ItemList, Page, VersionedRequest
from homeround.service_users import absences, care_status, notes, positions, service
from homeround.service_users.models import ServiceUser
from homeround.service_users.schemas import (
    AbsenceResponse,
    AdminServiceUser,
    AdoptPositionRequest,
    CheckInPosition,
    CreateAbsenceRequest,
    CreateServiceUserRequest,
    EndAbsenceRequest,
    EndCareRequest,
    ServiceUserNote,
    ServiceUserQuery,
    UpdateServiceUserRequest,
)

router = APIRouter(prefix="/admin")


async def _build_response(context: ServiceContext, service_user: ServiceUser) -> AdminServiceUser:
    [response] = await service.build_admin_responses(context, [service_user])
    return response


@router.get("/service-users")
async def list_service_users(
    context: CoordinatorContext, query: Annotated[ServiceUserQuery, Query()]
) -> Page[AdminServiceUser]:
    return await service.list_service_users(context, query)


@router.post("/service-users", status_code=201)
async def create_service_user(
    context: CoordinatorContext, request: CreateServiceUserRequest
) -> AdminServiceUser:
    return await _build_response(context, await service.create_service_user(context, request))


@router.get("/service-users/{service_user_id}")
async def get_service_user(context: CoordinatorContext, service_user_id: UUID) -> AdminServiceUser:
    row = await service.read_service_user(context, service_user_id)
    return await _build_response(context, row)


@router.patch("/service-users/{service_user_id}")
async def update_service_user(
    context: CoordinatorContext, service_user_id: UUID, request: UpdateServiceUserRequest
) -> AdminServiceUser:
    row = await service.update_service_user(
        context, service_user_id, request.get_changes(), request.expected_version
    )
    return await _build_response(context, row)


@router.post("/service-users/{service_user_id}/rotate-qr-token")
async def rotate_qr_token(
    context: CoordinatorContext, service_user_id: UUID, request: VersionedRequest
) -> AdminServiceUser:
    row = await service.rotate_qr_token(context, service_user_id, request.expected_version)
    return await _build_response(context, row)


@router.get("/service-users/{service_user_id}/check-in-positions")
async def list_check_in_positions(
    context: CoordinatorContext, service_user_id: UUID
) -> ItemList[CheckInPosition]:
    return ItemList(items=await positions.list_check_in_positions(context, service_user_id))


@router.post("/service-users/{service_user_id}/adopt-position")
async def adopt_check_in_position(
    context: CoordinatorContext, service_user_id: UUID, request: AdoptPositionRequest
) -> AdminServiceUser:
    row = await positions.adopt_check_in_position(context, service_user_id, request)
    return await _build_response(context, row)


@router.get("/service-users/{service_user_id}/notes")
async def list_service_user_notes(
    context: CoordinatorContext, service_user_id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[ServiceUserNote]:
    return await notes.list_notes(context, service_user_id, query)


@router.post("/service-users/{service_user_id}/end-care")
async def end_care(
    context: CoordinatorContext, service_user_id: UUID, request: EndCareRequest
) -> AdminServiceUser:
    row = await care_status.end_care(context, service_user_id, request)
    return await _build_response(context, row)


@router.post("/service-users/{service_user_id}/resume-care")
async def resume_care(
    context: CoordinatorContext, service_user_id: UUID, request: VersionedRequest
) -> AdminServiceUser:
    row = await care_status.resume_care(context, service_user_id, request.expected_version)
    return await _build_response(context, row)


@router.get("/service-users/{service_user_id}/absences")
async def list_absences(
    context: CoordinatorContext, service_user_id: UUID
) -> ItemList[AbsenceResponse]:
    return ItemList(items=await absences.list_absences(context, service_user_id))


@router.post("/service-users/{service_user_id}/absences", status_code=201)
async def create_absence(
    context: CoordinatorContext, service_user_id: UUID, request: CreateAbsenceRequest
) -> AbsenceResponse:
    return await absences.create_absence(context, service_user_id, request)


@router.post("/absences/{absence_id}/end")
async def end_absence(
    context: CoordinatorContext, absence_id: UUID, request: EndAbsenceRequest
) -> AbsenceResponse:
    return await absences.end_absence(context, absence_id, request)
