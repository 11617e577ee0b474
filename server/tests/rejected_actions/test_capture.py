from uuid import uuid4

import pytest

from homeround.administrations.models import Administration
from homeround.alerts.models import Alert
from homeround.audit.models import AuditEvent
from homeround.follow_ups.models import FollowUp
from homeround.rejected_actions.models import RejectedAction
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    cancel_visit,
    fetch_json,
    format_instant,
    get_error,
    list_open_causes,
    patch_visit,
    post_check_in,
    post_dose,
    post_no_access,
    post_note,
)


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user)


async def test_given_at_a_cancelled_visit_is_held_for_an_admin(
    worker_client, admin_client, clock, database, medication, visit
):
    await cancel_visit(admin_client, visit)
    clock.set_time(build_instant("14:00"))

    await post_dose(worker_client, visit, medication, device_at=build_instant("09:05"))

    [item] = (await fetch_json(admin_client, "/admin/rejected-actions"))["items"]
    assert (item["worker_name"], item["medication_name"], item["payload"]["outcome"]) == (
        "Grace Okafor",
        "Amlodipine",
        "given",
    )
    assert (item["error_code"], item["occurred_at"]) == ("visit_cancelled", format_instant("09:05"))
    assert database.list_rows(Administration) == []


async def test_next_worker_sees_a_given_from_before_the_reassignment(
    worker_client, admin_client, create_client, factory, medication, visit
):
    colleague = factory.create_worker()
    await patch_visit(admin_client, visit, worker_id=colleague.id)

    assert get_error(await post_dose(worker_client, visit, medication)) == (404, "not_found")

    [dose] = (await fetch_json(create_client(colleague), f"/visits/{visit.id}"))["doses"]
    assert dose["reported_given"]["worker_name"] == "Grace Okafor"


async def test_given_from_a_worker_who_never_held_the_visit_is_not_reported(
    create_client, database, factory, medication, visit
):
    await post_dose(create_client(factory.create_worker()), visit, medication)

    assert not database.get_row(RejectedAction).is_reported_given


async def test_corrected_given_is_not_reported(
    worker_client, admin_client, database, medication, visit
):
    client_id = uuid4()
    await cancel_visit(admin_client, visit)

    await post_dose(worker_client, visit, medication, client_id=client_id)
    await post_dose(
        worker_client,
        visit,
        medication,
        "refused",
        reason="Spat it out",
        superseded_administration_id=client_id,
    )

    assert [row.is_reported_given for row in database.list_rows(RejectedAction)] == [False, False]


async def test_visits_rejections_share_one_follow_up_and_one_alert(
    worker_client, admin_client, administrator, database, visit
):
    await cancel_visit(admin_client, visit)

    for body in ("First", "Second"):
        await post_note(worker_client, visit, body)

    assert list_open_causes(database) == ["rejected_actions"]
    assert len(database.list_rows(Alert, worker_id=administrator.id)) == 1


@pytest.mark.parametrize(("device_at", "expected_count"), [("08:59:00", 0), ("08:58:59", 1)])
async def test_check_in_rejected_within_a_minute_is_only_audited(
    worker_client, database, visit, device_at, expected_count
):
    await post_check_in(
        worker_client, visit, build_gps_evidence(400), device_at=build_instant(device_at)
    )

    assert len(database.list_rows(RejectedAction)) == expected_count
    assert (
        database.get_row(AuditEvent, visit_id=visit.id).new_values["error_code"]
        == "outside_geofence"
    )


async def test_rejected_no_access_report_is_urgent_at_once(
    worker_client, admin_client, database, visit
):
    await patch_visit(admin_client, visit, worker_id=None)

    await post_no_access(worker_client, visit, "Curtains closed")

    follow_up = database.get_row(FollowUp, cause="no_access")
    assert follow_up.is_urgent
    assert "Curtains closed" in follow_up.summary


async def test_note_over_the_limit_is_held_whole(worker_client, admin_client, visit):
    await post_note(worker_client, visit, "a" * 2001)

    [item] = (await fetch_json(admin_client, "/admin/rejected-actions"))["items"]
    assert (item["payload"]["body"], item["visit_id"], item["can_accept"]) == (
        "a" * 2001,
        str(visit.id),
        False,
    )


async def test_rejection_is_not_linked_to_another_organisations_visit(
    worker_client, database, other_factory, organisation
):
    other_visit = other_factory.create_visit(other_factory.create_service_user())

    for body in ("First", "Second"):
        await post_note(worker_client, other_visit, body)

    rows = [*database.list_rows(RejectedAction), database.get_row(FollowUp)]
    assert [(row.org_id, row.visit_id) for row in rows] == [(organisation.id, None)] * 3


async def test_list_is_paged_in_upload_order(worker_client, admin_client, visit):
    await cancel_visit(admin_client, visit)
    for body in "ABC":
        await post_note(worker_client, visit, body)

    first = await fetch_json(admin_client, "/admin/rejected-actions", limit=2)
    second = await fetch_json(admin_client, "/admin/rejected-actions", cursor=first["next_cursor"])

    assert [item["payload"]["body"] for item in first["items"] + second["items"]] == ["A", "B", "C"]


async def test_second_former_holder_is_captured_under_the_same_follow_up(
    worker_client, admin_client, create_client, database, factory, visit
):
    colleague = factory.create_worker()
    await patch_visit(admin_client, visit, worker_id=colleague.id)
    await cancel_visit(admin_client, visit)
    await post_no_access(worker_client, visit)

    response = await post_no_access(create_client(colleague), visit)

    assert get_error(response) == (409, "visit_cancelled")
    assert len(database.list_rows(RejectedAction)) == 2
    assert list_open_causes(database) == ["no_access", "rejected_actions"]
