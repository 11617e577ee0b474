"""Finds the pockets in one photo and classifies each of them on its own."""

from dataclasses import dataclass

import numpy as np

from homeround.verifications.analyzer import PocketBox
from homeround.verifications.vision.candidate_detection import find_candidates
from homeround.verifications.vision.clutter import find_clutter_indices
from homeround.verifications.vision.layout_gaps import find_gap_boxes
from homeround.verifications.vision.network_inputs import (
    CropClass,
    FloatArray,
    RgbImage,
    build_batch,
    build_views,
    compute_softmax,
    crop_pocket,
)
from homeround.verifications.vision.networks import Network, Networks

MIN_POCKET_SCORE = 0.25
CERTAIN_POCKET_SCORE = 0.6
MAX_POCKET_COUNT = 64


@dataclass(frozen=True)
class DetectedPocket:
    """`box` is centre x, centre y, width and height, in pixels.

    `score` is the probability that a pocket is there, and `visibility` that its crop shows it.
    `embeddings` and `descriptors` have one row for each view from `build_views`.
    """

    box: FloatArray
    relative_box: PocketBox
    score: float
    visibility: float
    crop: RgbImage
    full_probability: float
    embeddings: FloatArray
    descriptors: FloatArray

    @property
    def is_certain(self) -> bool:
        return self.score >= CERTAIN_POCKET_SCORE

    @property
    def is_full(self) -> bool:
        return self.full_probability >= 0.5


def classify_box(
    classifier: Network, image: RgbImage, box: FloatArray, centre_score: float | None
) -> DetectedPocket:
    """`centre_score` is None for a gap in the grid, where a finger may be covering a pocket."""
    crop = crop_pocket(image, box)
    logits, embeddings, descriptors = classifier.compute_outputs(build_batch(build_views(crop)))
    probabilities = compute_softmax(logits.mean(axis=0))
    visibility = probabilities[CropClass.FULL] + probabilities[CropClass.EMPTY]
    if centre_score is None:
        score = 1 - probabilities[CropClass.BACKGROUND]
    else:
        score = centre_score * visibility
    return DetectedPocket(
        box=box,
        relative_box=PocketBox(*(box / np.tile(image.shape[1::-1], 2)).tolist()),
        score=score,
        visibility=visibility,
        crop=crop,
        full_probability=probabilities[CropClass.FULL] / visibility,
        embeddings=embeddings,
        descriptors=descriptors,
    )


def contains_centre(outer_box: FloatArray, inner_box: FloatArray) -> bool:
    return bool((np.abs(inner_box[:2] - outer_box[:2]) <= outer_box[2:] / 2).all())


def detect_pockets(networks: Networks, image: RgbImage) -> list[DetectedPocket]:
    """Return the pockets, highest `score` first, or none if they exceed `MAX_POCKET_COUNT`."""
    candidates = find_candidates(networks.detector, image)
    if len(candidates) > MAX_POCKET_COUNT:
        return []
    detections = [classify_box(networks.classifier, image, *candidate) for candidate in candidates]
    pockets = [pocket for pocket in detections if pocket.score >= MIN_POCKET_SCORE]
    clutter_indices = find_clutter_indices(image, [pocket.box for pocket in pockets])
    pockets = [pocket for index, pocket in enumerate(pockets) if index not in clutter_indices]
    certain_boxes = np.array([pocket.box for pocket in pockets if pocket.is_certain])
    for box in find_gap_boxes(certain_boxes):
        gap = classify_box(networks.classifier, image, box, centre_score=None)
        if gap.is_certain:
            pockets = [pocket for pocket in pockets if not contains_centre(box, pocket.box)] + [gap]
    return sorted(pockets, key=lambda pocket: pocket.score, reverse=True)
