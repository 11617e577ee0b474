from enum import StrEnum


class ActionType(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    NO_ACCESS = "no_access"
    ADMINISTRATION = "administration"
    TASK = "task"
    NOTE = "note"


class TimeMark(StrEnum):
    DELAYED_SYNC = "delayed_sync"
    CLOCK_SKEW = "clock_skew"
    TIME_UNVERIFIED = "time_unverified"
