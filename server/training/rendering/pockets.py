"""Height maps and masks of one pocket: its dome, its dents, its torn backing and its pills."""

from dataclasses import dataclass, replace

import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import Material, PackDesign, PocketShape
from training.rendering.textures import (
    FloatArray,
    blur_image,
    sample_noise,
    to_float_array,
)


@dataclass(frozen=True)
class PocketGrid:
    """Pixel positions around a pocket, in half-widths; `y` runs along its length."""

    x: FloatArray
    y: FloatArray
    pixels_per_unit: float

    def compute_inset(self, shape: PocketShape) -> FloatArray:
        """Return the signed distance to the outline: 1 at the centre, negative outside."""
        if shape.is_ellipse:
            return to_float_array(1 - np.hypot(self.x, self.y / shape.half_length))
        excess_x = np.abs(self.x) - 1 + shape.corner_radius
        excess_y = np.abs(self.y) - shape.half_length + shape.corner_radius
        outside = np.hypot(np.maximum(excess_x, 0), np.maximum(excess_y, 0))
        inside = np.minimum(np.maximum(excess_x, excess_y), 0)
        return to_float_array(shape.corner_radius - outside - inside)

    def compute_mask(self, inset: FloatArray) -> FloatArray:
        return to_float_array(np.clip(inset * self.pixels_per_unit + 0.5, 0, 1))

    def project_onto(self, angle: float) -> FloatArray:
        return to_float_array(self.x * float(np.cos(angle)) + self.y * float(np.sin(angle)))


def compute_profile(inset: FloatArray, wall_width: float, exponent: float) -> FloatArray:
    return to_float_array((1 - (1 - np.clip(inset / wall_width, 0, 1)) ** 2) ** exponent)


def build_dome(shape: PocketShape, inset: FloatArray) -> FloatArray:
    inner_inset = (inset - shape.rim_width) / (1 - shape.rim_width)
    wall = compute_profile(inner_inset, shape.wall_width, shape.wall_exponent)
    rim = compute_profile(inset, 0.1, 1) * shape.rim_width * 0.4
    crown = compute_profile(inner_inset, 1, 1)
    return to_float_array(shape.dome_height * (0.88 * wall + 0.12 * crown) + rim)


def sample_creases(rng: Generator, grid: PocketGrid, crease_count: int) -> FloatArray:
    """Return a piecewise planar surface, like crumpled foil."""
    surface = np.zeros_like(grid.x)
    for _ in range(crease_count):
        first, second = (
            np.abs(grid.project_onto(rng.uniform(0, np.pi)) - rng.uniform(-0.8, 0.8))
            for _ in range(2)
        )
        fold = np.minimum(first + second * rng.uniform(0, 0.5), rng.uniform(0.25, 0.8))
        surface += (fold - fold.mean()) * rng.uniform(-1, 1)
    return surface


def sample_dent_distance(rng: Generator, grid: PocketGrid) -> FloatArray:
    """Return a distance from the origin whose contours are round, lens-shaped or polygonal."""
    kind = rng.random()
    if kind < 0.08:
        return to_float_array(np.hypot(grid.x, grid.y) ** rng.uniform(1, 2))
    if kind < 0.45:
        angle = rng.normal(0, 0.7)
        across, along = grid.project_onto(angle), grid.project_onto(angle + np.pi / 2)
        valley = np.abs(across * rng.uniform(1, 2)) ** rng.uniform(1, 1.6)
        return to_float_array(valley + np.abs(along) ** rng.uniform(1, 2.5) * rng.uniform(0.4, 1))
    face_count = int(rng.integers(3, 7))
    turns = (np.arange(face_count) + rng.uniform(-0.3, 0.3, face_count)) / face_count
    faces = [
        grid.project_onto(angle) * rng.uniform(0.7, 1.6) + rng.uniform(-0.15, 0.1)
        for angle in (turns + rng.random()) * 2 * np.pi
    ]
    return to_float_array(np.maximum(np.max(faces, axis=0), rng.uniform(-0.2, 0.3)))


def crush_dome(
    rng: Generator, design: PackDesign, grid: PocketGrid, dome: FloatArray
) -> FloatArray:
    """Press polyhedral or rounded dents into `dome`."""
    shape, is_aluminium = design.pocket_shape, design.material is Material.ALUMINIUM
    peak, warp = float(dome.max()), rng.uniform(0.01, 0.14)
    crushed = dome
    # Plastic often springs back part of the way, leaving a smooth, shallow, off-centre dent.
    has_rebounded = design.material is Material.OPAQUE_PLASTIC and rng.random() < 0.5
    roughness = 0.05 if has_rebounded else rng.random() ** 1.3
    max_offset = 0.7 if has_rebounded else 0.3
    depth_range = (0.6, 1.25) if is_aluminium else (0.25, 0.6) if has_rebounded else (0.5, 1)
    for _ in range(1 if rng.random() < 0.65 else 2):
        length = shape.half_length * rng.uniform(0.6, 1.4)
        x = grid.x - rng.uniform(-0.7, 0.7) * max_offset + warp * sample_noise(rng, dome.shape, 5)
        y = (
            grid.y
            - rng.uniform(-1, 1) * max_offset * shape.half_length
            + warp * sample_noise(rng, dome.shape, 5)
        )
        dent_grid = replace(grid, x=x, y=to_float_array(y / length))
        distance = sample_dent_distance(rng, dent_grid)
        depth = rng.uniform(*depth_range)
        dent = peak * (1 - depth + depth * distance * rng.uniform(0.6, 1.4))
        dent += sample_creases(rng, grid, int(rng.integers(1, 6))) * 0.6 * roughness
        crushed = np.minimum(crushed, np.maximum(dent, -0.3 * dome))
    wrinkles = sample_creases(rng, grid, 4) * 0.5 * roughness
    wrinkles += np.abs(sample_noise(rng, dome.shape, 7)) * 0.12 * roughness * rng.random()
    softness = rng.uniform(0.01, 0.06 if design.material is Material.OPAQUE_PLASTIC else 0.03)
    displacement = crushed - dome + wrinkles * np.minimum(2 * dome / peak, 1)
    return dome + blur_image(displacement, softness * grid.pixels_per_unit)


def sample_tear_mask(rng: Generator, grid: PocketGrid, inset: FloatArray) -> FloatArray:
    """Return the opening in the backing: fully open, partly covered by flaps, or only a slit."""
    jitter = sample_noise(rng, inset.shape, 6) * rng.uniform(0.04, 0.15)
    jitter += sample_noise(rng, inset.shape, 16) * rng.uniform(0, 0.04)
    opening = inset - rng.uniform(0.06, 0.3) + jitter
    across = grid.project_onto(rng.uniform(0, 2 * np.pi)) + 2 * jitter
    kind = rng.random()
    if kind < 0.1:
        opening = np.minimum(opening, rng.uniform(0.03, 0.2) - np.abs(across))
    elif kind < 0.25:
        opening = np.minimum(opening, rng.uniform(0.02, 0.14) + across * 0.15 - opening)
    elif kind < 0.8:
        opening = np.minimum(opening, across + rng.uniform(-0.4, 0.9))
        second_flap = grid.project_onto(rng.uniform(0, 2 * np.pi)) + rng.uniform(0.3, 1.8)
        opening = np.minimum(opening, second_flap - jitter)
    return grid.compute_mask(np.minimum(opening, inset))
