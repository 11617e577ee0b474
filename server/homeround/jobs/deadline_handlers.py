"""What happens when a visit passes each of its deadlines."""

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.core.local_time import format_day_and_time
from homeround.database.queries import get_row
from homeround.doses.service import freeze_doses
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import close_obsolete_follow_ups, open_follow_up
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import MissedReason, VisitStatus
from homeround.visits.events import publish_care_event
from homeround.visits.models import Visit
from homeround.visits.rules import LATE_CHECK_IN_THRESHOLD


async def mark_visit_missed(context: ServiceContext, visit: Visit) -> None:
    await freeze_doses(context, [visit.id])
    values = {
        "status": VisitStatus.MISSED,
        "missed_reason": MissedReason.NO_CHECK_IN,
        "closed_at": context.now,
    }
    await update_with_audit(
        context,
        visit,
        values,
        action="mark_missed",
        service_user_id=visit.service_user_id,
        visit_id=visit.id,
    )
    causes = [FollowUpCause.LATE_CHECK_IN, FollowUpCause.UNASSIGNED_VISIT]
    await close_obsolete_follow_ups(context, visit.id, causes, "This became a missed visit.")
    await _open_visit_follow_up(
        context, visit, FollowUpCause.MISSED_VISIT, "Missed visit", "Nobody checked in."
    )
    await publish_care_event(context, visit)


async def report_unassigned_visit(context: ServiceContext, visit: Visit) -> None:
    await _open_visit_follow_up(
        context, visit, FollowUpCause.UNASSIGNED_VISIT, "Unassigned visit", "Nobody is due to go."
    )


async def send_visit_due_alert(context: ServiceContext, visit: Visit) -> None:
    is_late = visit.planned_start + LATE_CHECK_IN_THRESHOLD <= context.now
    if not is_late:
        body = await _describe_visit(context, visit)
        await _alert_visit_worker(context, visit, AlertType.VISIT_DUE, "Visit due soon", body)


async def report_late_check_in(context: ServiceContext, visit: Visit) -> None:
    await _open_visit_follow_up(
        context, visit, FollowUpCause.LATE_CHECK_IN, "No check-in yet", "Nobody has checked in."
    )
    body = f"{await _describe_visit(context, visit)} If you are running late, call the office."
    await _alert_visit_worker(context, visit, AlertType.LATE_CHECKIN, "No check-in received", body)


async def report_late_check_out(context: ServiceContext, visit: Visit) -> None:
    detail = "It should have ended over an hour ago."
    await _open_visit_follow_up(
        context, visit, FollowUpCause.LATE_CHECK_OUT, "No check-out yet", detail
    )


async def _describe_visit(context: ServiceContext, visit: Visit) -> str:
    service_user = await get_row(context.session, ServiceUser, visit.service_user_id)
    return f"{service_user.full_name}, {format_day_and_time(visit.planned_start, context.zone)}."


async def _open_visit_follow_up(
    context: ServiceContext, visit: Visit, cause: FollowUpCause, title: str, detail: str
) -> None:
    await open_follow_up(
        context,
        cause,
        title=title,
        summary=f"{await _describe_visit(context, visit)} {detail}",
        visit_id=visit.id,
        service_user_id=visit.service_user_id,
    )


async def _alert_visit_worker(
    context: ServiceContext, visit: Visit, alert_type: AlertType, title: str, body: str
) -> None:
    assert visit.worker_id is not None
    await send_alert(
        context,
        [visit.worker_id],
        alert_type,
        title=title,
        body=body,
        visit_id=visit.id,
        service_user_id=visit.service_user_id,
    )
