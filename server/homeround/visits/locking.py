"""Locks on visits. A service user's advisory lock is always taken before a visit's row lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from homeround.core.context import ServiceContext
from homeround.database.queries import acquire_advisory_lock, get_row, lock_row
from homeround.visits.models import Visit


async def lock_visit_for_care(context: ServiceContext, visit_id: UUID) -> Visit:
    """Serialise entries for the visit's service user, so that each sees all earlier doses."""
    visit = await get_row(context.session, Visit, visit_id)
    await acquire_advisory_lock(context.session, visit.service_user_id)
    return await lock_row(context.session, Visit, visit_id)


async def lock_visits(context: ServiceContext, *conditions: ColumnElement[bool]) -> Sequence[Visit]:
    """Lock the matching visits in id order, so that two bulk changes cannot deadlock."""
    statement = select(Visit).where(*conditions).order_by(Visit.id).with_for_update(key_share=True)
    visits = await context.session.scalars(statement.execution_options(populate_existing=True))
    return visits.all()
