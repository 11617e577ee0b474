"""An administrator of `other_scenario` sends valid requests that hold the ids of `scenario`."""

import pytest

from tests.contract.examples import build_example
from tests.contract.mutations import UNKNOWN_ID, replace_value
from tests.contract.operations import OPERATIONS
from tests.support.sample_rows import TABLES


@pytest.fixture
def foreign_ids(scenario, other_scenario):
    """For each operation id, maps the location of each id in its example to a foreign id."""
    equivalent_ids = {
        row_id: getattr(scenario.ids, name) for name, row_id in vars(other_scenario.ids).items()
    }

    def find_ids(value, location=()):
        if isinstance(value, dict | list):
            for key, child in value.items() if isinstance(value, dict) else enumerate(value):
                yield from find_ids(child, (*location, key))
        elif value in equivalent_ids:
            yield location, equivalent_ids[value]

    return {
        operation.id: dict(find_ids(build_example(operation, other_scenario)))
        for operation in OPERATIONS
    }


async def send_example(operation, scenario, values_by_location):
    request = build_example(operation, scenario)
    for parameter in operation.parameters:
        # A filter on the caller's own id would hide a leak from the result.
        if parameter["name"].endswith("_id") and not parameter.get("required"):
            del request["query"][parameter["name"]]
    for location, value in values_by_location.items():
        request = replace_value(request, location, value)
    return await operation.send_request(scenario.select_client(operation), request)


def list_organisation_rows(database, org_id):
    sources = [
        "organisation item WHERE id",
        *(f"{table.name} item WHERE org_id" for table in TABLES),
    ]
    query = " UNION ALL ".join(
        f"SELECT to_jsonb(item) FROM {source} = %(id)s" for source in sources
    )
    with database.engine.connect() as connection:
        return sorted(connection.exec_driver_sql(query, {"id": org_id}).scalars(), key=str)


async def test_no_route_returns_or_changes_a_row_of_another_organisation(
    database, scenario, other_scenario, foreign_ids
):
    expected_rows = list_organisation_rows(database, scenario.org_id)
    private_values = {row["id"] for row in expected_rows if isinstance(row.get("id"), str)}
    private_values.add(scenario.label)

    # Reads run first: the list of rejected actions repeats the ids that earlier writes sent.
    for operation in sorted(OPERATIONS, key=lambda operation: operation.method != "GET"):
        all_ids = foreign_ids[operation.id]
        variants = [all_ids, *({location: row_id} for location, row_id in all_ids.items())]
        for ids in [*variants, {}] if operation.method == "GET" else variants:
            response = await send_example(operation, other_scenario, ids)

            returned_values = {value for value in private_values if value in response.text}
            assert returned_values <= set(ids.values()), (operation.id, ids)
            if "security" in operation.definition:
                assert response.status_code not in (401, 403, 500), (operation.id, ids)
    assert list_organisation_rows(database, scenario.org_id) == expected_rows


async def test_a_request_about_another_organisation_is_not_found_unless_it_only_filters(
    other_scenario, foreign_ids
):
    status_codes = {}
    for operation in (operation for operation in OPERATIONS if foreign_ids[operation.id]):
        response = await send_example(operation, other_scenario, foreign_ids[operation.id])
        is_filter = all(location[0] == "query" for location in foreign_ids[operation.id])
        if response.status_code != 404 and not (is_filter and response.is_success):
            status_codes[operation.id] = response.status_code

    # The first skips unknown workers; the second holds unknown visits' entries for review.
    assert status_codes == {"create_invitations": 200, "submit_queued_actions": 204}


async def test_an_id_of_another_organisation_is_answered_like_an_unknown_id(
    other_scenario, foreign_ids
):
    for operation in OPERATIONS:
        for location, foreign_id in foreign_ids[operation.id].items():
            response = await send_example(operation, other_scenario, {location: foreign_id})
            expected = await send_example(operation, other_scenario, {location: UNKNOWN_ID})

            assert response.text.replace(foreign_id, UNKNOWN_ID) == expected.text, operation.id
