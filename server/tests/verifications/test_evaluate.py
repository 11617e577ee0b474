from dev.analyzers import FixedStatusAnalyzer
from homeround.verifications.enums import VerificationStatus
from tests.verifications.support import build_image
from training.evaluate import evaluate_pairs, format_report


def test_only_one_emptied_pocket_counts_as_a_correct_dose(tmp_path):
    (tmp_path / "photo.jpg").write_bytes(build_image())
    rows = [f"a,photo.jpg,photo.jpg,{count}\n" for count in ("1", "0", "2", "-1", "")]
    header = "pack_id,before_image,after_image,removed_count\n"
    (tmp_path / "pairs.csv").write_text(header + "".join(rows))
    results = evaluate_pairs(tmp_path, FixedStatusAnalyzer(VerificationStatus.VERIFIED))
    assert format_report("All", results).splitlines()[1:3] == [
        "  1 correct doses: 1 verified, 0 mismatch, 0 unable",
        "  4 wrong pairs: 4 verified, 0 mismatch, 0 unable",
    ]
