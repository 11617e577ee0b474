"""Process configuration, read from environment variables."""

import base64
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from homeround.core.encryption import KEY_SIZE_BYTES, Cipher

ENVIRONMENT_PREFIX = "HOMEROUND_"
MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_SYMBOL_COUNT = 8


class SettingsError(Exception):
    """A setting is missing or invalid. The message is one line that names the variable."""


def _validate_database_url(url: str) -> str:
    if not url.startswith("postgresql://"):
        raise ValueError("must start with postgresql://")
    return url


def _validate_secret_key(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_KEY_LENGTH or len(set(value)) < MIN_DISTINCT_SYMBOL_COUNT:
        raise ValueError(f"must be a random string of at least {MIN_SECRET_KEY_LENGTH} characters")
    return secret


def _decode_key(secret: SecretStr) -> bytes:
    # Surplus padding is ignored, so keys are accepted with or without their own.
    return base64.urlsafe_b64decode(secret.get_secret_value() + "==")


def _validate_encryption_key(secret: SecretStr) -> SecretStr:
    key = _decode_key(secret)
    if len(key) != KEY_SIZE_BYTES or len(set(key)) < MIN_DISTINCT_SYMBOL_COUNT:
        raise ValueError(f"must be {KEY_SIZE_BYTES} random bytes in URL-safe base64")
    return secret


def _split_on_commas(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


EncryptionKey = Annotated[SecretStr, AfterValidator(_validate_encryption_key)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=ENVIRONMENT_PREFIX, env_ignore_empty=True, populate_by_name=True, frozen=True
    )

    database_url: Annotated[str, AfterValidator(_validate_database_url)] = Field(
        validation_alias="DATABASE_URL", repr=False
    )
    secret_key: Annotated[SecretStr, AfterValidator(_validate_secret_key)]
    encryption_key: EncryptionKey
    previous_encryption_keys: Annotated[
        tuple[EncryptionKey, ...], NoDecode, BeforeValidator(_split_on_commas)
    ] = ()
    media_directory: Path
    public_url: str | None = None
    smtp_url: SecretStr | None = None
    database_pool_size: int = Field(default=10, ge=2)

    def create_cipher(self) -> Cipher:
        previous_keys = [_decode_key(key) for key in self.previous_encryption_keys]
        return Cipher(_decode_key(self.encryption_key), previous_keys)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        first_error = error.errors()[0]
        field_name = str(first_error["loc"][0])
        variable = field_name if field_name.isupper() else ENVIRONMENT_PREFIX + field_name.upper()
        if first_error["type"] == "missing":
            raise SettingsError(f"{variable} is not set") from None
        cause = first_error["msg"].removeprefix("Value error, ")
        raise SettingsError(f"{variable} is invalid: {cause}") from None
