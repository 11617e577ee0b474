"""Keeps the cyclic garbage collector from pausing requests."""

import gc

# With the default, the short-lived objects of each day list trigger several collections.
ALLOCATION_THRESHOLD = 20_000


def configure_garbage_collector() -> None:
    """Call after start-up: later collections skip the objects that exist by then."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
