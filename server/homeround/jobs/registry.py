"""The periodic jobs.

Each job derives its work from database rows, so it catches up after downtime and a lost or
repeated broker message is harmless.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial

from sqlalchemy.dialects.postgresql import insert

from homeround.core.dependencies import Resources
from homeround.jobs.models import PeriodicJobRun
from homeround.jobs.purge import purge_expired_rows
from homeround.jobs.visit_deadlines import handle_visit_deadlines
from homeround.mail.jobs import send_outbox_messages
from homeround.schedules.jobs import generate_visits
from homeround.verifications.analyzer import PackAnalyzer
from homeround.verifications.jobs import analyze_pending_verifications


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    function: Callable[[Resources], Awaitable[None]]
    interval_seconds: int = 15


def list_periodic_jobs(analyzer: PackAnalyzer) -> list[PeriodicJob]:
    analyze_verifications = partial(analyze_pending_verifications, analyzer=analyzer)
    return [
        PeriodicJob("generate_visits", generate_visits),
        PeriodicJob("handle_visit_deadlines", handle_visit_deadlines),
        PeriodicJob("analyze_verifications", analyze_verifications, interval_seconds=1),
        PeriodicJob("send_outbox_messages", send_outbox_messages, interval_seconds=5),
        PeriodicJob("purge_expired_rows", purge_expired_rows),
    ]


async def run_periodic_job(resources: Resources, job: PeriodicJob) -> None:
    await job.function(resources)
    values = {"finished_at": resources.clock.get_time()}
    async with resources.database.begin_transaction(None) as session:
        await session.execute(
            insert(PeriodicJobRun)
            .values(name=job.name, **values)
            .on_conflict_do_update(index_elements=["name"], set_=values)
        )
