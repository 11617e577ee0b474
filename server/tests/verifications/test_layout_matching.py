import numpy as np
import pytest

from homeround.verifications.vision.layout_matching import Alignment, find_alignments
from tests.verifications.pocket_factories import build_grid, rotate_boxes


@pytest.mark.parametrize("degrees", [0, 8, 52, 90, 180, -127])
def test_asymmetric_layout_has_one_alignment_at_any_rotation(degrees):
    before = np.delete(build_grid(2, 4), 5, axis=0)
    after = rotate_boxes(before, degrees)[::-1] * 1.7
    [alignment] = find_alignments(before, after)
    assert alignment.after_indices == (6, 5, 4, 3, 2, 1, 0)


@pytest.mark.parametrize(("degrees", "expected_count"), [(8, 0), (80, 1), (180, 2), (-100, 3)])
def test_alignment_counts_clockwise_quarter_turns(degrees, expected_count):
    before = np.delete(build_grid(2, 4), 5, axis=0)
    [alignment] = find_alignments(before, rotate_boxes(before, degrees))
    assert alignment.turn_count == expected_count


def test_symmetric_layout_lists_the_least_rotation_first():
    boxes = build_grid(2, 3)
    assert find_alignments(boxes, boxes) == [
        Alignment((0, 1, 2, 3, 4, 5), turn_count=0),
        Alignment((5, 4, 3, 2, 1, 0), turn_count=2),
    ]


@pytest.mark.parametrize("shape", [(1, 5), (2, 7), (4, 7)])
def test_perspective_is_tolerated(shape):
    before = build_grid(*shape)
    after = before / (1 + before[:, 1:2] * 0.0003)
    assert find_alignments(before, after)[0].after_indices == tuple(range(len(before)))


@pytest.mark.parametrize(
    "after",
    [
        pytest.param(build_grid(3, 4), id="other_grid"),
        pytest.param(build_grid(2, 6)[:-1], id="hidden_pocket"),
        pytest.param(build_grid(2, 6, pocket_size=40), id="smaller_pockets"),
    ],
)
def test_different_layout_has_no_alignment(after):
    assert find_alignments(build_grid(2, 6), after) == []


def test_two_pockets_have_no_alignment():
    assert find_alignments(build_grid(1, 2), build_grid(1, 2)) == []
