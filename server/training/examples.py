"""Training examples as they are stored: one `.npz` file of named arrays each."""

from pathlib import Path
from typing import Any

import numpy as np
from numpy.random import Generator
from numpy.typing import NDArray

from homeround.verifications.vision.network_inputs import (
    CROP_SIZE,
    FloatArray,
    RgbImage,
    crop_pocket,
)
from training.rendering.random_scenes import render_close_up_pair, render_whole_photo
from training.rendering.scene import Scene

Example = dict[str, NDArray[Any]]

# Stored crops are this much larger than the classifier's input, to leave room for jitter.
PADDING_RATIO = 1.375
SEGMENTATION_SIZE = CROP_SIZE // 4


def sample_background_box(rng: Generator, scene: Scene) -> FloatArray:
    """Return a pocket-sized box whose centre is outside every pocket."""
    size = scene.pockets[0, 2:4]
    while True:
        centre = rng.random(2) * scene.image.shape[1::-1]
        if np.linalg.norm((scene.pockets[:, :2] - centre) / size, axis=1).min() > 0.55:
            return np.array([*centre, *size], np.float32)


def cut_padded_crop(image: RgbImage, box: FloatArray, size: int) -> RgbImage:
    padded_box = np.append(box[:2], box[2:4] * PADDING_RATIO)
    return crop_pocket(image, padded_box, round(size * PADDING_RATIO))


def render_classifier_example(rng: Generator) -> Example:
    """The first two axes of `crops`, `masks` and `labels` are the photo and the pocket."""
    scenes = render_close_up_pair(rng)
    crops, masks = [], []
    for scene in scenes:
        crops.append([cut_padded_crop(scene.image, box, CROP_SIZE) for box in scene.pockets])
        masks.append(
            [cut_padded_crop(scene.segmentation, box, SEGMENTATION_SIZE) for box in scene.pockets]
        )
    backgrounds = [
        cut_padded_crop(scene.image, sample_background_box(rng, scene), CROP_SIZE)
        for scene in scenes
    ]
    return {
        "crops": np.array(crops),
        "masks": np.array(masks),
        "labels": np.array([scene.pockets[:, 4] for scene in scenes], np.int64),
        "backgrounds": np.array(backgrounds),
    }


def render_detector_example(rng: Generator) -> Example:
    """`boxes` omits any pocket whose centre is under a finger."""
    scene = render_whole_photo(rng)
    columns, rows = scene.pockets[:, :2].astype(int).T
    return {
        "image": scene.image,
        "sheet_mask": (scene.sheet_mask * 255).astype(np.uint8),
        "boxes": scene.pockets[scene.sheet_mask[rows, columns] > 0.5, :4],
    }


def load_example(path: Path) -> Example:
    with np.load(path) as arrays:
        return dict(arrays)
