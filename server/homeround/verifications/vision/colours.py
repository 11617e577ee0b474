"""Colour measurements, as logarithms so that a difference cancels exposure and white balance."""

import numpy as np

from homeround.verifications.vision.network_inputs import CROP_SIZE, FloatArray, RgbImage

CENTRE_INDICES = np.arange(CROP_SIZE * 5 // 16, CROP_SIZE * 11 // 16)
CORNER_INDICES = np.arange(-6, 6)
# Keeps the logarithm of a nearly black pixel stable.
BLACK_LEVEL = 10.0


def measure_log_colour(pixels: RgbImage) -> FloatArray:
    return np.asarray(np.log(np.median(pixels.reshape(-1, 3), axis=0) + BLACK_LEVEL), np.float32)


def measure_centre_colour(crop: RgbImage) -> FloatArray:
    return measure_log_colour(crop[np.ix_(CENTRE_INDICES, CENTRE_INDICES)].mean(axis=(0, 1)))


def measure_corner_colour(crop: RgbImage) -> FloatArray:
    return measure_log_colour(crop[np.ix_(CORNER_INDICES, CORNER_INDICES)])
