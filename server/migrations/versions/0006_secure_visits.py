"""Add row-level policies to visits and the entries made at them."""

from alembic import op

from migrations.policies import (
    CAN_READ_SERVICE_USER,
    CURRENT_WORKER_ID,
    IS_ADMIN,
    IS_OWN,
    allow_requests,
    build_parent_condition,
    enable_row_level_security,
)

revision = "0006"
down_revision = "0005"

# `find_action_visit` links a rejected action to a visit that its author may no longer see.
# `get_visit_card` gives the name and address on a worker's own visit, even a cancelled one.
# `find_last_note_id` reads one index entry, where a query under policies sorts every note.
# `is_dose_given_by_colleague` checks the caller's reported Given against hidden rows too.
CREATE_FUNCTIONS = """
CREATE FUNCTION find_action_visit(visit_id uuid, task_id uuid)
RETURNS TABLE (
    id uuid, service_user_id uuid, worker_id uuid, planned_start timestamptz,
    planned_end timestamptz, is_holder boolean, open_follow_up_causes text[]
)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT id, service_user_id, worker_id, planned_start, planned_end,
        worker_id IS NOT DISTINCT FROM get_worker_id() OR EXISTS (
            SELECT FROM visit_release r
            WHERE r.visit_id = visit.id AND r.worker_id = get_worker_id()
        ),
        ARRAY(
            SELECT cause::text FROM follow_up f WHERE f.visit_id = visit.id AND resolved_at IS NULL
        )
    FROM visit
    WHERE org_id = get_org_id()
        AND id = coalesce((SELECT task.visit_id FROM task WHERE task.id = $2), $1)
$$;

CREATE FUNCTION get_visit_card(visit_id uuid) RETURNS json
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT json_build_object('id', service_user.id, 'full_name', full_name, 'address', address)
    FROM visit JOIN service_user ON service_user.id = visit.service_user_id
    WHERE visit.id = $1 AND visit.org_id = get_org_id() AND visit.worker_id = get_worker_id()
$$;

CREATE FUNCTION find_last_note_id(service_user_id uuid, excluded_visit_id uuid, cutoff timestamptz)
RETURNS uuid LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    RETURN (
        SELECT id FROM note
        WHERE org_id = get_org_id() AND note.service_user_id = $1
            AND visit_id <> $2 AND occurred_at <= $3
        ORDER BY occurred_at DESC LIMIT 1
    );
END $$;

CREATE FUNCTION is_dose_given_by_colleague(rejected_action_id uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT EXISTS (
        SELECT FROM med_administration given
        WHERE service_user_id = own.service_user_id AND medication_id = own.medication_id
            AND due_at = own.due_at AND recorded_by <> own.worker_id
            AND outcome = 'given' AND NOT is_voided
            AND NOT EXISTS (
                SELECT FROM med_administration WHERE superseded_administration_id = given.id
            )
        UNION ALL
        SELECT FROM rejected_action
        WHERE service_user_id = own.service_user_id AND medication_id = own.medication_id
            AND due_at = own.due_at AND worker_id <> own.worker_id AND is_reported_given
    )
    FROM rejected_action own WHERE id = $1 AND worker_id = get_worker_id() AND is_reported_given
$$;

REVOKE EXECUTE ON FUNCTION
    find_action_visit, get_visit_card, find_last_note_id, is_dose_given_by_colleague
FROM PUBLIC;
GRANT EXECUTE ON FUNCTION
    find_action_visit, get_visit_card, find_last_note_id, is_dose_given_by_colleague
TO homeround_request;
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTIONS)

    has_service_user = build_parent_condition("visit", "service_user_id", "service_user")
    has_worker = build_parent_condition("visit", "worker_id", "worker")
    enable_row_level_security("visit", job_privileges="SELECT, INSERT, UPDATE")
    allow_requests("visit", "SELECT", f"{IS_OWN} OR {CAN_READ_SERVICE_USER}")
    allow_requests("visit", "INSERT", f"{IS_ADMIN} AND {has_service_user} AND {has_worker}")
    allow_requests("visit", "UPDATE", f"({IS_OWN} OR {IS_ADMIN}) AND {has_worker}")

    enable_row_level_security("visit_release")
    enable_row_level_security("task", job_privileges="SELECT, INSERT")
    for table in ("visit_release", "task"):
        has_visit = build_parent_condition(table, "visit_id", "visit")
        allow_requests(table, "SELECT", CAN_READ_SERVICE_USER)
        allow_requests(table, "INSERT", f"{IS_ADMIN} AND {has_visit}")
    allow_requests("task", "UPDATE", CAN_READ_SERVICE_USER)

    has_visit = build_parent_condition("note", "visit_id", "visit")
    enable_row_level_security("note")
    allow_requests("note", "SELECT", CAN_READ_SERVICE_USER)
    allow_requests(
        "note",
        "INSERT",
        f"(author_id = {CURRENT_WORKER_ID} OR {IS_ADMIN})"
        f" AND {CAN_READ_SERVICE_USER} AND {has_visit}",
    )

    has_visit = build_parent_condition("late_entry", "visit_id", "visit")
    enable_row_level_security("late_entry")
    allow_requests("late_entry", "SELECT", IS_ADMIN)
    allow_requests("late_entry", "INSERT", f"{IS_ADMIN} AND {has_visit}")

    enable_row_level_security("action_receipt", job_privileges="SELECT, DELETE")
    allow_requests("action_receipt", "SELECT, INSERT, UPDATE", IS_OWN)

    enable_row_level_security("rejected_action")
    allow_requests(
        "rejected_action",
        "SELECT",
        f"{IS_OWN} OR {IS_ADMIN} OR (is_reported_given AND {CAN_READ_SERVICE_USER})",
    )
    allow_requests("rejected_action", "INSERT", f"{IS_OWN} AND status = 'pending'")
    allow_requests("rejected_action", "UPDATE", f"({IS_OWN} AND status = 'pending') OR {IS_ADMIN}")
