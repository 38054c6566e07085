"""Display units. Storage and the API use km, km/h and litres (kWh for electric vehicles)."""

from dataclasses import dataclass

from django.db import models

KM_PER_MILE = 1.609344


class DistanceUnit(models.TextChoices):
    KM = "km"
    MILE = "mi"


class VolumeUnit(models.TextChoices):
    LITRE = "litre"
    US_GALLON = "us_gallon"
    IMPERIAL_GALLON = "imperial_gallon"


class ConsumptionUnit(models.TextChoices):
    LITRES_PER_100_KM = "l_per_100km"
    MPG = "mpg"


LITRES_PER_VOLUME_UNIT = {
    VolumeUnit.LITRE: 1.0,
    VolumeUnit.US_GALLON: 3.785411784,
    VolumeUnit.IMPERIAL_GALLON: 4.54609,
}


@dataclass(frozen=True)
class Units:
    distance: DistanceUnit
    volume: VolumeUnit
    consumption: ConsumptionUnit

    @property
    def km_per_distance_unit(self) -> float:
        return KM_PER_MILE if self.distance == DistanceUnit.MILE else 1.0

    @property
    def speed_label(self) -> str:
        return "mph" if self.distance == DistanceUnit.MILE else "km/h"


DEFAULT_UNITS = {
    DistanceUnit.KM: Units(DistanceUnit.KM, VolumeUnit.LITRE, ConsumptionUnit.LITRES_PER_100_KM),
    DistanceUnit.MILE: Units(DistanceUnit.MILE, VolumeUnit.US_GALLON, ConsumptionUnit.MPG),
}
