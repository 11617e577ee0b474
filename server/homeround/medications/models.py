from datetime import date, datetime, time
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Integer, Time
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from homeround.database.base import OrganisationEntity, ServiceUserId
from homeround.medications.enums import Frequency, SupportLevel


class Medication(OrganisationEntity):
    """One prescription. It is never edited: a change stops this row and starts another."""

    __tablename__ = "medication"

    service_user_id: Mapped[ServiceUserId] = mapped_column(index=True)
    # Shared by a medication and all its replacements.
    lineage_id: Mapped[UUID] = mapped_column(default=uuid4)
    replaced_medication_id: Mapped[UUID | None] = mapped_column(ForeignKey("medication.id"))
    name: Mapped[str]
    form: Mapped[str | None]
    strength: Mapped[str | None]
    dose: Mapped[str]
    route: Mapped[str]
    instructions: Mapped[str | None]
    indication: Mapped[str | None]
    support_level: Mapped[SupportLevel] = mapped_column(default=SupportLevel.ADMINISTER)
    frequency: Mapped[Frequency]
    times: Mapped[list[time]] = mapped_column(ARRAY(Time), default=list)
    days_of_week: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    interval_days: Mapped[int | None]
    min_interval_minutes: Mapped[int | None]
    max_doses_24h: Mapped[int | None]
    ingredient_group: Mapped[str | None]
    pockets_per_dose: Mapped[int | None]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    first_due_at: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=True)
    stopped_at: Mapped[datetime | None]
    stop_reason: Mapped[str | None]
    is_stop_scheduled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
