"""Finds the one person to whom a row refers. It never chooses between namesakes."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from homeround.core.context import ServiceContext
from homeround.exports.labels import format_full_date
from homeround.imports.columns import Column
from homeround.imports.errors import RowError
from homeround.imports.importers.common_columns import (
    SERVICE_USER_ALIASES,
    build_date_of_birth_column,
    build_name_part_columns,
    join_name_parts,
)
from homeround.imports.matching import Values
from homeround.imports.messages import quote_text
from homeround.imports.parsers.text import normalise_name, parse_single_line
from homeround.service_users.models import ServiceUser
from homeround.workers.models import Worker


@dataclass(frozen=True, eq=False, slots=True)
class Person:
    id: UUID
    full_name: str
    active: bool
    date_of_birth: date | None = None
    email: str | None = None


class Directory:
    """People by id, email address and name."""

    def __init__(self, noun: str, people: Iterable[Person]) -> None:
        self._noun = noun
        self._people = list(people)

    @cached_property
    def _people_by_key(self) -> dict[str, set[Person]]:
        people_by_key = defaultdict(set)
        for person in self._people:
            for text in filter(None, (str(person.id), person.full_name, person.email)):
                people_by_key[_normalise_reference(text)].add(person)
        return people_by_key

    def map_labels(self) -> dict[UUID, str]:
        """Label each person by name, and namesakes by birth date or email address too."""
        name_counts = Counter(person.full_name for person in self._people)
        labels = {}
        for person in self._people:
            labels[person.id] = person.full_name
            detail = (
                format_full_date(person.date_of_birth) if person.date_of_birth else person.email
            )
            if detail and name_counts[person.full_name] > 1:
                labels[person.id] += f" ({detail})"
        return labels

    def find_people(self, values: Values, fields: Sequence[str]) -> set[Person]:
        """Return the people whom every one of `fields` describes."""
        matches = []
        for field in fields:
            people = self._people_by_key.get(_normalise_reference(values[field]))
            if not people:
                advice = (
                    "If this column holds your own reference numbers, rename it and give names."
                    if field.endswith("_id")
                    else f"Check the spelling, or import your {self._noun}s first."
                )
                text = quote_text(values[field])
                raise RowError(field, f"There is no {self._noun} {text} in Homeround. {advice}")
            matches.append(people)
        if people := set.intersection(*matches):
            return people
        texts = " and ".join(quote_text(values[field]) for field in fields)
        raise RowError(fields[0], f"{texts} are different people. Correct one of them.")


def _normalise_reference(text: str) -> str:
    # Punctuation is significant in an email address.
    return text.lower() if "@" in text else normalise_name(text)


async def load_service_user_directory(context: ServiceContext) -> Directory:
    rows = await context.session.execute(
        select(ServiceUser.id, ServiceUser.full_name, ServiceUser.active, ServiceUser.date_of_birth)
    )
    return Directory("service user", (Person(*row) for row in rows))


async def load_worker_directory(context: ServiceContext) -> Directory:
    rows = await context.session.execute(
        select(Worker.id, Worker.full_name, Worker.active, Worker.email)
    )
    return Directory("worker", (Person(**row._asdict()) for row in rows))


def build_service_user_columns(today: date, extra_aliases: str = "") -> list[Column]:
    hint = "Write their full name as it is in Homeround."
    return [
        Column(
            "service_user",
            "Service user",
            parse_single_line,
            hint,
            aliases=f"{SERVICE_USER_ALIASES}|{extra_aliases}",
            part_of="service_user_id",
        ),
        Column("service_user_id", "Service user ID", parse_single_line, is_in_template=False),
        *build_name_part_columns("service_user_id"),
        build_date_of_birth_column(
            today, "Write it like 12/03/1941. It is needed when two people have the same name."
        ),
    ]


def resolve_service_user(directory: Directory, values: Values) -> None:
    join_name_parts(values, "service_user")
    fields = [field for field in ("service_user", "service_user_id") if field in values]
    if not fields:
        return
    people = directory.find_people(values, fields)
    name = quote_text(values[fields[0]])

    if date_of_birth := values.get("date_of_birth"):
        # A record that has no date of birth is a match only if it has no namesake.
        accepted_dates = {date_of_birth, None} if len(people) == 1 else {date_of_birth}
        people = {person for person in people if person.date_of_birth in accepted_dates}
        if not people:
            raise RowError(
                "date_of_birth",
                f"Homeround doesn't have this date of birth for {name}."
                " Check that it is the right person.",
            )
    if len(people) > 1:
        advice = "Add this on the person's own page." if date_of_birth else "Add a date of birth."
        raise RowError(fields[0], f"{len(people)} service users are called {name}. {advice}")

    [person] = people
    if not person.active:
        raise RowError(fields[0], f"Care has ended for {name}. Restart it, or delete this row.")
    values["service_user_id"] = person.id


def resolve_default_worker(directory: Directory, values: Values) -> None:
    fields = [field for field in ("worker", "worker_email", "default_worker_id") if field in values]
    if not fields:
        return
    people = [person for person in directory.find_people(values, fields) if person.active]
    name = quote_text(values[fields[0]])
    if not people:
        message = f"The account of {name} is disabled. Choose someone else, or leave this empty."
        raise RowError(fields[0], message)
    if len(people) > 1:
        message = f"{len(people)} workers are called {name}. Write their email address instead."
        raise RowError(fields[0], message)
    values["default_worker_id"] = people[0].id
