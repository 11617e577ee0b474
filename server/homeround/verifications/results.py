"""Stores a decision and tells the people who need to know."""

from dataclasses import asdict
from uuid import UUID

from homeround.administrations.models import Administration
from homeround.alerts.enums import AlertType
from homeround.alerts.service import send_alert
from homeround.audit.service import update_with_audit
from homeround.core.context import ServiceContext
from homeround.database.queries import get_row, lock_row
from homeround.events.service import publish_event
from homeround.follow_ups.enums import FollowUpCause
from homeround.follow_ups.service import open_follow_up
from homeround.medications.models import Medication
from homeround.verifications.enums import UnableCause, VerificationStatus
from homeround.verifications.models import PillVerification
from homeround.verifications.rules import ANALYSIS_TIMEOUT, Decision, build_unable_decision

MISMATCH_TITLE = "Pack photos do not match the dose"


async def record_decision(
    context: ServiceContext, verification_id: UUID, decision: Decision
) -> None:
    verification = await lock_row(context.session, PillVerification, verification_id)
    if verification.status is not VerificationStatus.PENDING:
        return
    deadline = verification.created_at + ANALYSIS_TIMEOUT
    if context.now >= deadline:
        # Readers have already been told `unable`, so a late result must not replace it.
        decision = build_unable_decision(UnableCause.TIMED_OUT)
    verification.checked_at = min(context.now, deadline)
    verification.unable_cause = decision.unable_cause
    verification.emptied_pockets = [
        {"before": asdict(match.before.box), "after": asdict(match.after.box)}
        for match in decision.emptied_pockets
    ]
    await update_with_audit(
        context,
        verification,
        {"status": decision.status, "ai_summary": decision.summary},
        service_user_id=verification.service_user_id,
        visit_id=verification.visit_id,
    )
    if decision.status is VerificationStatus.MISMATCH:
        await report_mismatch(context, verification)
    await publish_event(
        context,
        "verification",
        verification.id,
        [verification.created_by],
        service_user_id=verification.service_user_id,
    )
    await publish_event(
        context,
        "visit",
        verification.visit_id,
        [verification.created_by],
        service_user_id=verification.service_user_id,
    )


async def report_mismatch(context: ServiceContext, verification: PillVerification) -> None:
    administration = await get_row(context.session, Administration, verification.administration_id)
    medication = await get_row(context.session, Medication, administration.medication_id)
    summary = f"{medication.name}: {verification.ai_summary}"
    await open_follow_up(
        context,
        FollowUpCause.PACK_MISMATCH,
        title=MISMATCH_TITLE,
        summary=summary,
        visit_id=verification.visit_id,
        service_user_id=verification.service_user_id,
        raised_by=verification.created_by,
    )
    # Queued photos may be checked hours after the worker has left the result screen.
    await send_alert(
        context,
        [verification.created_by],
        AlertType.FLAG_FOLLOWUP,
        title=MISMATCH_TITLE,
        body=summary,
        visit_id=verification.visit_id,
        service_user_id=verification.service_user_id,
    )
