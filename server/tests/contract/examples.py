"""A valid request for each operation.

Parameters take their values by name. A new operation needs an entry here only if it has a body or
a new required parameter; until then, `test_every_example_request_succeeds` fails.
"""

from datetime import timedelta
from uuid import uuid4

from tests.auth.support import NEW_PASSWORD, PASSWORD
from tests.verifications.support import build_image

IMAGE = build_image()
SPREADSHEET = b"Full name,Date of birth,Address\nIvy Moss,1940-05-17,2 Mill Lane\n"
REASON = "Requested by the family"
POSITION = {"lat": 53.905, "lng": -1.693}
GPS_EVIDENCE = {"method": "gps", "accuracy_m": 10, **POSITION}
CONTACTS = [{"name": "Susan Ellis", "relation": "Daughter", "phone": "07700 900123"}]


def build_example(operation, scenario):
    request = {"path": {}, "query": {}, "header": {}}
    values = _build_parameter_values(operation, scenario)
    for parameter in operation.parameters:
        if parameter.get("required") or parameter["name"] in values:
            request[parameter["in"]][parameter["name"]] = values[parameter["name"]]
    if operation.path.startswith("/auth/console"):
        request["header"]["Cookie"] = f"homeround_refresh_token={scenario.refresh_token}"
    if definition := operation.definition.get("requestBody"):
        bodies = {
            **_build_account_bodies(scenario),
            **_build_device_bodies(scenario),
            **_build_service_user_bodies(scenario),
            **_build_visit_bodies(scenario),
        }
        is_json = "application/json" in definition["content"]
        request["json" if is_json else "form"] = bodies[operation.id]
    return request


def _build_parameter_values(operation, scenario):
    ids, today = scenario.ids, scenario.now.date().isoformat()
    needs_ended_care = operation.id in ("erase_service_user", "resume_care")
    needs_check_in = operation.method == "GET" or operation.id == "submit_check_out"
    return {
        **{f"{name}_id": row_id for name, row_id in vars(ids).items()},
        **dict.fromkeys(["date", "from_date", "to_date"], today),
        "service_user_id": ids.expired_service_user if needs_ended_care else ids.service_user,
        "visit_id": ids.started_visit if needs_check_in else ids.scheduled_visit,
        "actor_id": ids.worker,
        "entity_id": ids.verification,
        "entity_type": "service-users",
        "report_type": "medication-outcomes",
        "kind": "before",
        "month": f"{scenario.now:%Y-%m}",
        "year": scenario.now.year,
        "X-Device-Time": scenario.now.isoformat(),
    }


def _build_account_bodies(scenario):
    ids = scenario.ids
    credentials = {"email": scenario.email, "password": PASSWORD}
    return {
        "sign_in": credentials,
        "sign_in_to_console": credentials,
        "refresh_session": {"refresh_token": scenario.refresh_token},
        "refresh_console_session": {},
        "sign_out": {"refresh_token": scenario.refresh_token},
        "request_password_reset": {"email": scenario.email},
        "check_password_token": {"token": scenario.password_token},
        "set_password": {"token": scenario.password_token, "password": NEW_PASSWORD},
        "change_password": {"current_password": PASSWORD, "new_password": NEW_PASSWORD},
        "update_profile": {"phone": "07700 900123"},
        "update_organisation": {"geofence_m": 200, "mar_flag_roles": ["coordinator"]},
        "invite_worker": {"full_name": "Ann Lee", "email": "a@example.com", "role": "care_worker"},
        "create_invitations": {"worker_ids": [ids.invited_worker]},
        "update_worker": {"active": False},
        "set_leave_balance": {"entitled_days": 30, "taken_days": 2.5, "booked_days": 1},
        "send_general_alert": {"worker_id": ids.worker, "title": "Ice", "body": "Drive slowly."},
        "mark_all_alerts_read": {},
    }


def _build_device_bodies(scenario):
    ids, now = scenario.ids, scenario.now.isoformat()
    action = {"client_id": str(uuid4()), "device_at": now}
    note = {**action, "visit_id": ids.started_visit, "body": "Ate her breakfast."}
    dose = {"medication_id": ids.medication, "due_at": now, "outcome": "given"}
    return {
        "submit_check_in": {**action, **GPS_EVIDENCE},
        "submit_check_out": {**action, **GPS_EVIDENCE},
        "submit_no_access": {**action, "reason": REASON},
        "update_task": {**action, "status": "not_done", "reason": REASON},
        "create_note": note,
        "create_administration": {
            **action,
            **dose,
            "visit_id": ids.started_visit,
            "superseded_administration_id": ids.administration,
            "reason": REASON,
        },
        "submit_queued_actions": {
            "refresh_token": scenario.disabled_refresh_token,
            "actions": [
                {"type": "note", "body": note},
                {"type": "task", "task_id": ids.task, "body": {**action, "status": "done"}},
            ],
        },
        "create_verification": {
            "administration_id": ids.administration,
            "before_image": IMAGE,
            "after_image": IMAGE,
        },
        "retake_verification_photo": {"after_image": IMAGE},
    }


def _build_service_user_bodies(scenario):
    ids, now = scenario.ids, scenario.now
    details = {"full_name": "Ivy Moss", "address": "2 Mill Lane", "contacts": CONTACTS, **POSITION}
    prescription = {"dose": "5 mg", "frequency": "weekly", "days_of_week": [1], "times": ["08:00"]}
    schedule = {
        "description": "Lunch call",
        "days_of_week": [1],
        "start_time": "12:00",
        "duration_min": 30,
        "default_worker_id": ids.worker,
        "task_titles": ["Make lunch"],
    }
    return {
        "create_service_user": details,
        "update_service_user": details,
        "import_spreadsheet": {"file": SPREADSHEET},
        "rotate_qr_token": {},
        "adopt_check_in_position": {"visit_id": ids.started_visit},
        "end_care": {"reason": REASON},
        "resume_care": {},
        "create_absence": {
            "starts_at": now.isoformat(),
            "ends_at": (now + timedelta(days=2)).isoformat(),
            "reason": REASON,
        },
        "end_absence": {"ends_at": (now + timedelta(days=26)).isoformat()},
        "create_medication": {
            **prescription,
            "service_user_id": ids.service_user,
            "name": "Ramipril",
            "route": "oral",
            "start_date": now.date().isoformat(),
        },
        "replace_medication": {**prescription, "stop_reason": REASON},
        "stop_medication": {"stop_reason": REASON},
        "create_schedule": {**schedule, "service_user_id": ids.service_user},
        "update_schedule": schedule,
        "preview_new_schedule": {**schedule, "service_user_id": ids.service_user},
        "preview_schedule_update": schedule,
    }


def _build_visit_bodies(scenario):
    ids, now = scenario.ids, scenario.now
    plan = {
        "worker_id": ids.invited_worker,
        "planned_start": (now + timedelta(hours=3)).isoformat(),
        "planned_end": (now + timedelta(hours=4)).isoformat(),
    }
    new_visit = {**plan, "service_user_id": ids.service_user}
    assignment = {"visit_id": ids.scheduled_visit, "worker_id": ids.invited_worker}
    return {
        "create_visit": {**new_visit, "task_titles": ["Make lunch"]},
        "update_visit": {**plan, "task_titles": ["Make lunch"]},
        "cancel_visit": {"reason": REASON},
        "reassign_visits": {"assignments": [assignment]},
        "preview_visit_changes": {"visits": [{**new_visit, "visit_id": ids.scheduled_visit}]},
        "create_late_entry": {
            **assignment,
            "reason": REASON,
            "check_in_at": now.isoformat(),
            "administrations": [
                {"medication_id": ids.medication, "due_at": now.isoformat(), "outcome": "given"}
            ],
            "tasks": [{"task_id": ids.scheduled_task, "status": "done"}],
            "note": {"body": "Ate her breakfast."},
        },
        "correct_visit_times": {
            "visit_id": ids.completed_visit,
            "check_out_at": now.isoformat(),
            "reason": REASON,
        },
        "correct_task_outcome": {"task_id": ids.completed_task, "status": "done", "reason": REASON},
        "correct_administration": {"outcome": "refused", "reason": REASON},
        "resolve_follow_up": {"note": REASON},
        "accept_rejected_actions": {"ids": [ids.rejected_action]},
        "dismiss_rejected_actions": {"ids": [ids.rejected_action], "reason": REASON},
    }
