from enum import StrEnum


class LateEntryKind(StrEnum):
    VISIT_ENTERED = "visit_entered"
    VISIT_CLOSED = "visit_closed"
    RECORDS_ADDED = "records_added"
    CORRECTION = "correction"
