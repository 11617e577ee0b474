"""Add row-level policies to organisations, workers, credentials, alerts and follow-ups."""

from alembic import op

from migrations.policies import (
    CAN_READ_SERVICE_USER,
    CURRENT_WORKER_ID,
    IS_ADMIN,
    IS_ADMINISTRATOR,
    IS_OWN,
    allow_requests,
    build_parent_condition,
    enable_row_level_security,
)

revision = "0004"
down_revision = "0003"

IS_OWN_ORGANISATION = "id = (SELECT get_org_id())"
IS_OWN_AUTH_USER = f"id = (SELECT auth_user_id FROM worker WHERE worker.id = {CURRENT_WORKER_ID})"

# Sign-in has no identity yet. These functions reveal only the ids needed to assume one.
CREATE_FUNCTIONS = """
CREATE FUNCTION find_identity_by_email(email text) RETURNS TABLE (org_id uuid, worker_id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT org_id, id FROM worker WHERE worker.email = $1 $$;

CREATE FUNCTION find_identity_by_password_token(token_hash text)
RETURNS TABLE (org_id uuid, worker_id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp
AS $$ SELECT org_id, worker_id FROM password_token WHERE password_token.token_hash = $1 $$;

REVOKE EXECUTE ON FUNCTION find_identity_by_email, find_identity_by_password_token FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_identity_by_email, find_identity_by_password_token
TO homeround_request;
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTIONS)
    op.execute("GRANT SELECT, INSERT, UPDATE, DELETE ON rate_limit TO homeround_request")
    op.execute("GRANT SELECT, DELETE ON rate_limit TO homeround_job")

    enable_row_level_security("organisation", org_column="id")
    allow_requests("organisation", "SELECT", scope=IS_OWN_ORGANISATION)
    allow_requests("organisation", "UPDATE", IS_ADMINISTRATOR, scope=IS_OWN_ORGANISATION)

    enable_row_level_security("worker")
    allow_requests("worker", "SELECT")
    allow_requests("worker", "INSERT", IS_ADMINISTRATOR)
    allow_requests("worker", "UPDATE", f"id = {CURRENT_WORKER_ID} OR {IS_ADMINISTRATOR}")

    enable_row_level_security("leave_balance")
    allow_requests("leave_balance", "SELECT", f"{IS_OWN} OR {IS_ADMIN}")
    allow_requests("leave_balance", "INSERT, UPDATE", IS_ADMINISTRATOR)

    enable_row_level_security("auth_user", job_privileges="SELECT (id)")
    allow_requests("auth_user", "SELECT", f"{IS_OWN_AUTH_USER} OR {IS_ADMIN}")
    allow_requests("auth_user", "INSERT", IS_ADMINISTRATOR)
    allow_requests("auth_user", "UPDATE", IS_OWN_AUTH_USER)

    for table in ("auth_session", "password_token"):
        enable_row_level_security(table, job_privileges="SELECT, DELETE")
        allow_requests(table, "SELECT, INSERT, UPDATE, DELETE", f"{IS_OWN} OR {IS_ADMINISTRATOR}")

    enable_row_level_security("outbox_message", job_privileges="SELECT, UPDATE, DELETE")
    allow_requests("outbox_message", "INSERT")

    enable_row_level_security("alert", job_privileges="SELECT, INSERT, DELETE")
    allow_requests("alert", "SELECT", f"{IS_OWN} OR {IS_ADMIN}")
    allow_requests("alert", "INSERT", build_parent_condition("alert", "worker_id", "worker"))
    allow_requests("alert", "UPDATE", IS_OWN)

    enable_row_level_security("follow_up", job_privileges="SELECT, INSERT, UPDATE")
    allow_requests(
        "follow_up",
        "SELECT, INSERT, UPDATE",
        f"raised_by = {CURRENT_WORKER_ID} OR {CAN_READ_SERVICE_USER}",
    )
