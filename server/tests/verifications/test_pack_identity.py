import pytest

from homeround.verifications.vision.pack_identity import is_same_pack
from homeround.verifications.vision.pocket_comparison import PocketPair
from tests.verifications.pocket_factories import build_pocket


def build_pack(damage_ids, **options):
    """Return six pockets, of which the first `len(damage_ids)` are empty."""
    empty = [
        build_pocket(index, is_full=False, damage_id=damage_id, **options)
        for index, damage_id in enumerate(damage_ids)
    ]
    return empty + [build_pocket(index, **options) for index in range(len(empty), 6)]


def build_pairs(before, after):
    return [PocketPair(*pockets) for pockets in zip(before, after, strict=True)]


def test_opened_pack_with_the_same_dents_is_recognised_after_moving():
    assert is_same_pack(build_pairs(build_pack([1, 2]), build_pack([1, 2, 3], shift=400)))


def test_pack_with_other_dents_in_the_same_pockets_is_a_different_pack():
    assert not is_same_pack(build_pairs(build_pack([1, 2]), build_pack([4, 5, 6])))


def test_dents_that_all_look_alike_do_not_identify_a_pack():
    assert not is_same_pack(build_pairs(build_pack([1, 1, 1]), build_pack([1, 1, 1, 1])))


@pytest.mark.parametrize(("shift", "expected_result"), [(50, True), (300, False)])
def test_unopened_pack_is_identified_by_its_position(shift, expected_result):
    pairs = build_pairs(build_pack([]), build_pack([1], shift=shift))
    assert is_same_pack(pairs) == expected_result


def test_pack_with_tablets_of_another_colour_is_a_different_pack():
    assert not is_same_pack(build_pairs(build_pack([]), build_pack([1], colour=(230, 200, 90))))
