"""Finds people's full names in free text."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from homeround.service_users.models import ServiceUser
from homeround.service_users.rules import normalise_search_text

WORD_PATTERN = re.compile(r"\w+")
# A name of one word, such as "May", cannot be told from an ordinary word.
MIN_NAME_WORD_COUNT = 2
WORD_CACHE_SIZE = 10_000
NAME_PLACEHOLDER = "[another person]"


class NameMatch(NamedTuple):
    start_index: int
    end_index: int
    person_ids: set[UUID]


class NameIndex:
    """Matches whole words in any case, with or without accents. The longest name is preferred."""

    def __init__(self, people: Iterable[tuple[UUID, str]]) -> None:
        self._normalise_word = lru_cache(WORD_CACHE_SIZE)(normalise_search_text)
        self._ids_by_name: dict[tuple[str, ...], set[UUID]] = defaultdict(set)
        self._word_counts_by_first_word: dict[str, set[int]] = defaultdict(set)
        for person_id, full_name in people:
            name = tuple(map(self._normalise_word, WORD_PATTERN.findall(_compose_text(full_name))))
            if len(name) >= MIN_NAME_WORD_COUNT:
                self._ids_by_name[name].add(person_id)
                self._word_counts_by_first_word[name[0]].add(len(name))

    def is_named(self, person_id: UUID, text: str) -> bool:
        """Whether `text` holds a name that `person_id` has and nobody else does."""
        matches = self._find_names(_compose_text(text))
        return any(match.person_ids == {person_id} for match in matches)

    def redact_names(self, text: str, *, kept_id: UUID) -> str:
        """Replace every name except that of `kept_id`."""
        text = _compose_text(text)
        for match in reversed(list(self._find_names(text))):
            if kept_id not in match.person_ids:
                text = text[: match.start_index] + NAME_PLACEHOLDER + text[match.end_index :]
        return text

    def _find_names(self, text: str) -> Iterator[NameMatch]:
        tokens = list(WORD_PATTERN.finditer(text))
        words = tuple(self._normalise_word(token[0]) for token in tokens)
        next_index = 0
        for index, word in enumerate(words):
            for word_count in sorted(self._word_counts_by_first_word.get(word, ()), reverse=True):
                name = words[index : index + word_count]
                if index >= next_index and name in self._ids_by_name:
                    next_index = index + len(name)
                    end_index = tokens[next_index - 1].end()
                    yield NameMatch(tokens[index].start(), end_index, self._ids_by_name[name])


def _compose_text(text: str) -> str:
    """Attach combining accents to their letters, since WORD_PATTERN does not match them."""
    return unicodedata.normalize("NFC", text)


async def load_name_index(session: AsyncSession, *other_people: tuple[UUID, str]) -> NameIndex:
    """Index every service user of the organisation, and `other_people`."""
    rows = await session.execute(select(ServiceUser.id, ServiceUser.full_name))
    return NameIndex([*((row.id, row.full_name) for row in rows), *other_people])
