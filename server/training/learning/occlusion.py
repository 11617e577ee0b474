"""Covers a crop with a bare or gloved fingertip. Lengths are in crop half-widths."""

import numpy as np
from numpy.random import Generator

from homeround.verifications.vision.network_inputs import CROP_SIZE, FloatArray, RgbImage
from training.rendering.textures import (
    DISPLAY_GAMMA,
    blend_images,
    create_coordinate_grid,
    sample_colour,
    sample_log_uniform,
    sample_noise,
    tint_mask,
    to_float_array,
)

CROP_X, CROP_Y = (axis / CROP_SIZE * 2 - 1 for axis in create_coordinate_grid(CROP_SIZE, CROP_SIZE))
GLOVE_PROBABILITY = 0.3


def sample_finger_coordinates(rng: Generator, radius: float) -> tuple[FloatArray, FloatArray]:
    """Return the distances across and along a finger, from the centre of its rounded tip."""
    angle = rng.uniform(0, 2 * np.pi)
    sine, cosine = float(np.sin(angle)), float(np.cos(angle))
    # The crop of an oblong pocket is stretched to a square.
    x, y = CROP_X * max(1, rng.uniform(0, 2.2)), CROP_Y
    overlap = rng.triangular(-0.15, 0.3, 1.8)
    across = x * cosine + y * sine + rng.normal(0, 0.2 * radius)
    return across, y * cosine - x * sine + overlap - radius


def sample_finger_colour(rng: Generator, nail_mask: FloatArray) -> FloatArray:
    if rng.random() < GLOVE_PROBABILITY:
        blue, white = rng.uniform([0.15, 0.3, 0.75], [0.6, 0.7, 1]), rng.uniform(0.93, 1, 3)
        return tint_mask(np.ones_like(nail_mask), blue if rng.random() < 0.65 else white)
    green = rng.uniform(0.52, 0.8)
    skin = to_float_array([1, green, green * rng.uniform(0.7, 0.98)]) * rng.uniform(0.35, 1.05)
    varnish = sample_colour(rng, (0.4, 1), (0.15, 0.9)) ** (1 / DISPLAY_GAMMA)
    nail = varnish if rng.random() < 0.15 else skin + rng.uniform(0, 0.14)
    return blend_images(skin, nail, nail_mask * (rng.random() < 0.75))


def cover_with_finger(rng: Generator, crop: RgbImage) -> RgbImage:
    radius = sample_log_uniform(rng, 0.7, 2.2)
    across, along = sample_finger_coordinates(rng, radius)
    inset = radius - np.hypot(across, np.minimum(along, 0))
    nail_distance = np.hypot(across, (along - radius * rng.uniform(0, 0.3)) / rng.uniform(1, 1.4))
    nail_mask = np.clip((radius * rng.uniform(0.55, 0.8) - nail_distance) * 15, 0, 1)
    shade = np.clip(inset / radius, 0.02, 1) ** rng.uniform(0, 0.3)
    for cell_count, amplitude in ((3, 0.15), (8, 0.05), (24, 0.03)):
        shade *= 1 + sample_noise(rng, shade.shape, cell_count) * amplitude * rng.random()
    brightness = (float(crop.mean()) + 50) * rng.uniform(0.9, 1.5)
    finger = sample_finger_colour(rng, nail_mask) * tint_mask(shade * brightness)
    shadow = np.clip(1 + inset / rng.uniform(0.1, 0.5), 0, 1) * rng.uniform(0, 0.5)
    coverage = np.clip(inset * rng.uniform(8, 30), 0, 1)
    covered = blend_images(crop * tint_mask(1 - shadow), finger, coverage)
    return np.clip(covered, 0, 255).astype(np.uint8)
