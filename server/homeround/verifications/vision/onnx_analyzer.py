"""The production `PackAnalyzer`. It runs in this process, so no photo leaves the server."""

from functools import cached_property
from io import BytesIO
from pathlib import Path

import numpy as np
from PIL import Image

from homeround.verifications.analyzer import (
    PackObservations,
    PocketBox,
    PocketMatch,
    PocketObservation,
    PocketState,
)
from homeround.verifications.rules import is_refilled
from homeround.verifications.vision.layout_matching import find_alignments
from homeround.verifications.vision.network_inputs import RgbImage
from homeround.verifications.vision.pocket_detection import DetectedPocket, PocketDetector

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def decode_jpeg(jpeg: bytes) -> RgbImage:
    return np.asarray(Image.open(BytesIO(jpeg)).convert("RGB"))


def build_observation(pocket: DetectedPocket, image: RgbImage) -> PocketObservation:
    return PocketObservation(
        box=PocketBox(*(pocket.box / np.tile(image.shape[1::-1], 2)).tolist()),
        state=PocketState.FULL if pocket.full_probability >= 0.5 else PocketState.EMPTY,
        confidence=max(pocket.full_probability, 1 - pocket.full_probability),
    )


class OnnxPackAnalyzer:
    def __init__(self, weights_directory: Path = WEIGHTS_DIRECTORY) -> None:
        self._weights_directory = weights_directory

    @cached_property
    def _detector(self) -> PocketDetector:
        # Loaded on first use, because an ONNX Runtime session does not survive a fork.
        return PocketDetector(self._weights_directory)

    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        before_image, after_image = decode_jpeg(before_jpeg), decode_jpeg(after_jpeg)
        before_pockets = self._detector.detect_pockets(before_image)
        after_pockets = self._detector.detect_pockets(after_image)
        before = tuple(build_observation(pocket, before_image) for pocket in before_pockets)
        after = tuple(build_observation(pocket, after_image) for pocket in after_pockets)
        alignments = find_alignments(
            np.array([pocket.box for pocket in before_pockets]),
            np.array([pocket.box for pocket in after_pockets]),
        )
        if not alignments:
            return PackObservations(unmatched_before=before, unmatched_after=after)
        candidates = [
            tuple(
                PocketMatch(before[source], after[target]) for source, target in enumerate(indices)
            )
            for indices in alignments
        ]
        # A symmetric pack may have been turned round. Every alignment without a refilled pocket
        # gives the same emptied count, so this choice affects only which pockets are marked.
        return PackObservations(min(candidates, key=lambda matches: any(map(is_refilled, matches))))
