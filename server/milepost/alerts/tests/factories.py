from uuid import uuid4

import factory
from django.test import TestCase
from django.utils import timezone
from factory.django import DjangoModelFactory

from milepost.alerts.drafts import AlertDetails, AlertDraft, AlertType
from milepost.alerts.models import Alert
from milepost.alerts.services import create_alerts
from milepost.common.geometry import Point
from milepost.testing.factories import VehicleFactory


class AlertFactory(DjangoModelFactory):
    class Meta:
        model = Alert

    vehicle = factory.SubFactory(VehicleFactory)
    fleet = factory.SelfAttribute("vehicle.fleet")
    type = AlertType.OVERSPEED
    ts = factory.LazyFunction(timezone.now)
    position = Point(52.0, 13.0)
    value = 95.0
    details = AlertDetails(speed_limit_kmh=80)


def build_draft(vehicle, **fields):
    defaults = {
        "id": uuid4(),
        "type": AlertType.OVERSPEED,
        "ts": timezone.now(),
        "position": Point(52.0, 13.0),
        "value": 95.0,
        "details": AlertDetails(speed_limit_kmh=80),
    }
    return AlertDraft(fleet_id=vehicle.fleet_id, vehicle_id=vehicle.id, **(defaults | fields))


def commit_alerts(*drafts):
    """Create the alerts and run what follows the commit."""
    with TestCase.captureOnCommitCallbacks(execute=True):
        create_alerts(drafts)
