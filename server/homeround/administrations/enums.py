from enum import StrEnum


class Outcome(StrEnum):
    GIVEN = "given"
    REFUSED = "refused"
    MISSED = "missed"
    NOT_REQUIRED = "not_required"


class FlagCause(StrEnum):
    """Why the server flagged an administration, independently of the worker's own flag."""

    INTERVAL_VIOLATION = "interval_violation"
    DAILY_LIMIT_VIOLATION = "daily_limit_violation"
    MEDICATION_STOPPED = "medication_stopped"
    NOT_DUE = "not_due"
