from datetime import datetime
from types import SimpleNamespace

import pytest
from pydantic import TypeAdapter, ValidationError

from homeround.core.fields import Reason
from homeround.notes.schemas import NoteContent
from homeround.visits.checklist import build_checklist, filter_open_items
from homeround.visits.rules import (
    calculate_distance_m,
    classify_position,
    classify_time,
    get_check_in_window,
)
from tests.visits.support import load_shared_cases

FIELD_VALIDATORS = {
    "note_body": lambda text: NoteContent(body=text),
    "reason": TypeAdapter(Reason).validate_python,
}


@pytest.mark.parametrize("case", load_shared_cases("distance"))
def test_distance(case):
    start, end = case["from"], case["to"]

    assert (
        calculate_distance_m(start["lat"], start["lng"], end["lat"], end["lng"]) == case["expected"]
    )


@pytest.mark.parametrize("case", load_shared_cases("geofence"))
def test_geofence(case):
    result = classify_position(
        distance_m=case["distance_m"], accuracy_m=case["accuracy_m"], geofence_m=case["geofence_m"]
    )

    assert result == case["expected"]


@pytest.mark.parametrize("case", load_shared_cases("check-in-window"))
def test_check_in_window(case):
    start, end, instant = (
        datetime.fromisoformat(case[key]) for key in ("planned_start", "planned_end", "occurred_at")
    )

    window = get_check_in_window(start, end, is_manual=case["method"] == "manual")

    assert classify_time(instant, *window) == case["expected"]


@pytest.mark.parametrize("case", load_shared_cases("check-out-blockers"))
def test_check_out_blockers(case):
    tasks = [SimpleNamespace(**task) for task in case["tasks"]]
    doses = [SimpleNamespace(**dose, administration=dose["outcome"]) for dose in case["doses"]]

    blockers = filter_open_items(build_checklist(tasks, doses))

    assert [task.id for task in blockers.tasks] == case["expected"]["task_ids"]
    assert [dose.medication_id for dose in blockers.doses] == case["expected"]["medication_ids"]


@pytest.mark.parametrize("case", load_shared_cases("field-limits"))
def test_field_limits(case):
    try:
        FIELD_VALIDATORS[case["field"]](case["text"] * case["repeat_count"])
        is_valid = True
    except ValidationError:
        is_valid = False

    assert is_valid == case["is_valid"]
