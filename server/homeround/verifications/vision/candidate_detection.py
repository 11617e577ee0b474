"""Runs the detector and decodes its output into boxes and a map of the sheet."""

from typing import NamedTuple

import cv2
import numpy as np
from PIL import Image

from homeround.verifications.vision.network_inputs import (
    CENTRE_CHANNEL,
    LOG_SIZE_CHANNELS,
    OFFSET_CHANNELS,
    SHEET_CHANNEL,
    FloatArray,
    RgbImage,
    build_batch,
    compute_sigmoid,
    resize_image,
)
from homeround.verifications.vision.networks import Network
from homeround.verifications.vision.sheet_map import SheetMap

# Probabilities are averaged over these sizes; boxes come from the first.
DETECTOR_INPUT_SIZES = (320, 256, 416)
# One reduction of a large photo, by an integer factor, makes each of those resizes faster.
MIN_REDUCED_SIZE = 640
# The detector halves its input five times.
DETECTOR_SIZE_MULTIPLE = 32
MIN_CENTRE_SCORE = 0.25
MAX_BOX_OVERLAP = 0.25


class DetectorOutput(NamedTuple):
    """`candidates` holds the box and centre score of everything that may be a pocket."""

    candidates: list[tuple[FloatArray, float]]
    sheet_map: SheetMap


def predict_cells(detector: Network, image: RgbImage, input_size: int) -> FloatArray:
    """Scale `image` to about `input_size`² pixels; average the output for it and its half turn."""
    image_size = np.array(image.shape[1::-1])
    scaled_size = image_size * input_size / np.sqrt(image_size.prod())
    multiples = np.maximum(np.round(scaled_size / DETECTOR_SIZE_MULTIPLE), 1)
    scaled = resize_image(image, *multiples.astype(int) * DETECTOR_SIZE_MULTIPLE)
    [(upright, rotated)] = detector.compute_outputs(build_batch([scaled, scaled[::-1, ::-1]]))
    rotated[OFFSET_CHANNELS] *= -1
    return np.asarray((upright + rotated[:, ::-1, ::-1]) / 2, np.float32)


def average_probabilities(predictions: list[FloatArray], channel: int) -> FloatArray:
    """Return the mean probability of `channel`, on the grid of the first prediction."""
    grid_size = predictions[0][channel].shape[::-1]
    maps = [cv2.resize(compute_sigmoid(cells[channel]), grid_size) for cells in predictions]
    return np.asarray(np.mean(maps, axis=0), np.float32)


def run_detector(detector: Network, image: RgbImage) -> DetectorOutput:
    reduction_factor = max(max(image.shape) // MIN_REDUCED_SIZE, 1)
    reduced = np.asarray(Image.fromarray(image).reduce(reduction_factor))
    predictions = [predict_cells(detector, reduced, size) for size in DETECTOR_INPUT_SIZES]
    cells, scores = predictions[0], average_probabilities(predictions, CENTRE_CHANNEL)
    rows, columns = np.nonzero(scores >= MIN_CENTRE_SCORE)
    centres = np.column_stack([columns, rows]) + 0.5 + cells[OFFSET_CHANNELS, rows, columns].T
    sizes = np.exp(cells[LOG_SIZE_CHANNELS, rows, columns].T)
    candidate_scores = scores[rows, columns].tolist()
    kept_indices = cv2.dnn.NMSBoxes(
        np.hstack([centres - sizes / 2, sizes]).tolist(), candidate_scores, 0, MAX_BOX_OVERLAP
    )
    cell_size = np.divide(image.shape[1::-1], scores.shape[::-1])
    boxes = np.hstack([centres, sizes]) * np.tile(cell_size, 2)
    return DetectorOutput(
        candidates=[(boxes[index], candidate_scores[index]) for index in kept_indices],
        sheet_map=SheetMap(average_probabilities(predictions, SHEET_CHANNEL), image.shape),
    )
