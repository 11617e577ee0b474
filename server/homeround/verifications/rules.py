"""Decides a verification from observations. Any doubt gives `unable`, never `verified`."""

from dataclasses import dataclass
from datetime import timedelta

from homeround.verifications.analyzer import PackObservations, PocketMatch, PocketState
from homeround.verifications.enums import UnableCause, VerificationStatus
from homeround.verifications.summaries import (
    UNABLE_SUMMARIES,
    describe_comparison,
    describe_emptied_pockets,
)

ANALYSIS_TIMEOUT = timedelta(seconds=30)
MIN_CONFIDENCE = 0.9
# A shallow dent can be misclassified as full, so a count below the dose needs stronger evidence.
MIN_SHORTFALL_CONFIDENCE = 0.95


@dataclass(frozen=True)
class RecordedDose:
    """`pocket_count` is the medication's `pockets_per_dose`, or a PRN entry's `unit_count`."""

    is_given: bool
    pocket_count: float | None


@dataclass(frozen=True)
class Decision:
    status: VerificationStatus
    summary: str
    unable_cause: UnableCause | None = None
    emptied_pockets: tuple[PocketMatch, ...] = ()


def build_unable_decision(cause: UnableCause) -> Decision:
    return Decision(VerificationStatus.UNABLE, UNABLE_SUMMARIES[cause], cause)


def is_emptied(match: PocketMatch) -> bool:
    return match.before.state is PocketState.FULL and match.after.state is PocketState.EMPTY


def is_refilled(match: PocketMatch) -> bool:
    return match.before.state is PocketState.EMPTY and match.after.state is PocketState.FULL


def find_unable_cause(observations: PackObservations, min_confidence: float) -> UnableCause | None:
    """Return why the emptied pockets cannot be counted, or None if they can."""
    matches = observations.matches
    if not matches and not observations.unmatched_before:
        return UnableCause.NO_PACK_BEFORE
    if not matches and not observations.unmatched_after:
        return UnableCause.NO_PACK_AFTER
    if observations.unmatched_before or observations.unmatched_after:
        return UnableCause.UNMATCHED_POCKETS
    if observations.is_partly_hidden:
        return UnableCause.PARTLY_HIDDEN
    if not all(match.before.confidence >= min_confidence for match in matches):
        return UnableCause.UNCLEAR_BEFORE
    if not all(match.after.confidence >= min_confidence for match in matches):
        return UnableCause.UNCLEAR_AFTER
    if any(is_refilled(match) for match in matches):
        return UnableCause.REFILLED_POCKETS
    return None


def decide_verification(observations: PackObservations, dose: RecordedDose) -> Decision:
    emptied = tuple(match for match in observations.matches if is_emptied(match))
    is_shortfall = dose.is_given and len(emptied) < (dose.pocket_count or 0)
    min_confidence = MIN_SHORTFALL_CONFIDENCE if is_shortfall else MIN_CONFIDENCE
    if cause := find_unable_cause(observations, min_confidence):
        return build_unable_decision(cause)
    if not dose.is_given or not dose.pocket_count or dose.pocket_count % 1:
        cause = UnableCause.NO_EXPECTED_COUNT if dose.is_given else UnableCause.NOT_GIVEN
        summary = f"{describe_emptied_pockets(len(emptied))} {UNABLE_SUMMARIES[cause]}"
        return Decision(VerificationStatus.UNABLE, summary, cause, emptied)
    is_expected = len(emptied) == dose.pocket_count
    return Decision(
        status=VerificationStatus.VERIFIED if is_expected else VerificationStatus.MISMATCH,
        summary=describe_comparison(len(emptied), int(dose.pocket_count)),
        emptied_pockets=emptied,
    )
