"""Decides what each box of a printed chart holds."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass, replace
from uuid import UUID

from reportlab.lib.colors import Color, white

from homeround.administrations.enums import Outcome
from homeround.administrations.rules import (
    list_effective_administrations,
    select_displayed_administration,
)
from homeround.exports.pdf import styles
from homeround.exports.pdf.text import normalise_text
from homeround.mar.pdf.entries import has_listed_entries
from homeround.mar.schemas import MarCell, MarCellStatus, OutcomeCode


@dataclass(frozen=True)
class Symbol:
    code: str = ""
    meaning: str = ""
    color: Color = styles.MUTED
    background: Color = white
    # A dashed outline marks a code that no accepted record supports, also in monochrome.
    is_dashed: bool = False
    caption: str = ""


EMPTY = Symbol(meaning="Nothing recorded")
NOT_DUE = Symbol(meaning="Not due", background=styles.BORDER)
WITHDRAWN = Symbol("\N{MULTIPLICATION SIGN}", "Entry withdrawn")
ALREADY_RECORDED = Symbol("•", "Has an entry in Homeround", background=styles.MUTED_TINT)
LISTED = Symbol("*", "See the lists below")
CONFLICT = Symbol("!", "Conflicting records", styles.DANGER)

OUTCOME_SYMBOLS = {
    OutcomeCode.GIVEN: Symbol("G", "Given", styles.SUCCESS),
    OutcomeCode.REFUSED: Symbol("R", "Refused", styles.WARNING, styles.WARNING_TINT),
    OutcomeCode.MISSED: Symbol("M", "Missed", styles.DANGER, styles.DANGER_TINT),
    OutcomeCode.NOT_REQUIRED: Symbol("N/R", "Not required"),
}
STATUS_SYMBOLS = {
    MarCellStatus.NO_RECORD: Symbol("M", "No record received", styles.DANGER, is_dashed=True),
    MarCellStatus.REPORTED_GIVEN: Symbol(
        "G?", "Reported given, awaiting review", styles.WARNING, is_dashed=True
    ),
    MarCellStatus.NO_VISIT: Symbol("\N{EN DASH}", "No visit"),
    MarCellStatus.ABSENT: Symbol("A", "Away", styles.PRIMARY),
    MarCellStatus.DUE: EMPTY,
    MarCellStatus.NOT_DUE: NOT_DUE,
}


def create_repeated_given_symbol(given_count: int) -> Symbol:
    code = f"G\N{MULTIPLICATION SIGN}{given_count}"
    return Symbol(code, f"Given {given_count} times", styles.SUCCESS)


CHART_KEY = [
    *OUTCOME_SYMBOLS.values(),
    create_repeated_given_symbol(2),
    *STATUS_SYMBOLS.values(),
    WITHDRAWN,
    LISTED,
    CONFLICT,
]
BLANK_CHART_KEY = [*OUTCOME_SYMBOLS.values(), NOT_DUE, ALREADY_RECORDED]


def get_cell_symbol(cell: MarCell, initials: Mapping[UUID, str], *, is_offered: bool) -> Symbol:
    """`is_offered` means that a PRN medication was available on the date of `cell`."""
    effective = list_effective_administrations(cell.administrations)
    given_count = sum(row.outcome == Outcome.GIVEN for row in effective)
    if given_count > 1:
        symbol = create_repeated_given_symbol(given_count)
    elif cell.status == MarCellStatus.RECORDED and cell.outcome_code is not None:
        symbol = OUTCOME_SYMBOLS[cell.outcome_code]
    elif cell.status == MarCellStatus.NOT_DUE and cell.administrations:
        symbol = WITHDRAWN
    elif cell.status == MarCellStatus.NOT_DUE and is_offered:
        symbol = EMPTY
    else:
        symbol = STATUS_SYMBOLS[cell.status]

    if displayed := select_displayed_administration(effective):
        symbol = replace(symbol, caption=initials[displayed.recorded_by])
    if has_listed_entries(cell):
        mark = CONFLICT if cell.has_conflict else LISTED
        symbol = replace(symbol, code=symbol.code + mark.code)
    return symbol


def get_blank_symbol(cell: MarCell) -> Symbol:
    """An empty box for a scheduled dose that already has an entry would invite a second dose."""
    if cell.status in (MarCellStatus.RECORDED, MarCellStatus.REPORTED_GIVEN):
        return ALREADY_RECORDED
    return NOT_DUE if cell.status == MarCellStatus.NOT_DUE else EMPTY


def assign_initials(names_by_id: Mapping[UUID, str]) -> dict[UUID, str]:
    """Return distinct initials by worker id. Workers who share initials are numbered."""
    ids_by_initials: dict[str, list[UUID]] = defaultdict(list)
    for worker_id in sorted(names_by_id, key=lambda key: (names_by_id[key], key)):
        ids_by_initials[_get_initials(names_by_id[worker_id])].append(worker_id)
    return {
        worker_id: f"{initials}{number}" if len(worker_ids) > 1 else initials
        for initials, worker_ids in sorted(ids_by_initials.items())
        for number, worker_id in enumerate(worker_ids, start=1)
    }


def _get_initials(full_name: str) -> str:
    # `upper` would map a Georgian letter to a form that is not used for initials.
    letters = [word[0].title() for word in normalise_text(full_name).split() if word[0].isalpha()]
    return "".join(letters[:1] + letters[1:][-1:]) or "?"
