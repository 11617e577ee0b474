"""The one path of every queued write: idempotency, time derivation and rejection capture."""

from collections.abc import Sequence
from typing import Any

from homeround.auth.access_tokens import AccessClaims
from homeround.auth.dependencies import open_request_context
from homeround.core.context import RequestContext
from homeround.core.dependencies import Resources
from homeround.core.error_handlers import build_error_body
from homeround.core.errors import AccountDisabledError, ApiError, InvalidTokenError, NotFoundError
from homeround.database.queries import acquire_advisory_lock, get_row
from homeround.queued_actions.action import ActionDefinition, CareAction
from homeround.queued_actions.errors import IdempotencyConflictError, SubmittedWhileDisabledError
from homeround.queued_actions.receipts import ActionOutcome, claim_client_id, store_outcome
from homeround.queued_actions.submission import Submission
from homeround.queued_actions.target import find_target_visit, lock_target_service_users
from homeround.rejected_actions.capture import capture_rejection
from homeround.service_users.models import ServiceUser
from homeround.visits.errors import VisitCancelledError
from homeround.visits.events import publish_care_event
from homeround.visits.locking import lock_visits
from homeround.visits.models import Visit


async def process_submission(
    resources: Resources,
    claims: AccessClaims,
    definition: ActionDefinition[Any],
    submission: Submission,
) -> ActionOutcome:
    """Apply `submission`. If it is rejected, roll back and capture it in a second transaction."""
    try:
        async with open_request_context(resources, claims) as context:
            outcome = await claim_client_id(context, submission)
            return outcome or await _apply_submission(context, definition, submission)
    except (InvalidTokenError, AccountDisabledError):
        # The device keeps the action after these errors.
        raise
    except ApiError as error:
        async with open_request_context(resources, claims) as context:
            return await _reject_submission(context, submission, error)


async def hold_actions_for_review(
    context: RequestContext, submissions: Sequence[Submission]
) -> None:
    """Give a disabled worker's unsent actions to the office without applying any of them."""
    error = SubmittedWhileDisabledError("The action awaits review because its author was disabled")
    await lock_target_service_users(context, submissions)
    for submission in submissions:
        await _reject_submission(context, submission, error)


async def _reject_submission(
    context: RequestContext, submission: Submission, error: ApiError
) -> ActionOutcome:
    """Capture `submission` for the office, unless it already has an outcome."""
    outcome = ActionOutcome(error.status_code, build_error_body(error))
    try:
        if original_outcome := await claim_client_id(context, submission):
            return original_outcome
        visit = await find_target_visit(context, submission)
        await store_outcome(context, submission, outcome, visit.service_user_id if visit else None)
    except IdempotencyConflictError as conflict:
        error = conflict
        outcome = ActionOutcome(error.status_code, build_error_body(error))
    await capture_rejection(context, submission, error)
    return outcome


async def _apply_submission(
    context: RequestContext, definition: ActionDefinition[Any], submission: Submission
) -> ActionOutcome:
    request = submission.validate_request(definition.request_model)
    visit = await _lock_own_visit(context, submission)
    if visit.is_cancelled:
        raise VisitCancelledError(visit)

    action = CareAction(
        client_id=request.client_id,
        author_id=context.actor_id,
        visit=visit,
        service_user=await get_row(context.session, ServiceUser, visit.service_user_id),
        times=submission.derive_times((visit.planned_start, visit.planned_end)),
        task_id=submission.task_id,
    )
    response = await definition.run_handler(context, action, request)
    await publish_care_event(context, visit)
    outcome = ActionOutcome(200, response.model_dump(mode="json"))
    await store_outcome(context, submission, outcome, visit.service_user_id)
    return outcome


async def _lock_own_visit(context: RequestContext, submission: Submission) -> Visit:
    target = await find_target_visit(context, submission)
    if target is not None and target.worker_id == context.actor_id:
        await acquire_advisory_lock(context.session, target.service_user_id)
        # The visit may have been reassigned while this transaction waited for the lock.
        is_own = Visit.worker_id == context.actor_id
        for visit in await lock_visits(context, Visit.id == target.id, is_own):
            return visit
    raise NotFoundError(f"No visit or task with id {submission.task_id or submission.visit_id}")
