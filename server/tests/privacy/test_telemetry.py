import subprocess
import sys


def test_importing_the_analyzer_creates_no_telemetry_device_id(tmp_path):
    command = [sys.executable, "-c", "import homeround.verifications.vision.onnx_analyzer"]
    subprocess.run(command, env={"HOME": str(tmp_path)}, check=True)
    assert list(tmp_path.iterdir()) == []
