#!/bin/sh
# Rebuilds the shipped weights. Run it from server/, with the `training` package group installed.
# Examples and checkpoints go in WORK_DIRECTORY, and a second run resumes from them.
set -eu

work_directory=${1:?Usage: training/build_weights.sh WORK_DIRECTORY}

# Rendering and training run one single-threaded process per core.
export OMP_NUM_THREADS=1

build_task() {
    name=$1 example_count=$2 step_count=$3
    python -m training.render_dataset "$name" "$work_directory/$name" \
        --example-count "$example_count"
    torchrun --standalone --local-addr 127.0.0.1 --nproc-per-node 4 \
        -m training.learning.train "$name" "$work_directory/$name" \
        homeround/verifications/vision/weights --step-count "$step_count"
}

build_task detector 12000 4000
build_task classifier 18000 7000
