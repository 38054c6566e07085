from datetime import date
from uuid import UUID

from milepost.common.structs import CamelStruct
from milepost.maintenance.responses import PlanStatusName
from milepost.reports.periods import SeriesInterval


class ActivityTotals(CamelStruct):
    distance_km: float
    trip_count: int
    driving_seconds: int
    idle_seconds: int
    stop_count: int
    max_speed_kmh: float
    alert_count: int


class ActivityRow(ActivityTotals):
    vehicle_id: UUID
    vehicle_name: str
    plate: str


class ActivityPoint(ActivityTotals):
    start_date: date
    end_date: date


class ActivityReport(CamelStruct):
    rows: list[ActivityRow]
    totals: ActivityTotals
    previous_totals: ActivityTotals
    series_interval: SeriesInterval
    series: list[ActivityPoint]


class FuelCost(CamelStruct):
    """`costPerKm` covers the intervals between full tanks only."""

    currency: str
    cost: float
    cost_per_km: float | None


class FuelTotals(CamelStruct):
    """Electric vehicles count toward the kWh figures, and the others toward the litre figures.

    `distanceKm` and consumption cover the intervals between full tanks that end in the period.
    `costs` has one item per currency, the most often used first.
    """

    fill_count: int
    distance_km: float
    litres: float
    litres_per_100_km: float | None
    kwh: float
    kwh_per_100_km: float | None
    costs: list[FuelCost]


class FuelRow(FuelTotals):
    vehicle_id: UUID
    vehicle_name: str
    plate: str
    is_electric: bool


class FuelPoint(FuelTotals):
    start_date: date
    end_date: date


class FuelReport(CamelStruct):
    rows: list[FuelRow]
    totals: FuelTotals
    previous_totals: FuelTotals
    series_interval: SeriesInterval
    series: list[FuelPoint]


class ServiceTotals(CamelStruct):
    done_count: int


class MaintenanceTotals(ServiceTotals):
    """`doneCount` covers the period. The other counts are those of today."""

    plan_count: int
    due_soon_count: int
    overdue_count: int


class NextPlan(CamelStruct):
    """A remainder is negative once its limit is passed."""

    title: str
    status: PlanStatusName
    due_km: float | None
    due_date: date | None
    remaining_km: float | None
    remaining_days: int | None


class MaintenanceRow(MaintenanceTotals):
    vehicle_id: UUID
    vehicle_name: str
    plate: str
    next_plan: NextPlan | None


class MaintenancePoint(ServiceTotals):
    start_date: date
    end_date: date


class MaintenanceReport(CamelStruct):
    rows: list[MaintenanceRow]
    totals: MaintenanceTotals
    previous_totals: ServiceTotals
    series_interval: SeriesInterval
    series: list[MaintenancePoint]
