"""Validates an uploaded photo and re-encodes it without metadata."""

from io import BytesIO

from PIL import ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from homeround.verifications.errors import ImageTooLargeError, InvalidImageError

MAX_BYTE_COUNT = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
STORED_SIZE_LIMIT = (1600, 1600)
STORED_JPEG_QUALITY = 90


def check_limit(field: str, unit: str, count: int, limit: int) -> None:
    if count > limit:
        raise ImageTooLargeError(
            f"{field} has {count} {unit}; the limit is {limit}",
            {"field": field, f"max_{unit}": limit},
        )


def sanitise_photo(field: str, content: bytes) -> bytes:
    """Return an upright JPEG that holds only pixels. `field` names the upload in errors."""
    check_limit(field, "bytes", len(content), MAX_BYTE_COUNT)
    try:
        # The constructor reads only the header, so the pixel limit applies before decoding.
        source = JpegImageFile(BytesIO(content))
        check_limit(field, "pixels", source.width * source.height, MAX_PIXEL_COUNT)
        source.thumbnail(STORED_SIZE_LIMIT)
        image = ImageOps.exif_transpose(source).convert("RGB")
    except ImageTooLargeError:
        raise
    except Exception as error:
        # Damaged EXIF data makes Pillow raise undocumented types, such as IndexError.
        raise InvalidImageError(
            f"{field} is not a complete JPEG image", {"field": field}
        ) from error
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY)
    return output.getvalue()
