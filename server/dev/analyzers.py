"""Pack analyzers that ignore the photos, for tests and demonstrations."""

from homeround.verifications.analyzer import (
    PackObservations,
    PocketBox,
    PocketMatch,
    PocketObservation,
    PocketState,
)
from homeround.verifications.enums import VerificationStatus

POCKET_BOX = PocketBox(center_x=0.5, center_y=0.5, width=0.2, height=0.15)
FULL_POCKET = PocketObservation(POCKET_BOX, PocketState.FULL, confidence=1)
EMPTY_POCKET = PocketObservation(POCKET_BOX, PocketState.EMPTY, confidence=1)


class FixedStatusAnalyzer:
    """Reports observations that give `status` for a dose of `expected_count` pockets."""

    def __init__(self, status: VerificationStatus, expected_count: int = 1) -> None:
        self._emptied_count = {
            VerificationStatus.VERIFIED: expected_count,
            VerificationStatus.MISMATCH: expected_count + 1,
            VerificationStatus.UNABLE: 0,
        }[status]

    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        return PackObservations((PocketMatch(FULL_POCKET, EMPTY_POCKET),) * self._emptied_count)


class OfflineAnalyzer:
    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        raise ConnectionError("The pack analyzer is offline")
