from datetime import date
from functools import partial

from homeround.imports.columns import Column, ColumnSet
from homeround.imports.importers.common_columns import STATUS_COLUMN, build_weekday_columns
from homeround.imports.importers.references import build_service_user_columns
from homeround.imports.parsers.numbers import (
    parse_hours_as_minutes,
    parse_minutes,
    parse_visit_duration,
)
from homeround.imports.parsers.text import (
    normalise_key,
    parse_boolean,
    parse_free_text,
    parse_single_line,
    parse_text_list,
)
from homeround.imports.parsers.times import parse_time

UNASSIGNED_KEYS = {"unassigned", "unallocated", "none", "nobody", "tbc", "tba"}
TIME_HINT = "Write it like 08:00 or 8am."
DURATION_HINT = "Write it like 30 minutes or 1 hour."
DATE_HEADING_PATTERN = (
    r"(?<![a-z])(?:start|begin|commenc|end|finish|ceas|cancel|suspend|expir|until|effective)"
    r"|(?<![a-z])stop(?!.?(?:num|no\b|order|#))"
    r"|discharged|terminated|date.?of.?(?:discharge|termination)"
    r"|(?:from|visit|call|discharge|termination).?date|(?:start|end)date|^dates?$"
    r"|(?:date|valid|active).?(?:from|to)|(?<![a-z])(?<!up.)to.?date"
    r"|(?:first|last|final).?(?:day|date|visit|call)"
)
DATE_HEADING_MESSAGE = (
    "An imported schedule starts today and repeats until you stop it, so it can't follow this"
    " column. Delete the rows that aren't running now, then delete the column."
)


def _parse_worker_reference(text: str) -> str | None:
    return None if normalise_key(text) in UNASSIGNED_KEYS else parse_single_line(text)


_build_duration_column = partial(Column, "duration_min", hint=DURATION_HINT, is_in_template=False)
DURATION_COLUMNS = [
    Column(
        "duration_min",
        "Length in minutes",
        parse_minutes,
        "Write it like 30. An “End time” column will do instead.",
        aliases="minutes|mins|duration (mins)|duration (minutes)|duration in minutes"
        "|length (min)|length (mins)|length (minutes)",
        related_pattern="duration|length",
    ),
    _build_duration_column(
        "Duration", parse_visit_duration, aliases="length|visit length|call length|visit duration"
    ),
    _build_duration_column(
        "Hours", parse_hours_as_minutes, aliases="duration (hours)|duration (hrs)|length (hours)"
    ),
    Column(
        "end_time",
        "End time",
        parse_time,
        TIME_HINT,
        aliases="end|finish|finish time|to",
        part_of="duration_min",
        is_in_template=False,
    ),
]

_build_worker_column = partial(Column, parse=_parse_worker_reference, part_of="default_worker_id")
WORKER_COLUMNS = [
    _build_worker_column(
        "worker",
        "Usual worker",
        hint="Write their full name or email address. For a double-up, give each worker a row.",
        aliases="default worker|worker name|care worker|carer|carer name|usual carer"
        "|regular carer|staff|staff member|assigned to",
        related_pattern=r"(?:worker|carer)s\b|(?:worker|carer).?\d|(?:second|2nd) |double",
    ),
    _build_worker_column(
        "worker_email",
        "Worker email",
        aliases="default worker email|carer email|care worker email|staff email",
        is_in_template=False,
    ),
    _build_worker_column("default_worker_id", "Worker ID", is_in_template=False),
]


def build_schedule_column_set(today: date) -> ColumnSet:
    return ColumnSet(
        *build_service_user_columns(today, extra_aliases="name"),
        Column(
            "description",
            "Visit name",
            parse_single_line,
            "Write it like Morning call.",
            aliases="visit|visit type|call|call name|call type|schedule|schedule name",
        ),
        *build_weekday_columns(
            "Write it like Every day, Mon-Fri or Mon, Wed, Fri.",
            related_pattern="week|frequen|repeat|recur|how often",
        ),
        Column(
            "start_time",
            "Start time",
            parse_time,
            TIME_HINT,
            aliases="start|time|visit time|call time|from",
        ),
        *DURATION_COLUMNS,
        *WORKER_COLUMNS,
        Column(
            "task_titles",
            "Tasks",
            parse_text_list,
            "Put semicolons between them, like Help to wash; Make breakfast.",
            aliases="task|task list|care tasks|duties",
            related_pattern="task",
        ),
        Column(
            "notes",
            "Notes",
            parse_free_text,
            "The worker sees these on each visit.",
            aliases="note|visit notes|notes for the worker|instructions",
        ),
        Column(
            "is_primary_medication_visit",
            "Gives the medicines",
            parse_boolean,
            "Write Yes or No. On a double-up, Yes marks the worker who gives the medicines.",
            choices=["Yes", "No"],
        ),
        STATUS_COLUMN,
        rejected_headings={DATE_HEADING_PATTERN: DATE_HEADING_MESSAGE},
    )
