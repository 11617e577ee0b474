"""Identifies the source of a request for rate limiting."""

from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# An IPv6 client can use any address in its subnet.
IPV6_PREFIX_LENGTH = 64


def normalise_address(host: str) -> str:
    """Return the subnet of an IPv6 `host`, and any other `host` unchanged."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


async def get_client_address(request: Request) -> str:
    # Uvicorn sets `client` from X-Forwarded-For only if the peer is in FORWARDED_ALLOW_IPS.
    return normalise_address(request.client.host) if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
