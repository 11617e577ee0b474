import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.core.middleware import MAX_BODY_SIZE_BYTES


@pytest.fixture
def fail_commits(monkeypatch):
    def set_commit_error(error):
        async def raise_error(_session):
            raise error

        monkeypatch.setattr(AsyncSession, "commit", raise_error)

    return set_commit_error


@pytest.mark.parametrize("path", ["/health", "/me", "/unknown"])
async def test_every_response_has_the_server_time(client, path):
    assert (await client.get(path)).headers["X-Server-Time"] == "2027-01-15T09:00:00.000+00:00"


async def test_unknown_path_has_the_error_body(client):
    response = await client.get("/unknown")
    assert response.json() == {"code": "not_found", "message": "Not Found", "details": {}}


async def test_oversized_body_is_refused(client):
    response = await client.post("/auth/sign-in", json={"email": "a" * MAX_BODY_SIZE_BYTES})
    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_oversized_body_with_no_declared_length_is_refused(client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_SIZE_BYTES

    assert (await client.post("/auth/sign-in", content=generate_chunks())).status_code == 413


async def test_failed_commit_is_not_acknowledged(worker_client, fail_commits):
    fail_commits(RuntimeError("commit failed"))
    response = await worker_client.patch("/me", json={"phone": "07700 900123"})
    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_database_outage_is_a_503(client, fail_commits):
    fail_commits(OperationalError("COMMIT", None, ConnectionError()))
    response = await client.get("/health")
    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
