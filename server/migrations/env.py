"""Alembic's entry point. `homeround migrate` passes a connection; `alembic` uses DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import Connection, create_engine

from homeround.database.metadata import load_metadata
from homeround.database.session import build_engine_url


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(build_engine_url(os.environ["DATABASE_URL"])).begin() as new_connection:
        run_migrations(new_connection)
