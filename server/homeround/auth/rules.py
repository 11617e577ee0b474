from datetime import datetime, timedelta

INACTIVITY_TIMEOUT = timedelta(hours=12)
# A device works offline from a three-day cache, and reports that activity afterwards.
MAX_UNREPORTED_PERIOD = timedelta(days=3)
DISABLED_SUBMISSION_PERIOD = timedelta(days=30)
INVITATION_LIFETIME = timedelta(days=7)
PASSWORD_RESET_LIFETIME = timedelta(hours=1)


def merge_activity_time(stored: datetime, reported: datetime | None, now: datetime) -> datetime:
    """Return a session's time of last activity, given the one that its client reports."""
    if reported is None or now - stored > MAX_UNREPORTED_PERIOD:
        return stored
    return max(stored, min(reported, now))
