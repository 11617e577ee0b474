"""The `homeround` command, which assembles the server from its production components."""

import logging
import sys
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from homeround.app import create_app
from homeround.core.clock import SystemClock
from homeround.core.errors import ApiError
from homeround.database.migrate import migrate_database
from homeround.database.session import create_owner_engine
from homeround.mail.mailer import create_mailer
from homeround.organisations import service as organisation_service
from homeround.organisations.schemas import OrganisationCreate
from homeround.settings import SettingsError, load_settings
from homeround.verifications.media_store import EncryptedFileMediaStore

MAX_SOCKET_MESSAGE_SIZE_BYTES = 4096

cli = typer.Typer(
    help="Run and administer a Homeround server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def create_production_app() -> FastAPI:
    _configure_logging()
    settings = load_settings()
    return create_app(
        settings,
        clock=SystemClock(),
        mailer=create_mailer(settings),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
    )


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
    create_mailer(load_settings())
    uvicorn.run(
        "homeround.cli:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        server_header=False,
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

    _configure_logging()
    settings = load_settings()
    celery_app = create_celery_app(
        settings,
        clock=SystemClock(),
        mailer=create_mailer(settings),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
        analyzer=OnnxPackAnalyzer(),
    )
    run_worker_and_beat(celery_app)


def _configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")


def main() -> None:
    try:
        cli()
    except (SettingsError, ApiError) as error:
        sys.exit(str(error))
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            sys.exit("The database at DATABASE_URL has no schema; run `homeround migrate`")
        sys.exit(f"The database at DATABASE_URL failed: {str(error.orig).splitlines()[0]}")
