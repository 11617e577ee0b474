"""Matches pockets across two photos by their arrangement, which glare and creases do not change."""

from dataclasses import dataclass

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


@dataclass(frozen=True)
class Alignment:
    """`after_indices` gives the counterpart of each pocket of the before photo.

    `turn_count` is the pack's clockwise rotation between the photos, to the nearest quarter turn.
    """

    after_indices: tuple[int, ...]
    turn_count: int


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


def build_alignment(before: FloatArray, after: FloatArray, indices: IndexArray) -> Alignment:
    (xx, xy), (yx, yy) = before.T @ after[indices]
    angle = np.arctan2(xy - yx, xx + yy)
    return Alignment(tuple(indices.tolist()), round(angle / (np.pi / 2)) % 4)


def find_alignments(before_boxes: FloatArray, after_boxes: FloatArray) -> list[Alignment]:
    """Return each way to lay one layout on the other, least rotation first.

    A symmetric pack has several; layouts that differ have none.
    """
    if len(before_boxes) != len(after_boxes) or len(before_boxes) < MIN_POCKET_COUNT:
        return []
    before, after = normalise_boxes(before_boxes), normalise_boxes(after_boxes)
    log_sides = [np.log(np.median(np.sort(boxes[:, 2:]), axis=0)) for boxes in (before, after)]
    if np.abs(log_sides[0] - log_sides[1]).max() > np.log(MAX_POCKET_SIZE_RATIO):
        return []
    centres = before[:, :2], after[:, :2]
    results = (align_centres(*centres, angle) for angle in INITIAL_ANGLES)
    alignments = (build_alignment(*centres, indices) for indices in results if indices is not None)
    return list(dict.fromkeys(alignments))
