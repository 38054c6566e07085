"""Consumption between full tanks. These functions do no I/O."""

from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID


class Fill(NamedTuple):
    id: UUID
    vehicle_id: UUID
    date: date
    litres: float
    cost: Decimal
    currency: str
    odometer_km: float
    is_full_tank: bool
    has_missed_fill: bool


class Interval(NamedTuple):
    """The distance between two full tanks, and the fills that replaced the fuel used on it."""

    distance_km: float
    fills: list[Fill]

    @property
    def litres(self) -> float:
        return sum(fill.litres for fill in self.fills)

    @property
    def closing_fill(self) -> Fill:
        return self.fills[-1]


def find_intervals(fills: Iterable[Fill]) -> Iterator[Interval]:
    """Yield the computable intervals of one vehicle's `fills`, which are in log order."""
    start_km: float | None = None
    interval_fills: list[Fill] = []
    for fill in fills:
        if fill.has_missed_fill:
            start_km = None
        interval_fills.append(fill)
        if fill.is_full_tank:
            if start_km is not None and fill.odometer_km > start_km:
                yield Interval(fill.odometer_km - start_km, interval_fills)
            start_km, interval_fills = fill.odometer_km, []


def calculate_consumption(litres: float, distance_km: float) -> float | None:
    """Return litres (or kWh) per 100 km, or None without a distance."""
    return litres * 100 / distance_km if distance_km > 0 else None
