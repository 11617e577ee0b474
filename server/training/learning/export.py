"""Writes trained networks as ONNX files."""

from pathlib import Path

import torch
from torch import nn

from homeround.verifications.vision.network_inputs import CROP_SIZE
from training.learning.classifier_network import EMBEDDING_SIZE

# Each network's example input shape, and the axes of it that may vary.
INPUT_FORMATS = {
    "detector": ((2, 3, 192, 256), (0, 2, 3)),
    "classifier": ((2, 3, CROP_SIZE, CROP_SIZE), (0,)),
    "comparator": ((3, 2, 5, EMBEDDING_SIZE), (0, 2)),
}


def export_network(name: str, network: nn.Module, output_directory: Path) -> None:
    shape, dynamic_axes = INPUT_FORMATS[name]
    program = torch.onnx.export(
        network.eval().to(memory_format=torch.contiguous_format),
        (torch.zeros(shape),),
        input_names=["inputs"],
        dynamic_shapes=(dict.fromkeys(dynamic_axes, torch.export.Dim.DYNAMIC),),
        verbose=False,
    )
    # Node metadata holds stack traces, which would put local file paths into the weights.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(output_directory / f"{name}.onnx", external_data=False)
