from enum import StrEnum


class AlertType(StrEnum):
    SCHEDULE_CHANGE = "schedule_change"
    VISIT_DUE = "visit_due"
    LATE_CHECKIN = "late_checkin"
    FLAG_FOLLOWUP = "flag_followup"
    GENERAL = "general"
