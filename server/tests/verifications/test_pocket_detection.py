import pytest

from homeround.verifications.vision import pocket_detection
from homeround.verifications.vision.networks import Networks
from homeround.verifications.vision.onnx_analyzer import WEIGHTS_DIRECTORY, decode_jpeg
from training.render_samples import encode_jpeg, render_sample


@pytest.mark.parametrize(("max_pocket_count", "expected_count"), [(10, 10), (9, 0)])
def test_pack_over_the_pocket_limit_is_refused_not_truncated(
    monkeypatch, max_pocket_count, expected_count
):
    monkeypatch.setattr(pocket_detection, "MAX_POCKET_COUNT", max_pocket_count)
    image = decode_jpeg(encode_jpeg(render_sample(0)))
    pockets = pocket_detection.detect_pockets(Networks(WEIGHTS_DIRECTORY), image)
    assert len(pockets) == expected_count
