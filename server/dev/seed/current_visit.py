"""Keeps a visit open for check-in, so that the app can be tried at any hour."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from dev.seed.agency import ORG_ID, build_email
from dev.seed.history import insert_visit
from homeround.medications.enums import Frequency
from homeround.medications.models import Medication
from homeround.organisations.models import Organisation
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import VisitStatus
from homeround.visits.models import Visit
from homeround.visits.rules import EARLY_CHECK_IN_PERIOD
from homeround.workers.models import Worker

WORKER_EMAIL = build_email("grace")
MIN_REMAINING_TIME = timedelta(minutes=20)
TASK_TITLES = ["Help to the toilet", "Make a warm drink", "Check pendant alarm is worn"]
SINGLE_DOSE_MEDICATIONS = [("Senna", "7.5 mg"), ("Cetirizine", "10 mg")]


def ensure_current_visit(session: Session, now: datetime) -> None:
    worker = session.scalar(select(Worker).filter_by(email=WORKER_EMAIL, active=True))
    service_users = session.scalars(
        select(ServiceUser).filter_by(org_id=ORG_ID, active=True).order_by(ServiceUser.full_name)
    ).all()
    if worker is not None and service_users and not _has_current_visit(session, worker, now):
        _create_extra_visit(session, worker, service_users[now.hour % len(service_users)], now)


def _has_current_visit(session: Session, worker: Worker, now: datetime) -> bool:
    has_visit = exists().where(
        Visit.worker_id == worker.id,
        Visit.status.in_([VisitStatus.SCHEDULED, VisitStatus.IN_PROGRESS]),
        Visit.planned_start <= now + EARLY_CHECK_IN_PERIOD,
        Visit.planned_end >= now + MIN_REMAINING_TIME,
    )
    return session.scalars(select(has_visit)).one()


def _create_extra_visit(
    session: Session, worker: Worker, service_user: ServiceUser, now: datetime
) -> None:
    start = now.replace(second=0, microsecond=0) + timedelta(minutes=15 - now.minute % 15)
    visit = Visit(
        org_id=ORG_ID,
        service_user_id=service_user.id,
        worker_id=worker.id,
        planned_start=start,
        planned_end=start + timedelta(hours=1),
        created_at=now,
    )
    insert_visit(session, visit, TASK_TITLES)

    local_start = start.astimezone(ZoneInfo(session.get_one(Organisation, ORG_ID).timezone))
    session.add_all(
        Medication(
            org_id=ORG_ID,
            service_user_id=service_user.id,
            name=name,
            strength=strength,
            dose="1 tablet",
            form="tablet",
            route="oral",
            instructions="One dose only, from the out-of-hours GP",
            frequency=Frequency.DAILY,
            times=[local_start.time()],
            pockets_per_dose=1,
            start_date=local_start.date(),
            end_date=local_start.date(),
            created_at=now,
        )
        for name, strength in SINGLE_DOSE_MEDICATIONS
    )
