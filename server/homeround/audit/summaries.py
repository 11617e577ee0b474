"""Says in a few words what each kind of event was."""

from homeround.audit.models import AuditEvent
from homeround.audit.values import format_identifier

# By entity and action. `{name}` is the name of the row that the event is about.
SUMMARIES = {
    ("absence", "create"): "Recorded an absence",
    ("absence", "update"): "Changed when an absence ends",
    ("care_schedule", "create"): "Added a schedule: {name}",
    ("care_schedule", "update"): "Changed a schedule: {name}",
    ("care_schedule", "generate_visits"): "Planned visits from a schedule: {name}",
    ("follow_up", "resolve"): "Resolved a follow-up: {name}",
    ("leave_balance", "create"): "Set annual leave for {name}",
    ("leave_balance", "update"): "Changed annual leave for {name}",
    ("med_administration", "create"): "Recorded a dose: {name}",
    ("med_administration", "correct"): "Corrected a dose record: {name}",
    ("medication", "create"): "Added a medicine: {name}",
    ("medication", "stop"): "Stopped a medicine: {name}",
    ("note", "create"): "Added a note",
    ("organisation", "create"): "Set up the organisation",
    ("organisation", "update"): "Changed the settings",
    ("organisation", "send_alert"): "Sent an alert to all workers",
    ("organisation", "import"): "Imported a spreadsheet",
    ("organisation", "export_report"): "Downloaded a report",
    ("organisation", "export_audit_trail"): "Downloaded the audit trail",
    ("pill_verification", "create"): "Sent pack photos: {name}",
    ("pill_verification", "update"): "Checked pack photos: {name}",
    ("rejected_action", "reject"): "Sent an entry that was rejected",
    ("rejected_action", "accept"): "Accepted a rejected entry from {name}",
    ("rejected_action", "dismiss"): "Dismissed a rejected entry from {name}",
    ("service_user", "create"): "Added a service user",
    ("service_user", "update"): "Changed a service user's details",
    ("service_user", "end_care"): "Ended care",
    ("service_user", "resume_care"): "Restarted care",
    ("service_user", "rotate_qr_token"): "Replaced the QR code",
    ("service_user", "read"): "Accessed the profile",
    ("service_user", "read_mar"): "Accessed the MAR chart",
    ("service_user", "export_mar"): "Downloaded the MAR chart",
    ("service_user", "export_blank_mar"): "Downloaded a blank MAR chart",
    ("service_user", "export_record"): "Exported the whole record",
    ("service_user", "erase"): "Erased a record after its retention period",
    ("task", "update"): "Recorded a task: {name}",
    ("task", "correct"): "Corrected a task: {name}",
    ("visit", "create"): "Added a visit",
    ("visit", "update"): "Changed a visit",
    ("visit", "cancel"): "Cancelled a visit",
    ("visit", "restore"): "Restored a cancelled visit",
    ("visit", "check_in"): "Checked in",
    ("visit", "check_out"): "Checked out",
    ("visit", "no_access"): "Reported no answer",
    ("visit", "mark_missed"): "Marked a visit as missed",
    ("visit", "late_entry"): "Completed a visit by late entry",
    ("visit", "correct"): "Corrected the times of a visit",
    ("worker", "create"): "Created an account for {name}",
    ("worker", "update"): "Changed the account of {name}",
    ("worker", "send_alert"): "Sent an alert to {name}",
    ("worker", "issue_password_link"): "Made a password link for {name}",
    ("worker", "end_sessions"): "Signed {name} out everywhere",
    ("worker", "export_record"): "Exported the whole record of {name}",
    ("worker", "set_password"): "Set a new password",
    ("worker", "sign_in"): "Signed in",
    ("worker", "sign_out"): "Signed out",
}

# Without `old_values`, these events changed nothing, because the row held another entry.
SUPERSEDABLE_EVENTS = {
    ("task", "update"),
    ("visit", "check_in"),
    ("visit", "check_out"),
    ("visit", "no_access"),
}


def get_summary_template(event: AuditEvent) -> str:
    key, values = (event.entity, event.action), event.new_values or {}
    if key == ("follow_up", "resolve") and values and "resolved_by" not in values:
        return "A follow-up closed automatically: {name}"
    if key == ("med_administration", "correct") and values.get("is_voided"):
        return "Withdrew a dose record: {name}"
    if key == ("medication", "create") and values.get("replaced_medication_id"):
        return "Changed a medicine: {name}"
    if key in SUPERSEDABLE_EVENTS and values and event.old_values is None:
        return f"{SUMMARIES[key]} (the visit kept its existing record)"
    return SUMMARIES.get(key) or format_identifier(f"{event.entity}: {event.action}")
