from dataclasses import replace

import numpy as np
import pytest

from homeround.verifications.vision.network_inputs import build_views
from homeround.verifications.vision.pocket_comparison import (
    PocketPair,
    apply_refill_prior,
    find_pairings,
    rotate_pocket_views,
)
from tests.verifications.pocket_factories import build_pocket

FIVE_POCKETS = [build_pocket(index) for index in range(5)]
UNCERTAIN_POCKET = build_pocket(5, score=0.3)
PAIR = PocketPair(build_pocket(0), build_pocket(0))


@pytest.mark.parametrize("extra_pocket", [build_pocket(5), UNCERTAIN_POCKET])
def test_pocket_without_a_counterpart_prevents_pairing(extra_pocket):
    assert find_pairings([*FIVE_POCKETS, extra_pocket], FIVE_POCKETS) == []


def test_uncertain_pocket_with_a_counterpart_is_paired():
    pockets = [*FIVE_POCKETS, UNCERTAIN_POCKET]
    assert len(find_pairings(pockets, pockets)[0]) == 6


def test_only_uncertain_pockets_are_not_paired():
    pockets = [build_pocket(index, score=0.3) for index in range(5)]
    assert find_pairings(pockets, pockets) == []


@pytest.mark.parametrize("turn_count", range(4))
def test_turned_pocket_has_the_views_of_its_turned_crop(turn_count):
    crop = np.arange(4).reshape(2, 2)
    pocket = replace(build_pocket(0), descriptors=np.array(build_views(crop)))
    expected_views = build_views(np.rot90(crop, turn_count))
    assert np.array_equal(rotate_pocket_views(pocket, turn_count).descriptors, expected_views)


def test_pocket_that_is_still_full_was_probably_full_before():
    pair = apply_refill_prior(PAIR, full_before=0.6, full_after=1)
    assert pair.before.full_probability > 0.9


def test_full_before_photo_leaves_the_after_probability_unchanged():
    pair = apply_refill_prior(PAIR, full_before=1, full_after=0.6)
    assert pair.after.full_probability == pytest.approx(0.6)


def test_empty_after_photo_leaves_the_before_probability_unchanged():
    pair = apply_refill_prior(PAIR, full_before=0.4, full_after=0)
    assert pair.before.full_probability == pytest.approx(0.4)


def test_clearly_refilled_pocket_stays_refilled():
    pair = apply_refill_prior(PAIR, full_before=0.001, full_after=0.999)
    assert (pair.before.is_full, pair.after.is_full) == (False, True)
