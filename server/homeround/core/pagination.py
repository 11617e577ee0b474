"""Keyset pagination. A cursor is the sort key of a page's last row."""

import base64
from collections.abc import Callable, Sequence
from typing import Annotated, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from homeround.core.errors import InvalidFieldError
from homeround.core.schemas import RequestModel

RowT = TypeVar("RowT")
KeyT = TypeVar("KeyT")


class PageQuery(RequestModel):
    """Query parameters of a paged list. Subclasses add their filters."""

    cursor: Annotated[str, Field(max_length=2000)] | None = None
    limit: Annotated[int, Field(ge=1, le=500)] = 100


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "must be a next_cursor value of this list") from error


def split_page(
    rows: Sequence[RowT], limit: int, get_sort_key: Callable[[RowT], object]
) -> tuple[Sequence[RowT], str | None]:
    """Split `rows`, selected with `limit + 1`, into one page and the cursor of the next."""
    if len(rows) <= limit:
        return rows, None
    sort_key = get_sort_key(rows[limit - 1])
    return rows[:limit], base64.urlsafe_b64encode(to_json(sort_key)).decode()
