import json
from datetime import UTC, datetime, time, timedelta
from math import degrees
from pathlib import Path

import pytest

from homeround.follow_ups.models import FollowUp
from homeround.jobs.visit_deadlines import handle_visit_deadlines
from homeround.visits.rules import EARTH_RADIUS_M

SHARED_CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"
# The default coordinates of the factory's service user.
HOME_LAT, HOME_LNG = 53.905, -1.693


def build_instant(clock_time, day_offset=0):
    """Return `clock_time`, in UTC, on the date at which the test clock starts."""
    start_date = datetime(2027, 1, 15, tzinfo=UTC) + timedelta(days=day_offset)
    return datetime.combine(start_date, time.fromisoformat(clock_time), UTC)


def format_instant(clock_time, day_offset=0):
    return f"{build_instant(clock_time, day_offset):%Y-%m-%dT%H:%M:%SZ}"


def build_gps_evidence(distance_m=0, accuracy_m=10):
    lat = HOME_LAT + degrees(distance_m / EARTH_RADIUS_M)
    return {"method": "gps", "lat": lat, "lng": HOME_LNG, "accuracy_m": accuracy_m}


async def post_check_in(client, visit, evidence=None, **fields):
    evidence = evidence or build_gps_evidence()
    return await client.post_action(f"/visits/{visit.id}/check-in", **evidence, **fields)


async def post_check_out(client, visit, evidence=None, **fields):
    evidence = evidence or build_gps_evidence()
    return await client.post_action(f"/visits/{visit.id}/check-out", **evidence, **fields)


async def post_no_access(client, visit, reason="Knocked three times", **fields):
    return await client.post_action(f"/visits/{visit.id}/no-access", reason=reason, **fields)


async def post_note(client, visit, body="Ate all of her breakfast.", **fields):
    return await client.post_action("/notes", visit_id=visit.id, body=body, **fields)


async def post_task(client, task, status="done", **fields):
    return await client.post_action(f"/tasks/{task.id}", status=status, **fields)


async def post_dose(client, visit, medication, outcome="given", **fields):
    defaults = {"visit_id": visit.id, "medication_id": medication.id, "due_at": visit.planned_start}
    return await client.post_action("/administrations", outcome=outcome, **defaults | fields)


async def fetch_json(client, path, **params):
    response = await client.get(path, params=params)
    assert response.status_code == 200, response.text
    return response.json()


async def cancel_visit(admin_client, visit, reason="In hospital"):
    return await admin_client.post(f"/admin/visits/{visit.id}/cancel", json={"reason": reason})


async def patch_visit(admin_client, visit, **fields):
    return await admin_client.patch(f"/admin/visits/{visit.id}", json=fields)


async def list_mar_codes(client, service_user):
    """Return the code of each of the chart's rows for the date at which the test clock starts."""
    chart = await fetch_json(client, f"/service-users/{service_user.id}/mar", month="2027-01")
    return [row["cells"][14]["outcome_code"] for row in chart["rows"]]


def get_error(response):
    return response.status_code, response.json().get("code")


def list_open_causes(database):
    return sorted(row.cause for row in database.list_rows(FollowUp, resolved_at=None))


async def run_deadline_job(job_resources, clock_time):
    job_resources.clock.set_time(build_instant(clock_time))
    await handle_visit_deadlines(job_resources)


def load_shared_cases(name):
    cases = json.loads((SHARED_CASES_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))
    return [pytest.param(case, id=case["name"]) for case in cases]
