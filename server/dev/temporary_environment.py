"""Prints the settings of a temporary database as JSON, and drops it when stdin closes."""

import json
import sys
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.settings import ENCRYPTION_KEY, SECRET_KEY


def main() -> None:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        environment = {
            "DATABASE_URL": database_url,
            "HOMEROUND_SECRET_KEY": SECRET_KEY,
            "HOMEROUND_ENCRYPTION_KEY": ENCRYPTION_KEY,
            "HOMEROUND_MEDIA_DIRECTORY": media_directory,
        }
        print(json.dumps(environment), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    main()
