"""Reads the rows of an export, without secrets or other people's data."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Uuid, bindparam, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from homeround.auth.access_tokens import AccessClaims
from homeround.auth.dependencies import open_request_context, require_administrator
from homeround.core.context import RequestContext
from homeround.core.dependencies import Resources
from homeround.privacy.export.plan import ExportPlan
from homeround.privacy.export.section import Record, Section

PageT = TypeVar("PageT")

PAGE_SIZE = 250
# Removed at any depth, since rejected payloads and audit values repeat columns.
WITHHELD_KEYS = {
    "qr_payload",
    "qr_token",
    "request_hash",
    # The exact position of a worker's device.
    "check_in_lat",
    "check_in_lng",
    "check_out_lat",
    "check_out_lng",
}
WITHHELD_PAYLOAD_KEYS = WITHHELD_KEYS | {"lat", "lng"}


@dataclass(frozen=True)
class ExportReader:
    resources: Resources
    claims: AccessClaims
    plan: ExportPlan

    async def read_pages(
        self,
        section: Section,
        row_ids: Sequence[UUID],
        convert_page: Callable[[RequestContext, list[Record]], Awaitable[PageT]],
    ) -> AsyncIterator[PageT]:
        """Read each page in its own transaction, so that a slow client holds no connection."""
        for start_index in range(0, len(row_ids), PAGE_SIZE):
            async with open_request_context(self.resources, self.claims) as context:
                await require_administrator(context)
                page_ids = row_ids[start_index : start_index + PAGE_SIZE]
                records = await self._load_records(context, section, page_ids)
                page = await convert_page(context, records)
            yield page

    def read_section(self, section: Section) -> AsyncIterator[list[Record]]:
        return self.read_pages(section, self.plan.row_ids_by_section[section], _get_records)

    async def _load_records(
        self, context: RequestContext, section: Section, row_ids: Sequence[UUID]
    ) -> list[Record]:
        # LIMIT keeps this one primary key lookup for each id. Row-level policies make the planner
        # underestimate rows, so with `id = ANY(...)` it can scan the table for every page.
        ids = func.unnest(bindparam("ids", row_ids, ARRAY(Uuid)))
        page = ids.table_valued("id", with_ordinality="index").render_derived()
        row = select(*section.columns).where(section.table.c.id == page.c.id).limit(1).lateral()
        statement = select(row).select_from(page.join(row, true())).order_by(page.c["index"])
        rows = (await context.session.execute(statement)).mappings()
        return [to_jsonable_python(self._redact_value(dict(row))) for row in rows]

    def _redact_value(self, value: Any, key: str | None = None) -> Any:
        if isinstance(value, dict):
            withheld_keys = WITHHELD_PAYLOAD_KEYS if key == "payload" else WITHHELD_KEYS
            return {
                name: self._redact_value(item, name)
                for name, item in value.items()
                if name not in withheld_keys
            }
        # A person's own contacts can be service users too.
        if isinstance(value, list) and key != "contacts":
            return [self._redact_value(item) for item in value]
        if isinstance(value, str):
            return self.plan.names.redact_names(value, kept_id=self.plan.person.id)
        return value


async def _get_records(_context: RequestContext, records: list[Record]) -> list[Record]:
    return records
