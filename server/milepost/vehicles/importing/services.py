"""An upload stays in Django's file storage from its preview until its import or its expiry."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import NotFound

from milepost.common.encryption import decrypt_bytes, encrypt_bytes
from milepost.common.units import Units
from milepost.realtime.events import publish_resource_change
from milepost.vehicles.importing.responses import VehicleImportPreview, build_preview_row
from milepost.vehicles.importing.rows import check_rows
from milepost.vehicles.importing.table import read_table
from milepost.vehicles.models import Vehicle
from milepost.vehicles.services import DuplicateDeviceId

UPLOAD_DIRECTORY = "vehicle-imports"
UPLOAD_LIFETIME = timedelta(hours=1)


def get_upload_path(fleet_id: UUID, import_id: UUID) -> str:
    """The name includes the fleet, so that an owner can reach only their own fleet's uploads."""
    return f"{UPLOAD_DIRECTORY}/{fleet_id.hex}-{import_id.hex}"


def preview_import(fleet_id: UUID, content: bytes, units: Units) -> VehicleImportPreview:
    table = read_table(content)
    rows = check_rows(table, units)
    import_id = None
    if not any(row.errors for row in rows):
        import_id = uuid4()
        upload = ContentFile(encrypt_bytes(content))
        default_storage.save(get_upload_path(fleet_id, import_id), upload)
    return VehicleImportPreview(
        id=import_id,
        ignored_columns=table.ignored_headings,
        rows=[build_preview_row(row) for row in rows],
    )


def confirm_import(fleet_id: UUID, import_id: UUID, units: Units) -> int:
    """Create every vehicle of a previewed file, or none. Return how many."""
    path = get_upload_path(fleet_id, import_id)
    try:
        with default_storage.open(path) as upload:
            content = decrypt_bytes(upload.read())
    except FileNotFoundError:
        raise NotFound("This upload has expired. Choose the file again.") from None
    rows = check_rows(read_table(content), units)
    conflict = DuplicateDeviceId(
        "Nothing was imported: a tracker in this file was registered after the preview. "
        "Choose the file again to see which."
    )
    if any(row.errors for row in rows):
        raise conflict
    try:
        with transaction.atomic():
            Vehicle.objects.bulk_create(
                Vehicle(fleet_id=fleet_id, **row.model_fields) for row in rows
            )
    except IntegrityError as error:
        raise conflict from error
    transaction.on_commit(lambda: discard_import(fleet_id, import_id), robust=True)
    publish_resource_change(fleet_id, "vehicles")
    return len(rows)


def discard_import(fleet_id: UUID, import_id: UUID) -> None:
    default_storage.delete(get_upload_path(fleet_id, import_id))


def delete_expired_uploads() -> None:
    cutoff = timezone.now() - UPLOAD_LIFETIME
    # The directory appears with the first upload. The next run covers what a race leaves.
    with suppress(FileNotFoundError):
        for name in default_storage.listdir(UPLOAD_DIRECTORY)[1]:
            path = f"{UPLOAD_DIRECTORY}/{name}"
            if default_storage.get_modified_time(path) < cutoff:
                default_storage.delete(path)
