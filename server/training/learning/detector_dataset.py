"""Patches of whole scenes, with a target for each cell of the detector's output."""

import cv2
import numpy as np
from numpy.random import Generator

from homeround.verifications.vision.network_inputs import (
    DETECTOR_STRIDE,
    FloatArray,
    RgbImage,
    build_batch,
    resize_image,
)
from training.examples import Example
from training.learning.colour_jitter import jitter_colours

BATCH_SIZE = 12
PATCH_SIZE = 192


def reorient_scene(
    rng: Generator, image: RgbImage, boxes: FloatArray
) -> tuple[RgbImage, FloatArray]:
    """Return the scene in one of its eight mirrored and rotated orientations."""
    boxes = boxes.copy()
    if rng.random() < 0.5:
        image, boxes = cv2.transpose(image), boxes[:, [1, 0, 3, 2]]
    for axis in (0, 1):
        if rng.random() < 0.5:
            image = cv2.flip(image, 1 - axis)
            boxes[:, axis] = len(image) - 1 - boxes[:, axis]
    return image, boxes


def build_detector_target(boxes: FloatArray) -> FloatArray:
    """Return, per cell, the centre score and the offset and log size of the nearest pocket."""
    cell_count = PATCH_SIZE // DETECTOR_STRIDE
    if len(boxes) == 0:
        return np.zeros((5, cell_count, cell_count), np.float32)
    boxes = boxes / DETECTOR_STRIDE
    cells = np.stack(np.meshgrid(np.arange(cell_count), np.arange(cell_count)), axis=-1) + 0.5
    radii = np.maximum(boxes[:, 2:] / 2, 1.5)
    distances = np.linalg.norm((boxes[:, :2] - cells[:, :, None]) / radii, axis=-1)
    nearest = boxes[distances.argmin(axis=-1)]
    score = np.clip((0.75 - distances.min(axis=-1)) / 0.35, 0, 1)
    target = np.dstack([score, nearest[..., :2] - cells, np.log(nearest[..., 2:])])
    return target.transpose(2, 0, 1).astype(np.float32)


def sample_detector_batch(rng: Generator, dataset: list[Example]) -> tuple[FloatArray, FloatArray]:
    patches, targets = [], []
    for index in rng.integers(len(dataset), size=BATCH_SIZE):
        image, boxes = reorient_scene(rng, dataset[index]["image"], dataset[index]["boxes"])
        size = (rng.uniform(214, 300) * rng.uniform(0.9, 1.1, 2)).astype(int)
        left, top = rng.integers(size - PATCH_SIZE + 1)
        patch = resize_image(image, *size)[top : top + PATCH_SIZE, left : left + PATCH_SIZE]
        patches.append(jitter_colours(rng, patch))
        scaled_boxes = boxes * np.tile(size / len(image), 2)
        targets.append(build_detector_target(scaled_boxes - [left, top, 0, 0]))
    return build_batch(patches), np.stack(targets)
