"""Trains one task from random weights on rendered examples. Start it with `torchrun`.

Each process draws batches from its own shard, so the process count is part of the recipe.
"""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import distributed, nn

from training.examples import load_example
from training.learning.classifier_dataset import sample_classifier_batch
from training.learning.detector_dataset import sample_detector_batch
from training.learning.export import export_network
from training.learning.muon import ConvolutionMuon
from training.learning.tasks import ClassifierTask, DetectorTask

TASKS = {
    "detector": (DetectorTask, sample_detector_batch),
    "classifier": (ClassifierTask, sample_classifier_batch),
}
# For the convolution kernels, and for all other parameters.
PEAK_LEARNING_RATES = (0.015, 0.003)
WARMUP_STEP_COUNT = 100
CHECKPOINT_INTERVAL = 250

Optimizers = list[torch.optim.Optimizer]


def create_optimizers(task: nn.Module) -> Optimizers:
    kernels = [parameter for parameter in task.parameters() if parameter.shape[2:] == (3, 3)]
    others = [parameter for parameter in task.parameters() if parameter.shape[2:] != (3, 3)]
    return [ConvolutionMuon(kernels, weight_decay=0.02), torch.optim.AdamW(others, fused=True)]


def restore_checkpoint(path: Path, task: nn.Module, optimizers: Optimizers) -> int:
    """Return the number of steps already completed."""
    if not path.exists():
        return 0
    task_state, optimizer_states, completed_step_count = torch.load(path)
    task.load_state_dict(task_state)
    for optimizer, state in zip(optimizers, optimizer_states, strict=True):
        optimizer.load_state_dict(state)
    return completed_step_count


def train_task(task_name: str, example_directory: Path, step_count: int) -> nn.Module:
    """Train for `step_count` steps, resuming from a checkpoint beside `example_directory`."""
    create_task, sample_batch = TASKS[task_name]
    torch.manual_seed(0)
    task = create_task().to(memory_format=torch.channels_last)
    optimizers, checkpoint_path = create_optimizers(task), example_directory.with_suffix(".pt")
    completed_step_count = restore_checkpoint(checkpoint_path, task, optimizers)
    compute_loss = nn.parallel.DistributedDataParallel(task, forward_sync_buffers=False)

    rank, process_count, losses = distributed.get_rank(), distributed.get_world_size(), []
    paths = sorted(example_directory.glob("*.npz"))[rank::process_count]
    dataset = [load_example(path) for path in paths]
    for step in range(completed_step_count + 1, step_count + 1):
        batch = sample_batch(np.random.default_rng([step, rank]), dataset)
        loss = compute_loss(*map(torch.from_numpy, batch))
        task.zero_grad()
        loss.backward()
        progress = (step - 1) / step_count
        schedule = min(step / WARMUP_STEP_COUNT, 1 - 0.75 * progress, 1.5 * (1 - progress))
        for optimizer, learning_rate in zip(optimizers, PEAK_LEARNING_RATES, strict=True):
            optimizer.param_groups[0]["lr"] = learning_rate * schedule
            optimizer.step()
        losses.append(loss.item())
        if rank == 0 and step % CHECKPOINT_INTERVAL == 0:
            optimizer_states = [optimizer.state_dict() for optimizer in optimizers]
            torch.save((task.state_dict(), optimizer_states, step), checkpoint_path)
            print(f"step={step} loss={np.mean(losses[-CHECKPOINT_INTERVAL:]):.4f}", flush=True)
    return task


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task_name", choices=TASKS)
    parser.add_argument("example_directory", type=Path)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    distributed.init_process_group("gloo")
    task = train_task(arguments.task_name, arguments.example_directory, arguments.step_count)
    if distributed.get_rank() == 0:
        for name, network in task.named_children():
            export_network(name, network, arguments.output_directory)
    distributed.destroy_process_group()


if __name__ == "__main__":
    main()
