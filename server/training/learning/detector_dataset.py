"""Patches of whole scenes, with a target for each cell of the detector's output."""

import cv2
import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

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
CELL_COUNT = PATCH_SIZE // DETECTOR_STRIDE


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


def build_pocket_target(boxes: FloatArray) -> FloatArray:
    """Return, per cell, the centre score and the offset and log size of the nearest pocket."""
    if len(boxes) == 0:
        return np.zeros((5, CELL_COUNT, CELL_COUNT), np.float32)
    boxes = boxes / DETECTOR_STRIDE
    cells = np.stack(np.meshgrid(np.arange(CELL_COUNT), np.arange(CELL_COUNT)), axis=-1) + 0.5
    radii = np.maximum(boxes[:, 2:] / 2, 1.5)
    distances = np.linalg.norm((boxes[:, :2] - cells[:, :, None]) / radii, axis=-1)
    nearest = boxes[distances.argmin(axis=-1)]
    score = np.clip((0.75 - distances.min(axis=-1)) / 0.35, 0, 1)
    target = np.dstack([score, nearest[..., :2] - cells, np.log(nearest[..., 2:])])
    return target.transpose(2, 0, 1).astype(np.float32)


def build_sheet_target(sheet_mask: NDArray[np.uint8]) -> FloatArray:
    """Return the fraction of each cell that shows the pack."""
    coverage = cv2.resize(sheet_mask, (CELL_COUNT, CELL_COUNT), interpolation=cv2.INTER_AREA)
    return np.asarray(coverage[None] / 255, np.float32)


def sample_detector_batch(rng: Generator, dataset: list[Example]) -> tuple[FloatArray, FloatArray]:
    patches, targets = [], []
    for index in rng.integers(len(dataset), size=BATCH_SIZE):
        example = dataset[index]
        layers = cv2.merge([*cv2.split(example["image"]), example["sheet_mask"]])
        layers, boxes = reorient_scene(rng, layers, example["boxes"])
        size = (rng.uniform(214, 330) * rng.uniform(0.9, 1.1, 2)).astype(int)
        left, top = rng.integers(size - PATCH_SIZE + 1)
        patch, sheet_mask = (
            resize_image(layer, *size)[top : top + PATCH_SIZE, left : left + PATCH_SIZE]
            for layer in (cv2.cvtColor(layers, cv2.COLOR_RGBA2RGB), cv2.extractChannel(layers, 3))
        )
        patches.append(jitter_colours(rng, patch))
        boxes = boxes * np.tile(size / len(layers), 2) - [left, top, 0, 0]
        targets.append(np.vstack([build_pocket_target(boxes), build_sheet_target(sheet_mask)]))
    return build_batch(patches), np.stack(targets)
