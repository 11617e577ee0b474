import pytest

from tests.auth.support import PASSWORD, PASSWORD_HASH
from tests.visits.support import get_error


@pytest.fixture
def coordinator(factory):
    return factory.create_worker(role="coordinator", password_hash=PASSWORD_HASH)


async def sign_in_to_console(client, worker):
    body = {"email": worker.email, "password": PASSWORD}
    return await client.post("/auth/console/sign-in", json=body)


async def test_refresh_token_is_only_in_a_protected_cookie(client, coordinator):
    response = await sign_in_to_console(client, coordinator)

    attributes = set(response.headers["Set-Cookie"].split("; ")[1:])
    assert attributes == {"HttpOnly", "Path=/auth/console", "SameSite=strict", "Secure"}
    assert list(response.json()) == ["access_token"]


async def test_refresh_rotates_the_cookie(client, coordinator):
    first_cookie = (await sign_in_to_console(client, coordinator)).headers["Set-Cookie"]

    response = await client.post("/auth/console/refresh")

    assert response.headers["Set-Cookie"] != first_cookie


async def test_sign_out_ends_the_session_and_deletes_the_cookie(client, coordinator):
    cookie = (await sign_in_to_console(client, coordinator)).headers["Set-Cookie"].split(";")[0]

    await client.post("/auth/console/sign-out")

    response = await client.post("/auth/console/refresh", headers={"Cookie": cookie})
    assert response.status_code == 401
    assert not client.cookies


async def test_refresh_without_a_cookie_is_unauthorised(client):
    assert get_error(await client.post("/auth/console/refresh")) == (401, "invalid_token")


async def test_care_worker_is_refused(client, worker):
    assert get_error(await sign_in_to_console(client, worker)) == (403, "console_access_denied")


async def test_demoted_coordinator_cannot_refresh(client, database, coordinator):
    await sign_in_to_console(client, coordinator)
    database.update_row(coordinator, role="care_worker")

    assert get_error(await client.post("/auth/console/refresh")) == (403, "console_access_denied")
