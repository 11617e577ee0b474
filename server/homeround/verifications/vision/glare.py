"""Recognises glare that is large enough to hide a pocket."""

import cv2
import numpy as np

from homeround.verifications.vision.network_inputs import FloatArray, RgbImage
from homeround.verifications.vision.sheet_map import MIN_SHEET_PROBABILITY, SheetMap

MIN_CLIPPED_LEVEL = 248
SAMPLES_PER_POCKET = 9
POCKET_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (SAMPLES_PER_POCKET + 2,) * 2)


def has_pocket_sized_glare(image: RgbImage, sheet_map: SheetMap, boxes: FloatArray) -> bool:
    """The clipped area must be wider than a pocket, so an overexposed tablet does not count."""
    step = np.median(boxes[:, 2:], axis=0) / SAMPLES_PER_POCKET
    columns, rows = (
        np.arange(0, image.shape[1 - axis] - 0.5, step[axis]).astype(int) for axis in (0, 1)
    )
    is_clipped = image[np.ix_(rows, columns)].min(axis=2) >= MIN_CLIPPED_LEVEL
    is_glare_centre = cv2.erode(is_clipped.astype(np.uint8), POCKET_KERNEL)
    return any(
        sheet_map.get_probability(np.array([columns[column], rows[row]])) >= MIN_SHEET_PROBABILITY
        for row, column in np.argwhere(is_glare_centre)
    )
