"""Analyses pending verifications. A lease lets another process take over from one that died."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import select

from homeround.administrations.enums import Outcome
from homeround.administrations.models import Administration
from homeround.core.dependencies import Resources
from homeround.database.queries import get_row
from homeround.jobs.context import open_job_context
from homeround.medications.models import Medication
from homeround.verifications.analyzer import PackAnalyzer, PackObservations
from homeround.verifications.enums import UnableCause
from homeround.verifications.models import IS_PENDING, PillVerification
from homeround.verifications.results import record_decision
from homeround.verifications.rules import (
    ANALYSIS_TIMEOUT,
    Decision,
    RecordedDose,
    build_unable_decision,
    decide_verification,
)

LEASE_DURATION = timedelta(seconds=10)

logger = logging.getLogger(__name__)


async def analyze_pending_verifications(resources: Resources, analyzer: PackAnalyzer) -> None:
    while verification := await claim_verification(resources):
        decision = await analyze_verification(resources, analyzer, verification)
        async with open_job_context(resources, verification.org_id) as context:
            await record_decision(context, verification.id, decision)


async def claim_verification(resources: Resources) -> PillVerification | None:
    now = resources.clock.get_time()
    async with resources.database.begin_transaction(None) as session:
        verification = await session.scalar(
            select(PillVerification)
            .where(IS_PENDING, PillVerification.lease_expires_at <= now)
            .order_by(PillVerification.created_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if verification is not None:
            verification.lease_expires_at = now + LEASE_DURATION
        return verification


async def load_recorded_dose(resources: Resources, verification: PillVerification) -> RecordedDose:
    async with resources.database.begin_transaction(None) as session:
        administration = await get_row(session, Administration, verification.administration_id)
        medication = await get_row(session, Medication, administration.medication_id)
    is_prn = administration.due_at is None
    return RecordedDose(
        is_given=administration.outcome is Outcome.GIVEN and not administration.is_voided,
        pocket_count=administration.unit_count if is_prn else medication.pockets_per_dose,
    )


async def analyze_verification(
    resources: Resources, analyzer: PackAnalyzer, verification: PillVerification
) -> Decision:
    def analyze_stored_photos() -> PackObservations:
        return analyzer.analyze_photos(
            resources.media_store.load_media(verification.before_image_ref),
            resources.media_store.load_media(verification.after_image_ref),
        )

    remaining_time = verification.created_at + ANALYSIS_TIMEOUT - resources.clock.get_time()
    if remaining_time <= timedelta(0):
        return build_unable_decision(UnableCause.TIMED_OUT)
    try:
        async with asyncio.timeout(remaining_time.total_seconds()):
            observations = await asyncio.to_thread(analyze_stored_photos)
    except TimeoutError:
        return build_unable_decision(UnableCause.TIMED_OUT)
    except Exception:
        logger.exception("Analysis failed for verification_id=%s", verification.id)
        return build_unable_decision(UnableCause.ANALYSIS_FAILED)
    return decide_verification(observations, await load_recorded_dose(resources, verification))
