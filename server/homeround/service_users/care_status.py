"""Ends and resumes a service user's care."""

from uuid import UUID

from sqlalchemy import select

from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.medications.service import stop_medications_now
from homeround.schedules.models import CareSchedule
from homeround.service_users.locks import lock_active_service_user, lock_service_user
from homeround.service_users.models import ServiceUser
from homeround.service_users.notifications import publish_service_user_change
from homeround.service_users.schemas import EndCareRequest
from homeround.visits.enums import VisitStatus
from homeround.visits.locking import lock_visits
from homeround.visits.models import Visit
from homeround.visits.planning import cancel_visits

# Workers read this in place of the office's reason, which may be news to give in person.
CARE_ENDED_REASON = "Care has ended"


async def end_care(
    context: ServiceContext, service_user_id: UUID, request: EndCareRequest
) -> ServiceUser:
    """Stop the schedules and medications, and cancel the unstarted visits. The record stays."""
    service_user = await lock_active_service_user(
        context, service_user_id, request.expected_version
    )
    values = {"active": False, "care_ended_at": context.now, "care_end_reason": request.reason}
    await update_with_audit(
        context, service_user, values, action="end_care", service_user_id=service_user_id
    )
    await publish_service_user_change(context, service_user_id)

    active_schedules = select(CareSchedule).filter_by(service_user_id=service_user_id, active=True)
    for schedule in await context.session.scalars(active_schedules.with_for_update(key_share=True)):
        await update_with_audit(
            context, schedule, {"active": False}, service_user_id=service_user_id
        )
    await stop_medications_now(context, service_user_id, CARE_ENDED_REASON)
    visits = await lock_visits(
        context,
        Visit.service_user_id == service_user_id,
        Visit.status == VisitStatus.SCHEDULED,
        Visit.planned_end > context.now,
    )
    await cancel_visits(context, visits, CARE_ENDED_REASON)
    return service_user


async def resume_care(
    context: ServiceContext, service_user_id: UUID, expected_version: int | None
) -> ServiceUser:
    """Schedules and medications stay stopped, since they may be out of date."""
    service_user = await lock_service_user(context, service_user_id, expected_version)
    values = {"active": True, "care_ended_at": None, "care_end_reason": None}
    await update_with_audit(
        context, service_user, values, action="resume_care", service_user_id=service_user_id
    )
    await publish_service_user_change(context, service_user_id)
    return service_user
