"""Derivation of the time of care from the device's clock and the server's."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from homeround.queued_actions.enums import TimeMark

CLOCK_TOLERANCE = timedelta(minutes=5)
MAX_ACTION_AGE = timedelta(days=30)
# A routine clock adjustment between the tap and the upload puts the result slightly in the future.
FUTURE_TOLERANCE = timedelta(seconds=5)


@dataclass(frozen=True)
class ActionTimes:
    device_at: datetime | None
    recorded_at: datetime
    occurred_at: datetime
    marks: tuple[TimeMark, ...] = ()

    @property
    def is_verified(self) -> bool:
        return TimeMark.TIME_UNVERIFIED not in self.marks


def derive_times(
    *,
    device_at: datetime,
    recorded_at: datetime,
    device_sent_at: datetime | None,
    clock_offset_ms: float | None,
    planned_window: tuple[datetime, datetime] | None,
) -> ActionTimes:
    """Convert `device_at` to server time.

    `device_sent_at` gives the clock offset at the upload and `clock_offset_ms` is the offset that
    the device knew at the tap. If they disagree, the device's clock changed in between, and the
    result nearer `planned_window` is used.
    """
    candidates = []
    if device_sent_at is not None:
        candidates.append(device_at + (recorded_at - device_sent_at))
    if clock_offset_ms is not None:
        candidates.append(device_at + timedelta(milliseconds=clock_offset_ms))

    occurred_at = candidates[0] if candidates else device_at
    has_clock_changed = any(abs(other - occurred_at) > CLOCK_TOLERANCE for other in candidates)
    if has_clock_changed and planned_window is not None:
        occurred_at = min(
            candidates,
            key=lambda instant: (_measure_gap(instant, *planned_window), instant > recorded_at),
        )

    is_plausible = -FUTURE_TOLERANCE <= recorded_at - occurred_at <= MAX_ACTION_AGE
    occurred_at = min(occurred_at, recorded_at) if is_plausible else recorded_at

    marks = _list_gap_causes(delay=recorded_at - occurred_at, skew=occurred_at - device_at)
    if has_clock_changed or not is_plausible:
        marks.append(TimeMark.TIME_UNVERIFIED)
    return ActionTimes(device_at, recorded_at, occurred_at, tuple(marks))


def _measure_gap(instant: datetime, start: datetime, end: datetime) -> timedelta:
    return max(start - instant, instant - end, timedelta(0))


def _list_gap_causes(*, delay: timedelta, skew: timedelta) -> list[TimeMark]:
    causes = {TimeMark.DELAYED_SYNC: delay, TimeMark.CLOCK_SKEW: skew}
    marks = [mark for mark, gap in causes.items() if abs(gap) > CLOCK_TOLERANCE]
    if not marks and abs(delay + skew) > CLOCK_TOLERANCE:
        return list(causes)
    return marks
