"""One log line for each HTTP request. A URL can hold a name or a token, so none is logged."""

import logging
import re
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from homeround.core.logs import ACCESS_LOGGER_NAME

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

logger = logging.getLogger(ACCESS_LOGGER_NAME)


def describe_request(scope: Scope) -> str:
    """Return the method, the OpenAPI operation id or "-", and the ids in the path."""
    operation_id = getattr(scope.get("route"), "name", None) or "-"
    row_ids = filter(UUID_PATTERN.fullmatch, map(str, scope.get("path_params", {}).values()))
    return " ".join([scope["method"], operation_id, *row_ids])


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            if message["type"] == "http.response.start":
                elapsed_ms = (time.perf_counter() - start_time) * 1000
                logger.info("%s %d %.0f ms", describe_request(scope), message["status"], elapsed_ms)
            await send(message)

        await self.app(scope, receive, send_and_log)
