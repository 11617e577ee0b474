"""Checks that two photos with the same layout show the same physical pack."""

import math
from collections.abc import Sequence

import numpy as np

from homeround.verifications.vision.colours import measure_centre_colour, measure_corner_colour
from homeround.verifications.vision.network_inputs import FloatArray
from homeround.verifications.vision.pocket_comparison import PocketPair
from homeround.verifications.vision.pocket_detection import DetectedPocket

MAX_LOG_CHROMA_DIFFERENCE = 0.2
# The usual cosine similarity between the descriptors of two different empty pockets.
UNRELATED_SIMILARITY = 0.45
MIN_DAMAGE_AGREEMENT = 0.2
# As a fraction of the photo's size.
MAX_UNOPENED_PACK_SHIFT = 0.12


def measure_content_colour(pockets: Sequence[DetectedPocket]) -> FloatArray | None:
    """Return the log colour of full pockets relative to the sheet, which cancels white balance."""
    contents = [measure_centre_colour(pocket.crop) for pocket in pockets if pocket.is_full]
    if not contents:
        return None
    sheet = [measure_corner_colour(pocket.crop) for pocket in pockets]
    return np.asarray(np.median(contents, axis=0) - np.median(sheet, axis=0), np.float32)


def has_different_contents(pairs: Sequence[PocketPair]) -> bool:
    before_colour = measure_content_colour([pair.before for pair in pairs])
    after_colour = measure_content_colour([pair.after for pair in pairs])
    if before_colour is None or after_colour is None:
        return False
    return bool(np.ptp(before_colour - after_colour) > MAX_LOG_CHROMA_DIFFERENCE)


def compute_similarity(first: DetectedPocket, second: DetectedPocket) -> float:
    return float((first.descriptors * second.descriptors).sum(axis=1).mean())


def measure_damage_agreement(pairs: Sequence[PocketPair]) -> float | None:
    """Return how much more empty pockets resemble their counterparts than other empty pockets.

    Return None if no pocket is empty in both photos.
    """
    empty_after = [pair for pair in pairs if not pair.after.is_full]
    empty_in_both = [pair for pair in empty_after if not pair.before.is_full]
    if not empty_in_both:
        return None
    related = [compute_similarity(pair.before, pair.after) for pair in empty_in_both]
    unrelated = [
        compute_similarity(pair.before, other.after)
        for pair in empty_in_both
        for other in empty_after
        if other is not pair
    ]
    return float(np.mean(related) - np.mean([UNRELATED_SIMILARITY, *unrelated]))


def compute_shift(pair: PocketPair) -> float:
    before_box, after_box = pair.before.relative_box, pair.after.relative_box
    return math.hypot(
        after_box.center_x - before_box.center_x, after_box.center_y - before_box.center_y
    )


def is_same_pack(pairs: Sequence[PocketPair]) -> bool:
    if has_different_contents(pairs):
        return False
    agreement = measure_damage_agreement(pairs)
    if agreement is None:
        # Unopened packs of one product look the same, so only position links their two photos.
        return max(map(compute_shift, pairs)) <= MAX_UNOPENED_PACK_SHIFT
    return agreement >= MIN_DAMAGE_AGREEMENT
