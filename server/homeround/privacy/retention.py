"""Lists and erases the records whose retention period has ended."""

import asyncio
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import exists, func, select, text, tuple_

from homeround.audit.service import record_audit_event
from homeround.core.context import RequestContext
from homeround.core.fields import Instant
from homeround.core.pagination import PageQuery, decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.events.service import publish_event
from homeround.privacy.errors import RetentionPeriodActiveError
from homeround.privacy.general_alerts import find_alert_event_ids, find_alert_ids
from homeround.privacy.name_index import load_name_index
from homeround.privacy.schemas import ExpiredRecord
from homeround.service_users.locks import lock_service_user
from homeround.service_users.models import ServiceUser
from homeround.verifications.media_store import MediaStore
from homeround.verifications.models import PillVerification

IS_EXPIRED = ServiceUser.care_ended_at < select(func.get_retention_cutoff()).scalar_subquery()
SORT_COLUMNS = (ServiceUser.care_ended_at, ServiceUser.id)
SORT_KEY_ADAPTER = TypeAdapter(tuple[Instant, UUID])
ERASE_ROWS = text("SELECT erase_service_user(:id, CAST(:message_ids AS uuid[]))")


async def list_expired_records(context: RequestContext, query: PageQuery) -> Page[ExpiredRecord]:
    statement = select(ServiceUser).where(IS_EXPIRED).order_by(*SORT_COLUMNS).limit(query.limit + 1)
    if query.cursor is not None:
        last_key = decode_cursor(query.cursor, SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(*SORT_COLUMNS) > last_key)
    rows, next_cursor = split_page(
        (await context.session.scalars(statement)).all(),
        query.limit,
        lambda row: (row.care_ended_at, row.id),
    )
    return Page(items=[ExpiredRecord.model_validate(row) for row in rows], next_cursor=next_cursor)


async def erase_service_user(
    context: RequestContext, media_store: MediaStore, service_user_id: UUID
) -> None:
    session = context.session
    service_user = await lock_service_user(context, service_user_id)
    is_expired = exists().where(ServiceUser.id == service_user_id, IS_EXPIRED)
    if not await session.scalar(select(is_expired)):
        raise RetentionPeriodActiveError(
            f"The care of service user {service_user_id} did not end more than"
            f" retention_years={context.organisation.retention_years} ago"
        )

    photo_references = await _list_photo_references(context, service_user_id)
    names = await load_name_index(session)
    message_ids = [
        *await find_alert_ids(session, names, service_user_id),
        *await find_alert_event_ids(session, names, service_user_id),
    ]
    await session.execute(ERASE_ROWS, {"id": service_user_id, "message_ids": message_ids})
    await record_audit_event(
        context,
        entity=ServiceUser.__tablename__,
        entity_id=service_user_id,
        action="erase",
        new_values={
            "care_ended_at": service_user.care_ended_at,
            "retention_years": context.organisation.retention_years,
        },
        service_user_id=service_user_id,
    )
    await publish_event(context, "service_user", service_user_id)

    # Before the commit: a failure then leaves a record that can be erased again, instead of
    # photos that no row refers to.
    for reference in photo_references:
        await asyncio.to_thread(media_store.delete_media, reference)
    await asyncio.to_thread(media_store.delete_service_user_media, service_user_id)


async def _list_photo_references(context: RequestContext, service_user_id: UUID) -> list[str]:
    rows = await context.session.execute(
        select(PillVerification.before_image_ref, PillVerification.after_image_ref).where(
            PillVerification.service_user_id == service_user_id
        )
    )
    return [reference for row in rows for reference in row]
