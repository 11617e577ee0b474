"""Builds the in-memory inputs of the dose rules."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from uuid import UUID
from zoneinfo import ZoneInfo

from homeround.administrations.schemas import AdministrationResponse
from homeround.core.local_time import list_dates, resolve_local_time
from homeround.doses.allocation import allocate_doses, list_doses_to_freeze
from homeround.doses.history import DoseHistory, VisitWindow
from homeround.doses.visit_view import build_visit_doses, get_visit_dose_range
from homeround.mar.rules import build_mar_rows
from homeround.medications.schemas import MedicationResponse
from homeround.visits.enums import VisitStatus

ZONE = ZoneInfo("Europe/London")
TODAY = date(2027, 1, 15)
TOMORROW = TODAY + timedelta(days=1)
YESTERDAY = TODAY - timedelta(days=1)
EPOCH = datetime(2026, 1, 1, tzinfo=UTC)


def parse_local(clock_time, local_date=TODAY):
    return resolve_local_time(local_date, time.fromisoformat(clock_time), ZONE)


def build_model(model, **values):
    """Build `model` with None in every field that `values` omits."""
    return model(**dict.fromkeys(model.model_fields) | values)


class HistoryBuilder:
    """One service user's medications, visits and records."""

    def __init__(self):
        self._sequence = count(1)
        lists = {name: [] for name in DoseHistory.model_fields}
        self.history = DoseHistory(**lists | {"service_user_id": self._create_id()})

    def _create_id(self):
        return UUID(int=next(self._sequence))

    def add_medication(self, *times, **values):
        defaults = {
            "id": self._create_id(),
            "lineage_id": self._create_id(),
            "service_user_id": self.history.service_user_id,
            "name": "Amlodipine",
            "dose": "5 mg",
            "route": "oral",
            "frequency": "daily",
            "support_level": "administer",
            "times": times,
            "start_date": EPOCH.date(),
            "active": True,
            "is_stop_scheduled": False,
        }
        medication = build_model(MedicationResponse, **defaults | values)
        self.history.medications.append(medication)
        return medication

    def add_visit(self, start_time, duration_min=30, *, local_date=TODAY, **values):
        planned_start = parse_local(start_time, local_date)
        defaults = {
            "id": self._create_id(),
            "status": "scheduled",
            "planned_start": planned_start,
            "planned_end": planned_start + timedelta(minutes=duration_min),
            "is_primary_medication_visit": False,
            "created_at": EPOCH + timedelta(seconds=next(self._sequence)),
        }
        visit = build_model(VisitWindow, **defaults | values)
        self.history.visits.append(visit)
        return visit

    def add_administration(self, visit, medication, due_at, outcome="given", **values):
        defaults = {
            "id": self._create_id(),
            "visit_id": visit.id,
            "medication_id": medication.id,
            "due_at": due_at,
            "outcome": outcome,
            "flagged": False,
            "flag_causes": [],
            "occurred_at": visit.planned_start,
            "recorded_at": visit.planned_start,
            "recorded_by": UUID(int=0),
            "recorded_by_name": "Grace Okafor",
            "is_voided": False,
            "is_superseded": False,
        }
        administration = build_model(AdministrationResponse, **defaults | values)
        self.history.administrations.append(administration)
        return administration

    def close_visit(self, visit, status=VisitStatus.COMPLETED):
        time_range = get_visit_dose_range(visit.planned_start, visit.planned_end, ZONE)
        keys = list_doses_to_freeze(self.history, {visit.id}, *time_range, ZONE)
        visit.status, visit.frozen_doses = status, frozenset(keys[visit.id])

    def cancel_visit(self, visit):
        self.history.visits.remove(visit)

    def get_visit_doses(self, visit, now=None):
        time_range = get_visit_dose_range(visit.planned_start, visit.planned_end, ZONE)
        due_doses = allocate_doses(self.history, *time_range, ZONE)
        return build_visit_doses(self.history, due_doses, visit, now or visit.planned_start, ZONE)

    def list_due_times(self, visit):
        return [dose.due_at for dose in self.get_visit_doses(visit).doses]

    def list_not_given_times(self, visit, now=None):
        return [dose.due_at for dose in self.get_visit_doses(visit, now).not_given_yet]

    def build_mar(self, first_date=TODAY, last_date=None):
        return build_mar_rows(self.history, list_dates(first_date, last_date or first_date), ZONE)

    def get_only_cell(self):
        [row] = self.build_mar()
        return row.cells[0]
