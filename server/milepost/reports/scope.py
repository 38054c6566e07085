from dataclasses import dataclass
from functools import cached_property
from uuid import UUID

from django.db.models import QuerySet

from milepost.fleets.models import Fleet
from milepost.reports.periods import Period
from milepost.vehicles.models import Vehicle


@dataclass(frozen=True)
class ReportScope:
    """What a report covers. Empty `vehicle_ids` means the whole fleet."""

    fleet: Fleet
    vehicle_ids: list[UUID]
    period: Period

    @property
    def vehicles(self) -> QuerySet[Vehicle]:
        vehicles = Vehicle.objects.filter(fleet=self.fleet).order_by("name", "id")
        return vehicles.filter(id__in=self.vehicle_ids) if self.vehicle_ids else vehicles

    @cached_property
    def resolved_vehicle_ids(self) -> list[UUID]:
        """The IDs of `vehicles`, read once per report."""
        return list(self.vehicles.values_list("id", flat=True))
