"""Height maps and colours of the tablets and capsules inside one pocket."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.pack_design import Material, PackDesign, sample_pill_colour
from training.rendering.pockets import PocketGrid, compute_profile
from training.rendering.textures import (
    FloatArray,
    blend_images,
    blur_image,
    sample_noise,
    sample_text_mask,
    tint_mask,
    to_float_array,
)


@dataclass(frozen=True)
class Pills:
    mask: FloatArray
    height_map: FloatArray
    colour: FloatArray


@dataclass(frozen=True)
class PillFace:
    score_mask: FloatArray
    engraving_depth: FloatArray
    shade: FloatArray


def sample_score_lines(rng: Generator, grid: PocketGrid, is_round: bool) -> FloatArray:
    lines, width = np.zeros_like(grid.x), rng.uniform(0.04, 0.18)
    line_count = rng.choice(3, p=[0.4, 0.37, 0.23] if is_round else [0.65, 0.35, 0])
    for axis in (grid.y, grid.x)[:line_count]:
        lines = np.maximum(lines, 1 - np.abs(axis) / width)
    return lines


def sample_imprint(rng: Generator, grid: PocketGrid) -> FloatArray:
    """Return the mask of one line of characters through the pill's centre."""
    text = blur_image(sample_text_mask(rng, (24, 160), line_height=24), 0.8)
    scale = rng.uniform(14, 40)
    return to_float_array(
        cv2.remap(text, 80 + grid.y * scale, 12 + grid.x * scale, cv2.INTER_LINEAR)
    )


def sample_face(rng: Generator, grid: PocketGrid, inset: FloatArray, is_round: bool) -> PillFace:
    engraving = score_mask = sample_score_lines(rng, grid, is_round)
    shade = 1 - score_mask * rng.uniform(0, 0.3)
    if rng.random() < 0.45:
        imprint = sample_imprint(rng, grid) * (inset > 0.3)
        is_printed = rng.random() < 0.2
        shade *= 1 - imprint * (rng.uniform(0.5, 1) if is_printed else rng.uniform(0, 0.3))
        engraving = score_mask if is_printed else np.maximum(score_mask, imprint * 0.6)
    return PillFace(score_mask, engraving * rng.uniform(0.02, 0.17), to_float_array(shade))


def sample_pill_grid(rng: Generator, design: PackDesign, grid: PocketGrid) -> PocketGrid:
    """Return coordinates centred on a pill that has slid, turned and tipped inside its pocket."""
    clearance, half_length = 1 - design.pill_scale, design.pocket_shape.half_length
    offset_x, offset_y = (rng.uniform(-0.6, 0.6) * clearance for _ in range(2))
    grid = replace(grid, x=grid.x - offset_x, y=grid.y - offset_y)
    foreshortening = 1 + 0.35 * rng.random() ** 12
    max_angle = np.pi / 2 if half_length == 1 else clearance * 0.4 / half_length
    angle = rng.uniform(-max_angle, max_angle) + np.pi * rng.integers(2)
    across, along = grid.project_onto(angle), grid.project_onto(angle + np.pi / 2)
    return replace(grid, x=across * foreshortening, y=along)


def sample_single_pill(rng: Generator, design: PackDesign, grid: PocketGrid) -> Pills:
    """Every pill of a product has the same shape and the same two faces."""
    product_rng, *face_rngs = np.random.default_rng(design.texture_seed).spawn(3)
    shape, roundness = design.pocket_shape, design.pill_roundness
    grid = sample_pill_grid(rng, design, grid)
    grid = replace(grid, y=grid.y * (1 + (shape.half_length - 1) * product_rng.uniform(0, 0.08)))
    inset = (grid.compute_inset(shape) - 1) / design.pill_scale + 1
    face = sample_face(face_rngs[rng.integers(2)], grid, inset, shape.half_length == 1)
    inset -= face.score_mask * 0.25 * product_rng.random() ** 3
    height_map = compute_profile(inset, roundness, 0.6) * roundness * product_rng.uniform(0.3, 0.7)
    height_map += compute_profile(inset, 1, 1) * max(0, product_rng.uniform(-0.1, 0.25))
    height_map += grid.x * rng.normal(0, 0.07) - face.engraving_depth
    speckles = sample_noise(rng, inset.shape, 28) * 0.2 * product_rng.random() ** 8
    colour = blend_images(
        *design.pill_colours, grid.compute_mask(grid.y - product_rng.uniform(0, 0.3))
    )
    return Pills(
        grid.compute_mask(inset), height_map, colour * tint_mask(face.shade * np.exp(speckles))
    )


def sample_tray_pills(rng: Generator, design: PackDesign, grid: PocketGrid) -> Pills:
    empty = np.zeros_like(grid.x)
    pills = Pills(empty, empty, np.zeros((*empty.shape, 3), np.float32))
    for _ in range(rng.integers(1, 7)):
        radius, angle = rng.uniform(0.22, 0.4), rng.uniform(0, np.pi)
        offset_y = rng.uniform(-1, 1) * (design.pocket_shape.half_length - 0.6)
        local = replace(grid, x=grid.x - rng.uniform(-0.45, 0.45), y=grid.y - offset_y)
        along = local.project_onto(angle) / max(1, rng.uniform(0.2, 1.8))
        inset = radius - np.hypot(along, local.project_onto(angle + np.pi / 2))
        mask = grid.compute_mask(inset)
        pills = Pills(
            mask=np.maximum(pills.mask, mask),
            height_map=pills.height_map * (1 - mask) + compute_profile(inset, radius, 0.6) * 0.15,
            colour=blend_images(pills.colour, sample_pill_colour(rng), mask),
        )
    return pills


def sample_pills(rng: Generator, design: PackDesign, grid: PocketGrid) -> Pills:
    if design.material is Material.TRAY:
        return sample_tray_pills(rng, design, grid)
    return sample_single_pill(rng, design, grid)
