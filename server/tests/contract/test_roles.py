import pytest

from tests.contract.examples import build_example
from tests.contract.operations import OPERATIONS

pytestmark = pytest.mark.usefixtures("roll_back_requests")

PUBLIC_PATHS = {
    "/auth/check-password-token",
    "/auth/console/refresh",
    "/auth/console/sign-in",
    "/auth/console/sign-out",
    "/auth/options",
    "/auth/refresh",
    "/auth/request-password-reset",
    "/auth/set-password",
    "/auth/sign-in",
    "/auth/sign-out",
    "/auth/submit-queued-actions",
    "/health",
}
ADMINISTRATOR_OPERATION_IDS = {
    "create_invitations",
    "erase_service_user",
    "export_service_user",
    "export_worker",
    "invite_worker",
    "list_expired_records",
    "replace_password_link",
    "set_leave_balance",
    "sign_out_worker",
    "update_organisation",
    "update_worker",
}
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if operation.path not in PUBLIC_PATHS]
ADMIN_OPERATIONS = [operation for operation in OPERATIONS if operation.is_admin]


async def map_error_codes(operations, scenario, client=None):
    """Send each operation's example, and return the codes of those that fail, by operation id."""
    error_codes = {}
    for operation in operations:
        response = await operation.send_request(
            client or scenario.select_client(operation), build_example(operation, scenario)
        )
        if not response.is_success:
            error_codes[operation.id] = response.json()["code"]
    return error_codes


async def test_every_example_request_succeeds(scenario):
    assert await map_error_codes(OPERATIONS, scenario) == {}


async def test_every_private_route_refuses_an_anonymous_caller(scenario, client):
    error_codes = await map_error_codes(PRIVATE_OPERATIONS, scenario, client)

    assert error_codes == {operation.id: "invalid_token" for operation in PRIVATE_OPERATIONS}


async def test_every_private_route_refuses_a_disabled_administrator(
    database, administrator, admin_client, scenario
):
    database.update_row(administrator, active=False)

    error_codes = await map_error_codes(PRIVATE_OPERATIONS, scenario, admin_client)

    assert error_codes == {operation.id: "account_disabled" for operation in PRIVATE_OPERATIONS}


async def test_every_admin_route_refuses_the_assigned_care_worker(scenario):
    client = scenario.worker_client

    error_codes = await map_error_codes(ADMIN_OPERATIONS, scenario, client)

    assert error_codes == {operation.id: "forbidden" for operation in ADMIN_OPERATIONS}


async def test_a_coordinator_is_refused_only_accounts_settings_and_privacy(scenario):
    client = scenario.coordinator_client

    error_codes = await map_error_codes(ADMIN_OPERATIONS, scenario, client)

    assert error_codes == dict.fromkeys(ADMINISTRATOR_OPERATION_IDS, "forbidden")
