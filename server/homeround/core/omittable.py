from typing import Annotated, TypeVar

from pydantic import BeforeValidator

ValueT = TypeVar("ValueT")


def _reject_null(value: object) -> object:
    if value is None:
        raise ValueError("must not be null")
    return value


# A PATCH field for a NOT NULL column: declare it as `name: Omittable[ShortText] = None`.
Omittable = Annotated[ValueT | None, BeforeValidator(_reject_null)]
