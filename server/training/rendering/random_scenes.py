"""The two kinds of training example: a whole photo, and two close-ups of one pack."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from training.rendering.camera import simulate_camera
from training.rendering.lighting import sample_lighting
from training.rendering.pack import Viewpoint
from training.rendering.pack_design import PackDesign, sample_pack_design
from training.rendering.pack_layout import UNIT_CORNERS, LayoutOptions
from training.rendering.pocket_layers import PocketContents
from training.rendering.scene import Scene, Shot, render_scene
from training.rendering.surroundings import render_background
from training.rendering.textures import FloatArray, sample_log_uniform, to_float_array

WHOLE_PHOTO_SIZE = 320
NO_PACK_PROBABILITY = 0.05
COVERING_HAND_PROBABILITY = 0.1
CLOSE_UP_POCKET_COUNT = 4
CLOSE_UP_MARGIN = 6
CHANGE_PROBABILITY = 0.3


def sample_seed(rng: Generator) -> int:
    return int(rng.integers(2**31))


def sample_contents(rng: Generator, design: PackDesign) -> list[PocketContents]:
    full_probability = rng.random()
    return [
        PocketContents(rng.random() < full_probability, sample_seed(rng), sample_seed(rng))
        for _ in design.layout.pocket_centres
    ]


def sample_corners(rng: Generator, pack_size: FloatArray) -> FloatArray:
    """Return the pack's corners, in its own units, after rotation, stretch and perspective."""
    angle = rng.normal(0, 0.08) if rng.random() < 0.85 else rng.uniform(0, np.pi)
    angle += rng.integers(4) * np.pi / 2
    rotation = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    corners = (UNIT_CORNERS - 0.5 + rng.normal(0, 0.022, (4, 2))) * pack_size
    stretch = sample_log_uniform(rng, 0.83, 1.2)
    corners = corners @ rotation * [stretch, 1 / stretch]
    return to_float_array(corners - corners.min(axis=0))


def sample_shot(
    rng: Generator, design: PackDesign, image_shape: tuple[int, int], corners: FloatArray
) -> Shot:
    pixels_per_unit = float(np.sqrt(cv2.contourArea(corners) / design.layout.size.prod()))
    viewpoint = Viewpoint(
        slope=(rng.triangular(-0.55, 0, 0.55), rng.triangular(-0.55, 0, 0.55)),
        distance=sample_log_uniform(rng, 0.9, 3),
        pixels_per_unit=max(pixels_per_unit * 1.1, 11),
    )
    return Shot(
        image_shape, corners, viewpoint, sample_lighting(rng), sample_seed(rng), sample_seed(rng)
    )


def render_whole_photo(rng: Generator) -> Scene:
    size = WHOLE_PHOTO_SIZE
    if rng.random() < NO_PACK_PROBABILITY:
        image = simulate_camera(rng, render_background(rng, (size, size), sample_lighting(rng)))
        no_pockets, no_sheet = np.zeros((0, 5), np.float32), np.zeros((size, size), np.float32)
        return Scene(image, no_pockets, np.zeros_like(image), no_sheet)
    pocket_counts = range(3, rng.choice([10, 15, 15, 35]) + 1)
    design = sample_pack_design(rng, LayoutOptions(pocket_counts, stiffener_probability=0.18))
    corners = sample_corners(rng, design.layout.size)
    corners *= size * min((1 - 0.45 * rng.random() ** 2) / corners.max(), 0.16)
    corners += (size - corners.max(axis=0)) * rng.uniform(0.1, 0.9, 2)
    shot = sample_shot(rng, design, (size, size), corners)
    shot = replace(shot, has_covering_hand=rng.random() < COVERING_HAND_PROBABILITY)
    return render_scene(rng, design, sample_contents(rng, design), shot)


def sample_second_shot(rng: Generator, first: Shot) -> Shot:
    """Return a shot of the same pack after the phone, and sometimes the worker, has moved."""
    slope_x, slope_y = (slope * 0.8 + rng.normal(0, 0.1) for slope in first.viewpoint.slope)
    second = replace(
        first,
        corners=to_float_array(first.corners + rng.normal(0, CLOSE_UP_MARGIN / 2, (4, 2))),
        viewpoint=replace(first.viewpoint, slope=(slope_x, slope_y)),
    )
    if rng.random() < 0.6:
        second = replace(second, camera_seed=sample_seed(rng))
    if rng.random() < 0.55:
        second = replace(second, lighting=sample_lighting(rng))
    if rng.random() < 0.25:
        second = replace(second, background_seed=sample_seed(rng))
    return second


def sample_second_contents(rng: Generator, first: PocketContents) -> PocketContents:
    """Pockets are refilled as often as emptied, so photo order does not predict a label."""
    is_changed = rng.random() < CHANGE_PROBABILITY
    pose_seed = sample_seed(rng) if rng.random() < 0.5 else first.pose_seed
    return replace(first, is_full=first.is_full != is_changed, pose_seed=pose_seed)


def render_close_up_pair(rng: Generator) -> tuple[Scene, Scene]:
    """Return two photos of a small pack, with pockets in the same order."""
    pocket_counts = range(CLOSE_UP_POCKET_COUNT, CLOSE_UP_POCKET_COUNT + 1)
    design = sample_pack_design(rng, LayoutOptions(pocket_counts, stiffener_probability=0.06))
    pixels_per_unit = sample_log_uniform(rng, 20, 38) / design.pocket_shape.half_length**0.4
    corners = sample_corners(rng, design.layout.size) * pixels_per_unit + CLOSE_UP_MARGIN
    width, height = (int(length) + CLOSE_UP_MARGIN for length in corners.max(axis=0))
    shot = sample_shot(rng, design, (height, width), corners)
    contents = sample_contents(rng, design)
    first = render_scene(rng, design, contents, shot)
    second_contents = [sample_second_contents(rng, pocket) for pocket in contents]
    return first, render_scene(rng, design, second_contents, sample_second_shot(rng, shot))
