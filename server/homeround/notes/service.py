from homeround.core.context import RequestContext
from homeround.database.queries import get_row
from homeround.follow_ups.enums import FollowUpCause
from homeround.notes.models import Note
from homeround.notes.schemas import NoteContent, NoteRequest, NoteResponse
from homeround.queued_actions.action import (
    ActionDefinition,
    CareAction,
    audit_action,
    open_action_follow_up,
)
from homeround.queued_actions.enums import ActionType
from homeround.workers.models import Worker


def add_note(context: RequestContext, action: CareAction, content: NoteContent) -> Note:
    note = Note(
        id=action.client_id,
        org_id=context.org_id,
        visit_id=action.visit.id,
        service_user_id=action.visit.service_user_id,
        author_id=action.author_id,
        body=content.body,
        is_concern=content.is_concern,
        occurred_at=action.times.occurred_at,
        created_at=action.times.recorded_at,
        entered_by=action.entered_by,
        late_entry_reason=action.late_entry_reason,
    )
    context.session.add(note)
    return note


async def record_note(
    context: RequestContext, action: CareAction, content: NoteContent
) -> NoteResponse:
    note = add_note(context, action, content)
    await audit_action(
        context,
        action,
        entity=Note.__tablename__,
        entity_id=note.id,
        name="create",
        new_values={"body": note.body, "is_concern": note.is_concern},
    )
    if note.is_concern:
        await open_action_follow_up(
            context, action, FollowUpCause.CONCERN_NOTE, title="Concern raised", detail=note.body
        )
    author = await get_row(context.session, Worker, note.author_id)
    return NoteResponse(
        id=note.id,
        visit_id=note.visit_id,
        author_id=author.id,
        author_name=author.full_name,
        body=note.body,
        is_concern=note.is_concern,
        occurred_at=note.occurred_at,
        created_at=note.created_at,
    )


NOTE_ACTION = ActionDefinition(ActionType.NOTE, NoteRequest, record_note)
