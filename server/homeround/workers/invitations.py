"""Invites workers whose accounts were created without a password link, as imported ones are."""

from collections.abc import Sequence
from uuid import UUID

from homeround.auth.models import AuthUser
from homeround.core.context import RequestContext
from homeround.core.dependencies import Resources
from homeround.events.service import publish_events
from homeround.workers.models import Worker
from homeround.workers.schemas import WorkerInvitation
from homeround.workers.service import list_accounts, replace_password_link


async def invite_workers(
    context: RequestContext, resources: Resources, worker_ids: Sequence[UUID], base_url: str
) -> list[WorkerInvitation]:
    """Skip each worker who is disabled or already has a password."""
    accounts = await list_accounts(
        context,
        Worker.id.in_(worker_ids),
        Worker.active.is_(True),
        AuthUser.password_hash.is_(None),
    )
    invitations = []
    for account in accounts:
        link = await replace_password_link(context, resources, account.id, base_url)
        account.has_password_link = True
        invitations.append(WorkerInvitation(**dict(account), **dict(link)))
    await publish_events(context, "worker", {account.id: () for account in accounts})
    return invitations
