from sqlalchemy import delete

from homeround.core.dependencies import Resources
from homeround.queued_actions.models import ActionReceipt
from homeround.queued_actions.rules import MAX_ACTION_AGE


async def purge_action_receipts(resources: Resources) -> None:
    """Delete old receipts. A later repeat conflicts with its own row and goes to the office."""
    cutoff = resources.clock.get_time() - MAX_ACTION_AGE
    async with resources.database.begin_transaction(None) as session:
        await session.execute(delete(ActionReceipt).where(ActionReceipt.recorded_at < cutoff))
