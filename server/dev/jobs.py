"""The development job runner: the real jobs, and one that keeps a visit open for check-in."""

import logging

from sqlalchemy.orm import Session

from dev.databases import get_database_url
from dev.mailers import PrintingMailer
from dev.seed.current_visit import ensure_current_visit
from dev.settings import build_development_settings
from homeround.core.clock import SystemClock
from homeround.database.session import create_owner_engine
from homeround.jobs.celery_app import create_celery_app, run_worker_and_beat
from homeround.verifications.media_store import EncryptedFileMediaStore
from homeround.verifications.vision.onnx_analyzer import OnnxPackAnalyzer

CURRENT_VISIT_INTERVAL_SECONDS = 60


def main() -> None:
    logging.basicConfig()
    settings = build_development_settings(get_database_url(), public_url=None)
    clock = SystemClock()
    owner_engine = create_owner_engine(settings)
    app = create_celery_app(
        settings,
        clock=clock,
        mailer=PrintingMailer(),
        media_store=EncryptedFileMediaStore(settings.media_directory, settings.create_cipher()),
        analyzer=OnnxPackAnalyzer(),
    )

    @app.task
    def seed_current_visit() -> None:
        with Session(owner_engine) as session, session.begin():
            ensure_current_visit(session, clock.get_time())

    app.add_periodic_task(CURRENT_VISIT_INTERVAL_SECONDS, seed_current_visit.s())
    run_worker_and_beat(app)


if __name__ == "__main__":
    main()
