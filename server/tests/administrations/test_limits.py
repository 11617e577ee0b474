import json
from datetime import datetime
from pathlib import Path
from types import SimpleNamespace

import pytest

from homeround.administrations.limits import LimitViolation, find_limit_violations

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "dose-limits.json"


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_bytes()), ids=lambda case: case["name"])
def test_limits_match_the_cases_shared_with_the_app(case):
    givens = [
        SimpleNamespace(**given | {"occurred_at": datetime.fromisoformat(given["occurred_at"])})
        for given in case["givens"]
    ]

    violations = find_limit_violations(
        SimpleNamespace(**case["medication"]), givens, datetime.fromisoformat(case["occurred_at"])
    )

    assert violations == [
        LimitViolation(item["cause"], datetime.fromisoformat(item["next_allowed_at"]))
        for item in case["expected"]
    ]
