from sqlalchemy import func, select

from homeround.database.session import Identity
from homeround.service_users.models import ServiceUser

COUNT_SERVICE_USERS = select(func.count(ServiceUser.id))


async def test_each_statement_of_a_transaction_sees_the_current_assignments(
    resources, database, clock, worker, visit
):
    identity = Identity(worker.org_id, worker.id, clock.get_time())
    async with resources.database.begin_transaction(identity) as session:
        assert await session.scalar(COUNT_SERVICE_USERS) == 1

        database.update_row(visit, worker_id=None)

        assert await session.scalar(COUNT_SERVICE_USERS) == 0
