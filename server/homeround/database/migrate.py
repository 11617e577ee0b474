"""Brings the database schema up to date."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, create_engine, func, select

from homeround.database.session import build_engine_url


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "migrations:")
    return config


def migrate_database(database_url: str) -> None:
    """Apply all pending migrations in one transaction. Concurrent calls wait for each other."""
    engine = create_engine(build_engine_url(database_url))
    try:
        with engine.begin() as connection:
            connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
            command.upgrade(build_alembic_config(connection), "head")
    finally:
        engine.dispose()
