from datetime import UTC, datetime, timedelta


class FakeClock:
    """A clock that moves only when it is told to."""

    def __init__(self, now: datetime) -> None:
        self.set_time(now)

    def get_time(self) -> datetime:
        return self._now

    def set_time(self, now: datetime) -> None:
        self._now = now.astimezone(UTC)

    def advance_time(self, **duration: float) -> None:
        self._now += timedelta(**duration)


class OffsetClock:
    """A clock that runs in real time, `offset` ahead of the system's."""

    def __init__(self, offset: timedelta) -> None:
        self.offset = offset

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self.offset
