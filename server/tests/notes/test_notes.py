from uuid import uuid4

import pytest
from sqlalchemy import text

from homeround.notes.models import Note
from tests.visits.support import (
    build_instant,
    cancel_visit,
    format_instant,
    list_open_causes,
    post_check_in,
    post_check_out,
    post_note,
)


async def test_note_takes_its_client_id_and_both_times(worker_client, clock, visit):
    client_id = uuid4()
    clock.set_time(build_instant("14:00"))

    body = (
        await post_note(worker_client, visit, client_id=client_id, device_at=build_instant("09:20"))
    ).json()

    assert (body["id"], body["author_name"]) == (str(client_id), "Grace Okafor")
    assert (body["occurred_at"], body["created_at"]) == (
        format_instant("09:20"),
        format_instant("14:00"),
    )


async def test_note_of_2000_emoji_is_stored_whole(worker_client, database, visit):
    await post_note(worker_client, visit, "😀" * 2000)

    assert database.get_row(Note).body == "😀" * 2000


@pytest.mark.parametrize(("is_concern", "expected_causes"), [(False, []), (True, ["concern_note"])])
async def test_only_a_concern_opens_a_follow_up(
    worker_client, database, visit, is_concern, expected_causes
):
    await post_note(worker_client, visit, is_concern=is_concern)

    assert list_open_causes(database) == expected_causes


async def test_note_can_follow_the_check_out(worker_client, visit):
    await post_check_in(worker_client, visit)
    await post_check_out(worker_client, visit)

    assert (await post_note(worker_client, visit)).status_code == 200


@pytest.mark.parametrize(
    "table", ["note", "action_receipt", "rejected_action", "audit_event", "follow_up"]
)
async def test_note_text_is_not_stored_in_plain_text(
    worker_client, admin_client, database, visit, table
):
    await post_note(worker_client, visit, "Bruised wrist", is_concern=True)
    await cancel_visit(admin_client, visit)
    await post_note(worker_client, visit, "Bruised wrist")

    with database.engine.connect() as connection:
        dump = connection.scalar(text(f"SELECT string_agg(t::text, '') FROM {table} t"))
    assert "Bruised" not in dump
    assert b"Bruised".hex() not in dump
