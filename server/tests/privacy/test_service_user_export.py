from datetime import timedelta
from io import BytesIO

import pytest
from PIL import Image

from homeround.audit.models import AuditEvent
from homeround.auth.dependencies import open_request_context
from homeround.core.errors import ForbiddenError
from homeround.privacy.export.archive import stream_archive
from homeround.privacy.export.plan import plan_service_user_export
from homeround.privacy.export.reader import ExportReader
from homeround.verifications.models import PillVerification
from tests.privacy.support import export_service_user, reassign_visits_together
from tests.visits.support import post_check_in, post_task

RECORDED_WORDS = ["needs", "tablets", "task", "declined", "nausea", "bruise", "rejected", "flu"]


@pytest.fixture
async def started_stream(resources, admin_client, service_user):
    """An archive of which only the first chunks have been read."""
    async with open_request_context(resources, admin_client.claims) as context:
        plan = await plan_service_user_export(context, service_user.id)
    stream = stream_archive(ExportReader(resources, admin_client.claims, plan))
    for _ in range(3):
        await anext(stream)
    yield stream
    await stream.aclose()


async def test_both_formats_hold_every_recorded_text(recorded_visit, admin_client, service_user):
    export = await export_service_user(admin_client, service_user)
    for text in (export.json_text, export.pdf_text):
        assert [word for word in RECORDED_WORDS if f"Alpha {word}" not in text] == []


async def test_photos_are_decrypted_and_named_in_the_pdf(
    recorded_visit, admin_client, service_user
):
    export = await export_service_user(admin_client, service_user)
    paths = [name for name in export.archive.namelist() if name.startswith("photos/")]
    assert [Image.open(BytesIO(export.archive.read(path))).format for path in paths] == ["JPEG"] * 2
    assert paths[0] in export.pdf_text


async def test_missing_photo_is_reported(
    recorded_visit, admin_client, service_user, database, resources
):
    verification = database.get_row(PillVerification, visit_id=recorded_visit.id)
    resources.media_store.delete_media(verification.after_image_ref)
    export = await export_service_user(admin_client, service_user)
    assert export.archive.read("missing-photos.txt").endswith(b"-after.jpg")


async def test_other_people_and_secrets_are_omitted(
    recorded_visit, admin_client, worker_client, service_user, other_service_user, worker, clock
):
    evidence = {"method": "qr", "qr_payload": service_user.qr_token, "lat": 51.23456, "lng": "?"}
    device_at = clock.get_time() - timedelta(minutes=10)
    await post_check_in(worker_client, recorded_visit, evidence, device_at=device_at)

    export = await export_service_user(admin_client, service_user)

    assert "check_in" in [row["action_type"] for row in export.tables["rejected_action"]]
    texts = ["Beta", "Harold", other_service_user.id, worker.email, service_user.qr_token, 51.23456]
    assert [text for text in texts if str(text) in export.text] == []


@pytest.mark.parametrize("step", [1, -1], ids=["linked", "only_named"])
async def test_alert_about_several_people_has_no_text(
    admin_client, factory, clock, worker, service_user, other_service_user, step
):
    people = [service_user, other_service_user][::step]
    await reassign_visits_together(admin_client, factory, clock, people, worker)
    export = await export_service_user(admin_client, service_user)
    assert [alert["body"] for alert in export.tables["alert"]] == [None]


async def test_name_of_another_service_user_is_redacted(
    admin_client, factory, visit, service_user, other_service_user
):
    factory.create_note(visit, body="Margaret Ellis had tea with Harold Price.")
    export = await export_service_user(admin_client, service_user)
    assert export.tables["note"][0]["body"] == "Margaret Ellis had tea with [another person]."


async def test_name_in_a_task_title_is_redacted_in_the_audit_trail(
    admin_client, worker_client, factory, visit, service_user, other_service_user
):
    task = factory.create_task(visit, title="Take the post to Harold Price")
    await post_check_in(worker_client, visit)
    await post_task(worker_client, task, "done")
    pdf_text = (await export_service_user(admin_client, service_user)).pdf_text
    assert "Recorded a task: Take the post to [another person]" in pdf_text


async def test_pdf_marks_a_corrected_dose(admin_client, factory, visit, service_user):
    medication = factory.create_medication(service_user)
    original = factory.create_administration(visit, medication)
    factory.create_administration(
        visit, medication, outcome="refused", superseded_administration_id=original.id
    )
    pdf_text = (await export_service_user(admin_client, service_user)).pdf_text
    assert "Amlodipine Replaced by a correction: Yes · Outcome: Given" in pdf_text


async def test_long_record_keeps_each_entry_once_and_in_order(
    admin_client, factory, visit, service_user, clock, monkeypatch
):
    monkeypatch.setattr("homeround.privacy.export.pdf.MAX_PART_ROW_COUNT", 4)
    monkeypatch.setattr("homeround.privacy.export.reader.PAGE_SIZE", 3)
    bodies = [f"Entry{index}" for index in range(9)]
    for body in bodies:
        clock.advance_time(minutes=1)
        factory.create_note(visit, body=body)

    export = await export_service_user(admin_client, service_user)

    assert export.archive.namelist()[-1] == "record-part-03.pdf"
    assert [word for word in export.pdf_text.split() if word in bodies] == bodies
    assert [note["body"] for note in export.tables["note"]] == bodies


async def test_export_is_audited(admin_client, administrator, service_user, database):
    await export_service_user(admin_client, service_user)
    event = database.get_row(AuditEvent, action="export_record")
    assert (event.actor_id, event.service_user_id) == (administrator.id, service_user.id)


async def test_waiting_for_the_client_holds_no_connection(started_stream, resources):
    assert resources.database.engine.pool.checkedout() == 0


async def test_stream_stops_when_its_reader_loses_the_role(started_stream, database, administrator):
    database.update_row(administrator, role="coordinator")
    with pytest.raises(ForbiddenError):
        _ = [chunk async for chunk in started_stream]


async def test_coordinator_cannot_export(create_client, factory, service_user):
    client = create_client(factory.create_worker(role="coordinator"))
    assert (await client.get(f"/admin/service-users/{service_user.id}/export")).status_code == 403


async def test_record_of_another_organisation_is_not_found(admin_client, other_factory):
    path = f"/admin/service-users/{other_factory.create_service_user().id}/export"
    assert (await admin_client.get(path)).status_code == 404
