"""The office's changes to a service user's own record."""

from collections.abc import Mapping, Sequence
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_

from homeround.audit.bulk import AuditedRow, record_audit_events
from homeround.audit.service import record_audit_event, update_with_audit
from homeround.core.context import ServiceContext
from homeround.core.fields import ShortText
from homeround.core.local_time import get_local_date
from homeround.core.pagination import decode_cursor, split_page
from homeround.core.schemas import Page
from homeround.database.bulk import insert_rows, split_into_batches
from homeround.database.queries import get_row
from homeround.events.service import publish_events
from homeround.service_users.absences import map_current_absences
from homeround.service_users.locks import lock_service_user
from homeround.service_users.models import ServiceUser, generate_qr_token
from homeround.service_users.notifications import publish_service_user_change
from homeround.service_users.rules import (
    normalise_search_text,
    validate_coordinates,
    validate_date_of_birth,
)
from homeround.service_users.schemas import (
    AdminServiceUser,
    CreateServiceUserRequest,
    ServiceUserQuery,
)

CURSOR_ADAPTER = TypeAdapter(tuple[ShortText, UUID])


async def read_service_user(context: ServiceContext, service_user_id: UUID) -> ServiceUser:
    """Return the row, and audit the read."""
    service_user = await get_row(context.session, ServiceUser, service_user_id)
    await record_audit_event(
        context,
        entity=ServiceUser.__tablename__,
        entity_id=service_user_id,
        action="read",
        service_user_id=service_user_id,
    )
    return service_user


async def build_admin_responses(
    context: ServiceContext, service_users: Sequence[ServiceUser]
) -> list[AdminServiceUser]:
    absences = await map_current_absences(context, [row.id for row in service_users])
    return [
        AdminServiceUser.model_validate(row).model_copy(update={"absence": absences.get(row.id)})
        for row in service_users
    ]


async def list_service_users(
    context: ServiceContext, query: ServiceUserQuery
) -> Page[AdminServiceUser]:
    """Return one page by name. Each word of `query.search` must be in the name or the address."""
    sort_columns = (ServiceUser.full_name, ServiceUser.id)
    statement = select(*sort_columns, ServiceUser.address).order_by(*sort_columns)
    if query.status != "all":
        statement = statement.where(ServiceUser.active == (query.status == "active"))
    if query.cursor is not None:
        sort_key = decode_cursor(query.cursor, CURSOR_ADAPTER)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    words = normalise_search_text(query.search).split()
    if not words:
        statement = statement.limit(query.limit + 1)

    # PostgreSQL ignores accents only with an extension, which an operator may be unable to add.
    matches = [
        row
        for row in await context.session.execute(statement)
        if all(word in normalise_search_text(f"{row.full_name} {row.address}") for word in words)
    ]
    page, next_cursor = split_page(matches, query.limit, lambda row: (row.full_name, row.id))
    rows = await context.session.scalars(
        select(ServiceUser)
        .where(ServiceUser.id.in_([row.id for row in page]))
        .order_by(*sort_columns)
    )
    return Page(items=await build_admin_responses(context, rows.all()), next_cursor=next_cursor)


async def create_service_user(
    context: ServiceContext, request: CreateServiceUserRequest
) -> ServiceUser:
    [service_user_id] = await create_service_users(context, [request])
    return await get_row(context.session, ServiceUser, service_user_id)


async def create_service_users(
    context: ServiceContext, requests: Sequence[CreateServiceUserRequest]
) -> list[UUID]:
    service_user_ids: list[UUID] = []
    for batch in split_into_batches(requests):
        for request in batch:
            _validate_service_user(context, request)
        items = [(uuid4(), request.model_dump()) for request in batch]
        rows = ({"id": row_id, "org_id": context.org_id, **values} for row_id, values in items)
        await insert_rows(context.session, ServiceUser, rows)
        audited_rows = (AuditedRow(row_id, values, row_id) for row_id, values in items)
        await record_audit_events(context, ServiceUser.__tablename__, "create", audited_rows)
        service_user_ids += (row_id for row_id, _ in items)
    await publish_events(context, "service_user", dict.fromkeys(service_user_ids, ()))
    return service_user_ids


async def update_service_user(
    context: ServiceContext,
    service_user_id: UUID,
    changes: Mapping[str, object],
    expected_version: int | None,
) -> ServiceUser:
    service_user = await lock_service_user(context, service_user_id, expected_version)
    await update_with_audit(context, service_user, changes, service_user_id=service_user_id)
    _validate_service_user(context, service_user)
    await publish_service_user_change(context, service_user_id)
    return service_user


async def rotate_qr_token(
    context: ServiceContext, service_user_id: UUID, expected_version: int | None
) -> ServiceUser:
    service_user = await lock_service_user(context, service_user_id, expected_version)
    service_user.qr_token = generate_qr_token()
    service_user.version += 1
    # The event has no values, because the token is a credential.
    await record_audit_event(
        context,
        entity=ServiceUser.__tablename__,
        entity_id=service_user_id,
        action="rotate_qr_token",
        service_user_id=service_user_id,
    )
    await publish_service_user_change(context, service_user_id)
    return service_user


def _validate_service_user(
    context: ServiceContext, service_user: ServiceUser | CreateServiceUserRequest
) -> None:
    validate_coordinates(service_user.lat, service_user.lng)
    validate_date_of_birth(service_user.date_of_birth, get_local_date(context.now, context.zone))
