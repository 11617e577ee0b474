from datetime import datetime
from typing import Literal
from uuid import UUID

from homeround.core.schemas import ResponseModel
from homeround.verifications.analyzer import PocketBox
from homeround.verifications.enums import UnableCause, VerificationStatus

PhotoKind = Literal["before", "after"]


class EmptiedPocket(ResponseModel):
    before: PocketBox
    after: PocketBox


class VerificationResponse(ResponseModel):
    id: UUID
    administration_id: UUID
    before_image_ref: str
    after_image_ref: str
    status: VerificationStatus
    unable_cause: UnableCause | None
    ai_summary: str
    emptied_pockets: list[EmptiedPocket]
    created_at: datetime
    checked_at: datetime | None
