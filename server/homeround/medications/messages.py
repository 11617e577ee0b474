"""Describes medications in the words that users read in alerts and follow-ups."""

import calendar

from homeround.core.local_time import format_day
from homeround.medications.enums import Frequency, SupportLevel
from homeround.medications.schemas import MedicationResponse

SUPPORT_LEVEL_LABELS = {
    SupportLevel.ADMINISTER: "give it",
    SupportLevel.ASSIST: "help them take it",
    SupportLevel.PROMPT: "remind them",
    SupportLevel.SELF: "they take it themselves",
}


def format_medication_name(medication: MedicationResponse) -> str:
    return f"{medication.name} {medication.strength}" if medication.strength else medication.name


def describe_recurrence(medication: MedicationResponse) -> str:
    if medication.frequency == Frequency.PRN:
        return "when required"
    times = ", ".join(f"{dose_time:%H:%M}" for dose_time in medication.times)
    if medication.days_of_week:
        days = ", ".join(calendar.day_abbr[day - 1] for day in medication.days_of_week)
        return f"every {days} at {times}"
    if (medication.interval_days or 1) > 1:
        return f"every {medication.interval_days} days at {times}"
    return f"every day at {times}"


def describe_directions(medication: MedicationResponse) -> str:
    return f"{medication.dose}, {medication.route}, {describe_recurrence(medication)}"


def describe_changes(old: MedicationResponse, new: MedicationResponse) -> list[str]:
    """Return one sentence for each field that differs, with its old and new values."""
    old_values = _map_labelled_values(old)
    return [
        f"{label}: now {value or 'none'}, was {old_values[label] or 'none'}."
        for label, value in _map_labelled_values(new).items()
        if value != old_values[label]
    ]


def _map_labelled_values(medication: MedicationResponse) -> dict[str, object]:
    return {
        "Name": medication.name,
        "Strength": medication.strength,
        "Dose": medication.dose,
        "Form": medication.form,
        "Route": medication.route,
        "When": describe_recurrence(medication),
        "Last day": medication.end_date and format_day(medication.end_date),
        "Instructions": medication.instructions,
        "What it is for": medication.indication,
        "Support": SUPPORT_LEVEL_LABELS[medication.support_level],
        "Minutes between doses": medication.min_interval_minutes,
        "Most doses in 24 hours": medication.max_doses_24h,
        "Counted with": medication.ingredient_group,
        "Pockets per dose": medication.pockets_per_dose,
    }
