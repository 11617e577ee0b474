"""Traces shadow, camera and reflection rays over a height map. Heights are in pixels."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.lighting import Lamp, Lighting
from training.rendering.textures import (
    FloatArray,
    blur_image,
    create_coordinate_grid,
    remap_image,
    sample_noise,
    shift_image,
    to_float_array,
)
from training.rendering.vectors import VectorField

# Distances are in pocket half-widths.
SHADOW_DISTANCES = (0.08, 0.18, 0.32, 0.5, 0.75, 1.05, 1.4)
REFLECTION_DISTANCES = (0.1, 0.22, 0.4, 0.7, 1.2)
SHADOW_PIXELS_PER_UNIT = 12
PARALLAX_STEP_COUNT = 7


def compute_shadow(height_map: FloatArray, lamp: Lamp) -> FloatArray:
    """Return 0 where `lamp` is visible and 1 where it is hidden, at `SHADOW_PIXELS_PER_UNIT`."""
    horizon = np.zeros_like(height_map)
    for distance in SHADOW_DISTANCES:
        length = distance * SHADOW_PIXELS_PER_UNIT
        obstacle = shift_image(height_map, *(-lamp.heading * length))
        horizon = np.maximum(horizon, (obstacle - height_map) / length)
    lamp_elevation = np.pi / 2 - lamp.zenith
    penumbra = min(0.15 + 2 * max(lamp.half_size), 2 * lamp_elevation)
    return blur_image(np.clip((np.arctan(horizon) - lamp_elevation) / penumbra + 0.5, 0, 1), 0.7)


def sample_visibility(
    rng: Generator, lighting: Lighting, height_map: FloatArray, pixels_per_unit: float
) -> FloatArray:
    """Return how much of the room and of each lamp reaches every pixel."""
    scale = SHADOW_PIXELS_PER_UNIT / pixels_per_unit
    heights = to_float_array(cv2.resize(height_map * scale, None, fx=scale, fy=scale))
    depth = np.maximum(blur_image(heights, 3) - heights, 0) / SHADOW_PIXELS_PER_UNIT
    channels = [1 / (1 + depth * rng.uniform(1.5, 7))]
    for lamp in lighting.lamps:
        falloff = np.exp(sample_noise(rng, heights.shape, 3) * rng.uniform(0, 0.4))
        if rng.random() < 0.2:
            phone_shadow = sample_noise(rng, heights.shape, 3) * rng.uniform(1, 6)
            falloff *= 1 - np.clip(phone_shadow, 0, rng.uniform(0.5, 1))
        channels.append(falloff * (1 - compute_shadow(heights, lamp) * rng.uniform(0.65, 0.98)))
    return to_float_array(cv2.resize(to_float_array(np.dstack(channels)), height_map.shape[::-1]))


def trace_camera_rays(height_map: FloatArray, rays: VectorField) -> tuple[FloatArray, FloatArray]:
    """Return the x and y at which the ray towards each pixel of the sheet first meets a surface."""
    x, y = create_coordinate_grid(*height_map.shape)
    slope_x, slope_y = rays.x / rays.z, rays.y / rays.z
    step = max(float(height_map.max()), 1) / PARALLAX_STEP_COUNT
    heights_in_steps = blur_image(height_map, 1) / step
    elevation, coverage = np.zeros_like(x), np.zeros_like(x)
    for index in reversed(range(PARALLAX_STEP_COUNT)):
        level = (index + 0.5) * step
        surface = remap_image(heights_in_steps, x + slope_x * level, y + slope_y * level)
        coverage = np.maximum(coverage, np.minimum(surface - index, 1))
        elevation += coverage * step
    elevation = blur_image(elevation, 0.8)
    return x + slope_x * elevation, y + slope_y * elevation


def trace_reflected_rays(
    height_map: FloatArray, rays: VectorField, pixels_per_unit: float
) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return a soft mask of the rays that meet the surface again, and the x and y where they do."""
    x, y = create_coordinate_grid(*height_map.shape)
    hit_mask, hit_length = np.zeros_like(x), np.zeros_like(x)
    for distance in REFLECTION_DISTANCES:
        length = distance * pixels_per_unit
        surface = remap_image(height_map, x + rays.x * length, y + rays.y * length)
        coverage = np.clip(((surface - height_map) / length - rays.z) * 2.5 + 0.5, hit_mask, 1)
        hit_length += (coverage - hit_mask) * length
        hit_mask = coverage
    hit_length /= hit_mask + 1e-3
    return hit_mask, x + rays.x * hit_length, y + rays.y * hit_length
