"""Runs the periodic jobs under Celery, with PostgreSQL as the broker."""

import asyncio
from threading import Thread

from celery import Celery
from celery.beat import EmbeddedService

from homeround.core.clock import Clock
from homeround.core.dependencies import Resources
from homeround.database.session import Database, DatabaseRole
from homeround.jobs.broker import ReconnectingScheduler
from homeround.jobs.registry import list_periodic_jobs, run_periodic_job
from homeround.mail.mailer import Mailer
from homeround.settings import Settings
from homeround.verifications.analyzer import PackAnalyzer
from homeround.verifications.media_store import MediaStore

TASK_NAME = "run_periodic_job"


def _start_event_loop() -> asyncio.AbstractEventLoop:
    """Start the loop on which Celery's threads run the async services and share one pool."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="JobEventLoop", daemon=True).start()
    return loop


def create_celery_app(
    settings: Settings,
    *,
    clock: Clock,
    mailer: Mailer | None,
    media_store: MediaStore,
    analyzer: PackAnalyzer,
) -> Celery:
    database = Database(settings, DatabaseRole.JOB)
    resources = Resources(settings, clock, database, mailer, media_store)
    jobs_by_name = {job.name: job for job in list_periodic_jobs(analyzer)}
    locks_by_name = {name: asyncio.Lock() for name in jobs_by_name}
    loop = _start_event_loop()

    app = Celery("homeround", broker=settings.database_url, set_as_current=False)
    app.conf.update(
        broker_transport="homeround.jobs.broker:ReconnectingTransport",
        broker_transport_options={"pool_pre_ping": True},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_pool="threads",
        worker_concurrency=len(jobs_by_name),
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        beat_schedule={
            name: {"task": TASK_NAME, "args": [name], "schedule": job.interval_seconds}
            for name, job in jobs_by_name.items()
        },
    )

    async def run_unless_running(name: str) -> None:
        # Otherwise the runs of one slow job would occupy every thread.
        if not locks_by_name[name].locked():
            async with locks_by_name[name]:
                await run_periodic_job(resources, jobs_by_name[name])

    @app.task(name=TASK_NAME, shared=False)
    def run_task(name: str) -> None:
        asyncio.run_coroutine_threadsafe(run_unless_running(name), loop).result()

    return app


def run_worker_and_beat(app: Celery) -> None:
    """Run every job once, then at its interval, until the process is told to stop."""
    for entry in app.conf.beat_schedule.values():
        app.send_task(entry["task"], entry["args"])
    # A thread, unlike the process that `--beat` forks, cannot outlive a killed worker.
    beat = EmbeddedService(app, thread=True, scheduler_cls=ReconnectingScheduler)
    beat.start()  # type: ignore[union-attr]
    app.Worker(quiet=True, loglevel="WARNING").start()
