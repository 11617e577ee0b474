import numpy as np
import pytest

from homeround.verifications.vision import pocket_detection
from homeround.verifications.vision.candidate_detection import DetectorOutput, run_detector
from homeround.verifications.vision.networks import Networks
from homeround.verifications.vision.onnx_analyzer import WEIGHTS_DIRECTORY, decode_jpeg
from homeround.verifications.vision.sheet_map import SheetMap
from training.render_samples import encode_jpeg, render_sample

NETWORKS = Networks(WEIGHTS_DIRECTORY)


@pytest.fixture(scope="module")
def image():
    return decode_jpeg(encode_jpeg(render_sample(0)))


@pytest.mark.parametrize(("max_pocket_count", "expected_count"), [(10, 10), (9, 0)])
def test_pack_over_the_pocket_limit_is_refused_not_truncated(
    monkeypatch, image, max_pocket_count, expected_count
):
    monkeypatch.setattr(pocket_detection, "MAX_POCKET_COUNT", max_pocket_count)
    assert len(pocket_detection.detect_pack(NETWORKS, image).pockets) == expected_count


@pytest.mark.parametrize(
    ("sheet_probability", "expected_visibilities"), [(0.2, []), (0.75, [0.75])]
)
def test_candidate_counts_only_as_far_as_it_is_on_the_sheet(
    monkeypatch, image, sheet_probability, expected_visibilities
):
    [candidate, *_], _ = run_detector(NETWORKS.detector, image)
    output = DetectorOutput([candidate], SheetMap(np.float32([[sheet_probability]]), image.shape))
    monkeypatch.setattr(pocket_detection, "run_detector", lambda *_: output)
    pockets = pocket_detection.detect_pack(NETWORKS, image).pockets
    assert [pocket.visibility for pocket in pockets] == expected_visibilities
