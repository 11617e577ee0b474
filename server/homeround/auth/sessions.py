"""Starts, refreshes and ends sign-in sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update

from homeround.audit.service import record_audit_event
from homeround.auth import rules
from homeround.auth.access_tokens import encode_access_token
from homeround.auth.credentials import (
    check_failure_limits,
    check_password,
    clear_client_failures,
    lock_password_hash,
)
from homeround.auth.errors import (
    ConsoleAccessDeniedError,
    InvalidCredentialsError,
    SessionExpiredError,
)
from homeround.auth.identities import find_identity_by_email, open_account_context
from homeround.auth.models import AuthSession
from homeround.auth.refresh_tokens import RefreshClaims, decode_refresh_token, encode_refresh_token
from homeround.auth.schemas import ActivityReport, SignInRequest, TokenPair
from homeround.core.context import RequestContext, ServiceContext
from homeround.core.dependencies import Resources
from homeround.core.errors import AccountDisabledError, ForbiddenError, InvalidTokenError
from homeround.database.session import Identity
from homeround.events.service import publish_event
from homeround.workers.enums import ADMIN_ROLES
from homeround.workers.models import Worker


async def start_session(
    resources: Resources,
    credentials: SignInRequest,
    client_address: str,
    *,
    is_console: bool = False,
) -> TokenPair:
    identity = await find_identity_by_email(resources, credentials.email)
    password_hash = None
    async with resources.database.begin_transaction(identity) as session:
        now = resources.clock.get_time()
        await check_failure_limits(session, credentials.email, client_address, now)
        if identity is not None:
            worker = await session.get_one(Worker, identity.worker_id)
            password_hash = await lock_password_hash(session, worker)

    is_match = await check_password(
        resources, credentials.email, client_address, credentials.password, password_hash
    )
    if identity is None or not is_match:
        raise InvalidCredentialsError("email and password match no account")

    async with open_account_context(resources, identity) as context:
        if await lock_password_hash(context.session, context.worker) != password_hash:
            raise InvalidCredentialsError("password was changed during sign-in")
        await clear_client_failures(context, credentials.email, client_address)
        _check_account(context.worker, is_console)
        auth_session = AuthSession(
            id=uuid4(),
            org_id=context.org_id,
            worker_id=context.worker.id,
            token_generation=0,
            created_at=context.now,
            last_activity_at=context.now,
        )
        context.session.add(auth_session)
        await record_audit_event(
            context, entity="worker", entity_id=context.worker.id, action="sign_in"
        )
    return _issue_tokens(resources, auth_session)


async def refresh_session(
    resources: Resources, refresh_token: str, report: ActivityReport, *, is_console: bool = False
) -> TokenPair:
    async with _lock_session(resources, refresh_token) as (context, auth_session, generation):
        _check_account(context.actor, is_console)
        if auth_session.revoked_at is not None:
            raise InvalidTokenError("The session of refresh_token has ended")
        auth_session.last_activity_at = rules.merge_activity_time(
            auth_session.last_activity_at, report.last_activity_at, context.now
        )
        if context.now - auth_session.last_activity_at < rules.INACTIVITY_TIMEOUT:
            auth_session.token_generation = generation
            return _issue_tokens(resources, auth_session)
        auth_session.revoked_at = context.now
        await publish_session_change(context, context.actor.id)
    # Raised after the commit, so that a later activity report cannot revive the session.
    raise SessionExpiredError("The session exceeded the inactivity timeout")


async def end_session(resources: Resources, refresh_token: str) -> None:
    """End the session of `refresh_token`. An invalid token has none, which is not an error."""
    with suppress(InvalidTokenError):
        async with _lock_session(resources, refresh_token) as (context, auth_session, _):
            if auth_session.revoked_at is None:
                auth_session.revoked_at = context.now
                await record_audit_event(
                    context, entity="worker", entity_id=context.actor.id, action="sign_out"
                )
                await publish_session_change(context, context.actor.id)


async def revoke_sessions(context: ServiceContext, worker_id: UUID) -> None:
    """End a worker's sessions. Their tokens remain valid for `open_disabled_worker_context`."""
    await context.session.execute(
        update(AuthSession)
        .where(AuthSession.worker_id == worker_id, AuthSession.revoked_at.is_(None))
        .values(revoked_at=context.now)
    )
    await publish_session_change(context, worker_id)


async def delete_sessions(
    context: ServiceContext, worker_id: UUID, *, excluded_session_id: UUID | None = None
) -> None:
    """Invalidate a worker's tokens for every purpose, because someone else may hold them."""
    await context.session.execute(
        delete(AuthSession).where(
            AuthSession.worker_id == worker_id, AuthSession.id != excluded_session_id
        )
    )
    await publish_session_change(context, worker_id)


async def publish_session_change(context: ServiceContext, worker_id: UUID) -> None:
    """Make the worker's open sockets authenticate again."""
    await publish_event(context, "session", worker_id, [worker_id])


@asynccontextmanager
async def open_disabled_worker_context(
    resources: Resources, refresh_token: str
) -> AsyncIterator[RequestContext]:
    """Begin a transaction as a recently disabled worker, whose device has unsent actions."""
    async with _lock_session(resources, refresh_token) as (context, _, _):
        disabled_at = context.actor.disabled_at
        if disabled_at is None:
            raise ForbiddenError("refresh_token belongs to an active worker, who must sign in")
        if context.now - disabled_at > rules.DISABLED_SUBMISSION_PERIOD:
            raise InvalidTokenError("The submission period of refresh_token has ended")
        yield context


@asynccontextmanager
async def _lock_session(
    resources: Resources, refresh_token: str
) -> AsyncIterator[tuple[RequestContext, AuthSession, int]]:
    """Yield a transaction, the locked session and the generation of `refresh_token`."""
    claims = decode_refresh_token(refresh_token, resources.settings.secret_key)
    identity = Identity(claims.org_id, claims.worker_id, resources.clock.get_time())
    statement = select(AuthSession).where(AuthSession.id == claims.auth_session_id)
    async with open_account_context(resources, identity) as account:
        auth_session = await account.session.scalar(statement.with_for_update())
        # `token_generation` is that of the newest token that has been used.
        if auth_session is None or claims.generation < auth_session.token_generation:
            raise InvalidTokenError("refresh_token is superseded or its session was deleted")
        context = RequestContext(
            account.session, account.now, account.organisation, account.worker, auth_session.id
        )
        yield context, auth_session, claims.generation


def _check_account(worker: Worker, is_console: bool) -> None:
    if not worker.active:
        raise AccountDisabledError("The account is disabled")
    if is_console and worker.role not in ADMIN_ROLES:
        raise ConsoleAccessDeniedError("The console requires the role coordinator or administrator")


def _issue_tokens(resources: Resources, auth_session: AuthSession) -> TokenPair:
    secret_key = resources.settings.secret_key
    claims = RefreshClaims(
        worker_id=auth_session.worker_id,
        org_id=auth_session.org_id,
        auth_session_id=auth_session.id,
        generation=auth_session.token_generation + 1,
    )
    return TokenPair(
        access_token=encode_access_token(claims, secret_key, resources.clock.get_time()),
        refresh_token=encode_refresh_token(claims, secret_key),
    )
