from abc import ABC, abstractmethod
from collections.abc import Callable, Sequence
from datetime import date
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import select

from homeround.audit.models import AuditEvent
from homeround.core.context import RequestContext
from homeround.database.base import OrganisationEntity
from homeround.database.bulk import BATCH_SIZE
from homeround.imports.columns import ColumnSet
from homeround.imports.matching import MatchRule, Values
from homeround.imports.schemas import ImportColumn

RequestT = TypeVar("RequestT", bound=BaseModel)

# Derives one request field from a row's parsed cells, in place. It may raise `RowError`.
Resolver = Callable[[Values], None]
# Returns the text of each non-empty cell that the file has for a field.
CellTextLister = Callable[[str], list[str]]


class Importer(ABC, Generic[RequestT]):
    """What is specific to one entity type. An instance serves one import."""

    request_model: type[RequestT]
    # Chooses between the sheets of a workbook by their lower-case names.
    sheet_pattern: str
    # Matches records that must not both exist.
    duplicate_rule: MatchRule
    # Matches a stored record of which a row may be an edited copy. The row is new only if
    # another row of the file equals that record.
    revision_rule = MatchRule(list_keys=lambda _values: ())
    record_noun: str
    inactive_message: str

    def __init__(self, today: date) -> None:
        self.today = today
        self.columns = self.build_columns()
        self.resolvers = self.build_resolvers()
        # The text that shows each id and enum member.
        self.labels: dict[UUID | str, str] = {}
        self.required_fields = [
            name for name, field in self.request_model.model_fields.items() if field.is_required()
        ]

    @abstractmethod
    def build_columns(self) -> ColumnSet: ...

    @abstractmethod
    def build_resolvers(self) -> dict[str, Resolver]:
        """Return the resolvers by the request field that each derives."""

    @abstractmethod
    async def load_records(
        self, context: RequestContext, list_cell_texts: CellTextLister
    ) -> list[Values]:
        """Return the stored records, and load whatever the resolvers and `labels` need."""

    def validate_request(self, request: RequestT) -> None:
        """Raise `RowError` if `create_records` would reject `request`."""

    @abstractmethod
    async def create_records(
        self, context: RequestContext, requests: Sequence[RequestT]
    ) -> None: ...

    def list_template_columns(self) -> list[ImportColumn]:
        required_columns = {self.columns.get_main_column(field) for field in self.required_fields}
        return [
            ImportColumn(
                heading=column.heading,
                is_required=column in required_columns,
                hint=column.hint,
                choices=list(column.choices),
            )
            for column in self.columns
            if column.is_in_template
        ]

    async def select_values(
        self, context: RequestContext, model: type[OrganisationEntity], *extra_fields: str
    ) -> list[Values]:
        """Return the request fields of each row of `model`, active rows first."""
        columns = model.__table__.columns
        fields = [*self.request_model.model_fields, "active", *extra_fields]
        statement = select(*(columns[field] for field in fields)).order_by(columns.active.desc())
        result = await context.session.stream(statement.execution_options(yield_per=BATCH_SIZE))
        return [row._asdict() async for rows in result.partitions() for row in rows]


AnyImporter = Importer[Any]


async def add_former_values(
    context: RequestContext, model: type[OrganisationEntity], records: list[Values], field: str
) -> None:
    """List the earlier values of `field` in each of `records`, under "former_values"."""
    records_by_id = {record["id"]: record for record in records}
    statement = select(AuditEvent.entity_id, AuditEvent.old_values).filter_by(
        entity=model.__tablename__, action="update"
    )
    for entity_id, old_values in await context.session.execute(statement):
        if old_values and field in old_values and entity_id in records_by_id:
            records_by_id[entity_id].setdefault("former_values", []).append(old_values[field])
