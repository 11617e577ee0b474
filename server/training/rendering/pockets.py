"""The outline and intact dome of one pocket."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import PocketShape
from training.rendering.textures import FloatArray, blur_image, to_float_array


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


def build_dome(shape: PocketShape, grid: PocketGrid) -> FloatArray:
    inset = grid.compute_inset(shape)
    inner_inset = (inset - shape.rim_width) / (1 - shape.rim_width)
    curved_wall = compute_profile(inner_inset, shape.wall_width, shape.wall_exponent)
    straight_wall = np.clip(inner_inset / shape.wall_width, 0, 1)
    wall = curved_wall + (straight_wall - curved_wall) * shape.wall_straightness
    crown = compute_profile(inner_inset, 1, 1)
    dome = shape.dome_height * (wall + (crown - wall) * shape.crown_ratio)
    dome += compute_profile(inset, 0.1, 1) * shape.rim_width * 0.5
    dome -= np.clip((inner_inset - 0.55) * 8, 0, 1) * shape.recess_depth
    return blur_image(to_float_array(dome), shape.fillet_radius * grid.pixels_per_unit)


def sample_creases(rng: Generator, grid: PocketGrid, crease_count: int) -> FloatArray:
    """Return a piecewise planar surface, like crumpled foil."""
    surface = np.zeros_like(grid.x)
    for _ in range(crease_count):
        axes = (grid.project_onto(rng.uniform(0, np.pi)) for _ in range(2))
        first, second = (np.abs(axis - axis.max() * rng.uniform(-0.5, 0.5)) for axis in axes)
        fold = np.minimum(first + second * rng.uniform(0, 0.5), rng.uniform(0.25, 0.8))
        surface += (fold - fold.mean()) * rng.uniform(-1, 1)
    return surface
