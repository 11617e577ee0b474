"""The operations of the OpenAPI file, and requests to them."""

import json
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote, urlencode

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    @property
    def is_admin(self):
        return self.path.startswith("/admin/")

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    async def send_request(self, client, request):
        """`request` may hold `path`, `query` and `header` values, and one kind of body.

        That is `json`, a multipart `form` whose bytes values are files, or raw `content`.
        """
        path_values = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in request.get("path", {}).items()
        }
        query = urlencode(request.get("query", {}), errors="surrogatepass")
        headers = {} if "form" in request else {"Content-Type": b"application/json"}
        for name, value in request.get("header", {}).items():
            headers[name] = str(value).encode(errors="surrogatepass")
        client.cookies.clear()
        return await client.request(
            self.method,
            f"{self.path.format(**path_values)}?{query}",
            headers=headers,
            content=json.dumps(request["json"]) if "json" in request else request.get("content"),
            files={name: _encode_part(value) for name, value in request.get("form", {}).items()},
        )


def _encode_part(value):
    if isinstance(value, bytes):
        return "upload", value
    return None, str(value).encode(errors="surrogatepass")


OPERATIONS = [
    Operation(definition["operationId"], method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
