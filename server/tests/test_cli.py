import io

import pytest

from dev.api_process import build_environment
from homeround.cli import main
from homeround.organisations.models import Organisation
from tests.auth.support import PASSWORD, get_profile, sign_in

CREATE_ARGUMENTS = [
    "create-organisation",
    "--name=Wharfe Valley Care",
    "--admin-name=Priya Shah",
    "--admin-email=Priya@example.com",
    "--password-stdin",
]


@pytest.fixture
def run_command(monkeypatch, settings, database):
    def get_exit_code(*arguments, stdin="", **variables):
        monkeypatch.setattr("os.environ", build_environment(settings) | variables)
        monkeypatch.setattr("sys.argv", ["homeround", *arguments])
        monkeypatch.setattr("sys.stdin", io.StringIO(stdin))
        with pytest.raises(SystemExit) as exit_info:
            main()
        return exit_info.value.code

    return get_exit_code


def test_migrate_is_repeatable(run_command):
    assert run_command("migrate") == 0


async def test_created_administrator_can_sign_in(run_command, client):
    assert run_command(*CREATE_ARGUMENTS, stdin=f"{PASSWORD}\r\n") == 0

    tokens = (await sign_in(client, "priya@example.com")).json()

    assert (await get_profile(client, tokens)).json()["role"] == "administrator"


def test_duplicate_email_creates_no_second_organisation(run_command, database):
    run_command(*CREATE_ARGUMENTS, stdin=PASSWORD)

    assert run_command(*CREATE_ARGUMENTS, stdin=PASSWORD) == "email already belongs to an account"
    assert len(database.list_rows(Organisation)) == 1


def test_short_password_is_refused_without_being_printed(run_command):
    message = run_command(*CREATE_ARGUMENTS, stdin="hunter2")

    assert message == "password: String should have at least 10 characters"


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"HOMEROUND_SECRET_KEY": "weak"}, "HOMEROUND_SECRET_KEY"),
        ({"HOMEROUND_ENCRYPTION_KEY": ""}, "HOMEROUND_ENCRYPTION_KEY"),
        ({"HOMEROUND_SMTP_URL": "smtp://mail.test"}, "HOMEROUND_PUBLIC_URL"),
        (
            {"HOMEROUND_SMTP_URL": "mail.test", "HOMEROUND_PUBLIC_URL": "https://homeround.test"},
            "HOMEROUND_SMTP_URL",
        ),
    ],
)
def test_invalid_setting_stops_start_up_with_one_line(run_command, variables, expected_name):
    [line] = run_command("serve", **variables).splitlines()

    assert line.startswith(expected_name)
