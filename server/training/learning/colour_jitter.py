"""Colour augmentation of rendered images."""

import cv2
import numpy as np
from numpy.random import Generator

from homeround.verifications.vision.network_inputs import RgbImage

TONE_LEVELS = np.linspace(0, 1, 256)


def jitter_colours(rng: Generator, image: RgbImage) -> RgbImage:
    saturation = rng.uniform(0.6, 1.3)
    mixing = np.eye(3) * saturation + (1 - saturation) / 3 + rng.normal(0, 0.01, (3, 3))
    if rng.random() < 0.1:
        mixing = rng.permutation(mixing)
    tone_curve = TONE_LEVELS ** np.exp(rng.uniform(-0.3, 0.5)) * 255
    tone_curve *= min(1, rng.uniform(0.6, 1.6))
    return cv2.LUT(cv2.transform(image, mixing), tone_curve.astype(np.uint8))


def jitter_exposure(rng: Generator, image: RgbImage) -> RgbImage:
    """Vary one pocket against its neighbours, as light and focus do across a large pack."""
    if rng.random() < 0.04:
        image = cv2.GaussianBlur(image, (0, 0), rng.uniform(0.5, 1.2))
    tone_curve = TONE_LEVELS ** np.exp(rng.laplace(0, 0.1)) * 255
    return cv2.LUT(image, tone_curve.astype(np.uint8))
