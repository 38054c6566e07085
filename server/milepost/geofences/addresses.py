"""Turns points into the addresses that a fleet's users see."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from milepost.common.geometry import HasCoordinates
from milepost.fleets.models import Fleet
from milepost.geofences.index import GeofenceIndex, get_geofence_indexes
from milepost.places.gazetteer import describe_by_town
from milepost.places.reverse import find_street_addresses

MAX_NAMING_DIAMETER_KM = 2


def find_geofence_name(index: GeofenceIndex, point: HasCoordinates) -> str | None:
    """Return the name of the smallest geofence at `point`, if it is small enough to name it."""
    geofences = index.find_containing(point)
    if not geofences:
        return None
    smallest = min(geofences, key=lambda geofence: geofence.shape.diameter_km)
    return smallest.name if smallest.shape.diameter_km < MAX_NAMING_DIAMETER_KM else None


def find_addresses(
    locations: Sequence[tuple[Fleet, HasCoordinates]],
    indexes: Mapping[UUID, GeofenceIndex] | None = None,
) -> list[str]:
    """Return an address for each (fleet, point) of `locations`, in the same order.

    An address is the name of a small geofence, else an imported house number or street, else
    "3 km NE of Town" in the fleet's unit. Pass a whole batch: a call costs at most two queries,
    and one more without `indexes`, the result of `get_geofence_indexes`.
    """
    if indexes is None:
        indexes = get_geofence_indexes({fleet.id for fleet, _ in locations})
    street_addresses = find_street_addresses([point for _, point in locations])
    return [
        find_geofence_name(indexes[fleet.id], point)
        or street_address
        or describe_by_town(point, fleet.unit)
        for (fleet, point), street_address in zip(locations, street_addresses, strict=True)
    ]


class AddressResolver:
    """Resolves the addresses of one response, in which most are already stored."""

    def __init__(self, fleet: Fleet) -> None:
        self._fleet = fleet
        self._indexes = get_geofence_indexes([fleet.id])

    def resolve_address(self, point: HasCoordinates, stored_address: str | None = None) -> str:
        """A geofence that was drawn or renamed since then replaces `stored_address`."""
        if stored_address is None:
            return find_addresses([(self._fleet, point)], self._indexes)[0]
        return find_geofence_name(self._indexes[self._fleet.id], point) or stored_address
