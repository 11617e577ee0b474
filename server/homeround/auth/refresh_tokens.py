"""Signed tokens that name a session and a generation.

A token's successor is a function of the token, so a repeated or concurrent refresh returns the
same successor and a lost response never ends a session.
"""

from dataclasses import dataclass
from uuid import UUID

import jwt
from pydantic import SecretStr

from homeround.auth.access_tokens import AccessClaims, load_signing_key
from homeround.core.errors import InvalidTokenError

# Keeps the two kinds of token apart: access tokens have no audience.
AUDIENCE = "refresh"


@dataclass(frozen=True)
class RefreshClaims(AccessClaims):
    generation: int


def encode_refresh_token(claims: RefreshClaims, secret_key: SecretStr) -> str:
    payload = {
        "aud": AUDIENCE,
        "sub": str(claims.worker_id),
        "org": str(claims.org_id),
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
    }
    return jwt.encode(payload, load_signing_key(secret_key))


def decode_refresh_token(token: str, secret_key: SecretStr) -> RefreshClaims:
    try:
        payload = jwt.decode(token, load_signing_key(secret_key), audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError("refresh_token is invalid") from error
    return RefreshClaims(
        UUID(payload["sub"]), UUID(payload["org"]), UUID(payload["sid"]), payload["gen"]
    )
