"""Puts audit events into words: names for ids, local times, and labelled old and new values."""

from collections.abc import Iterator, Sequence
from typing import Any
from uuid import UUID

from homeround.audit.fields import ERROR_DETAIL_KEYS, FIELDS, HIDDEN_KEYS, AuditField
from homeround.audit.models import AuditEvent
from homeround.audit.names import load_names
from homeround.audit.schemas import AuditChange, AuditDescription
from homeround.audit.summaries import get_summary_template
from homeround.audit.values import FormatContext, format_identifier, format_name
from homeround.core.context import ServiceContext

EMPTY_VALUE = "Not set"


async def describe_events(
    context: ServiceContext, events: Sequence[AuditEvent]
) -> list[AuditDescription]:
    row_ids = {row_id for event in events for row_id in _list_named_ids(event)}
    format_context = FormatContext(context.zone, await load_names(context.session, row_ids))
    return [
        AuditDescription(
            summary=get_summary_template(event).format(
                name=format_name(str(event.entity_id), format_context)
            ),
            changes=list(_list_changes(event, format_context)),
        )
        for event in events
    ]


def _list_named_ids(event: AuditEvent) -> Iterator[UUID]:
    if "{name}" in get_summary_template(event):
        yield event.entity_id
    for values in (event.old_values or {}, event.new_values or {}):
        for key, value in values.items():
            if value is not None and _get_field(key).formatter is format_name:
                yield UUID(value)


def _get_field(key: str) -> AuditField:
    return FIELDS.get(key) or AuditField(format_identifier(key))


def _get_displayed_values(event: AuditEvent) -> dict[str, Any]:
    values = event.new_values or {}
    details = values.get("error_details") or {}
    values = values | {key: details[key] for key in ERROR_DETAIL_KEYS if key in details}
    ordered_values = {key: values[key] for key in FIELDS if key in values} | values
    return {key: value for key, value in ordered_values.items() if key not in HIDDEN_KEYS}


def _list_changes(event: AuditEvent, context: FormatContext) -> Iterator[AuditChange]:
    # An edit states that a field was empty. A first entry, such as a check-in, does not need to.
    is_edit = event.action == "update" and event.occurred_at is None
    for key, value in _get_displayed_values(event).items():
        field = _get_field(key)
        previous_value = (event.old_values or {}).get(key)
        old_text = field.format_value(previous_value, context)
        new_text = field.format_value(value, context)
        if (not old_text or previous_value is False) and (not new_text or value is False):
            continue
        if is_edit:
            old_text = old_text or EMPTY_VALUE
        yield AuditChange(
            label=field.label,
            old_value=old_text if old_text not in ("", new_text) else None,
            new_value=new_text or EMPTY_VALUE,
        )
