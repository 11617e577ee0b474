"""Exports a report's records, one CSV row each."""

from collections.abc import AsyncIterator

from sqlalchemy import select

from homeround.audit.service import record_audit_event
from homeround.auth.access_tokens import AccessClaims
from homeround.auth.dependencies import open_request_context, require_coordinator
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.core.local_time import list_dates
from homeround.exports.csv_stream import encode_csv_rows
from homeround.organisations.models import Organisation
from homeround.reports.definition import ReportDefinition, bind_date_range
from homeround.reports.schemas import ReportFilters

FETCH_ROW_COUNT = 500


async def audit_report_export(
    context: ServiceContext, definition: ReportDefinition, filters: ReportFilters
) -> None:
    await record_audit_event(
        context,
        entity=Organisation.__tablename__,
        entity_id=context.org_id,
        action="export_report",
        new_values={"report": definition.title, **filters.model_dump(exclude_none=True)},
        service_user_id=filters.service_user_id,
    )


async def stream_report_rows(
    resources: Resources, claims: AccessClaims, definition: ReportDefinition, filters: ReportFilters
) -> AsyncIterator[bytes]:
    """Read each day in its own transaction, so that a slow client holds no pool connection."""
    record = definition.records.c
    statement = (
        select(*definition.csv_columns.values())
        .where(*definition.build_conditions(filters))
        .order_by(record.at, record.service_user_id, record.visit_id)
    )
    if definition.exports_only_exceptions:
        statement = statement.where(record.is_exception)

    for local_date in list_dates(filters.from_date, filters.to_date):
        async with open_request_context(resources, claims) as context:
            await require_coordinator(context)
            parameters = bind_date_range(local_date, local_date, context.zone)
            result = await context.session.stream(
                statement, parameters, execution_options={"yield_per": FETCH_ROW_COUNT}
            )
            chunks = [encode_csv_rows(rows, context.zone) async for rows in result.partitions()]
        for chunk in chunks:
            yield chunk
