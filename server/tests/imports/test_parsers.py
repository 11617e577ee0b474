from datetime import date, time
from functools import partial

import pytest
from hypothesis import given
from hypothesis import strategies as st

from homeround.imports.errors import ParseError
from homeround.imports.parsers import dates
from homeround.imports.parsers.contacts import parse_contacts, parse_phone_number
from homeround.imports.parsers.numbers import (
    parse_coordinate,
    parse_duration,
    parse_hours_as_minutes,
    parse_integer,
    parse_minutes,
    parse_visit_duration,
)
from homeround.imports.parsers.prescriptions import StatedFrequency, parse_amount, parse_frequency
from homeround.imports.parsers.text import parse_name, parse_text_list
from homeround.imports.parsers.times import parse_time, parse_times
from homeround.imports.parsers.weekdays import parse_iso_weekdays, parse_weekdays

TODAY = date(2027, 1, 15)
parse_birth_date = partial(dates.parse_date_of_birth, today=TODAY)
parse_end_date = partial(dates.parse_end_date, today=TODAY)
SUSAN = {"name": "Susan Ellis", "relation": "daughter", "phone": "07700 900123"}

# Each case is a parser, its expected value and the texts that must give it.
ACCEPTED_CASES = [
    (parse_birth_date, date(1941, 3, 12), ["1941-03-12", "12/03/1941", "12.3.41", "12-Mar-41"]),
    (parse_birth_date, date(1941, 3, 12), ["12th March 1941", "March 12, 1941", "12MAR1941"]),
    (parse_birth_date, date(1941, 3, 12), ["Wednesday, 12 March 1941", "12/03/1941 00:00:00"]),
    (parse_birth_date, date(2005, 9, 1), ["1/9/05", "1st of Sept 2005", "2005/09/01"]),
    (parse_end_date, date(2028, 2, 1), ["01/02/28"]),
    (parse_end_date, None, ["Ongoing"]),
    (parse_time, time(8), ["08:00", "8:00", "8am", "8 A.M.", "08.00", "0800", "08:00:00"]),
    (parse_time, time(20, 30), ["8.30pm", "8:30:00 PM", "20:30pm", "2030 hrs"]),
    (parse_time, time(6, 30), ["6:30", "6:30:00", "6:30:00 AM", "6.30am", "06.30", "0630"]),
    (parse_time, time(10, 30), ["10:30", "10:30:00", "1030", "10.30am"]),
    (parse_time, time(12, 30), ["12.30"]),
    (parse_time, time(18, 30), ["18.30", "6.30pm"]),
    (parse_time, time(12), ["12pm", "noon", "12 noon"]),
    (parse_time, time(0), ["12am", "00:00", "midnight"]),
    (parse_times, [time(8), time(20)], ["8 am and 8 pm", "08.00/20.00", '["08:00", "20:00"]']),
    (parse_times, [time(8)], ["8:00", "8:00:00"]),
    (parse_times, [time(8), time(20)], ["8.00, 20.00", "8:00, 20:00", "8.00 and 8pm"]),
    (parse_times, [time(7), time(10), time(13)], ["7.00, 10.00, 13.00"]),
    (parse_times, [time(8), time(21)], ["8:00, 21:00"]),
    (parse_times, [time(8), time(22)], ["8.00, 22.00"]),
    (parse_times, [time(8), time(10)], ["08:00, 10:00"]),
    (parse_times, [time(8), time(10), time(14)], ["8am, 10:00, 2pm"]),
    (parse_times, [time(10), time(11, 30)], ["10:00, 11.30am"]),
    (parse_times, [time(22), time(2)], ["22:00; 02:00"]),
    (parse_weekdays, [1, 2, 3, 4, 5], ["Mon-Fri", "MONDAY to FRIDAY", "M-F", "Weekdays", "1-5"]),
    (parse_weekdays, [2, 3, 4], ["Tues, Weds & Thurs", "tue/wed/thu", "[2, 3, 4]"]),
    (parse_weekdays, [1, 3, 5], ["Mon-Wed-Fri", "every Mon. Wed. and Fri."]),
    (parse_weekdays, [1, 5, 6, 7], ["Fri \N{EN DASH} Mon", "Mondays, Fridays and weekends"]),
    (parse_weekdays, [1, 2, 3, 4, 5, 6, 7], ["Every day", "daily", "Sun-Sat"]),
    (parse_iso_weekdays, [7], ["7"]),
    (parse_visit_duration, 90, ["90", "90.0", "90 mins", "1.5 hours", "1h30", "1 hr 30 min"]),
    (parse_minutes, 1440, ["1,440", "1.44E+03", "24:00", "24 hours"]),
    (parse_hours_as_minutes, 270, ["4.5", "4,5", "4.5E+00", "04:30"]),
    (parse_coordinate, -1.693, ["-1.693", "-1,693", "\N{MINUS SIGN}1.693", "-1.693E+00"]),
    (parse_phone_number, "07700 900123", ["7700900123", "7700900123.0", "447700900123"]),
    (parse_phone_number, "07700 900123", ["+44 (0)7700 900123", "'07700900123", '="07700900123"']),
    (parse_phone_number, "+353 85 012 3456", ["00353850123456"]),
    (parse_phone_number, "07700 900123 after 6pm", ["07700 900123 after 6pm"]),
    (parse_contacts, [SUSAN], ["Susan Ellis (daughter) 07700900123"]),
    (parse_contacts, [SUSAN], ["Susan Ellis, daughter, 7700900123"]),
    (parse_text_list, ["Wash, dry", "Tea"], ["Wash, dry; Tea;", "- Wash, dry\n- Tea"]),
    (parse_amount, "1/2 tablet", ["1/2  tablet"]),
    (parse_frequency, StatedFrequency("daily", times_per_day=2), ["B.D.", "Twice a day"]),
    (parse_frequency, StatedFrequency("weekly", days_per_week=1), ["once weekly"]),
    (parse_frequency, StatedFrequency("interval", interval_days=14), ["Every 2 weeks"]),
    (parse_frequency, StatedFrequency("prn"), ["PRN", "As needed", "When required (PRN)"]),
]

# Each case is a parser, part of its expected reason (None for the column's hint) and the texts.
REJECTED_CASES = [
    (parse_birth_date, "month first", ["3/25/1941"]),
    (parse_birth_date, "1925 or 2025", ["12/03/25"]),
    (parse_birth_date, "a number, not a date", ["15047"]),
    (parse_birth_date, "in the calendar", ["31/02/1941", "00/01/1900"]),
    (parse_birth_date, None, ["March 1941", "12/03", "12031941"]),
    (
        parse_time,
        "morning or evening",
        ["8", "4.30", "1:00", "6.30", "630", "9.00", "10.30", "11.59"],
    ),
    (parse_time, "decimal", ["8.5", "0.333333", "0.25"]),
    (parse_time, None, ["24:00", "8:60", "14am", "lunch", "08:00-08:30"]),
    (parse_times, "morning or evening", ["8.00, 12.00, 6.00", "08:00, 08:00"]),
    (parse_times, "morning or evening", ["6.30", "8:00, 9:00", "8:00, 10:00", "9.00, 02:00"]),
    (parse_times, "has 6.30, which", ["6.30, 10pm", "6am, 6.30"]),
    (parse_times, "has 10:00, which", ["8am, 10:00", "10:00, 11pm", "10:00, 2am"]),
    (parse_times, "has 11:30, which", ["8am, 11:30"]),
    (parse_times, "has 6.00, which", ["8.00, 13.00, 6.00", "08.00, 6.00, 22.00"]),
    (parse_times, "has 4:30, which", ["4:30, 22:00"]),
    (parse_times, "has 9:00, which", ["8am, 9:00, 22:00"]),
    (parse_times, "out of order", ["08:00, 13:00, 10:00"]),
    (parse_weekdays, "Tuesday or Thursday", ["M, T, W"]),
    (parse_weekdays, "number of days", ["5"]),
    (parse_weekdays, None, ["0,1", "Every other Monday", "Daily except Sun", "Mon-"]),
    (parse_visit_duration, "minutes or hours", ["1", "0.5", "24"]),
    (parse_duration, "two ways", ["1.30 hours"]),
    (parse_integer, None, ["1.440", "2.5", "-1", "4 tablets"]),
    (parse_hours_as_minutes, None, ["4-6"]),
    (parse_coordinate, None, ["NaN", "inf", "(1.693)", "1.693W"]),
    (parse_phone_number, "shortened", ["4.47701E+11"]),
    (parse_phone_number, "full phone number", ["900123", "501234567"]),
    (parse_name, "letter was lost", ["?ukasz Nowak", "£ucja Nowak", "Si‰n Price", "SiÃ¢n Price"]),
    (parse_amount, "no unit", ["5", "0.5", "5E-01"]),
    (parse_amount, "is a date", ["01-Feb", "2027-02-01", "01/02/27"]),
    (parse_amount, "definite", ["TBC", "50 ?g"]),
    (
        parse_frequency,
        None,
        ["biweekly", "monthly", "every 4 hours", "daily PRN", "1-2 times a day"],
    ),
]


def expand_cases(cases):
    return [
        pytest.param(parse, text, expected, id=text)
        for parse, expected, texts in cases
        for text in texts
    ]


@pytest.mark.parametrize(("parse", "text", "expected"), expand_cases(ACCEPTED_CASES))
def test_unambiguous_text_is_parsed(parse, text, expected):
    assert parse(text) == expected


@pytest.mark.parametrize(("parse", "text", "expected_reason"), expand_cases(REJECTED_CASES))
def test_ambiguous_or_invalid_text_is_rejected_with_its_cause(parse, text, expected_reason):
    with pytest.raises(ParseError) as raised:
        parse(text)

    reason = raised.value.reason
    assert expected_reason in reason if expected_reason else reason is None


@given(st.dates(date(1900, 1, 1), TODAY), st.sampled_from(["%d/%m/%Y", "%d %B %Y", "%Y-%m-%d"]))
def test_any_formatted_date_is_parsed_back(value, date_format):
    assert parse_birth_date(value.strftime(date_format)) == value


@given(st.times(), st.sampled_from(["%H:%M", "%H%M", "%I:%M %p", "%I.%M%p"]))
def test_any_formatted_time_is_parsed_back(value, time_format):
    assert parse_time(value.strftime(time_format)) == time(value.hour, value.minute)
