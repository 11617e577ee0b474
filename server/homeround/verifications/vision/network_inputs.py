"""The networks' input and output formats, shared by training and inference."""

from collections.abc import Sequence
from enum import IntEnum

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

RgbImage = NDArray[np.uint8]
FloatArray = NDArray[np.float32]

# The detector predicts these channels for each cell of `DETECTOR_STRIDE` pixels. The centre and
# sheet channels are logits; offsets and sizes are x then y, in cells.
DETECTOR_STRIDE = 8
CENTRE_CHANNEL = 0
OFFSET_CHANNELS = slice(1, 3)
LOG_SIZE_CHANNELS = slice(3, 5)
SHEET_CHANNEL = 5

CROP_SIZE = 64
CROP_CONTEXT_RATIO = 1.3


class CropClass(IntEnum):
    EMPTY = 0
    FULL = 1
    BACKGROUND = 2
    FINGER = 3


def resize_image(image: RgbImage, width: int, height: int) -> RgbImage:
    """Pillow filters each axis separately; OpenCV aliases when one shrinks and the other grows."""
    return np.asarray(Image.fromarray(image).resize((width, height), Image.Resampling.BICUBIC))


def crop_pocket(image: RgbImage, box: FloatArray, size: int = CROP_SIZE) -> RgbImage:
    """Return `box` (centre x, centre y, width, height, in pixels) stretched to a square."""
    width, height = (max(2, round(float(length) * CROP_CONTEXT_RATIO)) for length in box[2:4])
    patch = cv2.getRectSubPix(image, (width, height), (float(box[0]), float(box[1])))
    return resize_image(np.asarray(patch, np.uint8), size, size)


def build_views(crop: RgbImage) -> list[RgbImage]:
    """Return each anticlockwise quarter turn of `crop`."""
    return [np.rot90(crop, turn_count) for turn_count in range(4)]


def build_batch(images: Sequence[RgbImage]) -> FloatArray:
    """Return an NCHW array with values from 0 to 1."""
    return np.asarray(np.stack(images) / np.float32(255), np.float32).transpose(0, 3, 1, 2)


def compute_sigmoid(logits: FloatArray) -> FloatArray:
    return np.asarray((1 + np.tanh(logits / 2)) / 2, np.float32)


def compute_softmax(logits: FloatArray) -> list[float]:
    exponentials = np.exp(logits - logits.max(), dtype=np.float64)
    return list((exponentials / exponentials.sum()).tolist())
