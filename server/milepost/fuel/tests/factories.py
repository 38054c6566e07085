from datetime import date, timedelta

import factory
from factory.django import DjangoModelFactory

from milepost.fuel.models import FuelEntry


class FuelEntryFactory(DjangoModelFactory):
    class Meta:
        model = FuelEntry

    date = date(2026, 3, 2)
    litres = 40
    cost = 60
    currency = "EUR"
    odometer_km = factory.Sequence(lambda index: index * 500)


def create_log(vehicle, *entries, start=date(2026, 3, 2)):
    """Create one entry a day from `start`, each from a dictionary of fields."""
    return [
        FuelEntryFactory(vehicle=vehicle, date=start + timedelta(days=index), **fields)
        for index, fields in enumerate(entries)
    ]
