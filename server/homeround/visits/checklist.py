"""The tasks and doses that need an outcome before check-out.

A checklist version is a list of short hashes, one per item. It therefore tells the server exactly
which items the device knew of, without any stored history.
"""

import hashlib
import re
from collections.abc import Iterable
from dataclasses import dataclass

from homeround.doses.schemas import Dose
from homeround.tasks.enums import TaskStatus
from homeround.tasks.schemas import TaskResponse

VERSION_PREFIX = "v1"
VERSION_PATTERN = re.compile(rf"{VERSION_PREFIX}(\.[0-9a-f]{{8}})*")


@dataclass(frozen=True)
class Checklist:
    tasks: list[TaskResponse]
    doses: list[Dose]

    @property
    def is_empty(self) -> bool:
        return not self.tasks and not self.doses


def build_checklist(tasks: Iterable[TaskResponse], doses: Iterable[Dose]) -> Checklist:
    return Checklist(list(tasks), [dose for dose in doses if dose.is_responsible])


def encode_version(checklist: Checklist) -> str:
    hashes = [*map(_hash_task, checklist.tasks), *map(_hash_dose, checklist.doses)]
    return ".".join([VERSION_PREFIX, *sorted(hashes)])


def filter_open_items(checklist: Checklist) -> Checklist:
    return Checklist(
        [task for task in checklist.tasks if task.status == TaskStatus.OPEN],
        [dose for dose in checklist.doses if dose.administration is None],
    )


def split_by_version(checklist: Checklist, version: str | None) -> tuple[Checklist, Checklist]:
    """Return the items that `version` holds and those that it lacks.

    An absent or malformed `version` holds every item.
    """
    if version is None or not VERSION_PATTERN.fullmatch(version):
        return checklist, Checklist([], [])
    hashes = set(version.split("."))
    known, unknown = Checklist([], []), Checklist([], [])
    for task in checklist.tasks:
        (known if _hash_task(task) in hashes else unknown).tasks.append(task)
    for dose in checklist.doses:
        (known if _hash_dose(dose) in hashes else unknown).doses.append(dose)
    return known, unknown


def _hash_task(task: TaskResponse) -> str:
    return _hash_key(task.id.bytes)


def _hash_dose(dose: Dose) -> str:
    return _hash_key(b"%b%d" % (dose.medication_id.bytes, dose.due_at.timestamp()))


def _hash_key(key: bytes) -> str:
    return hashlib.blake2s(key, digest_size=4).hexdigest()
