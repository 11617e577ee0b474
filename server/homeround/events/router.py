from typing import Literal

from fastapi import APIRouter, WebSocket

from homeround.core.dependencies import AppResources
from homeround.events.connection import serve_connection

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    websocket: WebSocket, resources: AppResources, scope: Literal["all", "own"] = "all"
) -> None:
    """With `scope=own`, an office role receives only the events that a care worker would."""
    await serve_connection(websocket, resources, is_own_scope=scope == "own")
