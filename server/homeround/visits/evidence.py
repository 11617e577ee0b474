"""Checks the evidence that a worker is at the service user's home."""

from hmac import compare_digest
from typing import Literal

from homeround.organisations.enums import CheckinMethodSetting
from homeround.organisations.models import Organisation
from homeround.queued_actions.action import CareAction
from homeround.service_users.models import ServiceUser
from homeround.visits.enums import CheckMethod
from homeround.visits.errors import (
    CheckMethodNotAllowedError,
    CoordinatesMissingError,
    OutsideGeofenceError,
    PoorAccuracyError,
    QrCodeMismatchError,
)
from homeround.visits.rules import (
    MAX_ACCURACY_M,
    QR_PAYLOAD_PREFIX,
    calculate_distance_m,
    classify_position,
)
from homeround.visits.schemas import CheckInRequest


def measure_distance_m(service_user: ServiceUser, request: CheckInRequest) -> int | None:
    if service_user.lat is None or service_user.lng is None:
        return None
    if request.lat is None or request.lng is None:
        return None
    return calculate_distance_m(service_user.lat, service_user.lng, request.lat, request.lng)


def verify_evidence(
    organisation: Organisation, service_user: ServiceUser, request: CheckInRequest
) -> None:
    """Raise unless the position or QR code is valid. The manual method has no evidence."""
    if request.method == CheckMethod.MANUAL:
        return
    if organisation.checkin_method not in (CheckinMethodSetting.EITHER, request.method.value):
        raise CheckMethodNotAllowedError(
            f"method is {request.method} but checkin_method is {organisation.checkin_method}"
        )
    if request.method == CheckMethod.QR:
        _verify_qr_payload(service_user, request.qr_payload or "")
    else:
        _verify_position(service_user, request, organisation.geofence_m)


def _verify_qr_payload(service_user: ServiceUser, qr_payload: str) -> None:
    expected_payload = QR_PAYLOAD_PREFIX + service_user.qr_token
    if not compare_digest(qr_payload.encode(), expected_payload.encode()):
        raise QrCodeMismatchError("qr_payload does not match the service user's token")


def _verify_position(service_user: ServiceUser, request: CheckInRequest, geofence_m: int) -> None:
    distance_m, accuracy_m = measure_distance_m(service_user, request), request.accuracy_m
    if distance_m is None:
        raise CoordinatesMissingError("The service user has no lat and lng")
    assert accuracy_m is not None

    result = classify_position(distance_m=distance_m, accuracy_m=accuracy_m, geofence_m=geofence_m)
    details = {"distance_m": distance_m, "accuracy_m": accuracy_m, "geofence_m": geofence_m}
    if result == "poor_accuracy":
        raise PoorAccuracyError(f"accuracy_m {accuracy_m} exceeds {MAX_ACCURACY_M}", details)
    if result == "outside_geofence":
        raise OutsideGeofenceError(
            f"distance_m {distance_m} exceeds geofence_m {geofence_m}", details
        )


def build_evidence_values(
    prefix: Literal["check_in", "check_out"], action: CareAction, request: CheckInRequest
) -> dict[str, object]:
    """Return the values of the visit's columns that start with `prefix`."""
    values = {
        "at": action.times.occurred_at,
        "device_at": action.times.device_at,
        "recorded_at": action.times.recorded_at,
        "time_marks": [mark.value for mark in action.times.marks],
        "method": request.method,
        "lat": request.lat,
        "lng": request.lng,
        "accuracy_m": request.accuracy_m,
        "distance_m": measure_distance_m(action.service_user, request),
        "reason": request.reason or None,
    }
    return {f"{prefix}_{name}": value for name, value in values.items()}
