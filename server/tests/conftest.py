from dataclasses import replace
from datetime import UTC, datetime

import pytest
from httpx import ASGITransport, AsyncClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.clock import FakeClock
from dev.databases import create_temporary_database
from dev.mailers import RecordingMailer
from dev.settings import build_development_settings
from homeround.app import create_app
from homeround.auth.access_tokens import AccessClaims
from homeround.database.session import Database, DatabaseRole, create_owner_engine
from homeround.verifications.media_store import EncryptedFileMediaStore
from tests.support.client import BASE_URL, SignedInClient
from tests.support.factory import Factory
from tests.support.owner_database import OwnerDatabase

# A Friday in winter, when local time equals UTC.
INITIAL_TIME = datetime(2027, 1, 15, 9, 0, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_development_settings(database_url, BASE_URL, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def owner_engine(settings):
    engine = create_owner_engine(settings)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(
        settings,
        clock=FakeClock(INITIAL_TIME),
        mailer=RecordingMailer(),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
    )
    yield app
    await app.state.resources.database.close()


@pytest.fixture(scope="session")
async def job_database(settings):
    database = Database(settings, DatabaseRole.JOB)
    yield database
    await database.close()


@pytest.fixture
def database(owner_engine):
    database = OwnerDatabase(owner_engine)
    database.delete_all_rows()
    return database


@pytest.fixture
def app(shared_app, database):
    """The application. A test may replace `app.state.resources`; it is restored afterwards."""
    resources = shared_app.state.resources
    resources.clock.set_time(INITIAL_TIME)
    resources.mailer.messages.clear()
    yield shared_app
    shared_app.state.resources = resources


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def job_resources(resources, job_database):
    return replace(resources, database=job_database)


@pytest.fixture
def clock(resources):
    return resources.clock


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture
def other_factory(database, clock):
    """The factory of a second organisation, which holds one completed visit."""
    factory = Factory(database, clock, organisation_name="Other Care")
    service_user = factory.create_service_user(full_name="Other Person")
    worker = factory.create_worker(full_name="Other Worker")
    factory.create_visit(service_user, worker, status="completed", closed_at=clock.get_time())
    return factory


@pytest.fixture
def factory(database, clock, other_factory):
    return Factory(database, clock, organisation_name="Wharfe Valley Care")


@pytest.fixture
def organisation(factory):
    return factory.organisation


@pytest.fixture
def worker(factory):
    return factory.create_worker(full_name="Grace Okafor")


@pytest.fixture
def administrator(factory):
    return factory.create_worker(full_name="Priya Shah", role="administrator")


@pytest.fixture
def service_user(factory):
    return factory.create_service_user()


@pytest.fixture
def visit(factory, service_user, worker):
    """A scheduled visit from 09:00 to 09:30."""
    return factory.create_visit(service_user, worker)


@pytest.fixture
def client(app):
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


@pytest.fixture
def create_client(app, factory):
    def create_signed_in_client(worker):
        auth_session = factory.create_auth_session(worker)
        return SignedInClient(app, AccessClaims(worker.id, worker.org_id, auth_session.id))

    return create_signed_in_client


@pytest.fixture
def worker_client(create_client, worker):
    return create_client(worker)


@pytest.fixture
def admin_client(create_client, administrator):
    return create_client(administrator)
