import pytest

from tests.privacy.support import record_care


@pytest.fixture
def other_service_user(factory):
    return factory.create_service_user(full_name="Harold Price", address="2 Mill Lane")


@pytest.fixture
async def recorded_visit(
    admin_client, worker_client, factory, database, service_user, other_service_user
):
    """The texts of `service_user` contain "Alpha", and those of `other_service_user` "Beta"."""
    arguments = (admin_client, worker_client, factory, database)
    await record_care(*arguments, other_service_user, "Beta")
    return await record_care(*arguments, service_user, "Alpha")
