"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

import psycopg
from dotenv import dotenv_values
from psycopg import sql
from sqlalchemy import URL, make_url

from homeround.database.migrate import migrate_database
from homeround.database.session import DatabaseRole
from homeround.settings import SettingsError

ENV_FILE = Path(__file__).parents[2] / ".env"
CONNECT_TIMEOUT_SECONDS = 5
TEST_OWNER_NAME = "homeround_test_owner"


def get_database_url() -> str:
    database_url = os.environ.get("DATABASE_URL")
    database_url = database_url or dotenv_values(ENV_FILE, encoding="utf-8-sig").get("DATABASE_URL")
    if not database_url or not database_url.startswith("postgresql://"):
        raise SettingsError(
            "Set DATABASE_URL in the environment or in .env,"
            " as postgresql://USER:PASSWORD@localhost:5432/homeround"
        )
    return database_url


def render_url(url: URL) -> str:
    return url.render_as_string(hide_password=False)


def connect_to_server(url: URL) -> psycopg.Connection[Any]:
    try:
        return psycopg.connect(
            render_url(url.set(database="postgres")),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SettingsError(f"PostgreSQL is not reachable at DATABASE_URL: {cause}") from None


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    if not url.database:
        raise SettingsError("DATABASE_URL must end with a database name, such as /homeround")
    with connect_to_server(url) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(url.database)))


def _get_unprivileged_url(connection: psycopg.Connection[Any], url: URL) -> URL:
    """Return `url` with a user who is not a superuser, since that would hide missing grants."""
    if connection.info.parameter_status("is_superuser") == "off":
        return url.set(username=connection.info.user)

    owner = sql.Identifier(TEST_OWNER_NAME)
    with connection.transaction():
        connection.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [TEST_OWNER_NAME])
        role_names = {name for (name,) in connection.execute("SELECT rolname FROM pg_roles")}
        if TEST_OWNER_NAME not in role_names:
            connection.execute(sql.SQL("CREATE ROLE {} LOGIN CREATEROLE").format(owner))
        connection.execute(sql.SQL("ALTER ROLE {} PASSWORD {}").format(owner, url.password))
        for role_name in role_names & set(DatabaseRole):
            connection.execute(sql.SQL("GRANT {} TO {}").format(sql.Identifier(role_name), owner))
    return url.set(username=TEST_OWNER_NAME)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop the database on exit."""
    server_url = make_url(get_database_url())
    database_name = f"homeround_test_{uuid4().hex[:12]}"
    identifier = sql.Identifier(database_name)
    with connect_to_server(server_url) as connection:
        owner_url = _get_unprivileged_url(connection, server_url)
        owner = sql.Identifier(str(owner_url.username))
        connection.execute(sql.SQL("CREATE DATABASE {} OWNER {}").format(identifier, owner))
    try:
        database_url = render_url(owner_url.set(database=database_name))
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))
