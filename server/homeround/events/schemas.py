from typing import Literal
from uuid import UUID

from pydantic import BaseModel

NOTIFY_CHANNEL = "homeround_events"

EventType = Literal[
    "alert", "visit", "service_user", "follow_up", "worker", "organisation", "verification"
]


class EventEnvelope(BaseModel):
    """A NOTIFY payload. It bypasses row-level policies, so it holds only ids.

    `session` never reaches a client: it makes the sockets of `worker_ids` authenticate again.
    """

    org_id: UUID
    worker_ids: list[UUID]
    type: EventType | Literal["session"]
    id: UUID
    service_user_id: UUID | None = None


class Event(BaseModel):
    """`resync` has no id: it tells a client to refetch everything.

    `service_user_id`, if set, lets a client ignore the events of other service users.
    """

    type: EventType | Literal["session", "resync"]
    id: UUID | None = None
    service_user_id: UUID | None = None


class SocketAuthentication(BaseModel):
    access_token: str
