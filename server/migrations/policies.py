"""SQL fragments for row-level policies. Released migrations use these: add, but never change."""

from alembic import op

# A function call inside a scalar subquery runs once per statement instead of once per row.
IN_ORGANISATION = "org_id = (SELECT get_org_id())"
CURRENT_WORKER_ID = "(SELECT get_worker_id())"
IS_OWN = f"worker_id = {CURRENT_WORKER_ID}"
# With the comparison outside the subquery, the planner would expect 1% of rows to pass it.
IS_ADMIN = "(SELECT get_worker_role() IN ('coordinator', 'administrator'))"
IS_ADMINISTRATOR = "(SELECT get_worker_role() = 'administrator')"


def build_service_user_condition(column: str = "service_user_id") -> str:
    assigned_ids = "(SELECT list_assigned_service_user_ids())::uuid[]"
    return f"({column} = ANY({assigned_ids}) OR {IS_ADMIN})"


def build_parent_condition(table: str, column: str, parent_table: str) -> str:
    """Require a visible parent row, which a foreign key alone does not."""
    parent = f"SELECT FROM {parent_table} parent WHERE parent.id = {table}.{column}"
    return f"({table}.{column} IS NULL OR EXISTS ({parent}))"


CAN_READ_SERVICE_USER = build_service_user_condition()


def enable_row_level_security(
    table: str, *, job_privileges: str = "SELECT", org_column: str = "org_id"
) -> None:
    """Deny requests everything. Jobs see one organisation, or all if they have set none."""
    op.execute(f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY")
    op.execute(f"GRANT {job_privileges} ON {table} TO homeround_job")
    op.execute(
        f"CREATE POLICY job_all ON {table} TO homeround_job"
        f" USING ((SELECT get_org_id()) IS NULL OR {org_column} = (SELECT get_org_id()))"
    )


def allow_requests(
    table: str, commands: str, condition: str = "true", *, scope: str = IN_ORGANISATION
) -> None:
    """Grant the comma-separated `commands` on the organisation's rows that meet `condition`."""
    op.execute(f"GRANT {commands} ON {table} TO homeround_request")
    for command in commands.split(", "):
        clause = "WITH CHECK" if command == "INSERT" else "USING"
        op.execute(
            f"CREATE POLICY request_{command.lower()} ON {table} FOR {command}"
            f" TO homeround_request {clause} ({scope} AND ({condition}))"
        )
