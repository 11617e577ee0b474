from homeround.core.context import RequestContext
from homeround.core.local_time import format_clock_time
from homeround.doses.service import freeze_doses
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import close_obsolete_follow_ups
from homeround.queued_actions.action import (
    ActionDefinition,
    CareAction,
    apply_action_values,
    open_action_follow_up,
)
from homeround.queued_actions.enums import ActionType
from homeround.visits.attendance import verify_attendance
from homeround.visits.checklist import build_checklist, filter_open_items, split_by_version
from homeround.visits.enums import CheckMethod, VisitStatus
from homeround.visits.errors import VisitIncompleteError, VisitNotInProgressError
from homeround.visits.evidence import build_evidence_values, verify_evidence
from homeround.visits.models import OPEN_VISIT_VALUES
from homeround.visits.queries import load_visit
from homeround.visits.rules import LATE_CHECK_OUT_THRESHOLD
from homeround.visits.schemas import CheckOutRequest, VisitResponse


async def record_check_out(
    context: RequestContext, action: CareAction, request: CheckOutRequest
) -> VisitResponse:
    visit = action.visit
    if not action.is_admin_entry:
        if visit.check_out_at is not None:
            raise VisitNotInProgressError(visit)
        await verify_attendance(context, action)
        verify_evidence(context.organisation, action.service_user, request)

    values = build_evidence_values("check_out", action, request)
    if visit.check_out_at is not None:
        await apply_action_values(
            context, action, visit, values, name="check_out", is_superseded=True
        )
        return await load_visit(context, visit.id, is_admin=action.is_admin_entry)

    await _verify_checklist(context, action, request.checklist_version)
    # Each time includes the latency of its own upload, which can reverse two close taps.
    check_out_at = max(action.times.occurred_at, visit.check_in_at or action.times.occurred_at)
    values["check_out_at"] = check_out_at
    if visit.status != VisitStatus.COMPLETED:
        values |= {**OPEN_VISIT_VALUES, "status": VisitStatus.COMPLETED, "closed_at": context.now}
    await apply_action_values(context, action, visit, values, name="check_out")
    await freeze_doses(context, [visit.id])

    if check_out_at <= visit.planned_end + LATE_CHECK_OUT_THRESHOLD:
        note = f"The care worker checked out at {format_clock_time(check_out_at, context.zone)}."
        await close_obsolete_follow_ups(context, visit.id, [FollowUpCause.LATE_CHECK_OUT], note)
    if request.method == CheckMethod.MANUAL and not action.is_admin_entry:
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.MANUAL_CHECK_OUT,
            title="Manual check-out",
            detail=request.reason or "",
        )
    return await load_visit(context, visit.id, is_admin=action.is_admin_entry)


CHECK_OUT_ACTION = ActionDefinition(ActionType.CHECK_OUT, CheckOutRequest, record_check_out)


async def _verify_checklist(
    context: RequestContext, action: CareAction, checklist_version: str | None
) -> None:
    """Open items that the device knew of block the check-out; the others open a follow-up."""
    visit = await load_visit(context, action.visit.id, is_admin=action.is_admin_entry)
    medication_names = {medication.id: medication.name for medication in visit.medications}
    open_items = filter_open_items(build_checklist(visit.tasks, visit.doses))
    known, unknown = split_by_version(open_items, checklist_version)

    if not known.is_empty and not action.is_admin_entry:
        tasks = [{"id": task.id, "title": task.title} for task in known.tasks]
        doses = [
            {
                "medication_id": dose.medication_id,
                "due_at": dose.due_at,
                "name": medication_names[dose.medication_id],
            }
            for dose in known.doses
        ]
        raise VisitIncompleteError(
            f"{len(tasks)} tasks and {len(doses)} doses have no outcome",
            {"tasks": tasks, "doses": doses},
        )

    if not unknown.is_empty:
        labels = [
            f"{medication_names[dose.medication_id]} {format_clock_time(dose.due_at, context.zone)}"
            for dose in unknown.doses
        ] + [task.title for task in unknown.tasks]
        await open_action_follow_up(
            context,
            action,
            FollowUpCause.CHECKLIST_CHANGED,
            title="Change did not reach the phone",
            detail=f"not on the care worker's phone, and not recorded: {', '.join(labels)}.",
        )
