"""Finds the pockets in one photo and classifies each of them on its own."""

from dataclasses import dataclass, replace

import numpy as np

from homeround.verifications.analyzer import PocketBox
from homeround.verifications.vision.candidate_detection import run_detector
from homeround.verifications.vision.glare import has_pocket_sized_glare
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
from homeround.verifications.vision.sheet_map import MIN_SHEET_PROBABILITY, SheetMap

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


@dataclass(frozen=True)
class DetectedPack:
    """`pockets` is empty if they would exceed `MAX_POCKET_COUNT`."""

    image: RgbImage
    sheet_map: SheetMap
    pockets: list[DetectedPocket]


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


def fill_grid_gaps(
    classifier: Network, image: RgbImage, pockets: list[DetectedPocket]
) -> list[DetectedPocket]:
    """Return `pockets` plus each vacant position of their grid that is not bare sheet."""
    for box in find_gap_boxes(np.array([pocket.box for pocket in pockets if pocket.is_certain])):
        gap = classify_box(classifier, image, box, centre_score=None)
        if gap.is_certain:
            pockets = [pocket for pocket in pockets if not contains_centre(box, pocket.box)] + [gap]
    return pockets


def limit_visibility(pocket: DetectedPocket, maximum: float) -> DetectedPocket:
    return replace(pocket, visibility=min(pocket.visibility, maximum))


def detect_pack(networks: Networks, image: RgbImage) -> DetectedPack:
    candidates, sheet_map = run_detector(networks.detector, image)
    # Anything off the sheet lies beside the pack, such as a coin or a loose tablet.
    candidates = [
        (box, score)
        for box, score in candidates
        if sheet_map.get_probability(box[:2]) >= MIN_SHEET_PROBABILITY
    ]
    if len(candidates) > MAX_POCKET_COUNT:
        return DetectedPack(image, sheet_map, [])
    detections = [classify_box(networks.classifier, image, *candidate) for candidate in candidates]
    pockets = [pocket for pocket in detections if pocket.score >= MIN_POCKET_SCORE]
    pockets = [
        limit_visibility(pocket, sheet_map.get_probability(pocket.box[:2]))
        for pocket in fill_grid_gaps(networks.classifier, image, pockets)
    ]
    boxes = np.array([pocket.box for pocket in pockets])
    if pockets and has_pocket_sized_glare(image, sheet_map, boxes):
        pockets = [limit_visibility(pocket, 0) for pocket in pockets]
    return DetectedPack(image, sheet_map, pockets)
