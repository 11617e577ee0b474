import pytest
from httpx import ASGITransport, AsyncClient

from tests.auth.support import PASSWORD_HASH, sign_in
from tests.support.client import BASE_URL


@pytest.fixture
def worker(factory):
    return factory.create_worker(email="grace@example.com", password_hash=PASSWORD_HASH)


@pytest.fixture
def create_remote_client(app):
    def create_client_at_address(address):
        return AsyncClient(transport=ASGITransport(app, client=(address, 0)), base_url=BASE_URL)

    return create_client_at_address


@pytest.fixture
async def tokens(client, worker):
    return (await sign_in(client, worker.email)).json()
