from homeround.core.errors import ApiError


class CareEndedError(ApiError):
    code = "care_ended"
    status_code = 409


class AbsenceOverlapError(ApiError):
    code = "absence_overlap"
    status_code = 409
