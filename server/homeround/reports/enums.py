from enum import StrEnum


class ReportType(StrEnum):
    PLANNED_VISITS = "planned-visits"
    PUNCTUALITY = "punctuality"
    MISSED_VISITS = "missed-visits"
    MEDICATION_OUTCOMES = "medication-outcomes"
    MANUAL_CHECK_INS = "manual-check-ins"
    FOLLOW_UPS = "follow-ups"


class ReportGrouping(StrEnum):
    WORKER = "worker"
    SERVICE_USER = "service_user"
    CAUSE = "cause"


class ReportCategory(StrEnum):
    """A report puts each of its records into exactly one category."""

    COMPLETED = "completed"
    IN_PROGRESS = "in_progress"
    SCHEDULED = "scheduled"
    MISSED = "missed"
    CANCELLED = "cancelled"

    EARLY = "early"
    ON_TIME = "on_time"
    LATE = "late"
    VERY_LATE = "very_late"

    ATTENDED = "attended"
    NO_CHECK_IN = "no_check_in"
    NO_ACCESS = "no_access"
    UNASSIGNED = "unassigned"

    GIVEN = "given"
    REFUSED = "refused"
    NOT_REQUIRED = "not_required"
    NO_RECORD = "no_record"
    REPORTED_GIVEN = "reported_given"
    PRN_GIVEN = "prn_given"
    PRN_NOT_GIVEN = "prn_not_given"

    GPS = "gps"
    QR = "qr"
    MANUAL = "manual"
    LATE_ENTRY = "late_entry"

    WITHIN_HOUR = "within_hour"
    WITHIN_DAY = "within_day"
    OVER_DAY = "over_day"
    AUTOMATIC = "automatic"
    OPEN = "open"


class ReportMeasure(StrEnum):
    PLANNED_MINUTES = "planned_minutes"
    ACTUAL_MINUTES = "actual_minutes"
    UNTIMED_COUNT = "untimed_count"
    MEDIAN_MINUTES = "median_minutes"
    MAX_MINUTES = "max_minutes"
    MANUAL_CHECK_OUT_COUNT = "manual_check_out_count"
    FLAGGED_COUNT = "flagged_count"
