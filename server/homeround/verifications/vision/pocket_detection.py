"""Finds the pockets in one photo and classifies each as full or empty."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime  # type: ignore[import-untyped]

from homeround.verifications.analyzer import PocketBox
from homeround.verifications.vision.network_inputs import (
    DETECTOR_STRIDE,
    CropClass,
    FloatArray,
    RgbImage,
    build_batch,
    crop_pocket,
    resize_image,
)

DETECTOR_INPUT_SIZE = 224
# The detector halves its input five times.
DETECTOR_SIZE_MULTIPLE = 32
MIN_POCKET_SCORE = 0.4
MAX_BOX_OVERLAP = 0.25
MAX_CANDIDATE_COUNT = 64
CROP_SCALES = (1.05, 1.25)


@dataclass(frozen=True)
class DetectedPocket:
    """`box` is centre x, centre y, width and height, in pixels."""

    box: FloatArray
    relative_box: PocketBox
    crop: RgbImage
    full_probability: float


def load_network(path: Path) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


class PocketDetector:
    def __init__(self, weights_directory: Path) -> None:
        self._detector = load_network(weights_directory / "detector.onnx")
        self._classifier = load_network(weights_directory / "classifier.onnx")

    def detect_pockets(self, image: RgbImage) -> list[DetectedPocket]:
        pockets = []
        for box, centre_score in self._find_candidates(image):
            crop = crop_pocket(image, box)
            probabilities = self._classify_box(image, box)
            full, empty = (
                float(probabilities[CropClass.FULL]),
                float(probabilities[CropClass.EMPTY]),
            )
            if centre_score * (full + empty) >= MIN_POCKET_SCORE:
                relative_box = PocketBox(*(box / np.tile(image.shape[1::-1], 2)).tolist())
                pockets.append(DetectedPocket(box, relative_box, crop, full / (full + empty)))
        return pockets

    def _find_candidates(self, image: RgbImage) -> list[tuple[FloatArray, float]]:
        image_size = np.array(image.shape[1::-1])
        scaled_size = image_size * DETECTOR_INPUT_SIZE / np.sqrt(image_size.prod())
        multiples = np.maximum(np.round(scaled_size / DETECTOR_SIZE_MULTIPLE), 1)
        input_size = multiples.astype(int) * DETECTOR_SIZE_MULTIPLE
        cells = self._predict_cells(resize_image(image, *input_size))
        scores = 1 / (1 + np.exp(-cells[0]))
        rows, columns = np.nonzero(scores >= MIN_POCKET_SCORE)
        centres = np.column_stack([columns, rows]) + 0.5 + cells[1:3, rows, columns].T
        sizes = np.exp(cells[3:, rows, columns].T)
        candidate_scores = scores[rows, columns].tolist()
        kept_indices = cv2.dnn.NMSBoxes(
            np.hstack([centres - sizes / 2, sizes]).tolist(), candidate_scores, 0, MAX_BOX_OVERLAP
        )
        boxes = np.hstack([centres, sizes]) * np.tile(image_size / input_size, 2) * DETECTOR_STRIDE
        return [
            (boxes[index], candidate_scores[index]) for index in kept_indices[:MAX_CANDIDATE_COUNT]
        ]

    def _predict_cells(self, image: RgbImage) -> FloatArray:
        """Average the detector's output for `image` and its half turn."""
        batch = build_batch([image, image[::-1, ::-1]])
        upright, rotated = self._detector.run(None, {"images": batch})[0]
        rotated[1:3] *= -1
        return np.asarray((upright + rotated[:, ::-1, ::-1]) / 2, np.float32)

    def _classify_box(self, image: RgbImage, box: FloatArray) -> FloatArray:
        """Return the probability of each `CropClass`, from the mean logits of several views."""
        crops = [crop_pocket(image, np.append(box[:2], box[2:] * scale)) for scale in CROP_SCALES]
        rotations = [np.rot90(crop, turn_count) for crop in crops for turn_count in range(4)]
        batch = build_batch([*rotations, *(crop[::-1] for crop in rotations)])
        weights = np.exp(self._classifier.run(None, {"images": batch})[0].mean(axis=0))
        return np.asarray(weights / weights.sum(), np.float32)
