"""Creates the development agency that `agency.toml` describes."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from homeround.auth.models import AuthUser
from homeround.auth.passwords import compute_password_hash
from homeround.medications.models import Medication
from homeround.medications.schemas import CreateMedicationRequest
from homeround.organisations.models import Organisation
from homeround.schedules.models import CareSchedule
from homeround.schedules.schemas import ScheduleCreate
from homeround.service_users.models import ServiceUser
from homeround.service_users.schemas import CreateServiceUserRequest
from homeround.workers.models import LeaveBalance, Worker

AGENCY = tomllib.loads(Path(__file__).with_name("agency.toml").read_text(encoding="utf-8"))
ORG_ID = UUID("0de00000-0000-4000-8000-000000000001")
HISTORY_PERIOD = timedelta(weeks=6)

RowT = TypeVar("RowT")


def build_email(worker_key: str) -> str:
    return f"{worker_key}@example.com"


def insert_row(session: Session, row: RowT) -> RowT:
    session.add(row)
    session.flush()
    return row


def create_agency(session: Session, now: datetime) -> Organisation:
    organisation = Organisation(
        id=ORG_ID,
        name=AGENCY["name"],
        office_phone=AGENCY["office_phone"],
        allow_manual_checkin=True,
        manual_checkin_decided_at=now,
    )
    insert_row(session, organisation)
    password_hash = compute_password_hash(AGENCY["password"])
    worker_ids = {
        key: _create_worker(session, key, password_hash, now) for key in AGENCY["workers"]
    }
    for fields in AGENCY["service_users"]:
        _create_service_user(session, fields, worker_ids, now - HISTORY_PERIOD - timedelta(days=1))
    return organisation


def _create_worker(session: Session, key: str, password_hash: str, now: datetime) -> UUID:
    auth_user = insert_row(session, AuthUser(org_id=ORG_ID, password_hash=password_hash))
    worker = Worker(
        org_id=ORG_ID,
        auth_user_id=auth_user.id,
        email=build_email(key),
        emergency_contact="Daniel, 07700 900412",
        **AGENCY["workers"][key],
    )
    insert_row(session, worker)
    leave_days = {"entitled_days": 28, "taken_days": 2.5, "booked_days": 5}
    session.add(LeaveBalance(org_id=ORG_ID, worker_id=worker.id, year=now.year, **leave_days))
    return worker.id


def _create_service_user(
    session: Session, fields: dict[str, Any], worker_ids: dict[str, UUID], created_at: datetime
) -> None:
    service_user_id = uuid4()
    values = CreateServiceUserRequest(**fields).model_dump()
    # The preview's fake scanner derives this token from the service user's id.
    qr_token = f"dev-{service_user_id}"
    insert_row(session, ServiceUser(id=service_user_id, org_id=ORG_ID, qr_token=qr_token, **values))

    for schedule_fields in fields["schedules"]:
        schedule = ScheduleCreate(
            service_user_id=service_user_id,
            default_worker_id=worker_ids.get(schedule_fields.get("worker")),
            **schedule_fields,
        )
        session.add(CareSchedule(org_id=ORG_ID, **schedule.model_dump()))
    for medication_fields in fields["medications"]:
        medication = CreateMedicationRequest(
            service_user_id=service_user_id, start_date=created_at.date(), **medication_fields
        )
        session.add(Medication(org_id=ORG_ID, created_at=created_at, **medication.model_dump()))
