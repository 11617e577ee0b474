from enum import StrEnum


class VisitStatus(StrEnum):
    SCHEDULED = "scheduled"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    MISSED = "missed"
    CANCELLED = "cancelled"


class CheckMethod(StrEnum):
    GPS = "gps"
    QR = "qr"
    MANUAL = "manual"


class MissedReason(StrEnum):
    NO_CHECK_IN = "no_check_in"
    NO_ACCESS = "no_access"
