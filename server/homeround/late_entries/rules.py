from collections.abc import Mapping
from datetime import datetime

from homeround.core.errors import InvalidFieldError
from homeround.visits.models import Visit
from homeround.visits.rules import MAX_VISIT_DURATION


def verify_instants(visit: Visit, instants: Mapping[str, datetime | None], now: datetime) -> None:
    """Check the times of care that the office enters for `visit`, given by field name."""
    earliest = visit.planned_start - MAX_VISIT_DURATION
    latest = min(now, visit.planned_end + MAX_VISIT_DURATION)
    for field, instant in instants.items():
        if instant is not None and not earliest <= instant <= latest:
            raise InvalidFieldError(field, "must be in the past and within a day of the visit")

    check_in_at = instants.get("check_in_at") or visit.check_in_at
    check_out_at = instants.get("check_out_at") or visit.check_out_at
    if check_in_at and check_out_at and check_out_at < check_in_at:
        raise InvalidFieldError("check_out_at", "must not be before the check-in")
