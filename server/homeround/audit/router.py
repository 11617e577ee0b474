from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from homeround.audit import csv_export, queries
from homeround.audit.schemas import AuditEventFilters, AuditEventQuery, AuditEventResponse
from homeround.auth.dependencies import Claims, CoordinatorContext
from homeround.core.dependencies import AppResources
from homeround.core.schemas import Page
from homeround.exports.csv_stream import create_csv_response
from homeround.exports.responses import CSV_MEDIA_TYPE, describe_file_response

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-events")
async def list_audit_events(
    context: CoordinatorContext, query: Annotated[AuditEventQuery, Query()]
) -> Page[AuditEventResponse]:
    return await queries.list_audit_events(context, query)


@router.get(
    "/admin/audit-events.csv",
    response_class=StreamingResponse,
    responses=describe_file_response(CSV_MEDIA_TYPE),
)
async def export_audit_events(
    context: CoordinatorContext,
    resources: AppResources,
    claims: Claims,
    filters: Annotated[AuditEventFilters, Query()],
) -> StreamingResponse:
    await csv_export.record_export_event(context, filters)
    chunks = csv_export.stream_event_rows(resources, claims, filters)
    return create_csv_response("audit-trail.csv", csv_export.CSV_HEADINGS, chunks)
