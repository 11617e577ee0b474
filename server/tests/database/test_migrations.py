from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from homeround.database.metadata import load_metadata
from homeround.database.migrate import migrate_database


def test_migrations_produce_the_modelled_schema(owner_engine):
    options = {"include_name": lambda name, *_: not str(name).startswith("kombu_")}
    with owner_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts=options)
        assert compare_metadata(context, load_metadata()) == []


def test_migrating_again_keeps_the_data(settings, database, service_user):
    migrate_database(settings.database_url)
    assert database.reload_row(service_user).full_name == "Margaret Ellis"
