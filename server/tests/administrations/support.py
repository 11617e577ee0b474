"""Reads and writes the medication record through the API."""

from tests.doses.builders import TODAY


def create_started_visit(factory, service_user, worker, **values):
    visit_values = {"status": "in_progress", "check_in_at": values.get("planned_start"), **values}
    return factory.create_visit(service_user, worker, **visit_values)


async def post_administration(client, visit, medication, **fields):
    """Record a Given for the dose that is due at the start of `visit`."""
    defaults = {
        "visit_id": visit.id,
        "medication_id": medication.id,
        "due_at": visit.planned_start,
        "outcome": "given",
    }
    return await client.post_action("/administrations", **defaults | fields)


async def post_correction(client, administration, **fields):
    defaults = {
        name: administration[name] for name in ("visit_id", "medication_id", "due_at", "outcome")
    }
    defaults |= {"superseded_administration_id": administration["id"], "reason": "Wrong button"}
    return await client.post_action("/administrations", **defaults | fields)


async def get_visit(client, visit):
    return (await client.get(f"/visits/{visit.id}")).raise_for_status().json()


async def list_mar_rows(client, service_user, month="2027-01"):
    response = await client.get(f"/service-users/{service_user.id}/mar", params={"month": month})
    return response.raise_for_status().json()["rows"]


async def get_todays_cell(client, service_user):
    [row] = await list_mar_rows(client, service_user)
    return row["cells"][TODAY.day - 1]


def map_codes_by_day(row):
    cells = enumerate(row["cells"], start=1)
    return {day: cell["outcome_code"] for day, cell in cells if cell["outcome_code"]}
