from uuid import uuid4

import pytest


@pytest.fixture
def body(vehicle):
    return {
        "id": str(uuid4()),
        "vehicleId": str(vehicle.id),
        "date": "2026-03-10",
        "litres": 40,
        "cost": 61.99,
        "currency": "EUR",
        "odometerKm": 10_500,
    }
