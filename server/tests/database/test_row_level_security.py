import pytest
from sqlalchemy import func, select, text, update
from sqlalchemy.exc import ProgrammingError

from homeround.database.session import Identity
from homeround.notes.models import Note
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit
from tests.support.sample_rows import TABLES, fill_every_table

TABLES_WITHOUT_ORGANISATION_DATA = {
    "alembic_version",
    "kombu_message",
    "kombu_queue",
    "periodic_job_run",
    "rate_limit",
}


@pytest.fixture
def begin_as(resources, clock):
    return lambda worker: resources.database.begin_transaction(
        Identity(worker.org_id, worker.id, clock.get_time())
    )


async def list_readable_tables(session, org_id):
    """Return the tables in which a query with no WHERE clause reads a row of `org_id`."""
    table_names = set()
    for table in TABLES:
        has_privilege = await session.scalar(select(func.has_table_privilege(table.name, "SELECT")))
        if has_privilege and org_id in (await session.scalars(select(table.c.org_id))).all():
            table_names.add(table.name)
    if org_id in (await session.scalars(text("SELECT id FROM organisation"))).all():
        table_names.add("organisation")
    return table_names


def test_every_table_with_organisation_data_has_row_level_security(owner_engine):
    query = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity")
    with owner_engine.connect() as connection:
        assert set(connection.scalars(query)) == TABLES_WITHOUT_ORGANISATION_DATA


def test_owner_is_not_a_superuser(owner_engine):
    with owner_engine.connect() as connection:
        assert connection.scalar(text("SHOW is_superuser")) == "off"


@pytest.mark.parametrize("role", ["care_worker", "coordinator", "administrator"])
async def test_no_role_reads_another_organisation(
    begin_as, factory, other_factory, database, clock, role
):
    fill_every_table(other_factory, database, clock.get_time())
    async with begin_as(factory.create_worker(role=role)) as session:
        assert await list_readable_tables(session, other_factory.organisation.id) == set()


async def test_worker_reads_nothing_of_an_unassigned_service_user(
    begin_as, factory, worker, database, clock
):
    fill_every_table(factory, database, clock.get_time())
    async with begin_as(worker) as session:
        table_names = await list_readable_tables(session, worker.org_id)
    assert table_names == {"organisation", "worker", "auth_user"}


async def test_connection_without_identity_reads_nothing(resources, factory, database, clock):
    fill_every_table(factory, database, clock.get_time())
    async with resources.database.begin_transaction(None) as session:
        assert await list_readable_tables(session, factory.organisation.id) == set()


async def test_identity_survives_a_commit(begin_as, worker, visit):
    async with begin_as(worker) as session:
        await session.execute(select(1))
        await session.commit()
        assert (await session.scalars(select(Visit.id))).all() == [visit.id]


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(30, 1), (31, 0)])
async def test_assignment_lasts_30_days(
    begin_as, worker, visit, clock, elapsed_days, expected_count
):
    clock.advance_time(days=elapsed_days)
    async with begin_as(worker) as session:
        assert await session.scalar(select(func.count(ServiceUser.id))) == expected_count


async def test_cancelled_visit_grants_no_assignment(begin_as, worker, visit, database):
    database.update_row(visit, status="cancelled")
    async with begin_as(worker) as session:
        assert await session.scalar(select(func.count(ServiceUser.id))) == 0


async def test_worker_cannot_change_a_colleagues_visit(
    begin_as, factory, worker, visit, service_user
):
    factory.create_visit(service_user, factory.create_worker())
    async with begin_as(worker) as session:
        changed_ids = await session.scalars(update(Visit).values(version=2).returning(Visit.id))
        assert changed_ids.all() == [visit.id]


async def test_row_cannot_refer_to_a_hidden_parent(begin_as, factory, worker, visit, clock):
    hidden_visit = factory.create_visit(factory.create_service_user())
    note = Note(
        org_id=worker.org_id,
        visit_id=hidden_visit.id,
        service_user_id=visit.service_user_id,
        author_id=worker.id,
        body="text",
        occurred_at=clock.get_time(),
        created_at=clock.get_time(),
    )
    with pytest.raises(ProgrammingError, match="row-level security"):
        async with begin_as(worker) as session:
            session.add(note)
