"""Recognises a pack that may continue outside the frame, or under a hand or another object."""

import cv2
import numpy as np

from homeround.verifications.vision.layout_gaps import find_gap_boxes, find_grid_corners
from homeround.verifications.vision.network_inputs import FloatArray
from homeround.verifications.vision.pocket_detection import DetectedPack

# Rays leave each side of the grid at these fractions of its length, and stop where the sheet ends.
RAY_ORIGINS = (0, 0.5, 1)
CERTAIN_SHEET_PROBABILITY = 0.8
# As fractions of the photo's longer side.
RAY_STEP = 0.005
SAMPLE_DISTANCE = 0.04
SAMPLE_SIZE = 0.03
# In CIELAB units, between two samples of one surface. A shadow mostly changes lightness.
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
    centre, size = edge_point + direction * length * SAMPLE_DISTANCE, 1 + int(length * SAMPLE_SIZE)
    patch = cv2.getRectSubPix(pack.image, (size, size), centre.tolist())
    colours = cv2.cvtColor(patch / np.float32(255), cv2.COLOR_RGB2Lab)
    return np.asarray(np.median(colours, axis=(0, 1)), np.float32)


def measure_side_colours(pack: DetectedPack, corners: FloatArray) -> list[FloatArray]:
    """Return the outer colours along the side of the grid between the first two `corners`."""
    start, end, opposite, _ = corners
    outward = (end - opposite) / np.linalg.norm(end - opposite)
    origins = (start + (end - start) * fraction for fraction in RAY_ORIGINS)
    colours = (measure_outer_colour(pack, origin, outward) for origin in origins)
    return [colour for colour in colours if colour is not None]


def is_same_surface(first_colour: FloatArray, second_colour: FloatArray) -> bool:
    lightness, *chroma = np.abs(first_colour - second_colour)
    return bool(
        lightness <= MAX_LIGHTNESS_DIFFERENCE and np.hypot(*chroma) <= MAX_CHROMA_DIFFERENCE
    )


def may_hide_pockets(pack: DetectedPack) -> bool:
    """Return False only if the grid is in the frame, with the table showing beyond every side."""
    boxes = np.array([pocket.box for pocket in pack.pockets])
    if not all(pack.sheet_map.is_in_frame(gap[:2]) for gap in find_gap_boxes(boxes)):
        return True
    corners = find_grid_corners(boxes)
    sides = [measure_side_colours(pack, np.roll(corners, index, axis=0)) for index in range(4)]
    if not all(sides):
        return True
    table_colour = np.median(np.vstack(sides), axis=0)
    return not all(any(is_same_surface(colour, table_colour) for colour in side) for side in sides)
