"""Base classes of request and response bodies."""

from typing import Annotated, Any, Generic, TypeVar

from pydantic import BaseModel, ConfigDict, Field

ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    model_config = ConfigDict(allow_inf_nan=False)


class VersionedRequest(RequestModel):
    """An edit that fails with `edit_conflict` if the row's `version` is not the expected one."""

    expected_version: Annotated[int, Field(ge=1)] | None = None

    def get_changes(self) -> dict[str, Any]:
        """Return the fields that the client sent, by name."""
        return self.model_dump(exclude_unset=True, exclude={"expected_version"})


class ResponseModel(BaseModel):
    # Fields with defaults are always sent, so the generated types mark them as required.
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class ItemList(ResponseModel, Generic[ItemT]):
    items: list[ItemT]


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorResponse(ResponseModel):
    code: str
    message: str
    details: dict[str, Any]
