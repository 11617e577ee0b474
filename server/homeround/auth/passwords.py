"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# One hash allocates 64 MiB, so the thread count bounds the memory that concurrent sign-ins use.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")
_hasher = PasswordHasher()


def compute_password_hash(password: str) -> str:
    """Hash on the calling thread. Request handlers use `hash_password`."""
    return _hasher.hash(_normalise_password(password))


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, compute_password_hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing hash costs the same, so timing reveals no account."""
    if password_hash is None:
        await hash_password(password)
        return False
    loop = asyncio.get_running_loop()
    try:
        return await loop.run_in_executor(
            _executor, _hasher.verify, password_hash, _normalise_password(password)
        )
    except VerifyMismatchError:
        return False


def _normalise_password(password: str) -> str:
    # Keyboards encode an accented letter as either one or two code points.
    return unicodedata.normalize("NFKC", password)
