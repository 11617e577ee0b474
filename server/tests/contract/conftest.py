import pytest
from argon2 import PasswordHasher, profiles
from sqlalchemy.ext.asyncio import AsyncSession

from tests.contract.scenario import Scenario


@pytest.fixture(autouse=True)
def use_cheapest_password_hash(monkeypatch):
    hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    monkeypatch.setattr("homeround.auth.passwords._hasher", hasher)


@pytest.fixture
async def scenario(app, database, factory):
    scenario = Scenario(app, database, factory, label="Wharfedale")
    await scenario.create_rows(worker_role="care_worker")
    return scenario


@pytest.fixture
async def other_scenario(app, database, other_factory):
    """A second organisation, in which every request is made by an administrator."""
    scenario = Scenario(app, database, other_factory, label="Calderdale")
    await scenario.create_rows(worker_role="administrator")
    return scenario


@pytest.fixture
def roll_back_requests(monkeypatch, scenario, other_scenario):
    """Run every statement of a request and then undo it, so that all see the same rows."""

    async def flush_and_roll_back(session):
        await session.flush()
        # Unlike `rollback`, this leaves loaded rows readable, as a commit does.
        await session.close()

    monkeypatch.setattr(AsyncSession, "commit", flush_and_roll_back)
