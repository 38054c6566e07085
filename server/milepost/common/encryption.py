"""AES-256-GCM-SIV for stored values: one key ID byte, a 12-byte nonce, then the ciphertext."""

import os
from base64 import b64decode
from functools import cache

from cryptography.hazmat.primitives.ciphers.aead import AESGCMSIV
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

NONCE_LENGTH = 12
KEY_LENGTH = 32
MAX_KEY_ID = 255


@cache
def get_ciphers() -> dict[int, AESGCMSIV]:
    """Return the ciphers by key ID. The first one encrypts new values."""
    error = ImproperlyConfigured(
        f"ENCRYPTION_KEYS must be comma-separated '<ID>:<key>' entries, with a unique ID from 1 "
        f"to {MAX_KEY_ID} and a key of {KEY_LENGTH} bytes in base64."
    )
    ciphers = {}
    for entry in settings.ENCRYPTION_KEYS:
        try:
            id_text, key_text = entry.split(":")
            key_id, key = int(id_text), b64decode(key_text, validate=True)
        except ValueError:
            raise error from None
        if len(key) != KEY_LENGTH or not 1 <= key_id <= MAX_KEY_ID or key_id in ciphers:
            raise error
        ciphers[key_id] = AESGCMSIV(key)
    if not ciphers:
        raise error
    return ciphers


def encrypt_bytes(plaintext: bytes) -> bytes:
    key_id, cipher = next(iter(get_ciphers().items()))
    nonce = os.urandom(NONCE_LENGTH)
    return bytes([key_id]) + nonce + cipher.encrypt(nonce, plaintext, None)


def decrypt_bytes(stored: bytes) -> bytes:
    key_id, nonce, ciphertext = stored[0], stored[1 : 1 + NONCE_LENGTH], stored[1 + NONCE_LENGTH :]
    cipher = get_ciphers().get(key_id)
    if cipher is None:
        raise ImproperlyConfigured(f"ENCRYPTION_KEYS lacks key ID {key_id}, which a value uses.")
    return cipher.decrypt(nonce, ciphertext, None)
