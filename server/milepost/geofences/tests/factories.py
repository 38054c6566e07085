import factory
from factory.django import DjangoModelFactory

from milepost.common.geometry import Point
from milepost.geofences.models import Geofence
from milepost.geofences.services import create_geofence
from milepost.geofences.shapes import Circle
from milepost.testing.factories import FleetFactory


class GeofenceFactory(DjangoModelFactory):
    """Pass `vehicle_ids` to choose vehicles, and `created_at` to set the applies-since time."""

    class Meta:
        model = Geofence

    fleet = factory.SubFactory(FleetFactory)
    name = factory.Sequence(lambda index: f"Yard {index}")
    shape = Circle(Point(52.0, 13.0), radius_m=200)
    vehicle_ids = ()
    applies_to_all_vehicles = factory.LazyAttribute(lambda geofence: not geofence.vehicle_ids)

    @classmethod
    def _create(cls, model_class, **fields):
        return create_geofence(**fields)
