"""The fuel report. Each ratio divides two totals, and is never a mean of ratios."""

from collections import Counter, defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from typing import NamedTuple

from django.db.models import Exists, OuterRef, QuerySet
from msgspec.structs import asdict

from milepost.fuel.consumption import Fill, Interval, calculate_consumption, match_intervals
from milepost.fuel.models import FuelEntry
from milepost.fuel.selectors import group_fills_by_vehicle
from milepost.reports.responses import FuelCost, FuelPoint, FuelReport, FuelRow, FuelTotals
from milepost.reports.scope import ReportScope
from milepost.vehicles.models import FuelType


class Purchase(NamedTuple):
    """A fill, with the interval that it closes."""

    fill: Fill
    interval: Interval | None
    is_electric: bool


def list_entries(scope: ReportScope, start: date) -> QuerySet[FuelEntry]:
    """Return the entries up to the period's end, from each last full tank before `start`."""
    later_full_tanks = FuelEntry.including_deleted.filter(
        vehicle=OuterRef("vehicle"),
        deleted_at=None,
        is_full_tank=True,
        date__gt=OuterRef("date"),
        date__lt=start,
    )
    return FuelEntry.objects.filter(
        ~Exists(later_full_tanks), vehicle__in=scope.vehicles, date__lte=scope.period.end
    )


def list_purchases(fills: list[Fill], is_electric: bool) -> list[Purchase]:
    pairs = zip(fills, match_intervals(fills), strict=True)
    return [Purchase(fill, interval, is_electric) for fill, interval in pairs]


def add_costs(purchases: Collection[Purchase]) -> list[FuelCost]:
    costs: defaultdict[str, Decimal] = defaultdict(Decimal)
    interval_costs: defaultdict[str, Decimal] = defaultdict(Decimal)
    distances_km: defaultdict[str, float] = defaultdict(float)
    for fill, interval, _ in purchases:
        costs[fill.currency] += fill.cost
        if interval:
            for interval_fill in interval.fills:
                interval_costs[interval_fill.currency] += interval_fill.cost
            for currency in {interval_fill.currency for interval_fill in interval.fills}:
                distances_km[currency] += interval.distance_km
    return [
        FuelCost(
            currency=currency,
            cost=float(costs[currency]),
            cost_per_km=(
                float(interval_costs[currency]) / distances_km[currency]
                if currency in distances_km
                else None
            ),
        )
        for currency, _ in Counter(purchase.fill.currency for purchase in purchases).most_common()
    ]


def add_amounts(purchases: list[Purchase]) -> tuple[float, float, float | None]:
    """Return the amount bought, the distance of the intervals, and the consumption over them."""
    intervals = [purchase.interval for purchase in purchases if purchase.interval]
    distance_km = sum(interval.distance_km for interval in intervals)
    consumption = calculate_consumption(sum(interval.litres for interval in intervals), distance_km)
    return sum(purchase.fill.litres for purchase in purchases), distance_km, consumption


def add_totals(purchases: Collection[Purchase]) -> FuelTotals:
    fuel_purchases = [purchase for purchase in purchases if not purchase.is_electric]
    charges = [purchase for purchase in purchases if purchase.is_electric]
    litres, fuel_km, litres_per_100_km = add_amounts(fuel_purchases)
    kwh, electric_km, kwh_per_100_km = add_amounts(charges)
    return FuelTotals(
        fill_count=len(purchases),
        distance_km=fuel_km + electric_km,
        litres=litres,
        litres_per_100_km=litres_per_100_km,
        kwh=kwh,
        kwh_per_100_km=kwh_per_100_km,
        costs=add_costs(purchases),
    )


def build_fuel_report(scope: ReportScope) -> FuelReport:
    period, previous_period = scope.period, scope.period.get_previous()
    fills_by_vehicle_id = group_fills_by_vehicle(list_entries(scope, previous_period.start))
    purchases_by_date: defaultdict[date, list[Purchase]] = defaultdict(list)
    rows = []
    for vehicle in scope.vehicles.values_list("id", "name", "plate", "fuel_type", named=True):
        is_electric = vehicle.fuel_type == FuelType.ELECTRIC
        purchases = list_purchases(fills_by_vehicle_id.get(vehicle.id, []), is_electric)
        for purchase in purchases:
            purchases_by_date[purchase.fill.date].append(purchase)
        totals = add_totals([purchase for purchase in purchases if purchase.fill.date in period])
        rows.append(
            FuelRow(
                **asdict(totals),
                vehicle_id=vehicle.id,
                vehicle_name=vehicle.name,
                plate=vehicle.plate,
                is_electric=is_electric,
            )
        )

    def add_days(days: list[date]) -> FuelTotals:
        return add_totals([purchase for day in days for purchase in purchases_by_date[day]])

    return FuelReport(
        rows=rows,
        totals=add_days(period.list_days()),
        previous_totals=add_days(previous_period.list_days()),
        series_interval=period.series_interval,
        series=[
            FuelPoint(
                **asdict(add_days(bucket.list_days())), start_date=bucket.start, end_date=bucket.end
            )
            for bucket in period.list_buckets()
        ],
    )
