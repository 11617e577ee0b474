"""The label and format of each column in the PDF. Other columns appear only in the JSON."""

from typing import Any

from homeround.audit.fields import FIELDS, AuditField, format_check_method
from homeround.audit.values import (
    FormatContext,
    create_label_formatter,
    format_choice,
    format_instant,
    format_name,
)
from homeround.exports import labels
from homeround.privacy.export.section import Record

DETAIL_SEPARATOR = " · "
# These need no label, and each has its own line above the other values.
HEADLINE_KEYS = {"name", "description", "title", "medication_id", "summary", "body"}

format_time_mark = create_label_formatter(labels.TIME_MARK_LABELS)


def format_payload(payload: dict[str, Any], context: FormatContext) -> str:
    """A rejected payload can be invalid, so its values are shown as they were sent."""
    return ", ".join(
        f"{PDF_FIELDS[key].label} “{value}”"
        for key, value in payload.items()
        if value and key in PDF_FIELDS and not key.endswith(("_id", "_at"))
    )


# In the order of display: what a row is about, the fields of the audit trail, then who and when.
PDF_FIELDS = {
    **{key: FIELDS[key] for key in ("full_name", "name", "description", "title", "action_type")},
    "is_superseded": AuditField("Replaced by a correction"),
    "medication_id": AuditField("Medicine", format_name),
    "cause": AuditField("Cause", create_label_formatter(labels.FOLLOW_UP_CAUSE_LABELS)),
    "kind": AuditField("Kind", format_choice),
    "type": AuditField(
        "Kind", create_label_formatter({"flag_followup": "Follow-up", "late_checkin": "Lateness"})
    ),
    "summary": AuditField("Details"),
    **FIELDS,
    "payload": AuditField("Sent", format_payload),
    "method": AuditField("Method", format_check_method),
    "flag_causes": AuditField("Warnings", create_label_formatter(labels.FLAG_CAUSE_LABELS)),
    "superseded_administration_id": AuditField("Corrects an earlier entry", lambda *_: "Yes"),
    "is_urgent": AuditField("Urgent"),
    "approximate_check_in_lat": AuditField("Check-in latitude"),
    "approximate_check_in_lng": AuditField("Check-in longitude"),
    "approximate_check_out_lat": AuditField("Check-out latitude"),
    "approximate_check_out_lng": AuditField("Check-out longitude"),
    "check_in_time_marks": AuditField("Check-in marks", format_time_mark),
    "check_out_time_marks": AuditField("Check-out marks", format_time_mark),
    "time_marks": AuditField("Time marks", format_time_mark),
    "author_id": AuditField("Worker", format_name),
    "created_by": AuditField("Worker", format_name),
    "recorded_by": AuditField("Worker", format_name),
    "entered_by": AuditField("Entered late by", format_name),
    "raised_by": AuditField("Raised by", format_name),
    "resolved_by": AuditField("Resolved by", format_name),
    "resolved_at": AuditField("Resolved", format_instant),
    "decided_by": AuditField("Reviewed by", format_name),
    "decided_at": AuditField("Reviewed", format_instant),
    "recorded_at": AuditField("Received", format_instant),
    "visit_planned_start": AuditField("Visit", format_instant),
    "read_at": AuditField("Read", format_instant),
    "last_activity_at": AuditField("Last used", format_instant),
    "last_synced_at": AuditField("Phone last synced", format_instant),
    "revoked_at": AuditField("Ended", format_instant),
    "expires_at": AuditField("Works until", format_instant),
    "disabled_at": AuditField("Account disabled", format_instant),
}
DISPLAY_ORDER = {key: index for index, key in enumerate(PDF_FIELDS)}


def list_labelled_values(record: Record, context: FormatContext) -> list[tuple[str, str]]:
    """Return the label and text of each value that is neither empty nor false."""
    keys = sorted(record.keys() & PDF_FIELDS.keys(), key=DISPLAY_ORDER.__getitem__)
    return [
        (PDF_FIELDS[key].label, text)
        for key in keys
        if record[key] is not False and (text := PDF_FIELDS[key].format_value(record[key], context))
    ]


def list_entry_lines(record: Record, context: FormatContext) -> list[str]:
    headlines = {key: value for key, value in record.items() if key in HEADLINE_KEYS}
    details = {key: value for key, value in record.items() if key not in HEADLINE_KEYS}
    return [
        *(text for _, text in list_labelled_values(headlines, context)),
        DETAIL_SEPARATOR.join(map(": ".join, list_labelled_values(details, context))),
    ]
