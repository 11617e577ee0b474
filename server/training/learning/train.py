"""Trains one network from random weights on rendered scenes and exports it as ONNX."""

import argparse
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from training.learning.classifier_dataset import ClassifierDataset
from training.learning.detector_dataset import DetectorDataset
from training.learning.muon import ConvolutionMuon
from training.learning.networks import PocketClassifier, PocketDetector

# For the convolution kernels, and for all other parameters.
PEAK_LEARNING_RATES = (0.01, 0.004)
SEGMENTATION_WEIGHT = 5
WARMUP_STEP_COUNT = 100
CHECKPOINT_INTERVAL = 250


def compute_detector_loss(prediction: Tensor, target: Tensor) -> Tensor:
    score = target[:, 0]
    score_loss = functional.binary_cross_entropy_with_logits(
        prediction[:, 0], score, reduction="sum"
    )
    error = (prediction[:, 1:] - target[:, 1:]).abs()
    box_error = (2 * error[:, :2] / target[:, 3:].exp() + error[:, 2:]).sum(dim=1)
    return (score_loss + (box_error * score).sum()) / score.sum().clamp(min=1)


def compute_classifier_loss(
    prediction: tuple[Tensor, Tensor], labels: Tensor, segmentation: Tensor
) -> Tensor:
    class_logits, segmentation_logits = prediction
    segmentation_loss = functional.binary_cross_entropy_with_logits(
        segmentation_logits, functional.avg_pool2d(segmentation, 4)
    )
    return functional.cross_entropy(class_logits, labels) + SEGMENTATION_WEIGHT * segmentation_loss


TRAINING_TASKS = {
    "detector": (PocketDetector, DetectorDataset, compute_detector_loss),
    "classifier": (PocketClassifier, ClassifierDataset, compute_classifier_loss),
}


def create_optimizers(network: nn.Module) -> list[torch.optim.Optimizer]:
    kernels = [parameter for parameter in network.parameters() if parameter.shape[2:] == (3, 3)]
    others = [parameter for parameter in network.parameters() if parameter.shape[2:] != (3, 3)]
    return [ConvolutionMuon(kernels, weight_decay=0.02), torch.optim.AdamW(others, fused=True)]


def train_network(network_name: str, scene_directory: Path, step_count: int) -> nn.Module:
    """Train for `step_count` steps, resuming from a checkpoint beside `scene_directory`."""
    create_network, create_dataset, compute_loss = TRAINING_TASKS[network_name]
    torch.manual_seed(0)
    network = create_network().to(memory_format=torch.channels_last)
    optimizers = create_optimizers(network)
    checkpoint_path, completed_step_count = scene_directory.with_suffix(".pt"), 0
    if checkpoint_path.exists():
        network_state, optimizer_states, completed_step_count = torch.load(checkpoint_path)
        network.load_state_dict(network_state)
        for optimizer, state in zip(optimizers, optimizer_states, strict=True):
            optimizer.load_state_dict(state)

    dataset, losses = create_dataset(scene_directory), []
    for step in range(completed_step_count + 1, step_count + 1):
        progress = (step - 1) / step_count
        schedule = min(step / WARMUP_STEP_COUNT, 1 - 0.75 * progress, 1.5 * (1 - progress))
        images, *targets = map(torch.from_numpy, dataset.sample_batch(np.random.default_rng(step)))
        loss = compute_loss(network(images), *targets)
        network.zero_grad()
        loss.backward()
        for optimizer, learning_rate in zip(optimizers, PEAK_LEARNING_RATES, strict=True):
            optimizer.param_groups[0]["lr"] = learning_rate * schedule
            optimizer.step()
        losses.append(loss.item())
        if step % CHECKPOINT_INTERVAL == 0:
            optimizer_states = [optimizer.state_dict() for optimizer in optimizers]
            torch.save((network.state_dict(), optimizer_states, step), checkpoint_path)
            print(f"step={step} loss={np.mean(losses[-CHECKPOINT_INTERVAL:]):.4f}", flush=True)
    return network


def export_network(network: nn.Module, output_path: Path) -> None:
    dynamic = torch.export.Dim.DYNAMIC
    program = torch.onnx.export(
        network.eval().to(memory_format=torch.contiguous_format),
        (torch.zeros(2, 3, 192, 256),),
        input_names=["images"],
        dynamic_shapes=({0: dynamic, 2: dynamic, 3: dynamic},),
        verbose=False,
    )
    # Node metadata holds stack traces, which would put local file paths into the weights.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(output_path, external_data=False)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("network_name", choices=TRAINING_TASKS)
    parser.add_argument("scene_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--step-count", type=int, required=True)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    network = train_network(arguments.network_name, arguments.scene_directory, arguments.step_count)
    export_network(network, arguments.output_path)


if __name__ == "__main__":
    main()
