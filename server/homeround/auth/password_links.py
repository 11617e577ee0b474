"""Issues the single-use links with which workers choose a password."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from homeround.auth import rules
from homeround.auth.identities import find_identity_by_email, open_account_context
from homeround.auth.models import AuthUser, PasswordToken
from homeround.auth.rate_limits import RESET_REQUEST_LIMITER
from homeround.console.static_pages import SET_PASSWORD_PATH
from homeround.core.context import ServiceContext
from homeround.core.dependencies import Resources
from homeround.database.queries import get_row
from homeround.mail.messages import build_invitation_message, build_password_reset_message
from homeround.mail.service import enqueue_message
from homeround.workers.models import Worker
from homeround.workers.schemas import PasswordLink


def hash_password_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def is_mail_configured(resources: Resources) -> bool:
    # An emailed link is never built from the Host header, which the requester controls.
    return resources.mailer is not None and resources.settings.public_url is not None


async def issue_password_link(
    context: ServiceContext,
    resources: Resources,
    worker: Worker,
    lifetime: timedelta,
    request_base_url: str = "",
) -> PasswordLink:
    """Create a link and email it if possible. `request_base_url` replaces an unset public URL."""
    token = secrets.token_urlsafe(32)
    base_url = (resources.settings.public_url or request_base_url).rstrip("/")
    link = PasswordLink(
        invitation_token=token,
        url=f"{base_url}{SET_PASSWORD_PATH}/#token={token}",
        expires_at=context.now + lifetime,
        is_emailed=is_mail_configured(resources),
    )
    context.session.add(
        PasswordToken(
            org_id=context.org_id,
            worker_id=worker.id,
            token_hash=hash_password_token(token),
            expires_at=link.expires_at,
        )
    )
    if link.is_emailed:
        auth_user = await get_row(context.session, AuthUser, worker.auth_user_id)
        build_message = (
            build_password_reset_message if auth_user.password_hash else build_invitation_message
        )
        enqueue_message(context, build_message(context, worker, link), link.expires_at)
    return link


async def request_password_reset(resources: Resources, email: str) -> None:
    """Email a link if `email` has an active account. The caller cannot tell whether it has."""
    if not is_mail_configured(resources):
        return
    await RESET_REQUEST_LIMITER.record_attempt(resources, (email,))
    identity = await find_identity_by_email(resources, email)
    if identity is None:
        return
    async with open_account_context(resources, identity) as context:
        if context.worker.active:
            await issue_password_link(
                context, resources, context.worker, rules.PASSWORD_RESET_LIFETIME
            )


async def delete_password_tokens(context: ServiceContext, worker_id: UUID) -> None:
    await context.session.execute(delete(PasswordToken).where(PasswordToken.worker_id == worker_id))
