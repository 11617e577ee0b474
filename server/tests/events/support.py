import asyncio
import json

import pytest
from websockets import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 30


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_change(socket):
    """Return the next message other than a resync."""
    while (message := await receive_message(socket))["type"] == "resync":
        pass
    return message


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed):
        while True:
            await receive_message(socket)
    return socket.close_code


async def send_general_alert(admin_client, worker):
    body = {"worker_id": worker.id, "title": "Snow", "body": "Take care"}
    (await admin_client.post("/admin/alerts", json=body)).raise_for_status()
