"""What a thumb does to a pocket's dome. Lengths are in pocket half-widths."""

from dataclasses import replace

import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import Material, PackDesign, PocketShape
from training.rendering.pockets import PocketGrid, sample_creases
from training.rendering.textures import (
    FloatArray,
    blur_image,
    sample_log_uniform,
    sample_noise,
    to_float_array,
)

# The chance that a dome springs most of the way back.
REBOUND_PROBABILITIES = {
    Material.ALUMINIUM: 0.02,
    Material.OPAQUE_PLASTIC: 0.4,
    Material.CLEAR: 0.4,
    Material.TRAY: 0.6,
}
# Of an intact dome, as a fraction of its height.
MAX_WAVINESS = {
    Material.ALUMINIUM: 0.015,
    Material.OPAQUE_PLASTIC: 0.008,
    Material.CLEAR: 0.04,
    Material.TRAY: 0.04,
}


def warp_grid(rng: Generator, grid: PocketGrid, amplitude: float) -> PocketGrid:
    x, y = (axis + sample_noise(rng, axis.shape, 5) * amplitude for axis in (grid.x, grid.y))
    return replace(grid, x=x, y=y)


def sample_dent_distance(rng: Generator, grid: PocketGrid, is_round: bool) -> FloatArray:
    """Return a distance from the origin whose contours are round, lens-shaped or polygonal."""
    kind = rng.random()
    if kind < 0.1:
        return to_float_array(np.hypot(grid.x, grid.y) ** rng.uniform(1, 2.5))
    if kind < 0.52:
        angle = rng.normal(0, 1.5 if is_round else 0.5)
        across, along = grid.project_onto(angle), grid.project_onto(angle + np.pi / 2)
        valley = np.abs(across * rng.uniform(0.9, 1.8)) ** rng.uniform(1, 1.5)
        return to_float_array(valley + np.abs(along) ** rng.uniform(1, 2.5) * rng.uniform(0.2, 0.9))
    face_count = int(rng.integers(3, 7))
    turns = (np.arange(face_count) + rng.uniform(-0.3, 0.3, face_count)) / face_count
    faces = [
        grid.project_onto(angle) * rng.uniform(0.7, 1.6) + rng.uniform(-0.15, 0.1)
        for angle in (turns + rng.random()) * 2 * np.pi
    ]
    return to_float_array(np.maximum(np.max(faces, axis=0), rng.uniform(-0.2, 0.4)))


def sample_kink(
    rng: Generator, shape: PocketShape, grid: PocketGrid, angle: float, length: float
) -> FloatArray:
    """Return the depth of a buckle that starts at a point on the wall and fades inwards."""
    radius = rng.uniform(0.7, 0.95)
    apex_x, apex_y = np.cos(angle) * radius, np.sin(angle) * (shape.half_length - 1 + radius)
    local = replace(grid, x=grid.x - float(apex_x), y=grid.y - float(apex_y))
    heading = np.arctan2(-apex_y, -apex_x) + rng.normal(0, 0.35)
    along = np.maximum(local.project_onto(heading), 1e-3)
    half_width = along * rng.uniform(0.4, 1.1)
    across = np.minimum(np.abs(local.project_onto(heading + np.pi / 2)) / half_width, 1)
    cross_section = half_width * (1 - across ** rng.uniform(1, 2))
    return to_float_array(cross_section * np.exp(-along / length) * rng.uniform(1, 2.4))


def sample_dimple(rng: Generator, shape: PocketShape, grid: PocketGrid, angle: float) -> FloatArray:
    """Return the depth of a small lens-shaped dent on the dome's shoulder."""
    radius = rng.uniform(0.45, 0.75)
    centre_x, centre_y = np.cos(angle) * radius, np.sin(angle) * (shape.half_length - 1 + radius)
    local = replace(grid, x=grid.x - float(centre_x), y=grid.y - float(centre_y))
    heading = angle + rng.normal(0, 0.6)
    across = np.abs(local.project_onto(heading)) / rng.uniform(0.25, 0.5)
    along = local.project_onto(heading + np.pi / 2) / rng.uniform(0.4, 0.8)
    return to_float_array(np.maximum(1 - across**1.3 - along**2, 0) * rng.uniform(0.15, 0.35))


def press_dome(
    rng: Generator, shape: PocketShape, grid: PocketGrid, dome: FloatArray, depth: float
) -> FloatArray:
    """Return `dome` with one dent, `depth` times the dome's height at its deepest."""
    x = grid.x - rng.normal(0, 0.14)
    y = (grid.y / shape.half_length - rng.normal(0, 0.18)) * rng.uniform(0.75, 1.4)
    dent_grid = replace(grid, x=x, y=to_float_array(y))
    distance = sample_dent_distance(rng, dent_grid, shape.half_length == 1)
    dent = dome.max() * (1 - depth + depth * distance * rng.uniform(0.5, 1.25))
    return to_float_array(np.minimum(dome, np.maximum(dent, -0.3 * dome)))


def sample_rebounded_dome(
    rng: Generator, shape: PocketShape, grid: PocketGrid, dome: FloatArray
) -> FloatArray:
    kink_count = int(rng.choice([1, 2, 3, 4], p=[0.2, 0.45, 0.25, 0.1]))
    first_angle = np.pi / 2 + np.pi * rng.integers(2) + rng.normal(0, 1.6 / shape.half_length**1.5)
    dented = dome
    if rng.random() < 0.6:
        dented = press_dome(rng, shape, grid, dome, rng.uniform(0.12, 0.55))
    angles = first_angle + np.arange(kink_count) * 2 * np.pi / kink_count
    kinks = [
        sample_kink(rng, shape, grid, angle + rng.normal(0, 0.3), rng.uniform(0.22, 0.8))
        for angle in angles
    ]
    if rng.random() < 0.3:
        kinks[0] = sample_dimple(rng, shape, grid, first_angle)
    return to_float_array(dented - np.max(kinks, axis=0) * dome / shape.dome_height)


def sample_collapsed_dome(
    rng: Generator, shape: PocketShape, grid: PocketGrid, dome: FloatArray
) -> FloatArray:
    dented = dome * (rng.uniform(0.4, 0.9) if rng.random() < 0.2 else 1)
    for _ in range(1 if rng.random() < 0.7 else 2):
        dented = press_dome(rng, shape, grid, dented, rng.uniform(0.55, 1.25))
    roughness = rng.random() ** 2.3
    folds = sample_creases(rng, grid, int(rng.integers(3, 10))) * 0.7 * roughness
    folds += np.abs(sample_noise(rng, dome.shape, 8)) * 0.12 * roughness * rng.random()
    for angle in rng.uniform(0, 2 * np.pi, rng.integers(0, 4)):
        folds -= sample_kink(rng, shape, grid, angle, rng.uniform(0.2, 0.5))
    return to_float_array(dented + folds * np.minimum(2 * dome / shape.dome_height, 1))


def crush_dome(
    rng: Generator, design: PackDesign, grid: PocketGrid, dome: FloatArray
) -> FloatArray:
    """Return the height map of an emptied pocket."""
    has_rebounded = rng.random() < REBOUND_PROBABILITIES[design.material]
    sample_dome = sample_rebounded_dome if has_rebounded else sample_collapsed_dome
    warped_grid = warp_grid(rng, grid, rng.uniform(0.005, 0.08))
    displacement = sample_dome(rng, design.pocket_shape, warped_grid, dome) - dome
    # A fold in a thin shell is sharp at the wall and rounder towards the middle.
    sharp, smooth = (
        blur_image(displacement, radius * grid.pixels_per_unit)
        for radius in (rng.uniform(0.01, 0.04), sample_log_uniform(rng, 0.02, 0.2))
    )
    weight = np.clip((grid.compute_inset(design.pocket_shape) - 0.3) * 2, 0, 1)
    return to_float_array(dome + sharp + (smooth - sharp) * weight)


def scuff_dome(
    rng: Generator, design: PackDesign, grid: PocketGrid, dome: FloatArray
) -> FloatArray:
    """Return the height map of a full pocket, with the small marks that handling leaves."""
    waviness = MAX_WAVINESS[design.material] * rng.random() ** 3
    dome = dome * (1 + sample_noise(rng, dome.shape, 7) * waviness)
    if rng.random() < (0.15 if design.material is Material.ALUMINIUM else 0.04):
        distance = np.hypot(grid.x - rng.uniform(-0.7, 0.7), grid.y - rng.uniform(-0.7, 0.7))
        radius = rng.uniform(0.05, 0.22)
        dome *= 1 - np.exp(-np.square(distance / radius)) * radius * rng.uniform(0.05, 0.3)
    if design.is_transparent and rng.random() < 0.12:
        angle = rng.uniform(0, 2 * np.pi)
        dome *= 1 - sample_kink(rng, design.pocket_shape, grid, angle, rng.uniform(0.15, 0.4))
    return dome
