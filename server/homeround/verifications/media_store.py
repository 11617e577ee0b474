"""Storage of pack photos."""

import os
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

from homeround.core.encryption import Cipher


class MediaStore(Protocol):
    """Methods block on I/O, so async code calls them in a thread."""

    def save_media(self, content: bytes) -> str:
        """Store `content` durably and return its reference."""
        ...

    def load_media(self, reference: str) -> bytes:
        """Return the content, or raise `FileNotFoundError` for an unknown `reference`."""
        ...

    def delete_media(self, reference: str) -> None:
        """Remove the content. An unknown `reference` is ignored."""
        ...


class EncryptedFileMediaStore:
    """Keeps each item as one encrypted file under `media_directory`."""

    def __init__(self, media_directory: Path, cipher: Cipher) -> None:
        self._media_directory = media_directory
        self._cipher = cipher

    def save_media(self, content: bytes) -> str:
        reference = str(uuid4())
        path = self._get_path(reference)
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        with path.open("xb") as file:
            file.write(self._cipher.encrypt(content))
            file.flush()
            # The device deletes its copy once the upload is acknowledged.
            os.fsync(file.fileno())
        return reference

    def load_media(self, reference: str) -> bytes:
        return self._cipher.decrypt(self._get_path(reference).read_bytes())

    def delete_media(self, reference: str) -> None:
        self._get_path(reference).unlink(missing_ok=True)

    def _get_path(self, reference: str) -> Path:
        name = UUID(reference).hex
        return self._media_directory / name[:2] / name
