import numpy as np
import pytest

from homeround.verifications.vision import pocket_detection
from homeround.verifications.vision.networks import Networks
from homeround.verifications.vision.onnx_analyzer import WEIGHTS_DIRECTORY, decode_jpeg
from training.render_samples import PILL_COLOUR, encode_jpeg, render_sample
from training.rendering.lighting import sample_lighting
from training.rendering.surroundings import draw_rounded_object


def count_pockets(radiance):
    image = decode_jpeg(encode_jpeg(radiance))
    return len(pocket_detection.detect_pack(Networks(WEIGHTS_DIRECTORY), image).pockets)


@pytest.mark.parametrize(("max_pocket_count", "expected_count"), [(10, 10), (9, 0)])
def test_pack_over_the_pocket_limit_is_refused_not_truncated(
    monkeypatch, max_pocket_count, expected_count
):
    monkeypatch.setattr(pocket_detection, "MAX_POCKET_COUNT", max_pocket_count)
    assert count_pockets(render_sample(0)) == expected_count


def test_loose_tablet_beside_the_pack_is_not_a_pocket():
    radiance, lighting = render_sample(1), sample_lighting(np.random.default_rng(0))
    centre, light_map = np.float32([1050, 550]), lighting.build_diffuse_map(0.3)
    draw_rounded_object(radiance, (centre, centre), 75, PILL_COLOUR, lighting, light_map)
    assert count_pockets(radiance) == 10
