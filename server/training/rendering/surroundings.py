"""The surface under a pack, and the clutter on it."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting
from training.rendering.pockets import compute_profile
from training.rendering.textures import (
    FloatArray,
    blend_images,
    compute_segment_distance,
    create_coordinate_grid,
    sample_colour,
    sample_noise,
    sample_text_mask,
    tint_image,
    tint_mask,
    to_float_array,
)
from training.rendering.vectors import compute_normals


def sample_surface_pattern(rng: Generator, shape: tuple[int, int]) -> FloatArray:
    """Return the mask of a plain surface, wood grain, stone, a tablecloth or printed paper."""
    kind, size = rng.random(), max(shape)
    if kind < 0.35:
        return np.clip(sample_noise(rng, shape, 3) * 0.08 + 0.1, 0, 1)
    if kind < 0.65:
        grain = rng.random((int(rng.integers(30, 200)), int(rng.integers(2, 12))), np.float32)
        return to_float_array(cv2.resize(grain, shape[::-1])) * rng.uniform(0.05, 0.4)
    if kind < 0.82:
        noise = sample_noise(rng, shape, int(rng.integers(6, 150)))
        return np.clip(noise * rng.uniform(0.05, 0.6), 0, 1)
    if kind < 0.94:
        x, y = (axis * rng.uniform(20, 150) / size for axis in create_coordinate_grid(*shape))
        pattern = (np.sin(x) + np.sin(y) * int(rng.integers(2)) - rng.uniform(0, 1.2)) * 4
        return to_float_array(np.clip(pattern, 0, 1) * rng.random())
    return sample_text_mask(rng, shape, size * rng.uniform(0.03, 0.15))


def draw_rounded_object(
    image: FloatArray,
    ends: tuple[FloatArray, FloatArray],
    radius: float,
    colour: FloatArray,
    lighting: Lighting,
    light_map: FloatArray,
) -> None:
    """Draw a capsule between `ends` into `image`, shaded by `light_map`."""
    start, end = ends
    left, top = np.maximum(np.minimum(start, end) - radius - 2, 0).astype(int)
    right, bottom = np.maximum(np.maximum(start, end) + radius + 2, 0).astype(int)
    region = image[top:bottom, left:right]
    if region.size == 0:
        return
    origin = to_float_array([left, top])
    inset = radius - compute_segment_distance(region.shape, start - origin, end - origin)
    normals = compute_normals(compute_profile(inset, radius, 0.5) * radius * 0.7)
    radiance = tint_image(lighting.compute_colour(light_map, normals), colour)
    region[:] = blend_images(region, radiance, np.clip(inset / 2, 0, 1))


def draw_small_object(rng: Generator, image: FloatArray, lighting: Lighting) -> None:
    """Draw a coin, a cap, a loose tablet or a scrap of foil into `image`."""
    radius = int(min(image.shape[:2]) * rng.uniform(0.025, 0.08)) + 2
    top, left = rng.integers(np.subtract(image.shape[:2], 2 * radius))
    region = image[top : top + 2 * radius, left : left + 2 * radius]
    x, y = create_coordinate_grid(*region.shape[:2])
    crumpling = sample_noise(rng, x.shape, 6) * max(0, rng.uniform(-0.4, 0.4))
    inset = 1 - np.hypot(x - radius, y - radius) / radius - np.abs(crumpling)
    rings = np.sin(inset * rng.uniform(4, 16)) * rng.uniform(0, 0.08)
    normals = compute_normals((compute_profile(inset, 0.3, 0.6) * 0.2 + rings + crumpling) * radius)
    light_map = lighting.build_metal_map((0.1, 0.1), haze=rng.uniform(0.1, 1))
    colour = sample_colour(rng, (0, 0.5), (0.4, 1))
    radiance = tint_image(lighting.compute_colour(light_map, normals), colour)
    region[:] = blend_images(region, radiance, np.clip(inset * radius, 0, 1))


def render_background(rng: Generator, shape: tuple[int, int], lighting: Lighting) -> FloatArray:
    saturation = (0, 0.12) if rng.random() < 0.6 else (0.15, 0.7)
    base = sample_colour(rng, saturation, (0.05, 0.4) if rng.random() < 0.33 else (0.5, 0.98))
    accent = base * rng.uniform(0.1, 2) if rng.random() < 0.7 else rng.random(3, np.float32) ** 2
    image, size = blend_images(base, accent, sample_surface_pattern(rng, shape)), max(shape)
    for _ in range(rng.integers(1, 5) if rng.random() < 0.45 else 0):
        start = to_float_array(rng.uniform(0, size, 2))
        colour = sample_colour(rng, (0, 0.7), (0.1, 1))
        if rng.random() < 0.5:
            corners = (start + rng.normal(0, size * 0.2, (4, 2))).astype(np.int32)
            cv2.fillConvexPoly(image, cv2.convexHull(corners), colour.tolist())
        else:
            end = to_float_array(start + rng.normal(0, size * 0.3, 2) * rng.integers(2))
            light_map = lighting.build_metal_map((0.15, 0.15), haze=rng.uniform(0.3, 1))
            radius = size * rng.uniform(0.015, 0.1)
            draw_rounded_object(image, (start, end), radius, colour, lighting, light_map)
    for _ in range(rng.integers(1, 6) if rng.random() < 0.3 else 0):
        draw_small_object(rng, image, lighting)
    return image * tint_mask(np.exp(sample_noise(rng, shape, 3) * rng.uniform(0.05, 0.4)))
