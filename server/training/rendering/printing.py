"""The ink on a sheet: repeated text, a label beside each pocket and a logo."""

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import Material, PackDesign
from training.rendering.textures import (
    FloatArray,
    blend_images,
    blur_image,
    sample_colour,
    sample_text_mask,
    to_float_array,
)


def stamp_mask(ink_mask: FloatArray, stamp: FloatArray, centre: FloatArray) -> None:
    matrix = np.column_stack([np.eye(2), centre - np.divide(stamp.shape[::-1], 2)])
    np.maximum(ink_mask, cv2.warpAffine(stamp, matrix, ink_mask.shape[::-1]), out=ink_mask)


def sample_word(rng: Generator, height: float, aspect_ratio: float) -> FloatArray:
    """Return the mask of one line of bold characters, `height` pixels high."""
    text = sample_text_mask(rng, (int(height), int(height * aspect_ratio)), height)
    return to_float_array(np.clip(blur_image(text, height * 0.03) * rng.uniform(1.5, 5), 0, 1))


def sample_logo(rng: Generator, pixels_per_unit: float) -> FloatArray:
    is_roundel, height = rng.random() < 0.25, pixels_per_unit * rng.uniform(1, 2.8)
    logo = sample_word(rng, height, 1 if is_roundel else rng.uniform(1.5, 4))
    if is_roundel:
        radius = len(logo) // 2
        cv2.circle(logo, (radius, radius), int(radius * 0.85), (1,), 1 + radius // 6)
    return logo


def sample_printed_colour(
    rng: Generator, design: PackDesign, shape: tuple[int, ...], pixels_per_unit: float
) -> FloatArray:
    layout, ink_mask = design.layout, np.zeros(shape, np.float32)
    if rng.random() < (0.6 if design.material is Material.TRAY else 0.07):
        text = sample_text_mask(rng, shape, pixels_per_unit * rng.uniform(0.35, 1.1))
        ink_mask += text * rng.uniform(0.3, 1)
    elif rng.random() < 0.1:
        label_height = pixels_per_unit * rng.uniform(0.5, 0.9)
        for centre in layout.pocket_centres + layout.pitch * [0, 0.5]:
            stamp_mask(ink_mask, sample_word(rng, label_height, 2), centre * pixels_per_unit)
    if layout.logo_centre is not None and rng.random() < 0.8:
        logo = sample_logo(rng, pixels_per_unit)
        stamp_mask(ink_mask, logo, layout.logo_centre * pixels_per_unit)
    ink = sample_colour(rng, (0, 1), (0, 0.6))
    return blend_images(design.sheet_colour, ink, ink_mask * rng.uniform(0.7, 1))
