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
    to_float_array,
)


@dataclass(frozen=True)
class Pills:
    mask: FloatArray
    height_map: FloatArray
    colour: FloatArray


def sample_score_lines(rng: Generator, grid: PocketGrid, is_round: bool) -> FloatArray:
    lines, width = np.zeros_like(grid.x), rng.uniform(0.05, 0.2)
    angle = rng.uniform(0, np.pi) if is_round else np.pi / 2
    for index in range(rng.choice(3, p=[0.4, 0.38, 0.22] if is_round else [0.65, 0.35, 0])):
        lines = np.maximum(lines, 1 - np.abs(grid.project_onto(angle + index * np.pi / 2)) / width)
    return lines


def sample_imprint(rng: Generator, grid: PocketGrid, is_round: bool) -> FloatArray:
    """Return the mask of one line of characters through the pill's centre."""
    text = blur_image(sample_text_mask(rng, (24, 160), line_height=24), 0.8)
    angle, scale = rng.uniform(0, np.pi) if is_round else np.pi / 2, rng.uniform(14, 36)
    along, across = grid.project_onto(angle), grid.project_onto(angle + np.pi / 2)
    return to_float_array(
        cv2.remap(text, 80 + along * scale, 12 + across * scale, cv2.INTER_LINEAR)
    )


def sample_single_pill(rng: Generator, design: PackDesign, grid: PocketGrid) -> Pills:
    clearance, half_length = 1 - design.pill_scale, design.pocket_shape.half_length
    offset_x, offset_y = (rng.uniform(-0.6, 0.6) * clearance for _ in range(2))
    shortening = 1 + (half_length - 1) * rng.uniform(0, 0.06)
    grid = replace(grid, x=grid.x - offset_x, y=grid.y * shortening - offset_y)
    inset = (grid.compute_inset(design.pocket_shape) - clearance) / design.pill_scale
    markings = sample_score_lines(rng, grid, half_length == 1)
    inset -= markings * 0.25 * rng.random() ** 3
    shade = 1 + sample_noise(rng, inset.shape, 24) * 0.06 * rng.random() ** 4
    if rng.random() < 0.5:
        imprint = sample_imprint(rng, grid, half_length == 1) * (inset > 0.3)
        if rng.random() < 0.2:
            shade *= 1 - imprint * rng.uniform(0.4, 1)
        else:
            markings = np.maximum(markings, imprint)
    shade *= 1 - markings * rng.uniform(0, 0.3)
    height_map = compute_profile(inset, design.pill_roundness, 0.6) * design.pill_roundness * 0.6
    height_map += compute_profile(inset, 1, 1) * rng.uniform(0, 0.15)
    first, second = design.pill_colours[:: int(rng.choice([-1, 1]))]
    colour = blend_images(first, second, grid.compute_mask(grid.y - rng.uniform(-0.3, 0.3)))
    return Pills(
        mask=grid.compute_mask(inset),
        height_map=height_map - markings * rng.uniform(0.02, 0.12),
        colour=colour * shade[..., None],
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
