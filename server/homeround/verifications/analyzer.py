"""The interface between pack analysis and the verification decision."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class PocketState(StrEnum):
    FULL = "full"
    EMPTY = "empty"


@dataclass(frozen=True)
class PocketBox:
    """A pocket's bounding box, as fractions of the photo's width and height."""

    center_x: float
    center_y: float
    width: float
    height: float


@dataclass(frozen=True)
class PocketObservation:
    """One pocket in one photo. `confidence` is the probability of `state`, from 0.5 to 1."""

    box: PocketBox
    state: PocketState
    confidence: float


@dataclass(frozen=True)
class PocketMatch:
    """The same physical pocket in both photos."""

    before: PocketObservation
    after: PocketObservation


@dataclass(frozen=True)
class PackObservations:
    """Every detected pocket, either matched across the two photos or left without a counterpart.

    `is_partly_hidden` is True if the pack looks cut off or covered in both photos.
    """

    matches: tuple[PocketMatch, ...] = ()
    unmatched_before: tuple[PocketObservation, ...] = ()
    unmatched_after: tuple[PocketObservation, ...] = ()
    is_partly_hidden: bool = False


class PackAnalyzer(Protocol):
    def analyze_photos(self, before_jpeg: bytes, after_jpeg: bytes) -> PackObservations:
        """Report what the photos show. Any exception makes the verification `unable`."""
        ...
