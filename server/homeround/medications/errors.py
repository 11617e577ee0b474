from homeround.core.errors import ApiError


class MedicationStoppedError(ApiError):
    """The row has already been stopped or replaced."""

    code = "medication_stopped"
    status_code = 409
