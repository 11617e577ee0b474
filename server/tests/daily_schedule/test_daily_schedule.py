import pytest

from tests.visits.support import build_instant, fetch_json, format_instant


async def fetch_daily_schedule(admin_client, local_date="2027-01-15"):
    return await fetch_json(admin_client, "/admin/daily-schedule", date=local_date)


def build_proposal(visit, **changes):
    fields = ("service_user_id", "worker_id", "planned_start", "planned_end")
    return {"visit_id": visit.id, **{name: getattr(visit, name) for name in fields}, **changes}


async def preview_changes(admin_client, *proposals):
    return (
        await admin_client.post("/admin/daily-schedule/preview", json={"visits": proposals})
    ).json()


async def test_lists_the_organisations_visits_of_the_date(
    admin_client, factory, service_user, worker, visit
):
    factory.create_visit(service_user, planned_start=build_instant("12:00"))
    factory.create_visit(service_user, worker, planned_start=build_instant("12:00", 1))

    visits = (await fetch_daily_schedule(admin_client))["visits"]

    assert [(item["service_user_name"], item["worker_id"]) for item in visits] == [
        ("Margaret Ellis", str(worker.id)),
        ("Margaret Ellis", None),
    ]


async def test_today_holds_an_older_visit_in_progress(admin_client, factory, service_user, worker):
    factory.create_visit(
        service_user, worker, planned_start=build_instant("20:00", -3), status="in_progress"
    )

    assert len((await fetch_daily_schedule(admin_client))["visits"]) == 1
    assert (await fetch_daily_schedule(admin_client, "2027-01-16"))["visits"] == []


async def test_shows_each_devices_last_sync(admin_client, worker_client):
    await worker_client.get("/visits")

    workers = (await fetch_daily_schedule(admin_client))["workers"]

    assert [(item["full_name"], item["last_synced_at"]) for item in workers] == [
        ("Grace Okafor", format_instant("09:00")),
        ("Priya Shah", None),
    ]


async def test_disabled_worker_is_listed_only_with_a_visit(admin_client, factory, service_user):
    factory.create_worker(full_name="Ann Left", active=False)
    factory.create_visit(service_user, factory.create_worker(full_name="Ben Left", active=False))

    workers = (await fetch_daily_schedule(admin_client))["workers"]

    assert [item["full_name"] for item in workers] == ["Ben Left", "Priya Shah"]


async def test_preview_points_out_an_overlap_but_not_an_adjacent_visit(
    admin_client, factory, visit
):
    colleague, neighbour = (
        factory.create_worker(),
        factory.create_service_user(full_name="Arthur Penhale"),
    )
    overlapping_visit = factory.create_visit(
        neighbour, colleague, planned_start=build_instant("09:15")
    )
    factory.create_visit(neighbour, colleague, planned_start=build_instant("08:30"))

    [overlap] = (
        await preview_changes(admin_client, build_proposal(visit, worker_id=colleague.id))
    )["overlaps"]

    assert (overlap["worker_name"], overlap["other_visit"]["visit_id"]) == (
        "Tom Bright",
        str(overlapping_visit.id),
    )


async def test_preview_reports_two_overlapping_proposals_once(admin_client, visit):
    preview = await preview_changes(
        admin_client, build_proposal(visit), build_proposal(visit, visit_id=None)
    )

    assert len(preview["overlaps"]) == 1


@pytest.mark.parametrize(
    ("changes", "expected_names"),
    [
        ({"is_cancelled": True}, ["Amlodipine"]),
        (
            {"planned_start": build_instant("15:00"), "planned_end": build_instant("15:30")},
            ["Amlodipine"],
        ),
        ({"planned_start": build_instant("09:15")}, []),
    ],
)
async def test_preview_lists_doses_left_with_no_visit(
    admin_client, database, factory, service_user, visit, changes, expected_names
):
    factory.create_medication(service_user)

    preview = await preview_changes(admin_client, build_proposal(visit, **changes))

    assert [dose["name"] for dose in preview["unallocated_doses"]] == expected_names
    assert database.reload_row(visit).version == 1


async def test_preview_names_the_worker_whose_device_is_offline(
    admin_client, database, factory, worker, visit
):
    database.update_row(worker, last_synced_at=build_instant("07:36"))
    colleague = factory.create_worker(last_synced_at=build_instant("08:58"))

    preview = await preview_changes(admin_client, build_proposal(visit, worker_id=colleague.id))

    assert [item["full_name"] for item in preview["unsynced_workers"]] == ["Grace Okafor"]
