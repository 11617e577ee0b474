"""The API for end-to-end tests, with routes that control its clock, jobs, analyzer and mail."""

import asyncio
import socket
import sys
from dataclasses import replace
from datetime import timedelta
from typing import Annotated

import typer
import uvicorn
from fastapi import APIRouter, Body

from dev.analyzers import FixedStatusAnalyzer, OfflineAnalyzer
from dev.clock import OffsetClock
from dev.cors import allow_preview_origin
from dev.mailers import RecordingMailer
from homeround.app import create_app
from homeround.core.dependencies import Resources
from homeround.database.session import Database, DatabaseRole, create_owner_engine
from homeround.jobs.registry import list_periodic_jobs, run_periodic_job
from homeround.mail.mailer import MailMessage
from homeround.organisations.schemas import OrganisationCreate
from homeround.organisations.service import create_organisation
from homeround.settings import load_settings
from homeround.verifications.analyzer import PackAnalyzer
from homeround.verifications.enums import VerificationStatus
from homeround.verifications.media_store import EncryptedFileMediaStore
from homeround.verifications.vision.onnx_analyzer import OnnxPackAnalyzer


def create_analyzer(name: str) -> PackAnalyzer:
    if name == "real":
        return OnnxPackAnalyzer()
    if name == "offline":
        return OfflineAnalyzer()
    return FixedStatusAnalyzer(VerificationStatus(name))


def create_control_router(
    resources: Resources, clock: OffsetClock, mailer: RecordingMailer
) -> APIRouter:
    router = APIRouter(prefix="/test-control")
    owner_engine = create_owner_engine(resources.settings)
    job_resources = replace(resources, database=Database(resources.settings, DatabaseRole.JOB))
    analyzer = create_analyzer("offline")

    @router.put("/clock")
    async def set_clock(offset_ms: Annotated[int, Body(embed=True)]) -> None:
        clock.offset = timedelta(milliseconds=offset_ms)

    @router.put("/analyzer")
    async def set_analyzer(name: Annotated[str, Body(embed=True)]) -> None:
        nonlocal analyzer
        analyzer = create_analyzer(name)

    @router.post("/periodic-jobs")
    async def run_periodic_jobs() -> None:
        for job in list_periodic_jobs(analyzer):
            await run_periodic_job(job_resources, job)

    @router.get("/mail")
    async def list_mail_messages() -> list[MailMessage]:
        return mailer.messages

    @router.post("/organisations")
    def add_organisation(details: OrganisationCreate) -> None:
        create_organisation(owner_engine, details, clock.get_time())

    return router


async def serve_until_stdin_closes(server: uvicorn.Server, listener: socket.socket) -> None:
    """Tie the server's life to that of the test process, which holds its stdin."""
    loop = asyncio.get_running_loop()

    def stop_server() -> None:
        loop.remove_reader(sys.stdin)
        server.should_exit = True

    loop.add_reader(sys.stdin, stop_server)
    await server.serve([listener])


def main(port: Annotated[int, typer.Option()], clock_offset_ms: int = 0) -> None:
    settings = load_settings()
    clock = OffsetClock(timedelta(milliseconds=clock_offset_ms))
    mailer = RecordingMailer()
    media_store = EncryptedFileMediaStore(settings.media_directory, settings.create_cipher())
    app = create_app(settings, clock=clock, mailer=mailer, media_store=media_store)
    app.include_router(create_control_router(app.state.resources, clock, mailer))
    allow_preview_origin(app)

    listener = socket.create_server(("127.0.0.1", port))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"Listening on port {port}", flush=True)
    config = uvicorn.Config(app, log_level="warning", timeout_keep_alive=600)
    asyncio.run(serve_until_stdin_closes(uvicorn.Server(config), listener))


if __name__ == "__main__":
    typer.run(main)
