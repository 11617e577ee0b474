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
from homeround.verifications.vision.hidden_pockets import is_partly_hidden
from homeround.verifications.vision.network_inputs import RgbImage
from homeround.verifications.vision.networks import Networks
from homeround.verifications.vision.pack_identity import is_same_pack
from homeround.verifications.vision.pocket_comparison import (
    PocketPair,
    find_pairings,
    refine_probabilities,
)
from homeround.verifications.vision.pocket_detection import (
    DetectedPack,
    DetectedPocket,
    detect_pack,
)

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def decode_jpeg(jpeg: bytes) -> RgbImage:
    return np.asarray(Image.open(BytesIO(jpeg)).convert("RGB"))


def build_observation(pocket: DetectedPocket) -> PocketObservation:
    """A pocket that is not visible is as likely full as empty, so its confidence is 0.5."""
    state = PocketState.FULL if pocket.is_full else PocketState.EMPTY
    confidence = 0.5 + abs(pocket.full_probability - 0.5) * pocket.visibility
    return PocketObservation(pocket.relative_box, state, confidence)


def build_certain_observations(pack: DetectedPack) -> tuple[PocketObservation, ...]:
    return tuple(build_observation(pocket) for pocket in pack.pockets if pocket.is_certain)


def count_refilled_pockets(pairs: list[PocketPair]) -> int:
    return sum(pair.after.is_full and not pair.before.is_full for pair in pairs)


def match_pockets(
    networks: Networks, before: DetectedPack, after: DetectedPack
) -> PackObservations:
    """Match every pocket, or none if the photos do not show the same pockets."""
    # A symmetric pack may have been rotated, so there can be several pairings.
    pairings = sorted(find_pairings(before.pockets, after.pockets), key=count_refilled_pockets)
    refined_pairings = (refine_probabilities(networks.comparator, pairing) for pairing in pairings)
    pairs = next(filter(is_same_pack, refined_pairings), None)
    if pairs is None:
        return PackObservations(
            unmatched_before=build_certain_observations(before),
            unmatched_after=build_certain_observations(after),
        )
    return PackObservations(
        matches=tuple(
            PocketMatch(build_observation(pair.before), build_observation(pair.after))
            for pair in pairs
        ),
        # One photo of the whole pack is enough, since the other has the same pockets.
        is_partly_hidden=is_partly_hidden(before) and is_partly_hidden(after),
    )


class OnnxPackAnalyzer:
    def __init__(self, weights_directory: Path = WEIGHTS_DIRECTORY) -> None:
        self._weights_directory = weights_directory

    @cached_property
    def _networks(self) -> Networks:
        # Loaded on first use, so that unreadable weights fail verifications and no other job.
        return Networks(self._weights_directory)

    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        before = detect_pack(self._networks, decode_jpeg(before_jpeg))
        after = detect_pack(self._networks, decode_jpeg(after_jpeg))
        return match_pockets(self._networks, before, after)
