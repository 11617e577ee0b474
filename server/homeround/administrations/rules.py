"""How the rows recorded for one dose combine into what is shown."""

from collections.abc import Iterable, Sequence
from datetime import timedelta

from homeround.administrations.enums import Outcome
from homeround.administrations.schemas import AdministrationResponse

AUTHOR_CORRECTION_PERIOD = timedelta(hours=24)


def list_effective_administrations(
    administrations: Iterable[AdministrationResponse],
) -> list[AdministrationResponse]:
    return [row for row in administrations if not row.is_superseded and not row.is_voided]


def select_displayed_administration(
    effective: Sequence[AdministrationResponse],
) -> AdministrationResponse | None:
    """Return the latest Given, or else the latest outcome. `effective` is oldest first."""
    candidates = [row for row in effective if row.outcome == Outcome.GIVEN] or effective
    return candidates[-1] if candidates else None


def has_conflict(effective: Sequence[AdministrationResponse]) -> bool:
    """Return whether any record follows a Given. `effective` is oldest first."""
    return any(row.outcome == Outcome.GIVEN for row in effective[:-1])
