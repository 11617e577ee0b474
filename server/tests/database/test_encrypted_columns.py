import pytest
from sqlalchemy import text

from homeround.database.metadata import load_metadata
from homeround.database.types import Encrypted


@pytest.mark.parametrize(
    ("table_name", "column_name"),
    [
        ("service_user", "care_needs"),
        ("service_user", "access_notes"),
        ("note", "body"),
        ("rejected_action", "payload"),
        ("audit_event", "old_values"),
        ("audit_event", "new_values"),
    ],
)
def test_sensitive_column_is_encrypted(table_name, column_name):
    assert isinstance(load_metadata().tables[table_name].columns[column_name].type, Encrypted)


def test_database_holds_only_ciphertext(factory, visit, owner_engine):
    factory.create_note(visit, body="Key safe code 4821")
    with owner_engine.connect() as connection:
        assert b"Key safe" not in connection.scalar(text("SELECT body FROM note"))


def test_value_is_decrypted_on_reading(factory, visit, database):
    note = factory.create_note(visit, body="Dziękuję 🙂")
    assert database.reload_row(note).body == "Dziękuję 🙂"
