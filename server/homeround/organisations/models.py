from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import Entity, Versioned
from homeround.organisations.enums import CheckinMethodSetting
from homeround.workers.enums import ADMIN_ROLES


class Organisation(Entity, Versioned):
    __tablename__ = "organisation"

    name: Mapped[str]
    timezone: Mapped[str] = mapped_column(default="Europe/London")
    checkin_method: Mapped[CheckinMethodSetting] = mapped_column(
        default=CheckinMethodSetting.EITHER
    )
    geofence_m: Mapped[int] = mapped_column(default=150)
    mar_flag_roles: Mapped[list[str]] = mapped_column(
        ARRAY(Text), default=lambda: [role.value for role in ADMIN_ROLES]
    )
    allow_manual_checkin: Mapped[bool] = mapped_column(default=False)
    manual_checkin_decided_at: Mapped[datetime | None]
    office_phone: Mapped[str | None]
    # The years after the end of care for which a service user's record cannot be erased.
    retention_years: Mapped[int] = mapped_column(default=8, server_default="8")
