"""The production `PackAnalyzer`. It runs in this process, so no photo leaves the server."""

from functools import cached_property
from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image

from homeround.verifications.analyzer import (
    PackObservations,
    PocketMatch,
    PocketObservation,
    PocketState,
)
from homeround.verifications.vision.network_inputs import RgbImage
from homeround.verifications.vision.networks import Network, Networks
from homeround.verifications.vision.pack_identity import is_same_pack
from homeround.verifications.vision.pocket_comparison import (
    PocketPair,
    find_pairings,
    refine_probabilities,
)
from homeround.verifications.vision.pocket_detection import DetectedPocket, detect_pockets

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def decode_jpeg(jpeg: bytes) -> RgbImage:
    return np.asarray(Image.open(BytesIO(jpeg)).convert("RGB"))


def build_observation(pocket: DetectedPocket) -> PocketObservation:
    """A pocket that is not visible is as likely full as empty, so its confidence is 0.5."""
    state = PocketState.FULL if pocket.is_full else PocketState.EMPTY
    confidence = 0.5 + abs(pocket.full_probability - 0.5) * pocket.visibility
    return PocketObservation(pocket.relative_box, state, confidence)


def count_refilled_pockets(pairs: list[PocketPair]) -> int:
    return sum(pair.after.is_full and not pair.before.is_full for pair in pairs)


def match_pockets(
    comparator: Network, before: list[DetectedPocket], after: list[DetectedPocket]
) -> PackObservations:
    """Match every pocket, or none if the photos do not show the same pockets."""
    # A symmetric pack may have been rotated, so there can be several pairings.
    pairings = sorted(find_pairings(before, after), key=count_refilled_pockets)
    refined_pairings = (refine_probabilities(comparator, pairing) for pairing in pairings)
    pairs = next(filter(is_same_pack, refined_pairings), None)
    if pairs is None:
        return PackObservations(
            unmatched_before=tuple(build_observation(item) for item in before if item.is_certain),
            unmatched_after=tuple(build_observation(item) for item in after if item.is_certain),
        )
    return PackObservations(
        tuple(
            PocketMatch(build_observation(pair.before), build_observation(pair.after))
            for pair in pairs
        )
    )


class OnnxPackAnalyzer:
    def __init__(self, weights_directory: Path = WEIGHTS_DIRECTORY) -> None:
        self._weights_directory = weights_directory

    @cached_property
    def _networks(self) -> Networks:
        # Loaded on first use, so that unreadable weights fail verifications and no other job.
        return Networks(self._weights_directory)

    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        before = detect_pockets(self._networks, decode_jpeg(before_jpeg))
        after = detect_pockets(self._networks, decode_jpeg(after_jpeg))
        return match_pockets(self._networks.comparator, before, after)
