from uuid import UUID

from milepost.common.structs import CamelStruct
from milepost.vehicles.importing.columns import ColumnName
from milepost.vehicles.importing.rows import CheckedRow
from milepost.vehicles.responses import FuelTypeName

# Longer than any valid cell, and short enough to show.
MAX_ECHOED_LENGTH = 80


class VehicleImportError(CamelStruct):
    """`column` is null for a fault of the whole row."""

    column: ColumnName | None
    message: str


class VehicleImportRow(CamelStruct):
    row_number: int
    name: str
    plate: str
    device_id: str
    speed_limit_kmh: float | None
    odometer_km: float | None
    fuel_type: FuelTypeName | None
    errors: list[VehicleImportError]


class VehicleImportPreview(CamelStruct):
    """`id` is null if any row has an error. Such a file is not kept."""

    id: UUID | None
    ignored_columns: list[str]
    rows: list[VehicleImportRow]


class VehicleImportResult(CamelStruct):
    imported_count: int


def build_preview_row(row: CheckedRow) -> VehicleImportRow:
    cells = row.source.cells
    return VehicleImportRow(
        row_number=row.source.number,
        name=cells.get("name", "")[:MAX_ECHOED_LENGTH],
        plate=cells.get("plate", "")[:MAX_ECHOED_LENGTH],
        device_id=cells.get("deviceId", "")[:MAX_ECHOED_LENGTH],
        speed_limit_kmh=row.values.get("speedLimitKmh"),
        odometer_km=row.values.get("odometerKm"),
        fuel_type=row.values.get("fuelType"),
        errors=[
            VehicleImportError(column=column, message=message)
            for column, message in row.errors.items()
        ],
    )
