"""Parsers of names, free text, lists and fixed choices."""

import re
from collections.abc import Callable, Iterable, Mapping
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from homeround.imports.errors import ParseError
from homeround.service_users.rules import normalise_search_text

ValueT = TypeVar("ValueT")

LETTER = re.compile(r"[^\W\d_]")
LOST_LETTER_SYMBOL = re.compile("[?£¢¥©¯¹³¿ƒ‰\N{SINGLE LOW-9 QUOTATION MARK}]")
NON_ALPHANUMERIC = re.compile(r"[\W_]+")
LIST_SEPARATOR = re.compile(r"[\n;|]")
LIST_BULLET = re.compile(r"^[-*•]\s+")
JSON_LIST = TypeAdapter(list[str])


def normalise_key(text: str) -> str:
    """Keep only letters and digits, without case or accents."""
    folded_text = text.lower() if text.isascii() else normalise_search_text(text)
    return NON_ALPHANUMERIC.sub("", folded_text)


def normalise_name(full_name: str) -> str:
    """Like `normalise_key`, but "Ellis, Margaret" equals "Margaret Ellis"."""
    surname, _, first_name = full_name.partition(",")
    return normalise_key(first_name + surname)


def parse_free_text(text: str) -> str:
    return text


def parse_single_line(text: str) -> str:
    return " ".join(text.split())


def parse_address(text: str) -> str:
    if not LETTER.search(text):
        raise ParseError("isn't an address.")
    lines = (parse_single_line(line).rstrip(",") for line in text.splitlines())
    return ", ".join(line for line in lines if line)


def parse_name(text: str) -> str:
    if symbol := LOST_LETTER_SYMBOL.search(text):
        raise ParseError(
            f"has “{symbol[0]}”, which can mean that a letter was lost when the file was saved."
            " Correct it, and save as an Excel workbook or CSV UTF-8."
        )
    if not LETTER.search(text):
        raise ParseError("isn't a name.")
    return parse_single_line(text)


def parse_text_list(text: str) -> list[str]:
    """Split at semicolons and line breaks. A comma is part of its item."""
    if text.startswith('["') or text == "[]":
        try:
            return JSON_LIST.validate_json(text)
        except ValidationError:
            raise ParseError from None
    items = (LIST_BULLET.sub("", item.strip()) for item in LIST_SEPARATOR.split(text))
    return [item for item in items if item]


def create_choice_parser(spellings: Mapping[ValueT, Iterable[str]]) -> Callable[[str], ValueT]:
    values_by_key = {
        normalise_key(spelling): value
        for value, value_spellings in spellings.items()
        for spelling in (str(value), *value_spellings)
    }

    def parse_choice(text: str) -> ValueT:
        key = normalise_key(text)
        if key not in values_by_key or "?" in text:
            raise ParseError
        return values_by_key[key]

    return parse_choice


parse_boolean = create_choice_parser({True: ["yes", "y", "1"], False: ["no", "n", "0"]})
