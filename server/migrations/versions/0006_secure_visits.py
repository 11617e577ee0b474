"""Add row-level policies to visits and the entries made at them."""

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


def upgrade() -> None:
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
    allow_requests("task", "DELETE", f"{IS_ADMIN} AND status = 'open'")

    has_visit = build_parent_condition("note", "visit_id", "visit")
    enable_row_level_security("note")
    allow_requests("note", "SELECT", CAN_READ_SERVICE_USER)
    allow_requests(
        "note",
        "INSERT",
        f"(author_id = {CURRENT_WORKER_ID} OR {IS_ADMIN})"
        f" AND {CAN_READ_SERVICE_USER} AND {has_visit}",
    )
