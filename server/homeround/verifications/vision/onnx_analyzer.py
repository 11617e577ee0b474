"""The production `PackAnalyzer`. It runs in this process, so no photo leaves the server."""

import math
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
from homeround.verifications.vision.appearance import has_different_contents
from homeround.verifications.vision.layout_matching import find_alignments
from homeround.verifications.vision.network_inputs import RgbImage
from homeround.verifications.vision.peer_comparison import PocketPair, refine_probabilities
from homeround.verifications.vision.pocket_detection import DetectedPocket, PocketDetector

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"
# The prior of an empty pocket becoming full, relative to each of the other three transitions.
REFILL_PRIOR = 0.1
# As a fraction of the photo's size.
MAX_UNOPENED_PACK_SHIFT = 0.12


def decode_jpeg(jpeg: bytes) -> RgbImage:
    return np.asarray(Image.open(BytesIO(jpeg)).convert("RGB"))


def build_observation(pocket: DetectedPocket, full_probability: float) -> PocketObservation:
    state = PocketState.FULL if full_probability >= 0.5 else PocketState.EMPTY
    return PocketObservation(
        pocket.relative_box, state, max(full_probability, 1 - full_probability)
    )


def build_unmatched_observations(pockets: list[DetectedPocket]) -> tuple[PocketObservation, ...]:
    return tuple(build_observation(pocket, pocket.full_probability) for pocket in pockets)


def compute_refill_probability(before: DetectedPocket, after: DetectedPocket) -> float:
    return (1 - before.full_probability) * after.full_probability


def build_match(before: DetectedPocket, after: DetectedPocket) -> PocketMatch:
    """Condition each state on both photos: a pocket that is still full was also full before.

    The prior does not favour "unchanged" over "emptied", so it cannot hide a second emptied pocket.
    """
    excluded = compute_refill_probability(before, after) * (1 - REFILL_PRIOR)
    return PocketMatch(
        build_observation(before, before.full_probability / (1 - excluded)),
        build_observation(after, (after.full_probability - excluded) / (1 - excluded)),
    )


def count_refilled_pockets(pairs: list[PocketPair]) -> int:
    return sum(compute_refill_probability(*pair) > 0.5 for pair in pairs)


def compute_shift(before: DetectedPocket, after: DetectedPocket) -> float:
    old, new = before.relative_box, after.relative_box
    return math.hypot(new.center_x - old.center_x, new.center_y - old.center_y)


def is_identifiable(pairs: list[PocketPair]) -> bool:
    """Unopened packs of one product look the same, so only position links their two photos."""
    is_opened = any(before.full_probability < 0.5 for before, _ in pairs)
    return is_opened or max(compute_shift(*pair) for pair in pairs) <= MAX_UNOPENED_PACK_SHIFT


def pair_pockets(before: list[DetectedPocket], after: list[DetectedPocket]) -> list[PocketPair]:
    """Pair every pocket, or none if the photos do not show the same pockets."""
    alignments = find_alignments(
        np.array([pocket.box for pocket in before]), np.array([pocket.box for pocket in after])
    )
    if not alignments or has_different_contents(before, after):
        return []
    pairings = [
        [(before[source], after[target]) for source, target in enumerate(indices)]
        for indices in alignments
    ]
    # A symmetric pack may have been turned round. Every pairing without a refilled pocket gives
    # the same emptied count, so the choice among those affects only which pockets are marked.
    pairs = refine_probabilities(min(pairings, key=count_refilled_pockets))
    return pairs if is_identifiable(pairs) else []


class OnnxPackAnalyzer:
    def __init__(self, weights_directory: Path = WEIGHTS_DIRECTORY) -> None:
        self._weights_directory = weights_directory

    @cached_property
    def _detector(self) -> PocketDetector:
        # Loaded on first use, so that unreadable weights fail verifications and no other job.
        return PocketDetector(self._weights_directory)

    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        before = self._detector.detect_pockets(decode_jpeg(before_jpeg))
        after = self._detector.detect_pockets(decode_jpeg(after_jpeg))
        if pairs := pair_pockets(before, after):
            return PackObservations(tuple(build_match(*pair) for pair in pairs))
        return PackObservations(
            unmatched_before=build_unmatched_observations(before),
            unmatched_after=build_unmatched_observations(after),
        )
