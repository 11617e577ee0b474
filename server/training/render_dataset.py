"""Renders training scenes. Scene N depends only on N, so an interrupted run can be resumed."""

import argparse
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import cv2
import numpy as np

from training.rendering.scene import render_random_scene

# Image size and the choice of pocket count limits. The classifier needs close-ups for fine detail.
SCENE_SETTINGS = {"detector": (288, (10, 15, 15, 30)), "classifier": (232, (4,))}


def write_scene(network_name: str, output_directory: Path, scene_index: int) -> None:
    label_path = output_directory / f"{scene_index:06d}.npy"
    if label_path.exists():
        return
    size, pocket_count_limits = SCENE_SETTINGS[network_name]
    rng = np.random.default_rng([size, scene_index])
    scene = render_random_scene(rng, size, int(rng.choice(pocket_count_limits)))
    cv2.imwrite(
        str(label_path.with_suffix(".jpg")),
        cv2.cvtColor(scene.image, cv2.COLOR_RGB2BGR),
        [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(82, 99))],
    )
    cv2.imwrite(str(label_path.with_suffix(".png")), scene.segmentation)
    np.save(label_path, scene.pockets)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network_name", choices=SCENE_SETTINGS)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--scene-count", type=int, required=True)
    parser.add_argument("--process-count", type=int, default=1)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    with Pool(arguments.process_count, initializer=cv2.setNumThreads, initargs=(1,)) as pool:
        write_indexed_scene = partial(
            write_scene, arguments.network_name, arguments.output_directory
        )
        pool.map(write_indexed_scene, range(arguments.scene_count), chunksize=8)


if __name__ == "__main__":
    main()
