import json

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from homeround.alerts.models import Alert
from homeround.auth.dependencies import open_request_context
from homeround.events.connection import UNAUTHENTICATED_CLOSE_CODE
from homeround.events.hub import LISTENER_APPLICATION_NAME
from homeround.events.service import publish_event
from tests.auth.support import PASSWORD_HASH, sign_in
from tests.events.support import (
    receive_change,
    receive_close_code,
    receive_message,
    send_general_alert,
)
from tests.visits.support import post_check_in

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
    " WHERE application_name = :name AND datname = current_database()"
)


def terminate_listener(database):
    with database.engine.begin() as connection:
        assert connection.scalar(TERMINATE_LISTENER, {"name": LISTENER_APPLICATION_NAME})


def get_alert_event(database, worker):
    return {"type": "alert", "id": str(database.get_row(Alert, worker_id=worker.id).id)}


async def test_alert_reaches_only_its_recipient(
    subscribe_client, admin_client, create_client, database, factory, administrator
):
    workers = [factory.create_worker(), factory.create_worker(), administrator]
    sockets = [await subscribe_client(create_client(worker)) for worker in workers]

    for worker in workers:
        await send_general_alert(admin_client, worker)

    # Delivery is ordered, so an earlier worker's alert would arrive first.
    for worker, socket in zip(workers, sockets, strict=True):
        assert await receive_change(socket) == get_alert_event(database, worker)


async def test_change_reaches_only_its_own_organisations_admin(
    subscribe_client, admin_client, worker_client, create_client, other_factory, worker
):
    other_client = create_client(other_factory.create_worker(role="administrator"))
    socket = await subscribe_client(admin_client)
    other_socket = await subscribe_client(other_client)

    await worker_client.patch("/me", json={"phone": "07700 900103"})
    await other_client.patch("/admin/organisation", json={"geofence_m": 200})

    assert await receive_change(socket) == {"type": "worker", "id": str(worker.id)}
    assert (await receive_change(other_socket))["type"] == "organisation"


async def test_visit_event_names_its_service_user(
    subscribe_client, admin_client, worker_client, visit
):
    socket = await subscribe_client(admin_client)

    await post_check_in(worker_client, visit)

    assert (await receive_change(socket))["service_user_id"] == str(visit.service_user_id)


async def test_own_scope_omits_the_events_of_other_workers(
    subscribe_client, admin_client, worker_client, administrator
):
    socket = await subscribe_client(admin_client, "?scope=own")

    await worker_client.patch("/me", json={"phone": "07700 900103"})
    await send_general_alert(admin_client, administrator)

    assert (await receive_change(socket))["type"] == "alert"


async def test_event_of_a_rolled_back_transaction_is_not_sent(
    subscribe_client, resources, admin_client, worker_client, worker, visit
):
    socket = await subscribe_client(worker_client)

    async with open_request_context(resources, admin_client.claims) as context:
        await publish_event(context, "visit", visit.id, [worker.id])
        await context.session.rollback()
    await send_general_alert(admin_client, worker)

    assert (await receive_change(socket))["type"] == "alert"


async def test_alert_raised_while_disconnected_is_listed_after_the_resync(
    subscribe_client, admin_client, worker_client, worker
):
    await (await subscribe_client(worker_client)).close()
    await send_general_alert(admin_client, worker)

    await subscribe_client(worker_client)

    assert (await worker_client.get("/alerts")).json()["unread_count"] == 1


async def test_lost_database_connection_causes_a_resync_and_delivery_resumes(
    subscribe_client, admin_client, worker_client, database, worker
):
    socket = await subscribe_client(worker_client)

    terminate_listener(database)
    await send_general_alert(admin_client, worker)

    assert await receive_message(socket) == {"type": "resync"}
    assert (await worker_client.get("/alerts")).json()["unread_count"] == 1
    await send_general_alert(admin_client, worker)
    assert (await receive_change(socket))["type"] == "alert"


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("POST", "/sign-out", None),
        ("PATCH", "", {"active": False}),
        ("PATCH", "", {"role": "coordinator"}),
    ],
)
async def test_socket_closes_when_its_session_or_role_ends(
    subscribe_client, admin_client, worker_client, worker, method, path_suffix, body
):
    socket = await subscribe_client(worker_client)

    await admin_client.request(method, f"/admin/workers/{worker.id}{path_suffix}", json=body)

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


@pytest.mark.parametrize("first_message", ['{"access_token": "invalid"}', "not JSON", b"\x00"])
async def test_invalid_first_message_closes_the_socket(open_socket, first_message):
    assert await receive_close_code(await open_socket(first_message)) == UNAUTHENTICATED_CLOSE_CODE


async def test_expired_token_closes_the_socket(open_socket, clock, worker_client):
    clock.advance_time(hours=-1)

    socket = await open_socket(json.dumps({"access_token": worker_client.create_access_token()}))

    assert await receive_close_code(socket) == UNAUTHENTICATED_CLOSE_CODE


async def test_sign_in_rate_limit_is_shared(client, factory, second_process_url):
    email = factory.create_worker(password_hash=PASSWORD_HASH).email
    for _ in range(10):
        await sign_in(client, email, "wrong")

    async with AsyncClient(base_url=second_process_url, trust_env=False) as second_client:
        assert (await sign_in(second_client, email)).status_code == 429


async def test_sign_in_rate_limit_uses_the_address_from_a_local_proxy(factory, second_process_url):
    email = factory.create_worker(password_hash=PASSWORD_HASH).email
    async with AsyncClient(base_url=second_process_url, trust_env=False) as proxy_client:
        proxy_client.headers["X-Forwarded-For"] = "192.0.2.1"
        for _ in range(10):
            await sign_in(proxy_client, email, "wrong")

        proxy_client.headers["X-Forwarded-For"] = "192.0.2.2"
        assert (await sign_in(proxy_client, email)).status_code == 200
