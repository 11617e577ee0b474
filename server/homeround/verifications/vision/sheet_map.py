"""The part of a photo that shows the pack."""

import numpy as np

from homeround.verifications.vision.network_inputs import FloatArray

MIN_SHEET_PROBABILITY = 0.5
CERTAIN_SHEET_PROBABILITY = 0.8


class SheetMap:
    """`probabilities` is a coarse grid over the photo. Points are x and y, in its pixels."""

    def __init__(self, probabilities: FloatArray, image_shape: tuple[int, ...]) -> None:
        self._probabilities = probabilities
        self._image_size = np.array(image_shape[1::-1])

    def is_in_frame(self, point: FloatArray) -> bool:
        return bool(((point >= 0) & (point < self._image_size)).all())

    def get_probability(self, point: FloatArray) -> float:
        if not self.is_in_frame(point):
            return 0
        column, row = (point / self._image_size * self._probabilities.shape[::-1]).astype(int)
        return float(self._probabilities[row, column])
