from datetime import date

import pytest

from homeround.mail.models import OutboxMessage
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker
from tests.imports.support import (
    SERVICE_USER_ROW,
    WORKER_ROW,
    list_locations,
    list_preview_cells,
    read_sample_rows,
)


async def test_service_user_is_stored_with_every_value(imports, database):
    await imports.import_file("service-users", read_sample_rows("service-users"))

    row = database.get_row(ServiceUser, full_name="Siân Price")
    assert (row.date_of_birth, row.lat, row.lng) == (date(1938, 11, 25), 53.9251, -1.8229)
    assert (row.care_needs, row.access_notes) == ("Leave £5 for the milkman on Fridays.", None)
    assert row.contacts == [{"name": "Huw Price", "relation": "Son", "phone": "0113 496 0456"}]


async def test_each_service_user_gets_a_distinct_qr_token(imports, database, organisation):
    await imports.import_file("service-users", read_sample_rows("service-users"))

    rows = database.list_rows(ServiceUser, org_id=organisation.id)
    assert len({row.qr_token for row in rows}) == 3


async def test_name_and_address_parts_are_joined(imports):
    content = "Surname,Forename,Postcode,Address 1,Town\nCole,Edith,LS21 2AB,1 High Street,Otley\n"

    report = await imports.check_file("service-users", content)

    assert list_preview_cells(report, "Full name") == ["Edith Cole"]
    assert list_preview_cells(report, "Address") == ["1 High Street, Otley, LS21 2AB"]


@pytest.mark.parametrize(
    ("cells", "expected_column"),
    [
        ({"DOB": "12/03/2041"}, "DOB"),
        ({"DOB": "12/03/1841"}, "DOB"),
        ({"lat": "53.9"}, "Longitude"),
        ({"lat": "0", "lng": "0"}, "lat"),
        ({"lat": "153.9", "lng": "1"}, "lat"),
        ({"Contact phone": "07700 900123"}, "Contact name"),
        ({"Resuscitation status": "Yes"}, "Resuscitation status"),
        ({"Surname": "Dean"}, "Full name"),
        ({"Status": "Deceased"}, "Status"),
    ],
)
async def test_invalid_service_user_value_is_located(imports, cells, expected_column):
    error = await imports.get_only_error("service-users", [SERVICE_USER_ROW | cells])

    assert (error["row"], error["column"]) == (2, expected_column)


async def test_row_that_differs_from_a_stored_person_shows_both_values(imports):
    await imports.import_file("service-users", [SERVICE_USER_ROW | {"Allergies": "Nuts"}])

    error = await imports.get_only_error("service-users", [SERVICE_USER_ROW | {"Allergies": "Egg"}])

    assert error["column"] == "Allergies"
    assert "in Homeround with “Nuts”, but this row has “Egg”" in error["message"]


async def test_letter_case_is_not_a_difference(imports):
    await imports.import_file("service-users", [SERVICE_USER_ROW])

    report = await imports.import_file("service-users", "Name,Address\nEDITH COLE,1 HIGH STREET\n")

    assert (report["unchanged_count"], report["warnings"]) == (1, [])


async def test_empty_cell_for_a_stored_value_is_a_warning(imports):
    await imports.import_file("service-users", [SERVICE_USER_ROW | {"Allergies": "Nuts"}])

    report = await imports.import_file("service-users", [SERVICE_USER_ROW | {"Allergies": ""}])

    assert list_locations(report["warnings"]) == [(2, "Allergies")]


@pytest.mark.parametrize("stored_date", [None, date(1941, 3, 12)])
async def test_changed_address_does_not_create_a_second_person(imports, factory, stored_date):
    factory.create_service_user(full_name="Edith Cole", date_of_birth=stored_date)

    report = await imports.check_file("service-users", [SERVICE_USER_ROW | {"DOB": "12/03/1941"}])

    assert (2, "Address") in list_locations(report["errors"])


async def test_namesake_with_another_birth_date_and_address_is_created(imports, factory):
    factory.create_service_user(full_name="Edith Cole", date_of_birth=date(1950, 1, 1))

    report = await imports.import_file("service-users", [SERVICE_USER_ROW | {"DOB": "12/03/1941"}])

    assert report["created_count"] == 1


async def test_repeated_row_is_created_once_with_a_warning(imports):
    report = await imports.import_file("service-users", [SERVICE_USER_ROW] * 2)

    assert (report["created_count"], list_locations(report["warnings"])) == (1, [(3, None)])


async def test_repeated_row_with_a_further_value_is_an_error(imports):
    rows = [SERVICE_USER_ROW, SERVICE_USER_ROW | {"Allergies": "Nuts"}]

    assert "row 2" in (await imports.get_only_error("service-users", rows))["message"]


async def test_worker_is_stored_and_not_emailed(imports, database):
    row = WORKER_ROW | {"Email": "Tom@Example.com", "Role": "CO-ORDINATOR", "Mobile": "7700900123"}

    await imports.import_file("workers", [row])

    worker = database.get_row(Worker, email="tom@example.com")
    assert (worker.role, worker.phone) == ("coordinator", "07700 900123")
    assert database.list_rows(OutboxMessage) == []


async def test_every_invalid_cell_of_a_row_is_reported(imports):
    row = {"Name": "", "Email": "tom at example", "Role": "Manager", "Phone": "ask Sue"}

    report = await imports.check_file("workers", [row])

    assert list_locations(report["errors"]) == [(2, heading) for heading in row]


async def test_two_workers_cannot_share_an_email_address(imports):
    error = await imports.get_only_error("workers", [WORKER_ROW, WORKER_ROW | {"Full name": "Ann"}])

    assert "own email address" in error["message"]


async def test_dry_run_finds_an_email_address_of_another_organisation(imports, other_factory):
    other_factory.create_worker(email="tom@example.com")

    error = await imports.get_only_error("workers", [WORKER_ROW])

    assert error["message"] == "Another account already uses this email address."


async def test_row_with_a_former_name_does_not_create_a_second_person(
    imports, admin_client, service_user
):
    path = f"/admin/service-users/{service_user.id}"
    (await admin_client.patch(path, json={"full_name": "Margaret Ellison"})).raise_for_status()
    row = {"Full name": "Margaret Ellis", "Address": service_user.address}

    assert "Margaret Ellison" in (await imports.get_only_error("service-users", [row]))["message"]


async def test_row_with_a_former_email_does_not_create_a_second_account(
    imports, admin_client, worker
):
    row = WORKER_ROW | {"Full name": worker.full_name, "Email": worker.email}
    path = f"/admin/workers/{worker.id}"
    (await admin_client.patch(path, json={"email": "new@example.com"})).raise_for_status()

    assert "new@example.com" in (await imports.get_only_error("workers", [row]))["message"]
