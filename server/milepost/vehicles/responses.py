from typing import Literal, cast
from uuid import UUID

from msgspec.structs import asdict

from milepost.common.structs import CamelStruct
from milepost.tracking.models import LiveState
from milepost.tracking.responses import LiveVehicle, build_live_vehicle
from milepost.vehicles.rows import VehicleRow
from milepost.vehicles.schedule import Schedule

FuelTypeName = Literal["petrol", "diesel", "electric", "other"]


class Vehicle(LiveVehicle):
    fleet_id: UUID
    name: str
    plate: str
    device_id: str
    speed_limit_kmh: float
    allowed_schedule: Schedule | None
    fuel_type: FuelTypeName


class VehicleList(CamelStruct):
    results: list[Vehicle]
    next: str | None


def build_vehicle(vehicle: VehicleRow, live_state: LiveState) -> Vehicle:
    return Vehicle(
        **asdict(build_live_vehicle(vehicle, live_state)),
        fleet_id=vehicle.fleet_id,
        name=vehicle.name,
        plate=vehicle.plate,
        device_id=vehicle.device_id,
        speed_limit_kmh=vehicle.speed_limit_kmh,
        allowed_schedule=vehicle.schedule,
        fuel_type=cast(FuelTypeName, vehicle.fuel_type),
    )
