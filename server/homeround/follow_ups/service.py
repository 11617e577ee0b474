"""Opens follow-ups, and closes those that later entries make obsolete."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.events.service import publish_event
from homeround.follow_ups.enums import LATENESS_CAUSES, URGENT_CAUSES, FollowUpCause
from homeround.follow_ups.models import IS_OPEN, FollowUp
from homeround.workers.enums import ADMIN_ROLES, Role
from homeround.workers.models import Worker


async def open_follow_up(
    context: ServiceContext,
    cause: FollowUpCause,
    *,
    title: str,
    summary: str,
    visit_id: UUID | None,
    service_user_id: UUID | None,
    raised_by: UUID | None = None,
) -> None:
    """Open a follow-up and alert the office. `raised_by` is told of its resolution.

    If the visit already has an open follow-up for `cause`, `summary` is appended to that one.
    """
    follow_up_id = await context.session.scalar(
        insert(FollowUp)
        .values(
            org_id=context.org_id,
            cause=cause,
            is_urgent=cause in URGENT_CAUSES,
            visit_id=visit_id,
            service_user_id=service_user_id,
            raised_by=raised_by,
            title=title,
            summary=summary,
            created_at=context.now,
        )
        .on_conflict_do_nothing(index_elements=["visit_id", "cause"], index_where=IS_OPEN)
        .returning(FollowUp.id)
    )
    if follow_up_id is None:
        follow_up_id = await _append_summary(context, visit_id, cause, summary)
    if follow_up_id is None:
        return

    await send_alert(
        context,
        await _list_recipient_ids(context),
        AlertType.LATE_CHECKIN if cause in LATENESS_CAUSES else AlertType.FLAG_FOLLOWUP,
        title=title,
        body=summary,
        visit_id=visit_id,
        service_user_id=service_user_id,
    )
    await publish_event(context, "follow_up", follow_up_id)


async def close_obsolete_follow_ups(
    context: ServiceContext, visit_id: UUID, causes: Sequence[FollowUpCause], note: str
) -> None:
    """Resolve the visit's open follow-ups for `causes`, with no resolver and no alert."""
    for follow_up in await _lock_open_follow_ups(context, visit_id, causes):
        await update_with_audit(
            context,
            follow_up,
            {"resolved_at": context.now, "resolution_note": note},
            action="resolve",
            service_user_id=follow_up.service_user_id,
            visit_id=visit_id,
        )
        await publish_event(context, "follow_up", follow_up.id)


async def _lock_open_follow_ups(
    context: ServiceContext, visit_id: UUID | None, causes: Sequence[FollowUpCause]
) -> Sequence[FollowUp]:
    statement = select(FollowUp).where(
        FollowUp.visit_id == visit_id, FollowUp.cause.in_(causes), IS_OPEN
    )
    return (await context.session.scalars(statement.with_for_update())).all()


async def _append_summary(
    context: ServiceContext, visit_id: UUID | None, cause: FollowUpCause, summary: str
) -> UUID | None:
    """Return the id of the extended follow-up, or None if it already holds `summary`."""
    for follow_up in await _lock_open_follow_ups(context, visit_id, [cause]):
        if summary not in follow_up.summary:
            follow_up.summary = f"{follow_up.summary}\n{summary}"
            return follow_up.id
    return None


async def _list_recipient_ids(context: ServiceContext) -> list[UUID]:
    statement = select(Worker.id, Worker.role).where(Worker.active, Worker.role.in_(ADMIN_ROLES))
    workers = (await context.session.execute(statement)).all()
    flag_roles = context.organisation.mar_flag_roles
    recipient_ids = [worker.id for worker in workers if worker.role in flag_roles]
    return recipient_ids or [worker.id for worker in workers if worker.role == Role.ADMINISTRATOR]
