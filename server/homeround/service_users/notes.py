"""The notes of all of a service user's visits."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import aliased

from homeround.core.context import ServiceContext
from homeround.core.fields import Instant
from homeround.core.pagination import PageQuery, decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.database.queries import get_row
from homeround.notes.models import Note
from homeround.queued_actions.schemas import LateEntryMark
from homeround.service_users.models import ServiceUser
from homeround.service_users.schemas import ServiceUserNote
from homeround.workers.models import Worker

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


async def list_notes(
    context: ServiceContext, service_user_id: UUID, query: PageQuery
) -> Page[ServiceUserNote]:
    """Return one page, newest first."""
    await get_row(context.session, ServiceUser, service_user_id)
    office_user = aliased(Worker)
    statement = (
        select(Note, Worker.full_name, office_user.full_name)
        .join(Worker, Worker.id == Note.author_id)
        .outerjoin(office_user, office_user.id == Note.entered_by)
        .where(Note.service_user_id == service_user_id)
        .order_by(Note.occurred_at.desc(), Note.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(Note.occurred_at, Note.id) < sort_key)
    notes = [_build_note(*row) for row in await context.session.execute(statement)]
    items, next_cursor = split_page(notes, query.limit, lambda note: (note.occurred_at, note.id))
    return Page(items=list(items), next_cursor=next_cursor)


def _build_note(note: Note, author_name: str, entered_by_name: str | None) -> ServiceUserNote:
    late_entry = None
    if entered_by_name is not None and note.late_entry_reason is not None:
        late_entry = LateEntryMark(entered_by_name=entered_by_name, reason=note.late_entry_reason)
    return ServiceUserNote(
        id=note.id,
        visit_id=note.visit_id,
        author_id=note.author_id,
        author_name=author_name,
        body=note.body,
        is_concern=note.is_concern,
        occurred_at=note.occurred_at,
        late_entry=late_entry,
    )
