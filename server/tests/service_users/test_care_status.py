import pytest

from homeround.schedules.models import CareSchedule
from tests.administrations.support import get_todays_cell


@pytest.fixture
def post_operation(admin_client, service_user):
    return lambda operation: admin_client.post(
        f"/admin/service-users/{service_user.id}/{operation}", json={"reason": "Moved away"}
    )


async def test_ending_care_stops_schedules_visits_and_medications(
    post_operation, schedule, factory, service_user, list_visits, database, clock
):
    medication = factory.create_medication(service_user)

    await post_operation("end-care")

    assert list_visits("scheduled") == []
    assert not database.get_row(CareSchedule).active
    assert database.reload_row(medication).stopped_at == clock.get_time()


async def test_ending_care_keeps_the_mar(
    post_operation, factory, visit, service_user, admin_client
):
    factory.create_administration(visit, factory.create_medication(service_user))

    await post_operation("end-care")

    assert (await get_todays_cell(admin_client, service_user))["outcome_code"] == "G"


async def test_care_cannot_end_twice(post_operation):
    await post_operation("end-care")

    assert (await post_operation("end-care")).json()["code"] == "care_ended"


async def test_resuming_care_restarts_no_schedule(post_operation, schedule, list_visits):
    await post_operation("end-care")

    response = await post_operation("resume-care")

    assert response.json()["active"] is True
    assert list_visits("scheduled") == []
