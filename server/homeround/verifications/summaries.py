"""The explanations that care workers and the office read beside a verification result."""

from homeround.verifications.enums import UnableCause

UNABLE_SUMMARIES = {
    UnableCause.NO_PACK_BEFORE: "No pack could be seen in the before photo.",
    UnableCause.NO_PACK_AFTER: "No pack could be seen in the after photo.",
    UnableCause.UNMATCHED_POCKETS: (
        "The pockets in the two photos could not be matched. "
        "Both photos need to show the whole of the same pack, in the same position."
    ),
    UnableCause.PARTLY_HIDDEN: (
        "Part of the pack is cut off or covered in both photos. "
        "All four edges need to be in view, with nothing on top of the pack."
    ),
    UnableCause.UNCLEAR_BEFORE: "Not every pocket was clear enough in the before photo.",
    UnableCause.UNCLEAR_AFTER: "Not every pocket was clear enough in the after photo.",
    UnableCause.REFILLED_POCKETS: (
        "A pocket looks empty in the before photo and full in the after photo. "
        "The photos may show different packs."
    ),
    UnableCause.NOT_GIVEN: "The dose is not recorded as given, so there is no number to compare.",
    UnableCause.NO_EXPECTED_COUNT: (
        "The record does not say how many whole pockets this dose takes, "
        "so there is no number to compare."
    ),
    UnableCause.ANALYSIS_FAILED: "The photo check was not available.",
    UnableCause.TIMED_OUT: "The photo check did not answer in time.",
}


def describe_emptied_pockets(emptied_count: int) -> str:
    subject = {0: "No pocket was", 1: "One pocket was"}.get(
        emptied_count, f"{emptied_count} pockets were"
    )
    return f"{subject} emptied between the two photos."


def describe_comparison(emptied_count: int, expected_count: int) -> str:
    expected = "1 pocket" if expected_count == 1 else f"{expected_count} pockets"
    relation = "matches" if emptied_count == expected_count else "does not match"
    return (
        f"{describe_emptied_pockets(emptied_count)} "
        f"That {relation} the {expected} expected for this dose."
    )
