from datetime import datetime
from zoneinfo import ZoneInfo

from homeround.privacy.export.section import Record


def map_photo_references(record: Record, zone: ZoneInfo) -> dict[str, str]:
    """Map the archive path of each photo that `record` has to its media store reference."""
    if "before_image_ref" not in record:
        return {}
    created_at = datetime.fromisoformat(record["created_at"]).astimezone(zone)
    prefix = f"photos/{created_at:%Y-%m-%d-%H%M}-{record['id']}"
    return {f"{prefix}-{kind}.jpg": record[f"{kind}_image_ref"] for kind in ("before", "after")}
