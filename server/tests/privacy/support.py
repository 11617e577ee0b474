import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from pydantic_core import to_json
from sqlalchemy import select

from homeround.administrations.models import Administration
from homeround.database.metadata import load_metadata
from homeround.visits.models import Visit
from tests.exports.support import extract_pdf_text
from tests.verifications.support import post_photos
from tests.visits.support import post_check_in, post_check_out, post_dose, post_note, post_task


async def record_care(admin_client, worker_client, factory, database, service_user, marker):
    """Record a visit through the API, with `marker` in each text. Return the visit."""

    async def send_admin_request(method, path, **body):
        return (await admin_client.request(method, path, json=body)).raise_for_status().json()

    path = f"/admin/service-users/{service_user.id}"
    await send_admin_request("PATCH", path, care_needs=f"{marker} needs", address=f"{marker} Road")
    medication = factory.create_medication(service_user, name=f"{marker} tablets")
    created_visit = await send_admin_request(
        "POST",
        "/admin/visits",
        service_user_id=service_user.id,
        worker_id=worker_client.claims.worker_id,
        planned_start="2027-01-15T09:00Z",
        planned_end="2027-01-15T09:30Z",
    )
    visit = database.get_row(Visit, id=created_visit["id"])
    task = factory.create_task(visit, title=f"{marker} task")

    responses = [
        await post_check_in(worker_client, visit),
        await post_check_out(worker_client, visit),
        await post_task(worker_client, task, "not_done", reason=f"{marker} declined"),
        await post_dose(
            worker_client, visit, medication, "refused", reason=f"{marker} nausea", flagged=True
        ),
        await post_photos(worker_client, database.get_row(Administration, visit_id=visit.id)),
        await post_note(worker_client, visit, f"{marker} bruise", is_concern=True),
        await post_note(worker_client, visit, f"{marker} rejected", is_concern="invalid"),
    ]
    assert [item.status_code for item in responses if item.is_error] == [409, 422]
    body = f"{service_user.full_name} has {marker} flu."
    await send_admin_request("POST", "/admin/alerts", title="Take care", body=body)
    return visit


async def reassign_visits_together(admin_client, factory, clock, service_users, worker):
    """Send `worker` one alert that names all of `service_users`, and links to the first."""
    visits = [
        factory.create_visit(person, planned_start=clock.get_time() + timedelta(days=index))
        for index, person in enumerate(service_users, start=1)
    ]
    assignments = [{"visit_id": visit.id, "worker_id": worker.id} for visit in visits]
    response = await admin_client.post("/admin/visits/reassign", json={"assignments": assignments})
    response.raise_for_status()


def find_tables_with_text(database, text):
    """Return the names of the tables in which a decrypted value contains `text`."""
    with database.engine.connect() as connection:
        return {
            table.name
            for table in load_metadata().sorted_tables
            if text in to_json([tuple(row) for row in connection.execute(select(table))]).decode()
        }


class Export:
    def __init__(self, response):
        self.archive = ZipFile(BytesIO(response.raise_for_status().content))
        self.json_text = self.archive.read("record.json").decode()
        self.tables = json.loads(self.json_text)
        pdf_names = [name for name in self.archive.namelist() if name.endswith(".pdf")]
        self.pdf_text = " ".join(extract_pdf_text(self.archive.read(name)) for name in pdf_names)
        self.text = self.json_text + self.pdf_text


async def export_service_user(client, service_user):
    return Export(await client.get(f"/admin/service-users/{service_user.id}/export"))


async def export_worker(client, worker):
    return Export(await client.get(f"/admin/workers/{worker.id}/export"))
