"""FastAPI dependencies that authenticate a request and open its transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from homeround.auth.access_tokens import AccessClaims, decode_access_token
from homeround.auth.models import AuthSession
from homeround.core.context import RequestContext
from homeround.core.dependencies import AppResources, Resources
from homeround.core.errors import AccountDisabledError, ForbiddenError, InvalidTokenError
from homeround.database.session import Identity
from homeround.organisations.models import Organisation
from homeround.workers.enums import ADMIN_ROLES, Role
from homeround.workers.models import Worker

SELECT_ACTOR = (
    select(Worker, Organisation, AuthSession.revoked_at)
    .join(Organisation, Organisation.id == Worker.org_id)
    .join(AuthSession, AuthSession.worker_id == Worker.id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_access_claims(
    credentials: BearerCredentials, resources: AppResources
) -> AccessClaims:
    if credentials is None:
        raise InvalidTokenError("The Authorization header has no bearer token")
    return decode_access_token(
        credentials.credentials, resources.settings.secret_key, resources.clock.get_time()
    )


Claims = Annotated[AccessClaims, Depends(get_access_claims)]


@asynccontextmanager
async def open_request_context(
    resources: Resources, claims: AccessClaims
) -> AsyncIterator[RequestContext]:
    """Begin a transaction as the worker in `claims`, whose account and session must be active."""
    now = resources.clock.get_time()
    identity = Identity(claims.org_id, claims.worker_id, now)
    async with resources.database.begin_transaction(identity) as session:
        result = await session.execute(SELECT_ACTOR, {"auth_session_id": claims.auth_session_id})
        row = result.one_or_none()
        if row is None:
            raise InvalidTokenError("The access token's session does not exist")
        worker, organisation, revoked_at = row
        if not worker.active:
            raise AccountDisabledError("The account is disabled")
        if revoked_at is not None:
            raise InvalidTokenError("The access token's session has ended")
        yield RequestContext(session, now, organisation, worker, claims.auth_session_id)


async def get_request_context(
    resources: AppResources, claims: Claims
) -> AsyncIterator[RequestContext]:
    async with open_request_context(resources, claims) as context:
        yield context


# Function scope commits before the response is sent, so a failed commit is never a 200.
WorkerContext = Annotated[RequestContext, Depends(get_request_context, scope="function")]


async def require_coordinator(context: WorkerContext) -> RequestContext:
    if context.actor.role not in ADMIN_ROLES:
        raise ForbiddenError("This route requires the role coordinator or administrator")
    return context


async def require_administrator(context: WorkerContext) -> RequestContext:
    if context.actor.role != Role.ADMINISTRATOR:
        raise ForbiddenError("This route requires the role administrator")
    return context


CoordinatorContext = Annotated[RequestContext, Depends(require_coordinator)]
AdministratorContext = Annotated[RequestContext, Depends(require_administrator)]
