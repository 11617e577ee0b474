from enum import StrEnum


class VerificationStatus(StrEnum):
    PENDING = "pending"
    VERIFIED = "verified"
    MISMATCH = "mismatch"
    UNABLE = "unable"


class UnableCause(StrEnum):
    NO_PACK_BEFORE = "no_pack_before"
    NO_PACK_AFTER = "no_pack_after"
    UNMATCHED_POCKETS = "unmatched_pockets"
    PARTLY_HIDDEN = "partly_hidden"
    UNCLEAR_BEFORE = "unclear_before"
    UNCLEAR_AFTER = "unclear_after"
    REFILLED_POCKETS = "refilled_pockets"
    NOT_GIVEN = "not_given"
    NO_EXPECTED_COUNT = "no_expected_count"
    ANALYSIS_FAILED = "analysis_failed"
    TIMED_OUT = "timed_out"
