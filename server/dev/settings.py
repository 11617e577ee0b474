"""Development defaults. These keys are public and protect nothing."""

import base64
import hashlib
from pathlib import Path

from pydantic import SecretStr

from homeround.settings import Settings

SECRET_KEY = "development-secret-key-that-is-public"
ENCRYPTION_KEY = base64.urlsafe_b64encode(hashlib.sha256(b"development").digest()).decode()
MEDIA_DIRECTORY = Path(__file__).parents[1] / ".media"


def build_development_settings(
    database_url: str, public_url: str | None, media_directory: Path = MEDIA_DIRECTORY
) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(SECRET_KEY),
        encryption_key=SecretStr(ENCRYPTION_KEY),
        media_directory=media_directory,
        public_url=public_url,
    )
