"""Recognises a pack that may continue outside the frame, or under a hand or another object."""

from collections.abc import Iterator

import cv2
import numpy as np

from homeround.verifications.vision.layout_gaps import find_gap_boxes, find_grid_corners
from homeround.verifications.vision.network_inputs import FloatArray
from homeround.verifications.vision.pocket_detection import DetectedPack
from homeround.verifications.vision.sheet_map import CERTAIN_SHEET_PROBABILITY

# Rays leave each side of the grid at these fractions of its length, and stop where the sheet ends.
RAY_ORIGINS = (0, 0.5, 1)
# As fractions of the photo's longer side.
RAY_STEP = 0.005
PATCH_DISTANCE = 0.04
PATCH_WIDTH = 0.03
# In CIELAB units, between two patches of one surface. A shadow mostly changes lightness.
MAX_LIGHTNESS_DIFFERENCE = 25
MAX_CHROMA_DIFFERENCE = 8


def measure_outer_colour(
    pack: DetectedPack, origin: FloatArray, direction: FloatArray
) -> FloatArray | None:
    """Return the CIELAB colour just beyond the sheet, or None if the sheet leaves the frame."""
    edge_point, length = origin, max(pack.image.shape)
    while pack.sheet_map.get_probability(edge_point) >= CERTAIN_SHEET_PROBABILITY:
        edge_point = edge_point + direction * length * RAY_STEP
    if not pack.sheet_map.is_in_frame(edge_point):
        return None
    centre, size = edge_point + direction * length * PATCH_DISTANCE, 1 + int(length * PATCH_WIDTH)
    patch = cv2.getRectSubPix(pack.image, (size, size), centre.tolist())
    colours = cv2.cvtColor(patch / np.float32(255), cv2.COLOR_RGB2Lab)
    return np.asarray(np.median(colours, axis=(0, 1)), np.float32)


def build_rays(boxes: FloatArray) -> Iterator[tuple[FloatArray, FloatArray]]:
    """Yield the origin and outward direction of each ray, one side of the grid after another."""
    corners = find_grid_corners(boxes)
    for index in range(len(corners)):
        start, end, opposite, _ = np.roll(corners, index, axis=0)
        outward = (end - opposite) / np.linalg.norm(end - opposite)
        for fraction in RAY_ORIGINS:
            yield start + (end - start) * fraction, outward


def is_same_surface(first_colour: FloatArray, second_colour: FloatArray) -> bool:
    lightness, *chroma = np.abs(first_colour - second_colour)
    return bool(
        lightness <= MAX_LIGHTNESS_DIFFERENCE and np.hypot(*chroma) <= MAX_CHROMA_DIFFERENCE
    )


def is_partly_hidden(pack: DetectedPack) -> bool:
    """Return False only if gaps in the grid show sheet, and table shows beyond every side."""
    boxes = np.array([pocket.box for pocket in pack.pockets])
    gap_probabilities = [pack.sheet_map.get_probability(gap[:2]) for gap in find_gap_boxes(boxes)]
    if min(gap_probabilities, default=1) < CERTAIN_SHEET_PROBABILITY:
        return True
    colours = [measure_outer_colour(pack, *ray) for ray in build_rays(boxes)]
    if any(colour is None for colour in colours):
        return True
    sides = np.array(colours).reshape(-1, len(RAY_ORIGINS), 3)
    table_colour = np.median(sides, axis=(0, 1))
    return not all(any(is_same_surface(colour, table_colour) for colour in side) for side in sides)
