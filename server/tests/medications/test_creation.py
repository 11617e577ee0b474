import pytest

from homeround.alerts.models import Alert
from tests.administrations.support import get_visit


@pytest.fixture
def post_medication(admin_client, service_user):
    defaults = {
        "service_user_id": service_user.id,
        "name": "Amlodipine",
        "dose": "5 mg",
        "route": "oral",
        "frequency": "daily",
        "times": ["09:00"],
        "start_date": "2027-01-15",
    }
    return lambda **fields: admin_client.post("/admin/medications", json=defaults | fields)


async def test_new_medication_is_due_at_the_visit(post_medication, worker_client, visit):
    medication = (await post_medication()).json()

    [dose] = (await get_visit(worker_client, visit))["doses"]
    assert (dose["medication_id"], dose["due_at"]) == (medication["id"], "2027-01-15T09:00:00Z")


async def test_new_medication_alerts_the_visiting_worker(post_medication, visit, database):
    await post_medication()

    assert database.get_row(Alert, worker_id=visit.worker_id).body == (
        "Margaret Ellis: Amlodipine, from Fri 15 Jan. 5 mg, oral, every day at 09:00."
    )


async def test_times_and_ingredient_group_are_normalised(post_medication):
    response = await post_medication(
        times=["18:00", "08:00", "08:00"], ingredient_group=" Paracetamol "
    )

    assert response.json()["times"] == ["08:00", "18:00"]
    assert response.json()["ingredient_group"] == "paracetamol"


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"frequency": None}, "frequency"),
        ({"times": []}, "times"),
        ({"frequency": "prn"}, "times"),
        ({"frequency": "weekly"}, "days_of_week"),
        ({"days_of_week": [1]}, "days_of_week"),
        ({"frequency": "interval"}, "interval_days"),
        ({"end_date": "2027-01-14"}, "end_date"),
        ({"max_doses_24h": 0}, "max_doses_24h"),
    ],
)
async def test_invalid_prescription_names_its_field(post_medication, fields, expected_field):
    response = await post_medication(**fields)

    assert [error["field"] for error in response.json()["details"]["errors"]] == [expected_field]


async def test_service_user_of_another_organisation_is_not_found(post_medication, other_factory):
    response = await post_medication(service_user_id=other_factory.create_service_user().id)

    assert response.status_code == 404


async def test_admin_lists_the_doses_that_no_visit_covers(post_medication, admin_client, visit):
    await post_medication(times=["09:00", "22:00"])

    response = await admin_client.get("/admin/unallocated-doses?day_count=2")

    assert [dose["due_at"] for dose in response.json()["items"]] == [
        "2027-01-15T22:00:00Z",
        "2027-01-16T09:00:00Z",
        "2027-01-16T22:00:00Z",
    ]


@pytest.mark.parametrize("times", [[], None])
async def test_prn_medication_takes_empty_or_null_times(post_medication, times):
    assert (await post_medication(frequency="prn", times=times)).json()["times"] == []
