"""Consumption between full tanks. These functions do no I/O."""

from collections.abc import Iterable, Iterator
from datetime import date
from decimal import Decimal
from typing import NamedTuple


class Fill(NamedTuple):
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
    litres: float
    fills: list[Fill]


def match_intervals(fills: Iterable[Fill]) -> Iterator[Interval | None]:
    """For each of one vehicle's `fills`, in log order, yield the interval it closes or None."""
    start_km: float | None = None
    litres = 0.0
    interval_fills: list[Fill] = []
    for fill in fills:
        if fill.has_missed_fill:
            start_km = None
        litres += fill.litres
        interval_fills.append(fill)
        if fill.is_full_tank and start_km is not None and fill.odometer_km > start_km:
            yield Interval(fill.odometer_km - start_km, litres, interval_fills)
        else:
            yield None
        if fill.is_full_tank:
            start_km, litres, interval_fills = fill.odometer_km, 0.0, []


def calculate_consumption(litres: float, distance_km: float) -> float | None:
    """Return litres (or kWh) per 100 km, or None without a distance."""
    return litres * 100 / distance_km if distance_km > 0 else None
