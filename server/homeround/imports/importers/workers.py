from collections.abc import Sequence

from homeround.core.context import RequestContext
from homeround.imports.columns import Column, ColumnSet
from homeround.imports.errors import RowError
from homeround.imports.importers.base import CellTextLister, Importer, Resolver, add_former_values
from homeround.imports.importers.common_columns import (
    STATUS_COLUMN,
    build_name_part_columns,
    join_name_parts,
)
from homeround.imports.matching import MatchRule, Values
from homeround.imports.parsers.contacts import parse_phone_number
from homeround.imports.parsers.text import create_choice_parser, parse_name, parse_single_line
from homeround.workers.enums import Role
from homeround.workers.models import Worker
from homeround.workers.schemas import WorkerCreate
from homeround.workers.service import create_workers, filter_emails_in_use

# The first spelling of each role is its label.
ROLE_SPELLINGS = {
    Role.CARE_WORKER: [
        *("Care worker", "Carer", "Care assistant", "Support worker", "Home carer"),
        *("Senior carer", "Senior care worker", "Healthcare assistant", "HCA"),
    ],
    Role.COORDINATOR: ["Coordinator", "Care coordinator"],
    Role.ADMINISTRATOR: ["Administrator", "Admin"],
}
ROLE_LABELS = {role: spellings[0] for role, spellings in ROLE_SPELLINGS.items()}

COLUMNS = ColumnSet(
    Column(
        "full_name",
        "Full name",
        parse_name,
        "Write their first name and surname.",
        aliases="name|worker|worker name|staff name|employee|employee name|carer|carer name",
    ),
    *build_name_part_columns("full_name"),
    Column(
        "email",
        "Email address",
        parse_single_line,
        "Write it like grace@example.com. Each worker signs in with their own.",
        aliases="work email",
    ),
    Column(
        "role",
        "Role",
        create_choice_parser(ROLE_SPELLINGS),
        "Write Care worker, Coordinator or Administrator.",
        aliases="job title|job role|position",
        choices=list(ROLE_LABELS.values()),
    ),
    Column(
        "phone",
        "Phone",
        parse_phone_number,
        "Write it like 07700 900123.",
        aliases="phone number|phone no|mobile|mobile number|mobile no|mobile phone|telephone"
        "|telephone number|tel|tel no|contact number",
    ),
    Column(
        "emergency_contact",
        "Emergency contact",
        parse_phone_number,
        "Give a name and a phone number.",
        aliases="next of kin",
    ),
    STATUS_COLUMN,
)


class WorkerImporter(Importer[WorkerCreate]):
    request_model = WorkerCreate
    sheet_pattern = "worker|staff|carer|employee"
    duplicate_rule = MatchRule(
        lambda values: [values["email"], *values.get("former_values", ())],
        hint="Each worker needs their own email address.",
    )
    record_noun = "email address"
    inactive_message = "This account is disabled in Homeround. Importing doesn't enable it."

    _emails_in_other_organisations: set[str]

    def build_columns(self) -> ColumnSet:
        return COLUMNS

    def build_resolvers(self) -> dict[str, Resolver]:
        return {"full_name": join_name_parts}

    async def load_records(
        self, context: RequestContext, list_cell_texts: CellTextLister
    ) -> list[Values]:
        self.labels.update(ROLE_LABELS.items())
        records = await self.select_values(context, Worker, "id")
        await add_former_values(context, Worker, records, "email")
        emails = {text.lower() for text in list_cell_texts("email") if text.isprintable()}
        new_emails = emails - {record["email"] for record in records}
        self._emails_in_other_organisations = await filter_emails_in_use(context, new_emails)
        return records

    def validate_request(self, request: WorkerCreate) -> None:
        if request.email in self._emails_in_other_organisations:
            raise RowError("email", "Another account already uses this email address.")

    async def create_records(
        self, context: RequestContext, requests: Sequence[WorkerCreate]
    ) -> None:
        await create_workers(context, requests)
