import numpy as np
import pytest

from homeround.verifications.vision.glare import has_pocket_sized_glare
from homeround.verifications.vision.sheet_map import SheetMap
from tests.verifications.pocket_factories import build_grid


@pytest.mark.parametrize(
    ("clipped_region", "expected"),
    [
        pytest.param(np.s_[100:200, :300], True, id="band across the sheet"),
        pytest.param(np.s_[100:160, 100:160], False, id="overexposed tablet"),
        pytest.param(np.s_[:, 300:], False, id="white table"),
    ],
)
def test_glare_is_a_clipped_area_of_sheet_wider_than_a_pocket(clipped_region, expected):
    photo = np.full((600, 600, 3), 150, np.uint8)
    photo[clipped_region] = 255
    left_half = SheetMap(np.float32([[1, 0]]), photo.shape)
    assert has_pocket_sized_glare(photo, left_half, build_grid(2, 4, pocket_size=60)) is expected
