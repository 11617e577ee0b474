import pytest

from homeround.core.encryption import Cipher, DecryptionError

KEY = bytes(range(32))
OTHER_KEY = bytes(range(32, 64))


def test_equal_plaintexts_have_different_ciphertexts():
    assert Cipher(KEY).encrypt(b"note") != Cipher(KEY).encrypt(b"note")


def test_format_version_1_stays_readable():
    ciphertext = bytes.fromhex(
        "01630dcd292bdab74de1406284510a0ccd7c97c7897cc6696e3028ddb839277117b5768262"
    )
    assert Cipher(KEY).decrypt(ciphertext) == b"note"


def test_previous_key_still_decrypts():
    assert Cipher(OTHER_KEY, [KEY]).decrypt(Cipher(KEY).encrypt(b"note")) == b"note"


def test_unknown_key_is_reported():
    with pytest.raises(DecryptionError, match="No configured key"):
        Cipher(OTHER_KEY).decrypt(Cipher(KEY).encrypt(b"note"))


def test_damaged_ciphertext_is_reported():
    with pytest.raises(DecryptionError, match="failed authentication"):
        Cipher(KEY).decrypt(Cipher(KEY).encrypt(b"note")[:-1])
