"""Finds the positions where a pack's grid suggests a pocket but none was detected."""

from itertools import combinations_with_replacement

import cv2
import numpy as np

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


def find_gap_boxes(boxes: FloatArray) -> list[FloatArray]:
    """Return a pocket-sized box for each vacant position within the grid's bounding rectangle."""
    if len(boxes) < MIN_POCKET_COUNT:
        return []
    pocket_size = np.median(boxes[:, 2:], axis=0)
    centres = boxes[:, :2] / pocket_size
    # `minAreaRect` is unstable for collinear points, so each centre becomes a one-pixel triangle.
    points = np.vstack([boxes[:, :2] + offset for offset in ((0, 0), (1, 0), (0, 1))])
    corners = cv2.boxPoints(cv2.minAreaRect(points.astype(np.float32)))
    outline = (corners / pocket_size).astype(np.float32)
    gaps: list[FloatArray] = []
    for position in extrapolate_centres(centres):
        distance_outside = -cv2.pointPolygonTest(outline, position.tolist(), measureDist=True)
        clearance = np.abs(np.vstack([centres, *gaps]) - position).max(axis=1).min()
        if distance_outside <= MAX_DISTANCE_OUTSIDE_GRID and clearance >= MIN_DISTANCE_FROM_POCKET:
            gaps.append(position)
    return [np.append(gap * pocket_size, pocket_size) for gap in gaps]
