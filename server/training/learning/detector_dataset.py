"""Patches of whole scenes, with a target for each cell of the detector's output."""

from pathlib import Path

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
from training.learning.scenes import jitter_colours, list_scene_paths, load_scene

BATCH_SIZE = 16
PATCH_SIZE = 160


def reorient_scene(
    rng: Generator, image: RgbImage, pockets: FloatArray
) -> tuple[RgbImage, FloatArray]:
    """Return the scene in one of its eight mirrored and rotated orientations."""
    pockets = pockets.copy()
    if rng.random() < 0.5:
        image, pockets = cv2.transpose(image), pockets[:, [1, 0, 3, 2, 4]]
    for axis in (0, 1):
        if rng.random() < 0.5:
            image = cv2.flip(image, 1 - axis)
            pockets[:, axis] = len(image) - 1 - pockets[:, axis]
    return image, pockets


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


class DetectorDataset:
    def __init__(self, scene_directory: Path) -> None:
        scenes = map(load_scene, list_scene_paths(scene_directory))
        self._scenes = [(scene.image, scene.pockets) for scene in scenes]

    def sample_batch(self, rng: Generator) -> tuple[FloatArray, FloatArray]:
        patches, targets = [], []
        for index in rng.integers(len(self._scenes), size=BATCH_SIZE):
            image, pockets = reorient_scene(rng, *self._scenes[index])
            size = np.maximum(rng.uniform(160, 264) * rng.uniform(0.9, 1.1, 2), PATCH_SIZE).astype(
                int
            )
            left, top = rng.integers(size - PATCH_SIZE + 1)
            patch = resize_image(image, *size)[top : top + PATCH_SIZE, left : left + PATCH_SIZE]
            patches.append(jitter_colours(rng, patch))
            boxes = pockets[:, :4] * np.tile(size / len(image), 2) - [left, top, 0, 0]
            targets.append(build_detector_target(boxes))
        return build_batch(patches), np.stack(targets)
