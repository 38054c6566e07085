from dataclasses import dataclass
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
