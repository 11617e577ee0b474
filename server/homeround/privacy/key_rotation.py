"""Re-encrypts stored data under the current key, while the API and the jobs keep running."""

import os
from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Engine,
    LargeBinary,
    TableClause,
    Uuid,
    bindparam,
    column,
    func,
    or_,
    select,
    table,
    update,
)

from homeround.core.encryption import HEADER_SIZE_BYTES, Cipher, DecryptionError
from homeround.database.metadata import load_metadata
from homeround.database.types import Encrypted

BATCH_ROW_COUNT = 500
TEMPORARY_SUFFIX = ".tmp"


@dataclass
class RotationResult:
    row_count: int = 0
    file_count: int = 0
    # Rows that were locked, or that a process with an older key wrote during the rotation.
    remaining_row_count: int = 0
    unreadable_items: list[str] = field(default_factory=list)


def rotate_encryption_key(
    owner_engine: Engine, media_directory: Path, cipher: Cipher
) -> RotationResult:
    """Each batch and file is replaced atomically, so an interrupted run can be repeated."""
    result = RotationResult()
    tables = _list_ciphertext_tables()
    for ciphertext_table in tables:
        last_id = _reencrypt_batch(owner_engine, ciphertext_table, None, cipher, result)
        while last_id is not None:
            last_id = _reencrypt_batch(owner_engine, ciphertext_table, last_id, cipher, result)
    for path in media_directory.glob("??/*"):
        _reencrypt_file(path, cipher, result)

    with owner_engine.connect() as connection:
        for ciphertext_table in tables:
            statement = select(func.count()).where(_uses_other_key(ciphertext_table, cipher))
            result.remaining_row_count += connection.execute(statement).scalar_one()
    return result


def _list_ciphertext_tables() -> list[TableClause]:
    """Describe each table that has encrypted columns by its id and their undecrypted bytes."""
    tables = []
    for source in load_metadata().sorted_tables:
        names = [item.name for item in source.columns if isinstance(item.type, Encrypted)]
        if names:
            columns = [column(name, LargeBinary) for name in names]
            tables.append(table(source.name, column("id", Uuid), *columns))
    return tables


def _uses_other_key(ciphertext_table: TableClause, cipher: Cipher) -> ColumnElement[bool]:
    _, *columns = ciphertext_table.columns
    return or_(*(func.substr(item, 1, HEADER_SIZE_BYTES) != cipher.header for item in columns))


def _reencrypt_value(ciphertext: bytes | None, cipher: Cipher) -> bytes | None:
    if ciphertext is None or ciphertext.startswith(cipher.header):
        return ciphertext
    return cipher.encrypt(cipher.decrypt(ciphertext))


def _reencrypt_batch(
    engine: Engine,
    ciphertext_table: TableClause,
    previous_id: UUID | None,
    cipher: Cipher,
    result: RotationResult,
) -> UUID | None:
    """Return the last id of the batch after `previous_id`, or None if it is empty."""
    id_column = ciphertext_table.c.id
    # Skipping locked rows avoids a deadlock with a request that locks several in another order.
    statement = (
        select(ciphertext_table)
        .where(_uses_other_key(ciphertext_table, cipher))
        .order_by(id_column)
        .limit(BATCH_ROW_COUNT)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if previous_id is not None:
        statement = statement.where(id_column > previous_id)

    with engine.begin() as connection:
        # The audit trail's trigger requires this declaration.
        connection.scalar(
            select(func.set_config("homeround.key_header", cipher.header.hex(), True))
        )
        rows = connection.execute(statement).mappings().all()
        parameters = []
        for row in rows:
            try:
                values = {key: _reencrypt_value(row[key], cipher) for key in row if key != "id"}
                parameters.append({"row_id": row["id"], **values})
            except DecryptionError:
                result.unreadable_items.append(f"{ciphertext_table.name} {row['id']}")
        if parameters:
            is_current_row = id_column == bindparam("row_id")
            connection.execute(update(ciphertext_table).where(is_current_row), parameters)
    result.row_count += len(parameters)
    return rows[-1]["id"] if rows else None


def _reencrypt_file(path: Path, cipher: Cipher, result: RotationResult) -> None:
    if path.suffix == TEMPORARY_SUFFIX:
        path.unlink(missing_ok=True)
        return
    try:
        with path.open("rb") as file:
            header = file.read(HEADER_SIZE_BYTES)
            # A file is empty while the API has created it but not yet written it.
            if header in (cipher.header, b""):
                return
            content = cipher.decrypt(header + file.read())
    except FileNotFoundError:
        return
    except DecryptionError:
        result.unreadable_items.append(str(path))
        return

    temporary_path = path.with_suffix(TEMPORARY_SUFFIX)
    with temporary_path.open("wb") as temporary_file:
        temporary_file.write(cipher.encrypt(content))
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
    # An erasure may have deleted the photo since it was read.
    if path.exists():
        temporary_path.replace(path)
        result.file_count += 1
    else:
        temporary_path.unlink()
