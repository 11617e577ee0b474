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
    """A clock that runs in real time from the instant that it was last set to."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
