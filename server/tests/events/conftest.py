import json
from contextlib import AsyncExitStack
from datetime import UTC, datetime

import pytest
from websockets.asyncio.client import connect

from dev.api_process import run_api_process
from tests.events.support import receive_message


@pytest.fixture(scope="module")
async def second_process_url(settings):
    """Sockets connect to this process, while the other fixtures call the in-process API."""
    async with run_api_process(settings) as base_url:
        yield base_url


@pytest.fixture(autouse=True)
def align_clock_with_second_process(clock):
    clock.set_time(datetime.now(UTC))


@pytest.fixture
async def open_socket(second_process_url):
    async with AsyncExitStack() as stack:

        async def connect_and_send(first_message, query=""):
            url = second_process_url.replace("http", "ws") + f"/events{query}"
            socket = await stack.enter_async_context(connect(url, proxy=None))
            await socket.send(first_message)
            return socket

        yield connect_and_send


@pytest.fixture
def subscribe_client(open_socket):
    async def open_authenticated_socket(client, query=""):
        first_message = json.dumps({"access_token": client.create_access_token()})
        socket = await open_socket(first_message, query)
        assert await receive_message(socket) == {"type": "resync"}
        return socket

    return open_authenticated_socket
