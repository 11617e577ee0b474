from sqlalchemy.orm import Mapped

from homeround.database.base import WorkerId


class LateEntryColumns:
    """Set when an office user entered the record on behalf of its author."""

    entered_by: Mapped[WorkerId | None]
    late_entry_reason: Mapped[str | None]
