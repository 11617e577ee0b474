from datetime import date
from functools import partial

from homeround.exports.labels import SUPPORT_LEVEL_LABELS
from homeround.imports.columns import Column, ColumnSet
from homeround.imports.importers.common_columns import STATUS_COLUMN, build_weekday_columns
from homeround.imports.importers.references import build_service_user_columns
from homeround.imports.parsers.dates import parse_end_date, parse_recent_date
from homeround.imports.parsers.numbers import (
    parse_duration,
    parse_hours_as_minutes,
    parse_integer,
    parse_minutes,
)
from homeround.imports.parsers.prescriptions import parse_amount, parse_dose_times, parse_frequency
from homeround.imports.parsers.text import (
    create_choice_parser,
    parse_free_text,
    parse_name,
    parse_single_line,
)
from homeround.medications.enums import SupportLevel

SUPPORT_LEVEL_SYNONYMS = {
    SupportLevel.ADMINISTER: ["administered", "give"],
    SupportLevel.ASSIST: ["assisted", "help"],
    SupportLevel.PROMPT: ["prompted", "prompt only", "remind"],
    SupportLevel.SELF: ["self-administer", "self-medicates"],
}
SUPPORT_LEVEL_SPELLINGS = {
    level: [SUPPORT_LEVEL_LABELS[level], *synonyms]
    for level, synonyms in SUPPORT_LEVEL_SYNONYMS.items()
}

PRODUCT_COLUMNS = [
    Column(
        "name",
        "Medicine",
        parse_name,
        "Copy its name from the label.",
        aliases="medicine name|medication|medication name|drug|drug name",
    ),
    Column(
        "strength", "Strength", parse_amount, "Write it like 500 mg.", related_pattern="strength"
    ),
    Column("form", "Form", parse_single_line, "Write it like tablet or eye drops."),
    Column(
        "dose",
        "Dose",
        parse_amount,
        "Write the amount and its unit, like 2 tablets or 5 ml.",
        aliases="dosage",
        related_pattern=r"^dos(?:e|age)\b|\bunits?\b",
    ),
    Column("route", "Route", parse_single_line, "Write it like by mouth or left eye."),
]

RECURRENCE_COLUMNS = [
    Column(
        "frequency",
        "How often",
        parse_frequency,
        "Write Every day, Weekly, When required, or a gap like Every 3 days.",
        choices=["Every day", "Weekly", "Every few days", "When required"],
        related_pattern=r"frequen|\bprn\b|(?:when|as) (?:required|needed)",
    ),
    Column(
        "times",
        "Times",
        parse_dose_times,
        "Write each time, like 08:00, 20:00. Leave it empty for When required.",
        aliases="time|dose time|dose times|time due|times due|time of day|times of day",
        related_pattern=r"time|morning|breakfast|lunch|\btea\b|evening|night|\bbed|^[ap]m$",
    ),
    *build_weekday_columns(
        "Only for Weekly. Write it like Mon or Mon, Thu.",
        related_pattern=r"^(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?$",
    ),
    Column(
        "interval_days",
        "Every how many days",
        parse_integer,
        "Only for Every few days. Write 2 for every other day, counted from the start date.",
        aliases="days between doses|interval in days",
    ),
]

_build_interval_column = partial(Column, "min_interval_minutes", is_in_template=False)
LIMIT_COLUMNS = [
    Column(
        "min_interval_minutes",
        "Hours between doses",
        parse_hours_as_minutes,
        "Write it like 4. Workers are warned if a dose is too soon.",
        aliases="min interval (hours)|minimum interval (hours)|minimum hours between doses",
        related_pattern=r"interval|between|\bgap\b",
    ),
    _build_interval_column(
        "Minutes between doses",
        parse_minutes,
        "Write it like 240.",
        aliases="min_interval_minutes|minimum interval (minutes)|minimum interval (mins)",
    ),
    _build_interval_column(
        "Time between doses",
        parse_duration,
        "Write it like 4 hours.",
        aliases="minimum interval|min interval|minimum gap",
    ),
    Column(
        "max_doses_24h",
        "Most doses in 24 hours",
        parse_integer,
        "Write it like 4. Count doses, not tablets.",
        aliases="max doses|maximum doses|max doses in 24 hours|maximum doses in 24 hours"
        "|max doses in 24h|max doses per day|max daily doses",
        related_pattern=r"\bmax",
    ),
    Column(
        "ingredient_group",
        "Shared ingredient",
        parse_single_line,
        "Medicines with the same word here count towards each other's limits.",
    ),
    Column(
        "pockets_per_dose",
        "Pack pockets in one dose",
        parse_integer,
        "Write it like 1. Checking photos of a blister pack needs it.",
    ),
]

GUIDANCE_COLUMNS = [
    Column(
        "instructions",
        "Instructions",
        parse_free_text,
        "Copy them from the label, like Take with food.",
        aliases="directions|special instructions|notes",
        related_pattern="instruction|direction|warning|caution",
    ),
    Column(
        "indication",
        "What it is for",
        parse_single_line,
        "Write it like Pain. Workers need it for a medicine given when required.",
        aliases="reason|purpose|prescribed for|used for",
    ),
    Column(
        "support_level",
        "Support",
        create_choice_parser(SUPPORT_LEVEL_SPELLINGS),
        "Write Worker gives it, Worker helps, Worker reminds or Self-administered."
        " Empty means that the worker gives it.",
        aliases="level of support",
        choices=list(SUPPORT_LEVEL_LABELS.values()),
        related_pattern=r"support|\bself",
    ),
]


def build_medication_column_set(today: date) -> ColumnSet:
    return ColumnSet(
        *build_service_user_columns(today),
        *PRODUCT_COLUMNS,
        *RECURRENCE_COLUMNS,
        Column(
            "start_date",
            "Start date",
            partial(parse_recent_date, today=today),
            f"Write it like 15/01/{today.year}.",
            aliases="start|started|date started|first day|from",
        ),
        Column(
            "end_date",
            "End date",
            partial(parse_end_date, today=today),
            f"Write the last day, like 21/01/{today.year}, or leave it empty.",
            aliases="end|last day|until|finish date",
            related_pattern="stop|discontinu|ceased",
        ),
        *GUIDANCE_COLUMNS,
        *LIMIT_COLUMNS,
        STATUS_COLUMN,
    )
