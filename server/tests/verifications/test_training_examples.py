import numpy as np
import pytest

from training.examples import load_example
from training.render_dataset import EXAMPLE_RENDERERS, write_example


@pytest.mark.parametrize("task_name", EXAMPLE_RENDERERS)
def test_stored_example_depends_only_on_its_index(task_name, tmp_path):
    write_example(task_name, tmp_path, 7)
    expected_example = EXAMPLE_RENDERERS[task_name](np.random.default_rng(7))
    np.testing.assert_equal(load_example(tmp_path / "000007.npz"), expected_example)
