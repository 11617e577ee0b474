import unicodedata
from datetime import date

from homeround.core.errors import InvalidFieldError

APOSTROPHES = "'`\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}"
# Latin letters that Unicode does not decompose. packages/formatting/src/search.ts has the same.
BASE_LETTERS = {
    "æ": "ae",
    "đ": "d",
    "ð": "d",
    "ħ": "h",
    "\N{LATIN SMALL LETTER DOTLESS I}": "i",
    "ł": "l",
    "ø": "o",
    "œ": "oe",
    "þ": "th",
}


def validate_coordinates(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise InvalidFieldError("lat", "lat and lng must both be set or both be null")
    if lat == 0 and lng == 0:
        raise InvalidFieldError("lat", "unknown coordinates must be null, not 0,0")


def validate_date_of_birth(date_of_birth: date | None, today: date) -> None:
    if date_of_birth is not None and date_of_birth > today:
        raise InvalidFieldError("date_of_birth", "must not be in the future")


def normalise_search_text(text: str) -> str:
    """Remove case, accents and apostrophes."""
    return "".join(
        BASE_LETTERS.get(character, character)
        for character in unicodedata.normalize("NFKD", text.casefold())
        if not unicodedata.combining(character) and character not in APOSTROPHES
    )
