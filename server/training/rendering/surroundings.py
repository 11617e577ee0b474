"""Everything in a photo that is not the pack: the surface, clutter and fingers."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lighting
from training.rendering.pockets import compute_profile
from training.rendering.textures import (
    FloatArray,
    blend_images,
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
    x, y = create_coordinate_grid(*region.shape[:2])
    x, y, axis = x + float(left - start[0]), y + float(top - start[1]), end - start
    along = np.clip((x * axis[0] + y * axis[1]) / (axis @ axis + 1e-3), 0, 1)
    inset = to_float_array(radius - np.hypot(x - along * axis[0], y - along * axis[1]))
    normals = compute_normals(compute_profile(inset, radius, 0.5) * radius * 0.7)
    radiance = tint_image(lighting.compute_colour(light_map, normals), colour)
    region[:] = blend_images(region, radiance, np.clip(inset / 2, 0, 1))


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
    return image * tint_mask(np.exp(sample_noise(rng, shape, 3) * rng.uniform(0.05, 0.4)))


def draw_finger(rng: Generator, image: FloatArray, corners: FloatArray, lighting: Lighting) -> None:
    """Draw a finger that holds an edge of the pack with the given `corners`."""
    edge_index, radius = int(rng.integers(4)), len(image) * rng.uniform(0.04, 0.1)
    contact = corners[edge_index] + (corners[edge_index - 1] - corners[edge_index]) * rng.random()
    outward = contact - corners.mean(axis=0)
    outward /= np.linalg.norm(outward)
    tip = contact + outward * radius * rng.uniform(0.1, 1)
    direction = to_float_array(outward + rng.normal(0, 0.3, 2))
    skin = to_float_array([0.8, rng.uniform(0.25, 0.48), rng.uniform(0.15, 0.3)])
    skin *= rng.uniform(0.1, 1)
    skin_map = lighting.build_diffuse_map(wrap=0.3)
    draw_rounded_object(
        image, (tip, tip + direction * len(image)), radius, skin, lighting, skin_map
    )
    nail = skin * 1.1 + 0.05 if rng.random() < 0.6 else sample_colour(rng, (0.5, 1), (0.1, 0.8))
    nail_map = skin_map + lighting.build_gloss_map(0.05) * rng.uniform(0, 0.3)
    nail_ends = (tip, tip + direction * radius * 0.6)
    draw_rounded_object(image, nail_ends, radius * rng.uniform(0.6, 0.85), nail, lighting, nail_map)
