"""Make the audit trail append-only, and readable by the office alone."""

from alembic import op

from migrations.policies import IS_ADMIN, allow_requests, enable_row_level_security

revision = "0003"
down_revision = "0002"

# Privileges stop the request and job roles. The trigger stops the table's owner too.
CREATE_TRIGGER = """
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_event is append-only' USING ERRCODE = 'insufficient_privilege';
END $$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_event
FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
"""


def upgrade() -> None:
    enable_row_level_security("audit_event", job_privileges="INSERT")
    allow_requests("audit_event", "SELECT", IS_ADMIN)
    allow_requests("audit_event", "INSERT")
    op.execute(CREATE_TRIGGER)
