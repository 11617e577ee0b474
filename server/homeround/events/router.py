from fastapi import APIRouter, WebSocket

from homeround.core.dependencies import AppResources
from homeround.events.connection import serve_connection

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await serve_connection(websocket, resources, websocket.app.state.event_hub)
