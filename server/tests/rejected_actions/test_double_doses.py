"""A dose that two workers gave, where one record or both await review."""

import asyncio

import pytest

from homeround.follow_ups.models import FollowUp
from tests.visits.support import (
    cancel_visit,
    list_open_causes,
    patch_visit,
    post_check_in,
    post_dose,
)

EXPECTED_CAUSES = ["conflicting_dose_records", "rejected_actions"]


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user)


@pytest.fixture
async def colleague_client(admin_client, create_client, factory, visit):
    """The client of a colleague who took over `visit` and checked in."""
    colleague = factory.create_worker()
    await patch_visit(admin_client, visit, worker_id=colleague.id)
    client = create_client(colleague)
    await post_check_in(client, visit)
    return client


async def test_report_after_a_recorded_given_is_followed_up_before_the_review(
    worker_client, colleague_client, database, medication, visit
):
    await post_dose(colleague_client, visit, medication)

    await post_dose(worker_client, visit, medication)

    assert list_open_causes(database) == EXPECTED_CAUSES


async def test_given_after_a_report_is_followed_up_with_both_workers_names(
    worker_client, colleague_client, database, medication, visit
):
    await post_dose(worker_client, visit, medication)

    await post_dose(colleague_client, visit, medication)

    assert database.get_row(FollowUp, cause="conflicting_dose_records").summary == (
        "Margaret Ellis: Amlodipine, due Fri 15 Jan 09:00."
        " Given at 09:00, reported by Grace Okafor and awaiting review."
        " Given at 09:00, recorded by Tom Bright."
    )


async def test_two_concurrent_reports_are_followed_up(
    worker_client, colleague_client, admin_client, database, medication, visit
):
    await cancel_visit(admin_client, visit)

    await asyncio.gather(
        post_dose(worker_client, visit, medication), post_dose(colleague_client, visit, medication)
    )

    assert list_open_causes(database) == EXPECTED_CAUSES


async def test_report_after_a_refusal_is_not_a_double_dose(
    worker_client, colleague_client, database, medication, visit
):
    await post_dose(colleague_client, visit, medication, "refused", reason="Says she has had it")

    await post_dose(worker_client, visit, medication)

    assert list_open_causes(database) == ["rejected_actions"]
