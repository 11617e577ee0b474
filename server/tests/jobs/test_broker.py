from sqlalchemy import text

from dev.analyzers import OfflineAnalyzer
from homeround.jobs.broker import ReconnectingScheduler
from homeround.jobs.celery_app import create_celery_app


def test_beat_sends_again_after_the_database_refused_connections(resources, owner_engine):
    app = create_celery_app(
        resources.settings,
        clock=resources.clock,
        mailer=None,
        media_store=resources.media_store,
        analyzer=OfflineAnalyzer(),
    )
    scheduler = ReconnectingScheduler(app)
    message_counts = []

    with owner_engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text("DELETE FROM kombu_message"))
        for limit in (0, -1):
            database_name = owner_engine.url.database
            connection.execute(text(f"ALTER DATABASE {database_name} CONNECTION LIMIT {limit}"))
            scheduler.apply_entry(scheduler.schedule["generate_visits"], scheduler.producer)
            message_counts.append(connection.scalar(text("SELECT count(*) FROM kombu_message")))

    assert message_counts == [0, 1]
