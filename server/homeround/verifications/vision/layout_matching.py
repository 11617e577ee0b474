"""Matches pockets across two photos by their arrangement, which glare and creases do not change."""

import numpy as np
from numpy.typing import NDArray

from homeround.verifications.vision.network_inputs import FloatArray

IndexArray = NDArray[np.intp]

# Fewer pockets have no arrangement that tells one pack from another.
MIN_POCKET_COUNT = 3
# As a fraction of the distance between neighbouring pockets.
MAX_POSITION_ERROR = 0.22
MAX_STRETCH_RATIO = 1.45
MAX_POCKET_SIZE_RATIO = 1.2
INITIAL_ANGLES = np.radians(sorted(range(-165, 181, 15), key=abs))
REFINEMENT_COUNT = 4
# Ridge penalties of the terms 1, x, y, xy, x², y². The last three absorb perspective and bending.
WARP_PENALTIES = np.diag([0, 0.01, 0.01, 0.05, 0.1, 0.1])


def normalise_boxes(boxes: FloatArray) -> FloatArray:
    """Move the centroid to the origin and scale the root mean square radius to 1."""
    centres = boxes[:, :2] - boxes[:, :2].mean(axis=0)
    radius = np.sqrt((centres**2).sum(axis=1).mean())
    return np.asarray(np.hstack([centres, boxes[:, 2:]]) / radius, np.float32)


def compute_distances(first: FloatArray, second: FloatArray) -> FloatArray:
    return np.asarray(np.linalg.norm(first[:, None] - second[None], axis=2), np.float32)


def align_centres(before: FloatArray, after: FloatArray, angle: float) -> IndexArray | None:
    """Run iterative closest point from a rotation by `angle`. Return None for a poor fit."""
    rotated = before @ np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    x, y = rotated.T
    terms = np.column_stack([np.ones_like(x), x, y, x * y, x * x, y * y])
    solver = np.linalg.solve(terms.T @ terms + WARP_PENALTIES * len(x), terms.T)
    warped = rotated
    for _ in range(REFINEMENT_COUNT):
        indices: IndexArray = compute_distances(warped, after).argmin(axis=1)
        coefficients = solver @ (after[indices] - rotated)
        warped = rotated + terms @ coefficients

    pitch = np.median(np.sort(compute_distances(after, after), axis=1)[:, 1])
    position_error = np.linalg.norm(warped - after[indices], axis=1).max() / pitch
    stretch_ratio = np.linalg.cond(np.eye(2) + coefficients[1:3])
    is_one_to_one = len(set(indices)) == len(after)
    if (
        is_one_to_one
        and position_error <= MAX_POSITION_ERROR
        and stretch_ratio <= MAX_STRETCH_RATIO
    ):
        return indices
    return None


def find_alignments(before_boxes: FloatArray, after_boxes: FloatArray) -> list[tuple[int, ...]]:
    """Return each way to lay one layout on the other, least rotation first.

    An alignment gives, for each row of `before_boxes`, the index of its row in `after_boxes`.
    A symmetric pack has several; layouts that differ have none.
    """
    if len(before_boxes) != len(after_boxes) or len(before_boxes) < MIN_POCKET_COUNT:
        return []
    before, after = normalise_boxes(before_boxes), normalise_boxes(after_boxes)
    log_sides = [np.log(np.median(np.sort(boxes[:, 2:]), axis=0)) for boxes in (before, after)]
    if np.abs(log_sides[0] - log_sides[1]).max() > np.log(MAX_POCKET_SIZE_RATIO):
        return []
    results = (align_centres(before[:, :2], after[:, :2], angle) for angle in INITIAL_ANGLES)
    return list(
        dict.fromkeys(tuple(indices.tolist()) for indices in results if indices is not None)
    )
