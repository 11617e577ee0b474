"""Short-lived signed tokens that identify a worker and their session."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from homeround.core.errors import InvalidTokenError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    worker_id: UUID
    org_id: UUID
    auth_session_id: UUID


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_access_token(claims: AccessClaims, secret_key: SecretStr, now: datetime) -> str:
    payload = {
        "sub": str(claims.worker_id),
        "org": str(claims.org_id),
        "sid": str(claims.auth_session_id),
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(secret_key))


def decode_access_token(token: str, secret_key: SecretStr, now: datetime) -> AccessClaims:
    try:
        # PyJWT reads the system time, so expiry is checked below against the injected clock.
        payload = jwt.decode(
            token,
            load_signing_key(secret_key),
            options={"verify_exp": False, "require": ["sub", "org", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("The access token is invalid") from error
    if payload["exp"] <= now.timestamp():
        raise InvalidTokenError("The access token has expired")
    return AccessClaims(UUID(payload["sub"]), UUID(payload["org"]), UUID(payload["sid"]))
