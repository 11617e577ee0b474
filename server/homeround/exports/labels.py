"""The words that exports and the audit trail use for stored values."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from homeround.administrations.enums import FlagCause, Outcome
from homeround.core.local_time import format_clock_time, get_local_date
from homeround.follow_ups.enums import FollowUpCause
from homeround.medications.enums import SupportLevel
from homeround.queued_actions.enums import ActionType, TimeMark
from homeround.visits.enums import CheckMethod, MissedReason

Labels = dict[str, str]

OUTCOME_LABELS: Labels = {
    Outcome.GIVEN: "Given",
    Outcome.REFUSED: "Refused",
    Outcome.MISSED: "Missed",
    Outcome.NOT_REQUIRED: "Not required",
}
FLAG_CAUSE_LABELS: Labels = {
    FlagCause.INTERVAL_VIOLATION: "too close to another dose",
    FlagCause.DAILY_LIMIT_VIOLATION: "over the 24-hour limit",
    FlagCause.MEDICATION_STOPPED: "the medicine had been stopped",
    FlagCause.NOT_DUE: "the dose was not due",
}
SUPPORT_LEVEL_LABELS: Labels = {
    SupportLevel.ADMINISTER: "Worker gives it",
    SupportLevel.ASSIST: "Worker helps",
    SupportLevel.PROMPT: "Worker reminds",
    SupportLevel.SELF: "Self-administered",
}
CHECK_METHOD_LABELS: Labels = {
    CheckMethod.GPS: "Location",
    CheckMethod.QR: "QR code",
    CheckMethod.MANUAL: "Manual",
}
MISSED_REASON_LABELS: Labels = {
    MissedReason.NO_CHECK_IN: "No check-in",
    MissedReason.NO_ACCESS: "No answer",
}
TIME_MARK_LABELS: Labels = {
    TimeMark.DELAYED_SYNC: "Sent later",
    TimeMark.CLOCK_SKEW: "Phone's clock was wrong",
    TimeMark.TIME_UNVERIFIED: "Time not verified",
}
ACTION_TYPE_LABELS: Labels = {
    ActionType.CHECK_IN: "Check-in",
    ActionType.CHECK_OUT: "Check-out",
    ActionType.NO_ACCESS: "No answer",
    ActionType.ADMINISTRATION: "Dose",
    ActionType.TASK: "Task",
    ActionType.NOTE: "Note",
}
REJECTION_LABELS: Labels = {
    "already_corrected": "The record had already been corrected",
    "check_method_not_allowed": "That way of checking in was turned off",
    "coordinates_missing": "The person's home had no location set",
    "correction_not_allowed": "It corrected someone else's record",
    "correction_window_closed": "The correction came more than 24 hours later",
    "idempotency_conflict": "The phone had already sent a different version of it",
    "invalid_dose": "The dose did not match the medicine's times",
    "not_found": "The visit was no longer theirs",
    "outside_check_in_window": "The check-in was too early or too late",
    "outside_geofence": "The phone was too far from the home",
    "poor_accuracy": "The phone's location was not accurate enough",
    "qr_code_mismatch": "The QR code was not this person's current one",
    "submitted_while_disabled": "Their account had been disabled",
    "validation_failed": "The entry was incomplete",
    "visit_already_started": "The visit had already been started",
    "visit_cancelled": "The visit had been cancelled",
    "visit_incomplete": "Some tasks or doses were still open",
    "visit_not_in_progress": "The visit was not in progress",
}
FOLLOW_UP_CAUSE_LABELS: Labels = {
    FollowUpCause.FLAGGED_DOSE: "Flagged dose",
    FollowUpCause.CONFLICTING_DOSE_RECORDS: "Conflicting dose records",
    FollowUpCause.CONCERN_NOTE: "Concern",
    FollowUpCause.PACK_MISMATCH: "Pack mismatch",
    FollowUpCause.LATE_CHECK_IN: "Late check-in",
    FollowUpCause.MISSED_VISIT: "Missed visit",
    FollowUpCause.NO_ACCESS: "No answer",
    FollowUpCause.LATE_CHECK_OUT: "No check-out",
    FollowUpCause.MANUAL_CHECK_IN: "Manual check-in",
    FollowUpCause.MANUAL_CHECK_OUT: "Manual check-out",
    FollowUpCause.CHECKLIST_CHANGED: "Change did not reach the phone",
    FollowUpCause.TIME_UNVERIFIED: "Time not verified",
    FollowUpCause.REJECTED_ACTIONS: "Rejected entries",
    FollowUpCause.UNASSIGNED_VISIT: "Unassigned visit",
}


def format_full_date(local_date: date) -> str:
    """Format `local_date` as "8 Jan 2027"."""
    return f"{local_date.day} {local_date:%b %Y}"


def format_full_time(instant: datetime, zone: ZoneInfo) -> str:
    """Format `instant` as "8 Jan 2027, 08:15"."""
    return f"{format_full_date(get_local_date(instant, zone))}, {format_clock_time(instant, zone)}"


def format_duration(minute_count: int) -> str:
    """Format `minute_count` as "45 min", "4 h" or "1 h 30 min"."""
    hours, minutes = divmod(minute_count, 60)
    if not hours:
        return f"{minutes} min"
    return f"{hours} h {minutes} min" if minutes else f"{hours} h"
