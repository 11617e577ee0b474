from homeround.audit.models import AuditEvent
from homeround.auth.models import PasswordToken
from tests.privacy.support import export_worker


async def test_own_details_and_their_history_are_included(admin_client, worker_client, worker):
    for phone in ("07700 900111", "07700 900222"):
        await worker_client.patch("/me", json={"phone": phone})
    leave = {"entitled_days": 28.5, "taken_days": 1, "booked_days": 2}
    await admin_client.put(f"/admin/workers/{worker.id}/leave-balances/2027", json=leave)
    alert = {"worker_id": worker.id, "title": "Training", "body": "Your refresher is due."}
    await admin_client.post("/admin/alerts", json=alert)

    export = await export_worker(admin_client, worker)

    expected = [worker.email, "900111", "900222", "28.5", "Your refresher is due."]
    for text in (export.json_text, export.pdf_text):
        assert [item for item in expected if item not in text] == []


async def test_work_is_listed_with_approximate_positions(recorded_visit, admin_client, worker):
    tables = (await export_worker(admin_client, worker)).tables
    assert [len(tables[name]) for name in ("med_administration", "note", "task")] == [2, 2, 2]
    assert [visit["approximate_check_in_lng"] for visit in tables["visit"]] == [-1.69, -1.69]


async def test_service_users_and_their_care_are_omitted(
    recorded_visit, admin_client, worker, administrator, service_user
):
    texts = ["Margaret", "Orchard", str(service_user.id), "-1.693", "Alpha"]
    for person in (worker, administrator):
        export = await export_worker(admin_client, person)
        remaining_text = export.text.replace("[another person] has Alpha flu", "")
        assert [text for text in texts if text in remaining_text] == []
        assert export.archive.namelist() == ["record.json", "record.pdf"]


async def test_colleague_whose_account_they_changed_is_omitted(admin_client, administrator, worker):
    await admin_client.patch(f"/admin/workers/{worker.id}", json={"phone": "07700 900111"})
    export = await export_worker(admin_client, administrator)
    assert "Changed the account of [another person]" in export.pdf_text
    assert [text for text in ("Grace", "07700", str(worker.id)) if text in export.text] == []


async def test_credentials_are_omitted(admin_client, factory, database):
    worker = factory.create_worker(password_hash="stored-password-hash")
    link = (await admin_client.post(f"/admin/workers/{worker.id}/password-link")).json()
    token_hash = database.get_row(PasswordToken).token_hash
    export = await export_worker(admin_client, worker)
    secrets = ["stored-password-hash", link["invitation_token"], token_hash]
    assert [secret for secret in secrets if secret in export.text] == []


async def test_export_is_audited(admin_client, worker, database):
    await export_worker(admin_client, worker)
    assert database.get_row(AuditEvent, action="export_record").entity_id == worker.id


async def test_coordinator_cannot_export(create_client, factory, worker):
    client = create_client(factory.create_worker(role="coordinator"))
    assert (await client.get(f"/admin/workers/{worker.id}/export")).status_code == 403


async def test_worker_of_another_organisation_is_not_found(admin_client, other_factory):
    path = f"/admin/workers/{other_factory.create_worker().id}/export"
    assert (await admin_client.get(path)).status_code == 404
