"""Replaces a password, given either a single-use token or the current password."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import exists, select, update

from homeround.audit.service import record_audit_event
from homeround.auth.access_tokens import AccessClaims
from homeround.auth.credentials import (
    check_failure_limits,
    check_password,
    clear_all_failures,
    clear_client_failures,
    lock_password_hash,
)
from homeround.auth.dependencies import open_request_context
from homeround.auth.errors import IncorrectPasswordError, InvalidPasswordTokenError
from homeround.auth.identities import (
    AccountContext,
    find_identity_by_password_token,
    open_account_context,
)
from homeround.auth.models import AuthUser, PasswordToken
from homeround.auth.password_links import delete_password_tokens, hash_password_token
from homeround.auth.passwords import hash_password
from homeround.auth.schemas import ChangePasswordRequest, PasswordTokenDetails
from homeround.auth.sessions import delete_sessions
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.events.service import publish_event
from homeround.workers.models import Worker


async def get_token_details(resources: Resources, token: str) -> PasswordTokenDetails:
    async with _open_token_context(resources, token) as context:
        return PasswordTokenDetails(
            email=context.worker.email,
            role=context.worker.role,
            organisation_name=context.organisation.name,
        )


async def set_password(resources: Resources, token: str, password: str) -> None:
    # Checked twice: an invalid token must cost no hash, and no connection is held during one.
    details = await get_token_details(resources, token)
    password_hash = await hash_password(password)
    async with _open_token_context(resources, token) as context:
        await _store_password_hash(context, context.worker, password_hash)
        await clear_all_failures(context.session, details.email)


async def change_password(
    resources: Resources, claims: AccessClaims, request: ChangePasswordRequest, client_address: str
) -> None:
    async with open_request_context(resources, claims) as context:
        email = context.actor.email
        await check_failure_limits(context.session, email, client_address, context.now)
        current_hash = await lock_password_hash(context.session, context.actor)
    is_match = await check_password(
        resources, email, client_address, request.current_password, current_hash
    )
    if not is_match:
        raise IncorrectPasswordError("current_password is incorrect")
    async with open_request_context(resources, claims) as context:
        await clear_client_failures(context, email, client_address)
    password_hash = await hash_password(request.new_password)
    async with open_request_context(resources, claims) as context:
        await _store_password_hash(context, context.actor, password_hash, claims.auth_session_id)


@asynccontextmanager
async def _open_token_context(resources: Resources, token: str) -> AsyncIterator[AccountContext]:
    error = InvalidPasswordTokenError("token is unknown, used or expired")
    token_hash = hash_password_token(token)
    identity = await find_identity_by_password_token(resources, token_hash)
    if identity is None:
        raise error
    async with open_account_context(resources, identity) as context:
        # Serialises concurrent uses of one token, so that only the first finds it.
        await lock_password_hash(context.session, context.worker)
        token_exists = exists().where(
            PasswordToken.token_hash == token_hash, PasswordToken.expires_at > context.now
        )
        if not context.worker.active or not await context.session.scalar(select(token_exists)):
            raise error
        yield context


async def _store_password_hash(
    context: ServiceContext,
    worker: Worker,
    password_hash: str,
    current_session_id: UUID | None = None,
) -> None:
    statement = update(AuthUser).where(AuthUser.id == worker.auth_user_id)
    await context.session.execute(statement.values(password_hash=password_hash))
    await delete_password_tokens(context, worker.id)
    await delete_sessions(context, worker.id, excluded_session_id=current_session_id)
    await record_audit_event(context, entity="worker", entity_id=worker.id, action="set_password")
    await publish_event(context, "worker", worker.id)
