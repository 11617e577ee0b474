"""An import drops a file's values only if the request accepts that."""

import pytest

from homeround.service_users.models import ServiceUser
from tests.imports.support import SERVICE_USER_ROW, build_grid, build_workbook, list_locations
from tests.visits.support import get_error

FILES_BY_OMISSION = {
    "unknown column": [SERVICE_USER_ROW | {"Diet": "Thickened fluids"}],
    "row above the header": "Ivy Dean,2 Low Street\nFull name,Address\nEdith Cole,1 High Street\n",
    "other sheet": build_workbook(Clients=build_grid([SERVICE_USER_ROW]), Diets=[["No nuts"]]),
}


@pytest.fixture(params=FILES_BY_OMISSION)
def content(request):
    return FILES_BY_OMISSION[request.param]


async def test_omission_stops_an_import_by_default(imports, database, content):
    response = await imports.post_file("service-users", content)

    assert get_error(response) == (422, "invalid_spreadsheet")
    assert database.list_rows(ServiceUser, full_name="Edith Cole") == []


async def test_accepted_omission_does_not_stop_an_import(imports, content):
    report = await imports.import_file("service-users", content, accept_omissions=True)

    assert (report["created_count"], report["warning_count"]) == (1, 1)


async def test_rejection_names_the_column_and_the_parameter(imports):
    response = await imports.post_file("service-users", FILES_BY_OMISSION["unknown column"])

    assert list_locations(response.json()["details"]["errors"]) == [(None, "Diet")]
    assert "accept_omissions" in response.json()["message"]


async def test_empty_unknown_column_is_not_an_omission(imports):
    report = await imports.import_file("service-users", [SERVICE_USER_ROW | {"Diet": ""}])

    assert report["created_count"] == 1


async def test_title_and_total_rows_are_not_omissions(imports):
    text = "Clients\nFull name,Address\nEdith Cole,1 High Street\nTotal,1\n"

    assert (await imports.import_file("service-users", text))["created_count"] == 1
