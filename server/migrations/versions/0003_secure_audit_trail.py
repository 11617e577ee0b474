"""Make the audit trail append-only, and readable by the office alone."""

from alembic import op

from migrations.policies import IS_ADMIN, allow_requests, enable_row_level_security

revision = "0003"
down_revision = "0002"

# Privileges stop the request and job roles. The triggers stop the table's owner too, except for
# two changes to `old_values` and `new_values`: the erasure of a service user clears them, and a
# key rotation replaces each with a ciphertext of the same length under the new key.
CREATE_TRIGGERS = """
CREATE FUNCTION is_reencryption(old_value bytea, new_value bytea, header bytea) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN new_value IS NOT DISTINCT FROM old_value OR (
    length(new_value) = length(old_value)
    AND substr(old_value, 1, length(header)) <> header
    AND substr(new_value, 1, length(header)) = header
);

CREATE FUNCTION reject_audit_change() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
DECLARE
    erased_id uuid := nullif(current_setting('homeround.erased_service_user_id', true), '');
    key_header bytea := decode(nullif(current_setting('homeround.key_header', true), ''), 'hex');
    expected audit_event;
BEGIN
    IF TG_OP = 'UPDATE' THEN
        expected := OLD;
        expected.old_values := NEW.old_values;
        expected.new_values := NEW.new_values;
        IF NEW IS NOT DISTINCT FROM expected AND (
            (
                NEW.old_values IS NULL AND NEW.new_values IS NULL
                AND erased_id IS NOT NULL
                AND (OLD.service_user_id = erased_id OR OLD.action = 'send_alert')
                AND NOT EXISTS (SELECT FROM service_user WHERE id = erased_id)
            ) OR (
                key_header IS NOT NULL
                AND is_reencryption(OLD.old_values, NEW.old_values, key_header)
                AND is_reencryption(OLD.new_values, NEW.new_values, key_header)
            )
        ) THEN
            RETURN NEW;
        END IF;
    END IF;
    RAISE EXCEPTION 'audit_event is append-only' USING ERRCODE = 'insufficient_privilege';
END $$;

CREATE TRIGGER append_only BEFORE DELETE OR TRUNCATE ON audit_event
FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

CREATE TRIGGER append_only_row BEFORE UPDATE ON audit_event
FOR EACH ROW EXECUTE FUNCTION reject_audit_change();
"""


def upgrade() -> None:
    enable_row_level_security("audit_event", job_privileges="INSERT")
    allow_requests("audit_event", "SELECT", IS_ADMIN)
    allow_requests("audit_event", "INSERT")
    op.execute(CREATE_TRIGGERS)
