from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from homeround.database.base import Base

PACKAGE_DIRECTORY = Path(__file__).parent.parent


def load_metadata() -> MetaData:
    """Import every domain's `models.py`, and return the metadata of all tables."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"homeround.{path.parent.name}.models")
    return Base.metadata
