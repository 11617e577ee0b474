import numpy as np
import pytest

from homeround.verifications.vision.hidden_pockets import is_partly_hidden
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


def build_pack(photo, pocket_count=8):
    sheet_map = SheetMap(np.float32((photo == SHEET_COLOUR).all(axis=2)), photo.shape)
    return DetectedPack(photo, sheet_map, [build_pocket(index) for index in range(pocket_count)])


def test_pack_surrounded_by_table_hides_nothing():
    assert not is_partly_hidden(build_pack(build_photo()))


@pytest.mark.parametrize("frame", [np.s_[:550], np.s_[:, :400]])
def test_sheet_that_leaves_the_frame_is_partly_hidden(frame):
    assert is_partly_hidden(build_pack(build_photo()[frame]))


@pytest.mark.parametrize("hand_colour", [SKIN_COLOUR, GLOVE_COLOUR])
def test_hand_across_one_side_is_partly_hidden(hand_colour):
    photo = build_photo()
    photo[BELOW_SHEET] = hand_colour
    assert is_partly_hidden(build_pack(photo))


def test_dark_object_across_one_side_is_partly_hidden():
    photo = build_photo()
    photo[BELOW_SHEET] = 30
    assert is_partly_hidden(build_pack(photo))


def test_corner_that_leaves_the_frame_is_partly_hidden():
    photo = build_photo()
    photo[480:560, 400:] = SHEET_COLOUR
    assert is_partly_hidden(build_pack(photo))


@pytest.mark.parametrize(("gap_colour", "expected"), [(SHEET_COLOUR, False), (TABLE_COLOUR, True)])
def test_gap_in_the_grid_must_show_the_sheet(gap_colour, expected):
    photo = build_photo()
    photo[460:540, 310:390] = gap_colour
    assert is_partly_hidden(build_pack(photo, pocket_count=7)) is expected


def test_thumb_on_part_of_one_side_hides_no_row():
    photo = build_photo()
    photo[540:, 240:310] = SKIN_COLOUR
    assert not is_partly_hidden(build_pack(photo))


def test_shadow_along_one_side_hides_nothing():
    photo = build_photo()
    photo[BELOW_SHEET] = SHADOW_COLOUR
    assert not is_partly_hidden(build_pack(photo))
