import asyncio

import pytest

from homeround.alerts.models import Alert
from homeround.auth.dependencies import open_request_context
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.models import FollowUp
from homeround.follow_ups.service import open_follow_up


@pytest.fixture
def raise_follow_up(resources, database, worker_client, visit):
    async def open_as_worker(cause=FollowUpCause.FLAGGED_DOSE, summary="Feeling sick."):
        async with open_request_context(resources, worker_client.claims) as context:
            await open_follow_up(
                context,
                cause,
                title="Metformin refused",
                summary=summary,
                visit_id=visit.id,
                service_user_id=visit.service_user_id,
                raised_by=context.actor.id,
            )
        return database.get_row(FollowUp, cause=cause, resolved_at=None)

    return open_as_worker


async def get_page(client, **params):
    return (await client.get("/admin/follow-ups", params=params)).json()


async def resolve_follow_up(client, follow_up, **fields):
    body = {"note": "Rang the GP.", **fields}
    return await client.post(f"/admin/follow-ups/{follow_up.id}/resolve", json=body)


async def test_only_active_workers_in_the_flag_roles_are_alerted(
    database, factory, organisation, administrator, raise_follow_up
):
    coordinator = factory.create_worker(role="coordinator")
    factory.create_worker(role="coordinator", active=False)
    database.update_row(organisation, mar_flag_roles=["coordinator"])

    await raise_follow_up()

    assert database.get_row(Alert, type="flag_followup").worker_id == coordinator.id


async def test_administrators_are_alerted_when_the_flag_roles_match_nobody(
    database, organisation, administrator, raise_follow_up
):
    database.update_row(organisation, mar_flag_roles=["coordinator"])

    await raise_follow_up()

    assert database.get_row(Alert).worker_id == administrator.id


async def test_concurrent_entries_for_one_cause_share_a_follow_up(database, raise_follow_up):
    summaries = [f"Entry {index}" for index in range(12)]

    await asyncio.gather(*(raise_follow_up(summary=summary) for summary in summaries))

    assert sorted(database.get_row(FollowUp).summary.splitlines()) == sorted(summaries)


async def test_repeated_summary_sends_no_second_alert(database, administrator, raise_follow_up):
    await raise_follow_up()
    await raise_follow_up()

    assert len(database.list_rows(Alert)) == 1


async def test_urgent_follow_up_is_on_the_first_page(admin_client, clock, raise_follow_up):
    await raise_follow_up(FollowUpCause.NO_ACCESS)
    clock.advance_time(minutes=1)
    await raise_follow_up()

    first = await get_page(admin_client, limit=1)
    second = await get_page(admin_client, limit=1, cursor=first["next_cursor"])

    causes = [item["cause"] for item in first["items"] + second["items"]]
    assert (causes, first["open_count"]) == (["no_access", "flagged_dose"], 2)


async def test_item_names_the_people_involved(admin_client, raise_follow_up):
    await raise_follow_up()

    [item] = (await get_page(admin_client))["items"]

    assert item["service_user_name"] == "Margaret Ellis"
    assert item["worker"]["full_name"] == "Grace Okafor"


@pytest.mark.parametrize(
    ("filters", "expected_causes"),
    [
        ({}, {"concern_note"}),
        ({"status": "resolved"}, {"flagged_dose"}),
        ({"status": "all"}, {"concern_note", "flagged_dose"}),
        ({"status": "all", "cause": "flagged_dose"}, {"flagged_dose"}),
    ],
)
async def test_list_is_filtered(admin_client, raise_follow_up, filters, expected_causes):
    await resolve_follow_up(admin_client, await raise_follow_up())
    await raise_follow_up(FollowUpCause.CONCERN_NOTE)

    page = await get_page(admin_client, **filters)

    assert {item["cause"] for item in page["items"]} == expected_causes


async def test_resolution_is_sent_to_the_worker(admin_client, database, worker, raise_follow_up):
    response = await resolve_follow_up(admin_client, await raise_follow_up())

    assert response.json()["resolved_by_name"] == "Priya Shah"
    assert database.get_row(Alert, worker_id=worker.id).body == "Priya Shah: Rang the GP."


async def test_resolution_requires_a_note(admin_client, raise_follow_up):
    response = await resolve_follow_up(admin_client, await raise_follow_up(), note=" ")

    assert response.status_code == 422


async def test_second_resolution_is_a_conflict(admin_client, raise_follow_up):
    follow_up = await raise_follow_up()
    await resolve_follow_up(admin_client, follow_up)

    assert (await resolve_follow_up(admin_client, follow_up)).json()["code"] == "edit_conflict"


async def test_entry_added_since_the_last_read_blocks_resolution(admin_client, raise_follow_up):
    follow_up = await raise_follow_up()
    await raise_follow_up(summary="Warfarin refused too.")

    response = await resolve_follow_up(admin_client, follow_up, expected_version=follow_up.version)

    assert response.json()["code"] == "edit_conflict"
