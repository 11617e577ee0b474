"""Tells apart products that share a layout, by the colour of their full pockets."""

from collections.abc import Sequence

import numpy as np

from homeround.verifications.vision.network_inputs import CROP_SIZE, FloatArray
from homeround.verifications.vision.pocket_detection import DetectedPocket

MAX_LOG_CHROMA_DIFFERENCE = 0.15
CENTRE_INDICES = np.arange(CROP_SIZE // 4, CROP_SIZE * 3 // 4)
CORNER_INDICES = np.arange(-3, 3)
# Keeps the logarithm of a nearly black pixel stable.
BLACK_LEVEL = 10.0


def measure_content_colour(pockets: Sequence[DetectedPocket]) -> FloatArray | None:
    """Return the log colour of full pockets relative to the sheet, which cancels white balance."""
    is_full = np.array([pocket.full_probability >= 0.5 for pocket in pockets])
    if not is_full.any():
        return None
    crops = np.log(np.stack([pocket.crop for pocket in pockets]) + BLACK_LEVEL)
    contents = crops[is_full][:, CENTRE_INDICES][:, :, CENTRE_INDICES].mean(axis=(1, 2))
    sheet = np.median(crops[:, CORNER_INDICES][:, :, CORNER_INDICES], axis=(0, 1, 2))
    return np.asarray(np.median(contents, axis=0) - sheet, np.float32)


def has_different_contents(
    before: Sequence[DetectedPocket], after: Sequence[DetectedPocket]
) -> bool:
    before_colour, after_colour = measure_content_colour(before), measure_content_colour(after)
    if before_colour is None or after_colour is None:
        return False
    return bool(np.ptp(before_colour - after_colour) > MAX_LOG_CHROMA_DIFFERENCE)
