"""Serves the built office console and the set-password page."""

from pathlib import Path

from fastapi import FastAPI
from starlette.responses import PlainTextResponse, Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

CONSOLE_DIRECTORY = Path(__file__).parent / "dist"
SET_PASSWORD_DIRECTORY = Path(__file__).parent / "set_password_page"
SET_PASSWORD_PATH = "/set-password"
HASHED_ASSET_DIRECTORY_NAME = "assets"

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self' blob:; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


class SinglePageApplication(StaticFiles):
    """Serves files, and `index.html` for any path without a file extension."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        file_path = Path(path if Path(path).suffix else "index.html")
        response = await super().get_response(str(file_path), scope)
        is_hashed_asset = file_path.parts[0] == HASHED_ASSET_DIRECTORY_NAME
        response.headers.update(SECURITY_HEADERS)
        response.headers["Cache-Control"] = (
            "public, max-age=31536000, immutable" if is_hashed_asset else "no-cache"
        )
        return response


def mount_static_pages(app: FastAPI, console_directory: Path = CONSOLE_DIRECTORY) -> None:
    app.mount(SET_PASSWORD_PATH, SinglePageApplication(directory=SET_PASSWORD_DIRECTORY))
    if console_directory.is_dir():
        app.mount("/console", SinglePageApplication(directory=console_directory))
    else:
        message = "The console is not built. Run `npm run build`, then restart the server."
        app.mount("/console", PlainTextResponse(message, status_code=404))
