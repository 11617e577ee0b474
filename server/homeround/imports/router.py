import asyncio
from typing import Literal

from fastapi import APIRouter, Response, UploadFile

from homeround.auth.dependencies import Claims, CoordinatorContext
from homeround.core.dependencies import AppResources
from homeround.core.schemas import ItemList
from homeround.exports.responses import (
    CSV_MEDIA_TYPE,
    build_attachment_headers,
    describe_file_response,
)
from homeround.imports import service
from homeround.imports.schemas import ImportColumn, ImportEntityType, ImportReport
from homeround.imports.templates import build_csv_template, build_xlsx_template

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

router = APIRouter(prefix="/admin/imports", tags=["imports"])


@router.post("/{entity_type}")
async def import_spreadsheet(
    resources: AppResources,
    claims: Claims,
    entity_type: ImportEntityType,
    file: UploadFile,
    dry_run: bool = False,
    accept_omissions: bool = False,
) -> ImportReport:
    """A dry run reports invalid rows in `errors`. Otherwise they are `invalid_spreadsheet`.

    So is a column, sheet or row whose values would not be read, unless `accept_omissions` is true.
    A dry run reports those in `warnings`.
    """
    content = await file.read()
    return await service.import_spreadsheet(
        resources,
        claims,
        entity_type,
        content,
        is_dry_run=dry_run,
        accept_omissions=accept_omissions,
    )


@router.get("/{entity_type}/columns")
async def list_import_columns(
    context: CoordinatorContext, entity_type: ImportEntityType
) -> ItemList[ImportColumn]:
    return ItemList(items=service.create_importer(context, entity_type).list_template_columns())


@router.get(
    "/{entity_type}/template",
    response_class=Response,
    responses=describe_file_response(CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE),
)
async def download_import_template(
    context: CoordinatorContext,
    entity_type: ImportEntityType,
    file_format: Literal["csv", "xlsx"] = "csv",
) -> Response:
    columns = service.create_importer(context, entity_type).list_template_columns()
    headers = build_attachment_headers(f"{entity_type}-template.{file_format}")
    if file_format == "csv":
        return Response(build_csv_template(columns), headers=headers, media_type=CSV_MEDIA_TYPE)
    sheet_name = entity_type.replace("-", " ").capitalize()
    content = await asyncio.to_thread(build_xlsx_template, columns, sheet_name)
    return Response(content, headers=headers, media_type=XLSX_MEDIA_TYPE)
