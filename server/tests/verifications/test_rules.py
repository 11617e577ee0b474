from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.analyzers import EMPTY_POCKET, FULL_POCKET
from homeround.verifications.analyzer import PackObservations, PocketMatch
from homeround.verifications.rules import MIN_CONFIDENCE, RecordedDose, decide_verification

ONE_POCKET_DOSE = RecordedDose(is_given=True, pocket_count=1)
# F is full and E is empty; lower case is below the confidence threshold.
POCKETS = {
    "F": FULL_POCKET,
    "E": EMPTY_POCKET,
    "f": replace(FULL_POCKET, confidence=MIN_CONFIDENCE - 0.01),
    "e": replace(EMPTY_POCKET, confidence=MIN_CONFIDENCE - 0.01),
}


def build_observations(before, after):
    pairs = zip(before, after, strict=True)
    return PackObservations(tuple(PocketMatch(POCKETS[old], POCKETS[new]) for old, new in pairs))


@pytest.mark.parametrize(
    ("after", "pocket_count", "expected_status"),
    [
        ("EEFF", 1, "verified"),
        ("EEEF", 2, "verified"),
        ("EFFF", 1, "mismatch"),
        ("EEEF", 1, "mismatch"),
        ("EEFF", 2, "mismatch"),
    ],
)
def test_emptied_count_is_compared_with_the_dose(after, pocket_count, expected_status):
    decision = decide_verification(
        build_observations("EFFF", after), RecordedDose(True, pocket_count)
    )
    assert decision.status == expected_status


@pytest.mark.parametrize(
    ("observations", "expected_cause"),
    [
        (PackObservations(), "no_pack_before"),
        (PackObservations(unmatched_before=(FULL_POCKET,)), "no_pack_after"),
        (
            replace(build_observations("FF", "EF"), unmatched_after=(FULL_POCKET,)),
            "unmatched_pockets",
        ),
        (replace(build_observations("FFF", "EFF"), is_partly_hidden=True), "partly_hidden"),
        (build_observations("FFf", "EFF"), "unclear_before"),
        (build_observations("FFF", "EFf"), "unclear_after"),
        (build_observations("FFF", "EEe"), "unclear_after"),
        (build_observations("FFE", "EFF"), "refilled_pockets"),
    ],
)
def test_weak_evidence_is_unable(observations, expected_cause):
    decision = decide_verification(observations, ONE_POCKET_DOSE)
    assert (decision.status, decision.unable_cause) == ("unable", expected_cause)


@pytest.mark.parametrize(
    "dose", [RecordedDose(False, 1), RecordedDose(True, None), RecordedDose(True, 0.5)]
)
def test_dose_without_expected_count_reports_the_observation(dose):
    decision = decide_verification(build_observations("FF", "EF"), dose)
    assert decision.status == "unable"
    assert decision.summary.startswith("One pocket was emptied")


@pytest.mark.parametrize(("pocket_count", "expected_status"), [(1, "mismatch"), (3, "unable")])
def test_shortfall_needs_higher_confidence_than_excess(pocket_count, expected_status):
    emptied = PocketMatch(FULL_POCKET, replace(EMPTY_POCKET, confidence=MIN_CONFIDENCE))
    decision = decide_verification(
        PackObservations((emptied, emptied)), RecordedDose(True, pocket_count)
    )
    assert decision.status == expected_status


def test_mismatch_summary_states_both_counts():
    decision = decide_verification(build_observations("FFF", "EEF"), ONE_POCKET_DOSE)
    assert decision.summary == (
        "2 pockets were emptied between the two photos. "
        "That does not match the 1 pocket expected for this dose."
    )


@given(st.lists(st.sampled_from(["FF", "EE", "FE", "EF", "fF", "Fe", "eE"]), max_size=5))
def test_verified_means_one_emptied_and_the_rest_confidently_unchanged(transitions):
    observations = build_observations(
        [pair[0] for pair in transitions], [pair[1] for pair in transitions]
    )
    changes = [pair for pair in transitions if pair not in ("FF", "EE")]
    is_verified = decide_verification(observations, ONE_POCKET_DOSE).status == "verified"
    assert is_verified == (changes == ["FE"])
