"""Everything in a photo that is not the pack: the surface, clutter and fingers."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting, compute_normals
from training.rendering.pockets import compute_profile
from training.rendering.textures import (
    FloatArray,
    blend_images,
    create_coordinate_grid,
    sample_colour,
    sample_noise,
    sample_text_mask,
    to_float_array,
)


def sample_surface_pattern(rng: Generator, size: int) -> FloatArray:
    """Return the mask of a plain surface, wood grain, stone, a tablecloth or printed paper."""
    kind, shape = rng.random(), (size, size)
    if kind < 0.35:
        return np.clip(sample_noise(rng, shape, 3) * 0.08 + 0.1, 0, 1)
    if kind < 0.65:
        grain = rng.random((int(rng.integers(30, 200)), int(rng.integers(2, 12))), np.float32)
        return to_float_array(cv2.resize(grain, shape)) * rng.uniform(0.05, 0.4)
    if kind < 0.82:
        noise = sample_noise(rng, shape, int(rng.integers(6, 150)))
        return np.clip(noise * rng.uniform(0.05, 0.6), 0, 1)
    if kind < 0.94:
        x, y = (axis * rng.uniform(20, 150) / size for axis in create_coordinate_grid(size, size))
        pattern = (np.sin(x) + np.sin(y) * int(rng.integers(2)) - rng.uniform(0, 1.2)) * 4
        return to_float_array(np.clip(pattern, 0, 1) * rng.random())
    return sample_text_mask(rng, shape, size * rng.uniform(0.03, 0.15))


def draw_rounded_object(
    image: FloatArray, start: FloatArray, end: FloatArray, radius: float, shading_map: FloatArray
) -> None:
    """Draw a shaded capsule from `start` to `end` into `image`."""
    left, top = np.maximum(np.minimum(start, end) - radius - 2, 0).astype(int)
    right, bottom = np.maximum(np.maximum(start, end) + radius + 2, 0).astype(int)
    region = image[top:bottom, left:right]
    if region.size == 0:
        return
    x, y = create_coordinate_grid(*region.shape[:2])
    x, y, axis = x + float(left - start[0]), y + float(top - start[1]), end - start
    along = np.clip((x * axis[0] + y * axis[1]) / (axis @ axis + 1e-3), 0, 1)
    inset = to_float_array(radius - np.hypot(x - along * axis[0], y - along * axis[1]))
    normals = compute_normals(compute_profile(inset, radius, 0.5) * radius * 0.7)
    region[:] = blend_images(region, normals.sample_map(shading_map), np.clip(inset / 2, 0, 1))


def render_background(rng: Generator, size: int, lighting: Lighting) -> FloatArray:
    saturation = (0, 0.15) if rng.random() < 0.55 else (0.15, 0.65)
    base = sample_colour(rng, saturation, (0.04, 0.35) if rng.random() < 0.4 else (0.3, 0.95))
    accent = base * rng.uniform(0.2, 1.8) if rng.random() < 0.7 else rng.random(3, np.float32)
    image = blend_images(base, accent, sample_surface_pattern(rng, size))
    for _ in range(rng.integers(1, 5) if rng.random() < 0.45 else 0):
        start = to_float_array(rng.uniform(0, size, 2))
        colour = sample_colour(rng, (0, 0.7), (0.1, 1))
        if rng.random() < 0.5:
            corners = (start + rng.normal(0, size * 0.2, (4, 2))).astype(np.int32)
            cv2.fillConvexPoly(image, cv2.convexHull(corners), colour.tolist())
        else:
            end = to_float_array(start + rng.normal(0, size * 0.3, 2) * rng.integers(2))
            shading_map = lighting.metal_map if rng.random() < 0.5 else lighting.diffuse_map
            radius = size * rng.uniform(0.015, 0.1)
            draw_rounded_object(image, start, end, radius, shading_map * colour)
    return image


def draw_finger(rng: Generator, image: FloatArray, corners: FloatArray, lighting: Lighting) -> None:
    """Draw a finger that holds an edge of the pack with the given `corners`."""
    edge_index, radius = int(rng.integers(4)), len(image) * rng.uniform(0.04, 0.1)
    contact = corners[edge_index] + (corners[edge_index - 1] - corners[edge_index]) * rng.random()
    outward = contact - corners.mean(axis=0)
    outward /= np.linalg.norm(outward)
    tip = contact + outward * radius * rng.uniform(0.4, 1)
    direction = to_float_array(outward + rng.normal(0, 0.3, 2))
    skin = to_float_array([0.9, rng.uniform(0.5, 0.7), rng.uniform(0.38, 0.55)])
    skin *= rng.uniform(0.3, 1)
    draw_rounded_object(
        image, tip, tip + direction * len(image), radius, lighting.diffuse_map * skin
    )
    nail = skin * 1.1 + 0.05 if rng.random() < 0.6 else sample_colour(rng, (0.5, 1), (0.1, 0.8))
    nail_map = lighting.diffuse_map * nail + lighting.highlight_map * rng.uniform(0, 0.6)
    draw_rounded_object(image, tip, tip + direction * radius * 0.6, radius * 0.62, nail_map)
