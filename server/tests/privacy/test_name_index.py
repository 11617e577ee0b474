from uuid import uuid4

import pytest

from homeround.privacy.name_index import NameIndex

KEPT_ID = uuid4()
OTHER_NAMES = ["Mary Ann Lee", "Ann Lee Smith", "Zoë O'Brien", "May"]
NAMES = NameIndex([(KEPT_ID, "Ann Lee"), *((uuid4(), name) for name in OTHER_NAMES)])


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ann Lee met Mary Ann Lee.", "Ann Lee met [another person]."),
        ("Ann Lee Smith met Ann Lee", "[another person] met Ann Lee"),
        ("ZOE O\u2019BRIEN's cat", "[another person]'s cat"),
        ("Zoe\u0308 O'Brien, Zoë O'Brien", "[another person], [another person]"),
        ("She may go in May.", "She may go in May."),
        ("Rosemary Ann Leeds", "Rosemary Ann Leeds"),
    ],
)
def test_redaction(text, expected):
    assert NAMES.redact_names(text, kept_id=KEPT_ID) == expected


@pytest.mark.parametrize(("text", "expected"), [("Ring ann lee", True), ("Mary Ann Lee", False)])
def test_name_within_a_longer_name_is_no_match(text, expected):
    assert NAMES.is_named(KEPT_ID, text) is expected
