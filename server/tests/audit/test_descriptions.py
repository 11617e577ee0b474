import ast
from pathlib import Path
from uuid import uuid4

import homeround
from homeround.audit.fields import FIELDS, HIDDEN_KEYS
from homeround.audit.models import AuditEvent
from homeround.audit.summaries import SUMMARIES
from tests.administrations.support import create_started_visit, post_administration, post_correction

POSITION = {"method": "gps", "lat": 53.905, "lng": -1.693, "accuracy_m": 10}
ACTION_KEYWORD_BY_FUNCTION = {
    "record_audit_event": "action",
    "update_with_audit": "action",
    "audit_action": "name",
    "apply_action_values": "name",
}


async def get_latest_event(client, **filters):
    """Return the summary, and the old and new value of each change by its label."""
    response = await client.get("/admin/audit-events", params=filters)
    event = response.raise_for_status().json()["items"][0]
    changes = {item["label"]: (item["old_value"], item["new_value"]) for item in event["changes"]}
    return event["summary"], changes


def list_action_literals(source):
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.Call) and isinstance(node.func, ast.Name):
            for keyword in node.keywords:
                if keyword.arg and keyword.arg == ACTION_KEYWORD_BY_FUNCTION.get(node.func.id):
                    values = ast.walk(keyword.value)
                    yield from (item.value for item in values if isinstance(item, ast.Constant))


def test_every_action_in_the_source_has_a_summary():
    paths = Path(homeround.__file__).parent.rglob("*.py")
    actions = {action for path in paths for action in list_action_literals(path.read_bytes())}
    assert "check_in" in actions
    assert actions - {action for _, action in SUMMARIES} == set()


def test_every_patchable_field_has_a_label(app):
    document = app.openapi()
    operations = [path["patch"] for path in document["paths"].values() if "patch" in path]
    references = [
        item["requestBody"]["content"]["application/json"]["schema"]["$ref"] for item in operations
    ]
    schemas = [document["components"]["schemas"][Path(reference).name] for reference in references]
    field_names = {name for schema in schemas for name in schema["properties"]}
    assert field_names - FIELDS.keys() - HIDDEN_KEYS == {"expected_version"}


async def test_reassignment_shows_names(admin_client, factory, visit):
    await admin_client.patch(
        f"/admin/visits/{visit.id}", json={"worker_id": factory.create_worker().id}
    )
    assert await get_latest_event(admin_client) == (
        "Changed a visit",
        {"Worker": ("Grace Okafor", "Tom Bright")},
    )


async def test_instants_are_local(admin_client, visit):
    body = {"planned_start": "2027-06-30T23:30Z", "planned_end": "2027-07-01T00:00Z"}
    await admin_client.patch(f"/admin/visits/{visit.id}", json=body)
    _, changes = await get_latest_event(admin_client)
    assert changes["Planned start"] == ("15 Jan 2027, 09:00", "1 Jul 2027, 00:30")


async def test_edit_states_that_a_field_was_empty(admin_client, service_user):
    contact = {"name": "Ann Ellis", "relation": "Daughter", "phone": "0113 496 0000"}
    await admin_client.patch(
        f"/admin/service-users/{service_user.id}", json={"contacts": [contact]}
    )
    _, changes = await get_latest_event(admin_client, event_kind="change")
    assert changes == {"Contacts": ("Not set", "Ann Ellis, Daughter, 0113 496 0000")}


async def test_check_in_shows_its_evidence(admin_client, worker_client, visit):
    await worker_client.post_action(f"/visits/{visit.id}/check-in", **POSITION)
    summary, changes = await get_latest_event(admin_client)
    assert summary == "Checked in"
    assert changes == {
        "Status": ("Scheduled", "In progress"),
        "Checked in": (None, "15 Jan 2027, 09:00"),
        "Method": (None, "Location"),
        "From home": (None, "0 m"),
        "Accurate to": (None, "10 m"),
        "Latitude": (None, "53.905"),
        "Longitude": (None, "-1.693"),
    }


async def test_rejected_check_in_shows_the_distance(admin_client, worker_client, visit):
    await worker_client.post_action(f"/visits/{visit.id}/check-in", **POSITION | {"lat": 53.915})
    _, changes = await get_latest_event(admin_client)
    assert changes["Why rejected"] == (None, "The phone was too far from the home")
    assert changes["From home"] == (None, "1,112 m")


async def test_correction_names_the_medication_and_both_outcomes(
    admin_client, worker_client, factory, service_user, worker, clock
):
    visit = create_started_visit(factory, service_user, worker, planned_start=clock.get_time())
    medication = factory.create_medication(service_user, strength="5 mg")
    original = (await post_administration(worker_client, visit, medication)).json()
    await post_correction(worker_client, original, outcome="not_required")
    summary, changes = await get_latest_event(admin_client)
    assert summary == "Corrected a dose record: Amlodipine 5 mg"
    assert changes == {
        "Outcome": ("Given", "Not required"),
        "Due": (None, "15 Jan 2027, 09:00"),
        "Reason": (None, "Wrong button"),
    }


async def test_task_title_is_not_a_format_string(admin_client, worker_client, factory, visit):
    task = factory.create_task(visit, title="Make {tea}")
    await worker_client.post_action(f"/visits/{visit.id}/check-in", **POSITION)
    await worker_client.post_action(f"/tasks/{task.id}", status="done")
    summary, _ = await get_latest_event(admin_client)
    assert summary == "Recorded a task: Make {tea}"


async def test_event_outlives_its_row_and_values(admin_client, factory, clock):
    factory.create_row(
        AuditEvent, entity="medication", entity_id=uuid4(), action="stop", at=clock.get_time()
    )
    assert await get_latest_event(admin_client) == ("Stopped a medicine: (erased)", {})
