"""Loading and colour augmentation of rendered scenes."""

from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from homeround.verifications.vision.network_inputs import RgbImage
from training.rendering.scene import Scene


def list_scene_paths(scene_directory: Path) -> list[Path]:
    return sorted(scene_directory.glob("*.npy"))


def load_scene(label_path: Path) -> Scene:
    image = cv2.imread(str(label_path.with_suffix(".jpg")), cv2.IMREAD_COLOR_RGB)
    return Scene(image, np.load(label_path), cv2.imread(str(label_path.with_suffix(".png"))))


def jitter_colours(rng: Generator, image: RgbImage) -> RgbImage:
    saturation = rng.uniform(0.6, 1.3)
    mixing = np.eye(3) * saturation + (1 - saturation) / 3 + rng.normal(0, 0.01, (3, 3))
    if rng.random() < 0.1:
        mixing = rng.permutation(mixing)
    tone_curve = np.linspace(0, 1, 256) ** np.exp(rng.uniform(-0.45, 0.55)) * 255
    return cv2.LUT(cv2.transform(image, mixing), tone_curve.astype(np.uint8))
