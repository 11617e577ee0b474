"""What the handler of a queued write receives."""

from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext, ServiceContext
from homeround.core.schemas import ResponseModel
from homeround.database.base import Entity, Versioned
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import open_follow_up
from homeround.queued_actions.enums import ActionType
from homeround.queued_actions.errors import IdempotencyConflictError
from homeround.queued_actions.rules import ActionTimes
from homeround.queued_actions.schemas import QueuedActionRequest
from homeround.service_users.models import ServiceUser
from homeround.visits.models import Visit

RequestT = TypeVar("RequestT", bound=QueuedActionRequest)


@dataclass(frozen=True)
class CareAction:
    """One entry at a visit. The visit's row and its service user's advisory lock are held."""

    client_id: UUID
    author_id: UUID
    visit: Visit
    service_user: ServiceUser
    times: ActionTimes
    task_id: UUID | None = None
    # The office is accepting a rejected action or making a late entry: the care has happened, so
    # handlers skip their checks of status, time and evidence.
    is_admin_entry: bool = False
    entered_by: UUID | None = None
    late_entry_reason: str | None = None


@dataclass(frozen=True)
class ActionDefinition(Generic[RequestT]):
    action_type: ActionType
    request_model: type[RequestT]
    handler: Callable[[RequestContext, CareAction, RequestT], Awaitable[ResponseModel]]

    async def run_handler(
        self, context: RequestContext, action: CareAction, request: RequestT
    ) -> ResponseModel:
        try:
            response = await self.handler(context, action, request)
            await context.session.flush()
        except IntegrityError as error:
            if _is_duplicate_primary_key(error):
                raise IdempotencyConflictError(action.client_id) from error
            raise
        return response


def _is_duplicate_primary_key(error: IntegrityError) -> bool:
    cause = error.orig
    return isinstance(cause, UniqueViolation) and str(cause.diag.constraint_name).startswith("pk_")


async def audit_action(
    context: ServiceContext,
    action: CareAction,
    *,
    entity: str,
    entity_id: UUID,
    name: str,
    old_values: Mapping[str, object] | None = None,
    new_values: Mapping[str, object] | None = None,
) -> None:
    await record_audit_event(
        context,
        entity=entity,
        entity_id=entity_id,
        action=name,
        old_values=old_values,
        new_values=new_values,
        service_user_id=action.visit.service_user_id,
        visit_id=action.visit.id,
        actor_id=action.entered_by or action.author_id,
        device_at=action.times.device_at,
        occurred_at=action.times.occurred_at,
        time_marks=action.times.marks,
    )


async def apply_action_values(
    context: ServiceContext,
    action: CareAction,
    row: Entity,
    values: Mapping[str, object],
    *,
    name: str,
    is_superseded: bool = False,
    audit_values: Mapping[str, object] | None = None,
) -> None:
    """Assign `values` to `row` and audit them, with any `audit_values`, at the times of `action`.

    With `is_superseded`, the row holds another entry that stays, and `values` are only audited.
    """
    old_values = None
    if not is_superseded:
        values = {key: value for key, value in values.items() if getattr(row, key) != value}
        old_values = {key: getattr(row, key) for key in values}
        for key, value in values.items():
            setattr(row, key, value)
        if isinstance(row, Versioned):
            row.version += 1
    await audit_action(
        context,
        action,
        entity=row.__tablename__,
        entity_id=row.id,
        name=name,
        old_values=old_values,
        new_values={**values, **(audit_values or {})},
    )


async def open_action_follow_up(
    context: ServiceContext, action: CareAction, cause: FollowUpCause, *, title: str, detail: str
) -> None:
    await open_follow_up(
        context,
        cause,
        title=title,
        summary=f"{action.service_user.full_name}: {detail}",
        visit_id=action.visit.id,
        service_user_id=action.service_user.id,
        raised_by=action.author_id,
    )
