"""Runs the shipped weights on rendered photos."""

import subprocess
import sys
from dataclasses import replace

import numpy as np
import pytest

from homeround.verifications.rules import RecordedDose, decide_verification
from homeround.verifications.vision.onnx_analyzer import WEIGHTS_DIRECTORY, OnnxPackAnalyzer
from tests.verifications.support import build_image, verify_photos
from training.render_samples import SAMPLE_DESIGN, encode_jpeg, render_sample, render_table
from training.rendering.lighting import sample_lighting
from training.rendering.pack_design import Material
from training.rendering.pack_layout import UNIT_CORNERS, PackLayout, Stiffener
from training.rendering.surroundings import draw_rounded_object

ANALYZER = OnnxPackAnalyzer()


def cover_first_pocket(radiance):
    lighting = sample_lighting(np.random.default_rng(0))
    thumb_ends, skin = np.float32([[450, 320], [0, 150]]), np.float32([0.6, 0.3, 0.2])
    draw_rounded_object(radiance, thumb_ends, 120, skin, lighting, lighting.build_diffuse_map(0.3))
    return radiance


@pytest.fixture(scope="module")
def photos():
    one_emptied = render_sample(1)
    red_design = replace(SAMPLE_DESIGN, pill_colours=(np.float32([0.6, 0.07, 0.05]),) * 2)
    return {
        "full": encode_jpeg(render_sample(0)),
        "one_emptied": encode_jpeg(one_emptied),
        "one_emptied_rotated": encode_jpeg(np.rot90(one_emptied)),
        "one_emptied_cropped": encode_jpeg(one_emptied[:1130]),
        "two_emptied": encode_jpeg(render_sample(2)),
        "other_product": encode_jpeg(render_sample(1, red_design)),
        "two_emptied_other_pack": encode_jpeg(render_sample(2, first_damage_seed=100)),
        "full_covered": encode_jpeg(cover_first_pocket(render_sample(0))),
        "two_emptied_covered": encode_jpeg(cover_first_pocket(render_sample(2))),
        "table": encode_jpeg(render_table()),
        "one_pixel_high": build_image((1600, 1)),
    }


@pytest.mark.parametrize(
    ("before", "after", "expected_status"),
    [
        ("full", "one_emptied", "verified"),
        ("one_emptied", "two_emptied", "verified"),
        ("one_emptied_rotated", "two_emptied", "verified"),
        ("full", "one_emptied_rotated", "unable"),
        ("full", "two_emptied", "mismatch"),
        ("one_emptied", "one_emptied", "mismatch"),
        ("one_emptied", "full", "unable"),
        ("full", "one_emptied_cropped", "unable"),
        ("full", "other_product", "unable"),
        ("one_emptied", "two_emptied_other_pack", "unable"),
        ("full", "two_emptied_covered", "unable"),
        ("full_covered", "two_emptied_covered", "unable"),
        ("full", "table", "unable"),
        ("table", "table", "unable"),
        ("full", "one_pixel_high", "unable"),
    ],
)
def test_rendered_pair_gets_expected_status(photos, before, after, expected_status):
    observations = ANALYZER.analyze_photos(photos[before], photos[after])
    assert decide_verification(observations, RecordedDose(True, 1)).status == expected_status


@pytest.mark.parametrize("emptied_count", [1, 3])
def test_emptied_row_outside_both_frames_gives_no_verdict(emptied_count):
    before, after = (encode_jpeg(render_sample(count)[450:]) for count in (0, emptied_count))
    decision = decide_verification(ANALYZER.analyze_photos(before, after), RecordedDose(True, 1))
    assert decision.unable_cause == "partly_hidden"


@pytest.mark.parametrize(("after_height", "expected"), [(1380, True), (1600, False)])
def test_pack_is_partly_hidden_only_if_both_photos_cut_it(after_height, expected):
    before, after = render_sample(1)[:1380], render_sample(2)[:after_height]
    observations = ANALYZER.analyze_photos(encode_jpeg(before), encode_jpeg(after))
    assert observations.matches
    assert observations.is_partly_hidden is expected


def test_two_pocket_dose_is_verified(photos):
    observations = ANALYZER.analyze_photos(photos["full"], photos["two_emptied"])
    assert decide_verification(observations, RecordedDose(True, 2)).status == "verified"


def test_emptied_tray_compartment_is_verified():
    shape = replace(SAMPLE_DESIGN.pocket_shape, corner_radius=0.4)
    tray = replace(SAMPLE_DESIGN, material=Material.TRAY, pocket_shape=shape)
    before, after = (encode_jpeg(render_sample(count, tray)) for count in (2, 3))
    observations = ANALYZER.analyze_photos(before, after)
    assert decide_verification(observations, RecordedDose(True, 1)).status == "verified"


def analyze_studded_pack(stud_radius):
    plain = SAMPLE_DESIGN.layout
    stud_centres = 1.4 + UNIT_CORNERS * (plain.size + 1.2)
    studs = tuple(Stiffener(centre, centre, stud_radius) for centre in stud_centres)
    layout = PackLayout(plain.pocket_centres + 2, plain.pitch, plain.size + 4, studs)
    design = replace(SAMPLE_DESIGN, layout=layout)
    before, after = (encode_jpeg(render_sample(count, design)) for count in (2, 3))
    return ANALYZER.analyze_photos(before, after)


def test_small_corner_studs_are_not_pockets():
    assert len(analyze_studded_pack(0.6).matches) == len(SAMPLE_DESIGN.layout.pocket_centres)


POCKET_SIZED_STUDS = pytest.param(
    0.9, marks=pytest.mark.xfail(strict=True, reason="One stud is detected in only one photo")
)


@pytest.mark.parametrize("stud_radius", [0.6, POCKET_SIZED_STUDS])
def test_pack_with_corner_studs_is_verified(stud_radius):
    observations = analyze_studded_pack(stud_radius)
    assert decide_verification(observations, RecordedDose(True, 1)).status == "verified"


async def test_uploaded_pair_reports_the_emptied_pocket(
    worker_client, job_resources, administration, photos
):
    pair = {"before": photos["full"], "after": photos["one_emptied"]}
    result = await verify_photos(worker_client, job_resources, administration, ANALYZER, **pair)
    [pocket] = result["emptied_pockets"]
    centre = (pocket["after"]["center_x"], pocket["after"]["center_y"])
    assert centre == pytest.approx((0.38, 0.2), abs=0.03)


def test_weights_are_under_10_megabytes():
    assert 0 < sum(path.stat().st_size for path in WEIGHTS_DIRECTORY.iterdir()) < 10_000_000


def test_api_process_does_not_import_vision_libraries():
    script = "import sys, homeround.app, homeround.cli; print(*sys.modules)"
    modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()
    assert not {"cv2", "onnxruntime"} & set(modules)
