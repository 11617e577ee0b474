"""Streams an export as a ZIP archive. No part of it is written to disk."""

import asyncio
from collections.abc import AsyncIterator
from io import RawIOBase
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from pydantic_core import to_json

from homeround.core.encryption import DecryptionError
from homeround.privacy.export.pdf import render_pdf_files
from homeround.privacy.export.photos import map_photo_references
from homeround.privacy.export.reader import ExportReader
from homeround.verifications.models import PillVerification

MISSING_PHOTOS_HEADING = "These photos were taken, but their files are missing or damaged:"


class _OutputBuffer(RawIOBase):
    """An unseekable stream, so that `ZipFile` writes each file's size after its content."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, chunk: Any) -> int:
        self._chunks.append(bytes(chunk))
        return len(chunk)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def stream_archive(reader: ExportReader) -> AsyncIterator[bytes]:
    """The archive's directory is sent last, so an interrupted export cannot be opened."""
    local_time = reader.plan.exported_at.astimezone(reader.plan.zone)

    def describe_file(name: str) -> ZipInfo:
        info = ZipInfo(name, local_time.timetuple()[:6])
        info.compress_type = ZIP_DEFLATED
        return info

    output = _OutputBuffer()
    with ZipFile(output, "w") as archive:
        with archive.open(describe_file("record.json"), "w") as file:
            async for chunk in _encode_json(reader):
                await asyncio.to_thread(file.write, chunk)
                yield output.take_bytes()
        for files in (render_pdf_files(reader), _load_photos(reader)):
            async for name, content in files:
                with archive.open(describe_file(name), "w") as file:
                    await asyncio.to_thread(file.write, content)
                yield output.take_bytes()
    yield output.take_bytes()


async def _encode_json(reader: ExportReader) -> AsyncIterator[bytes]:
    """Yield one object, with the key "export" and then a list of records for each table."""
    plan = reader.plan
    summary = {
        "organisation_name": plan.organisation_name,
        "timezone": plan.zone.key,
        "exported_at": plan.exported_at,
        "exported_by_name": plan.exported_by_name,
    }
    yield b'{"export": ' + to_json(summary)
    for section in plan.row_ids_by_section:
        yield b",\n" + to_json(section.table.name) + b": ["
        prefix = b"\n"
        async for records in reader.read_section(section):
            if records:
                yield prefix + b",\n".join(map(to_json, records))
                prefix = b",\n"
        yield b"]"
    yield b"}\n"


async def _load_photos(reader: ExportReader) -> AsyncIterator[tuple[str, bytes]]:
    plan, media_store = reader.plan, reader.resources.media_store
    [section] = [item for item in plan.row_ids_by_section if item.model is PillVerification]
    missing_paths = []
    async for records in reader.read_section(section):
        for record in records:
            for path, reference in map_photo_references(record, plan.zone).items():
                try:
                    yield path, await asyncio.to_thread(media_store.load_media, reference)
                except (FileNotFoundError, DecryptionError):
                    missing_paths.append(path)
    if missing_paths:
        yield "missing-photos.txt", "\n".join([MISSING_PHOTOS_HEADING, *missing_paths]).encode()
