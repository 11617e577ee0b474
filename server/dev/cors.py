from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware


def allow_preview_origin(app: FastAPI) -> None:
    """Let the browser preview call the API. Phones and the console need no CORS."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "Retry-After"],
    )
