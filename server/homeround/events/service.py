"""Publishes live events. PostgreSQL delivers them when, and only if, the transaction commits."""

from collections.abc import Iterable
from typing import Literal
from uuid import UUID

from sqlalchemy import text

from homeround.core.context import ServiceContext
from homeround.events.schemas import NOTIFY_CHANNEL, EventEnvelope, EventType

# Keeps a payload under PostgreSQL's limit of 8,000 bytes.
MAX_RECIPIENTS_PER_NOTIFICATION = 150
NOTIFY_ALL = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


async def publish_event(
    context: ServiceContext,
    event_type: EventType | Literal["session"],
    entity_id: UUID,
    worker_ids: Iterable[UUID | None] = (),
) -> None:
    """Tell the office, and the workers in `worker_ids`, that an entity has changed."""
    recipient_ids = list({worker_id for worker_id in worker_ids if worker_id is not None})
    envelopes = [
        EventEnvelope(
            org_id=context.org_id,
            worker_ids=recipient_ids[start : start + MAX_RECIPIENTS_PER_NOTIFICATION],
            type=event_type,
            id=entity_id,
        )
        for start in range(0, max(len(recipient_ids), 1), MAX_RECIPIENTS_PER_NOTIFICATION)
    ]
    await publish_envelopes(context, envelopes)


async def publish_envelopes(context: ServiceContext, envelopes: Iterable[EventEnvelope]) -> None:
    payloads = [envelope.model_dump_json() for envelope in envelopes]
    if payloads:
        await context.session.execute(NOTIFY_ALL, {"channel": NOTIFY_CHANNEL, "payloads": payloads})
