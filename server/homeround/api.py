"""The HTTP interface without its resources, from which the OpenAPI file is generated."""

from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.routing import APIRoute

from homeround.core.error_handlers import register_error_handlers
from homeround.core.errors import collect_error_codes
from homeround.core.schemas import ErrorResponse
from homeround.routes import ROUTERS


def _get_operation_id(route: APIRoute) -> str:
    return route.name


class Api(FastAPI):
    def __init__(self, **options: Any) -> None:
        super().__init__(
            title="Homeround",
            version=version("homeround"),
            responses={"default": {"model": ErrorResponse, "description": "Error"}},
            generate_unique_id_function=_get_operation_id,
            # Both documentation pages load their scripts from a CDN.
            docs_url=None,
            redoc_url=None,
            **options,
        )
        register_error_handlers(self)
        for router in ROUTERS:
            self.include_router(router)

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = document["components"]["schemas"]
        schemas["ErrorCode"] = {"type": "string", "enum": sorted(collect_error_codes())}
        schemas["ErrorResponse"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
        return document
