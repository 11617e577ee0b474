"""The label and format of each key in the old and new values of audit events."""

from dataclasses import dataclass

from homeround.audit.values import (
    FormatContext,
    Formatter,
    create_label_formatter,
    format_choice,
    format_contact,
    format_date,
    format_decimal,
    format_instant,
    format_metres,
    format_minutes,
    format_month,
    format_name,
    format_text,
    format_time_of_day,
    format_weekday,
)
from homeround.exports import labels


@dataclass(frozen=True)
class AuditField:
    label: str
    formatter: Formatter = format_text
    item_separator: str = ", "

    def format_value(self, value: object, context: FormatContext) -> str:
        items = value if isinstance(value, list) else [value]
        texts = [self.formatter(item, context) for item in items if item is not None]
        return self.item_separator.join(texts)


format_check_method = create_label_formatter(
    {**labels.CHECK_METHOD_LABELS, "either": "Location or QR code"}
)


def _define_attendance_fields(prefix: str, time_label: str) -> dict[str, AuditField]:
    return {
        f"{prefix}_at": AuditField(time_label, format_instant),
        f"{prefix}_method": AuditField("Method", format_check_method),
        f"{prefix}_reason": AuditField("Reason"),
        f"{prefix}_distance_m": AuditField("From home", format_metres),
        f"{prefix}_accuracy_m": AuditField("Accurate to", format_metres),
        f"{prefix}_lat": AuditField("Latitude"),
        f"{prefix}_lng": AuditField("Longitude"),
    }


# In the order of display.
FIELDS = {
    # Care entries
    "status": AuditField("Status", format_choice),
    "outcome": AuditField("Outcome", format_choice),
    "is_voided": AuditField("Withdrawn"),
    "due_at": AuditField("Due", format_instant),
    "unit_count": AuditField("Amount"),
    "reason": AuditField("Reason"),
    "flagged": AuditField("Flagged"),
    "title": AuditField("Title"),
    "body": AuditField("Text"),
    "is_concern": AuditField("Concern"),
    "completed_at": AuditField("Time", format_instant),
    "completed_by": AuditField("Worker", format_name),
    "is_removed": AuditField("Removed from the visit"),
    "ai_summary": AuditField("Result"),
    "late_entry_reason": AuditField("Why entered late"),
    **_define_attendance_fields("check_in", "Checked in"),
    **_define_attendance_fields("check_out", "Checked out"),
    # Imports and exports
    "entity_type": AuditField("Records", format_choice),
    "created_count": AuditField("Added"),
    "unchanged_count": AuditField("Already there"),
    "report": AuditField("Report"),
    "month": AuditField("Month", format_month),
    "from_date": AuditField("From", format_date),
    "to_date": AuditField("To", format_date),
    "event_kind": AuditField("Kind of event", format_choice),
    # Visits and schedules
    "worker_id": AuditField("Worker", format_name),
    "planned_start": AuditField("Planned start", format_instant),
    "planned_end": AuditField("Planned end", format_instant),
    "missed_reason": AuditField("Why missed", create_label_formatter(labels.MISSED_REASON_LABELS)),
    "cancel_reason": AuditField("Why cancelled"),
    "description": AuditField("Description"),
    "start_time": AuditField("Starts at", format_time_of_day),
    "duration_min": AuditField("Length", format_minutes),
    "default_worker_id": AuditField("Usual worker", format_name),
    "task_titles": AuditField("Tasks", item_separator="\n"),
    "notes": AuditField("Notes"),
    "is_primary_medication_visit": AuditField("Gives medicines on a double-up"),
    "dates": AuditField("Dates", format_date),
    # Medications
    "name": AuditField("Name"),
    "strength": AuditField("Strength"),
    "form": AuditField("Form"),
    "dose": AuditField("Dose"),
    "route": AuditField("Route"),
    "frequency": AuditField("How often", create_label_formatter({"prn": "When required"})),
    "days_of_week": AuditField("Days", format_weekday),
    "interval_days": AuditField("Days between doses"),
    "times": AuditField("Times", format_time_of_day),
    "start_date": AuditField("First day", format_date),
    "end_date": AuditField("Last day", format_date),
    "first_due_at": AuditField("First dose", format_instant),
    "instructions": AuditField("Instructions"),
    "indication": AuditField("What it is for"),
    "support_level": AuditField("Support", create_label_formatter(labels.SUPPORT_LEVEL_LABELS)),
    "min_interval_minutes": AuditField("Least time between doses", format_minutes),
    "max_doses_24h": AuditField("Most doses in 24 hours"),
    "ingredient_group": AuditField("Contains"),
    "pockets_per_dose": AuditField("Pockets per dose"),
    "replaced_medication_id": AuditField("Replaces", format_name),
    "stopped_at": AuditField("Stopped from", format_instant),
    "stop_reason": AuditField("Why stopped"),
    # Service users
    "full_name": AuditField("Name"),
    "date_of_birth": AuditField("Date of birth", format_date),
    "address": AuditField("Address"),
    "allergies": AuditField("Allergies"),
    "care_needs": AuditField("Care needs"),
    "access_notes": AuditField("Access notes"),
    "gp_practice": AuditField("GP practice"),
    "resuscitation_status": AuditField("Resuscitation"),
    "contacts": AuditField("Contacts", format_contact, item_separator="\n"),
    "lat": AuditField("Latitude"),
    "lng": AuditField("Longitude"),
    "care_ended_at": AuditField("Care ended", format_instant),
    "care_end_reason": AuditField("Why care ended"),
    "starts_at": AuditField("Starts", format_instant),
    "ends_at": AuditField("Ends", format_instant),
    # Workers
    "email": AuditField("Email address"),
    "role": AuditField("Role", format_choice),
    "phone": AuditField("Phone"),
    "emergency_contact": AuditField("Emergency contact"),
    "active": AuditField("Active"),
    "year": AuditField("Year"),
    "entitled_days": AuditField("Days entitled", format_decimal),
    "taken_days": AuditField("Days taken", format_decimal),
    "booked_days": AuditField("Days booked", format_decimal),
    # Settings
    "admin_name": AuditField("Administrator"),
    "admin_email": AuditField("Email address"),
    "timezone": AuditField("Time zone"),
    "checkin_method": AuditField("Check-in method", format_check_method),
    "allow_manual_checkin": AuditField("Manual check-in allowed"),
    "mar_flag_roles": AuditField("Follow-ups alert", format_choice),
    "office_phone": AuditField("Office phone"),
    "retention_years": AuditField("Years that records are kept"),
    # Rejected actions and follow-ups
    "action_type": AuditField("Entry", create_label_formatter(labels.ACTION_TYPE_LABELS)),
    "error_code": AuditField("Why rejected", create_label_formatter(labels.REJECTION_LABELS)),
    "distance_m": AuditField("From home", format_metres),
    "accuracy_m": AuditField("Accurate to", format_metres),
    "geofence_m": AuditField("Check-in distance limit", format_metres),
    "opens_at": AuditField("Check-in opened", format_instant),
    "closes_at": AuditField("Check-in closed", format_instant),
    "dismissal_reason": AuditField("Why dismissed"),
    "resolution_note": AuditField("Resolution"),
}

# The keys of `error_details` that are displayed as fields of the event.
ERROR_DETAIL_KEYS = ("distance_m", "accuracy_m", "geofence_m", "opens_at", "closes_at")

# Internal values, and those that repeat the summary, actor or times of their event.
HIDDEN_KEYS = {
    *(
        f"{prefix}_{suffix}"
        for prefix in ("check_in", "check_out")
        for suffix in ("device_at", "recorded_at", "time_marks")
    ),
    "accepted_visit_id",
    "administration_id",
    "closed_at",
    "decided_at",
    "decided_by",
    "disabled_at",
    "entered_by",
    "error_details",
    "frozen_doses",
    "is_edited",
    "is_stop_scheduled",
    "manual_checkin_decided_at",
    "medication_id",
    "recorded_at",
    "resolved_at",
    "resolved_by",
    "service_user_id",
    "superseded_administration_id",
}
