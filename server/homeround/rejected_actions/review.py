"""The office's decision on rejected actions: accept them into the record, or dismiss them."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import exists, select

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.audit.service import update_with_audit
from homeround.core.context import RequestContext
from homeround.core.errors import ApiError, EditConflictError, NotFoundError
from homeround.core.local_time import format_day_and_time
from homeround.database.queries import acquire_advisory_lock, get_row
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import close_obsolete_follow_ups
from homeround.rejected_actions.acceptance import apply_rejected_action
from homeround.rejected_actions.enums import ReviewStatus
from homeround.rejected_actions.errors import ActionNotAcceptableError
from homeround.rejected_actions.models import RejectedAction
from homeround.visits.events import publish_care_event
from homeround.visits.locking import lock_visits
from homeround.visits.models import Visit


async def accept_actions(context: RequestContext, ids: Collection[UUID]) -> None:
    """Apply all the actions in their order of upload, or none."""
    actions = await _lock_pending_actions(context, ids)
    for action in actions:
        try:
            visit = await apply_rejected_action(context, action)
        except ApiError as error:
            raise ActionNotAcceptableError(
                f"Rejected action {action.id} cannot be applied: {error.message}",
                {"id": action.id, "cause": error.code},
            ) from error
        values = {"status": ReviewStatus.ACCEPTED, "accepted_visit_id": visit.id}
        await _record_decision(context, action, "accept", values)
    await _announce_decision(context, actions, "The entries were added to the care record.")


async def dismiss_actions(context: RequestContext, ids: Collection[UUID], reason: str) -> None:
    actions = await _lock_pending_actions(context, ids)
    for action in actions:
        values = {"status": ReviewStatus.DISMISSED, "dismissal_reason": reason}
        await _record_decision(context, action, "dismiss", values)
    note = f"The entries were not added to the care record. Reason: {reason}"
    await _announce_decision(context, actions, note)


async def _lock_pending_actions(
    context: RequestContext, ids: Collection[UUID]
) -> Sequence[RejectedAction]:
    """Take the same locks as a queued write, in the same order, and then the actions' own."""
    session = context.session
    statement = (
        select(RejectedAction)
        .where(RejectedAction.id.in_(ids))
        .order_by(RejectedAction.sequence_number)
    )
    actions = (await session.scalars(statement)).all()
    if missing_ids := set(ids) - {action.id for action in actions}:
        raise NotFoundError(f"No rejected_action with id {missing_ids.pop()}")

    for service_user_id in sorted(
        {item.service_user_id for item in actions if item.service_user_id}
    ):
        await acquire_advisory_lock(session, service_user_id)
    await lock_visits(context, Visit.id.in_({action.visit_id for action in actions}))
    locked_actions = await session.scalars(
        statement.with_for_update().execution_options(populate_existing=True)
    )
    for action in locked_actions:
        if action.status != ReviewStatus.PENDING:
            raise EditConflictError(f"Rejected action {action.id} is already {action.status}")
    return actions


async def _record_decision(
    context: RequestContext, action: RejectedAction, name: str, values: Mapping[str, object]
) -> None:
    action.is_reported_given = False
    await update_with_audit(
        context,
        action,
        {**values, "decided_by": context.actor_id, "decided_at": context.now},
        action=name,
        service_user_id=action.service_user_id,
        visit_id=action.visit_id,
    )


async def _announce_decision(
    context: RequestContext, actions: Sequence[RejectedAction], note: str
) -> None:
    """Tell each author, and resolve the follow-up of each visit that has nothing left to review."""
    first_actions = {(action.visit_id, action.worker_id): action for action in reversed(actions)}
    for action in first_actions.values():
        entry_time = format_day_and_time(action.occurred_at, context.zone)
        await send_alert(
            context,
            [action.worker_id],
            AlertType.FLAG_FOLLOWUP,
            title=f"The office reviewed your entries from {entry_time}",
            body=note,
            visit_id=action.accepted_visit_id or action.visit_id,
            service_user_id=action.service_user_id,
        )

    for visit_id in {action.visit_id for action in actions}:
        has_pending_actions = exists().where(
            RejectedAction.visit_id == visit_id, RejectedAction.status == ReviewStatus.PENDING
        )
        if not await context.session.scalar(select(has_pending_actions)):
            causes = [FollowUpCause.REJECTED_ACTIONS]
            signed_note = f"Reviewed by {context.actor.full_name}. {note}"
            await close_obsolete_follow_ups(context, visit_id, causes, signed_note)
        if visit_id is not None:
            await publish_care_event(context, await get_row(context.session, Visit, visit_id))
