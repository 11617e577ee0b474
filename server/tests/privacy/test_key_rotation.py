import secrets
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from homeround.audit.models import AuditEvent
from homeround.database.session import create_owner_engine
from homeround.notes.models import Note
from homeround.privacy.key_rotation import RotationResult, rotate_encryption_key
from homeround.verifications.media_store import EncryptedFileMediaStore
from tests.support.sample_rows import TABLES, fill_every_table


@pytest.fixture
def new_settings(settings):
    return settings.model_copy(update={"encryption_key": SecretStr(secrets.token_urlsafe(32))})


@pytest.fixture
def rotate_key(settings, new_settings, database, tmp_path):
    values = {"previous_encryption_keys": (settings.encryption_key,)}
    cipher = new_settings.model_copy(update=values).create_cipher()
    return lambda: rotate_encryption_key(database.engine, tmp_path, cipher)


def save_photo(media_directory, settings):
    media_store = EncryptedFileMediaStore(media_directory, settings.create_cipher())
    return media_store.save_media(uuid4(), b"photo")


def read_all_rows(settings):
    engine = create_owner_engine(settings)
    with engine.connect() as connection:
        rows = [connection.execute(select(table).order_by(table.c.id)).all() for table in TABLES]
    engine.dispose()
    return rows


def test_new_key_alone_reads_the_same_rows(
    recorded_visit, rotate_key, settings, new_settings, factory, database, clock, monkeypatch
):
    monkeypatch.setattr("homeround.privacy.key_rotation.BATCH_ROW_COUNT", 2)
    fill_every_table(factory, database, clock.get_time())
    assert any(event.old_values for event in database.list_rows(AuditEvent))
    expected_rows = read_all_rows(settings)
    rotate_key()
    assert read_all_rows(new_settings) == expected_rows


def test_new_key_alone_reads_a_photo(rotate_key, settings, new_settings, tmp_path):
    reference = save_photo(tmp_path, settings)
    rotate_key()
    media_store = EncryptedFileMediaStore(tmp_path, new_settings.create_cipher())
    assert media_store.load_media(reference) == b"photo"


def test_second_run_changes_nothing(rotate_key, factory, visit, settings, tmp_path):
    factory.create_note(visit)
    save_photo(tmp_path, settings)
    assert [rotate_key(), rotate_key()] == [RotationResult(1, 1), RotationResult(0, 0)]


def test_locked_row_is_left_for_the_next_run(rotate_key, factory, visit, owner_engine):
    factory.create_note(visit)
    with owner_engine.begin() as connection:
        connection.execute(update(Note).values(is_concern=True))
        assert rotate_key() == RotationResult(remaining_row_count=1)


def test_value_under_an_unknown_key_is_reported_and_kept(
    factory, visit, new_settings, database, tmp_path
):
    note = factory.create_note(visit)
    result = rotate_encryption_key(database.engine, tmp_path, new_settings.create_cipher())
    assert result.unreadable_items == [f"note {note.id}"]
    assert database.reload_row(note).body == note.body


def test_file_left_by_an_interrupted_run_is_removed(rotate_key, settings, tmp_path):
    save_photo(tmp_path, settings)
    [path] = tmp_path.glob("*/*")
    path.with_suffix(".tmp").write_bytes(b"incomplete")
    rotate_key()
    assert list(tmp_path.glob("*/*")) == [path]
