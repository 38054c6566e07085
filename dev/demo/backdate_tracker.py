"""Makes a vehicle's history look as if it had been received when it was recorded.

A vehicle goes offline 15 minutes of uptime after the server last heard from it, and the
API cannot date an upload in the past. `manage.py shell` runs this with VEHICLE_ID and
RECEIVED_AT set.
"""

import os
from datetime import datetime

from django.utils import timezone

from milepost.tracking.models import LiveState, UptimePeriod
from milepost.tracking.tasks import evaluate_offline_vehicles

received_at = datetime.fromisoformat(os.environ["RECEIVED_AT"])
LiveState.objects.filter(vehicle_id=os.environ["VEHICLE_ID"]).update(last_received_at=received_at)
UptimePeriod.objects.create(started_at=received_at, ended_at=timezone.now())
evaluate_offline_vehicles()
