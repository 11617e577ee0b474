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
from homeround.queued_actions.target import (
    TargetVisit,
    find_target_visit,
    lock_target_service_users,
)
from homeround.rejected_actions.enums import ReviewStatus
from homeround.rejected_actions.models import RejectedAction

IMMEDIATE_REJECTION_PERIOD = timedelta(minutes=1)


async def capture_rejection(
    context: RequestContext, submission: Submission, error: ApiError
) -> None:
    # Without the lock, a concurrent review could resolve the follow-up that this relies on.
    await lock_target_service_users(context, [submission])
    visit = await find_target_visit(context, submission)
    times = submission.derive_times((visit.planned_start, visit.planned_end) if visit else None)

    if _can_worker_retry(submission, times, error):
        entity_id = submission.fields.client_id or uuid4()
    elif rejected_action_id := await _insert_once(context, submission, visit, times, error):
        entity_id = rejected_action_id
        await _withdraw_corrected_given(context, submission.fields.superseded_administration_id)
        await _open_follow_ups(context, submission, visit, rejected_action_id)
    else:
        return

    await record_audit_event(
        context,
        entity=RejectedAction.__tablename__,
        entity_id=entity_id,
        action="reject",
        new_values={
            "action_type": submission.action_type,
            "error_code": error.code,
            "error_details": error.details,
        },
        service_user_id=visit.service_user_id if visit else None,
        visit_id=visit.id if visit else None,
        device_at=times.device_at,
        occurred_at=times.occurred_at,
        time_marks=times.marks,
    )


def _can_worker_retry(submission: Submission, times: ActionTimes, error: ApiError) -> bool:
    """Within `IMMEDIATE_REJECTION_PERIOD` the worker can retry a check-in or check-out."""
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


async def _insert_once(
    context: RequestContext,
    submission: Submission,
    visit: TargetVisit | None,
    times: ActionTimes,
    error: ApiError,
) -> UUID | None:
    """Return the id of the new row, or None if the same request is already stored."""
    fields = submission.fields
    statement = insert(RejectedAction).values(
        org_id=context.org_id,
        worker_id=context.actor_id,
        client_id=fields.client_id or uuid4(),
        request_hash=submission.request_hash,
        action_type=submission.action_type,
        visit_id=visit.id if visit else None,
        service_user_id=visit.service_user_id if visit else None,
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
    return await context.session.scalar(
        statement.on_conflict_do_nothing().returning(RejectedAction.id)
    )


async def _open_follow_ups(
    context: RequestContext,
    submission: Submission,
    visit: TargetVisit | None,
    rejected_action_id: UUID,
) -> None:
    author_name = context.actor.full_name
    if visit is not None or await _count_actions_without_visit(context) == 1:
        summary = f"Entries from {author_name} are not in the care record yet."
        await _open_follow_up_once(
            context, visit, FollowUpCause.REJECTED_ACTIONS, "Entries to review", summary
        )
    if visit is None:
        return

    # The service user may be at risk, so these do not wait for the review.
    if submission.action_type == ActionType.NO_ACCESS and visit.is_holder:
        summary = f"{author_name} got no answer: {submission.fields.reason or ''}"
        await _open_follow_up_once(context, visit, FollowUpCause.NO_ACCESS, "No answer", summary)
    if await context.session.scalar(select(func.is_dose_given_by_colleague(rejected_action_id))):
        cause = FollowUpCause.CONFLICTING_DOSE_RECORDS
        summary = (
            f"{author_name} reports giving a dose that a colleague also gave. See Rejected entries."
        )
        await _open_follow_up_once(context, visit, cause, "Dose recorded twice", summary)
    await publish_event(
        context, "visit", visit.id, [visit.worker_id], service_user_id=visit.service_user_id
    )


async def _count_actions_without_visit(context: RequestContext) -> int:
    statement = select(func.count(RejectedAction.id)).filter_by(
        worker_id=context.actor_id, visit_id=None, status=ReviewStatus.PENDING
    )
    return (await context.session.execute(statement)).scalar_one()


async def _open_follow_up_once(
    context: RequestContext,
    visit: TargetVisit | None,
    cause: FollowUpCause,
    title: str,
    summary: str,
) -> None:
    """An open follow-up is not extended, because policies may hide it from a former holder."""
    if visit is None or cause not in visit.open_follow_up_causes:
        await open_follow_up(
            context,
            cause,
            title=title,
            summary=summary,
            visit_id=visit.id if visit else None,
            service_user_id=visit.service_user_id if visit else None,
            raised_by=context.actor_id,
        )
