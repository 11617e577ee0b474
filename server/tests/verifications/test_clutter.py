import numpy as np
import pytest

from homeround.verifications.vision.clutter import find_clutter_indices
from tests.verifications.pocket_factories import build_grid

POCKET_BOXES = build_grid(2, 4) + np.array([100, 100, 0, 0])
ISOLATED_BOX = np.array([500, 200, 60, 60])
TABLE_LEVEL, SHEET_LEVEL, GLARE_LEVEL = 10, 70, 255


def build_photo():
    photo = np.full((500, 600, 3), TABLE_LEVEL, np.uint8)
    photo[40:430, 40:260] = SHEET_LEVEL
    return photo


@pytest.mark.parametrize(
    ("surrounding_level", "expected_indices"),
    [(TABLE_LEVEL, [8]), (SHEET_LEVEL, []), (GLARE_LEVEL, [])],
)
def test_isolated_detection_is_clutter_only_on_the_table(surrounding_level, expected_indices):
    photo = build_photo()
    photo[140:260, 440:560] = surrounding_level
    assert find_clutter_indices(photo, [*POCKET_BOXES, ISOLATED_BOX]) == expected_indices


def test_shadowed_pocket_in_the_grid_is_not_clutter():
    photo = build_photo()
    photo[:145, :150] = TABLE_LEVEL
    assert find_clutter_indices(photo, POCKET_BOXES) == []
