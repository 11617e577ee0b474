from datetime import datetime
from uuid import UUID

from pydantic import Field

from homeround.core.fields import LongText
from homeround.core.schemas import RequestModel, ResponseModel
from homeround.queued_actions.schemas import LateEntryMark, QueuedActionRequest


class NoteContent(RequestModel):
    body: LongText
    is_concern: bool = False


class NoteRequest(QueuedActionRequest, NoteContent):
    visit_id: UUID


class NoteResponse(ResponseModel):
    id: UUID
    visit_id: UUID
    author_id: UUID
    author_name: str
    body: str
    is_concern: bool
    occurred_at: datetime = Field(description="When the note was written.")
    created_at: datetime = Field(description="When the server received it.")
    late_entry: LateEntryMark | None = None
