"""The `homeround` command, which assembles the server from its production components."""

import sys
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from homeround.app import create_app
from homeround.core.access_log import AccessLogMiddleware
from homeround.core.clock import SystemClock
from homeround.core.errors import ApiError
from homeround.core.logs import configure_logging
from homeround.database.migrate import migrate_database
from homeround.database.session import create_owner_engine
from homeround.mail.mailer import create_mailer
from homeround.organisations import service as organisation_service
from homeround.organisations.schemas import OrganisationCreate
from homeround.privacy import key_rotation
from homeround.settings import SettingsError, load_settings
from homeround.startup_checks import check_deployment
from homeround.verifications.media_store import EncryptedFileMediaStore

MAX_SOCKET_MESSAGE_SIZE_BYTES = 4096
SHUTDOWN_TIMEOUT_SECONDS = 20
PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS = 60
MAX_LISTED_ITEM_COUNT = 10

cli = typer.Typer(
    help="Run and administer a Homeround server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    app = create_app(
        settings,
        clock=SystemClock(),
        mailer=create_mailer(settings),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
    )
    app.add_middleware(AccessLogMiddleware)
    return app


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database schema."""
    migrate_database(load_settings().database_url)
    typer.echo("The database is up to date.")


@cli.command("create-organisation")
def create_organisation(
    name: Annotated[str, typer.Option(help="The organisation's name.")],
    admin_name: Annotated[str, typer.Option(help="The first administrator's full name.")],
    admin_email: Annotated[str, typer.Option(help="The address with which they sign in.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read their password from standard input.")
    ] = False,
) -> None:
    """Create an organisation and its first administrator."""
    engine = create_owner_engine(load_settings())
    if password_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        details = OrganisationCreate(
            name=name, admin_name=admin_name, admin_email=admin_email, password=password
        )
    except ValidationError as error:
        sys.exit("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors()))
    worker = organisation_service.create_organisation(engine, details, SystemClock().get_time())
    engine.dispose()
    typer.echo(f"Created {details.name} ({worker.org_id}). Sign in at /console as {worker.email}.")


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=0, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API and the office console."""
    # Reports an invalid setting once, instead of from each process.
    settings = load_settings()
    create_mailer(settings)
    check_deployment(settings)
    configure_logging()
    uvicorn.run(
        "homeround.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        server_header=False,
        log_config=None,
        access_log=False,
        # Otherwise one long download would delay a restart.
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # The default of 5 s kills a process that is still starting on a busy host.
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_SIZE_BYTES,
        # Events are about 60 bytes, and compression allocates buffers for each socket.
        ws_per_message_deflate=False,
    )


@cli.command("run-jobs")
def run_jobs() -> None:
    """Run the periodic jobs."""
    # Imported here so that API processes do not load Celery, OpenCV and ONNX Runtime.
    from homeround.jobs.celery_app import create_celery_app, run_worker_and_beat
    from homeround.verifications.vision.onnx_analyzer import OnnxPackAnalyzer

    settings = load_settings()
    check_deployment(settings)
    configure_logging()
    celery_app = create_celery_app(
        settings,
        clock=SystemClock(),
        mailer=create_mailer(settings),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
        analyzer=OnnxPackAnalyzer(),
    )
    run_worker_and_beat(celery_app)


@cli.command("rotate-encryption-key")
def rotate_encryption_key() -> None:
    """Re-encrypt all stored data under HOMEROUND_ENCRYPTION_KEY."""
    settings = load_settings()
    if not settings.media_directory.is_dir():
        raise SettingsError("HOMEROUND_MEDIA_DIRECTORY does not exist")
    check_deployment(settings)
    engine = create_owner_engine(settings)
    cipher = settings.create_cipher()
    result = key_rotation.rotate_encryption_key(engine, settings.media_directory, cipher)
    engine.dispose()

    typer.echo(f"Re-encrypted {result.row_count} rows and {result.file_count} photos.")
    if result.unreadable_items:
        sys.exit(
            f"{len(result.unreadable_items)} items are damaged, or their key is not in"
            " HOMEROUND_PREVIOUS_ENCRYPTION_KEYS. They include:\n"
            + "\n".join(result.unreadable_items[:MAX_LISTED_ITEM_COUNT])
        )
    if result.remaining_row_count:
        sys.exit(
            f"{result.remaining_row_count} rows still use a previous key. Check that every process"
            " has been restarted with the new key, then run this command again."
        )
    typer.echo("No stored data uses a previous key.")


def main() -> None:
    try:
        cli()
    except (SettingsError, ApiError) as error:
        sys.exit(str(error))
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            sys.exit("The database at DATABASE_URL has no schema; run `homeround migrate`")
        sys.exit(f"The database at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
