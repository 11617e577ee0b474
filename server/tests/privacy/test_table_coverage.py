"""These fail when a new table is neither exported and erased nor listed here with a reason."""

from uuid import uuid4

import pytest

from homeround.database.metadata import load_metadata
from homeround.privacy.export.service_user_sections import list_service_user_sections
from homeround.privacy.export.worker_sections import list_worker_sections
from homeround.service_users.models import ServiceUser
from tests.privacy.support import find_tables_with_text
from tests.support.sample_rows import fill_every_table

NEVER_EXPORTED = {
    "action_receipt": "a copy of a response, whose source rows are exported",
    "auth_user": "only a password hash",
    "handled_deadline": "only the state of a job",
    "organisation": "not about a person",
    "outbox_message": "an unsent email that holds a password link",
    "periodic_job_run": "not about a person",
    "rate_limit": "a 15-minute counter under a hashed key",
}
WORKER_TABLES = {"auth_session", "leave_balance", "password_token", "worker"}
SERVICE_USER_TABLES = {"absence", "medication", "service_user"}
TABLES_KEPT_BY_ERASURE = WORKER_TABLES | {
    "audit_event",
    "auth_user",
    "organisation",
    "outbox_message",
}


@pytest.mark.parametrize(
    ("sections", "other_tables"),
    [
        (list_service_user_sections(uuid4(), []), WORKER_TABLES),
        (list_worker_sections(uuid4()), SERVICE_USER_TABLES),
    ],
    ids=["service_user", "worker"],
)
def test_export_covers_every_table(sections, other_tables):
    omitted_tables = load_metadata().tables.keys() - {section.table.name for section in sections}
    assert omitted_tables == NEVER_EXPORTED.keys() | other_tables


async def test_erasure_covers_every_table(admin_client, factory, database, clock):
    ids_by_table = fill_every_table(factory, database, clock.get_time())
    service_user = database.get_row(ServiceUser, id=ids_by_table["service_user"])
    database.update_row(service_user, active=False, care_ended_at=clock.get_time())
    clock.advance_time(days=9 * 365)

    await admin_client.post(f"/admin/service-users/{service_user.id}/erase")

    remaining_tables = {
        name
        for name, row_id in ids_by_table.items()
        if name in find_tables_with_text(database, str(row_id))
    }
    assert remaining_tables == TABLES_KEPT_BY_ERASURE
