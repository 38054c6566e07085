"""The OsmAnd protocol's query and form parameters: Traccar Client 10, OsmAnd and GPSLogger."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta

from milepost.common.units import KM_PER_MILE
from milepost.ingest.adapters.values import (
    KMH_PER_KNOT,
    KMH_PER_METRE_PER_SECOND,
    read_boolean,
    read_heading,
    read_odometer_km,
    read_speed_kmh,
)
from milepost.ingest.validation import Heartbeat, Reading, TrackerFix

KMH_PER_SPEED_UNIT = {
    "kn": KMH_PER_KNOT,
    "mps": KMH_PER_METRE_PER_SECOND,
    "kmh": 1.0,
    "mph": KM_PER_MILE,
}
EPOCH = datetime.fromtimestamp(0, UTC)
# As seconds this is the year 5138, and as milliseconds 1973.
MIN_EPOCH_MILLISECONDS = 10**11


def parse_timestamp(text: str) -> datetime:
    try:
        epoch_time = float(text)
    except ValueError:
        return datetime.fromisoformat(text)
    if epoch_time >= MIN_EPOCH_MILLISECONDS:
        return EPOCH + timedelta(milliseconds=epoch_time)
    return EPOCH + timedelta(seconds=epoch_time)


def parse_coordinates(parameters: Mapping[str, str]) -> tuple[float, float] | None:
    if "location" in parameters:
        lat, lon = parameters["location"].split(",")
        return float(lat), float(lon)
    if "lat" in parameters or "lon" in parameters:
        return float(parameters["lat"]), float(parameters["lon"])
    return None


def convert_parameters(parameters: Mapping[str, str], now: datetime) -> Reading:
    """Convert `parameters`, from which the blank ones are already removed."""
    device_id = parameters.get("id") or parameters.get("deviceid", "")
    try:
        ts = parse_timestamp(parameters["timestamp"]) if "timestamp" in parameters else now
        coordinates = parse_coordinates(parameters)
        kmh_per_speed_unit = KMH_PER_SPEED_UNIT[parameters.get("speedUnit", "kn")]
    except (KeyError, OverflowError, ValueError):
        return Reading(device_id)
    ignition = read_boolean(parameters.get("ignition"))
    if coordinates is None or read_boolean(parameters.get("valid")) is False:
        return Reading(device_id, heartbeat=Heartbeat(ts, ignition))
    fix = TrackerFix(
        device_id=device_id,
        ts=ts,
        lat=coordinates[0],
        lon=coordinates[1],
        speed_kmh=read_speed_kmh(parameters.get("speed"), kmh_per_speed_unit),
        heading=read_heading(parameters.get("bearing") or parameters.get("heading")),
        ignition=ignition,
        odometer_km=read_odometer_km(parameters.get("odometer")),
    )
    return Reading(device_id, fix)
