"""Base of the per-vehicle records that the app edits offline and may therefore send twice."""

from datetime import date, timedelta
from typing import ClassVar, Self, TypeVar

from django.db import IntegrityError, models, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from milepost.common.errors import Conflict
from milepost.common.models import BaseModel
from milepost.common.row_security import bypass_row_security
from milepost.fleets.calendar import get_fleet_today
from milepost.fleets.models import Fleet
from milepost.vehicles.models import Vehicle

RecordT = TypeVar("RecordT", bound="VehicleRecord")

EARLIEST_DATE = date(1970, 1, 1)
# The user may be in a time zone ahead of the fleet's.
FUTURE_DATE_TOLERANCE = timedelta(days=1)


class RecordIdInUse(Conflict):
    default_code = "id_in_use"
    default_detail = "This entry cannot be saved. Discard it and add it again."


class ActiveRecordManager(models.Manager[RecordT]):
    def get_queryset(self) -> models.QuerySet[RecordT]:
        return super().get_queryset().filter(deleted_at=None, vehicle__deleted_at=None)


class VehicleRecord(BaseModel):
    vehicle = models.ForeignKey(Vehicle, on_delete=models.CASCADE, related_name="+")
    # A deleted row stays, so that a late replay of its create request cannot restore it.
    deleted_at = models.DateTimeField(null=True)

    objects: ClassVar[ActiveRecordManager[Self]] = ActiveRecordManager()
    including_deleted: ClassVar[models.Manager[Self]] = models.Manager()

    class Meta:
        abstract = True


def lock_vehicle_records(vehicle: Vehicle) -> None:
    """Serialize the requests that write the vehicle's records, until the transaction ends."""
    # A row lock needs the update policy, which members lack.
    with bypass_row_security():
        Vehicle.including_deleted.select_for_update(no_key=True).only("id").get(id=vehicle.id)


def find_stored_record(record: RecordT) -> RecordT | None:
    """Return the row that an earlier request with the same ID created, even if it is deleted."""
    lock_vehicle_records(record.vehicle)
    return type(record).including_deleted.filter(id=record.id, vehicle=record.vehicle).first()


def insert_record(record: VehicleRecord) -> None:
    # Row-level security hides other fleets' rows, so only the primary key detects their IDs.
    try:
        with transaction.atomic():
            record.save(force_insert=True)
    except IntegrityError as error:
        raise RecordIdInUse from error


def mark_deleted(record: VehicleRecord) -> None:
    record.deleted_at = timezone.now()
    record.save(update_fields=["deleted_at"])


def validate_past_date(value: date, fleet: Fleet, field_name: str) -> None:
    if value > get_fleet_today(fleet) + FUTURE_DATE_TOLERANCE:
        raise ValidationError({field_name: "The date cannot be in the future."})
    if value < EARLIEST_DATE:
        raise ValidationError({field_name: f"Enter a date in {EARLIEST_DATE.year} or later."})
