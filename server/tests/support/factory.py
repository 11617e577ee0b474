from datetime import time, timedelta
from uuid import uuid4

from homeround.administrations.models import Administration
from homeround.auth.models import AuthSession, AuthUser
from homeround.medications.models import Medication
from homeround.notes.models import Note
from homeround.organisations.models import Organisation
from homeround.schedules.models import CareSchedule
from homeround.service_users.models import ServiceUser
from homeround.tasks.models import Task
from homeround.visits.models import Visit
from homeround.workers.models import Worker


class Factory:
    """Inserts rows into one new organisation. Keyword arguments override any column."""

    def __init__(self, database, clock, organisation_name):
        self._database = database
        self._clock = clock
        self.organisation = database.insert_row(Organisation(name=organisation_name))

    def create_row(self, model, **values):
        return self._database.insert_row(model(**{"org_id": self.organisation.id, **values}))

    def create_worker(self, *, password_hash=None, **values):
        defaults = {
            "auth_user_id": self.create_row(AuthUser, password_hash=password_hash).id,
            "full_name": "Tom Bright",
            "email": f"{uuid4().hex}@example.com",
            "role": "care_worker",
        }
        return self.create_row(Worker, **defaults | values)

    def create_auth_session(self, worker, **values):
        defaults = {
            "org_id": worker.org_id,
            "worker_id": worker.id,
            "created_at": self._clock.get_time(),
            "last_activity_at": self._clock.get_time(),
        }
        return self.create_row(AuthSession, **defaults | values)

    def create_service_user(self, **values):
        defaults = {
            "full_name": "Margaret Ellis",
            "address": "14 Orchard Close, Otley LS21 2AB",
            "lat": 53.905,
            "lng": -1.693,
        }
        return self.create_row(ServiceUser, **defaults | values)

    def create_schedule(self, service_user, **values):
        defaults = {
            "service_user_id": service_user.id,
            "description": "Morning call",
            "days_of_week": [1, 2, 3, 4, 5, 6, 7],
            "start_time": time(9),
            "duration_min": 30,
        }
        return self.create_row(CareSchedule, **defaults | values)

    def create_visit(self, service_user, worker=None, *, planned_start=None, **values):
        planned_start = planned_start or self._clock.get_time()
        defaults = {
            "service_user_id": service_user.id,
            "worker_id": worker.id if worker else None,
            "planned_start": planned_start,
            "planned_end": planned_start + timedelta(minutes=30),
            "created_at": self._clock.get_time(),
        }
        return self.create_row(Visit, **defaults | values)

    def create_task(self, visit, **values):
        defaults = {
            "visit_id": visit.id,
            "service_user_id": visit.service_user_id,
            "position": len(self._database.list_rows(Task, visit_id=visit.id)),
            "title": "Prepare breakfast",
            "created_at": self._clock.get_time(),
        }
        return self.create_row(Task, **defaults | values)

    def create_note(self, visit, **values):
        defaults = {
            "visit_id": visit.id,
            "service_user_id": visit.service_user_id,
            "author_id": visit.worker_id,
            "body": "Ate all of her breakfast.",
            "occurred_at": self._clock.get_time(),
            "created_at": self._clock.get_time(),
        }
        return self.create_row(Note, **defaults | values)

    def create_medication(self, service_user, **values):
        """By default, a medication that has been due daily at 09:00 for 60 days."""
        created_at = self._clock.get_time() - timedelta(days=60)
        defaults = {
            "service_user_id": service_user.id,
            "name": "Amlodipine",
            "dose": "5 mg",
            "route": "oral",
            "frequency": "daily",
            "times": [time(9)],
            "start_date": created_at.date(),
            "created_at": created_at,
        }
        return self.create_row(Medication, **defaults | values)

    def create_administration(self, visit, medication, **values):
        defaults = {
            "visit_id": visit.id,
            "service_user_id": visit.service_user_id,
            "medication_id": medication.id,
            "due_at": visit.planned_start,
            "outcome": "given",
            "occurred_at": self._clock.get_time(),
            "recorded_at": self._clock.get_time(),
            "recorded_by": visit.worker_id,
        }
        return self.create_row(Administration, **defaults | values)
