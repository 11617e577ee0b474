"""Converts records to the rows of the PDF's tables, with names for ids and local times."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from homeround.administrations.models import Administration
from homeround.audit.csv_export import format_change
from homeround.audit.descriptions import describe_events
from homeround.audit.models import AuditEvent
from homeround.audit.names import load_names
from homeround.audit.summaries import get_summary_template
from homeround.audit.values import FormatContext, format_instant, format_name
from homeround.core.context import RequestContext
from homeround.privacy.export.fields import (
    DETAIL_SEPARATOR,
    PDF_FIELDS,
    list_entry_lines,
    list_labelled_values,
)
from homeround.privacy.export.photos import map_photo_references
from homeround.privacy.export.plan import ExportPlan
from homeround.privacy.export.section import Record, Section
from homeround.privacy.name_index import NAME_PLACEHOLDER
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker

TableRow = Sequence[str]

NAMED_KEYS = {"actor_id"} | {
    key for key, field in PDF_FIELDS.items() if field.formatter is format_name
}


def get_table_columns(section: Section) -> dict[str, float]:
    if section.model in (ServiceUser, Worker):
        return {"Detail": 1, "What is held": 3}
    if section.model is AuditEvent:
        return {"When": 1, "Who": 1, "What": 4}
    return {"When": 1, "Details": 5} if section.time_key else {"Details": 1}


async def build_table_rows(
    plan: ExportPlan, section: Section, context: RequestContext, records: list[Record]
) -> Sequence[TableRow]:
    row_ids = {UUID(record[key]) for record in records for key in NAMED_KEYS if record.get(key)}
    format_context = FormatContext(context.zone, await load_names(context.session, row_ids))
    if section.model in (ServiceUser, Worker):
        return [row for record in records for row in list_labelled_values(record, format_context)]
    if section.model is AuditEvent:
        return await _build_audit_rows(plan, context, records, format_context)
    if section.model is Administration:
        await _mark_superseded_records(context, records)
    return [_build_entry_row(record, section.time_key, format_context) for record in records]


async def _mark_superseded_records(context: RequestContext, records: list[Record]) -> None:
    column = Administration.superseded_administration_id
    statement = select(column).where(column.in_([UUID(record["id"]) for record in records]))
    superseded_ids = set(map(str, await context.session.scalars(statement)))
    for record in records:
        record["is_superseded"] = record["id"] in superseded_ids


def _build_entry_row(record: Record, time_key: str | None, context: FormatContext) -> TableRow:
    other_values = {key: value for key, value in record.items() if key != time_key}
    lines = list_entry_lines(other_values, context)
    text = "\n".join([*lines, *map_photo_references(record, context.zone)])
    if time_key is None:
        return [text]
    time = record[time_key]
    return [format_instant(time, context) if isinstance(time, str) else str(time or ""), text]


async def _build_audit_rows(
    plan: ExportPlan, context: RequestContext, records: list[Record], format_context: FormatContext
) -> list[TableRow]:
    # A withheld target is replaced by the event's own id, which has no name.
    events = [
        AuditEvent(**record | {"entity_id": UUID(record["entity_id"] or record["id"])})
        for record in records
    ]
    descriptions = await describe_events(context, events)
    rows: list[TableRow] = []
    for record, event, description in zip(records, events, descriptions, strict=True):
        summary = description.summary if record["entity_id"] else _summarise_without_target(event)
        # A summary can quote the title of a task or schedule, which is not among `records`.
        summary = plan.names.redact_names(summary, kept_id=plan.person.id)
        time_marks = PDF_FIELDS["time_marks"].format_value(record["time_marks"], format_context)
        details = filter(None, [*map(format_change, description.changes), time_marks])
        actor_id = record["actor_id"]
        rows.append(
            [
                format_instant(record["at"], format_context),
                format_name(actor_id, format_context) if actor_id else "Homeround",
                f"{summary}\n{DETAIL_SEPARATOR.join(details)}".rstrip(),
            ]
        )
    return rows


def _summarise_without_target(event: AuditEvent) -> str:
    return get_summary_template(event).removesuffix(": {name}").format(name=NAME_PLACEHOLDER)
