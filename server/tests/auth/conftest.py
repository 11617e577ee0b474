import pytest

from tests.auth.support import PASSWORD_HASH, sign_in


@pytest.fixture
def worker(factory):
    return factory.create_worker(email="grace@example.com", password_hash=PASSWORD_HASH)


@pytest.fixture
async def tokens(client, worker):
    return (await sign_in(client, worker.email)).json()
