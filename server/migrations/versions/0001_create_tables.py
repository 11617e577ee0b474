"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def build_enum(*values: str) -> sa.Enum:
    return sa.Enum(*values, native_enum=False, create_constraint=True, length=40)


def upgrade() -> None:
    op.create_table(
        "organisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("checkin_method", build_enum("gps", "qr", "either"), nullable=False),
        sa.Column("geofence_m", sa.Integer(), nullable=False),
        sa.Column("mar_flag_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allow_manual_checkin", sa.Boolean(), nullable=False),
        sa.Column("manual_checkin_decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("office_phone", sa.Text(), nullable=True),
        sa.Column("retention_years", sa.Integer(), server_default="8", nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "periodic_job_run",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("name"),
    )
    op.create_table(
        "rate_limit",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("window_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
    )
    op.create_table(
        "audit_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("time_marks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("old_values", sa.LargeBinary(), nullable=True),
        sa.Column("new_values", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_audit_event_actor_id_at"), "audit_event", ["actor_id", "at"], unique=False
    )
    op.create_index(op.f("ix_audit_event_entity_id"), "audit_event", ["entity_id"], unique=False)
    op.create_index(
        op.f("ix_audit_event_org_id_at_sequence_number"),
        "audit_event",
        ["org_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        "ix_audit_event_person_update",
        "audit_event",
        ["org_id"],
        unique=False,
        postgresql_where=sa.text("action = 'update' AND entity IN ('service_user', 'worker')"),
    )
    op.create_index(
        op.f("ix_audit_event_service_user_id_at"),
        "audit_event",
        ["service_user_id", "at"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_event_visit_id"), "audit_event", ["visit_id"], unique=False)
    op.create_table(
        "auth_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "outbox_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "service_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("care_needs", sa.LargeBinary(), nullable=True),
        sa.Column("access_notes", sa.LargeBinary(), nullable=True),
        sa.Column("allergies", sa.Text(), nullable=True),
        sa.Column("gp_practice", sa.Text(), nullable=True),
        sa.Column("resuscitation_status", sa.Text(), nullable=True),
        sa.Column("contacts", postgresql.JSONB(), nullable=False),
        sa.Column("qr_token", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("care_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("care_end_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_service_user_org_id_full_name"),
        "service_user",
        ["org_id", "full_name"],
        unique=False,
    )
    op.create_table(
        "absence",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("cancelled_visit_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_absence_service_user_id"), "absence", ["service_user_id"], unique=False
    )
    op.create_table(
        "medication",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("lineage_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_medication_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("form", sa.Text(), nullable=True),
        sa.Column("strength", sa.Text(), nullable=True),
        sa.Column("dose", sa.Text(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column("indication", sa.Text(), nullable=True),
        sa.Column(
            "support_level", build_enum("administer", "assist", "prompt", "self"), nullable=False
        ),
        sa.Column("frequency", build_enum("daily", "weekly", "interval", "prn"), nullable=False),
        sa.Column("times", postgresql.ARRAY(sa.Time()), nullable=False),
        sa.Column("days_of_week", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("min_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("max_doses_24h", sa.Integer(), nullable=True),
        sa.Column("ingredient_group", sa.Text(), nullable=True),
        sa.Column("pockets_per_dose", sa.Integer(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("first_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("stop_reason", sa.Text(), nullable=True),
        sa.Column("is_stop_scheduled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["replaced_medication_id"], ["medication.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_medication_service_user_id"), "medication", ["service_user_id"], unique=False
    )
    op.create_table(
        "worker",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role", build_enum("care_worker", "coordinator", "administrator"), nullable=False
        ),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("emergency_contact", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("disabled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["auth_user_id"], ["auth_user.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("auth_user_id"),
        sa.UniqueConstraint("email"),
    )
    op.create_index(op.f("ix_worker_org_id_role"), "worker", ["org_id", "role"], unique=False)
    op.create_table(
        "action_receipt",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_action_receipt_recorded_at"), "action_receipt", ["recorded_at"], unique=False
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("token_generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_auth_session_worker_id"), "auth_session", ["worker_id"], unique=False)
    op.create_table(
        "care_schedule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("days_of_week", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("default_worker_id", sa.Uuid(), nullable=True),
        sa.Column("task_titles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_primary_medication_visit", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("generated_until", sa.Date(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["default_worker_id"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_care_schedule_service_user_id"), "care_schedule", ["service_user_id"], unique=False
    )
    op.create_table(
        "leave_balance",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("entitled_days", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("taken_days", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("booked_days", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("worker_id", "year"),
    )
    op.create_table(
        "password_token",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_hash"),
    )
    op.create_index(
        op.f("ix_password_token_worker_id"), "password_token", ["worker_id"], unique=False
    )
    op.create_table(
        "visit",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.Column("schedule_id", sa.Uuid(), nullable=True),
        sa.Column("schedule_date", sa.Date(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            build_enum("scheduled", "in_progress", "completed", "missed", "cancelled"),
            nullable=False,
        ),
        sa.Column("missed_reason", build_enum("no_check_in", "no_access"), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("is_primary_medication_visit", sa.Boolean(), nullable=False),
        sa.Column(
            "frozen_doses",
            postgresql.JSONB(
                none_as_null=True,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_time_marks", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("check_in_method", build_enum("gps", "qr", "manual"), nullable=True),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_in_distance_m", sa.Integer(), nullable=True),
        sa.Column("check_in_reason", sa.Text(), nullable=True),
        sa.Column("check_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_out_time_marks", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("check_out_method", build_enum("gps", "qr", "manual"), nullable=True),
        sa.Column("check_out_lat", sa.Double(), nullable=True),
        sa.Column("check_out_lng", sa.Double(), nullable=True),
        sa.Column("check_out_accuracy_m", sa.Double(), nullable=True),
        sa.Column("check_out_distance_m", sa.Integer(), nullable=True),
        sa.Column("check_out_reason", sa.Text(), nullable=True),
        sa.Column("entered_by", sa.Uuid(), nullable=True),
        sa.Column("late_entry_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "planned_end > planned_start AND planned_end - planned_start <= interval '25 hours'",
            name=op.f("ck_visit_duration"),
        ),
        sa.ForeignKeyConstraint(["entered_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["schedule_id"], ["care_schedule.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("schedule_id", "schedule_date"),
    )
    op.create_index(
        "ix_visit_in_progress",
        "visit",
        ["worker_id"],
        unique=False,
        postgresql_where=sa.text("status = 'in_progress'"),
    )
    op.create_index(
        "ix_visit_open",
        "visit",
        ["planned_start"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'in_progress')"),
    )
    op.create_index(
        op.f("ix_visit_org_id_planned_start"), "visit", ["org_id", "planned_start"], unique=False
    )
    op.create_index(
        op.f("ix_visit_service_user_id_planned_start"),
        "visit",
        ["service_user_id", "planned_start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_visit_worker_id_planned_start"),
        "visit",
        ["worker_id", "planned_start"],
        unique=False,
        postgresql_include=["service_user_id", "status"],
    )
    op.create_table(
        "alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            build_enum("schedule_change", "visit_due", "late_checkin", "flag_followup", "general"),
            nullable=False,
        ),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "other_service_user_ids",
            postgresql.ARRAY(sa.Uuid()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_alert_created_at"), "alert", ["created_at"], unique=False)
    op.create_index(
        "ix_alert_unread",
        "alert",
        ["org_id", "worker_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(op.f("ix_alert_visit_id"), "alert", ["visit_id"], unique=False)
    op.create_index(
        op.f("ix_alert_worker_id_created_at_id"),
        "alert",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "follow_up",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "cause",
            build_enum(
                "flagged_dose",
                "conflicting_dose_records",
                "concern_note",
                "pack_mismatch",
                "late_check_in",
                "missed_visit",
                "no_access",
                "late_check_out",
                "manual_check_in",
                "manual_check_out",
                "checklist_changed",
                "time_unverified",
                "rejected_actions",
                "unassigned_visit",
            ),
            nullable=False,
        ),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column("raised_by", sa.Uuid(), nullable=True),
        sa.Column("title", sa.LargeBinary(), nullable=False),
        sa.Column("summary", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolution_note", sa.LargeBinary(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["raised_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["resolved_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_follow_up_open",
        "follow_up",
        ["org_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_follow_up_org_id_created_at"), "follow_up", ["org_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_follow_up_visit_id"), "follow_up", ["visit_id"], unique=False)
    op.create_index(
        "uq_follow_up_open",
        "follow_up",
        ["visit_id", "cause"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "handled_deadline",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("planned_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "visit_id", "name", "planned_time", "worker_id", postgresql_nulls_not_distinct=True
        ),
    )
    op.create_table(
        "late_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            build_enum("visit_entered", "visit_closed", "records_added", "correction"),
            nullable=False,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["entered_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_late_entry_org_id_created_at_id"),
        "late_entry",
        ["org_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_late_entry_visit_id"), "late_entry", ["visit_id"], unique=False)
    op.create_table(
        "med_administration",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("medication_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome", build_enum("given", "refused", "missed", "not_required"), nullable=False
        ),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("unit_count", sa.Double(), nullable=True),
        sa.Column("flagged", sa.Boolean(), nullable=False),
        sa.Column("flag_causes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("superseded_administration_id", sa.Uuid(), nullable=True),
        sa.Column("is_voided", sa.Boolean(), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_by", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=True),
        sa.Column("late_entry_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["entered_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["medication_id"], ["medication.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["recorded_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["superseded_administration_id"], ["med_administration.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("superseded_administration_id"),
    )
    op.create_index(
        op.f("ix_med_administration_medication_id_occurred_at"),
        "med_administration",
        ["medication_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_med_administration_service_user_id_due_at"),
        "med_administration",
        ["service_user_id", "due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_med_administration_service_user_id_occurred_at"),
        "med_administration",
        ["service_user_id", "occurred_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_med_administration_visit_id"), "med_administration", ["visit_id"], unique=False
    )
    op.create_table(
        "note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("is_concern", sa.Boolean(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=True),
        sa.Column("late_entry_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["author_id"], ["worker.id"]),
        sa.ForeignKeyConstraint(["entered_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_note_service_user_id_occurred_at"),
        "note",
        ["service_user_id", "occurred_at"],
        unique=False,
    )
    op.create_index(op.f("ix_note_visit_id"), "note", ["visit_id"], unique=False)
    op.create_table(
        "rejected_action",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=True), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column(
            "action_type",
            build_enum("check_in", "check_out", "no_access", "administration", "task", "note"),
            nullable=False,
        ),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("service_user_id", sa.Uuid(), nullable=True),
        sa.Column("payload", sa.LargeBinary(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("medication_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reported_given", sa.Boolean(), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_marks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("status", build_enum("pending", "accepted", "dismissed"), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissal_reason", sa.LargeBinary(), nullable=True),
        sa.Column("accepted_visit_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["accepted_visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["decided_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("worker_id", "request_hash"),
    )
    op.create_index(
        op.f("ix_rejected_action_accepted_visit_id"),
        "rejected_action",
        ["accepted_visit_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rejected_action_org_id_status_sequence_number"),
        "rejected_action",
        ["org_id", "status", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rejected_action_service_user_id"),
        "rejected_action",
        ["service_user_id"],
        unique=False,
        postgresql_where=sa.text("is_reported_given"),
    )
    op.create_index(
        op.f("ix_rejected_action_visit_id"), "rejected_action", ["visit_id"], unique=False
    )
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", build_enum("open", "done", "not_done"), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("completed_by", sa.Uuid(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("entered_by", sa.Uuid(), nullable=True),
        sa.Column("late_entry_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["completed_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["entered_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_task_visit_id"), "task", ["visit_id"], unique=False)
    op.create_table(
        "visit_release",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("planned_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("planned_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.ForeignKeyConstraint(["worker_id"], ["worker.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_visit_release_service_user_id_planned_end"),
        "visit_release",
        ["service_user_id", "planned_end"],
        unique=False,
    )
    op.create_index(op.f("ix_visit_release_visit_id"), "visit_release", ["visit_id"], unique=False)
    op.create_table(
        "pill_verification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("administration_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("service_user_id", sa.Uuid(), nullable=False),
        sa.Column("before_image_ref", sa.Text(), nullable=False),
        sa.Column("after_image_ref", sa.Text(), nullable=False),
        sa.Column(
            "status", build_enum("pending", "verified", "mismatch", "unable"), nullable=False
        ),
        sa.Column(
            "unable_cause",
            build_enum(
                "no_pack_before",
                "no_pack_after",
                "unmatched_pockets",
                "partly_hidden",
                "unclear_before",
                "unclear_after",
                "refilled_pockets",
                "not_given",
                "no_expected_count",
                "analysis_failed",
                "timed_out",
            ),
            nullable=True,
        ),
        sa.Column("ai_summary", sa.Text(), nullable=False),
        sa.Column("emptied_pockets", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["administration_id"], ["med_administration.id"]),
        sa.ForeignKeyConstraint(["created_by"], ["worker.id"]),
        sa.ForeignKeyConstraint(["org_id"], ["organisation.id"]),
        sa.ForeignKeyConstraint(["service_user_id"], ["service_user.id"]),
        sa.ForeignKeyConstraint(["visit_id"], ["visit.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_pill_verification_administration_id_created_at"),
        "pill_verification",
        ["administration_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pill_verification_created_at"),
        "pill_verification",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_pill_verification_service_user_id"),
        "pill_verification",
        ["service_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_pill_verification_visit_id"), "pill_verification", ["visit_id"], unique=False
    )
