"""Pack analysis with OpenCV and ONNX Runtime. Only the job process imports this package."""
