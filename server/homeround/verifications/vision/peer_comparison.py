"""Refines the classifier's output by comparing a pack's pockets with each other.

Full pockets are near copies of each other, whereas every emptied pocket is crushed differently.
"""

from collections.abc import Sequence
from dataclasses import replace

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from homeround.verifications.vision.network_inputs import FloatArray, resize_image
from homeround.verifications.vision.pocket_detection import DetectedPocket

PocketPair = tuple[DetectedPocket, DetectedPocket]

THUMBNAIL_SIZE = 20
TEMPLATE_SIZE = 14
SMOOTHING_TEMPERATURE = 0.06
# A closest peer above this similarity is evidence of a full pocket; below it, of an empty one.
NEUTRAL_SIMILARITY = 0.75
LOGITS_PER_SIMILARITY = 15
MAX_LOGIT_ADJUSTMENT = 1.5


def compute_similarities(pockets: Sequence[DetectedPocket]) -> FloatArray:
    """Return the normalised cross-correlation of every two crops, at their best small shift."""
    thumbnails = np.stack(
        [resize_image(pocket.crop, THUMBNAIL_SIZE, THUMBNAIL_SIZE) for pocket in pockets]
    ).astype(np.float32)
    windows = sliding_window_view(thumbnails, (1, TEMPLATE_SIZE, TEMPLATE_SIZE, 3))
    pixels = windows.reshape(len(pockets), -1, TEMPLATE_SIZE**2, 3)
    vectors = (pixels - pixels.mean(axis=2, keepdims=True)).reshape(*pixels.shape[:2], -1)
    vectors /= np.linalg.norm(vectors, axis=2, keepdims=True) + 1e-6
    centred_templates = vectors[:, vectors.shape[1] // 2]
    correlations = (vectors @ centred_templates.T).max(axis=1)
    return np.asarray((correlations + correlations.T) / 2, np.float32)


def refine_probabilities(pairs: Sequence[PocketPair]) -> list[PocketPair]:
    pockets = [pocket for pair in pairs for pocket in pair]
    probabilities = np.clip([pocket.full_probability for pocket in pockets], 1e-6, 1 - 1e-6)
    similarities = compute_similarities(pockets)

    weights = np.exp((similarities - 1) / SMOOTHING_TEMPERATURE)
    logits = weights @ np.log(probabilities / (1 - probabilities)) / weights.sum(axis=1)

    pair_indices = np.arange(len(pockets)) // 2
    is_peer = pair_indices[:, None] != pair_indices
    evidence = ((similarities * is_peer).max(axis=1) - NEUTRAL_SIMILARITY) * LOGITS_PER_SIMILARITY
    logits += np.clip(evidence, -MAX_LOGIT_ADJUSTMENT, MAX_LOGIT_ADJUSTMENT)

    refined = [
        replace(pocket, full_probability=float(1 / (1 + np.exp(-logit))))
        for pocket, logit in zip(pockets, logits, strict=True)
    ]
    return list(zip(refined[::2], refined[1::2], strict=True))
