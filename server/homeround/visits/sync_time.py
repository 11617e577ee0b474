from sqlalchemy import text

from homeround.core.context import RequestContext

# A device requests several dates at once, so a row that is already being stamped is skipped. The
# commit does not wait for the disk: a stamp lost in a crash only makes the device look staler.
UPDATE_SYNC_TIME = text("""
    UPDATE worker SET last_synced_at = :now
    WHERE id = (SELECT id FROM worker WHERE id = :worker_id FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING set_config('synchronous_commit', 'off', true)
""")


async def record_sync_time(context: RequestContext) -> None:
    """Record that the caller's device has sent its whole queue and read its visits."""
    parameters = {"now": context.now, "worker_id": context.actor_id}
    await context.session.execute(UPDATE_SYNC_TIME, parameters)
