"""Storage of pack photos."""

import os
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

from homeround.core.encryption import Cipher


class MediaStore(Protocol):
    """Methods block on I/O, so async code calls them in a thread."""

    def save_media(self, service_user_id: UUID, content: bytes) -> str:
        """Store `content` durably and return its reference."""
        ...

    def load_media(self, reference: str) -> bytes:
        """Return the content, or raise `FileNotFoundError` for an unknown `reference`."""
        ...

    def delete_media(self, reference: str) -> None:
        """Remove the content. An unknown `reference` is ignored."""
        ...

    def delete_service_user_media(self, service_user_id: UUID) -> None:
        """Remove all content saved with `service_user_id`, whether or not a row refers to it."""
        ...


class EncryptedFileMediaStore:
    """Keeps each item as one encrypted file under `media_directory`.

    A file name starts with its service user's id, so an erasure also finds the files of an upload
    whose transaction never committed. A reference that is a single UUID remains readable.
    """

    def __init__(self, media_directory: Path, cipher: Cipher) -> None:
        self._media_directory = media_directory
        self._cipher = cipher

    def save_media(self, service_user_id: UUID, content: bytes) -> str:
        reference = f"{service_user_id}_{uuid4()}"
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

    def delete_service_user_media(self, service_user_id: UUID) -> None:
        path_prefix = self._get_path(str(service_user_id))
        for path in path_prefix.parent.glob(f"{path_prefix.name}_*"):
            path.unlink(missing_ok=True)

    def _get_path(self, reference: str) -> Path:
        name = "_".join(UUID(part).hex for part in reference.split("_"))
        return self._media_directory / name[:2] / name
