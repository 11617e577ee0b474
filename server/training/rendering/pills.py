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
    sample_log_uniform,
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
    engraving_depth: FloatArray
    shade: FloatArray


def sample_score_distance(rng: Generator, grid: PocketGrid, is_round: bool) -> FloatArray:
    """Return the distance to the nearest of up to two score lines, limited to 1."""
    distance = np.ones_like(grid.x)
    line_count = rng.choice(3, p=[0.42, 0.33, 0.25] if is_round else [0.65, 0.35, 0])
    for axis in (grid.y, grid.x)[:line_count]:
        distance = np.minimum(distance, np.abs(axis))
    return distance


def sample_imprint(rng: Generator, grid: PocketGrid) -> FloatArray:
    """Return the mask of one line of characters through the pill's centre."""
    text = blur_image(sample_text_mask(rng, (24, 160), line_height=24), 0.8)
    scale = sample_log_uniform(rng, 12, 40)
    return to_float_array(
        cv2.remap(text, 80 + grid.y * scale, 12 + grid.x * scale, cv2.INTER_LINEAR)
    )


def sample_face(rng: Generator, grid: PocketGrid, inset: FloatArray, is_round: bool) -> PillFace:
    score_distance = sample_score_distance(rng, grid, is_round)
    engraving = score_mask = np.maximum(1 - score_distance / rng.uniform(0.04, 0.18), 0)
    # The face of a snap tablet slopes down towards its score lines.
    valley = (1 - score_distance) ** rng.uniform(1, 5) * max(0, rng.uniform(-0.2, 0.15))
    shade = 1 - score_mask * rng.uniform(0, 0.3)
    if rng.random() < 0.45:
        imprint = sample_imprint(rng, grid) * (inset > 0.3)
        is_printed = rng.random() < 0.2
        shade *= 1 - imprint * (rng.uniform(0.5, 1) if is_printed else rng.uniform(0, 0.3))
        engraving = score_mask if is_printed else np.maximum(score_mask, imprint * 0.6)
    return PillFace(engraving * rng.uniform(0.02, 0.17) + valley, to_float_array(shade))


def sample_pill_inset(rng: Generator, design: PackDesign, grid: PocketGrid) -> FloatArray:
    """Return the signed distance into a pill that follows its pocket, or is lobed or notched."""
    shape = design.pocket_shape
    inset = (grid.compute_inset(shape) - 1) / design.pill_scale + 1
    if shape.half_length == 1 and rng.random() < 0.12:
        lobe_count = int(rng.choice([2, 3, 4, 5, 6, 8]))
        lobes = 1 + np.cos(np.arctan2(grid.y, grid.x) * lobe_count)
        inset -= (1 - inset) * lobes * rng.uniform(0.1, 0.3) / lobe_count
    elif rng.random() < 0.15:
        notch = np.maximum(1 - np.abs(grid.y) / rng.uniform(0.08, 0.25), 0)
        inset -= (1 - inset) * notch * rng.uniform(0.08, 0.4)
    return to_float_array(inset)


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
    shortening = (shape.half_length - 1) * 0.2 * product_rng.random() ** 2
    grid = replace(grid, y=grid.y * (1 + shortening) + shortening * rng.uniform(-1.5, 1.5))
    inset = sample_pill_inset(product_rng, design, grid)
    face = sample_face(face_rngs[rng.integers(2)], grid, inset, shape.half_length == 1)
    height_map = compute_profile(inset, roundness, 0.6) * roundness * product_rng.uniform(0.3, 0.7)
    height_map += compute_profile(inset, 1, 1) * max(0, product_rng.uniform(-0.1, 0.25))
    height_map += grid.x * rng.normal(0, 0.07) - face.engraving_depth
    speckles = sample_noise(rng, inset.shape, 28) * 0.2 * product_rng.random() ** 8
    speckles += sample_noise(rng, inset.shape, 6) * 0.2 * product_rng.random() ** 8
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
