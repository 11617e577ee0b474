#!/bin/sh
# Rebuilds the shipped weights. Run it from server/, with the `training` package group installed.
# Scenes and checkpoints go in WORK_DIRECTORY, and a second run resumes from them.
set -eu

work_directory=${1:?Usage: training/build_weights.sh WORK_DIRECTORY}

build_network() {
    name=$1 scene_count=$2 step_count=$3
    python -m training.render_dataset "$name" "$work_directory/$name" --scene-count "$scene_count"
    python -m training.learning.train "$name" "$work_directory/$name" \
        "homeround/verifications/vision/weights/$name.onnx" --step-count "$step_count"
}

build_network classifier 16000 13500
build_network detector 2500 2000
