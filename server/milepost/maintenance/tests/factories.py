from datetime import date

import factory
from factory.django import DjangoModelFactory

from milepost.maintenance.models import MaintenancePlan, ServiceRecord


class MaintenancePlanFactory(DjangoModelFactory):
    class Meta:
        model = MaintenancePlan

    title = "Oil change"
    every_km = 10_000
    last_done_km = 0
    last_done_at = date(2026, 1, 1)


class ServiceRecordFactory(DjangoModelFactory):
    class Meta:
        model = ServiceRecord

    vehicle = factory.SelfAttribute("plan.vehicle")
    title = factory.SelfAttribute("plan.title")
    date = date(2026, 3, 2)
    odometer_km = 5_000
    previous_done_km = factory.SelfAttribute("plan.last_done_km")
    previous_done_at = factory.SelfAttribute("plan.last_done_at")
