"""Parsers of phone numbers and lists of contacts."""

import re

import phonenumbers
from phonenumbers import PhoneNumberFormat
from pydantic import TypeAdapter, ValidationError

from homeround.imports.errors import ParseError
from homeround.imports.parsers.text import parse_single_line, parse_text_list
from homeround.workers.fields import DEFAULT_PHONE_REGION, is_complete_phone_number

HOME_COUNTRY_CODE = phonenumbers.country_code_for_region(DEFAULT_PHONE_REGION)
UK_NATIONAL_NUMBER_LENGTH = 10

# Exports protect a leading zero with an apostrophe, or as the formula ="0770...".
PHONE_NUMBER = re.compile(r"""(?:'|=")?(?P<number>\(?\+?\d[\d ().-]*?)(?:\.0)?"?""")
EXPONENT_NOTATION = re.compile(r"\d[.,]?\d*e\+?\d+", re.IGNORECASE)
CONTACT = re.compile(
    r"(?P<name>[^,()\d+]+)"
    r"(?:\((?P<bracketed_relation>[^()\d]+)\)|,(?P<relation>[^,()\d+]+))?"
    r"[, :-]*(?P<phone>[(+\d].*)?"
)
JSON_CONTACTS = TypeAdapter(list[dict[str, str]])


def parse_phone_number(text: str) -> str:
    """Restore a lost zero or plus sign. A number with words beside it is kept as it is."""
    if EXPONENT_NOTATION.fullmatch(text):
        raise ParseError(
            "is a phone number that the spreadsheet has shortened."
            " Format the column as text and type it again."
        )
    match = PHONE_NUMBER.fullmatch(text)
    if match is None:
        return parse_single_line(text)

    if not is_complete_phone_number(match["number"]):
        raise ParseError("isn't a full phone number. Write it like 07700 900123.")
    number = phonenumbers.parse(match["number"], DEFAULT_PHONE_REGION)
    if number.country_code != HOME_COUNTRY_CODE:
        return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
    has_prefix = match["number"].lstrip("(").startswith(("0", "+"))
    if not has_prefix and len(str(number.national_number)) != UK_NATIONAL_NUMBER_LENGTH:
        raise ParseError("isn't a full phone number. Start it with 0, or with + if it is abroad.")
    return phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)


def parse_contacts(text: str) -> list[dict[str, str]]:
    """Read the API's JSON, or a list such as "Susan Ellis (daughter) 07700 900123; ..."."""
    if not text.startswith("["):
        return [_parse_contact(item) for item in parse_text_list(text)]
    try:
        return JSON_CONTACTS.validate_json(text)
    except ValidationError:
        raise ParseError from None


def _parse_contact(text: str) -> dict[str, str]:
    match = CONTACT.fullmatch(parse_single_line(text))
    if match is None:
        raise ParseError
    return {
        "name": match["name"].strip(" :-"),
        "relation": (match["bracketed_relation"] or match["relation"] or "").strip(" :-"),
        "phone": parse_phone_number(match["phone"] or ""),
    }
