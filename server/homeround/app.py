"""Assembles the API application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from homeround.api import Api
from homeround.console.static_pages import mount_static_pages
from homeround.core.clock import Clock
from homeround.core.dependencies import Resources
from homeround.core.garbage_collection import configure_garbage_collector
from homeround.core.middleware import (
    BodySizeLimitMiddleware,
    InternalErrorMiddleware,
    ResponseHeadersMiddleware,
)
from homeround.database.session import Database, DatabaseRole
from homeround.events.hub import EventHub
from homeround.mail.mailer import Mailer
from homeround.settings import Settings
from homeround.verifications.media_store import MediaStore


def create_app(
    settings: Settings, *, clock: Clock, mailer: Mailer | None, media_store: MediaStore
) -> FastAPI:
    database = Database(settings, DatabaseRole.REQUEST)
    event_hub = EventHub(settings.database_url)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        configure_garbage_collector()
        async with event_hub.run():
            yield
        await database.close()

    app = Api(lifespan=lifespan)
    app.state.resources = Resources(settings, clock, database, mailer, media_store)
    app.state.event_hub = event_hub
    mount_static_pages(app)
    # The middleware added last is the outermost.
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(InternalErrorMiddleware)
    app.add_middleware(ResponseHeadersMiddleware, clock=clock)
    return app
