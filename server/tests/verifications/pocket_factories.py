import numpy as np

from homeround.verifications.analyzer import PocketBox
from homeround.verifications.vision.network_inputs import CROP_SIZE
from homeround.verifications.vision.pocket_detection import DetectedPocket

PHOTO_SIZE = 1000
VIEW_COUNT = 4


def build_pocket(index, *, is_full=True, score=1.0, damage_id=0, shift=0, colour=(230, 230, 230)):
    """Return pocket `index` of a two-column pack. Equal `damage_id`s give equal descriptors."""
    row, column = divmod(index, 2)
    box = np.float32([200 + 150 * column + shift, 200 + 100 * row, 60, 60])
    crop = np.full((CROP_SIZE, CROP_SIZE, 3), 150, np.uint8)
    crop[10:-10, 10:-10] = colour
    descriptors = np.tile(np.eye(16, dtype=np.float32)[damage_id], (VIEW_COUNT, 1))
    return DetectedPocket(
        box=box,
        relative_box=PocketBox(*box / PHOTO_SIZE),
        score=score,
        visibility=1,
        crop=crop,
        full_probability=float(is_full),
        embeddings=descriptors,
        descriptors=descriptors,
    )


def build_grid(column_count, row_count, pocket_size=60):
    cells = np.ndindex(row_count, column_count)
    return np.array(
        [[column * 100.0, row * 90.0, pocket_size, pocket_size] for row, column in cells]
    )


def rotate_boxes(boxes, degrees):
    centres = (boxes[:, 0] + 1j * boxes[:, 1]) * np.exp(1j * np.radians(degrees))
    return np.column_stack([centres.real, centres.imag, boxes[:, 2:]])
