import pytest

from homeround.audit.models import AuditEvent

PATH = "/admin/service-users"
REQUIRED_FIELDS = {"full_name": "Arthur Penhale", "address": "3 Mill Lane, Otley"}


async def list_names(client, **params):
    response = await client.get(PATH, params=params)
    return [item["full_name"] for item in response.json()["items"]]


async def test_name_and_address_are_enough_to_create_a_service_user(admin_client):
    body = (await admin_client.post(PATH, json=REQUIRED_FIELDS)).json()

    assert (body["lat"], body["allergies"], body["contacts"]) == (None, None, [])
    assert len(body["qr_token"]) >= 32


async def test_blank_allergies_are_stored_as_not_recorded(admin_client):
    response = await admin_client.post(PATH, json=REQUIRED_FIELDS | {"allergies": "  "})

    assert response.json()["allergies"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 0, "lng": 0},
        {"lat": 53.9, "lng": None},
        {"lat": 91, "lng": 0},
        {"date_of_birth": "2027-01-16"},
        {"full_name": None},
        {"contacts": [{"name": "Da\x00niel", "relation": "Son", "phone": "07700 900412"}]},
    ],
)
async def test_invalid_details_are_rejected(admin_client, service_user, database, fields):
    creation = await admin_client.post(PATH, json=REQUIRED_FIELDS | fields)
    update = await admin_client.patch(f"{PATH}/{service_user.id}", json=fields)

    assert (creation.status_code, update.status_code) == (422, 422)
    assert database.reload_row(service_user).version == 1


async def test_edit_changes_and_audits_only_the_sent_fields(admin_client, service_user, database):
    response = await admin_client.patch(f"{PATH}/{service_user.id}", json={"allergies": "Latex"})

    event = database.get_row(AuditEvent, action="update")
    assert (event.old_values, event.new_values) == ({"allergies": None}, {"allergies": "Latex"})
    assert response.json()["lat"] == service_user.lat


async def test_edit_of_a_stale_version_is_a_conflict(admin_client, service_user):
    path = f"{PATH}/{service_user.id}"
    await admin_client.patch(path, json={"allergies": "Latex", "expected_version": 1})

    response = await admin_client.patch(path, json={"allergies": "Nuts", "expected_version": 1})

    assert response.json()["code"] == "edit_conflict"


async def test_admin_read_is_audited(admin_client, service_user, administrator, database):
    await admin_client.get(f"{PATH}/{service_user.id}")

    assert database.get_row(AuditEvent, action="read").actor_id == administrator.id


@pytest.mark.parametrize("search", ["SIOBHAN", "obrien", "o'brien siobhán", "mill lane"])
async def test_search_ignores_case_accents_and_apostrophes(
    admin_client, factory, service_user, search
):
    full_name = "Siobhán O\N{RIGHT SINGLE QUOTATION MARK}Brien"
    factory.create_service_user(full_name=full_name, address="3 Mill Lane")

    assert await list_names(admin_client, search=search) == [full_name]


async def test_search_matches_letters_that_do_not_decompose(admin_client, factory, service_user):
    factory.create_service_user(full_name="Michał Sæther")

    assert await list_names(admin_client, search="michal saether") == ["Michał Sæther"]


async def test_list_filters_by_status(admin_client, factory, service_user):
    factory.create_service_user(full_name="Arthur Penhale", active=False)

    assert await list_names(admin_client, status="active") == ["Margaret Ellis"]
    assert await list_names(admin_client, status="ended") == ["Arthur Penhale"]


async def test_cursor_continues_the_list(admin_client, factory):
    for full_name in ("Cora", "Abe", "Bea"):
        factory.create_service_user(full_name=full_name)

    cursor = (await admin_client.get(PATH, params={"limit": 2})).json()["next_cursor"]

    assert await list_names(admin_client, cursor=cursor) == ["Cora"]


async def test_notes_are_paged_without_gaps(admin_client, factory, visit, service_user):
    expected_ids = {str(factory.create_note(visit).id) for _ in range(3)}
    path = f"{PATH}/{service_user.id}/notes"

    first = (await admin_client.get(path, params={"limit": 2})).json()
    second = (await admin_client.get(path, params={"cursor": first["next_cursor"]})).json()

    assert sorted(note["id"] for note in first["items"] + second["items"]) == sorted(expected_ids)


async def test_rotation_invalidates_the_old_qr_code(
    admin_client, worker_client, visit, service_user
):
    rotation = await admin_client.post(f"{PATH}/{service_user.id}/rotate-qr-token", json={})

    responses = [
        await worker_client.post_action(
            f"/visits/{visit.id}/check-in", method="qr", qr_payload=f"care:visit-checkin:{token}"
        )
        for token in (service_user.qr_token, rotation.json()["qr_token"])
    ]

    assert [response.status_code for response in responses] == [422, 200]


async def test_coordinates_are_adopted_from_a_check_in(
    admin_client, worker_client, visit, service_user
):
    position = {"lat": 53.9055, "lng": -1.693}
    await worker_client.post_action(
        f"/visits/{visit.id}/check-in", method="gps", accuracy_m=8, **position
    )
    path = f"{PATH}/{service_user.id}"
    [check_in] = (await admin_client.get(f"{path}/check-in-positions")).json()["items"]

    response = await admin_client.post(
        f"{path}/adopt-position", json={"visit_id": check_in["visit_id"]}
    )

    assert response.json().items() >= position.items()


async def test_position_of_another_service_users_visit_is_refused(
    admin_client, factory, service_user
):
    visit = factory.create_visit(factory.create_service_user(), check_in_lat=51, check_in_lng=1)

    response = await admin_client.post(
        f"{PATH}/{service_user.id}/adopt-position", json={"visit_id": visit.id}
    )

    assert response.status_code == 422
