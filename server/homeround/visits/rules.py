"""Distances and time windows of check-in and check-out. The app repeats these offline."""

from datetime import datetime, timedelta
from math import asin, cos, floor, radians, sin, sqrt
from typing import Literal

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100
QR_PAYLOAD_PREFIX = "care:visit-checkin:"

# A 24-hour visit over the autumn clock change. The table has the same constraint.
MAX_VISIT_DURATION = timedelta(hours=25)
EARLY_CHECK_IN_PERIOD = timedelta(minutes=60)
MANUAL_CHECK_IN_PERIOD = timedelta(hours=12)
LATE_CHECK_IN_THRESHOLD = timedelta(minutes=15)
LATE_CHECK_OUT_THRESHOLD = timedelta(minutes=60)

PositionResult = Literal["accepted", "poor_accuracy", "outside_geofence"]
WindowResult = Literal["too_early", "open", "too_late"]


def calculate_distance_m(from_lat: float, from_lng: float, to_lat: float, to_lng: float) -> int:
    """Return the haversine distance, rounded half up like JavaScript's `Math.round`."""
    haversine = (
        sin(radians(to_lat - from_lat) / 2) ** 2
        + cos(radians(from_lat)) * cos(radians(to_lat)) * sin(radians(to_lng - from_lng) / 2) ** 2
    )
    return floor(2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine))) + 0.5)


def classify_position(*, distance_m: int, accuracy_m: float, geofence_m: int) -> PositionResult:
    if accuracy_m > MAX_ACCURACY_M:
        return "poor_accuracy"
    return "accepted" if distance_m <= geofence_m else "outside_geofence"


def get_check_in_window(
    planned_start: datetime, planned_end: datetime, *, is_manual: bool
) -> tuple[datetime, datetime]:
    closes_at = planned_end + MANUAL_CHECK_IN_PERIOD if is_manual else planned_end
    return planned_start - EARLY_CHECK_IN_PERIOD, closes_at


def classify_time(instant: datetime, opens_at: datetime, closes_at: datetime) -> WindowResult:
    """Both bounds are inclusive."""
    if instant < opens_at:
        return "too_early"
    return "open" if instant <= closes_at else "too_late"
