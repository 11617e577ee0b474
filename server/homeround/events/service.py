"""Publishes live events. PostgreSQL delivers them when, and only if, the transaction commits."""

from collections.abc import Iterable, Mapping
from typing import Literal
from uuid import UUID

from sqlalchemy import text

from homeround.core.context import ServiceContext
from homeround.database.bulk import split_into_batches
from homeround.events.schemas import NOTIFY_CHANNEL, EventEnvelope, EventType

# Keeps a payload under PostgreSQL's limit of 8,000 bytes.
MAX_RECIPIENTS_PER_NOTIFICATION = 150
NOTIFY_ALL = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")


async def publish_event(
    context: ServiceContext,
    event_type: EventType | Literal["session"],
    entity_id: UUID,
    worker_ids: Iterable[UUID | None] = (),
    *,
    service_user_id: UUID | None = None,
) -> None:
    """Tell the office, and the workers in `worker_ids`, that an entity has changed."""
    await publish_events(
        context, event_type, {entity_id: worker_ids}, service_user_id=service_user_id
    )


async def publish_events(
    context: ServiceContext,
    event_type: EventType | Literal["session"],
    worker_ids_by_entity_id: Mapping[UUID, Iterable[UUID | None]],
    *,
    service_user_id: UUID | None = None,
) -> None:
    envelopes = (
        EventEnvelope(
            org_id=context.org_id,
            worker_ids=batch,
            type=event_type,
            id=entity_id,
            service_user_id=service_user_id,
        )
        for entity_id, worker_ids in worker_ids_by_entity_id.items()
        for batch in _split_recipients(worker_ids)
    )
    await publish_envelopes(context, envelopes)


async def publish_envelopes(context: ServiceContext, envelopes: Iterable[EventEnvelope]) -> None:
    for payloads in split_into_batches(envelope.model_dump_json() for envelope in envelopes):
        await context.session.execute(NOTIFY_ALL, {"channel": NOTIFY_CHANNEL, "payloads": payloads})


def _split_recipients(worker_ids: Iterable[UUID | None]) -> list[list[UUID]]:
    """Return at least one batch, since the office receives an event that has no recipients."""
    recipient_ids = {worker_id for worker_id in worker_ids if worker_id is not None}
    return list(split_into_batches(recipient_ids, MAX_RECIPIENTS_PER_NOTIFICATION)) or [[]]
