from datetime import timedelta

from homeround.mail.jobs import send_outbox_messages


async def invite_workers(client, *workers):
    body = {"worker_ids": [worker.id for worker in workers]}
    return (await client.post("/admin/invitations", json=body)).raise_for_status().json()["items"]


async def set_password(client, invitation):
    body = {"token": invitation["invitation_token"], "password": "correct horse battery"}
    return await client.post("/auth/set-password", json=body)


async def test_each_invited_worker_is_emailed(admin_client, factory, job_resources, mailer):
    workers = [factory.create_worker() for _ in range(2)]

    await invite_workers(admin_client, *workers)
    await send_outbox_messages(job_resources)

    assert {item.recipient for item in mailer.messages} == {worker.email for worker in workers}


async def test_new_invitation_replaces_the_earlier_link(admin_client, client, worker):
    [earlier] = await invite_workers(admin_client, worker)
    [later] = await invite_workers(admin_client, worker)

    assert (await set_password(client, earlier)).is_client_error
    assert (await set_password(client, later)).is_success


async def test_ineligible_workers_are_skipped(admin_client, factory, other_factory):
    workers = [
        factory.create_worker(password_hash="hash"),
        factory.create_worker(active=False),
        other_factory.create_worker(),
    ]

    assert await invite_workers(admin_client, *workers) == []


async def test_account_has_a_link_only_until_it_expires(admin_client, clock, worker):
    async def has_password_link():
        return (await admin_client.get(f"/admin/workers/{worker.id}")).json()["has_password_link"]

    await invite_workers(admin_client, worker)
    assert await has_password_link()

    clock.set_time(clock.get_time() + timedelta(days=7))
    assert not await has_password_link()


async def test_coordinator_cannot_invite(create_client, factory, worker):
    client = create_client(factory.create_worker(role="coordinator"))

    response = await client.post("/admin/invitations", json={"worker_ids": [worker.id]})

    assert response.status_code == 403
