"""Records that a worker's device has sent its whole queue and read its visits."""

# A device requests several dates at once, so a row that is already being stamped is skipped. The
# commit does not wait for the disk: a stamp lost in a crash only makes the device look staler.
UPDATE_SYNC_TIME = """
    UPDATE worker SET last_synced_at = get_request_time()
    WHERE :is_queue_empty
        AND id = (SELECT id FROM worker WHERE id = :worker_id FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING set_config('synchronous_commit', 'off', true)
"""
