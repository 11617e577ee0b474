import csv
from io import BytesIO, StringIO
from pathlib import Path

from openpyxl import Workbook

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
ENTITY_TYPES = ["service-users", "workers", "schedules", "medications"]

SERVICE_USER_ROW = {"Full name": "Edith Cole", "Address": "1 High Street"}
WORKER_ROW = {"Full name": "Tom Bright", "Email": "tom@example.com", "Role": "Care worker"}
SCHEDULE_ROW = {
    "Service user": "Margaret Ellis",
    "Visit name": "Lunch call",
    "Days": "Mon-Fri",
    "Start time": "12:00",
    "Minutes": "30",
}
MEDICATION_ROW = {
    "Service user": "Margaret Ellis",
    "Medicine": "Ramipril",
    "Dose": "2.5 mg",
    "Route": "oral",
    "Frequency": "daily",
    "Times": "08:00",
    "Start date": "04/01/2027",
}


def read_sample_rows(entity_type):
    with (SAMPLE_DIRECTORY / f"{entity_type}.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_grid(rows):
    headings = list(dict.fromkeys(heading for row in rows for heading in row))
    return [headings, *([row.get(heading) for heading in headings] for row in rows)]


def format_csv(grid, **options):
    output = StringIO()
    csv.writer(output, **options).writerows(grid)
    return output.getvalue()


def build_workbook(**grids_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, grid in grids_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in grid:
            sheet.append(row)
    return workbook


def serialise_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def encode_content(content):
    """Accept a file as rows by heading, a workbook, text or bytes."""
    if isinstance(content, list):
        content = format_csv(build_grid(content))
    if isinstance(content, Workbook):
        return serialise_workbook(content)
    return content.encode() if isinstance(content, str) else content


def list_locations(problems):
    return [(problem["row"], problem["column"]) for problem in problems]


def list_preview_cells(report, heading):
    assert report["errors"] == []
    index = report["preview"]["headings"].index(heading)
    return [row["cells"][index] for row in report["preview"]["rows"]]


class ImportClient:
    def __init__(self, client):
        self._client = client

    async def post_file(self, entity_type, content, **params):
        return await self._client.post(
            f"/admin/imports/{entity_type}",
            params=params,
            files={"file": ("upload", encode_content(content))},
        )

    async def import_file(self, entity_type, content, **params):
        response = await self.post_file(entity_type, content, **params)
        assert response.status_code == 200, response.text
        return response.json()

    async def check_file(self, entity_type, content):
        return await self.import_file(entity_type, content, dry_run=True)

    async def get_only_error(self, entity_type, content):
        [error] = (await self.check_file(entity_type, content))["errors"]
        return error

    async def get_rejection_message(self, content, status_code=422):
        response = await self.post_file("service-users", content, dry_run=True)
        assert response.status_code == status_code, response.text
        [error] = response.json()["details"]["errors"]
        return error["message"]
