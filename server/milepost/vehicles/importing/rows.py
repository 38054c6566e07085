"""Validates the rows of a vehicle file by the rules of a single new vehicle."""

import math
from typing import Any, NamedTuple

from rest_framework.exceptions import ValidationError

from milepost.common.row_security import bypass_row_security
from milepost.common.units import Units
from milepost.vehicles.importing.cells import (
    CellError,
    find_decimal_mark,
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
EMPTY_CELL_MESSAGE = "This cell is empty."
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


class RowChecker:
    def __init__(self, table: Table, units: Units) -> None:
        self.columns = table.columns
        self.units = units
        self.decimal_mark = find_decimal_mark(
            row.cells[name] for row in table.rows for name in KM_RANGES if name in row.cells
        )
        # Building a serializer's fields costs more than validating a row, so it is reused.
        self.serializer = VehicleSettingsSerializer()

    def parse_measurement(self, name: ColumnName, text: str) -> float:
        km_per_unit = self.columns[name].get_km_per_unit(self.units)
        value_km = parse_number(text, self.decimal_mark) * km_per_unit
        minimum_km, maximum_km = KM_RANGES[name]
        # The serializer's own message would state the range in km.
        if not minimum_km <= value_km <= maximum_km:
            minimum, maximum = math.ceil(minimum_km / km_per_unit), int(maximum_km / km_per_unit)
            raise CellError(f"Enter a number from {minimum:,} to {maximum:,}.")
        return value_km

    def parse_cell(self, name: ColumnName, text: str) -> str | float:
        if "\n" in text or "\r" in text:
            raise CellError("This cell holds a line break. Remove it, or close its quotation mark.")
        if name in KM_RANGES:
            return self.parse_measurement(name, text)
        if name == "deviceId":
            return parse_device_id(text)
        return parse_fuel_type(text) if name == "fuelType" else text

    def check_row(self, source: TableRow) -> CheckedRow:
        row = CheckedRow(source, values={}, model_fields={}, errors={})
        if source.has_surplus_cells:
            row.errors[None] = SURPLUS_CELLS_MESSAGE
            return row
        for name, text in source.cells.items():
            try:
                row.values[name] = self.parse_cell(name, text)
            except CellError as error:
                row.errors[name] = str(error)
        try:
            row.model_fields.update(self.serializer.run_validation(row.values))
        except ValidationError as error:
            field_errors: Any = error.detail
            for name, messages in field_errors.items():
                message = EMPTY_CELL_MESSAGE if messages[0].code == "required" else messages[0]
                row.errors.setdefault(name, str(message))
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
    checker = RowChecker(table, units)
    rows = [checker.check_row(source) for source in table.rows]
    flag_duplicate_device_ids(rows)
    return rows
