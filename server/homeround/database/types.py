"""Column types that are encrypted before they reach PostgreSQL."""

from typing import Any
from weakref import WeakKeyDictionary

from pydantic_core import from_json, to_json
from sqlalchemy import Dialect, Engine, LargeBinary, TypeDecorator

from homeround.core.encryption import Cipher

# A column type receives only the dialect, of which each engine has its own instance.
_cipher_by_dialect: WeakKeyDictionary[Dialect, Cipher] = WeakKeyDictionary()


def register_cipher(engine: Engine, cipher: Cipher) -> None:
    _cipher_by_dialect[engine.dialect] = cipher


def get_cipher(dialect: Dialect) -> Cipher:
    return _cipher_by_dialect[dialect]


class Encrypted(TypeDecorator[Any]):
    """A JSON-serialisable value, such as a string or a dict, stored as ciphertext."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        return None if value is None else get_cipher(dialect).encrypt(to_json(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        return None if value is None else from_json(get_cipher(dialect).decrypt(value))
