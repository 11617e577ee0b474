"""ASGI middleware that applies to every HTTP request."""

import logging

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from homeround.core.access_log import describe_request
from homeround.core.clock import Clock
from homeround.core.error_handlers import build_error_response
from homeround.core.errors import InternalError

logger = logging.getLogger(__name__)

MAX_BODY_SIZE_BYTES = 2 * 1024 * 1024
MAX_MULTIPART_BODY_SIZE_BYTES = 12 * 1024 * 1024


class ResponseHeadersMiddleware:
    """Adds the headers that every response carries.

    Clients derive their clock offset from `X-Server-Time`, and use its presence to tell this
    API's replies from those of a proxy or captive portal.
    """

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                headers["X-Server-Time"] = self.clock.get_time().isoformat(timespec="milliseconds")
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_headers)


class BodySizeLimitMiddleware:
    """Stops reading a request body as soon as it is known to exceed the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = headers.get("content-type", "").startswith("multipart/")
        max_size = MAX_MULTIPART_BODY_SIZE_BYTES if is_multipart else MAX_BODY_SIZE_BYTES
        declared_size = int(headers.get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(declared_size, received_size) > max_size:
                # FastAPI reports any other exception from body parsing as a 400.
                raise HTTPException(413, f"The request body exceeds {max_size} bytes")
            return message

        await self.app(scope, receive_within_limit, send)


class InternalErrorMiddleware:
    """Logs an unhandled exception and answers with the API's error body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_response_started = False

        async def send_and_track(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_track)
        except Exception:
            if scope["type"] != "http" or has_response_started:
                raise
            logger.exception("Unhandled exception in %s", describe_request(scope))
            response = build_error_response(InternalError("The server raised an unexpected error"))
            await response(scope, receive, send)
