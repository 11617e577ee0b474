"""What a service needs to know about the transaction that it runs in."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from homeround.organisations.models import Organisation
from homeround.workers.models import Worker


@dataclass(frozen=True)
class ServiceContext:
    """One transaction within one organisation. Jobs use this class: they have no actor."""

    session: AsyncSession
    now: datetime
    organisation: Organisation

    @property
    def org_id(self) -> UUID:
        return self.organisation.id

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.organisation.timezone)

    @property
    def actor_id(self) -> UUID | None:
        return None


@dataclass(frozen=True)
class RequestContext(ServiceContext):
    """The transaction of a request by a signed-in worker."""

    actor: Worker
    auth_session_id: UUID

    @property
    def actor_id(self) -> UUID:
        return self.actor.id
