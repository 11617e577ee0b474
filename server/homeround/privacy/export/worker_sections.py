"""What is held about a worker.

A care record is about its service user too, so only its listed columns are exported.
"""

from uuid import UUID

from sqlalchemy import Double, Numeric, case, cast, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from homeround.administrations.models import Administration
from homeround.alerts.enums import AlertType
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.auth.models import AuthSession, PasswordToken
from homeround.database.base import Entity
from homeround.follow_ups.models import FollowUp
from homeround.late_entries.models import LateEntry
from homeround.notes.models import Note
from homeround.privacy.export.section import Column, Section, exclude_columns, include_columns
from homeround.rejected_actions.models import RejectedAction
from homeround.schedules.models import CareSchedule
from homeround.tasks.models import Task
from homeround.verifications.models import PillVerification
from homeround.visits.models import Visit, VisitRelease
from homeround.workers.models import LeaveBalance, Worker

# About 1 km. The exact position of a check-in is a service user's home.
POSITION_DECIMAL_PLACES = 2
POSITION_COLUMNS = (
    Visit.check_in_lat,
    Visit.check_in_lng,
    Visit.check_out_lat,
    Visit.check_out_lng,
)
TIME_SUFFIXES = ("at", "device_at", "recorded_at", "time_marks")
ATTENDANCE_KEYS = [
    f"{prefix}_{suffix}"
    for prefix in ("check_in", "check_out")
    for suffix in (*TIME_SUFFIXES, "method", "reason", "distance_m", "accuracy_m")
]


def list_worker_sections(worker_id: UUID) -> list[Section]:
    def define_section(
        title: str, model: type[Entity], time_key: str | None, *keys: str
    ) -> Section:
        """Select the rows in which any foreign key refers to the worker."""
        table = model.__table__
        references = [column for column in table.c if column.references(Worker.__table__.c.id)]
        condition = or_(*(column == worker_id for column in references))
        columns = include_columns(model, *filter(None, [time_key, *keys]))
        return Section(title, model, condition, columns=columns, time_key=time_key)

    schedule_keys = ("days_of_week", "start_time", "duration_min", "active")
    leave_keys = ("entitled_days", "taken_days", "booked_days")
    dose_keys = ("outcome", "flagged", "is_voided", "device_at", "recorded_at")
    rejection_keys = ("action_type", "error_code", "status", "recorded_at", "decided_at")
    return [
        Section(
            "Personal details",
            Worker,
            Worker.id == worker_id,
            columns=exclude_columns(Worker, "auth_user_id"),
        ),
        define_section("Annual leave", LeaveBalance, "year", *leave_keys),
        define_section("Sign-ins", AuthSession, "created_at", "last_activity_at", "revoked_at"),
        define_section("Password links", PasswordToken, None, "expires_at"),
        define_section("Schedules", CareSchedule, None, *schedule_keys),
        _define_visit_section(worker_id),
        define_section("Moved or reassigned visits", VisitRelease, "released_at", "planned_start"),
        define_section("Doses recorded", Administration, "occurred_at", *dose_keys),
        define_section("Pack checks", PillVerification, "created_at", "status"),
        define_section("Tasks recorded", Task, "completed_at", "status", "recorded_at"),
        define_section("Notes written", Note, "occurred_at", "is_concern", "created_at"),
        define_section("Late entries by or for them", LateEntry, "created_at", "kind"),
        define_section(
            "Rejected entries sent or reviewed", RejectedAction, "occurred_at", *rejection_keys
        ),
        define_section(
            "Follow-ups raised or resolved", FollowUp, "created_at", "cause", "resolved_at"
        ),
        _define_alert_section(worker_id),
        _define_audit_section(worker_id),
    ]


def _round_position(column: InstrumentedAttribute[float | None]) -> Column:
    rounded = func.round(cast(column, Numeric), POSITION_DECIMAL_PLACES)
    return cast(rounded, Double).label(f"approximate_{column.key}")


def _define_visit_section(worker_id: UUID) -> Section:
    keys = ("planned_start", "planned_end", "status", "missed_reason", *ATTENDANCE_KEYS)
    return Section(
        "Visits",
        Visit,
        Visit.worker_id == worker_id,
        columns=[*include_columns(Visit, *keys), *map(_round_position, POSITION_COLUMNS)],
        time_key="planned_start",
    )


def _define_alert_section(worker_id: UUID) -> Section:
    is_general = Alert.type == AlertType.GENERAL
    return Section(
        "Alerts",
        Alert,
        Alert.worker_id == worker_id,
        columns=[
            *include_columns(Alert, "type", "created_at", "read_at"),
            *(case((is_general, column)).label(column.key) for column in (Alert.title, Alert.body)),
        ],
        time_key="created_at",
    )


def _define_audit_section(worker_id: UUID) -> Section:
    """An action on another person's record is listed without its target and values."""
    own_ids = (
        select(LeaveBalance.id)
        .filter_by(worker_id=worker_id)
        .union_all(select(Worker.id).filter_by(id=worker_id))
    )
    # Unlike IN with a subquery, this can use an index within an OR.
    is_about_worker = AuditEvent.entity_id == func.any(func.array(own_ids.scalar_subquery()))
    private_columns = (AuditEvent.entity_id, AuditEvent.old_values, AuditEvent.new_values)
    keys = ("actor_id", "entity", "action", "at", "device_at", "occurred_at", "time_marks")
    return Section(
        "Audit trail",
        AuditEvent,
        or_(AuditEvent.actor_id == worker_id, is_about_worker),
        columns=[
            *include_columns(AuditEvent, *keys),
            *(case((is_about_worker, column)).label(column.key) for column in private_columns),
        ],
        time_key="at",
    )
