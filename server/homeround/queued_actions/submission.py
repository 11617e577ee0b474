"""A queued write as it arrived, before validation."""

import hashlib
import json
import math
import re
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Any
from uuid import UUID

from fastapi.exceptions import RequestValidationError
from pydantic import TypeAdapter, ValidationError, ValidatorFunctionWrapHandler, field_validator

from homeround.administrations.enums import Outcome
from homeround.core.error_handlers import convert_validation_error
from homeround.core.errors import InvalidFieldError
from homeround.core.fields import Instant
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.action import RequestT
from homeround.queued_actions.enums import ActionType, TimeMark
from homeround.queued_actions.rules import ActionTimes, derive_times
from homeround.queued_actions.schemas import ClockOffset
from homeround.tasks.enums import TaskStatus
from homeround.visits.enums import CheckMethod

# NUL and lone surrogates: valid in JSON, but not in PostgreSQL text or UTF-8.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00\ud800-\udfff]")
INSTANT_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Instant)


class ActionFields(RequestModel, ResponseModel):
    """The fields of a queued write of any type. One that is absent or invalid is null."""

    client_id: UUID | None = None
    device_at: Instant | None = None
    clock_offset_ms: ClockOffset | None = None
    visit_id: UUID | None = None
    reason: str | None = None
    method: CheckMethod | None = None
    status: TaskStatus | None = None
    body: str | None = None
    is_concern: bool | None = None
    medication_id: UUID | None = None
    due_at: Instant | None = None
    outcome: Outcome | None = None
    flagged: bool | None = None
    unit_count: float | None = None
    superseded_administration_id: UUID | None = None
    is_voided: bool | None = None

    @field_validator("*", mode="wrap")
    @classmethod
    def discard_invalid_value(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        try:
            return validate(value)
        except ValidationError:
            return None


@dataclass(frozen=True)
class Submission:
    action_type: ActionType
    body: dict[str, Any]
    received_at: datetime
    device_time_header: str | None
    path_visit_id: UUID | None = None
    task_id: UUID | None = None

    @cached_property
    def payload(self) -> dict[str, Any]:
        """`body` in a form that can be stored and returned as JSON."""
        return {_sanitise_text(name): _sanitise_value(value) for name, value in self.body.items()}

    @cached_property
    def fields(self) -> ActionFields:
        return ActionFields.model_validate(self.payload)

    @cached_property
    def device_sent_at(self) -> datetime | None:
        try:
            return INSTANT_ADAPTER.validate_python(self.device_time_header)
        except ValidationError:
            return None

    @property
    def visit_id(self) -> UUID | None:
        if self.action_type in (ActionType.ADMINISTRATION, ActionType.NOTE):
            return self.fields.visit_id
        return self.path_visit_id

    @cached_property
    def request_hash(self) -> str:
        target_id = self.task_id if self.action_type == ActionType.TASK else self.visit_id
        request = json.dumps([self.action_type, str(target_id), self.payload], sort_keys=True)
        return hashlib.sha256(request.encode()).hexdigest()

    def validate_request(self, request_model: type[RequestT]) -> RequestT:
        if self.device_time_header is not None and self.device_sent_at is None:
            raise InvalidFieldError("X-Device-Time", "must be an ISO 8601 instant with an offset")
        return validate_body(request_model, self.body)

    def derive_times(self, planned_window: tuple[datetime, datetime] | None) -> ActionTimes:
        if self.fields.device_at is None:
            marks = (TimeMark.TIME_UNVERIFIED,)
            return ActionTimes(None, self.received_at, self.received_at, marks)
        return derive_times(
            device_at=self.fields.device_at,
            recorded_at=self.received_at,
            device_sent_at=self.device_sent_at,
            clock_offset_ms=self.fields.clock_offset_ms,
            planned_window=planned_window,
        )


def validate_body(request_model: type[RequestT], body: dict[str, Any]) -> RequestT:
    try:
        return request_model.model_validate(body)
    except ValidationError as error:
        errors = [{**item, "loc": ("body", *item["loc"])} for item in error.errors()]
        raise convert_validation_error(RequestValidationError(errors)) from error


def _sanitise_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", text)


def _sanitise_value(value: object) -> object:
    """No request has a nested or non-finite value, so those become null."""
    if isinstance(value, str):
        return _sanitise_text(value)
    if isinstance(value, int) or (isinstance(value, float) and math.isfinite(value)):
        return value
    return None
