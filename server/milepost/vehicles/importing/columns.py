"""The columns of a vehicle file, and the headings that name them."""

import re
from typing import Literal, NamedTuple

from milepost.common.units import KM_PER_MILE, DistanceUnit, Units

ColumnName = Literal["name", "plate", "deviceId", "speedLimitKmh", "odometerKm", "fuelType"]

LABELS: dict[ColumnName, str] = {
    "name": "Name",
    "plate": "Plate",
    "deviceId": "Device ID",
    "speedLimitKmh": "Speed limit",
    "odometerKm": "Odometer",
    "fuelType": "Fuel type",
}
REQUIRED_COLUMNS: list[ColumnName] = ["name", "plate", "deviceId", "speedLimitKmh"]

# Each pattern matches a heading that is reduced to its lowercase letters and digits.
HEADING_PATTERNS: dict[ColumnName, str] = {
    "name": r"(vehicle)?name|vehicle",
    "plate": r"(licen[cs]e|number)?plate|registration",
    "deviceId": r"(tracker)?deviceid|trackerid|imei",
    "speedLimitKmh": r"speedlimit(?:(?P<metric>kmh|kph)|(?P<imperial>mph))?",
    "odometerKm": r"(starting)?odometer(?:(?P<metric>km)|(?P<imperial>mi|miles))?",
    "fuelType": r"fuel(type)?",
}


class Column(NamedTuple):
    """`unit` is the one that the heading states, if any."""

    name: ColumnName
    unit: DistanceUnit | None

    def get_km_per_unit(self, units: Units) -> float:
        return KM_PER_MILE if (self.unit or units.distance) == DistanceUnit.MILE else 1.0


def match_heading(heading: str) -> Column | None:
    key = re.sub(r"[\W_]", "", heading.lower())
    for name, pattern in HEADING_PATTERNS.items():
        if match := re.fullmatch(pattern, key):
            groups = match.groupdict()
            if groups.get("imperial"):
                return Column(name, DistanceUnit.MILE)
            return Column(name, DistanceUnit.KM if groups.get("metric") else None)
    return None


def build_template_headings(units: Units) -> list[str]:
    suffixes = {"speedLimitKmh": f" ({units.speed_label})", "odometerKm": f" ({units.distance})"}
    return [label + suffixes.get(name, "") for name, label in LABELS.items()]
