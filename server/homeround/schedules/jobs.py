from uuid import UUID

from sqlalchemy import Date, cast, func, select

from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.jobs.context import process_rows
from homeround.organisations.models import Organisation
from homeround.schedules.generation import create_missing_visits, lock_schedule
from homeround.schedules.models import CareSchedule
from homeround.schedules.rules import GENERATED_DAY_COUNT


async def generate_visits(resources: Resources) -> None:
    local_date = cast(func.timezone(Organisation.timezone, resources.clock.get_time()), Date)
    is_current = CareSchedule.generated_until >= local_date + (GENERATED_DAY_COUNT - 1)
    statement = (
        select(CareSchedule.org_id, CareSchedule.id)
        .join(Organisation)
        .where(CareSchedule.active, is_current.is_not(True))
    )
    await process_rows(resources, statement, _generate_schedule_visits)


async def _generate_schedule_visits(context: ServiceContext, schedule_id: UUID) -> None:
    await create_missing_visits(context, await lock_schedule(context, schedule_id))
