"""HTTP responses that a browser saves as files."""

from typing import Any
from urllib.parse import quote

PDF_MEDIA_TYPE = "application/pdf"
CSV_MEDIA_TYPE = "text/csv"


def build_attachment_headers(file_name: str) -> dict[str, str]:
    encoded_name = quote(file_name, safe="")
    return {"Content-Disposition": f'attachment; filename="{encoded_name}"'}


def describe_file_response(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route whose `response_class` has no media type."""
    schema = {"schema": {"type": "string", "format": "binary"}}
    return {200: {"content": dict.fromkeys(media_types, schema)}}
