"""Variants of a valid request that differ from it in one value."""

import base64
import json
from copy import deepcopy
from math import inf, nan
from random import Random
from uuid import UUID

from tests.contract.examples import build_example
from tests.contract.operations import DOCUMENT

OMITTED = object()
UNKNOWN_ID = str(UUID(int=1))
UNSTORABLE_TEXTS = ["text\x00with NUL", "text\ud800with a lone surrogate"]
WRONG_TYPES = [True, 1.5, nan, "text", [], [[]], {}, {"\ud800": "\x00"}]
EXTREME_NUMBERS = [-1, 0, 2**31, 2**63, 10**400, nan]
VALUES_BY_FORMAT = {
    "string": [*UNSTORABLE_TEXTS, "", "x" * 3000, "%_\\'\"<b>&{0}\r\n\x1b\u202e\U0001f48a"],
    "enum": ["UNKNOWN", "\ud800"],
    "uuid": [UNKNOWN_ID, "\ud800"],
    "integer": EXTREME_NUMBERS,
    "number": [*EXTREME_NUMBERS, inf, 1e308, -1e308, 5e-324, "NaN"],
    "date": ["0001-01-01", "1900-01-01", "2199-12-31", "9999-12-31"],
    "time": ["00:00", "23:59", "24:00", "08:00:30", "08:00+01:00"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1900-01-01T00:00:00+23:59",
        "2199-12-31T23:59:59-23:59",
        "9999-12-31T23:59:59-23:59",
        "2027-01-15T09:00:00",
        1e18,
    ],
}
SORT_KEYS = [
    2**63,
    ["0001-01-01T00:00:00+23:59", UNKNOWN_ID],
    [True, "9999-12-31T23:59:59-23:59", UNKNOWN_ID],
    ["2027-01-15T09:00:00Z", 2**63],
    *([text, UNKNOWN_ID] for text in UNSTORABLE_TEXTS),
]
# Strings whose format the OpenAPI file does not state.
VALUES_BY_NAME = {
    "cursor": [base64.urlsafe_b64encode(json.dumps(key).encode()).decode() for key in SORT_KEYS],
    "month": ["0000-01", "1900-01", "2199-12", "2027-13", "2027-01\n"],
    "X-Device-Time": VALUES_BY_FORMAT["date-time"],
}
COMMON_HEADERS = [
    ("Authorization", "Bearer \xe9.\xe9.\xe9"),
    ("Content-Type", "text/plain"),
    ("Content-Type", "multipart/form-data"),
    ("Content-Type", "multipart/form-data; boundary=x; charset=unknown"),
    ("Cookie", 'homeround_refresh_token="\\000\xe9'),
    ("Host", "["),
]
RAW_BODIES = [b"", b"{", b"null", b"[]", b'{"a": "\xff"}', b"[" * 100_000, b"9" * 5000]


def replace_value(request, location, value):
    """Return a copy of `request` with `value` at `location`, a sequence of keys and indexes."""
    parent = request = deepcopy(request)
    for key in location[:-1]:
        parent = parent[key]
    if value is OMITTED:
        del parent[location[-1]]
    else:
        parent[location[-1]] = value
    return request


def generate_mutations(operation, scenario):
    """Yield a description and a request. The operation's id seeds the choice of values."""
    example = build_example(operation, scenario)
    generator = _ValueGenerator(Random(operation.id), list(vars(scenario.ids).values()))
    mutations = [(("header", name), value) for name, value in _list_headers(operation)]
    for parameter in operation.parameters:
        location = (parameter["in"], parameter["name"])
        valid_value = example[parameter["in"]].get(parameter["name"])
        mutations += generator.generate_values(location, parameter["schema"], valid_value)
    for media_type in operation.definition.get("requestBody", {}).get("content", {}).values():
        key = "json" if "json" in example else "form"
        mutations += generator.generate_child_values((key,), media_type["schema"], example[key])
        for content in RAW_BODIES:
            request = replace_value(example, [key], OMITTED) | {"content": content}
            yield f"body={content!a:.40}", request
    for location, value in mutations:
        # Without one of its segments, a path belongs to another operation.
        if location[0] != "path" or value not in (OMITTED, ""):
            yield f"{location}={value!a:.60}", replace_value(example, location, value)


def _list_headers(operation):
    """Skip the headers that `operation` does not read."""
    names = {"Authorization"}
    if "requestBody" in operation.definition:
        names.add("Content-Type")
    if operation.definition["tags"][0] in ("auth", "workers"):
        names |= {"Cookie", "Host"}
    return [(name, value) for name, value in COMMON_HEADERS if name in names]


def _resolve_schema(schema):
    """Follow references, and take the first alternative of a union: the last is null."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return _resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


class _ValueGenerator:
    def __init__(self, random, row_ids):
        self._random = random
        self._row_ids = row_ids

    def generate_values(self, location, schema, valid_value):
        for value in self._list_values(location[-1], _resolve_schema(schema), valid_value):
            yield location, value
        if valid_value is not None:
            yield location, OMITTED
            yield from self.generate_child_values(location, schema, valid_value)

    def generate_child_values(self, location, schema, valid_value):
        schema = _resolve_schema(schema)
        if isinstance(valid_value, list):
            yield from self.generate_values((*location, 0), schema["items"], valid_value[0])
        elif isinstance(valid_value, dict):
            properties = schema.get("properties") or {
                key: {"type": "string"} for key in valid_value
            }
            for name, child in properties.items():
                yield from self.generate_values((*location, name), child, valid_value.get(name))

    def _list_values(self, name, schema, valid_value):
        value_format = "enum" if "enum" in schema else schema.get("format", schema["type"])
        values = [
            None,
            self._random.choice(WRONG_TYPES),
            *VALUES_BY_FORMAT.get(value_format, []),
            *VALUES_BY_NAME.get(name, []),
            *(int(schema[limit]) for limit in ("minimum", "maximum") if limit in schema),
        ]
        if value_format == "uuid":
            values.append(self._random.choice(self._row_ids))
        if isinstance(valid_value, list):
            values += [valid_value * 2, valid_value * 2000]
        if isinstance(valid_value, bytes):
            values += [b"", b"PK\x03\x04", valid_value[:-20], self._random.randbytes(500)]
        return values
