"""Validates the rows of a vehicle file by the rules of a single new vehicle."""

import math
from typing import Any, NamedTuple

from rest_framework.exceptions import ValidationError

from milepost.common.row_security import bypass_row_security
from milepost.common.units import Units
from milepost.vehicles.importing.cells import (
    CellError,
    parse_device_id,
    parse_fuel_type,
    parse_number,
)
from milepost.vehicles.importing.columns import ColumnName
from milepost.vehicles.importing.table import Table, TableRow
from milepost.vehicles.models import MAX_ODOMETER_KM, Vehicle
from milepost.vehicles.serializers import (
    MAX_SPEED_LIMIT_KMH,
    MIN_SPEED_LIMIT_KMH,
    VehicleSettingsSerializer,
)
from milepost.vehicles.services import DuplicateDeviceId

KM_RANGES: dict[ColumnName, tuple[float, float]] = {
    "speedLimitKmh": (MIN_SPEED_LIMIT_KMH, MAX_SPEED_LIMIT_KMH),
    "odometerKm": (0, MAX_ODOMETER_KM),
}
SURPLUS_CELLS_MESSAGE = (
    "This row has more cells than there are headings. Put quotation marks around any value "
    "that contains a comma."
)


class CheckedRow(NamedTuple):
    """`values` has the API's keys and units. `errors` is keyed by None for the whole row."""

    source: TableRow
    values: dict[ColumnName, Any]
    model_fields: dict[str, Any]
    errors: dict[ColumnName | None, str]


def parse_measurement(text: str, km_per_unit: float, km_range: tuple[float, float]) -> float:
    value_km = parse_number(text) * km_per_unit
    minimum_km, maximum_km = km_range
    # The serializer's own message would state the range in km.
    if not minimum_km <= value_km <= maximum_km:
        minimum, maximum = math.ceil(minimum_km / km_per_unit), int(maximum_km / km_per_unit)
        raise CellError(f"Enter a number from {minimum:,} to {maximum:,}.")
    return value_km


def parse_cell(name: ColumnName, text: str, table: Table, units: Units) -> str | float:
    if "\n" in text or "\r" in text:
        raise CellError("This cell holds a line break. Remove it, or close its quotation mark.")
    if name in KM_RANGES:
        return parse_measurement(text, table.columns[name].get_km_per_unit(units), KM_RANGES[name])
    if name == "deviceId":
        return parse_device_id(text)
    return parse_fuel_type(text) if name == "fuelType" else text


def check_row(
    source: TableRow, table: Table, units: Units, serializer: VehicleSettingsSerializer
) -> CheckedRow:
    row = CheckedRow(source, {}, {}, {})
    if source.has_surplus_cells:
        row.errors[None] = SURPLUS_CELLS_MESSAGE
        return row
    for name, text in source.cells.items():
        try:
            row.values[name] = parse_cell(name, text, table, units)
        except CellError as error:
            row.errors[name] = str(error)
    try:
        row.model_fields.update(serializer.run_validation(row.values))
    except ValidationError as error:
        field_errors: Any = error.detail
        for name, messages in field_errors.items():
            row.errors.setdefault(name, str(messages[0]))
    return row


def flag_duplicate_device_ids(rows: list[CheckedRow]) -> None:
    rows = [row for row in rows if "deviceId" in row.values and "deviceId" not in row.errors]
    # Device IDs are unique across fleets, which row-level security hides from each other.
    with bypass_row_security():
        registered = Vehicle.objects.filter(device_id__in=[row.values["deviceId"] for row in rows])
        registered_ids = set(registered.values_list("device_id", flat=True))
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        device_id = row.values["deviceId"]
        first_row_number = first_row_numbers.setdefault(device_id, row.source.number)
        if device_id in registered_ids:
            row.errors["deviceId"] = f"{DuplicateDeviceId.default_detail}."
        elif first_row_number != row.source.number:
            row.errors["deviceId"] = f"Row {first_row_number} has the same device ID."


def check_rows(table: Table, units: Units) -> list[CheckedRow]:
    # Building a serializer's fields costs ten times as much as validating a row.
    serializer = VehicleSettingsSerializer()
    rows = [check_row(source, table, units, serializer) for source in table.rows]
    flag_duplicate_device_ids(rows)
    return rows
