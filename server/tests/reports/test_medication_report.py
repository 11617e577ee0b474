import pytest

from tests.administrations.support import (
    create_started_visit,
    get_todays_cell,
    post_administration,
    post_correction,
)
from tests.reports.support import START, add_minutes, get_report, get_total_counts, list_csv_rows

REPORT_TYPE = "medication-outcomes"


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user, strength="5 mg")


@pytest.fixture
def started_visit(factory, service_user, worker):
    return create_started_visit(factory, service_user, worker, planned_start=START)


async def report_no_access(client, visit):
    response = await client.post_action(f"/visits/{visit.id}/no-access", reason="Nobody in")
    response.raise_for_status()


@pytest.mark.parametrize(
    ("outcomes", "expected_category", "expected_code"),
    [
        (["refused", "given"], "given", "G"),
        (["given", "refused"], "given", "G"),
        (["given", "given"], "given", "G"),
        (["refused", "not_required"], "not_required", "N/R"),
    ],
)
async def test_dose_counts_once_with_the_outcome_on_the_mar(
    admin_client,
    factory,
    service_user,
    started_visit,
    medication,
    outcomes,
    expected_category,
    expected_code,
):
    for outcome in outcomes:
        factory.create_administration(started_visit, medication, outcome=outcome)
    assert await get_total_counts(admin_client, REPORT_TYPE) == {expected_category: 1}
    assert (await get_todays_cell(admin_client, service_user))["outcome_code"] == expected_code


async def test_double_dose_is_an_exception(admin_client, factory, started_visit, medication):
    for _ in range(2):
        factory.create_administration(started_visit, medication)
    [exception] = (await get_report(admin_client, REPORT_TYPE))["exceptions"]
    assert exception["detail"] == "Amlodipine 5 mg · Given 2 times"


@pytest.mark.parametrize(
    ("outcomes", "expected"),
    [
        (["given", "not_required"], ["Amlodipine 5 mg · Conflicting records"]),
        (["not_required", "given"], []),
    ],
)
async def test_another_outcome_is_an_exception_only_after_a_given(
    admin_client, factory, started_visit, medication, outcomes, expected
):
    for outcome in outcomes:
        factory.create_administration(started_visit, medication, outcome=outcome)
    exceptions = (await get_report(admin_client, REPORT_TYPE))["exceptions"]
    assert [exception["detail"] for exception in exceptions] == expected


async def test_rejected_given_is_shown_beside_a_recorded_outcome(
    admin_client, worker_client, factory, visit, medication
):
    factory.create_administration(visit, medication)
    await post_administration(worker_client, visit, medication)
    [exception] = (await get_report(admin_client, REPORT_TYPE))["exceptions"]
    assert exception["detail"].endswith("Also reported given, awaiting review")


async def test_correction_replaces_its_original(
    admin_client, worker_client, started_visit, medication
):
    original = (await post_administration(worker_client, started_visit, medication)).json()
    await post_correction(worker_client, original, outcome="refused")
    [row] = await list_csv_rows(admin_client, REPORT_TYPE)
    assert (row["Outcome"], row["Corrected"], row["Times given"]) == ("Refused", "Yes", "0")


async def test_withdrawn_entry_does_not_count(
    admin_client, worker_client, started_visit, medication
):
    original = (await post_administration(worker_client, started_visit, medication)).json()
    await post_correction(worker_client, original, is_voided=True)
    assert await get_total_counts(admin_client, REPORT_TYPE) == {}


async def test_unrecorded_dose_of_a_closed_visit_has_no_record(
    admin_client, worker_client, visit, medication
):
    await report_no_access(worker_client, visit)
    [row] = await list_csv_rows(admin_client, REPORT_TYPE)
    assert (row["Outcome"], row["Worker"]) == ("No record received", "Grace Okafor")


async def test_record_at_a_later_visit_replaces_no_record(
    admin_client, worker_client, factory, service_user, worker, visit, medication
):
    await report_no_access(worker_client, visit)
    later_visit = factory.create_visit(
        service_user, factory.create_worker(), planned_start=add_minutes(180)
    )
    factory.create_administration(later_visit, medication, due_at=START)
    assert await get_total_counts(admin_client, REPORT_TYPE) == {"given": 1}
    assert await get_total_counts(admin_client, REPORT_TYPE, worker_id=str(worker.id)) == {}


@pytest.mark.parametrize(
    ("closed_count", "expected_counts", "expected_status"),
    [(1, {}, "due"), (2, {"no_record": 1}, "no_record")],
)
async def test_shared_dose_has_no_record_once_both_visits_close(
    admin_client,
    worker_client,
    factory,
    service_user,
    worker,
    visit,
    medication,
    closed_count,
    expected_counts,
    expected_status,
):
    for closing_visit in [visit, factory.create_visit(service_user, worker)][:closed_count]:
        await report_no_access(worker_client, closing_visit)
    assert await get_total_counts(admin_client, REPORT_TYPE) == expected_counts
    assert (await get_todays_cell(admin_client, service_user))["status"] == expected_status


async def test_rejected_given_awaits_review(admin_client, worker_client, visit, medication):
    await report_no_access(worker_client, visit)
    await post_administration(worker_client, visit, medication)
    assert await get_total_counts(admin_client, REPORT_TYPE) == {"reported_given": 1}


async def test_each_prn_entry_counts(admin_client, factory, service_user, started_visit):
    medication = factory.create_medication(service_user, frequency="prn", times=[])
    for outcome in ("given", "given", "refused"):
        factory.create_administration(started_visit, medication, due_at=None, outcome=outcome)
    assert await get_total_counts(admin_client, REPORT_TYPE) == {"prn_given": 2, "prn_not_given": 1}


async def test_dose_given_after_midnight_counts_on_its_due_date(
    admin_client, factory, started_visit, medication
):
    factory.create_administration(started_visit, medication, occurred_at=add_minutes(16 * 60))
    report = await get_report(admin_client, REPORT_TYPE)
    assert [day["counts"]["given"] for day in report["days"]] == [0, 1, 0]
