"""What evaluation stores of a vehicle between batches."""

from datetime import UTC, datetime

import msgspec
from msgspec import field

from milepost.rules.engine import RuleState
from milepost.rules.future_fixes import FutureFixState
from milepost.rules.odometer import Odometer
from milepost.vehicles.schedule import Schedule

EPOCH = datetime.fromtimestamp(0, UTC)


class KnownSettings(msgspec.Struct, array_like=True):
    """The vehicle's settings at its latest evaluation, and the first arrival that each covered."""

    device_id: str
    speed_limit_kmh: float
    schedule: Schedule | None
    speed_limit_since: datetime = EPOCH
    schedule_since: datetime = EPOCH


class Replay(msgspec.Struct, array_like=True):
    """The work that late fixes caused. It can take several batches."""

    # The starts of the checkpoint intervals to evaluate again, in order.
    interval_starts: list[datetime]
    # A fix that arrived from this time on is late, so it can trigger an alert.
    late_since: datetime
    # The earliest start of a record that the replay may have changed.
    changed_since: datetime | None = None


class Progress(msgspec.Struct, array_like=True):
    settings: KnownSettings
    # The state after the newest fix. A replay rewinds only this field.
    rules: RuleState = field(default_factory=RuleState)
    odometer: Odometer = field(default_factory=Odometer)
    future_fixes: FutureFixState = field(default_factory=FutureFixState)
    # The largest `ts` so far, including ignored fixes. A later fix cannot be a duplicate.
    max_ts: datetime = EPOCH
    replay: Replay | None = None
