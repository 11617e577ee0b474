"""AES-256-GCM encryption for database columns and media files.

A ciphertext is: format version (1 byte), key id (4), nonce (12), encrypted data and tag.
"""

import hashlib
import os
from collections.abc import Sequence

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

KEY_SIZE_BYTES = 32
FORMAT_VERSION = b"\x01"
KEY_ID_SIZE_BYTES = 4
HEADER_SIZE_BYTES = len(FORMAT_VERSION) + KEY_ID_SIZE_BYTES
NONCE_SIZE_BYTES = 12


class DecryptionError(Exception):
    """The ciphertext is damaged, or its key is not configured."""


def _build_header(key: bytes) -> bytes:
    return FORMAT_VERSION + hashlib.sha256(key).digest()[:KEY_ID_SIZE_BYTES]


class Cipher:
    """Encrypts with `key`, and decrypts with it or with any of `previous_keys`."""

    def __init__(self, key: bytes, previous_keys: Sequence[bytes] = ()) -> None:
        self.header = _build_header(key)
        self._aes_by_header = {
            _build_header(known_key): AESGCM(known_key) for known_key in (key, *previous_keys)
        }

    def encrypt(self, plaintext: bytes) -> bytes:
        nonce = os.urandom(NONCE_SIZE_BYTES)
        aes = self._aes_by_header[self.header]
        return self.header + nonce + aes.encrypt(nonce, plaintext, self.header)

    def decrypt(self, ciphertext: bytes) -> bytes:
        header, body = ciphertext[:HEADER_SIZE_BYTES], ciphertext[HEADER_SIZE_BYTES:]
        aes = self._aes_by_header.get(header)
        if aes is None:
            raise DecryptionError(f"No configured key matches ciphertext header {header.hex()}")
        try:
            return aes.decrypt(body[:NONCE_SIZE_BYTES], body[NONCE_SIZE_BYTES:], header)
        except (InvalidTag, ValueError) as error:
            raise DecryptionError("The ciphertext failed authentication") from error
