"""Finds the positions where a pack's grid suggests a pocket but none was detected."""

from itertools import combinations_with_replacement

import cv2
import numpy as np
from numpy.typing import NDArray

from homeround.verifications.vision.layout_matching import MIN_POCKET_COUNT, compute_distances
from homeround.verifications.vision.network_inputs import FloatArray

NEIGHBOUR_COUNT = 4
# In pocket sizes.
MAX_DISTANCE_OUTSIDE_GRID = 0.4
MIN_DISTANCE_FROM_POCKET = 0.85


def extrapolate_centres(centres: FloatArray) -> list[FloatArray]:
    """Complete the parallelogram of each centre and any two of its nearest neighbours."""
    neighbour_indices = compute_distances(centres, centres).argsort()[:, 1 : NEIGHBOUR_COUNT + 1]
    return [
        first + second - centre
        for centre, indices in zip(centres, neighbour_indices, strict=True)
        for first, second in combinations_with_replacement(centres[indices], 2)
    ]


def are_vacant(positions: FloatArray, centres: FloatArray) -> NDArray[np.bool_]:
    distances = np.abs(positions[..., None, :] - centres).max(axis=-1)
    return np.asarray((distances >= MIN_DISTANCE_FROM_POCKET).all(axis=-1))


def find_grid_corners(boxes: FloatArray) -> FloatArray:
    """Return, in order, the corners of the smallest rectangle around the centres of `boxes`."""
    # `minAreaRect` is unstable for collinear points, so each centre becomes a one-pixel triangle.
    points = np.vstack([boxes[:, :2] + offset for offset in ((0, 0), (1, 0), (0, 1))])
    return np.asarray(cv2.boxPoints(cv2.minAreaRect(points.astype(np.float32))), np.float32)


def find_gap_boxes(boxes: FloatArray) -> list[FloatArray]:
    """Return a pocket-sized box for each vacant position within the grid's bounding rectangle."""
    if len(boxes) < MIN_POCKET_COUNT:
        return []
    pocket_size = np.median(boxes[:, 2:], axis=0)
    centres = boxes[:, :2] / pocket_size
    outline = (find_grid_corners(boxes) / pocket_size).astype(np.float32)
    positions = np.array(extrapolate_centres(centres))
    gaps = np.empty((0, 2), np.float32)
    for position in positions[are_vacant(positions, centres)]:
        distance_outside = -cv2.pointPolygonTest(outline, position.tolist(), measureDist=True)
        if distance_outside <= MAX_DISTANCE_OUTSIDE_GRID and are_vacant(position, gaps):
            gaps = np.vstack([gaps, position])
    return [np.append(gap * pocket_size, pocket_size) for gap in gaps]
