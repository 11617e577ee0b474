"""The networks' input and output formats, shared by training and inference."""

from collections.abc import Sequence
from enum import IntEnum

import cv2
import numpy as np
from numpy.typing import NDArray

RgbImage = NDArray[np.uint8]
FloatArray = NDArray[np.float32]

# The detector predicts, per cell of this many pixels: logit, x and y offset, log width, log height.
DETECTOR_STRIDE = 8
CROP_SIZE = 40
CROP_CONTEXT_RATIO = 1.2


class CropClass(IntEnum):
    EMPTY = 0
    FULL = 1
    BACKGROUND = 2


def resize_image(image: RgbImage, width: int, height: int) -> RgbImage:
    interpolation = cv2.INTER_AREA if width < image.shape[1] else cv2.INTER_LINEAR
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def crop_pocket(image: RgbImage, box: FloatArray, size: int = CROP_SIZE) -> RgbImage:
    """Return `box` (centre x, centre y, width, height, in pixels) stretched to a square.

    A `size` above `CROP_SIZE` adds surroundings at the same scale.
    """
    ratio = CROP_CONTEXT_RATIO * size / CROP_SIZE
    width, height = (max(2, round(float(length) * ratio)) for length in box[2:4])
    patch = cv2.getRectSubPix(image, (width, height), (float(box[0]), float(box[1])))
    return resize_image(np.asarray(patch, np.uint8), size, size)


def build_batch(images: Sequence[RgbImage]) -> FloatArray:
    """Return an NCHW array with values from 0 to 1."""
    return np.asarray(np.stack(images) / np.float32(255), np.float32).transpose(0, 3, 1, 2)
