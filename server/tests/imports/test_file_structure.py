import pytest

from homeround.imports.files.sheets import MAX_FILE_SIZE_BYTES, MAX_ROW_COUNT
from tests.imports.support import (
    MEDICATION_ROW,
    SERVICE_USER_ROW,
    list_locations,
    list_preview_cells,
)


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        (b"", "empty"),
        (" \n,,\n", "empty"),
        ("Full name,Address\n", "no rows under the headings"),
        ("Edith Cole,1 High Street\n", "Full name, Address"),
        ('Name,Address\nA,"1 High Street\nB,2 Low Street\n', "row 2"),
        (b"\x89PNG\r\n\x1a\n\x81\x8d", "this kind of file"),
        ('"Name","Address"\n"A","B"\n'.encode("utf-16-le"), "encoding"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "old Excel format"),
        (b"PK\x03\x04 truncated", "damaged"),
    ],
)
async def test_unreadable_file_is_rejected_with_its_cause(imports, content, expected_text):
    assert expected_text in await imports.get_rejection_message(content)


async def test_file_over_the_size_limit_is_rejected(imports):
    assert "10 MB" in await imports.get_rejection_message(b"x" * (MAX_FILE_SIZE_BYTES + 1), 413)


async def test_file_over_the_row_limit_is_rejected(imports):
    content = "Name,Address\n" + "A,B\n" * (MAX_ROW_COUNT + 1)

    assert "20,000 rows" in await imports.get_rejection_message(content, 413)


async def test_title_and_empty_rows_do_not_count_towards_the_row_limit(imports):
    response = await imports.post_file(
        "service-users", "Title\nName\n" + "A\n\n" * MAX_ROW_COUNT, dry_run=True
    )

    assert response.status_code == 200


async def test_file_over_the_column_limit_is_rejected(imports):
    assert "200 columns" in await imports.get_rejection_message("Name" + ",x" * 200, 413)


async def test_missing_column_is_reported_once(imports):
    report = await imports.check_file("service-users", "Clients\n\nName,GP\nA,B\nC,D\n")

    assert list_locations(report["errors"]) == [(3, "Address")]


async def test_two_columns_for_one_field_are_an_error(imports):
    error = await imports.get_only_error("service-users", [SERVICE_USER_ROW | {"Client": "Edie"}])

    assert (error["column"], error["column_letter"]) == ("Client", "C")


async def test_unknown_column_with_values_is_a_warning(imports):
    row = SERVICE_USER_ROW | {"Funding": "Council", "Invoice code": ""}

    report = await imports.check_file("service-users", [row])

    assert list_locations(report["warnings"]) == [(None, "Funding")]


@pytest.mark.parametrize("heading", ["Alergies", "Food allergies", "DNACPR", "Key safe"])
async def test_unknown_column_with_care_information_is_an_error(imports, heading):
    error = await imports.get_only_error("service-users", [SERVICE_USER_ROW | {heading: "Yes"}])

    assert error["column"] == heading


@pytest.mark.parametrize("heading", ["Time 2", "Bedtime", "Discontinued", "Max daily dose", "PRN"])
async def test_unknown_column_that_changes_doses_is_an_error(imports, service_user, heading):
    error = await imports.get_only_error("medications", [MEDICATION_ROW | {heading: "1"}])

    assert error["column"] == heading


@pytest.mark.parametrize("heading", ["Prescriber", "Pharmacy", "Review date", "Client ID"])
async def test_unrelated_column_is_not_an_error(imports, service_user, heading):
    report = await imports.check_file("medications", [MEDICATION_ROW | {heading: "1"}])

    assert report["errors"] == []


async def test_unquoted_comma_is_an_error_even_if_the_last_cell_is_empty(imports):
    content = "Name,Address,Allergies\nEdith Cole,1 High Street, Otley,\n"

    assert "more cells" in (await imports.get_only_error("service-users", content))["message"]


async def test_value_without_a_heading_is_an_error(imports):
    error = await imports.get_only_error("service-users", "Name,,Address\nA,Penicillin,B\n")

    assert (error["row"], error["column_letter"]) == (2, "B")


async def test_row_of_units_is_one_error_that_names_it(imports):
    error = await imports.get_only_error("service-users", "Name,Address,lat\n,,degrees\nA,B,\n")

    assert "a row of units" in error["message"]


async def test_footer_is_not_read_as_a_person(imports):
    content = "Name,Address\nEdith Cole,1 High Street\nPrinted,15/01/2027\n"

    assert (await imports.get_only_error("service-users", content))["row"] == 3


async def test_skipped_rows_are_warnings(imports):
    content = "Edith Cole,1 High Street\nFull name,Address\nIvy Dean,2 Low Street\nTotal,2\n"

    report = await imports.check_file("service-users", content)

    assert list_locations(report["warnings"]) == [(1, None), (4, None)]
    assert list_preview_cells(report, "Full name") == ["Ivy Dean"]


async def test_row_numbers_are_those_that_a_spreadsheet_shows(imports):
    content = 'Title\n\nName,Address\nA,"Line 1\nLine 2"\n\nB,\n'

    assert (await imports.get_only_error("service-users", content))["row"] == 6


@pytest.mark.parametrize("text", ["#N/A", "#REF!", "Pen\ufffdcillin", "\x1b[31mNuts", "x" * 2001])
async def test_damaged_text_is_an_error(imports, text):
    error = await imports.get_only_error("service-users", [SERVICE_USER_ROW | {"Allergies": text}])

    assert error["column"] == "Allergies"
