import pytest

from tests.administrations.support import create_started_visit


@pytest.fixture
def visit(factory, service_user, worker, clock):
    return create_started_visit(factory, service_user, worker, planned_start=clock.get_time())


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user)
