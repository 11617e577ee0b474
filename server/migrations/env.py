"""Alembic's entry point. `homeround migrate` passes a connection; `alembic` uses DATABASE_URL."""

import os

from alembic import context
from sqlalchemy import Connection, create_engine

from homeround.database.metadata import load_metadata
from homeround.database.session import build_engine_url


def is_modelled_name(name: str | None, _kind: str, _parent_names: object) -> bool:
    """Exclude the job broker's tables, which have no models, from autogeneration."""
    return not str(name).startswith("kombu_")


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=load_metadata(), include_name=is_modelled_name)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(build_engine_url(os.environ["DATABASE_URL"])).begin() as new_connection:
        run_migrations(new_connection)
