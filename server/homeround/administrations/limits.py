"""Interval and daily limit checks. The device repeats them: see test-cases/dose-limits.json."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol
from uuid import UUID

from homeround.administrations.enums import FlagCause

DAILY_LIMIT_WINDOW = timedelta(hours=24)


class MedicationIdentity(Protocol):
    lineage_id: UUID
    ingredient_group: str | None


class LimitedMedication(MedicationIdentity, Protocol):
    min_interval_minutes: int | None
    max_doses_24h: int | None


class TimedGiven(MedicationIdentity, Protocol):
    occurred_at: datetime


@dataclass(frozen=True)
class LimitViolation:
    cause: FlagCause
    next_allowed_at: datetime


def shares_limits(first: MedicationIdentity, second: MedicationIdentity) -> bool:
    """Return whether both belong to one replacement chain or one ingredient group."""
    return first.lineage_id == second.lineage_id or (
        first.ingredient_group is not None and first.ingredient_group == second.ingredient_group
    )


def find_limit_violations(
    medication: LimitedMedication, givens: Iterable[TimedGiven], occurred_at: datetime
) -> list[LimitViolation]:
    """Return the limits that a Given at `occurred_at` violates.

    Later `givens` count too, because devices upload out of order.
    """
    given_times = sorted(given.occurred_at for given in givens if shares_limits(medication, given))
    violations = (
        _check_interval(medication.min_interval_minutes, given_times, occurred_at),
        _check_daily_limit(medication.max_doses_24h, given_times, occurred_at),
    )
    return [violation for violation in violations if violation is not None]


def _check_interval(
    min_interval_minutes: int | None, given_times: Sequence[datetime], occurred_at: datetime
) -> LimitViolation | None:
    if min_interval_minutes is None:
        return None
    interval = timedelta(minutes=min_interval_minutes)
    conflicts = [given_at for given_at in given_times if abs(occurred_at - given_at) < interval]
    if not conflicts:
        return None
    return LimitViolation(FlagCause.INTERVAL_VIOLATION, conflicts[-1] + interval)


def _check_daily_limit(
    max_doses: int | None, given_times: Sequence[datetime], occurred_at: datetime
) -> LimitViolation | None:
    if max_doses is None:
        return None
    # Each pair is the first and last of `max_doses` consecutive Givens.
    full_window_starts = [
        first
        for first, last in zip(given_times, given_times[max_doses - 1 :], strict=False)
        if max(last, occurred_at) - min(first, occurred_at) < DAILY_LIMIT_WINDOW
    ]
    if not full_window_starts:
        return None
    next_allowed_at = full_window_starts[-1] + DAILY_LIMIT_WINDOW
    return LimitViolation(FlagCause.DAILY_LIMIT_VIOLATION, next_allowed_at)
