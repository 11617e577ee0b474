from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from homeround.auth.dependencies import Claims, open_request_context, require_coordinator
from homeround.core.dependencies import AppResources
from homeround.exports.responses import (
    PDF_MEDIA_TYPE,
    build_attachment_headers,
    describe_file_response,
)
from homeround.mar.pdf.service import read_chart_for_export, render_mar_pdf
from homeround.mar.router import MONTH_PATTERN

router = APIRouter()


@router.get(
    "/admin/service-users/{service_user_id}/mar.pdf",
    response_class=Response,
    responses=describe_file_response(PDF_MEDIA_TYPE),
)
async def export_mar_pdf(
    resources: AppResources,
    claims: Claims,
    service_user_id: UUID,
    month: Annotated[str, Query(pattern=MONTH_PATTERN)],
    blank: bool = False,
) -> Response:
    """Return the chart of `month` (YYYY-MM), or with `blank` a chart to complete by hand."""
    async with open_request_context(resources, claims) as context:
        await require_coordinator(context)
        month_date = date.fromisoformat(f"{month}-01")
        chart = await read_chart_for_export(context, service_user_id, month_date, is_blank=blank)
    file_name = f"blank-mar-{month}.pdf" if blank else f"mar-{month}.pdf"
    return Response(
        await render_mar_pdf(context, chart, is_blank=blank),
        media_type=PDF_MEDIA_TYPE,
        headers=build_attachment_headers(file_name),
    )
