import asyncio

import pytest

from dev.analyzers import FixedStatusAnalyzer, OfflineAnalyzer
from homeround.alerts.models import Alert
from homeround.follow_ups.models import FollowUp
from homeround.verifications.jobs import (
    LEASE_DURATION,
    analyze_pending_verifications,
    claim_verification,
)
from homeround.verifications.rules import ANALYSIS_TIMEOUT
from tests.verifications.support import fetch_result, verify_photos


async def fetch_dose_record(client, visit):
    return (await client.get(f"/visits/{visit.id}")).json()["doses"][0]["administration"]


@pytest.mark.parametrize("status", ["verified", "mismatch", "unable"])
async def test_result_appears_on_the_given_dose(
    worker_client, job_resources, visit, verification_id, status
):
    await analyze_pending_verifications(job_resources, FixedStatusAnalyzer(status))
    record = await fetch_dose_record(worker_client, visit)
    assert (record["verification_id"], record["verification_status"]) == (verification_id, status)
    assert record["outcome"] == "given"


async def test_offline_analyzer_gives_unable(worker_client, job_resources, administration):
    result = await verify_photos(worker_client, job_resources, administration, OfflineAnalyzer())
    assert (result["status"], result["unable_cause"]) == ("unable", "analysis_failed")


async def test_timeout_applies_without_a_job_process(worker_client, clock, visit, verification_id):
    clock.set_time(clock.get_time() + ANALYSIS_TIMEOUT)
    assert (await fetch_result(worker_client, verification_id))["unable_cause"] == "timed_out"
    assert (await fetch_dose_record(worker_client, visit))["verification_status"] == "unable"


async def test_late_job_stores_the_timeout_that_was_read(
    worker_client, job_resources, clock, verification_id
):
    clock.set_time(clock.get_time() + 2 * ANALYSIS_TIMEOUT)
    expected = await fetch_result(worker_client, verification_id)
    await analyze_pending_verifications(job_resources, FixedStatusAnalyzer("verified"))
    assert await fetch_result(worker_client, verification_id) == expected


async def test_result_after_the_deadline_is_discarded(
    worker_client, job_resources, clock, administration
):
    class SlowAnalyzer(FixedStatusAnalyzer):
        def analyze_photos(self, before_jpeg, after_jpeg):
            clock.set_time(clock.get_time() + ANALYSIS_TIMEOUT)
            return super().analyze_photos(before_jpeg, after_jpeg)

    result = await verify_photos(
        worker_client, job_resources, administration, SlowAnalyzer("verified")
    )
    assert (result["status"], result["unable_cause"]) == ("unable", "timed_out")


async def test_leased_verification_is_not_claimed_again(job_resources, verification_id):
    await claim_verification(job_resources)
    assert await claim_verification(job_resources) is None


async def test_expired_lease_is_claimed_again(job_resources, clock, verification_id):
    await claim_verification(job_resources)
    clock.set_time(clock.get_time() + LEASE_DURATION)
    assert str((await claim_verification(job_resources)).id) == verification_id


async def test_mismatch_alerts_administrator_and_worker_once(
    job_resources, database, worker, administrator, verification_id
):
    analyzer = FixedStatusAnalyzer("mismatch")
    await asyncio.gather(
        *(analyze_pending_verifications(job_resources, analyzer) for _ in range(2))
    )
    recipient_ids = [alert.worker_id for alert in database.list_rows(Alert)]
    assert sorted(recipient_ids) == sorted([worker.id, administrator.id])


@pytest.mark.parametrize(
    ("status", "expected_causes"),
    [("mismatch", ["pack_mismatch"]), ("verified", []), ("unable", [])],
)
async def test_only_mismatch_opens_follow_up(
    job_resources, database, verification_id, status, expected_causes
):
    await analyze_pending_verifications(job_resources, FixedStatusAnalyzer(status))
    assert [follow_up.cause for follow_up in database.list_rows(FollowUp)] == expected_causes


async def test_prn_entry_expects_its_unit_count(
    worker_client, job_resources, factory, service_user, visit
):
    medication = factory.create_medication(
        service_user, frequency="prn", times=[], pockets_per_dose=1
    )
    entry = factory.create_administration(visit, medication, due_at=None, unit_count=2)
    analyzer = FixedStatusAnalyzer("verified", expected_count=2)
    result = await verify_photos(worker_client, job_resources, entry, analyzer)
    assert result["status"] == "verified"


@pytest.mark.parametrize("values", [{"outcome": "refused"}, {"is_voided": True}])
async def test_dose_that_was_not_given_is_unable(
    worker_client, job_resources, factory, visit, medication, values
):
    entry = factory.create_administration(visit, medication, **values)
    result = await verify_photos(
        worker_client, job_resources, entry, FixedStatusAnalyzer("verified")
    )
    assert (result["status"], result["unable_cause"]) == ("unable", "not_given")
