"""Checks that a record may be superseded."""

from sqlalchemy import exists, select

from homeround.administrations.errors import (
    AlreadyCorrectedError,
    CorrectionNotAllowedError,
    CorrectionWindowClosedError,
)
from homeround.administrations.models import Administration
from homeround.administrations.rules import AUTHOR_CORRECTION_PERIOD
from homeround.administrations.schemas import AdministrationRequest
from homeround.core.context import ServiceContext
from homeround.core.errors import InvalidFieldError
from homeround.follow_ups.enums import FollowUpCause
from homeround.queued_actions.action import CareAction, open_action_follow_up


async def validate_correction(
    context: ServiceContext,
    action: CareAction,
    request: AdministrationRequest,
    original: Administration,
) -> None:
    if (
        original.visit_id != action.visit.id
        or original.medication_id != request.medication_id
        or request.due_at not in (None, original.due_at)
    ):
        raise InvalidFieldError(
            "superseded_administration_id", "must have the same visit_id, medication_id and due_at"
        )
    is_superseded = exists().where(Administration.superseded_administration_id == original.id)
    if await context.session.scalar(select(is_superseded)):
        raise AlreadyCorrectedError(f"Administration {original.id} has already been superseded")
    if action.is_admin_entry:
        return

    if original.recorded_by != action.author_id:
        raise CorrectionNotAllowedError(f"Administration {original.id} has another author")
    if action.times.occurred_at - original.occurred_at <= AUTHOR_CORRECTION_PERIOD:
        return
    if action.times.is_verified:
        raise CorrectionWindowClosedError(f"Administration {original.id} is over 24 hours old")
    await open_action_follow_up(
        context,
        action,
        FollowUpCause.TIME_UNVERIFIED,
        title="Time could not be confirmed",
        detail="A medicine record may have been changed more than 24 hours after it was made.",
    )
