"""Checks that a worker's entry was made while they attended the visit."""

from homeround.core.context import ServiceContext
from homeround.follow_ups.enums import FollowUpCause
from homeround.queued_actions.action import CareAction, open_action_follow_up
from homeround.visits.enums import VisitStatus
from homeround.visits.errors import VisitNotInProgressError


async def verify_attendance(context: ServiceContext, action: CareAction) -> None:
    """Raise unless the visit is in progress, or was completed after `occurred_at`."""
    visit = action.visit
    if visit.status == VisitStatus.IN_PROGRESS:
        return
    if visit.status != VisitStatus.COMPLETED:
        raise VisitNotInProgressError(visit)

    # A `check_out_at` that the office entered may be an estimate.
    completed_at = visit.closed_at if visit.entered_by else visit.check_out_at
    if completed_at is not None and action.times.occurred_at < completed_at:
        return
    if action.times.is_verified:
        raise VisitNotInProgressError(visit)
    await open_action_follow_up(
        context,
        action,
        FollowUpCause.TIME_UNVERIFIED,
        title="Time could not be confirmed",
        detail="an entry is timed after the visit, and the phone's clock may have been wrong.",
    )
