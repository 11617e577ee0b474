from homeround.core.errors import ApiError
from homeround.visits.models import Visit


class VisitStatusError(ApiError):
    """The visit's status, given in `details.status`, does not allow the operation."""

    status_code = 409

    def __init__(self, visit: Visit) -> None:
        super().__init__(f"Visit {visit.id} has status {visit.status}", {"status": visit.status})


class VisitCancelledError(VisitStatusError):
    code = "visit_cancelled"


class VisitAlreadyStartedError(VisitStatusError):
    code = "visit_already_started"


class VisitNotInProgressError(VisitStatusError):
    code = "visit_not_in_progress"


class VisitIncompleteError(ApiError):
    """`details` has the open `tasks` (id, title) and `doses` (medication_id, due_at, name)."""

    code = "visit_incomplete"
    status_code = 409


class OutsideCheckInWindowError(ApiError):
    """`details` has `opens_at`, `closes_at` and `occurred_at`."""

    code = "outside_check_in_window"
    status_code = 409


class CheckMethodNotAllowedError(ApiError):
    code = "check_method_not_allowed"
    status_code = 422


class OutsideGeofenceError(ApiError):
    """`details` has `distance_m`, `accuracy_m` and `geofence_m`."""

    code = "outside_geofence"
    status_code = 422


class PoorAccuracyError(ApiError):
    """`details` has `distance_m`, `accuracy_m` and `geofence_m`."""

    code = "poor_accuracy"
    status_code = 422


class CoordinatesMissingError(ApiError):
    code = "coordinates_missing"
    status_code = 422


class QrCodeMismatchError(ApiError):
    code = "qr_code_mismatch"
    status_code = 422
