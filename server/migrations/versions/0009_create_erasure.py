"""Create the function that erases a service user. Requests can delete no care record otherwise."""

from alembic import op

revision = "0009"
down_revision = "0008"

# The office's messages are free text and encrypted, so the caller finds those that name the
# service user and passes the ids of their alerts and audit events as `message_ids`.
CREATE_FUNCTIONS = """
CREATE FUNCTION get_retention_cutoff() RETURNS timestamptz
LANGUAGE sql STABLE SET search_path = public, pg_temp AS $$
    SELECT get_request_time() - make_interval(years => retention_years)
    FROM organisation WHERE id = get_org_id()
$$;

CREATE FUNCTION erase_service_user(erased_id uuid, message_ids uuid[]) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM FROM service_user
    WHERE id = erased_id AND org_id = get_org_id() AND get_worker_role() = 'administrator'
        AND care_ended_at < get_retention_cutoff()
    FOR UPDATE;
    IF NOT FOUND THEN
        RAISE EXCEPTION 'erased_id is not erasable by the current worker'
        USING ERRCODE = 'insufficient_privilege';
    END IF;

    DELETE FROM alert
    WHERE org_id = get_org_id() AND (
        service_user_id = erased_id OR erased_id = ANY(other_service_user_ids)
        OR (type = 'general' AND id = ANY(message_ids))
    );
    DELETE FROM rejected_action
    WHERE org_id = get_org_id() AND (
        service_user_id = erased_id
        OR service_user_id IS NULL
        AND medication_id IN (SELECT id FROM medication WHERE service_user_id = erased_id)
    );
    DELETE FROM handled_deadline
    WHERE visit_id IN (SELECT id FROM visit WHERE service_user_id = erased_id);
    DELETE FROM task WHERE visit_id IN (SELECT id FROM visit WHERE service_user_id = erased_id);
    DELETE FROM action_receipt WHERE service_user_id = erased_id;
    DELETE FROM follow_up WHERE service_user_id = erased_id;
    DELETE FROM late_entry WHERE service_user_id = erased_id;
    DELETE FROM note WHERE service_user_id = erased_id;
    DELETE FROM pill_verification WHERE service_user_id = erased_id;
    DELETE FROM med_administration WHERE service_user_id = erased_id;
    DELETE FROM medication WHERE service_user_id = erased_id;
    DELETE FROM visit_release WHERE service_user_id = erased_id;
    DELETE FROM visit WHERE service_user_id = erased_id;
    DELETE FROM care_schedule WHERE service_user_id = erased_id;
    DELETE FROM absence WHERE service_user_id = erased_id;
    DELETE FROM service_user WHERE id = erased_id;

    PERFORM set_config('homeround.erased_service_user_id', erased_id::text, true);
    UPDATE audit_event SET old_values = NULL, new_values = NULL
    WHERE org_id = get_org_id() AND (service_user_id = erased_id OR id = ANY(message_ids))
        AND (old_values IS NOT NULL OR new_values IS NOT NULL);
    PERFORM set_config('homeround.erased_service_user_id', '', true);
END $$;

REVOKE EXECUTE ON FUNCTION erase_service_user FROM PUBLIC;
GRANT EXECUTE ON FUNCTION erase_service_user TO homeround_request;
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTIONS)
