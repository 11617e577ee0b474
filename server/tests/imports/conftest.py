import pytest

from tests.imports.support import ImportClient


@pytest.fixture
def imports(admin_client):
    return ImportClient(admin_client)
