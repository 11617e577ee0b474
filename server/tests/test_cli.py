import io
import secrets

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


def test_mistaken_encryption_key_stops_start_up(run_command):
    run_command(*CREATE_ARGUMENTS, stdin=PASSWORD)

    message = run_command("serve", HOMEROUND_ENCRYPTION_KEY=secrets.token_urlsafe(32))

    assert message.startswith("HOMEROUND_ENCRYPTION_KEY is not the key of the stored data")


def test_unusable_media_directory_stops_start_up(run_command):
    message = run_command("serve", HOMEROUND_MEDIA_DIRECTORY=__file__)

    assert message.startswith("HOMEROUND_MEDIA_DIRECTORY is not writable")


def test_pending_migration_stops_start_up(run_command, monkeypatch):
    monkeypatch.setattr("alembic.script.ScriptDirectory.get_current_head", lambda _: "9999")

    assert run_command("serve").endswith("requires 9999; run `homeround migrate`")


def test_previous_key_is_not_needed_after_a_rotation(run_command, settings):
    run_command(*CREATE_ARGUMENTS, stdin=PASSWORD)
    new_key = secrets.token_urlsafe(32)

    run_command(
        "rotate-encryption-key",
        HOMEROUND_ENCRYPTION_KEY=new_key,
        HOMEROUND_PREVIOUS_ENCRYPTION_KEYS=settings.encryption_key.get_secret_value(),
    )

    assert run_command("rotate-encryption-key", HOMEROUND_ENCRYPTION_KEY=new_key) == 0


def test_rotation_fails_if_a_photo_is_unreadable(run_command, tmp_path):
    (tmp_path / "ab").mkdir()
    (tmp_path / "ab" / "abcd").write_bytes(b"not a ciphertext")

    message = run_command("rotate-encryption-key", HOMEROUND_MEDIA_DIRECTORY=str(tmp_path))

    assert message.endswith("ab/abcd")
