"""The sealed sheet between pockets: outline, knurling, perforations and embossing."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import PackDesign
from training.rendering.pack_layout import PackLayout
from training.rendering.printing import sample_printed_colour
from training.rendering.textures import (
    FloatArray,
    blur_image,
    create_coordinate_grid,
    sample_log_uniform,
    sample_noise,
    sample_text_mask,
    to_float_array,
)


@dataclass(frozen=True)
class Sheet:
    mask: FloatArray
    relief: FloatArray
    curvature: FloatArray
    colour: FloatArray


def sample_knurling(
    rng: Generator, x: FloatArray, y: FloatArray, pixels_per_unit: float
) -> FloatArray:
    frequency = 2 * np.pi / max(2.6, sample_log_uniform(rng, 0.08, 0.3) * pixels_per_unit)
    first, second = ((x + y) * 0.707, (x - y) * 0.707) if rng.random() < 0.7 else (x, y)
    first, second = np.sin(first * frequency), np.sin(second * frequency)
    pattern = first + second if rng.random() < 0.5 else 2 * np.maximum(first, second)
    return to_float_array(pattern * max(0, rng.uniform(-0.06, 0.35)) / frequency)


def emboss_batch_codes(rng: Generator, relief: FloatArray, pixels_per_unit: float) -> None:
    for turn_count in range(4):
        start, end = int(pixels_per_unit * 0.15), int(pixels_per_unit * rng.uniform(0.6, 1))
        inset = int(pixels_per_unit * rng.uniform(0.5, 2.5))
        strip = np.rot90(relief, turn_count)[start:end, inset:-inset]
        if strip.size and rng.random() < 0.3:
            text = blur_image(sample_text_mask(rng, strip.shape, end - start), 0.7)
            strip[:] = strip * rng.integers(2) + text * rng.uniform(0.5, 2.5)


def compute_midline_offsets(layout: PackLayout, x: FloatArray, y: FloatArray) -> list[FloatArray]:
    """Return the distances to the nearest lines midway between columns and between rows."""
    return [
        np.abs((axis - origin) % pitch - pitch / 2)
        for axis, origin, pitch in zip((x, y), layout.pocket_centres[0], layout.pitch, strict=True)
    ]


def sample_notch_mask(
    rng: Generator, layout: PackLayout, x: FloatArray, y: FloatArray
) -> FloatArray:
    """Return 0 inside the V-shaped cuts between columns, along two edges of the sheet."""
    offset_x, _ = compute_midline_offsets(layout, x, y)
    edge_distance = np.minimum(y, layout.size[1] - y)
    return to_float_array(edge_distance + offset_x * rng.uniform(1, 2) > rng.uniform(0.3, 0.9))


def sample_ridges(rng: Generator, layout: PackLayout, x: FloatArray, y: FloatArray) -> FloatArray:
    """Return the height of small ridges or dots midway between pockets, in pocket half-widths."""
    offset_x, offset_y = compute_midline_offsets(layout, x, y)
    radius, half_length = rng.uniform(0.12, 0.38), max(0, rng.uniform(-1.5, 3))
    across, along = (offset_x, offset_y) if rng.random() < 0.5 else (offset_y, offset_x)
    distance = np.hypot(across, np.maximum(along - half_length, 0)) / radius
    return to_float_array(np.maximum(1 - distance**2, 0) * radius * rng.uniform(0.3, 0.9))


def sample_fold(rng: Generator, x: FloatArray, y: FloatArray) -> FloatArray:
    """Return the height map of one straight crease across the sheet."""
    angle = rng.uniform(0, np.pi)
    across = x * float(np.cos(angle)) + y * float(np.sin(angle))
    distance = np.abs(across - rng.uniform(float(across.min()), float(across.max())))
    return to_float_array(np.exp(-distance / 10) * rng.normal(0, 1.5))


def build_sheet(design: PackDesign, pixels_per_unit: float) -> Sheet:
    rng = np.random.default_rng(design.texture_seed)
    width, height = (int(length * pixels_per_unit) for length in design.layout.size)
    x, y = create_coordinate_grid(height, width)
    radius = rng.uniform(0.15, 1.2) * pixels_per_unit + 2
    corner_distance = np.hypot(
        np.maximum(np.abs(x - width / 2) - width / 2 + radius + 1, 0),
        np.maximum(np.abs(y - height / 2) - height / 2 + radius + 1, 0),
    )
    relief = sample_knurling(rng, x, y, pixels_per_unit)
    relief += np.clip(radius - corner_distance, 0, 2) * rng.uniform(0, 0.8)
    emboss_batch_codes(rng, relief, pixels_per_unit)
    curvature = sample_noise(rng, x.shape, 3) * min(width, height) * rng.uniform(0.003, 0.035)
    curvature += sample_noise(rng, x.shape, 9) * min(width, height) * 0.008 * rng.random() ** 2

    is_perforated, dash_length = rng.random() < 0.5, pixels_per_unit * rng.uniform(0.2, 0.7)
    for axis, (across, along) in enumerate([(x[:1], y[:, :1]), (y[:, :1], x[:1])]):
        if is_perforated and rng.random() < 0.85:
            pitch = float(design.layout.pitch[axis]) * pixels_per_unit
            origin = float(design.layout.pocket_centres[0, axis]) * pixels_per_unit
            distance = np.abs((across - origin) % pitch - pitch / 2)
            dashes = along % dash_length < dash_length * rng.uniform(0.5, 1.1)
            relief -= np.clip(1.5 - distance, 0, 1) * dashes * rng.uniform(0.4, 2.5)
            curvature += distance * rng.normal(0, 0.04)

    if rng.random() < 0.15:
        ridges = sample_ridges(rng, design.layout, x / pixels_per_unit, y / pixels_per_unit)
        relief = np.where(ridges > 0, ridges * pixels_per_unit, relief)
    for _ in range(rng.integers(1, 6) if rng.random() < 0.25 else 0):
        relief += sample_fold(rng, x, y)

    mask = np.clip(radius - corner_distance, 0, 1)
    if rng.random() < 0.1:
        mask *= sample_notch_mask(rng, design.layout, x / pixels_per_unit, y / pixels_per_unit)
    colour = sample_printed_colour(rng, design, x.shape, pixels_per_unit)
    return Sheet(mask, relief, curvature, colour)
