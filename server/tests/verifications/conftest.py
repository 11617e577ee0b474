import pytest

from tests.verifications.support import post_photos


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user, pockets_per_dose=1)


@pytest.fixture
def administration(factory, visit, medication):
    return factory.create_administration(visit, medication)


@pytest.fixture
async def verification_id(worker_client, administration):
    """The id of a pending verification."""
    return (await post_photos(worker_client, administration)).json()["id"]
