from datetime import date

import pytest

from homeround.schedules.models import CareSchedule
from homeround.service_users.models import ServiceUser
from tests.imports.support import SCHEDULE_ROW


@pytest.fixture
def service_user(factory):
    return factory.create_service_user(date_of_birth=date(1941, 3, 12))


@pytest.fixture
def import_schedule(imports, database, service_user):
    async def import_row(cells):
        await imports.import_file("schedules", [SCHEDULE_ROW | cells])
        return database.get_row(CareSchedule)

    return import_row


@pytest.fixture
def get_error_message(imports, service_user):
    async def check_row(cells):
        return (await imports.get_only_error("schedules", [SCHEDULE_ROW | cells]))["message"]

    return check_row


async def test_api_field_names_and_ids_are_accepted(imports, database, service_user, worker):
    row = {
        "service_user_id": service_user.id,
        "description": "Lunch call",
        "days_of_week": "7",
        "start_time": "12:00",
        "duration_min": "10",
        "default_worker_id": worker.id,
        "task_titles": '["Lunch", "Wash up"]',
    }

    await imports.import_file("schedules", [row])

    schedule = database.get_row(CareSchedule, service_user_id=service_user.id)
    assert (schedule.default_worker_id, schedule.days_of_week) == (worker.id, [7])
    assert (schedule.duration_min, schedule.task_titles) == (10, ["Lunch", "Wash up"])


@pytest.mark.parametrize("name", ["MARGARET  ELLIS", "Ellis, Margaret"])
async def test_name_matches_in_any_case_or_surname_first(import_schedule, service_user, name):
    assert (await import_schedule({"Service user": name})).service_user_id == service_user.id


@pytest.mark.parametrize("is_active", [True, False])
async def test_service_user_with_a_namesake_is_rejected(get_error_message, factory, is_active):
    factory.create_service_user(active=is_active)

    assert "2 service users are called “Margaret Ellis”" in await get_error_message({})


async def test_birth_date_selects_one_namesake(import_schedule, factory):
    namesake = factory.create_service_user(date_of_birth=date(1950, 2, 1))

    assert (await import_schedule({"DOB": "01/02/1950"})).service_user_id == namesake.id


async def test_wrong_birth_date_is_rejected(get_error_message):
    assert "this date of birth" in await get_error_message({"DOB": "01/02/1950"})


async def test_name_and_id_of_different_people_are_rejected(get_error_message, factory):
    other = factory.create_service_user(full_name="Edith Cole")

    assert "different people" in await get_error_message({"service_user_id": other.id})


async def test_service_user_of_another_organisation_is_not_found(get_error_message, database):
    other = database.get_row(ServiceUser, full_name="Other Person")

    assert "There is no service user" in await get_error_message({"Service user": other.id})


async def test_service_user_whose_care_ended_is_rejected(get_error_message, database, service_user):
    database.update_row(service_user, active=False)

    assert "Care has ended" in await get_error_message({})


async def test_worker_with_a_namesake_is_rejected(get_error_message, factory, worker):
    factory.create_worker(full_name=worker.full_name)

    assert "2 workers are called" in await get_error_message({"Carer": worker.full_name})


async def test_email_address_selects_one_namesake(import_schedule, factory, worker):
    factory.create_worker(full_name=worker.full_name)

    schedule = await import_schedule({"Carer": worker.email.upper()})

    assert schedule.default_worker_id == worker.id


async def test_disabled_worker_is_rejected(get_error_message, factory):
    factory.create_worker(active=False)

    assert "disabled" in await get_error_message({"Carer": "Tom Bright"})
