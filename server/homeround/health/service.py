from sqlalchemy import select

from homeround.database.session import Database
from homeround.health.schemas import HealthResponse
from homeround.jobs.models import PeriodicJobRun


async def get_health(database: Database) -> HealthResponse:
    async with database.begin_transaction(None) as session:
        runs = await session.scalars(select(PeriodicJobRun).order_by(PeriodicJobRun.name))
        finished_at_by_name = {run.name: run.finished_at for run in runs}
    return HealthResponse(
        periodic_jobs_last_ran_at=min(finished_at_by_name.values(), default=None),
        periodic_jobs=finished_at_by_name,
    )
