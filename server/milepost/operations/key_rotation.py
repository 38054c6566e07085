"""Re-encrypts stored values with the first key of ENCRYPTION_KEYS, while the server runs."""

from typing import Any

from django.db import models, transaction
from django.db.models import F, Func, Q, QuerySet, Value
from django.db.models.lookups import Exact

from milepost.common.encryption import get_ciphers
from milepost.common.fields import EncryptedField

BATCH_SIZE = 1_000


def list_encrypted_field_names(model: type[models.Model]) -> list[str]:
    return [field.name for field in model._meta.fields if isinstance(field, EncryptedField)]


def list_stale_rows(model: type[models.Model]) -> QuerySet[Any]:
    active_key_id = next(iter(get_ciphers()))
    is_stale = Q()
    for name in list_encrypted_field_names(model):
        key_id = Func(F(name), Value(0), function="get_byte", output_field=models.IntegerField())
        is_stale |= ~Q(Exact(key_id, active_key_id))
    return model._base_manager.filter(is_stale).order_by("pk")


@transaction.atomic
def reencrypt_batch(stale_rows: QuerySet[Any]) -> list[models.Model]:
    # Waiting for a locked row could deadlock with its writer. The next pass finds that row.
    rows = list(stale_rows.select_for_update(skip_locked=True)[:BATCH_SIZE])
    model = stale_rows.model
    model._base_manager.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=[field.name for field in model._meta.pk_fields],
        update_fields=list_encrypted_field_names(model),
    )
    return rows


def reencrypt_model(model: type[models.Model]) -> int:
    """Return the number of rows that were re-encrypted. An interrupted run can be repeated."""
    stale_rows = list_stale_rows(model)
    row_count = 0
    while stale_rows.exists():
        remaining_rows = stale_rows
        while rows := reencrypt_batch(remaining_rows):
            row_count += len(rows)
            remaining_rows = stale_rows.filter(pk__gt=rows[-1].pk)
    return row_count
