"""Crops of a pack's pockets in two photos, misaligned as much as the detector's boxes are."""

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from homeround.verifications.vision.network_inputs import (
    CROP_SIZE,
    CropClass,
    FloatArray,
    RgbImage,
    build_batch,
)
from training.examples import SEGMENTATION_SIZE, Example
from training.learning.colour_jitter import jitter_colours, jitter_exposure
from training.learning.occlusion import cover_with_finger

PAIR_COUNT = 10
BACKGROUND_COUNT = 6
FINGER_COUNT = 2


def build_rotation(angle: float) -> FloatArray:
    return np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])


def sample_orientation(rng: Generator) -> FloatArray:
    """Return a 2 x 2 matrix that mirrors, rotates and scales."""
    angle = rng.integers(4) * np.pi / 2 + rng.normal(0, 0.04)
    scale = np.exp(rng.normal(0, 0.07) + rng.normal(0, 0.04, 2)) * [1, rng.choice([-1, 1])]
    return build_rotation(angle) * scale


def warp_crop(padded: RgbImage, matrix: FloatArray, offset: FloatArray, size: int) -> RgbImage:
    """Transform `padded` about its centre and cut out `size` pixels; `offset` is in crop widths."""
    translation = (len(padded) - 1) / 2 + offset * size - matrix.sum(axis=1) * (size - 1) / 2
    return cv2.warpAffine(
        padded,
        np.column_stack([matrix, translation]),
        (size, size),
        flags=cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP,
        borderMode=cv2.BORDER_REPLICATE,
    )


def jitter_pair(rng: Generator, example: Example) -> tuple[RgbImage, list[RgbImage]]:
    crops, masks, orientation = [], [], sample_orientation(rng)
    for photo_crops, photo_masks in zip(example["crops"], example["masks"], strict=True):
        for crop, mask in zip(photo_crops, photo_masks, strict=True):
            matrix, offset = orientation * np.exp(rng.normal(0, 0.035, 2)), rng.normal(0, 0.03, 2)
            crops.append(jitter_exposure(rng, warp_crop(crop, matrix, offset, CROP_SIZE)))
            masks.append(warp_crop(mask, matrix, offset, SEGMENTATION_SIZE))
        # The analyzer undoes quarter turns between the photos, which leaves up to 45 degrees.
        orientation = orientation @ build_rotation(rng.uniform(-1, 1) ** 7 * np.pi / 4)
    return jitter_colours(rng, np.vstack(crops)).reshape(-1, CROP_SIZE, CROP_SIZE, 3), masks


def jitter_background(rng: Generator, example: Example) -> RgbImage:
    padded = rng.choice(example["backgrounds"])
    return jitter_colours(rng, warp_crop(padded, sample_orientation(rng), np.zeros(2), CROP_SIZE))


def sample_classifier_batch(
    rng: Generator, dataset: list[Example]
) -> tuple[FloatArray, NDArray[np.int64], FloatArray]:
    """Return crops, their classes and the pockets' segmentation. Crops of pockets come first."""
    examples = [dataset[index] for index in rng.integers(len(dataset), size=PAIR_COUNT)]
    crops, labels, masks = [], [], []
    for example in examples:
        pair_crops, pair_masks = jitter_pair(rng, example)
        crops.extend(pair_crops)
        masks.extend(pair_masks)
        labels.extend(example["labels"].flat)
    for example in examples[:BACKGROUND_COUNT]:
        crops.append(jitter_background(rng, example))
        labels.append(CropClass.BACKGROUND)
    for index in rng.integers(len(crops), size=FINGER_COUNT):
        crops.append(cover_with_finger(rng, crops[index]))
        labels.append(CropClass.FINGER)
    return build_batch(crops), np.array(labels), build_batch(masks)
