from datetime import timedelta

from sqlalchemy import delete

from homeround.alerts.models import Alert
from homeround.core.dependencies import Resources

ALERT_RETENTION_PERIOD = timedelta(days=90)


async def purge_old_alerts(resources: Resources) -> None:
    cutoff = resources.clock.get_time() - ALERT_RETENTION_PERIOD
    async with resources.database.begin_transaction(None) as session:
        await session.execute(delete(Alert).where(Alert.created_at < cutoff))
