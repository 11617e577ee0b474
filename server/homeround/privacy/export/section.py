"""Declares which rows and columns of one table belong in an export."""

from dataclasses import KW_ONLY, dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, Table

from homeround.database.base import Base, Entity

Column = SQLColumnExpression[Any]
# One row, as JSON values by column name.
Record = dict[str, Any]


@dataclass(frozen=True, eq=False)
class Section:
    title: str
    model: type[Entity]
    condition: ColumnElement[bool]
    _: KW_ONLY
    columns: list[Column]
    # The column that orders the rows, which the PDF shows beside each.
    time_key: str | None = None

    @property
    def table(self) -> Table:
        return Base.metadata.tables[self.model.__tablename__]


def include_columns(model: type[Entity], *names: str) -> list[Column]:
    return [model.__table__.columns[name] for name in ("id", *names)]


def exclude_columns(model: type[Entity], *names: str) -> list[Column]:
    return [column for column in model.__table__.columns if column.name not in names]
