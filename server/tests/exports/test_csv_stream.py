import csv
from datetime import UTC, datetime
from io import StringIO
from zoneinfo import ZoneInfo

import pytest

from homeround.exports.csv_stream import encode_csv_rows


def encode_and_parse(value):
    text = encode_csv_rows([[value]], ZoneInfo("Europe/London")).decode()
    [[cell]] = csv.reader(StringIO(text, newline=""))
    return cell


@pytest.mark.parametrize(
    "text", ["=1+1", "+44 113", "-unwell", "@SUM(A1)", "\t=1", "\r=1", " =1", "\uff1d1+1"]
)
def test_text_that_starts_like_a_formula_stays_text(text):
    assert encode_and_parse(text) == f"'{text}"


@pytest.mark.parametrize("text", ['Said "no", twice', "Line one\n=two", "Smith-Jones", "Ελένη"])
def test_other_text_is_unchanged(text):
    assert encode_and_parse(text) == text


def test_negative_number_stays_a_number():
    assert encode_and_parse(-5) == "-5"


def test_instant_is_written_in_local_time():
    assert encode_and_parse(datetime(2027, 6, 30, 23, 30, tzinfo=UTC)) == "2027-07-01 00:30:00"


@pytest.mark.parametrize(
    ("utc_hour", "expected"), [(0, "01:30:00 BST"), (1, "01:30:00 GMT"), (2, "02:30:00")]
)
def test_only_a_repeated_clock_time_states_its_zone(utc_hour, expected):
    instant = datetime(2027, 10, 31, utc_hour, 30, tzinfo=UTC)
    assert encode_and_parse(instant) == f"2027-10-31 {expected}"
