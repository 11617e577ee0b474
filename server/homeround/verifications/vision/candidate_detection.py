"""Runs the detector and decodes its output into boxes."""

import cv2
import numpy as np

from homeround.verifications.vision.network_inputs import (
    FloatArray,
    RgbImage,
    build_batch,
    compute_sigmoid,
    resize_image,
)
from homeround.verifications.vision.networks import Network

# Scores are averaged over these sizes; boxes come from the first.
DETECTOR_INPUT_SIZES = (320, 256, 416)
# The detector halves its input five times.
DETECTOR_SIZE_MULTIPLE = 32
MIN_CENTRE_SCORE = 0.25
MAX_BOX_OVERLAP = 0.25


def predict_cells(detector: Network, image: RgbImage, input_size: int) -> FloatArray:
    """Scale `image` to about `input_size`² pixels; average the output for it and its half turn."""
    image_size = np.array(image.shape[1::-1])
    scaled_size = image_size * input_size / np.sqrt(image_size.prod())
    multiples = np.maximum(np.round(scaled_size / DETECTOR_SIZE_MULTIPLE), 1)
    scaled = resize_image(image, *multiples.astype(int) * DETECTOR_SIZE_MULTIPLE)
    [(upright, rotated)] = detector.compute_outputs(build_batch([scaled, scaled[::-1, ::-1]]))
    rotated[1:3] *= -1
    return np.asarray((upright + rotated[:, ::-1, ::-1]) / 2, np.float32)


def find_candidates(detector: Network, image: RgbImage) -> list[tuple[FloatArray, float]]:
    """Return the box and centre score of everything that may be a pocket."""
    predictions = [predict_cells(detector, image, size) for size in DETECTOR_INPUT_SIZES]
    cells, grid_size = predictions[0], predictions[0][0].shape[::-1]
    score_maps = [cv2.resize(compute_sigmoid(logits), grid_size) for logits, *_ in predictions]
    scores = np.mean(score_maps, axis=0)
    rows, columns = np.nonzero(scores >= MIN_CENTRE_SCORE)
    centres = np.column_stack([columns, rows]) + 0.5 + cells[1:3, rows, columns].T
    sizes = np.exp(cells[3:, rows, columns].T)
    candidate_scores = scores[rows, columns].tolist()
    kept_indices = cv2.dnn.NMSBoxes(
        np.hstack([centres - sizes / 2, sizes]).tolist(), candidate_scores, 0, MAX_BOX_OVERLAP
    )
    boxes = np.hstack([centres, sizes]) * np.tile(np.divide(image.shape[1::-1], grid_size), 2)
    return [(boxes[index], candidate_scores[index]) for index in kept_indices]
