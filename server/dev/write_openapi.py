"""Writes server/openapi.json, or with --check fails if that file is out of date."""

import json
import sys
from pathlib import Path

import typer

from homeround.api import Api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def main(check: bool = False) -> None:
    content = json.dumps(Api().openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content)
    elif OPENAPI_PATH.read_text() != content:
        sys.exit("server/openapi.json is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    typer.run(main)
