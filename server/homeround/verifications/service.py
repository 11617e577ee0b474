"""Accepts pack photos and reads results. Nothing here changes an administration."""

import asyncio
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from homeround.administrations.models import Administration
from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.core.errors import ForbiddenError
from homeround.database.queries import acquire_advisory_lock, get_row
from homeround.events.service import publish_event
from homeround.queued_actions.errors import IdempotencyConflictError
from homeround.verifications.enums import UnableCause, VerificationStatus
from homeround.verifications.errors import RetakeNotAllowedError
from homeround.verifications.media_store import MediaStore
from homeround.verifications.models import PillVerification
from homeround.verifications.rules import ANALYSIS_TIMEOUT, build_unable_decision
from homeround.verifications.schemas import PhotoKind, VerificationResponse


def build_response(verification: PillVerification, now: datetime) -> VerificationResponse:
    """Apply the timeout on reading, so that it holds even when no job process runs."""
    response = VerificationResponse.model_validate(verification)
    deadline = verification.created_at + ANALYSIS_TIMEOUT
    if response.status is VerificationStatus.PENDING and now >= deadline:
        decision = build_unable_decision(UnableCause.TIMED_OUT)
        response.status = decision.status
        response.unable_cause = decision.unable_cause
        response.ai_summary = decision.summary
        response.checked_at = deadline
    return response


async def get_verification(context: RequestContext, verification_id: UUID) -> VerificationResponse:
    verification = await get_row(context.session, PillVerification, verification_id)
    return build_response(verification, context.now)


async def load_photo(
    context: RequestContext, media_store: MediaStore, verification_id: UUID, kind: PhotoKind
) -> bytes:
    verification = await get_row(context.session, PillVerification, verification_id)
    reference = verification.before_image_ref if kind == "before" else verification.after_image_ref
    return await asyncio.to_thread(media_store.load_media, reference)


async def create_verification(
    context: RequestContext,
    media_store: MediaStore,
    *,
    client_id: UUID,
    administration_id: UUID,
    before_jpeg: bytes,
    after_jpeg: bytes,
) -> VerificationResponse:
    """Store the photos for analysis. A repeated `client_id` returns the existing verification."""
    administration = await get_row(context.session, Administration, administration_id)
    if administration.recorded_by != context.actor_id:
        raise ForbiddenError(
            f"Only the author of administration {administration_id} can add photos"
        )
    await acquire_advisory_lock(context.session, client_id)
    if existing := await context.session.get(PillVerification, client_id):
        if existing.administration_id != administration_id:
            raise IdempotencyConflictError(client_id)
        return build_response(existing, context.now)

    save_photo = partial(media_store.save_media, administration.service_user_id)
    verification = PillVerification(
        id=client_id,
        org_id=context.org_id,
        administration_id=administration_id,
        visit_id=administration.visit_id,
        service_user_id=administration.service_user_id,
        before_image_ref=await asyncio.to_thread(save_photo, before_jpeg),
        after_image_ref=await asyncio.to_thread(save_photo, after_jpeg),
        created_at=context.now,
        created_by=context.actor_id,
        lease_expires_at=context.now,
    )
    context.session.add(verification)
    try:
        await context.session.flush()
    except IntegrityError as error:
        # The id belongs to a row that the policies hide.
        raise IdempotencyConflictError(client_id) from error
    await record_audit_event(
        context,
        entity=PillVerification.__tablename__,
        entity_id=verification.id,
        action="create",
        new_values={"administration_id": administration_id},
        service_user_id=verification.service_user_id,
        visit_id=verification.visit_id,
    )
    await publish_event(
        context, "verification", verification.id, service_user_id=verification.service_user_id
    )
    return build_response(verification, context.now)


async def retake_after_photo(
    context: RequestContext,
    media_store: MediaStore,
    *,
    client_id: UUID,
    verification_id: UUID,
    after_jpeg: bytes,
) -> VerificationResponse:
    """Reuse the before photo, which cannot be taken again once the dose has left the pack."""
    previous = await get_verification(context, verification_id)
    if previous.status is not VerificationStatus.UNABLE:
        raise RetakeNotAllowedError(
            f"Verification {verification_id} has status {previous.status}; a retake needs unable"
        )
    return await create_verification(
        context,
        media_store,
        client_id=client_id,
        administration_id=previous.administration_id,
        before_jpeg=await load_photo(context, media_store, verification_id, "before"),
        after_jpeg=after_jpeg,
    )
