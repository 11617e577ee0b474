from collections.abc import Hashable, Sequence

from homeround.core.context import RequestContext
from homeround.core.errors import InvalidFieldError
from homeround.imports.columns import ColumnSet
from homeround.imports.errors import RowError
from homeround.imports.importers.base import CellTextLister, Importer, Resolver, add_former_values
from homeround.imports.importers.common_columns import join_name_parts
from homeround.imports.importers.service_user_columns import (
    ADDRESS_PART_COLUMNS,
    CONTACT_NUMBERS,
    build_service_user_column_set,
)
from homeround.imports.matching import MatchRule, Values
from homeround.imports.messages import quote_text
from homeround.imports.parsers.text import normalise_key, normalise_name
from homeround.service_users.models import ServiceUser
from homeround.service_users.rules import validate_coordinates, validate_date_of_birth
from homeround.service_users.schemas import Contact, CreateServiceUserRequest
from homeround.service_users.service import create_service_users

BOOLEAN_KEYS = {"yes", "y", "no", "n", "true", "false"}


def _join_address_parts(values: Values) -> None:
    if "address" in values:
        parts = [values[column.field] for column in ADDRESS_PART_COLUMNS if column.field in values]
        values["address"] = ", ".join([values["address"], *parts])


def _collect_contacts(values: Values) -> None:
    for number in CONTACT_NUMBERS:
        contact = {key: values.get(f"contact_{number}_{key}", "") for key in Contact.model_fields}
        if contact["name"]:
            values.setdefault("contacts", []).append(contact)
        elif any(contact.values()):
            message = "This contact has a phone number or relationship, but no name. Add it."
            raise RowError(f"contact_{number}_name", message)


def _check_resuscitation_status(values: Values) -> None:
    text = values.get("resuscitation_status", "")
    if normalise_key(text) in BOOLEAN_KEYS:
        raise RowError(
            "resuscitation_status",
            f"{quote_text(text)} could be read either way in an emergency."
            " Write it out, like For resuscitation or DNACPR in place.",
        )


def _list_name_keys(values: Values) -> list[Hashable]:
    return [
        normalise_name(name) for name in (values["full_name"], *values.get("former_values", ()))
    ]


def _list_identity_keys(values: Values) -> list[Hashable]:
    details = normalise_key(values["address"]), values.get("date_of_birth")
    return [(name, detail) for name in _list_name_keys(values) for detail in details]


def _is_either_birth_date_missing(row: Values, record: Values) -> bool:
    return row.get("date_of_birth") is None or record["date_of_birth"] is None


class ServiceUserImporter(Importer[CreateServiceUserRequest]):
    request_model = CreateServiceUserRequest
    sheet_pattern = "service.?user|client|customer|resident"
    duplicate_rule = MatchRule(
        _list_identity_keys,
        hint="Two people with one name each need their own date of birth and address.",
    )
    revision_rule = MatchRule(
        _list_name_keys,
        _is_either_birth_date_missing,
        hint="If they are two people, each needs a date of birth.",
    )
    record_noun = "person"
    inactive_message = "This person's care has ended in Homeround. Importing doesn't restart it."

    def build_columns(self) -> ColumnSet:
        return build_service_user_column_set(self.today)

    def build_resolvers(self) -> dict[str, Resolver]:
        return {
            "full_name": join_name_parts,
            "address": _join_address_parts,
            "contacts": _collect_contacts,
            "resuscitation_status": _check_resuscitation_status,
        }

    async def load_records(
        self, context: RequestContext, list_cell_texts: CellTextLister
    ) -> list[Values]:
        records = await self.select_values(context, ServiceUser, "id")
        await add_former_values(context, ServiceUser, records, "full_name")
        return records

    def validate_request(self, request: CreateServiceUserRequest) -> None:
        try:
            validate_date_of_birth(request.date_of_birth, self.today)
        except InvalidFieldError:
            raise RowError("date_of_birth", "This date is in the future. Check the year.") from None
        try:
            validate_coordinates(request.lat, request.lng)
        except InvalidFieldError:
            raise RowError(
                "lng" if request.lng is None else "lat",
                "Give the real latitude and longitude of their home, or leave both empty.",
            ) from None

    async def create_records(
        self, context: RequestContext, requests: Sequence[CreateServiceUserRequest]
    ) -> None:
        await create_service_users(context, requests)
