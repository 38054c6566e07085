from milepost.accounts.models import User
from milepost.common.units import DEFAULT_UNITS, ConsumptionUnit, DistanceUnit, Units, VolumeUnit


def get_user_units(user: User, fleet_unit: str) -> Units:
    """Return the units that `user` reads: their own choices, then the fleet's defaults."""
    defaults = DEFAULT_UNITS[DistanceUnit(user.distance_unit or fleet_unit)]
    return Units(
        distance=defaults.distance,
        volume=VolumeUnit(user.volume_unit or defaults.volume),
        consumption=ConsumptionUnit(user.consumption_unit or defaults.consumption),
    )
