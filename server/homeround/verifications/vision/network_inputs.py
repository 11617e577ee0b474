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
CROP_SIZE = 48
CROP_CONTEXT_RATIO = 1.3


class CropClass(IntEnum):
    EMPTY = 0
    FULL = 1
    BACKGROUND = 2


def resize_image(image: RgbImage, width: int, height: int) -> RgbImage:
    interpolation = cv2.INTER_AREA if width < image.shape[1] else cv2.INTER_LINEAR
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def crop_pocket(image: RgbImage, box: FloatArray) -> RgbImage:
    """Return `box` (centre x, centre y, width, height, in pixels) stretched to a square."""
    width, height = (max(2, round(float(length) * CROP_CONTEXT_RATIO)) for length in box[2:4])
    patch = cv2.getRectSubPix(image, (width, height), (float(box[0]), float(box[1])))
    return resize_image(np.asarray(patch, np.uint8), CROP_SIZE, CROP_SIZE)


def build_batch(images: Sequence[RgbImage]) -> FloatArray:
    """Return an NCHW array with values from 0 to 1."""
    return np.stack(images).transpose(0, 3, 1, 2) / np.float32(255)
