"""Idempotency: the first outcome of each `client_id` is stored and returned for its repeats."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert

from homeround.core.context import RequestContext
from homeround.queued_actions.errors import IdempotencyConflictError
from homeround.queued_actions.models import ActionReceipt
from homeround.queued_actions.submission import Submission

INSERT_RECEIPT = insert(ActionReceipt).on_conflict_do_nothing().returning(ActionReceipt.id)
SELECT_OUTCOME = select(ActionReceipt.status_code, ActionReceipt.response_body).where(
    ActionReceipt.id == bindparam("id"), ActionReceipt.request_hash == bindparam("request_hash")
)


class ActionOutcome(NamedTuple):
    status_code: int
    response_body: Any


async def claim_client_id(context: RequestContext, submission: Submission) -> ActionOutcome | None:
    """Reserve the submission's `client_id`, or return the outcome of the request that used it.

    The insert waits for a concurrent transaction that holds the same id, and the separate select
    then sees its committed row.
    """
    client_id = submission.fields.client_id
    if client_id is None:
        return None
    key = {"id": client_id, "request_hash": submission.request_hash}
    values = {"org_id": context.org_id, "worker_id": context.actor_id, "recorded_at": context.now}
    if await context.session.scalar(INSERT_RECEIPT, key | values) is not None:
        return None
    row = (await context.session.execute(SELECT_OUTCOME, key)).one_or_none()
    if row is None:
        raise IdempotencyConflictError(client_id)
    return ActionOutcome(row.status_code, row.response_body)


async def store_outcome(
    context: RequestContext,
    submission: Submission,
    outcome: ActionOutcome,
    service_user_id: UUID | None,
) -> None:
    await context.session.execute(
        update(ActionReceipt)
        .where(ActionReceipt.id == submission.fields.client_id)
        .values(service_user_id=service_user_id, **outcome._asdict())
        .execution_options(synchronize_session=False)
    )
