"""Bare or gloved fingers that hold or cover a pack."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting
from training.rendering.surroundings import draw_rounded_object
from training.rendering.textures import FloatArray, sample_colour, to_float_array

GLOVE_PROBABILITY = 0.2


@dataclass(frozen=True)
class Finger:
    """In pixels. `direction` points from `tip` towards the hand."""

    tip: FloatArray
    direction: FloatArray
    radius: float


def sample_holding_finger(rng: Generator, corners: FloatArray, image_size: int) -> Finger:
    """Return a finger that holds an edge of the pack with the given `corners`."""
    edge_index, radius = int(rng.integers(4)), image_size * rng.uniform(0.04, 0.1)
    contact = corners[edge_index] + (corners[edge_index - 1] - corners[edge_index]) * rng.random()
    outward = contact - corners.mean(axis=0)
    outward /= np.linalg.norm(outward)
    tip = contact + outward * radius * rng.uniform(0.1, 1)
    return Finger(tip, to_float_array(outward + rng.normal(0, 0.3, 2)), radius)


def sample_covering_fingers(rng: Generator, corners: FloatArray, image_size: int) -> list[Finger]:
    """Return adjacent fingers that lie over one edge of the pack, along it or across it."""
    start, end, opposite, _ = np.roll(corners, rng.integers(4), axis=0)
    along, outward = (axis / np.linalg.norm(axis) for axis in (end - start, end - opposite))
    direction, spacing = (along, outward) if rng.random() < 0.5 else (outward, along)
    direction = to_float_array(direction + rng.normal(0, 0.15, 2))
    radius = image_size * rng.uniform(0.05, 0.11)
    tip = start + (end - start) * rng.uniform(-0.1, 0.5) - outward * radius * rng.uniform(0, 2)
    return [
        Finger(tip + (spacing * 1.8 * index + direction * rng.random()) * radius, direction, radius)
        for index in range(rng.integers(1, 5))
    ]


def draw_fingers(
    rng: Generator,
    image: FloatArray,
    sheet_mask: FloatArray,
    fingers: list[Finger],
    lighting: Lighting,
) -> None:
    """Draw `fingers` into `image`, and erase them from `sheet_mask`."""
    is_gloved, skin_map = rng.random() < GLOVE_PROBABILITY, lighting.build_diffuse_map(wrap=0.3)
    skin = rng.uniform([0.8, 0.25, 0.15], [0.8, 0.48, 0.3]) * rng.uniform(0.1, 1)
    colour = to_float_array(rng.uniform([0.02, 0.08, 0.5], [0.3, 0.45, 0.9]) if is_gloved else skin)
    nail = colour * 1.1 + 0.05 if rng.random() < 0.6 else sample_colour(rng, (0.5, 1), (0.1, 0.8))
    for finger in fingers:
        ends = finger.tip, finger.tip + finger.direction * len(image)
        draw_rounded_object(image, ends, finger.radius, colour, lighting, skin_map)
        tip_pixel, base_pixel = (end.astype(int).tolist() for end in ends)
        cv2.line(sheet_mask, tip_pixel, base_pixel, (0,), int(2 * finger.radius))
        if not is_gloved:
            nail_map = skin_map + lighting.build_gloss_map(0.05) * rng.uniform(0, 0.3)
            nail_ends = finger.tip, finger.tip + finger.direction * finger.radius * 0.6
            nail_radius = finger.radius * rng.uniform(0.6, 0.85)
            draw_rounded_object(image, nail_ends, nail_radius, nail, lighting, nail_map)
