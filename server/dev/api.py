"""The development API: the real application, with development settings and a printing mailer."""

import os

from fastapi import FastAPI

from dev.cors import allow_preview_origin
from dev.databases import get_database_url
from dev.mailers import PrintingMailer
from dev.settings import build_development_settings
from homeround.app import create_app
from homeround.core.clock import SystemClock
from homeround.verifications.media_store import EncryptedFileMediaStore


def create_development_app() -> FastAPI:
    settings = build_development_settings(get_database_url(), os.getenv("HOMEROUND_PUBLIC_URL"))
    media_store = EncryptedFileMediaStore(settings.media_directory, settings.create_cipher())
    app = create_app(
        settings, clock=SystemClock(), mailer=PrintingMailer(), media_store=media_store
    )
    allow_preview_origin(app)
    return app
