"""The random properties of one product. Lengths are in units of a pocket's half-width."""

from dataclasses import dataclass
from enum import Enum, auto

import numpy as np
from numpy.random import Generator

from training.rendering.textures import FloatArray, sample_colour, to_float_array


class Material(Enum):
    CLEAR = auto()
    ALUMINIUM = auto()
    OPAQUE_PLASTIC = auto()
    TRAY = auto()


@dataclass(frozen=True)
class PocketShape:
    half_length: float
    corner_radius: float
    is_ellipse: bool
    angle: float
    dome_height: float
    wall_width: float
    wall_exponent: float
    rim_width: float


@dataclass(frozen=True)
class PackDesign:
    material: Material
    pocket_shape: PocketShape
    pocket_centres: FloatArray
    pitch: tuple[float, float]
    size: tuple[float, float]
    sheet_colour: FloatArray
    film_tint: FloatArray
    metalness: float
    pill_colours: tuple[FloatArray, FloatArray]
    pill_scale: float
    pill_roundness: float
    texture_seed: int

    @property
    def is_transparent(self) -> bool:
        return self.material in (Material.CLEAR, Material.TRAY)


def sample_pill_colour(rng: Generator) -> FloatArray:
    kind = rng.random()
    if kind < 0.42:
        return sample_colour(rng, (0, 0.1), (0.78, 1))
    if kind < 0.82:
        return sample_colour(rng, (0.1, 0.7), (0.5, 1))
    return sample_colour(rng, (0.5, 0.95), (0.3, 0.9))


def sample_pocket_shape(rng: Generator, material: Material) -> PocketShape:
    is_tray, is_aluminium = material is Material.TRAY, material is Material.ALUMINIUM
    max_length = 2.1 if is_tray or is_aluminium else 3.0
    half_length = 1.0 if rng.random() < 0.5 else rng.uniform(1.2, max_length)
    is_square = is_tray or rng.random() < 0.02
    is_slanted = half_length > 1 and not is_square and rng.random() < 0.18
    return PocketShape(
        half_length=half_length,
        corner_radius=rng.uniform(0.2, 0.6) if is_square else 1.0,
        is_ellipse=not is_square and half_length < 2 and rng.random() < 0.4,
        angle=rng.uniform(-1, 1) if is_slanted else 0.0,
        dome_height=rng.uniform(0.3, 0.8) if is_aluminium else rng.uniform(0.4, 0.95),
        wall_width=rng.uniform(0.4, 1) if is_aluminium else rng.uniform(0.15, 1 - 0.6 * is_tray),
        wall_exponent=rng.uniform(0.6, 1.6) if is_aluminium else rng.uniform(0.5, 1),
        rim_width=rng.uniform(0.08, 0.25) if rng.random() < 0.35 else 0.0,
    )


def sample_grid_cells(rng: Generator, pitch: FloatArray, max_count: int) -> FloatArray:
    """Return (column, row) positions, some grids with gaps or staggered rows."""
    while True:
        column_count, row_count = rng.integers(1, min(7, max_count // 2) + 1, 2).tolist()
        aspect_ratio = column_count * pitch[0] / (row_count * pitch[1])
        if 3 <= column_count * row_count <= max_count and 0.3 < aspect_ratio < 3.3:
            break
    cells = to_float_array(list(np.ndindex(column_count, row_count)))
    if rng.random() < 0.12:
        cells[:, 0] += cells[:, 1] % 2 / 2
    if len(cells) > 5 and rng.random() < 0.4:
        gap_count = 1 if rng.random() < 0.6 else int(rng.integers(1, len(cells) // 2))
        cells = np.delete(cells, rng.choice(len(cells), gap_count, replace=False), axis=0)
    return to_float_array(cells - cells.min(axis=0))


def sample_pack_design(rng: Generator, max_pocket_count: int) -> PackDesign:
    material = list(Material)[rng.choice(4, p=[0.45, 0.22, 0.29, 0.04])]
    shape = sample_pocket_shape(rng, material)
    extent = 1 + (shape.half_length - 1) * np.abs([np.sin(shape.angle), np.cos(shape.angle)])
    max_gap = {Material.TRAY: 0.6, Material.ALUMINIUM: 1.4}.get(material, 2.4)
    pitch = 2 * extent + (0.2 + max_gap * rng.random() ** 1.6) * rng.uniform(0.6, 1.3, 2)
    margin = extent + rng.uniform(0.3, 1.5, 2)
    centres = sample_grid_cells(rng, pitch, max_pocket_count) * pitch + margin
    size = centres.max(axis=0) + margin + rng.uniform(0, 1.6, 2) * (rng.random(2) < 0.3)
    is_matte = material in (Material.OPAQUE_PLASTIC, Material.TRAY)
    saturation = (0.2, 0.8) if rng.random() < 0.05 else (0, 0.07)
    is_tinted = material is Material.CLEAR and rng.random() < 0.08
    pill_colour = sample_pill_colour(rng)
    is_two_tone = shape.half_length > 1.8 and rng.random() < 0.55
    return PackDesign(
        material=material,
        pocket_shape=shape,
        pocket_centres=to_float_array(centres),
        pitch=(float(pitch[0]), float(pitch[1])),
        size=(float(size[0]), float(size[1])),
        sheet_colour=sample_colour(rng, saturation, (0.55, 0.85) if is_matte else (0.42, 0.78)),
        film_tint=sample_colour(rng, (0.2, 0.85) if is_tinted else (0, 0.03), (0.9, 1)),
        metalness=rng.uniform(0, 0.2) if is_matte else 1 - 0.5 * rng.random() ** 2,
        pill_colours=(pill_colour, sample_pill_colour(rng) if is_two_tone else pill_colour),
        pill_scale=rng.uniform(0.72, 0.96) * (1 - shape.rim_width * 0.8),
        pill_roundness=1.0 if is_two_tone else rng.uniform(0.12, 1),
        texture_seed=int(rng.integers(2**31)),
    )
