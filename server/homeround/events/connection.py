"""One client's WebSocket, from authentication to close."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy import exc as database_errors

from homeround.auth.access_tokens import AccessClaims, decode_access_token
from homeround.auth.dependencies import open_request_context
from homeround.core.dependencies import Resources
from homeround.core.errors import ApiError, InvalidTokenError
from homeround.events.hub import EventHub
from homeround.events.schemas import SocketAuthentication
from homeround.workers.enums import ADMIN_ROLES, Role

UNAUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_SECONDS = 10
EXPIRY_CHECK_INTERVAL_SECONDS = 30


async def serve_connection(
    websocket: WebSocket, resources: Resources, *, is_own_scope: bool
) -> None:
    """Forward events until the client disconnects, its token expires or its session ends."""
    await websocket.accept()
    close_code = None
    try:
        access_token = await _receive_access_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(_forward_events(websocket, resources, access_token, is_own_scope))
            tasks.create_task(_wait_for_expiry(resources, access_token))
            # Only a read detects that the client has disconnected.
            while True:
                await _receive_text(websocket)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, ValidationError, TimeoutError):
        close_code = UNAUTHENTICATED_CLOSE_CODE
    except* (database_errors.OperationalError, database_errors.TimeoutError):
        close_code = status.WS_1013_TRY_AGAIN_LATER
    if close_code is not None:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)


async def _receive_text(websocket: WebSocket) -> str:
    """Return the next frame's text, which is empty for a binary frame."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def _receive_access_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        return SocketAuthentication.model_validate_json(await _receive_text(websocket)).access_token


async def _forward_events(
    websocket: WebSocket, resources: Resources, access_token: str, is_own_scope: bool
) -> None:
    hub: EventHub = websocket.app.state.event_hub
    claims = _verify_token(resources, access_token)
    role = await _get_session_role(resources, claims)
    with hub.open_subscription(
        org_id=claims.org_id,
        worker_id=claims.worker_id,
        include_admin_events=role in ADMIN_ROLES and not is_own_scope,
    ) as subscription:
        while True:
            event = await subscription.get_event()
            _verify_token(resources, access_token)
            # A resync follows a gap in delivery, in which a session event may have been lost.
            needs_session_check = event.type in ("session", "resync")
            if needs_session_check and await _get_session_role(resources, claims) != role:
                raise InvalidTokenError("The worker's role has changed")
            if event.type != "session":
                await websocket.send_text(event.model_dump_json(exclude_none=True))


async def _wait_for_expiry(resources: Resources, access_token: str) -> None:
    while True:
        await asyncio.sleep(EXPIRY_CHECK_INTERVAL_SECONDS)
        _verify_token(resources, access_token)


def _verify_token(resources: Resources, access_token: str) -> AccessClaims:
    now = resources.clock.get_time()
    return decode_access_token(access_token, resources.settings.secret_key, now)


async def _get_session_role(resources: Resources, claims: AccessClaims) -> Role:
    """Raise `ApiError` if the session has ended or the account is disabled."""
    async with open_request_context(resources, claims) as context:
        return context.actor.role
