from datetime import date, time, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from homeround.audit.models import AuditEvent
from homeround.mar.pdf.symbols import STATUS_SYMBOLS, assign_initials
from homeround.mar.schemas import MarCellStatus
from tests.administrations.support import create_started_visit, post_administration, post_correction
from tests.exports.support import extract_pdf_text, list_page_texts

TIMES_SIGN = "\N{MULTIPLICATION SIGN}"


@pytest.fixture
def medication(factory, service_user):
    return factory.create_medication(service_user)


@pytest.fixture
def started_visit(factory, service_user, worker, clock):
    return create_started_visit(factory, service_user, worker, planned_start=clock.get_time())


def request_pdf(client, service_user, **parameters):
    path = f"/admin/service-users/{service_user.id}/mar.pdf"
    return client.get(path, params={"month": "2027-01", **parameters})


@pytest.fixture
def get_pdf_text(admin_client, service_user):
    async def request_pdf_text(**parameters):
        response = await request_pdf(admin_client, service_user, **parameters)
        return extract_pdf_text(response.raise_for_status().content)

    return request_pdf_text


async def test_one_medication_is_one_landscape_a4_page(admin_client, service_user, medication):
    response = await request_pdf(admin_client, service_user)
    [page] = PdfReader(BytesIO(response.content)).pages
    assert (round(page.mediabox.width), round(page.mediabox.height)) == (842, 595)


async def test_identity_and_directions_are_printed(get_pdf_text, database, factory, service_user):
    database.update_row(service_user, date_of_birth=date(1941, 3, 12), gp_practice="Bridge & Mill")
    factory.create_medication(service_user, instructions="Omit if pulse <b 50")
    text = await get_pdf_text()
    assert "Name Margaret Ellis Date of birth 12 Mar 1941 GP practice Bridge & Mill" in text
    assert "5 mg, oral, every day at 09:00" in text
    assert "Omit if pulse <b 50" in text


async def test_empty_allergies_are_stated_as_not_recorded(get_pdf_text):
    assert "Allergies not recorded" in await get_pdf_text()


async def test_every_page_of_the_grid_has_the_name_and_allergies(admin_client, factory):
    service_user = factory.create_service_user(allergies="Penicillin")
    for index in range(25):
        factory.create_medication(service_user, name=f"Tablet-{index}")
    page_texts = list_page_texts((await request_pdf(admin_client, service_user)).content)
    grid_texts = [text for text in page_texts if "Tablet-" in text]
    assert sum(text.count("Tablet-") for text in grid_texts) == 25
    assert all("Margaret Ellis" in text and "Penicillin" in text for text in grid_texts)


@pytest.mark.parametrize("blank", [False, True])
async def test_longest_valid_fields_fit(get_pdf_text, database, factory, service_user, blank):
    short_text, long_text = "W" * 200, "W" * 1995 + " last"
    database.update_row(
        service_user, full_name=short_text, gp_practice=short_text, allergies=long_text
    )
    names = ("name", "strength", "form", "dose", "route", "indication", "ingredient_group")
    times = [time(hour) for hour in range(24)]
    factory.create_medication(
        service_user, **dict.fromkeys(names, short_text), instructions=long_text, times=times
    )
    assert (await get_pdf_text(blank=blank)).count("23:00") >= 2


async def test_long_directions_without_glyphs_fit(get_pdf_text, factory, service_user):
    factory.create_medication(service_user, instructions="药" * 1995 + " last")
    assert " last" in await get_pdf_text()


async def test_refusal_has_a_code_initials_and_a_reason(
    get_pdf_text, factory, started_visit, medication
):
    factory.create_administration(started_visit, medication, outcome="refused", reason="Felt sick")
    text = await get_pdf_text()
    assert "R* GO" in text
    assert "Key to initials GO Grace Okafor" in text
    assert "Amlodipine Refused Fri 15 Jan 09:00 Grace Okafor Felt sick" in text


async def test_double_dose_is_marked_and_listed(get_pdf_text, factory, started_visit, medication):
    factory.create_administration(started_visit, medication)
    factory.create_administration(started_visit, medication, recorded_by=factory.create_worker().id)
    text = await get_pdf_text()
    assert f"G{TIMES_SIGN}2!" in text
    assert text.count("Amlodipine Given") == 2


async def test_derived_missed_dose_is_explained(get_pdf_text, worker_client, visit, medication):
    await worker_client.post_action(f"/visits/{visit.id}/no-access", reason="Nobody in")
    assert "Fri 15 Jan 09:00 Amlodipine No record" in await get_pdf_text()


async def test_rejected_given_is_listed(get_pdf_text, worker_client, visit, medication):
    await post_administration(worker_client, visit, medication)
    assert "Amlodipine Reported given Fri 15 Jan 09:00 Grace Okafor" in await get_pdf_text()


async def test_prn_entry_has_its_amount_and_reason(
    get_pdf_text, factory, service_user, started_visit
):
    medication = factory.create_medication(service_user, name="Senna", frequency="prn", times=[])
    factory.create_administration(
        started_visit, medication, due_at=None, unit_count=0.5, reason="Asked for it"
    )
    assert "Senna Given 0.5 Grace Okafor Asked for it" in await get_pdf_text()


async def test_withdrawal_lists_the_original(
    get_pdf_text, worker_client, started_visit, medication
):
    original = (await post_administration(worker_client, started_visit, medication)).json()
    await post_correction(worker_client, original, is_voided=True)
    text = await get_pdf_text()
    assert "Amlodipine Given Withdrawn Grace Okafor Fri 15 Jan 09:00 Wrong button" in text
    assert "G*" not in text


async def test_late_entry_names_both_people(
    get_pdf_text, factory, administrator, started_visit, medication
):
    factory.create_administration(
        started_visit, medication, entered_by=administrator.id, late_entry_reason="Flat battery"
    )
    assert (
        "Priya Shah (office), for Grace Okafor Fri 15 Jan 09:00 Flat battery"
        in await get_pdf_text()
    )


async def test_correction_in_a_later_year_states_the_year(
    get_pdf_text, factory, started_visit, medication, clock
):
    factory.create_administration(
        started_visit,
        medication,
        superseded_administration_id=factory.create_administration(started_visit, medication).id,
        recorded_at=clock.get_time().replace(year=2028),
    )
    assert "Grace Okafor 15 Jan 2028, 09:00" in await get_pdf_text()


async def test_reason_written_by_an_admin_names_an_admin(
    get_pdf_text, factory, administrator, started_visit, medication
):
    office_values = {"entered_by": administrator.id, "late_entry_reason": "Flat battery"}
    factory.create_administration(started_visit, medication, reason="With milk", **office_values)
    assert "Priya Shah (office), for Grace Okafor With milk" in await get_pdf_text()


@pytest.mark.parametrize(("hours", "expected"), [(7, "Given 7 h late."), (-3, "Given 3 h early.")])
async def test_dose_given_far_from_its_due_time_is_listed(
    get_pdf_text, factory, started_visit, medication, clock, hours, expected
):
    occurred_at = clock.get_time() + timedelta(hours=hours)
    factory.create_administration(started_visit, medication, occurred_at=occurred_at)
    assert expected in await get_pdf_text()


async def test_each_rejected_prn_dose_of_a_day_is_listed(
    get_pdf_text, worker_client, factory, service_user, visit
):
    medication = factory.create_medication(service_user, name="Senna", frequency="prn", times=[])
    for reason in ("Asked for it", "Asked again"):
        fields = {"due_at": None, "unit_count": 1, "reason": reason}
        await post_administration(worker_client, visit, medication, **fields)
    assert (await get_pdf_text()).count("Senna Reported given") == 2


async def test_blank_chart_has_directions_and_no_entries(
    get_pdf_text, factory, started_visit, medication
):
    factory.create_administration(started_visit, medication, outcome="refused", reason="Felt sick")
    text = await get_pdf_text(blank=True)
    assert "every day at 09:00" in text
    assert not {"GO", "Grace", "sick"} & set(text.split())


async def test_blank_chart_omits_a_stopped_medication(get_pdf_text, admin_client, medication):
    await admin_client.post(
        f"/admin/medications/{medication.id}/stop", json={"stop_reason": "Rash"}
    )
    assert "Stopped from 15 Jan 2027, 09:00" in await get_pdf_text()
    assert "Amlodipine" not in await get_pdf_text(blank=True)


@pytest.mark.parametrize(("blank", "action"), [(False, "export_mar"), (True, "export_blank_mar")])
async def test_export_is_audited(get_pdf_text, database, service_user, blank, action):
    await get_pdf_text(blank=blank)
    assert database.get_row(AuditEvent, action=action).service_user_id == service_user.id


async def test_care_worker_is_forbidden(worker_client, service_user, visit):
    assert (await request_pdf(worker_client, service_user)).status_code == 403


async def test_other_organisation_is_not_found(admin_client, other_factory):
    assert (await request_pdf(admin_client, other_factory.create_service_user())).status_code == 404


@pytest.mark.parametrize(
    ("names", "expected"),
    [
        (["Grace Okafor", "George Owen", "Tom A. Bright"], ["GO2", "GO1", "TB"]),
        (["łucja żak", "ნინო ბერიძე", "Cher", "123"], ["ŁŻ", "ნბ", "C", "?"]),
        (["李娜", "王伟"], ["?1", "?2"]),
    ],
)
def test_initials_identify_one_worker(names, expected):
    names_by_id = {uuid4(): name for name in names}
    initials = assign_initials(names_by_id)
    assert [initials[worker_id] for worker_id in names_by_id] == expected


def test_every_status_without_an_outcome_has_a_symbol():
    assert set(MarCellStatus) - STATUS_SYMBOLS.keys() == {MarCellStatus.RECORDED}
