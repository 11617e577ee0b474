"""Corrections by the office, which have no time limit and are marked wherever they show."""

from uuid import UUID, uuid4

from homeround.administrations.models import Administration
from homeround.administrations.schemas import (
    AdminCorrectionRequest,
    AdministrationRequest,
    AdministrationResponse,
)
from homeround.administrations.service import record_administration
from homeround.core.context import RequestContext
from homeround.database.queries import get_row
from homeround.late_entries.enums import LateEntryKind
from homeround.late_entries.log import log_late_entry
from homeround.queued_actions.action import CareAction
from homeround.queued_actions.rules import ActionTimes
from homeround.service_users.models import ServiceUser
from homeround.visits.events import publish_care_event
from homeround.visits.locking import lock_visit_for_care


async def correct_administration(
    context: RequestContext, administration_id: UUID, correction: AdminCorrectionRequest
) -> AdministrationResponse:
    """Supersede the record under its author's name, with the actor as `entered_by`."""
    original = await get_row(context.session, Administration, administration_id)
    visit = await lock_visit_for_care(context, original.visit_id)
    log_late_entry(
        context, LateEntryKind.CORRECTION, visit, original.recorded_by, correction.reason
    )
    action = CareAction(
        client_id=uuid4(),
        author_id=original.recorded_by,
        visit=visit,
        service_user=await get_row(context.session, ServiceUser, visit.service_user_id),
        times=ActionTimes(None, context.now, original.occurred_at),
        is_admin_entry=True,
        entered_by=context.actor_id,
        late_entry_reason=correction.reason,
    )
    request = AdministrationRequest(
        client_id=action.client_id,
        device_at=context.now,
        visit_id=visit.id,
        medication_id=original.medication_id,
        superseded_administration_id=original.id,
        **correction.model_dump(),
    )
    administration = await record_administration(context, action, request)
    await publish_care_event(context, visit)
    return administration
