"""One organisation with a row in each state that an example request needs."""

from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

from homeround.alerts.models import Alert
from homeround.auth.models import PasswordToken
from homeround.auth.password_links import hash_password_token
from homeround.auth.refresh_tokens import RefreshClaims, encode_refresh_token
from homeround.follow_ups.models import FollowUp
from homeround.late_entries.models import LateEntry
from homeround.rejected_actions.models import RejectedAction
from homeround.service_users.models import Absence
from homeround.verifications.models import PillVerification
from homeround.workers.models import LeaveBalance
from tests.auth.support import PASSWORD_HASH
from tests.support.client import SignedInClient
from tests.verifications.support import post_photos


class Scenario:
    """Every name and text in it holds `label`, so that a leak is recognisable."""

    def __init__(self, app, database, factory, label):
        self.label = label
        self.org_id = factory.organisation.id
        self.now = app.state.resources.clock.get_time()
        self._app = app
        self._database = database
        self._factory = factory
        self._rows = SimpleNamespace()

    async def create_rows(self, worker_role):
        """`worker_role` is that of the worker who holds the visits."""
        self._database.update_row(self._factory.organisation, name=self.label)
        self._create_accounts(worker_role)
        self._create_service_users()
        self._create_visits()
        self._create_admin_lists()
        await self._create_uploads()
        self.ids = SimpleNamespace(**{name: str(row.id) for name, row in vars(self._rows).items()})

    def select_client(self, operation):
        return self._admin_client if operation.is_admin else self.worker_client

    def _start_session(self, worker):
        auth_session = self._factory.create_auth_session(worker)
        claims = RefreshClaims(worker.id, worker.org_id, auth_session.id, generation=1)
        secret_key = self._app.state.resources.settings.secret_key
        return SignedInClient(self._app, claims), encode_refresh_token(claims, secret_key)

    def _create_accounts(self, worker_role):
        rows, factory = self._rows, self._factory
        values = {"full_name": self.label, "password_hash": PASSWORD_HASH}
        administrator = factory.create_worker(role="administrator", **values)
        rows.worker = factory.create_worker(role=worker_role, **values)
        rows.invited_worker = factory.create_worker(full_name=self.label)
        disabled_worker = factory.create_worker(active=False, disabled_at=self.now, **values)
        self.email = administrator.email
        self._admin_client, _ = self._start_session(administrator)
        _, self.refresh_token = self._start_session(administrator)
        self.worker_client, _ = self._start_session(rows.worker)
        self.coordinator_client, _ = self._start_session(factory.create_worker(role="coordinator"))
        _, self.disabled_refresh_token = self._start_session(disabled_worker)
        self.password_token = uuid4().hex
        factory.create_row(
            PasswordToken,
            worker_id=rows.invited_worker.id,
            token_hash=hash_password_token(self.password_token),
            expires_at=self.now + timedelta(days=1),
        )
        days = {"entitled_days": 28, "taken_days": 1, "booked_days": 2}
        factory.create_row(LeaveBalance, worker_id=rows.worker.id, year=self.now.year, **days)

    def _create_service_users(self):
        rows, factory = self._rows, self._factory
        rows.service_user = factory.create_service_user(full_name=self.label)
        rows.expired_service_user = factory.create_service_user(
            full_name=self.label, active=False, care_ended_at=self.now - timedelta(days=9 * 366)
        )
        rows.schedule = factory.create_schedule(rows.service_user, description=self.label)
        rows.medication = factory.create_medication(rows.service_user, name=self.label)
        rows.absence = factory.create_row(
            Absence,
            service_user_id=rows.service_user.id,
            starts_at=self.now + timedelta(days=10),
            reason=self.label,
        )

    def _create_visits(self):
        rows, factory = self._rows, self._factory
        rows.scheduled_visit = factory.create_visit(rows.service_user, rows.worker)
        rows.scheduled_task = factory.create_task(rows.scheduled_visit, title=self.label)
        rows.started_visit = factory.create_visit(
            rows.service_user,
            rows.worker,
            status="in_progress",
            check_in_at=self.now,
            check_in_method="gps",
            check_in_lat=53.9051,
            check_in_lng=-1.6931,
        )
        rows.task = factory.create_task(rows.started_visit, title=self.label, status="done")
        rows.note = factory.create_note(rows.started_visit, body=self.label)
        rows.administration = factory.create_administration(rows.started_visit, rows.medication)
        arrival = self.now - timedelta(hours=4)
        rows.completed_visit = factory.create_visit(
            rows.service_user,
            rows.worker,
            planned_start=arrival,
            status="completed",
            check_in_at=arrival,
            closed_at=self.now,
        )
        rows.completed_task = factory.create_task(rows.completed_visit, status="not_done")

    def _create_admin_lists(self):
        rows, factory, label = self._rows, self._factory, self.label
        values = {
            "visit_id": rows.started_visit.id,
            "service_user_id": rows.service_user.id,
            "created_at": self.now,
        }
        rows.follow_up = factory.create_row(
            FollowUp, cause="concern_note", title=label, summary=label, **values
        )
        values["worker_id"] = rows.worker.id
        rows.alert = factory.create_row(
            Alert, type="schedule_change", title=label, body=label, **values
        )
        factory.create_row(
            LateEntry, kind="records_added", entered_by=rows.worker.id, reason=label, **values
        )

    async def _create_uploads(self):
        """These go through the API, which also writes their media and audit events."""
        rows, client = self._rows, self.worker_client
        await post_photos(client, rows.administration)
        rows.verification = self._database.get_row(PillVerification, org_id=self.org_id)
        self._database.update_row(rows.verification, status="unable", unable_cause="timed_out")
        rows.cancelled_visit = self._factory.create_visit(
            rows.service_user, rows.worker, status="cancelled", closed_at=self.now
        )
        await client.post_action("/notes", visit_id=rows.cancelled_visit.id, body=self.label)
        rows.rejected_action = self._database.get_row(RejectedAction, org_id=self.org_id)
