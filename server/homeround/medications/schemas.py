from datetime import date, datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer

from homeround.core.fields import (
    CalendarDate,
    ClockTime,
    DaysOfWeek,
    Instant,
    LongText,
    LongTextOrEmpty,
    ShortText,
    ShortTextOrEmpty,
)
from homeround.core.omittable import Omittable
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.medications.enums import Frequency, SupportLevel

MAX_DOSES_PER_DAY = 24
MAX_INTERVAL_DAYS = 366


def _convert_empty_to_none(value: object) -> object:
    return value or None


def _convert_none_to_list(value: object) -> object:
    return [] if value is None else value


def _normalise_ingredient_group(text: str) -> str | None:
    return " ".join(text.casefold().split()) or None


def _sort_unique_times(times: list[time]) -> list[time]:
    return sorted(set(times))


def _format_hours_and_minutes(value: time) -> str:
    return value.isoformat("minutes")


OptionalShortText = Annotated[ShortTextOrEmpty, AfterValidator(_convert_empty_to_none)] | None
OptionalLongText = Annotated[LongTextOrEmpty, AfterValidator(_convert_empty_to_none)] | None
HoursAndMinutes = Annotated[time, PlainSerializer(_format_hours_and_minutes, when_used="json")]

DoseTimes = Annotated[
    list[ClockTime], Field(max_length=MAX_DOSES_PER_DAY), AfterValidator(_sort_unique_times)
]
IngredientGroup = Annotated[ShortTextOrEmpty, AfterValidator(_normalise_ingredient_group)]
IntervalDays = Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS)]
IntervalMinutes = Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS * 24 * 60)]
DailyDoseCount = Annotated[int, Field(ge=1, le=100)]
PocketCount = Annotated[int, Field(ge=1, le=20)]


class OptionalMedicationFields(RequestModel):
    form: OptionalShortText = None
    strength: OptionalShortText = None
    instructions: OptionalLongText = None
    indication: OptionalShortText = None
    days_of_week: Annotated[DaysOfWeek | None, BeforeValidator(_convert_empty_to_none)] = None
    interval_days: IntervalDays | None = None
    end_date: CalendarDate | None = None
    min_interval_minutes: IntervalMinutes | None = None
    max_doses_24h: DailyDoseCount | None = None
    ingredient_group: IngredientGroup | None = None
    pockets_per_dose: PocketCount | None = None


class MedicationFields(OptionalMedicationFields):
    """The prescription. `validate_prescription` checks the fields against each other."""

    name: ShortText
    dose: ShortText
    route: ShortText
    frequency: Frequency
    times: Annotated[DoseTimes, BeforeValidator(_convert_none_to_list)] = Field(
        default_factory=list
    )
    start_date: CalendarDate
    support_level: SupportLevel = SupportLevel.ADMINISTER


class CreateMedicationRequest(MedicationFields):
    service_user_id: UUID


class StopMedicationRequest(RequestModel):
    stop_reason: LongText


class ReplaceMedicationRequest(StopMedicationRequest, OptionalMedicationFields):
    """Omitted fields keep their values. `first_due_at` makes the change take effect at once."""

    name: Omittable[ShortText] = None
    dose: Omittable[ShortText] = None
    route: Omittable[ShortText] = None
    frequency: Omittable[Frequency] = None
    times: Omittable[DoseTimes] = None
    start_date: Omittable[CalendarDate] = None
    support_level: Omittable[SupportLevel] = None
    first_due_at: Instant | None = None


class MedicationResponse(ResponseModel):
    id: UUID
    service_user_id: UUID
    lineage_id: UUID = Field(description="Equal for a medication and all of its replacements.")
    replaced_medication_id: UUID | None
    name: str
    dose: str
    route: str
    form: str | None
    strength: str | None
    instructions: str | None
    indication: str | None
    frequency: Frequency
    support_level: SupportLevel
    times: list[HoursAndMinutes]
    days_of_week: list[int] | None
    interval_days: int | None
    start_date: date
    end_date: date | None
    first_due_at: datetime | None
    min_interval_minutes: int | None
    max_doses_24h: int | None
    ingredient_group: str | None
    pockets_per_dose: int | None
    active: bool = Field(description="False once the row has been stopped or replaced.")
    stopped_at: datetime | None
    stop_reason: str | None
    is_stop_scheduled: bool = Field(
        description="The row ends at a local midnight, and its earlier doses remain due."
    )
