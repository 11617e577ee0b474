"""Deletes rows that are no longer needed. Care records are never among them."""

from sqlalchemy import delete, text

from homeround.alerts.jobs import purge_old_alerts
from homeround.auth.jobs import purge_expired_credentials
from homeround.core.dependencies import Resources
from homeround.jobs.models import HandledDeadline
from homeround.queued_actions.jobs import purge_action_receipts
from homeround.visits.models import Visit


async def purge_expired_rows(resources: Resources) -> None:
    await purge_expired_credentials(resources)
    await purge_action_receipts(resources)
    await purge_old_alerts(resources)
    async with resources.database.begin_transaction(None) as session:
        await session.execute(
            delete(HandledDeadline).where(
                HandledDeadline.visit_id == Visit.id, Visit.closed_at.is_not(None)
            )
        )
        # The broker hides a consumed message but never deletes it.
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
