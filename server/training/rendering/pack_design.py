"""The random properties of one product. Lengths are in units of a pocket's half-width."""

from dataclasses import dataclass
from enum import Enum, auto

import numpy as np
from numpy.random import Generator

from training.rendering.pack_layout import LayoutOptions, PackLayout, sample_pack_layout
from training.rendering.textures import FloatArray, sample_colour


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
    wall_straightness: float = 0.0
    crown_ratio: float = 0.12
    recess_depth: float = 0.0
    fillet_radius: float = 0.02


@dataclass(frozen=True)
class PackDesign:
    material: Material
    pocket_shape: PocketShape
    layout: PackLayout
    sheet_colour: FloatArray
    film_tint: FloatArray
    pill_colours: tuple[FloatArray, FloatArray]
    pill_scale: float
    pill_roundness: float
    pill_side_height: float
    seal_clearance: float
    texture_seed: int

    @property
    def is_transparent(self) -> bool:
        return self.material in (Material.CLEAR, Material.TRAY)


def sample_pill_colour(rng: Generator) -> FloatArray:
    kind = rng.random()
    if kind < 0.48:
        return sample_colour(rng, (0, 0.07), (0.88, 0.98))
    if kind < 0.76:
        return sample_colour(rng, (0.08, 0.6), (0.6, 0.95))
    return sample_colour(rng, (0.3, 0.85), (0.35, 0.88))


def sample_pocket_shape(rng: Generator, material: Material) -> PocketShape:
    is_tray, is_aluminium = material is Material.TRAY, material is Material.ALUMINIUM
    max_length = 2.1 if is_tray or is_aluminium else 3.0
    half_length = 1.0 if rng.random() < 0.5 else rng.uniform(1.2, max_length)
    is_square = is_tray or rng.random() < 0.025
    is_slanted = half_length > 1 and not is_square and rng.random() < 0.18
    wall_width = rng.uniform(0.35, 1) if is_aluminium else rng.uniform(0.18, 0.95 - 0.5 * is_tray)
    return PocketShape(
        half_length=half_length,
        corner_radius=rng.uniform(0.25, 0.7) if is_square else 1.0,
        is_ellipse=not is_square and half_length < 2 and rng.random() < 0.4,
        angle=rng.uniform(-1, 1) if is_slanted else 0.0,
        dome_height=rng.uniform(0.4, 0.85) if is_aluminium else rng.uniform(0.5, 1.1),
        wall_width=wall_width,
        wall_exponent=rng.uniform(0.7, 1.4) if is_aluminium else rng.uniform(0.5, 0.9),
        rim_width=rng.uniform(0.08, 0.25) if rng.random() < 0.25 else 0.0,
        wall_straightness=rng.random() if is_aluminium and wall_width < 0.7 else 0.0,
        crown_ratio=0.45 * rng.random() ** 1.5,
        recess_depth=rng.uniform(-0.03, 0.06) if rng.random() < 0.07 else 0.0,
        fillet_radius=rng.uniform(0.015, 0.07 if is_aluminium else 0.05),
    )


def sample_pack_design(rng: Generator, layout_options: LayoutOptions) -> PackDesign:
    material = list(Material)[rng.choice(4, p=[0.52, 0.2, 0.24, 0.04])]
    shape = sample_pocket_shape(rng, material)
    extent = 1 + (shape.half_length - 1) * np.abs([np.sin(shape.angle), np.cos(shape.angle)])
    max_gap = {Material.TRAY: 0.6, Material.ALUMINIUM: 1.4}.get(material, 2.4)
    # A large stud in an opaque sheet could not be told from a full pocket.
    max_stud_radius = 1.25 if material is Material.CLEAR else 0.6
    layout = sample_pack_layout(rng, layout_options, extent, max_gap, max_stud_radius)
    is_matte = material in (Material.OPAQUE_PLASTIC, Material.TRAY)
    saturation = (0.1, 0.7) if rng.random() < 0.04 else (0, 0.05)
    is_tinted = material is Material.CLEAR and rng.random() < 0.06
    pill_colour = sample_pill_colour(rng)
    is_two_tone = shape.half_length > 1.8 and rng.random() < 0.55
    return PackDesign(
        material=material,
        pocket_shape=shape,
        layout=layout,
        sheet_colour=sample_colour(rng, saturation, (0.8, 0.96) if is_matte else (0.75, 0.95)),
        film_tint=sample_colour(rng, (0.2, 0.85) if is_tinted else (0, 0.03), (0.9, 1)),
        pill_colours=(pill_colour, sample_pill_colour(rng) if is_two_tone else pill_colour),
        pill_scale=(0.96 - 0.36 * rng.random() ** 1.5) * (1 - shape.rim_width * 0.8),
        pill_roundness=1.0 if is_two_tone else rng.uniform(0.12, 1),
        pill_side_height=shape.dome_height * rng.uniform(0.2, 0.75),
        seal_clearance=max(0, rng.uniform(-0.15, 0.22)),
        texture_seed=int(rng.integers(2**31)),
    )
