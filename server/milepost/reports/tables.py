"""Each report as a table in the reader's units: a header, a row per vehicle, and the totals."""

from milepost.common.csv_files import Cell, Table
from milepost.common.units import (
    KM_PER_MILE,
    LITRES_PER_VOLUME_UNIT,
    ConsumptionUnit,
    Units,
    VolumeUnit,
)
from milepost.reports.responses import (
    ActivityReport,
    ActivityTotals,
    FuelReport,
    FuelTotals,
    MaintenanceReport,
    MaintenanceTotals,
    NextPlan,
)

SECONDS_PER_HOUR = 60 * 60
MILES_PER_100_KM = 100 / KM_PER_MILE
VEHICLE_HEADER: list[Cell] = ["Vehicle", "Plate"]
TOTAL_LABEL: list[Cell] = ["Total", None]
STATUS_LABELS = {"ok": "OK", "due_soon": "Due soon", "overdue": "Overdue"}
VOLUME_LABELS = {
    VolumeUnit.LITRE: "L",
    VolumeUnit.US_GALLON: "US gal",
    VolumeUnit.IMPERIAL_GALLON: "imp gal",
}


def convert_distance(distance_km: float, units: Units) -> float:
    return round(distance_km / units.km_per_distance_unit, 1)


def get_mpg_gallon(units: Units) -> VolumeUnit:
    """Someone who buys litres and reads mpg follows the British custom."""
    return VolumeUnit.IMPERIAL_GALLON if units.volume == VolumeUnit.LITRE else units.volume


def convert_fuel_consumption(litres_per_100_km: float | None, units: Units) -> float | None:
    if litres_per_100_km is None:
        return None
    mpg = MILES_PER_100_KM * LITRES_PER_VOLUME_UNIT[get_mpg_gallon(units)] / litres_per_100_km
    return round(mpg if units.consumption == ConsumptionUnit.MPG else litres_per_100_km, 1)


def convert_rate(per_km: float | None, units: Units, digit_count: int) -> float | None:
    return None if per_km is None else round(per_km * units.km_per_distance_unit, digit_count)


def build_activity_table(report: ActivityReport, units: Units) -> Table:
    def list_cells(totals: ActivityTotals) -> list[Cell]:
        return [
            convert_distance(totals.distance_km, units),
            totals.trip_count,
            round(totals.driving_seconds / SECONDS_PER_HOUR, 2),
            round(totals.idle_seconds / SECONDS_PER_HOUR, 2),
            totals.stop_count,
            round(totals.max_speed_kmh / units.km_per_distance_unit),
            totals.alert_count,
        ]

    header = [
        f"Distance ({units.distance})",
        "Trips",
        "Driving time (h)",
        "Idle time (h)",
        "Stops",
        f"Top speed ({units.speed_label})",
        "Alerts",
    ]
    return [
        [*VEHICLE_HEADER, *header],
        *([row.vehicle_name, row.plate, *list_cells(row)] for row in report.rows),
        [*TOTAL_LABEL, *list_cells(report.totals)],
    ]


def build_fuel_table(report: FuelReport, units: Units) -> Table:
    """The kWh columns appear with an electric vehicle, and each currency has two columns."""
    has_electric = any(row.is_electric for row in report.rows)
    currencies = [cost.currency for cost in report.totals.costs]

    def list_cells(totals: FuelTotals) -> list[Cell]:
        cells: list[Cell] = [
            totals.fill_count,
            convert_distance(totals.distance_km, units),
            round(totals.litres / LITRES_PER_VOLUME_UNIT[units.volume], 3),
            convert_fuel_consumption(totals.litres_per_100_km, units),
        ]
        if has_electric:
            cells += [round(totals.kwh, 3), convert_rate(totals.kwh_per_100_km, units, 1)]
        costs = {cost.currency: cost for cost in totals.costs}
        for cost in map(costs.get, currencies):
            cells += [cost.cost, convert_rate(cost.cost_per_km, units, 3)] if cost else [None, None]
        return cells

    is_mpg = units.consumption == ConsumptionUnit.MPG
    header = [
        "Fill-ups",
        f"Distance ({units.distance})",
        f"Fuel ({VOLUME_LABELS[units.volume]})",
        f"Consumption ({'mpg' if is_mpg else 'L/100 km'})",
    ]
    if has_electric:
        header += ["Energy (kWh)", f"Consumption (kWh/100 {units.distance})"]
    for currency in currencies:
        header += [f"Cost ({currency})", f"Cost per {units.distance} ({currency})"]
    return [
        [*VEHICLE_HEADER, *header],
        *([row.vehicle_name, row.plate, *list_cells(row)] for row in report.rows),
        [*TOTAL_LABEL, *list_cells(report.totals)],
    ]


def build_maintenance_table(report: MaintenanceReport, units: Units) -> Table:
    def list_cells(totals: MaintenanceTotals, plan: NextPlan | None) -> list[Cell]:
        counts = [totals.plan_count, totals.due_soon_count, totals.overdue_count, totals.done_count]
        if plan is None:
            return [*counts, None, None, None, None]
        due_odometer = None if plan.due_km is None else convert_distance(plan.due_km, units)
        return [*counts, plan.title, STATUS_LABELS[plan.status], plan.due_date, due_odometer]

    header = [
        "Plans",
        "Due soon",
        "Overdue",
        "Done",
        "Next service",
        "Status",
        "Due date",
        f"Due at ({units.distance})",
    ]
    return [
        [*VEHICLE_HEADER, *header],
        *([row.vehicle_name, row.plate, *list_cells(row, row.next_plan)] for row in report.rows),
        [*TOTAL_LABEL, *list_cells(report.totals, None)],
    ]
