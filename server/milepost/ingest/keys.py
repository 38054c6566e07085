import hashlib
import secrets
from uuid import UUID

from milepost.ingest.models import IngestKey

KEY_BYTE_COUNT = 20


def hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()


def generate_key_fields() -> dict[str, str]:
    key = secrets.token_hex(KEY_BYTE_COUNT)
    return {"key": key, "key_hash": hash_key(key)}


def get_or_create_key(fleet_id: UUID, vehicle_id: UUID | None = None) -> str:
    ingest_key, _ = IngestKey.objects.get_or_create(
        fleet_id=fleet_id, vehicle_id=vehicle_id, defaults=generate_key_fields()
    )
    return ingest_key.key


def rotate_key(fleet_id: UUID, vehicle_id: UUID | None = None) -> str:
    ingest_key, _ = IngestKey.objects.update_or_create(
        fleet_id=fleet_id, vehicle_id=vehicle_id, defaults=generate_key_fields()
    )
    return ingest_key.key
