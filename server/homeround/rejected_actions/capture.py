"""Stores a rejected write, so that the device can drop it without the record being lost."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from homeround.administrations.enums import Outcome
from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.core.errors import ApiError
from homeround.events.service import publish_event
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import open_follow_up
from homeround.queued_actions.enums import ActionType
from homeround.queued_actions.errors import SubmittedWhileDisabledError
from homeround.queued_actions.rules import ActionTimes
from homeround.queued_actions.submission import Submission
from homeround.queued_actions.target import TargetVisit, find_target_visit
from homeround.rejected_actions.enums import ReviewStatus
from homeround.rejected_actions.models import RejectedAction

IMMEDIATE_REJECTION_PERIOD = timedelta(minutes=1)


async def capture_rejection(
    context: RequestContext, submission: Submission, error: ApiError
) -> None:
    fields = submission.fields
    visit = await find_target_visit(context, submission)
    visit_id, service_user_id = (visit.id, visit.service_user_id) if visit else (None, None)
    times = submission.derive_times((visit.planned_start, visit.planned_end) if visit else None)
    rejected_action_id = uuid4()

    if not _can_worker_retry(submission, times, error):
        statement = insert(RejectedAction).values(
            id=rejected_action_id,
            org_id=context.org_id,
            worker_id=context.actor_id,
            client_id=fields.client_id or rejected_action_id,
            request_hash=submission.request_hash,
            action_type=submission.action_type,
            visit_id=visit_id,
            service_user_id=service_user_id,
            payload=submission.payload,
            error_code=error.code,
            task_id=submission.task_id,
            medication_id=fields.medication_id,
            due_at=fields.due_at,
            is_reported_given=bool(visit and visit.is_holder and _is_given(submission)),
            device_at=times.device_at,
            occurred_at=times.occurred_at,
            recorded_at=times.recorded_at,
            time_marks=[mark.value for mark in times.marks],
        )
        statement_once = statement.on_conflict_do_nothing().returning(RejectedAction.id)
        if await context.session.scalar(statement_once) is None:
            return
        await _withdraw_corrected_given(context, fields.superseded_administration_id)
        await _request_review(context, visit_id, service_user_id)
        if visit is not None:
            await publish_event(context, "visit", visit.id, [visit.worker_id])
            await _escalate_no_access(context, submission, visit)

    await record_audit_event(
        context,
        entity=RejectedAction.__tablename__,
        entity_id=rejected_action_id,
        action="reject",
        new_values={
            "action_type": submission.action_type,
            "error_code": error.code,
            "error_details": error.details,
        },
        service_user_id=service_user_id,
        visit_id=visit_id,
        device_at=times.device_at,
        occurred_at=times.occurred_at,
        time_marks=times.marks,
    )


def _can_worker_retry(submission: Submission, times: ActionTimes, error: ApiError) -> bool:
    """A worker who is still at the door sees a failed check-in or check-out and tries again."""
    return (
        submission.action_type in (ActionType.CHECK_IN, ActionType.CHECK_OUT)
        and times.is_verified
        and times.recorded_at - times.occurred_at <= IMMEDIATE_REJECTION_PERIOD
        and not isinstance(error, SubmittedWhileDisabledError)
    )


def _is_given(submission: Submission) -> bool:
    return (
        submission.action_type == ActionType.ADMINISTRATION
        and submission.fields.outcome == Outcome.GIVEN
        and not submission.fields.is_voided
    )


async def _withdraw_corrected_given(context: RequestContext, superseded_id: UUID | None) -> None:
    if superseded_id is not None:
        await context.session.execute(
            update(RejectedAction)
            .filter_by(
                worker_id=context.actor_id, client_id=superseded_id, status=ReviewStatus.PENDING
            )
            .values(is_reported_given=False)
        )


async def _request_review(
    context: RequestContext, visit_id: UUID | None, service_user_id: UUID | None
) -> None:
    # Follow-ups are unique per visit, so those without a visit are limited to one here.
    if visit_id is None:
        pending_count = await context.session.scalar(
            select(func.count(RejectedAction.id)).filter_by(
                worker_id=context.actor_id, visit_id=None, status=ReviewStatus.PENDING
            )
        )
        if pending_count != 1:
            return
    await open_follow_up(
        context,
        FollowUpCause.REJECTED_ACTIONS,
        title="Entries to review",
        summary=f"Entries from {context.actor.full_name} are not in the care record yet.",
        visit_id=visit_id,
        service_user_id=service_user_id,
        raised_by=context.actor_id,
    )


async def _escalate_no_access(
    context: RequestContext, submission: Submission, visit: TargetVisit
) -> None:
    """The service user may be at risk, so the office is alerted without waiting for the review."""
    if submission.action_type == ActionType.NO_ACCESS and visit.is_holder:
        await open_follow_up(
            context,
            FollowUpCause.NO_ACCESS,
            title="No answer",
            summary=f"{context.actor.full_name} got no answer: {submission.fields.reason or ''}",
            visit_id=visit.id,
            service_user_id=visit.service_user_id,
            raised_by=context.actor_id,
        )
