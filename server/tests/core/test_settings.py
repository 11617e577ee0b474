import pytest

from dev.settings import ENCRYPTION_KEY, SECRET_KEY
from homeround.settings import SettingsError, load_settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/homeround",
    "HOMEROUND_SECRET_KEY": SECRET_KEY,
    "HOMEROUND_ENCRYPTION_KEY": ENCRYPTION_KEY,
    "HOMEROUND_MEDIA_DIRECTORY": "media",
}


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for variable, value in VALID_ENVIRONMENT.items():
        monkeypatch.setenv(variable, value)


def test_required_variables_are_enough():
    assert load_settings().database_url == VALID_ENVIRONMENT["DATABASE_URL"]


@pytest.mark.parametrize("variable", VALID_ENVIRONMENT)
def test_missing_variable_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable)
    with pytest.raises(SettingsError, match=f"^{variable} is not set$"):
        load_settings()


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("DATABASE_URL", "mysql://localhost/homeround"),
        ("HOMEROUND_SECRET_KEY", "secret"),
        ("HOMEROUND_SECRET_KEY", "a" * 64),
        ("HOMEROUND_ENCRYPTION_KEY", "not base64!"),
        ("HOMEROUND_ENCRYPTION_KEY", "A" * 43 + "="),
        ("HOMEROUND_PREVIOUS_ENCRYPTION_KEYS", f"{ENCRYPTION_KEY},short"),
    ],
)
def test_invalid_variable_is_named_on_one_line(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)
    with pytest.raises(SettingsError, match=f"^{variable} is invalid: .+$"):
        load_settings()
