"""Measures the analyzer and the decision on labelled photo pairs, expecting one emptied pocket.

DIRECTORY holds `pairs.csv` with the columns `pack_id`, `before_image`, `after_image` and
`removed_count`. Two different packs have an empty `removed_count` and both ids, joined by `+`.
"""

import argparse
import csv
import statistics
import time
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import cv2

from homeround.verifications.analyzer import PackAnalyzer
from homeround.verifications.enums import VerificationStatus
from homeround.verifications.rules import Decision, RecordedDose, decide_verification
from homeround.verifications.vision.onnx_analyzer import WEIGHTS_DIRECTORY, OnnxPackAnalyzer


@dataclass(frozen=True)
class PairResult:
    pack_ids: list[str]
    is_correct_dose: bool
    decision: Decision
    cpu_seconds: float


def evaluate_pairs(directory: Path, analyzer: PackAnalyzer) -> list[PairResult]:
    with (directory / "pairs.csv").open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    results = []
    for row in rows:
        photos = [(directory / row[name]).read_bytes() for name in ("before_image", "after_image")]
        start_time = time.process_time()
        observations = analyzer.analyze_photos(*photos)
        decision = decide_verification(observations, RecordedDose(True, pocket_count=1))
        cpu_seconds = time.process_time() - start_time
        results.append(
            PairResult(
                row["pack_id"].split("+"), row["removed_count"] == "1", decision, cpu_seconds
            )
        )
    return results


def format_report(title: str, results: Sequence[PairResult]) -> str:
    lines = [title]
    for label, is_correct_dose in (("correct doses", True), ("wrong pairs", False)):
        decisions = [item.decision for item in results if item.is_correct_dose == is_correct_dose]
        counts = Counter(decision.status for decision in decisions)
        causes = Counter(decision.unable_cause for decision in decisions if decision.unable_cause)
        lines.append(
            f"  {counts.total()} {label}: {counts[VerificationStatus.VERIFIED]} verified, "
            f"{counts[VerificationStatus.MISMATCH]} mismatch, "
            f"{counts[VerificationStatus.UNABLE]} unable"
        )
        lines.extend(f"    {count} {cause}" for cause, count in causes.most_common())
    durations = [result.cpu_seconds for result in results]
    lines.append(
        f"  CPU seconds per pair: median {statistics.median(durations):.2f}, "
        f"maximum {max(durations):.2f}"
    )
    return "\n".join(lines)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path)
    parser.add_argument("--weights-directory", type=Path, default=WEIGHTS_DIRECTORY)
    parser.add_argument(
        "--tuning-products",
        nargs="+",
        default=[],
        help="pack_id prefixes used to choose thresholds; their pairs are reported separately",
    )
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    prefixes = tuple(arguments.tuning_products)
    groups: dict[str, list[PairResult]] = {}
    for result in evaluate_pairs(
        arguments.directory, OnnxPackAnalyzer(arguments.weights_directory)
    ):
        is_tuning = all(pack_id.startswith(prefixes) for pack_id in result.pack_ids)
        groups.setdefault("Tuning products" if is_tuning else "Held-out products", []).append(
            result
        )
    for title, results in groups.items():
        print(format_report(title, results))


if __name__ == "__main__":
    main()
