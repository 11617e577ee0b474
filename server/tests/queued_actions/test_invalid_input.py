import json
from uuid import uuid4

import pytest

from homeround.rejected_actions.models import RejectedAction
from tests.visits.support import (
    build_gps_evidence,
    build_instant,
    fetch_json,
    format_instant,
    get_error,
)

INVALID_COMMON_FIELDS = [
    {"client_id": None},
    {"client_id": "not-a-uuid"},
    {"client_id": "\ud83d"},
    {"device_at": "2027-01-15T09:00:00"},
    {"device_at": "0001-01-01T00:00:00+01:00"},
    {"device_at": "9999-12-31T23:59:59-01:00"},
    {"device_at": "\ud83d"},
    {"device_at": float("nan")},
    {"clock_offset_ms": float("nan")},
    {"clock_offset_ms": 10**400},
    {"reason": "a\x00b", "body": "a\x00b"},
    {"reason": "ab\ud83d", "body": "ab\ud83d"},
    {"reason": "a" * 2001, "body": "a" * 2001},
    {"reason": [["nested"]], "body": {"nested": "\x00"}},
]


async def post_raw(client, path, content, content_type="application/json", **headers):
    return await client.post(
        path, content=content, headers={"Content-Type": content_type, **headers}
    )


async def test_invalid_field_is_a_validation_error(worker_client, queued_write):
    path, body = queued_write
    for fields in INVALID_COMMON_FIELDS:
        content = json.dumps(body | {"client_id": str(uuid4())} | fields)

        response = await post_raw(worker_client, path, content)

        assert get_error(response) == (422, "validation_failed"), content


async def test_body_that_is_not_a_json_object_is_a_validation_error(worker_client, queued_write):
    path, _ = queued_write
    for content in (
        b"",
        b"<html>",
        b"[]",
        b"null",
        b"7",
        b'{"a":',
        b"\xff\xfe\x00",
        b"[" * 100_000,
    ):
        for content_type in ("application/json", "text/plain"):
            response = await post_raw(worker_client, path, content, content_type)

            assert get_error(response) == (422, "validation_failed"), content[:20]


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": float("nan")},
        {"lng": float("inf")},
        {"lat": 91},
        {"lng": None},
        {"accuracy_m": -1},
        {"accuracy_m": None},
        {"method": "qr"},
        {"method": "manual"},
        {"method": "\ud83d"},
    ],
)
async def test_invalid_evidence_is_a_validation_error(worker_client, visit, fields):
    body = {"client_id": str(uuid4()), "device_at": format_instant("09:00"), **build_gps_evidence()}

    response = await post_raw(
        worker_client, f"/visits/{visit.id}/check-in", json.dumps(body | fields)
    )

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "device_time", ["yesterday", "2027-01-15T09:00:00", "0001-01-01T00:00:00Z"]
)
async def test_write_with_an_invalid_device_time_header_is_captured(
    worker_client, database, visit, device_time
):
    body = {
        "client_id": uuid4(),
        "device_at": build_instant("09:00"),
        "visit_id": visit.id,
        "body": "Slept well.",
    }

    response = await worker_client.post("/notes", json=body, headers={"X-Device-Time": device_time})

    assert get_error(response) == (422, "validation_failed")
    assert database.get_row(RejectedAction).payload["body"] == "Slept well."


async def test_admin_can_list_every_invalid_payload(worker_client, admin_client, visit):
    for fields in INVALID_COMMON_FIELDS:
        body = {
            "client_id": str(uuid4()),
            "device_at": format_instant("09:00"),
            "visit_id": str(visit.id),
            "body": "Text",
        }
        await post_raw(worker_client, "/notes", json.dumps(body | fields))

    page = await fetch_json(admin_client, "/admin/rejected-actions")

    assert len(page["items"]) == len(INVALID_COMMON_FIELDS)


async def test_null_optional_field_takes_its_default(worker_client, queued_write):
    path, body = queued_write
    null_fields = dict.fromkeys(["clock_offset_ms", "flagged", "is_voided", "is_concern"])

    assert (await worker_client.post(path, json=body | null_fields)).status_code == 200
