"""Crops of single pockets, misaligned as much as the detector's boxes are."""

from dataclasses import dataclass
from pathlib import Path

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
    crop_pocket,
)
from training.learning.scenes import jitter_colours, list_scene_paths, load_scene
from training.rendering.scene import Scene

BATCH_SIZE = 96
PADDED_CROP_SIZE = CROP_SIZE * 7 // 5


@dataclass(frozen=True)
class LabelledCrop:
    image: RgbImage
    segmentation: RgbImage
    label: int


def sample_background_boxes(rng: Generator, scene: Scene) -> FloatArray:
    """Return at most one labelled box whose centre is outside every pocket."""
    size = scene.pockets[0, 2:4] if len(scene.pockets) else rng.uniform(25, 70, 2)
    centre = rng.uniform(0.1, 0.9, 2) * len(scene.image)
    distances = np.linalg.norm((scene.pockets[:, :2] - centre) / size, axis=1)
    if (distances < 0.65).any() or rng.random() < 0.7:
        return np.zeros((0, 5), np.float32)
    return np.array([[*centre, *size, CropClass.BACKGROUND]], np.float32)


def cut_padded_crop(scene: Scene, box: FloatArray) -> LabelledCrop:
    layers = (
        crop_pocket(layer, box, PADDED_CROP_SIZE) for layer in (scene.image, scene.segmentation)
    )
    return LabelledCrop(*layers, int(box[4]))


def jitter_crop(rng: Generator, crop: LabelledCrop) -> LabelledCrop:
    """Mirror, rotate, scale and shift `crop`, and cut off its padding."""
    angle = rng.integers(4) * np.pi / 2 + rng.normal(0, 0.06)
    scale = np.exp(rng.normal(0.02, 0.08) + rng.normal(0, 0.04, 2)) * [1, rng.integers(2) * 2 - 1]
    matrix = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]]) * scale
    centre = (PADDED_CROP_SIZE - 1) / 2 + rng.normal(0, 0.04 * CROP_SIZE, 2)
    matrix = np.column_stack([matrix, centre - matrix.sum(axis=1) * (CROP_SIZE - 1) / 2])

    def warp_layer(layer: RgbImage, interpolation: int) -> RgbImage:
        size, flags = (CROP_SIZE, CROP_SIZE), interpolation | cv2.WARP_INVERSE_MAP
        return cv2.warpAffine(layer, matrix, size, flags=flags, borderMode=cv2.BORDER_REPLICATE)

    image = warp_layer(crop.image, cv2.INTER_CUBIC)
    return LabelledCrop(image, warp_layer(crop.segmentation, cv2.INTER_NEAREST), crop.label)


class ClassifierDataset:
    def __init__(self, scene_directory: Path) -> None:
        rng = np.random.default_rng(0)
        self._crops_by_scene: list[list[LabelledCrop]] = []
        for scene in map(load_scene, list_scene_paths(scene_directory)):
            if boxes := [*scene.pockets, *sample_background_boxes(rng, scene)]:
                self._crops_by_scene.append([cut_padded_crop(scene, box) for box in boxes])

    def sample_batch(self, rng: Generator) -> tuple[FloatArray, NDArray[np.int64], FloatArray]:
        """Keep a scene's pockets together, so that full and empty differ in nothing else."""
        crops, images = [], []
        while len(crops) < BATCH_SIZE:
            padded_crops = self._crops_by_scene[rng.integers(len(self._crops_by_scene))]
            group = [jitter_crop(rng, crop) for crop in padded_crops[: BATCH_SIZE - len(crops)]]
            strip = jitter_colours(rng, np.vstack([crop.image for crop in group]))
            images.extend(strip.reshape(-1, CROP_SIZE, CROP_SIZE, 3))
            crops.extend(group)
        labels = np.array([crop.label for crop in crops])
        return build_batch(images), labels, build_batch([crop.segmentation for crop in crops])
