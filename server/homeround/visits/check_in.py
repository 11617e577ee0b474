"""The two ways in which a worker's arrival is recorded: check-in and no access."""

from sqlalchemy import exists, select

from homeround.core.context import RequestContext
from homeround.core.local_time import format_clock_time, format_day_and_time
from homeround.doses.service import freeze_doses
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.models import FollowUp
from homeround.follow_ups.service import close_obsolete_follow_ups
from homeround.notes.schemas import NoteContent
from homeround.notes.service import add_note
from homeround.queued_actions.action import (
    ActionDefinition,
    CareAction,
    apply_action_values,
    open_action_follow_up,
)
from homeround.queued_actions.enums import ActionType
from homeround.visits.enums import CheckMethod, MissedReason, VisitStatus
from homeround.visits.errors import (
    CheckMethodNotAllowedError,
    OutsideCheckInWindowError,
    VisitAlreadyStartedError,
)
from homeround.visits.evidence import build_evidence_values, verify_evidence
from homeround.visits.models import OPEN_VISIT_VALUES
from homeround.visits.queries import load_visit
from homeround.visits.rules import LATE_CHECK_IN_THRESHOLD, classify_time, get_check_in_window
from homeround.visits.schemas import CheckInRequest, NoAccessRequest, VisitResponse


async def record_check_in(
    context: RequestContext, action: CareAction, request: CheckInRequest
) -> VisitResponse:
    visit = action.visit
    is_manual = request.method == CheckMethod.MANUAL
    if not action.is_admin_entry:
        await _verify_arrival(context, action, is_manual=is_manual)
        if is_manual and not context.organisation.allow_manual_checkin:
            raise CheckMethodNotAllowedError("method is manual but allow_manual_checkin is false")
        verify_evidence(context.organisation, action.service_user, request)

    is_after_check_out = (
        visit.check_out_at is not None and action.times.occurred_at > visit.check_out_at
    )
    is_superseded = visit.check_in_at is not None or is_after_check_out
    values = build_evidence_values("check_in", action, request)
    if not visit.is_started:
        await _update_arrival_follow_ups(context, action)
        await _report_access_gained(context, action)
        values |= {"status": VisitStatus.IN_PROGRESS, **OPEN_VISIT_VALUES}
    await apply_action_values(
        context, action, visit, values, name="check_in", is_superseded=is_superseded
    )
    if is_manual and not action.is_admin_entry:
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.MANUAL_CHECK_IN,
            title="Manual check-in",
            detail=request.reason or "",
        )
    return await load_visit(context, visit.id, is_admin=action.is_admin_entry)


async def record_no_access(
    context: RequestContext, action: CareAction, request: NoAccessRequest
) -> VisitResponse:
    visit = action.visit
    if not action.is_admin_entry:
        await _verify_arrival(context, action, is_manual=True)

    # An accepted report does not close a visit that is no longer this worker's to make.
    is_superseded = visit.is_started or visit.is_cancelled or visit.worker_id != action.author_id
    if not is_superseded:
        await _update_arrival_follow_ups(context, action)
    values = {
        "status": VisitStatus.MISSED,
        "missed_reason": MissedReason.NO_ACCESS,
        "closed_at": context.now,
    }
    await apply_action_values(
        context,
        action,
        visit,
        values,
        name="no_access",
        is_superseded=is_superseded,
        audit_values={"reason": request.reason},
    )
    if not is_superseded:
        await freeze_doses(context, [visit.id])
    add_note(context, action, NoteContent(body=request.reason, is_concern=True))
    # The follow-up of a rejected report was opened when the report was captured.
    if not action.is_admin_entry:
        await open_action_follow_up(
            context, action, FollowUpCause.NO_ACCESS, title="No answer", detail=request.reason
        )
    return await load_visit(context, visit.id, is_admin=action.is_admin_entry)


CHECK_IN_ACTION = ActionDefinition(ActionType.CHECK_IN, CheckInRequest, record_check_in)
NO_ACCESS_ACTION = ActionDefinition(ActionType.NO_ACCESS, NoAccessRequest, record_no_access)


async def _verify_arrival(context: RequestContext, action: CareAction, *, is_manual: bool) -> None:
    visit, occurred_at = action.visit, action.times.occurred_at
    if visit.is_started:
        raise VisitAlreadyStartedError(visit)
    opens_at, closes_at = get_check_in_window(
        visit.planned_start, visit.planned_end, is_manual=is_manual
    )
    if classify_time(occurred_at, opens_at, closes_at) == "open":
        return
    if action.times.is_verified:
        raise OutsideCheckInWindowError(
            f"occurred_at {occurred_at} is not between {opens_at} and {closes_at}",
            {"opens_at": opens_at, "closes_at": closes_at, "occurred_at": occurred_at},
        )
    await open_action_follow_up(
        context,
        action,
        FollowUpCause.TIME_UNVERIFIED,
        title="Arrival time needs checking",
        detail=(
            f"the arrival is recorded as {format_day_and_time(occurred_at, context.zone)},"
            " outside the visit's time, and the phone's clock may have been wrong."
        ),
    )


async def _update_arrival_follow_ups(context: RequestContext, action: CareAction) -> None:
    """A punctual arrival resolves the lateness follow-ups. A late one is late, but not missed."""
    visit, times = action.visit, action.times
    arrival_time = format_clock_time(times.occurred_at, context.zone)
    is_on_time = times.occurred_at <= visit.planned_start + LATE_CHECK_IN_THRESHOLD

    causes = [FollowUpCause.MISSED_VISIT, *([FollowUpCause.LATE_CHECK_IN] if is_on_time else [])]
    note = f"The care worker arrived at {arrival_time}."
    await close_obsolete_follow_ups(context, visit.id, causes, note)
    if visit.missed_reason == MissedReason.NO_CHECK_IN and not is_on_time:
        planned_time = format_clock_time(visit.planned_start, context.zone)
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.LATE_CHECK_IN,
            title="Late arrival",
            detail=f"the care worker arrived at {arrival_time} for the {planned_time} visit.",
        )


async def _report_access_gained(context: RequestContext, action: CareAction) -> None:
    """Append the check-in time to the visit's no-access follow-up, if that is still open."""
    if action.visit.missed_reason != MissedReason.NO_ACCESS:
        return
    is_open = exists().where(
        FollowUp.visit_id == action.visit.id,
        FollowUp.cause == FollowUpCause.NO_ACCESS,
        FollowUp.resolved_at.is_(None),
    )
    if await context.session.scalar(select(is_open)):
        check_in_time = format_clock_time(action.times.occurred_at, context.zone)
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.NO_ACCESS,
            title="Checked in after no answer",
            detail=f"the care worker checked in at {check_in_time}.",
        )
