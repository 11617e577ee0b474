"""The office's management of worker accounts."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, exists, select, text

from homeround.audit.bulk import AuditedRow, record_audit_events
from homeround.audit.service import record_audit_event, update_with_audit
from homeround.auth.models import AuthUser, PasswordToken
from homeround.auth.password_links import delete_password_tokens, issue_password_link
from homeround.auth.rules import INVITATION_LIFETIME
from homeround.auth.sessions import delete_sessions, publish_session_change, revoke_sessions
from homeround.core.context import RequestContext
from homeround.core.dependencies import Resources
from homeround.database.bulk import insert_rows, split_into_batches
from homeround.database.queries import acquire_advisory_lock, check_version, get_row, lock_row
from homeround.events.service import publish_event, publish_events
from homeround.schedules.service import unassign_worker_from_schedules
from homeround.visits.planning import unassign_worker_visits
from homeround.workers.enums import Role
from homeround.workers.errors import (
    LastAdministratorError,
    WorkerDisabledError,
    translate_email_conflict,
)
from homeround.workers.leave import get_current_year
from homeround.workers.models import LeaveBalance, Worker
from homeround.workers.schemas import (
    PasswordLink,
    WorkerAccount,
    WorkerCreate,
    WorkerInvitation,
    WorkerProfile,
    WorkerUpdate,
)

SELECT_EMAILS_IN_USE = text(
    "SELECT email FROM unnest(CAST(:emails AS text[])) email, find_identity_by_email(email)"
)


async def list_accounts(
    context: RequestContext, *conditions: ColumnElement[bool]
) -> list[WorkerAccount]:
    is_current_balance = and_(
        LeaveBalance.worker_id == Worker.id, LeaveBalance.year == get_current_year(context)
    )
    has_link = exists().where(
        PasswordToken.worker_id == Worker.id, PasswordToken.expires_at > context.now
    )
    can_read_links = context.actor.role == Role.ADMINISTRATOR
    statement = (
        select(Worker, LeaveBalance, AuthUser.password_hash.is_not(None), has_link)
        .join(AuthUser, AuthUser.id == Worker.auth_user_id)
        .outerjoin(LeaveBalance, is_current_balance)
        .where(*conditions)
        .order_by(Worker.full_name, Worker.id)
    )
    rows = await context.session.execute(statement)
    return [
        WorkerAccount(
            **dict(WorkerProfile.model_validate(worker)),
            leave_balance=leave_balance,
            has_password=has_password,
            has_password_link=has_password_link if can_read_links else None,
            last_synced_at=worker.last_synced_at,
            version=worker.version,
        )
        for worker, leave_balance, has_password, has_password_link in rows
    ]


async def get_account(context: RequestContext, worker_id: UUID) -> WorkerAccount:
    await get_row(context.session, Worker, worker_id)
    [account] = await list_accounts(context, Worker.id == worker_id)
    return account


async def create_workers(context: RequestContext, requests: Sequence[WorkerCreate]) -> list[UUID]:
    """Create accounts that have no password or link yet, and return their ids."""
    worker_ids: list[UUID] = []
    for batch in split_into_batches(requests):
        rows = [AuditedRow(uuid4(), request.model_dump()) for request in batch]
        auth_users = [{"id": uuid4(), "org_id": context.org_id} for _ in rows]
        workers = [
            {"id": row.entity_id, "org_id": context.org_id, "auth_user_id": auth_user["id"]}
            | dict(row.new_values)
            for row, auth_user in zip(rows, auth_users, strict=True)
        ]
        await insert_rows(context.session, AuthUser, auth_users)
        with translate_email_conflict():
            await insert_rows(context.session, Worker, workers)
        await record_audit_events(context, Worker.__tablename__, "create", rows)
        worker_ids += (row.entity_id for row in rows)
    await publish_events(context, "worker", dict.fromkeys(worker_ids, ()))
    return worker_ids


async def filter_emails_in_use(context: RequestContext, emails: Iterable[str]) -> set[str]:
    """Return those of `emails` that have an account in any organisation."""
    return set(await context.session.scalars(SELECT_EMAILS_IN_USE, {"emails": list(emails)}))


async def invite_worker(
    context: RequestContext, resources: Resources, request: WorkerCreate, base_url: str
) -> WorkerInvitation:
    [worker_id] = await create_workers(context, [request])
    worker = await get_row(context.session, Worker, worker_id)
    link = await issue_password_link(context, resources, worker, INVITATION_LIFETIME, base_url)
    return WorkerInvitation(**dict(await get_account(context, worker.id)), **dict(link))


async def update_worker(
    context: RequestContext, worker_id: UUID, request: WorkerUpdate
) -> WorkerAccount:
    # Without this lock, two administrators could each remove the other.
    await acquire_advisory_lock(context.session, context.org_id)
    worker = await lock_row(context.session, Worker, worker_id)
    check_version(worker, request.expected_version)
    await _check_administrator_remains(context, worker, request)

    changes = request.get_changes()
    if request.active is not None and request.active != worker.active:
        changes["disabled_at"] = None if request.active else context.now
    if changes.get("disabled_at"):
        await _revoke_access_and_assignments(context, worker)
    if request.email not in (None, worker.email):
        await delete_password_tokens(context, worker.id)
    if request.role not in (None, worker.role):
        await publish_session_change(context, worker.id)
    # Last, because administrators who edit their own role lose the access that the above needs.
    with translate_email_conflict():
        await update_with_audit(context, worker, changes)
        await context.session.flush()
    await publish_event(context, "worker", worker.id, [worker.id])
    return await get_account(context, worker.id)


async def sign_out_worker(context: RequestContext, worker_id: UUID) -> None:
    await get_row(context.session, Worker, worker_id)
    await delete_sessions(context, worker_id)
    await record_audit_event(context, entity="worker", entity_id=worker_id, action="end_sessions")


async def replace_password_link(
    context: RequestContext, resources: Resources, worker_id: UUID, base_url: str
) -> PasswordLink:
    worker = await lock_row(context.session, Worker, worker_id)
    if not worker.active:
        raise WorkerDisabledError(f"Worker {worker_id} is disabled")
    await delete_password_tokens(context, worker_id)
    await record_audit_event(
        context, entity="worker", entity_id=worker_id, action="issue_password_link"
    )
    return await issue_password_link(context, resources, worker, INVITATION_LIFETIME, base_url)


async def _check_administrator_remains(
    context: RequestContext, worker: Worker, request: WorkerUpdate
) -> None:
    if request.active is not False and request.role in (None, Role.ADMINISTRATOR):
        return
    other_administrator_exists = exists().where(
        Worker.role == Role.ADMINISTRATOR,
        Worker.active,
        Worker.id != worker.id,
        # An administrator who was invited but has no password may never be able to sign in.
        Worker.auth_user_id == AuthUser.id,
        AuthUser.password_hash.is_not(None) | (Worker.id == context.actor.id),
    )
    if not await context.session.scalar(select(other_administrator_exists)):
        raise LastAdministratorError(f"Worker {worker.id} is the last administrator")


async def _revoke_access_and_assignments(context: RequestContext, worker: Worker) -> None:
    await revoke_sessions(context, worker.id)
    await delete_password_tokens(context, worker.id)
    await unassign_worker_from_schedules(context, worker.id)
    await unassign_worker_visits(context, worker.id)
