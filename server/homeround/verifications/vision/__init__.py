"""Pack analysis with OpenCV and ONNX Runtime. Only the job process imports this package."""

import os

# ONNX Runtime sends telemetry to Microsoft unless this is set before it is imported.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
