from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from homeround.auth.dependencies import Claims, CoordinatorContext
from homeround.core.dependencies import AppResources
from homeround.exports.csv_stream import create_csv_response
from homeround.exports.responses import CSV_MEDIA_TYPE, describe_file_response
from homeround.mar.pdf.router import router as mar_pdf_router
from homeround.reports.aggregation import build_report
from homeround.reports.csv_export import audit_report_export, stream_report_rows
from homeround.reports.enums import ReportType
from homeround.reports.registry import REPORT_DEFINITIONS
from homeround.reports.schemas import Report, ReportFilters, ReportQuery

router = APIRouter(tags=["reports"])
router.include_router(mar_pdf_router)


@router.get("/admin/reports/{report_type}")
async def get_report(
    context: CoordinatorContext, report_type: ReportType, query: Annotated[ReportQuery, Query()]
) -> Report:
    return await build_report(context, REPORT_DEFINITIONS[report_type], query)


@router.get(
    "/admin/reports/{report_type}/records.csv",
    response_class=StreamingResponse,
    responses=describe_file_response(CSV_MEDIA_TYPE),
)
async def export_report(
    context: CoordinatorContext,
    resources: AppResources,
    claims: Claims,
    report_type: ReportType,
    filters: Annotated[ReportFilters, Query()],
) -> StreamingResponse:
    definition = REPORT_DEFINITIONS[report_type]
    await audit_report_export(context, definition, filters)
    return create_csv_response(
        f"{report_type}-{filters.from_date}-to-{filters.to_date}.csv",
        definition.csv_columns,
        stream_report_rows(resources, claims, definition, filters),
    )
