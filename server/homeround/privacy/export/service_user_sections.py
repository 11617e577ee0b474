"""What is held about a service user. A column is exported unless it is excluded here."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select

from homeround.administrations.models import Administration
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.database.base import Entity
from homeround.exports.expressions import select_by_id
from homeround.follow_ups.models import FollowUp
from homeround.late_entries.models import LateEntry
from homeround.medications.models import Medication
from homeround.notes.models import Note
from homeround.privacy.export.section import Section, exclude_columns, include_columns
from homeround.rejected_actions.models import RejectedAction
from homeround.schedules.models import CareSchedule
from homeround.service_users.models import Absence, ServiceUser
from homeround.tasks.models import Task
from homeround.verifications.models import PillVerification
from homeround.visits.models import Visit, VisitRelease


def list_service_user_sections(
    service_user_id: UUID, alert_event_ids: Sequence[UUID]
) -> list[Section]:
    """`alert_event_ids` are the audit events of the general alerts that name the service user."""

    def define_section(
        title: str, model: type[Entity], time_key: str | None, *alternatives: ColumnElement[bool]
    ) -> Section:
        condition = or_(model.__table__.c.service_user_id == service_user_id, *alternatives)
        return Section(title, model, condition, columns=exclude_columns(model), time_key=time_key)

    visit_ids = select(Visit.id).filter_by(service_user_id=service_user_id)
    medication_ids = select(Medication.id).filter_by(service_user_id=service_user_id)
    is_dose_without_visit = and_(
        RejectedAction.service_user_id.is_(None), RejectedAction.medication_id.in_(medication_ids)
    )
    return [
        Section(
            "Personal details",
            ServiceUser,
            ServiceUser.id == service_user_id,
            columns=exclude_columns(ServiceUser, "qr_token"),
        ),
        define_section("Schedules", CareSchedule, None),
        define_section("Absences", Absence, "starts_at"),
        define_section("Medicines", Medication, "created_at"),
        define_section("Visits", Visit, "planned_start"),
        define_section("Doses", Administration, "occurred_at"),
        define_section("Pack checks", PillVerification, "created_at"),
        Section(
            "Tasks",
            Task,
            # `task` has no index on `service_user_id`.
            Task.visit_id.in_(visit_ids),
            columns=[
                *exclude_columns(Task),
                select_by_id(Visit.planned_start, Task.visit_id).label("visit_planned_start"),
            ],
            time_key="completed_at",
        ),
        define_section("Notes", Note, "occurred_at"),
        define_section("Late entries", LateEntry, "created_at"),
        define_section("Rejected entries", RejectedAction, "occurred_at", is_dose_without_visit),
        define_section("Moved or reassigned visits", VisitRelease, "released_at"),
        define_section("Follow-ups", FollowUp, "created_at"),
        _define_alert_section(service_user_id),
        define_section("Audit trail", AuditEvent, "at", AuditEvent.id.in_(alert_event_ids)),
    ]


def _define_alert_section(service_user_id: UUID) -> Section:
    """An alert about several people is listed without its text."""
    is_about_one_person = func.cardinality(Alert.other_service_user_ids) == 0
    return Section(
        "Alerts to staff",
        Alert,
        or_(
            Alert.service_user_id == service_user_id,
            Alert.other_service_user_ids.contains([service_user_id]),
        ),
        columns=[
            *include_columns(Alert, "worker_id", "type", "title", "created_at", "read_at"),
            case((is_about_one_person, Alert.body)).label("body"),
            case((Alert.service_user_id == service_user_id, Alert.visit_id)).label("visit_id"),
        ],
        time_key="created_at",
    )
