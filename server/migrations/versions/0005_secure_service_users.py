"""Add row-level policies to service users, their care plans and their medication records."""

from migrations.policies import (
    CAN_READ_SERVICE_USER,
    CURRENT_WORKER_ID,
    IS_ADMIN,
    allow_requests,
    build_parent_condition,
    build_service_user_condition,
    enable_row_level_security,
)

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    enable_row_level_security("service_user")
    allow_requests("service_user", "SELECT", build_service_user_condition("id"))
    allow_requests("service_user", "INSERT, UPDATE", IS_ADMIN)

    enable_row_level_security("absence")
    enable_row_level_security("medication")
    enable_row_level_security("care_schedule", job_privileges="SELECT, UPDATE")
    for table in ("absence", "medication", "care_schedule"):
        has_service_user = build_parent_condition(table, "service_user_id", "service_user")
        allow_requests(table, "SELECT", CAN_READ_SERVICE_USER)
        allow_requests(table, "INSERT, UPDATE", f"{IS_ADMIN} AND {has_service_user}")

    has_visit = build_parent_condition("med_administration", "visit_id", "visit")
    has_medication = build_parent_condition("med_administration", "medication_id", "medication")
    enable_row_level_security("med_administration")
    allow_requests("med_administration", "SELECT", CAN_READ_SERVICE_USER)
    allow_requests(
        "med_administration",
        "INSERT",
        f"(recorded_by = {CURRENT_WORKER_ID} OR {IS_ADMIN})"
        f" AND {CAN_READ_SERVICE_USER} AND {has_visit} AND {has_medication}",
    )
