"""Recognises detections that are objects on the table, such as a coin or a bottle cap."""

from collections.abc import Sequence

import numpy as np

from homeround.verifications.vision.colours import measure_border_colour, measure_corner_colour
from homeround.verifications.vision.layout_matching import MIN_POCKET_COUNT, compute_distances
from homeround.verifications.vision.network_inputs import FloatArray, RgbImage, crop_pocket

# A detection's distance from its nearest neighbour, relative to the median of all detections.
MIN_ISOLATION_RATIO = 1.2
MIN_LOG_DIFFERENCE_FROM_SHEET = 1.0


def find_clutter_indices(image: RgbImage, boxes: Sequence[FloatArray]) -> list[int]:
    """Return the boxes that are isolated, and surrounded by the table's colour, not the sheet's."""
    if len(boxes) <= MIN_POCKET_COUNT:
        return []
    centres = np.array(boxes)[:, :2]
    neighbour_distances = np.sort(compute_distances(centres, centres))[:, 1]
    is_isolated = neighbour_distances > MIN_ISOLATION_RATIO * np.median(neighbour_distances)
    surroundings = np.array([measure_corner_colour(crop_pocket(image, box)) for box in boxes])
    sheet_difference = np.abs(surroundings - np.median(surroundings, axis=0)).max(axis=1)
    table_difference = np.abs(surroundings - measure_border_colour(image)).max(axis=1)
    is_on_table = sheet_difference > np.maximum(table_difference, MIN_LOG_DIFFERENCE_FROM_SHEET)
    return [int(index) for index in np.flatnonzero(is_isolated & is_on_table)]
