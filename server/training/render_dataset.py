"""Renders training examples. Example N depends only on N, so an interrupted run can be resumed."""

import argparse
from functools import partial
from multiprocessing import Pool
from pathlib import Path

import cv2
import numpy as np

from training.examples import render_classifier_example, render_detector_example

EXAMPLE_RENDERERS = {"detector": render_detector_example, "classifier": render_classifier_example}


def write_example(task_name: str, output_directory: Path, example_index: int) -> None:
    path = output_directory / f"{example_index:06d}.npz"
    if path.exists():
        return
    example = EXAMPLE_RENDERERS[task_name](np.random.default_rng(example_index))
    partial_path = path.with_suffix(".partial")
    with partial_path.open("wb") as file:
        np.savez(file, allow_pickle=False, **example)
    partial_path.rename(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task_name", choices=EXAMPLE_RENDERERS)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--example-count", type=int, required=True)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    write_indexed_example = partial(write_example, arguments.task_name, arguments.output_directory)
    with Pool(initializer=cv2.setNumThreads, initargs=(1,)) as pool:
        pool.map(write_indexed_example, range(arguments.example_count), chunksize=8)


if __name__ == "__main__":
    main()
