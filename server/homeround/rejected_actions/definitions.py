from typing import Any

from homeround.administrations.service import ADMINISTRATION_ACTION
from homeround.notes.service import NOTE_ACTION
from homeround.queued_actions.action import ActionDefinition
from homeround.tasks.service import TASK_ACTION
from homeround.visits.check_in import CHECK_IN_ACTION, NO_ACCESS_ACTION
from homeround.visits.check_out import CHECK_OUT_ACTION

DEFINITIONS: tuple[ActionDefinition[Any], ...] = (
    CHECK_IN_ACTION,
    CHECK_OUT_ACTION,
    NO_ACCESS_ACTION,
    ADMINISTRATION_ACTION,
    TASK_ACTION,
    NOTE_ACTION,
)
DEFINITION_BY_TYPE = {definition.action_type: definition for definition in DEFINITIONS}
