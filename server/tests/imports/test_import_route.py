import asyncio
import csv
from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from homeround.audit.models import AuditEvent
from homeround.imports.schemas import MAX_REPORTED_ITEM_COUNT
from homeround.imports.service import IMPORTER_CLASSES
from homeround.medications.models import Medication
from homeround.schedules.models import CareSchedule
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker
from tests.imports.support import (
    ENTITY_TYPES,
    SERVICE_USER_ROW,
    WORKER_ROW,
    ImportClient,
    list_locations,
    read_sample_rows,
)

MODELS = dict(zip(ENTITY_TYPES, [ServiceUser, Worker, CareSchedule, Medication], strict=True))


@pytest.fixture(params=ENTITY_TYPES)
async def entity_type(request, imports):
    """Each entity type, after the import of the people to whom its sample refers."""
    if request.param in ("schedules", "medications"):
        for earlier_type in ("service-users", "workers"):
            await imports.import_file(earlier_type, read_sample_rows(earlier_type))
    return request.param


@pytest.fixture
def sample_rows(entity_type):
    return read_sample_rows(entity_type)


@pytest.fixture
def count_new_rows(database, entity_type):
    initial_count = len(database.list_rows(MODELS[entity_type]))
    return lambda: len(database.list_rows(MODELS[entity_type])) - initial_count


async def test_dry_run_creates_nothing(imports, entity_type, sample_rows, count_new_rows):
    report = await imports.check_file(entity_type, sample_rows)

    assert (report["created_count"], count_new_rows()) == (len(sample_rows), 0)


async def test_repeated_import_creates_nothing(imports, entity_type, sample_rows, count_new_rows):
    await imports.import_file(entity_type, sample_rows)

    report = await imports.import_file(entity_type, sample_rows)

    assert (report["unchanged_count"], report["warnings"]) == (len(sample_rows), [])
    assert count_new_rows() == len(sample_rows)


async def test_concurrent_imports_create_each_record_once(
    imports, entity_type, sample_rows, count_new_rows
):
    reports = await asyncio.gather(
        *(imports.import_file(entity_type, sample_rows) for _ in range(4))
    )

    assert sorted(report["created_count"] for report in reports) == [0, 0, 0, len(sample_rows)]
    assert count_new_rows() == len(sample_rows)


async def test_one_invalid_row_creates_nothing(imports, entity_type, sample_rows, count_new_rows):
    first_heading = next(iter(sample_rows[0]))
    sample_rows[-1][first_heading] = ""

    response = await imports.post_file(entity_type, sample_rows)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_spreadsheet")
    errors = response.json()["details"]["errors"]
    assert list_locations(errors) == [(len(sample_rows) + 1, first_heading)]
    assert count_new_rows() == 0


async def test_import_and_each_record_are_audited(
    imports, database, administrator, entity_type, sample_rows
):
    await imports.import_file(entity_type, sample_rows)

    events = database.list_rows(
        AuditEvent, actor_id=administrator.id, order_by=AuditEvent.sequence_number
    )
    expected_key = (MODELS[entity_type].__tablename__, "create")
    assert [(item.entity, item.action) for item in events].count(expected_key) == len(sample_rows)
    assert (events[-1].action, events[-1].new_values["entity_type"]) == ("import", entity_type)


async def test_filled_workbook_template_gives_the_clean_report(
    admin_client, imports, entity_type, sample_rows
):
    response = await admin_client.get(f"/admin/imports/{entity_type}/template?file_format=xlsx")
    workbook = load_workbook(BytesIO(response.content))
    [headings] = workbook.active.values
    for row in sample_rows:
        workbook.active.append([row.get(heading) for heading in headings])

    report = await imports.check_file(entity_type, workbook)

    assert report == await imports.check_file(entity_type, sample_rows)


async def test_csv_template_has_the_listed_columns(admin_client):
    columns = (await admin_client.get("/admin/imports/workers/columns")).json()["items"]

    response = await admin_client.get("/admin/imports/workers/template")

    lines = response.content.decode("utf-8-sig").splitlines()
    assert list(csv.reader(lines)) == [[column["heading"] for column in columns]]


@pytest.mark.parametrize("importer_class", IMPORTER_CLASSES.values())
def test_every_api_field_name_is_a_heading(importer_class):
    importer = importer_class(date(2027, 1, 15))
    fields = list(importer.request_model.model_fields)

    assert [importer.columns.find_column(field).field for field in fields] == fields


@pytest.mark.parametrize("importer_class", IMPORTER_CLASSES.values())
def test_no_heading_belongs_to_two_columns(importer_class):
    columns = importer_class(date(2027, 1, 15)).columns

    for column in columns:
        for heading in filter(None, [column.heading, *column.aliases.split("|")]):
            assert columns.find_column(heading) is column, heading


async def test_long_error_list_is_truncated_but_counted(imports):
    row_count = 2 * MAX_REPORTED_ITEM_COUNT + 5

    report = await imports.check_file("service-users", "Name,Address\n" + "A,\n" * row_count)

    assert report["error_count"] == row_count
    assert [item["row"] for item in report["errors"]] == list(range(2, MAX_REPORTED_ITEM_COUNT + 2))


@pytest.mark.parametrize(
    ("role", "path", "row", "expected_status"),
    [
        ("care_worker", "service-users", SERVICE_USER_ROW, 403),
        ("coordinator", "service-users", SERVICE_USER_ROW, 200),
        ("coordinator", "workers", WORKER_ROW, 403),
    ],
)
async def test_role_decides_access(create_client, factory, role, path, row, expected_status):
    client = ImportClient(create_client(factory.create_worker(role=role)))

    assert (await client.post_file(path, [row], dry_run=True)).status_code == expected_status
