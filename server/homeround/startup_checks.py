"""Stops a process whose requests would fail, or that would write data under a mistaken key."""

from tempfile import TemporaryFile

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, select

from homeround.audit.models import AuditEvent
from homeround.core.encryption import DecryptionError
from homeround.database.migrate import build_alembic_config
from homeround.database.session import create_owner_engine
from homeround.settings import Settings, SettingsError


def check_deployment(settings: Settings) -> None:
    """Raise `SettingsError`, or `DBAPIError` if the database is unreachable."""
    _check_media_directory(settings)
    engine = create_owner_engine(settings)
    try:
        with engine.connect() as connection:
            _check_schema_revision(connection)
            _check_encryption_key(connection)
    finally:
        engine.dispose()


def _check_media_directory(settings: Settings) -> None:
    try:
        settings.media_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        TemporaryFile(dir=settings.media_directory).close()
    except OSError as error:
        message = f"HOMEROUND_MEDIA_DIRECTORY is not writable: {error.strerror}"
        raise SettingsError(message) from None


def _check_schema_revision(connection: Connection) -> None:
    revision = MigrationContext.configure(connection).get_current_revision()
    expected = ScriptDirectory.from_config(build_alembic_config(connection)).get_current_head()
    if revision != expected:
        raise SettingsError(
            f"The database at DATABASE_URL has schema revision {revision or 0}, and this release"
            f" requires {expected}; run `homeround migrate`"
        )


def _check_encryption_key(connection: Connection) -> None:
    """Decrypt one stored value. Creating an organisation stores the first."""
    column = AuditEvent.new_values
    try:
        connection.scalar(select(column).where(column.is_not(None)).limit(1))
    except DecryptionError:
        raise SettingsError(
            "HOMEROUND_ENCRYPTION_KEY is not the key of the stored data,"
            " and HOMEROUND_PREVIOUS_ENCRYPTION_KEYS does not hold that key"
        ) from None
