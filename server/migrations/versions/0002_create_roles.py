"""Create the request and job roles, and the functions that row-level policies call."""

from alembic import op

revision = "0002"
down_revision = "0001"

# Roles are cluster-wide, so another database may have created them, even concurrently.
CREATE_ROLE = """
DO $$ BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{role}') THEN
        BEGIN
            CREATE ROLE {role} NOLOGIN;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END;
    END IF;
    IF NOT pg_has_role('{role}', 'USAGE') THEN
        BEGIN
            GRANT {role} TO CURRENT_USER;
        EXCEPTION WHEN unique_violation THEN NULL;
        END;
    END IF;
END $$
"""

# PL/pgSQL caches its query plans for the life of a connection; SQL functions do not.
CREATE_FUNCTIONS = """
CREATE FUNCTION get_org_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('homeround.org_id', true), '')::uuid;

CREATE FUNCTION get_worker_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('homeround.worker_id', true), '')::uuid;

CREATE FUNCTION get_request_time() RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE
RETURN coalesce(nullif(current_setting('homeround.now', true), '')::timestamptz, now());

CREATE FUNCTION get_worker_role() RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    -- IS TRUE keeps the planner off the index on org_id, which it prefers while the table is small.
    RETURN (
        SELECT role FROM worker
        WHERE id = get_worker_id() AND (org_id = get_org_id()) IS TRUE AND active
    );
END $$;

-- A statement calls this once for each table reference, so the result is cached until it ends.
CREATE FUNCTION list_assigned_service_user_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    assigned_ids uuid[];
BEGIN
    IF current_setting('homeround.assigned_ids_cached_at', true) = statement_timestamp()::text THEN
        RETURN current_setting('homeround.assigned_ids');
    END IF;
    assigned_ids := ARRAY(
        SELECT DISTINCT service_user_id FROM visit
        WHERE worker_id = get_worker_id()
            AND planned_start >= get_request_time() - interval '30 days'
            AND status <> 'cancelled'
    );
    PERFORM set_config('homeround.assigned_ids', assigned_ids::text, true),
        set_config('homeround.assigned_ids_cached_at', statement_timestamp()::text, true);
    RETURN assigned_ids;
END $$;

REVOKE EXECUTE ON FUNCTION get_worker_role, list_assigned_service_user_ids FROM PUBLIC;
GRANT EXECUTE ON FUNCTION get_worker_role, list_assigned_service_user_ids TO homeround_request;
"""


def upgrade() -> None:
    op.execute(CREATE_ROLE.format(role="homeround_request"))
    op.execute(CREATE_ROLE.format(role="homeround_job"))
    op.execute(CREATE_FUNCTIONS)
