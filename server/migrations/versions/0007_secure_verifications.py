"""Add row-level policies to pill verifications. Only the job role can write a result."""

from migrations.policies import (
    CAN_READ_SERVICE_USER,
    CURRENT_WORKER_ID,
    allow_requests,
    build_parent_condition,
    enable_row_level_security,
)

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    table = "pill_verification"
    has_administration = build_parent_condition(table, "administration_id", "med_administration")
    enable_row_level_security(table, job_privileges="SELECT, UPDATE")
    allow_requests(table, "SELECT", CAN_READ_SERVICE_USER)
    allow_requests(
        table,
        "INSERT",
        f"created_by = {CURRENT_WORKER_ID} AND status = 'pending'"
        f" AND {CAN_READ_SERVICE_USER} AND {has_administration}",
    )
