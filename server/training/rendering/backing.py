"""The torn foil under an emptied transparent pocket."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from training.rendering.pockets import PocketGrid, sample_creases
from training.rendering.textures import FloatArray, sample_noise, sample_text_mask, to_float_array

# The chance that a tear runs past the pocket's outline, into the seal.
PEELING_PROBABILITY = 0.4


@dataclass(frozen=True)
class TornBacking:
    opening_mask: FloatArray
    height_map: FloatArray
    shade: FloatArray


def sample_opening_inset(
    rng: Generator, grid: PocketGrid, inset: FloatArray, flap_shift: float
) -> FloatArray:
    """Return the signed distance into a slit, the gap round a closed flap, or an open hole."""
    jitter = sample_creases(rng, grid, 4) * rng.uniform(0.1, 0.5)
    jitter += sample_noise(rng, inset.shape, 16) * rng.uniform(0, 0.025)
    opening = inset - rng.uniform(-0.04, 0.22) + jitter
    if rng.random() < PEELING_PROBABILITY:
        opening += np.maximum(sample_noise(rng, inset.shape, 8), 0) * rng.uniform(0.05, 0.2)
    angle, kind = rng.uniform(0, 2 * np.pi), rng.random()
    across = grid.project_onto(angle) + 2 * jitter
    if kind < 0.1:
        opening = np.minimum(opening, rng.uniform(0.01, 0.15) + flap_shift / 3 - np.abs(across))
    elif kind < 0.3:
        gap_width = rng.uniform(-0.03, 0.1) + across * 0.15 + flap_shift / 3
        opening = np.minimum(opening, gap_width - opening)
    elif kind < 0.78:
        opposite = grid.project_onto(angle + rng.normal(np.pi, 0.9)) - jitter
        opening = np.minimum(opening, across + rng.uniform(-0.3, 0.9) + flap_shift)
        opening = np.minimum(opening, opposite + rng.uniform(0.2, 1.4))
    return to_float_array(np.minimum(opening, inset + 0.22))


def sample_torn_backing(
    rng: Generator, pose_rng: Generator, grid: PocketGrid, inset: FloatArray
) -> TornBacking:
    """`rng` decides how the foil tore, and `pose_rng` where its flap hangs."""
    opening = sample_opening_inset(rng, grid, inset, flap_shift=pose_rng.normal(0, 0.15))
    flap = sample_creases(rng, grid, int(rng.integers(3, 9))) * rng.uniform(0.05, 0.6)
    slope_x, slope_y = (rng.normal(0, 0.3 * rng.random(), 2) + pose_rng.normal(0, 0.05, 2)).tolist()
    flap += grid.x * slope_x + grid.y * slope_y
    edge = np.clip(1 + opening / rng.uniform(0.05, 0.2), 0, 1)
    height_map = (flap + edge**2 * rng.uniform(-0.08, 0.08)) * np.clip(inset * 6, 0, 1)
    # A flap that hangs below the sheet lies in its shadow.
    shade = 1 - np.clip(inset * 8 - 0.5, 0, 1) * max(0, rng.uniform(-1, 0.8))
    if rng.random() < 0.15:
        text = sample_text_mask(rng, inset.shape, grid.pixels_per_unit * rng.uniform(0.3, 0.8))
        is_folded_over = (inset > 0.2) & (grid.project_onto(rng.uniform(0, 2 * np.pi)) > -0.2)
        shade *= 1 - text * is_folded_over * rng.uniform(0.3, 0.9)
    return TornBacking(
        grid.compute_mask(opening), to_float_array(height_map), to_float_array(shade)
    )
