"""Runs the ONNX networks."""

from pathlib import Path

import onnxruntime  # type: ignore[import-untyped]

from homeround.verifications.vision.network_inputs import FloatArray


class Network:
    def __init__(self, path: Path) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        self._session = onnxruntime.InferenceSession(
            path, options, providers=["CPUExecutionProvider"]
        )

    def compute_outputs(self, inputs: FloatArray) -> list[FloatArray]:
        return list(self._session.run(None, {"inputs": inputs}))


class Networks:
    def __init__(self, weights_directory: Path) -> None:
        self.detector = Network(weights_directory / "detector.onnx")
        self.classifier = Network(weights_directory / "classifier.onnx")
        self.comparator = Network(weights_directory / "comparator.onnx")
