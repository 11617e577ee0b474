import numpy as np
import pytest

from homeround.verifications.vision.hidden_pockets import may_hide_pockets
from homeround.verifications.vision.pocket_detection import DetectedPack
from homeround.verifications.vision.sheet_map import SheetMap
from tests.verifications.pocket_factories import build_pocket

TABLE_COLOUR, SHEET_COLOUR = (150, 150, 145), (220, 220, 220)
SKIN_COLOUR, GLOVE_COLOUR, SHADOW_COLOUR = (200, 140, 110), (70, 110, 200), (105, 105, 100)
BELOW_SHEET = np.s_[560:]


def build_photo():
    photo = np.full((700, 600, 3), TABLE_COLOUR, np.uint8)
    photo[140:560, 140:410] = SHEET_COLOUR
    return photo


def build_pack(photo):
    sheet_map = SheetMap(np.float32((photo == SHEET_COLOUR).all(axis=2)), photo.shape)
    return DetectedPack(photo, sheet_map, [build_pocket(index) for index in range(8)])


def test_pack_surrounded_by_table_hides_nothing():
    assert not may_hide_pockets(build_pack(build_photo()))


@pytest.mark.parametrize("frame", [np.s_[:550], np.s_[:, :400]])
def test_sheet_that_leaves_the_frame_may_hide_pockets(frame):
    assert may_hide_pockets(build_pack(build_photo()[frame]))


@pytest.mark.parametrize("hand_colour", [SKIN_COLOUR, GLOVE_COLOUR])
def test_hand_across_one_side_may_hide_pockets(hand_colour):
    photo = build_photo()
    photo[BELOW_SHEET] = hand_colour
    assert may_hide_pockets(build_pack(photo))


def test_thumb_on_part_of_one_side_hides_no_row():
    photo = build_photo()
    photo[540:, 240:310] = SKIN_COLOUR
    assert not may_hide_pockets(build_pack(photo))


def test_shadow_along_one_side_hides_nothing():
    photo = build_photo()
    photo[BELOW_SHEET] = SHADOW_COLOUR
    assert not may_hide_pockets(build_pack(photo))
