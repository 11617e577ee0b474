from enum import StrEnum


class FollowUpCause(StrEnum):
    FLAGGED_DOSE = "flagged_dose"
    CONFLICTING_DOSE_RECORDS = "conflicting_dose_records"
    CONCERN_NOTE = "concern_note"
    PACK_MISMATCH = "pack_mismatch"
    LATE_CHECK_IN = "late_check_in"
    MISSED_VISIT = "missed_visit"
    NO_ACCESS = "no_access"
    LATE_CHECK_OUT = "late_check_out"
    MANUAL_CHECK_IN = "manual_check_in"
    MANUAL_CHECK_OUT = "manual_check_out"
    CHECKLIST_CHANGED = "checklist_changed"
    TIME_UNVERIFIED = "time_unverified"
    REJECTED_ACTIONS = "rejected_actions"
    UNASSIGNED_VISIT = "unassigned_visit"


LATENESS_CAUSES = (
    FollowUpCause.LATE_CHECK_IN,
    FollowUpCause.MISSED_VISIT,
    FollowUpCause.LATE_CHECK_OUT,
)
URGENT_CAUSES = (
    FollowUpCause.NO_ACCESS,
    FollowUpCause.MISSED_VISIT,
    FollowUpCause.CONFLICTING_DOSE_RECORDS,
)
