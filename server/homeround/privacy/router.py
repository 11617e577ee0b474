from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, status
from fastapi.responses import StreamingResponse

from homeround.auth.dependencies import AdministratorContext, Claims
from homeround.core.dependencies import AppResources
from homeround.core.pagination import PageQuery
from homeround.core.schemas import Page
from homeround.exports.responses import build_attachment_headers, describe_file_response
from homeround.privacy import retention
from homeround.privacy.export.archive import stream_archive
from homeround.privacy.export.plan import plan_service_user_export, plan_worker_export
from homeround.privacy.export.reader import ExportReader
from homeround.privacy.schemas import ExpiredRecord

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(prefix="/admin", tags=["privacy"])


def _create_archive_response(reader: ExportReader) -> StreamingResponse:
    return StreamingResponse(
        stream_archive(reader),
        media_type=ZIP_MEDIA_TYPE,
        headers=build_attachment_headers(f"record-{reader.plan.person.id}.zip"),
    )


@router.get(
    "/service-users/{service_user_id}/export",
    response_class=StreamingResponse,
    responses=describe_file_response(ZIP_MEDIA_TYPE),
)
async def export_service_user(
    service_user_id: UUID, context: AdministratorContext, resources: AppResources, claims: Claims
) -> StreamingResponse:
    plan = await plan_service_user_export(context, service_user_id)
    return _create_archive_response(ExportReader(resources, claims, plan))


@router.get(
    "/workers/{worker_id}/export",
    response_class=StreamingResponse,
    responses=describe_file_response(ZIP_MEDIA_TYPE),
)
async def export_worker(
    worker_id: UUID, context: AdministratorContext, resources: AppResources, claims: Claims
) -> StreamingResponse:
    plan = await plan_worker_export(context, worker_id)
    return _create_archive_response(ExportReader(resources, claims, plan))


@router.get("/expired-records")
async def list_expired_records(
    context: AdministratorContext, query: Annotated[PageQuery, Query()]
) -> Page[ExpiredRecord]:
    return await retention.list_expired_records(context, query)


@router.post("/service-users/{service_user_id}/erase", status_code=status.HTTP_204_NO_CONTENT)
async def erase_service_user(
    service_user_id: UUID, context: AdministratorContext, resources: AppResources
) -> None:
    await retention.erase_service_user(context, resources.media_store, service_user_id)
