"""Exports the audit trail in words, one CSV row for each event."""

from collections.abc import AsyncIterator

from homeround.audit.queries import list_audit_events
from homeround.audit.schemas import (
    AuditChange,
    AuditEventFilters,
    AuditEventQuery,
    AuditEventResponse,
)
from homeround.audit.service import record_audit_event
from homeround.audit.values import ERASED_NAME
from homeround.auth.access_tokens import AccessClaims
from homeround.auth.dependencies import open_request_context, require_coordinator
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.exports.csv_stream import encode_csv_rows
from homeround.exports.labels import TIME_MARK_LABELS
from homeround.organisations.models import Organisation

PAGE_SIZE = 500
AUDITED_FILTERS = {"from_date", "to_date", "worker_id", "event_kind"}
CSV_HEADINGS = (
    "Received",
    "Who",
    "What",
    "Service user",
    "Visit",
    "Details",
    "Time of care",
    "Phone's clock",
    "Time marks",
)


async def record_export_event(context: ServiceContext, filters: AuditEventFilters) -> None:
    await record_audit_event(
        context,
        entity=Organisation.__tablename__,
        entity_id=context.org_id,
        action="export_audit_trail",
        new_values=filters.model_dump(include=AUDITED_FILTERS, exclude_none=True),
        service_user_id=filters.service_user_id,
        visit_id=filters.visit_id,
    )


async def stream_event_rows(
    resources: Resources, claims: AccessClaims, filters: AuditEventFilters
) -> AsyncIterator[bytes]:
    """Read each page in its own transaction, so that a slow client holds no pool connection."""
    query = AuditEventQuery(**dict(filters), limit=PAGE_SIZE)
    while True:
        async with open_request_context(resources, claims) as context:
            page = await list_audit_events(await require_coordinator(context), query)
        yield encode_csv_rows(map(_build_row, page.items), context.zone)
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def format_change(change: AuditChange) -> str:
    text = f"{change.label}: {change.new_value}"
    return text if change.old_value is None else f"{text} (was: {change.old_value})"


def _build_row(event: AuditEventResponse) -> list[object]:
    return [
        event.at,
        (event.actor_name or ERASED_NAME) if event.actor_id else "Homeround",
        event.summary,
        (event.service_user_name or ERASED_NAME) if event.service_user_id else None,
        event.visit_planned_start,
        "\n".join(map(format_change, event.changes)),
        event.occurred_at,
        event.device_at,
        ", ".join(TIME_MARK_LABELS[mark] for mark in event.time_marks),
    ]
