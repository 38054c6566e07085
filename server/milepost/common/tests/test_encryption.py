import pytest
from cryptography.exceptions import InvalidTag

from milepost.common.encryption import decrypt_bytes, encrypt_bytes


def test_value_round_trips():
    assert decrypt_bytes(encrypt_bytes(b"depot")) == b"depot"


def test_equal_values_have_different_ciphertexts():
    assert encrypt_bytes(b"depot") != encrypt_bytes(b"depot")


def test_modified_ciphertext_is_refused():
    stored = bytearray(encrypt_bytes(b"depot"))
    stored[-1] ^= 1

    with pytest.raises(InvalidTag):
        decrypt_bytes(bytes(stored))
