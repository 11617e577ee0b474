import asyncio

import pytest
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from homeround.database.session import Database, DatabaseRole


@pytest.fixture
async def pool(settings):
    """A pool that has one free connection."""
    database = Database(settings.model_copy(update={"database_pool_size": 1}), DatabaseRole.REQUEST)
    yield database
    await database.close()


async def test_waiting_caller_precedes_one_that_returns_for_another_connection(pool):
    served_names = []

    async def run_two_transactions(name):
        for _ in range(2):
            async with pool.begin_transaction(None) as session:
                await session.execute(select(1))
                served_names.append(name)

    await asyncio.gather(*map(run_two_transactions, "abc"))

    assert served_names == list("abcabc")


async def test_wait_for_a_connection_times_out_and_leaves_the_pool_usable(pool, monkeypatch):
    monkeypatch.setattr("homeround.database.session.POOL_TIMEOUT_SECONDS", 0)

    async with pool.begin_transaction(None):
        with pytest.raises(PoolTimeoutError):
            async with pool.begin_transaction(None):
                pass

    async with pool.begin_transaction(None) as session:
        assert await session.scalar(select(1)) == 1
