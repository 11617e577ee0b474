"""Delivers PostgreSQL notifications to the sockets that this process holds."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from pydantic import ValidationError

from homeround.events.schemas import NOTIFY_CHANNEL, Event, EventEnvelope

logger = logging.getLogger(__name__)

LISTENER_APPLICATION_NAME = "homeround-events"
MAX_PENDING_EVENT_COUNT = 256
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15
CONNECTION_TIMEOUT_SECONDS = 10
RESYNC_EVENT = Event(type="resync")


class Subscription:
    """The events that one socket has yet to send."""

    def __init__(self) -> None:
        self._events: asyncio.Queue[Event] = asyncio.Queue(MAX_PENDING_EVENT_COUNT)

    def put_event(self, event: Event) -> None:
        if self._events.full():
            # One refetch replaces the backlog, which bounds the memory of a slow client.
            while not self._events.empty():
                self._events.get_nowait()
            event = RESYNC_EVENT
        self._events.put_nowait(event)

    async def get_event(self) -> Event:
        return await self._events.get()


Topic = tuple[str, UUID]


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[Topic, set[Subscription]] = defaultdict(set)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        """Keep a LISTEN connection open for the duration of the context."""
        listener = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            listener.cancel()
            with suppress(asyncio.CancelledError):
                await listener

    @contextmanager
    def open_subscription(
        self, *, org_id: UUID, worker_id: UUID, include_admin_events: bool
    ) -> Iterator[Subscription]:
        subscription = Subscription()
        topics = [("organisation", org_id), ("worker", worker_id)]
        if include_admin_events:
            topics.append(("admin", org_id))
        for topic in topics:
            self._subscriptions[topic].add(subscription)
        subscription.put_event(RESYNC_EVENT)
        try:
            yield subscription
        finally:
            for topic in topics:
                self._subscriptions[topic].remove(subscription)
                if not self._subscriptions[topic]:
                    del self._subscriptions[topic]

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed, reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            application_name=LISTENER_APPLICATION_NAME,
            connect_timeout=CONNECTION_TIMEOUT_SECONDS,
            tcp_user_timeout=CONNECTION_TIMEOUT_SECONDS * 1000,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            # PostgreSQL discards notifications that were sent while nothing was listening.
            self._broadcast_event(RESYNC_EVENT, list(self._subscriptions))
            while True:
                async for notification in connection.notifies(
                    timeout=HEALTH_CHECK_INTERVAL_SECONDS
                ):
                    self._dispatch_payload(notification.payload)
                # A half-open TCP connection fails only when it is written to.
                await connection.execute("SELECT 1")

    def _dispatch_payload(self, payload: str) -> None:
        try:
            envelope = EventEnvelope.model_validate_json(payload)
        except ValidationError:
            logger.exception("Ignoring an invalid payload on channel %s", NOTIFY_CHANNEL)
            return
        event = Event(type=envelope.type, id=envelope.id, service_user_id=envelope.service_user_id)
        self._broadcast_event(event, _list_topics(envelope))

    def _broadcast_event(self, event: Event, topics: list[Topic]) -> None:
        recipients = {item for topic in topics for item in self._subscriptions.get(topic, ())}
        for subscription in recipients:
            subscription.put_event(event)


def _list_topics(envelope: EventEnvelope) -> list[Topic]:
    if envelope.type == "organisation":
        return [("organisation", envelope.org_id)]
    topics = [("worker", worker_id) for worker_id in envelope.worker_ids]
    if envelope.type in ("alert", "session"):
        return topics
    return [*topics, ("admin", envelope.org_id)]
