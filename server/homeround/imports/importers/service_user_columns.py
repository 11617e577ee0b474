from datetime import date
from functools import partial

from homeround.imports.columns import Column, ColumnSet
from homeround.imports.importers.common_columns import (
    SERVICE_USER_ALIASES,
    STATUS_COLUMN,
    build_date_of_birth_column,
    build_name_part_columns,
)
from homeround.imports.parsers.contacts import parse_contacts, parse_phone_number
from homeround.imports.parsers.numbers import parse_coordinate
from homeround.imports.parsers.text import (
    parse_address,
    parse_free_text,
    parse_name,
    parse_single_line,
)

CONTACT_NUMBERS = (1, 2, 3)

_build_address_column = partial(
    Column, parse=parse_single_line, part_of="address", is_in_template=False
)
ADDRESS_PART_COLUMNS = [
    _build_address_column("address_2", "Address line 2"),
    _build_address_column("address_3", "Address line 3"),
    _build_address_column("town", "Town", aliases="city|town/city|post town"),
    _build_address_column("county", "County"),
    _build_address_column("postcode", "Postcode", aliases="postal code"),
]

CARE_COLUMNS = [
    Column(
        "allergies",
        "Allergies",
        parse_free_text,
        "If they have none, write No known allergies. Empty shows as “Allergies not recorded”.",
        aliases="allergy|known allergies",
        related_pattern="allerg|intoleran|sensitivit",
    ),
    Column(
        "care_needs",
        "Care needs",
        parse_free_text,
        "Say what a worker should know before a visit.",
        aliases="needs|support needs",
    ),
    Column(
        "access_notes",
        "Getting in",
        parse_free_text,
        "Give the key safe code, and anything about parking or pets.",
        aliases="access|access details|access instructions",
        related_pattern="key.?safe|door code",
    ),
    Column(
        "gp_practice",
        "GP practice",
        parse_single_line,
        "Give the name of the surgery.",
        aliases="gp|gp surgery|surgery|doctor",
    ),
    Column(
        "resuscitation_status",
        "Resuscitation status",
        parse_free_text,
        "If there is a DNACPR or ReSPECT form, say so in words, and where it is kept.",
        aliases="resuscitation|resus status",
        # Not aliases: "Yes" under these headings would read as "resuscitate".
        related_pattern=r"\bdna?(?:cp)?r\b|resus|respect",
    ),
]

COORDINATE_COLUMNS = [
    Column(
        "lat",
        "Latitude",
        parse_coordinate,
        "Write it like 53.905. Checking in by location needs it.",
    ),
    Column("lng", "Longitude", parse_coordinate, "Write it like -1.693.", aliases="lon|long"),
]


def _build_contact_columns(number: int) -> list[Column]:
    is_first = number == 1
    prefix = "Contact" if is_first else f"Contact {number}"
    roles = ["contact", "next of kin", "nok", "emergency contact"]
    prefixes = [f"{role} {number}" for role in roles] + (roles if is_first else [])

    def join_aliases(*suffixes: str) -> str:
        return "|".join(f"{prefix} {suffix}" for prefix in prefixes for suffix in suffixes)

    build_column = partial(Column, part_of="contacts", is_in_template=is_first)
    return [
        build_column(
            f"contact_{number}_name",
            f"{prefix} name",
            parse_name,
            "Name their next of kin. For another, add columns like “Contact 2 name”.",
            aliases=join_aliases("name") + ("|next of kin|nok" if is_first else ""),
        ),
        build_column(
            f"contact_{number}_relation",
            f"{prefix} relationship",
            parse_single_line,
            "Write it like Daughter or Neighbour.",
            aliases=join_aliases("relation", "relationship")
            + ("|relationship" if is_first else ""),
        ),
        build_column(
            f"contact_{number}_phone",
            f"{prefix} phone",
            parse_phone_number,
            "Write it like 07700 900123.",
            aliases=join_aliases("phone", "phone number", "number", "tel", "telephone", "mobile"),
        ),
    ]


def build_service_user_column_set(today: date) -> ColumnSet:
    return ColumnSet(
        Column(
            "full_name",
            "Full name",
            parse_name,
            "Write their first name and surname.",
            aliases=f"name|{SERVICE_USER_ALIASES}",
        ),
        *build_name_part_columns("full_name"),
        build_date_of_birth_column(today, "Write it like 12/03/1941 or 12 March 1941."),
        Column(
            "address",
            "Address",
            parse_address,
            "Write the whole address, with its postcode.",
            aliases="home address|full address|address 1|address line 1|street|street address",
        ),
        *ADDRESS_PART_COLUMNS,
        *CARE_COLUMNS,
        Column(
            "contacts",
            "Contacts",
            parse_contacts,
            "Write each like Susan Ellis (daughter) 07700 900123, with semicolons between them.",
            is_in_template=False,
        ),
        *(column for number in CONTACT_NUMBERS for column in _build_contact_columns(number)),
        *COORDINATE_COLUMNS,
        STATUS_COLUMN,
    )
