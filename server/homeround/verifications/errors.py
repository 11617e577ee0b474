from homeround.core.errors import ApiError


class InvalidImageError(ApiError):
    code = "invalid_image"
    status_code = 422


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    status_code = 413


class RetakeNotAllowedError(ApiError):
    code = "retake_not_allowed"
    status_code = 409
