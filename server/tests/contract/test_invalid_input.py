import pytest

from tests.contract.mutations import generate_mutations
from tests.contract.operations import DOCUMENT, OPERATIONS

ERROR_CODES = DOCUMENT["components"]["schemas"]["ErrorCode"]["enum"]


def is_client_error_body(response):
    if not response.is_client_error or response.headers["Content-Type"] != "application/json":
        return False
    body = response.json()
    return body.keys() == {"code", "message", "details"} and body["code"] in ERROR_CODES


@pytest.mark.usefixtures("roll_back_requests")
async def test_every_mutated_request_succeeds_or_gets_a_client_error_body(scenario):
    failures = []
    for operation in OPERATIONS:
        for description, request in generate_mutations(operation, scenario):
            response = await operation.send_request(scenario.select_client(operation), request)
            if not response.is_success and not is_client_error_body(response):
                failures.append(f"{operation.id} {description}: {response.status_code}")

    assert not failures, "\n".join(failures)
