"""Describes the outcome of an import."""

from homeround.imports.importers.base import AnyImporter
from homeround.imports.messages import format_value
from homeround.imports.planning import ImportPlan
from homeround.imports.problems import ProblemLog
from homeround.imports.schemas import (
    MAX_REPORTED_ITEM_COUNT,
    ImportPreview,
    ImportPreviewRow,
    ImportReport,
)


def build_report(
    importer: AnyImporter, plan: ImportPlan, log: ProblemLog, *, is_dry_run: bool
) -> ImportReport:
    is_rejected = log.errors.count > 0 and not is_dry_run
    return ImportReport(
        dry_run=is_dry_run,
        created_count=0 if is_rejected else len(plan.requests),
        unchanged_count=plan.unchanged_count,
        error_count=log.errors.count,
        errors=log.errors.list_problems(),
        warning_count=log.warnings.count,
        warnings=log.warnings.list_problems(),
        preview=_build_preview(importer, plan),
    )


def _build_preview(importer: AnyImporter, plan: ImportPlan) -> ImportPreview:
    """Show the fields that any row fills, in the template's order."""
    requests = plan.requests[:MAX_REPORTED_ITEM_COUNT]
    filled_fields = {field for request in requests for field in request.model_fields_set}
    ordered_fields = dict.fromkeys(column.request_field for column in importer.columns)
    fields = [field for field in ordered_fields if field in filled_fields]

    rows = []
    for new_row, request in zip(plan.new_rows, requests, strict=False):
        values = request.model_dump()
        cells = [format_value(field, values[field], importer.labels) for field in fields]
        rows.append(ImportPreviewRow(row=new_row.row_number, cells=cells))
    headings = [importer.columns.get_main_column(field).heading for field in fields]
    return ImportPreview(headings=headings, rows=rows)
