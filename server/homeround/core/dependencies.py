"""FastAPI dependencies that provide the objects passed to `create_app`.

They are coroutines because FastAPI runs a synchronous dependency in a thread pool.
"""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from homeround.core.clock import Clock
from homeround.database.session import Database
from homeround.mail.mailer import Mailer
from homeround.settings import Settings
from homeround.verifications.media_store import MediaStore


@dataclass(frozen=True)
class Resources:
    """The process-wide objects of the API and of the job runner."""

    settings: Settings
    clock: Clock
    database: Database
    mailer: Mailer | None
    media_store: MediaStore


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
