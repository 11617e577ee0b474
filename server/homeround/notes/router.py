from typing import Annotated

from fastapi import APIRouter, Response

from homeround.notes.schemas import NoteRequest, NoteResponse
from homeround.notes.service import NOTE_ACTION
from homeround.queued_actions.dependencies import Processor, RawBody, document_body

router = APIRouter(tags=["notes"])


@router.post("/notes", response_model=NoteResponse)
async def create_note(
    processor: Processor, body: Annotated[RawBody, document_body(NoteRequest)]
) -> Response:
    return await processor.process_action(NOTE_ACTION, body)
