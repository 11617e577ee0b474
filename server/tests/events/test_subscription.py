from uuid import uuid4

from homeround.events.hub import MAX_PENDING_EVENT_COUNT, RESYNC_EVENT, Subscription
from homeround.events.schemas import Event


async def test_overflowing_backlog_is_replaced_by_a_resync():
    subscription = Subscription()

    for _ in range(MAX_PENDING_EVENT_COUNT + 1):
        subscription.put_event(Event(type="visit", id=uuid4()))

    assert await subscription.get_event() == RESYNC_EVENT
