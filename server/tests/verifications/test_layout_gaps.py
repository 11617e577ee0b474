import numpy as np
import pytest

from homeround.verifications.vision.layout_gaps import find_gap_boxes
from tests.verifications.pocket_factories import build_grid, rotate_boxes


@pytest.mark.parametrize("shape", [(1, 5), (2, 5), (4, 7)])
def test_complete_grid_has_no_gap(shape):
    assert find_gap_boxes(build_grid(*shape)) == []


@pytest.mark.parametrize("degrees", [0, 30])
@pytest.mark.parametrize(("shape", "missing_index"), [((2, 5), 0), ((2, 5), 5), ((1, 6), 2)])
def test_missing_pocket_is_a_gap(shape, missing_index, degrees):
    boxes = rotate_boxes(build_grid(*shape), degrees)
    [gap_box] = find_gap_boxes(np.delete(boxes, missing_index, axis=0))
    assert gap_box == pytest.approx(boxes[missing_index], abs=1)
