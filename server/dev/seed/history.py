"""Invents the care that the agency gave up to now, including on days when nothing was running."""

from datetime import date, datetime, timedelta
from random import Random
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.seed.agency import HISTORY_PERIOD, ORG_ID, insert_row
from homeround.administrations.enums import Outcome
from homeround.administrations.models import Administration
from homeround.audit.models import AuditEvent
from homeround.core.local_time import get_local_date, list_dates
from homeround.database.base import Entity
from homeround.medications.models import Medication
from homeround.medications.rules import is_prescribed_at, map_dose_times
from homeround.medications.schemas import MedicationResponse
from homeround.notes.models import Note
from homeround.schedules.models import CareSchedule
from homeround.schedules.rules import compute_planned_window
from homeround.tasks.enums import TaskStatus
from homeround.tasks.models import Task
from homeround.visits.enums import CheckMethod, VisitStatus
from homeround.visits.models import Visit

REFUSAL_PROBABILITY = 0.04
NOTE_PROBABILITY = 0.35
REFUSAL_REASONS = ["Feeling sick", "Didn't want it", "Hard to swallow"]
NOTE_BODIES = [
    "In good spirits. Ate well and had a large cup of tea.",
    "Left ankle a little swollen. Please check at the next call.",
    "Slept badly and was tired, but no pain.",
    "Running low on milk and bread. Family have been told.",
    "Enjoyed looking through old photographs together.",
    "Only drank half a glass of water. Please encourage fluids.",
    "Skin checked: no redness or marks.",
    "The district nurse called earlier. No changes.",
]


def insert_visit(session: Session, visit: Visit, task_titles: list[str]) -> None:
    insert_row(session, visit)
    session.add_all(
        Task(position=position, title=title, created_at=visit.created_at, **_get_parent_ids(visit))
        for position, title in enumerate(task_titles)
    )


def create_history(session: Session, now: datetime, zone: ZoneInfo) -> None:
    today = get_local_date(now, zone)
    for schedule in session.scalars(select(CareSchedule).filter_by(org_id=ORG_ID, active=True)):
        generated_until = schedule.generated_until or today - HISTORY_PERIOD - timedelta(days=1)
        for local_date in list_dates(generated_until + timedelta(days=1), today):
            has_worker_if_past = schedule.default_worker_id is not None or local_date == today
            if local_date.isoweekday() in schedule.days_of_week and has_worker_if_past:
                _create_scheduled_visit(session, schedule, local_date, zone)
        schedule.generated_until = max(generated_until, today)

    past_visits = select(Visit).where(
        Visit.org_id == ORG_ID,
        Visit.status == VisitStatus.SCHEDULED,
        Visit.worker_id.is_not(None),
        Visit.planned_end <= now,
    )
    for visit in session.scalars(past_visits.order_by(Visit.planned_start)):
        _complete_visit(session, visit, zone)


def _create_scheduled_visit(
    session: Session, schedule: CareSchedule, local_date: date, zone: ZoneInfo
) -> None:
    window = compute_planned_window(local_date, schedule.start_time, schedule.duration_min, zone)
    visit = Visit(
        org_id=ORG_ID,
        service_user_id=schedule.service_user_id,
        worker_id=schedule.default_worker_id,
        schedule_id=schedule.id,
        schedule_date=local_date,
        planned_start=window.start,
        planned_end=window.end,
        is_primary_medication_visit=schedule.is_primary_medication_visit,
        created_at=window.start - timedelta(days=7),
    )
    insert_visit(session, visit, schedule.task_titles)


def _complete_visit(session: Session, visit: Visit, zone: ZoneInfo) -> None:
    random = Random(visit.planned_start.timestamp())
    arrived_at = visit.planned_start + timedelta(minutes=random.triangular(-5, 17, 0))
    departed_at = visit.planned_end - timedelta(minutes=random.uniform(0, 3))
    entered_at = arrived_at + (departed_at - arrived_at) / 2

    _record_check(session, visit, "check_in", VisitStatus.IN_PROGRESS, arrived_at, random)
    _record_doses(session, visit, entered_at, zone, random)
    for task in session.scalars(select(Task).filter_by(visit_id=visit.id)):
        task.completed_by = visit.worker_id
        task.completed_at = task.recorded_at = entered_at
        _assign_and_audit(session, visit, task, "update", entered_at, {"status": TaskStatus.DONE})
    if random.random() < NOTE_PROBABILITY:
        times = {"occurred_at": entered_at, "created_at": entered_at}
        note = Note(id=uuid4(), author_id=visit.worker_id, **times, **_get_parent_ids(visit))
        body = random.choice(NOTE_BODIES)
        _assign_and_audit(session, visit, note, "create", entered_at, {"body": body})
    _record_check(session, visit, "check_out", VisitStatus.COMPLETED, departed_at, random)
    visit.closed_at = departed_at


def _record_check(
    session: Session, visit: Visit, action: str, status: VisitStatus, at: datetime, random: Random
) -> None:
    values: dict[str, object] = {
        "status": status,
        f"{action}_at": at,
        f"{action}_recorded_at": at,
        f"{action}_method": CheckMethod.GPS,
        f"{action}_distance_m": random.randint(4, 45),
        f"{action}_accuracy_m": random.randint(5, 25),
    }
    _assign_and_audit(session, visit, visit, action, at, values)


def _record_doses(
    session: Session, visit: Visit, at: datetime, zone: ZoneInfo, random: Random
) -> None:
    for medication, due_at in _list_unrecorded_doses(session, visit, zone):
        administration = Administration(
            id=uuid4(),
            occurred_at=at,
            recorded_at=at,
            recorded_by=visit.worker_id,
            **_get_parent_ids(visit),
        )
        is_refused = random.random() < REFUSAL_PROBABILITY
        values: dict[str, object] = {
            "medication_id": medication.id,
            "due_at": due_at,
            "outcome": Outcome.REFUSED if is_refused else Outcome.GIVEN,
            "reason": random.choice(REFUSAL_REASONS) if is_refused else None,
        }
        _assign_and_audit(session, visit, administration, "create", at, values)


def _list_unrecorded_doses(
    session: Session, visit: Visit, zone: ZoneInfo
) -> list[tuple[MedicationResponse, datetime]]:
    recorded_doses = session.execute(
        select(Administration.medication_id, Administration.due_at).where(
            Administration.service_user_id == visit.service_user_id,
            Administration.due_at >= visit.planned_start,
        )
    ).all()
    rows = session.scalars(select(Medication).filter_by(service_user_id=visit.service_user_id))
    return [
        (medication, due_at)
        for medication in map(MedicationResponse.model_validate, rows)
        for due_at in map_dose_times(medication, get_local_date(visit.planned_start, zone), zone)
        if visit.planned_start <= due_at < visit.planned_end
        and is_prescribed_at(medication, due_at)
        and (medication.id, due_at) not in recorded_doses
    ]


def _assign_and_audit(
    session: Session,
    visit: Visit,
    row: Entity,
    action: str,
    at: datetime,
    values: dict[str, object],
) -> None:
    event = AuditEvent(
        actor_id=visit.worker_id,
        entity=row.__tablename__,
        entity_id=row.id,
        action=action,
        at=at,
        device_at=at,
        occurred_at=at,
        old_values=None if action == "create" else {name: getattr(row, name) for name in values},
        new_values=values,
        **_get_parent_ids(visit),
    )
    for name, value in values.items():
        setattr(row, name, value)
    session.add_all([row, event])


def _get_parent_ids(visit: Visit) -> dict[str, object]:
    return {"org_id": ORG_ID, "visit_id": visit.id, "service_user_id": visit.service_user_id}
