"""Reads the pockets of two aligned photos together."""

from dataclasses import dataclass, replace

import numpy as np

from homeround.verifications.vision.layout_matching import (
    MIN_POCKET_COUNT,
    Alignment,
    find_alignments,
)
from homeround.verifications.vision.network_inputs import compute_sigmoid
from homeround.verifications.vision.networks import Network
from homeround.verifications.vision.pocket_detection import DetectedPocket

# The prior of an empty pocket becoming full, relative to each of the other three transitions.
REFILL_PRIOR = 0.1


@dataclass(frozen=True)
class PocketPair:
    before: DetectedPocket
    after: DetectedPocket


def rotate_pocket_views(pocket: DetectedPocket, turn_count: int) -> DetectedPocket:
    """Reorder the views of `pocket` as if its crop had made `turn_count` anticlockwise turns."""
    return replace(
        pocket,
        embeddings=np.roll(pocket.embeddings, -turn_count, axis=0),
        descriptors=np.roll(pocket.descriptors, -turn_count, axis=0),
    )


def pair_pockets(
    before: list[DetectedPocket], after: list[DetectedPocket], alignment: Alignment
) -> list[PocketPair]:
    return [
        PocketPair(pocket, rotate_pocket_views(after[index], alignment.turn_count))
        for pocket, index in zip(before, alignment.after_indices, strict=True)
    ]


def find_pairings(
    before: list[DetectedPocket], after: list[DetectedPocket]
) -> list[list[PocketPair]]:
    """Return each way to give every pocket a counterpart by layout."""
    if sum(pocket.is_certain for pocket in before) < MIN_POCKET_COUNT:
        return []
    boxes = (np.array([pocket.box for pocket in photo]) for photo in (before, after))
    return [pair_pockets(before, after, alignment) for alignment in find_alignments(*boxes)]


def apply_refill_prior(pair: PocketPair, full_before: float, full_after: float) -> PocketPair:
    """Condition each probability on both photos: a pocket that is still full was also full before.

    The prior does not favour "unchanged" over "emptied", so it cannot hide a second emptied pocket.
    """
    excluded_probability = (1 - full_before) * full_after * (1 - REFILL_PRIOR)
    normaliser = 1 - excluded_probability
    return PocketPair(
        replace(pair.before, full_probability=full_before / normaliser),
        replace(pair.after, full_probability=(full_after - excluded_probability) / normaliser),
    )


def refine_probabilities(comparator: Network, pairs: list[PocketPair]) -> list[PocketPair]:
    """Replace each `full_probability` with one that also weighs every other pocket."""
    embeddings = np.array([[pair.before.embeddings, pair.after.embeddings] for pair in pairs])
    # The comparator's axes are view, photo, pocket and feature.
    [logits] = comparator.compute_outputs(embeddings.swapaxes(0, 2))
    probabilities = compute_sigmoid(logits.mean(axis=0)).T.tolist()
    return [
        apply_refill_prior(pair, *full_probabilities)
        for pair, full_probabilities in zip(pairs, probabilities, strict=True)
    ]
