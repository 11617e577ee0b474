from uuid import uuid4

import pytest

from homeround.queued_actions.enums import ActionType
from tests.visits.support import build_gps_evidence


@pytest.fixture(params=list(ActionType))
def queued_write(request, clock, database, factory, service_user, visit):
    """The path and body of a valid write of each type."""
    now = clock.get_time()
    if request.param not in (ActionType.CHECK_IN, ActionType.NO_ACCESS):
        database.update_row(visit, status="in_progress", check_in_at=now)

    match request.param:
        case ActionType.CHECK_IN:
            path, fields = f"/visits/{visit.id}/check-in", build_gps_evidence()
        case ActionType.CHECK_OUT:
            path, fields = f"/visits/{visit.id}/check-out", build_gps_evidence()
        case ActionType.NO_ACCESS:
            path, fields = f"/visits/{visit.id}/no-access", {"reason": "No reply"}
        case ActionType.TASK:
            path, fields = f"/tasks/{factory.create_task(visit).id}", {"status": "done"}
        case ActionType.NOTE:
            path, fields = "/notes", {"visit_id": str(visit.id), "body": "Slept well."}
        case ActionType.ADMINISTRATION:
            path = "/administrations"
            fields = {
                "visit_id": str(visit.id),
                "medication_id": str(factory.create_medication(service_user).id),
                "due_at": now.isoformat(),
                "outcome": "given",
            }
    return path, {"client_id": str(uuid4()), "device_at": now.isoformat(), **fields}
