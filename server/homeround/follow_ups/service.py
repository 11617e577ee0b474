"""Opens follow-ups, and closes those that later entries make obsolete."""

from collections.abc import Sequence
from uuid import UUID, uuid4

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
    new_id = uuid4()
    statement = (
        insert(FollowUp)
        .values(
            id=new_id,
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
        # The update only locks the open row, so that it cannot be resolved concurrently.
        .on_conflict_do_update(
            index_elements=["visit_id", "cause"], index_where=IS_OPEN, set_={"cause": cause}
        )
        .returning(FollowUp)
        .execution_options(populate_existing=True)
    )
    follow_up = (await context.session.scalars(statement)).one()
    if follow_up.id != new_id:
        if f"\n{summary}\n" in f"\n{follow_up.summary}\n":
            return
        follow_up.summary = f"{follow_up.summary}\n{summary}"
        follow_up.version += 1

    await send_alert(
        context,
        await _list_recipient_ids(context),
        AlertType.LATE_CHECKIN if cause in LATENESS_CAUSES else AlertType.FLAG_FOLLOWUP,
        title=title,
        body=summary,
        visit_id=visit_id,
        service_user_id=service_user_id,
    )
    await publish_event(context, "follow_up", follow_up.id)


async def close_obsolete_follow_ups(
    context: ServiceContext, visit_id: UUID | None, causes: Sequence[FollowUpCause], note: str
) -> None:
    """Resolve the visit's open follow-ups for `causes`, with no resolver and no alert."""
    statement = select(FollowUp).where(
        FollowUp.visit_id == visit_id, FollowUp.cause.in_(causes), IS_OPEN
    )
    for follow_up in await context.session.scalars(statement.with_for_update()):
        await close_follow_up(context, follow_up, note, resolved_by=None)


async def close_follow_up(
    context: ServiceContext, follow_up: FollowUp, note: str, *, resolved_by: UUID | None
) -> None:
    await update_with_audit(
        context,
        follow_up,
        {"resolved_at": context.now, "resolved_by": resolved_by, "resolution_note": note},
        action="resolve",
        service_user_id=follow_up.service_user_id,
        visit_id=follow_up.visit_id,
    )
    await publish_event(context, "follow_up", follow_up.id)


async def _list_recipient_ids(context: ServiceContext) -> list[UUID]:
    statement = select(Worker.id, Worker.role).where(Worker.active, Worker.role.in_(ADMIN_ROLES))
    workers = (await context.session.execute(statement)).all()
    flag_roles = context.organisation.mar_flag_roles
    recipient_ids = [worker.id for worker in workers if worker.role in flag_roles]
    return recipient_ids or [worker.id for worker in workers if worker.role == Role.ADMINISTRATOR]
