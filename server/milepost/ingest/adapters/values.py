"""Reads the optional values of third-party formats.

Their senders write an unknown value as -1, NaN, an empty string or an unfilled placeholder. Each
of these reads as None, so that the position is kept.
"""

import msgspec

from milepost.ingest.validation import MAX_HEADING, MAX_REPORTED_SPEED_KMH
from milepost.vehicles.models import MAX_ODOMETER_KM

KMH_PER_KNOT = 1.852
KMH_PER_METRE_PER_SECOND = 3.6
KM_PER_METRE = 0.001
# Removes the binary rounding error of a unit conversion, and keeps metres.
DECIMAL_PLACES = 3


def read_measurement(value: object, factor: float, maximum: float) -> float | None:
    if not isinstance(value, str | int | float):
        return None
    try:
        measurement = float(value) * factor
    except (ValueError, OverflowError):
        return None
    return round(measurement, DECIMAL_PLACES) if 0 <= measurement <= maximum else None


def read_speed_kmh(value: object, kmh_per_unit: float) -> float | None:
    return read_measurement(value, kmh_per_unit, MAX_REPORTED_SPEED_KMH)


def read_heading(degrees: object) -> float | None:
    return read_measurement(degrees, 1, MAX_HEADING)


def read_odometer_km(metres: object) -> float | None:
    return read_measurement(metres, KM_PER_METRE, MAX_ODOMETER_KM)


def read_boolean(value: object) -> bool | None:
    """Read true, false, 1 or 0, also as text in any case."""
    if value is None:
        return None
    try:
        return msgspec.convert(value, bool, strict=False)
    except msgspec.ValidationError:
        return None
