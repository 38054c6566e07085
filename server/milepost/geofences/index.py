"""Answers which of a fleet's geofences contain a point. Start with `get_geofence_indexes`."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from itertools import product
from math import floor
from uuid import UUID

from milepost.common.geometry import HasCoordinates
from milepost.geofences.models import Assignment, Geofence, Revision
from milepost.geofences.shapes import Bounds, Shape
from milepost.places.cache import BoundedCache

# The grids, finest first. Each value divides 360 degrees into a whole number of columns.
CELLS_PER_DEGREE = (256, 64, 16, 4, 1, 1 / 8, 1 / 120)
MAX_CELLS_PER_GEOFENCE = 25

MAX_CACHE_BYTES = 40_000_000
BYTES_PER_GEOFENCE = 6_000
BYTES_PER_ASSIGNMENT = 200

Cell = tuple[int, int]


@dataclass(frozen=True, slots=True, eq=False)
class IndexedGeofence:
    id: UUID
    name: str
    shape: Shape
    alert_on_enter: bool
    alert_on_exit: bool
    all_vehicles_since: datetime | None
    assigned_since: Mapping[UUID, datetime]

    def get_applies_since(self, vehicle_id: UUID) -> datetime | None:
        """Return since when the present shape applies to the vehicle, or None if it does not.

        The geofence applies to fixes received from that time on. When the value changes, the
        vehicle's inside or outside state is void.
        """
        return self.assigned_since.get(vehicle_id, self.all_vehicles_since)


def find_covering_cells(bounds: Bounds) -> tuple[float, set[Cell]]:
    """Return the finest grid that covers `bounds` with few cells, and those cells."""
    for scale in CELLS_PER_DEGREE:
        rows = range(floor(bounds.south * scale), floor(bounds.north * scale) + 1)
        columns = range(floor(bounds.west * scale), floor(bounds.east * scale) + 1)
        if len(rows) * len(columns) <= MAX_CELLS_PER_GEOFENCE:
            break
    column_count = round(360 * scale)
    return scale, {(row, column % column_count) for row, column in product(rows, columns)}


class GeofenceIndex:
    """One fleet's geofences in a hierarchy of grids. Immutable, and shared between threads."""

    def __init__(self, geofences: Iterable[IndexedGeofence], revision: UUID | None = None) -> None:
        self.revision = revision
        self.geofences_by_id = {geofence.id: geofence for geofence in geofences}
        grids: defaultdict[float, dict[Cell, list[IndexedGeofence]]] = defaultdict(dict)
        for geofence in self.geofences_by_id.values():
            scale, cells = find_covering_cells(geofence.shape.bounds)
            for cell in cells:
                grids[scale].setdefault(cell, []).append(geofence)
        self._grids = [(scale, round(360 * scale), grid) for scale, grid in grids.items()]

    def find_containing(self, point: HasCoordinates) -> list[IndexedGeofence]:
        """Return the geofences that contain `point`, whichever vehicles they apply to."""
        return [
            geofence
            for scale, column_count, grid in self._grids
            for geofence in grid.get(
                (floor(point.lat * scale), floor(point.lon * scale) % column_count), ()
            )
            if geofence.shape.contains_point(point)
        ]

    def estimate_bytes(self) -> int:
        return BYTES_PER_GEOFENCE + sum(
            BYTES_PER_GEOFENCE + BYTES_PER_ASSIGNMENT * len(geofence.assigned_since)
            for geofence in self.geofences_by_id.values()
        )


EMPTY_INDEX = GeofenceIndex([])

index_cache = BoundedCache[UUID, GeofenceIndex](MAX_CACHE_BYTES, GeofenceIndex.estimate_bytes)


def load_geofences(fleet_id: UUID) -> list[IndexedGeofence]:
    assigned_since: defaultdict[UUID, dict[UUID, datetime]] = defaultdict(dict)
    assignments = Assignment.objects.filter(geofence__fleet_id=fleet_id)
    for geofence_id, vehicle_id, applies_since in assignments.values_list(
        "geofence_id", "vehicle_id", "applies_since"
    ):
        assigned_since[geofence_id][vehicle_id] = applies_since
    return [
        IndexedGeofence(
            id=geofence.id,
            name=geofence.name,
            shape=geofence.shape,
            alert_on_enter=geofence.alert_on_enter,
            alert_on_exit=geofence.alert_on_exit,
            all_vehicles_since=geofence.all_vehicles_since,
            assigned_since=assigned_since[geofence.id],
        )
        for geofence in Geofence.objects.filter(fleet_id=fleet_id).order_by("created_at")
    ]


def load_index(fleet_id: UUID, revision: UUID) -> GeofenceIndex:
    """Build the fleet's index, again if a write commits between the queries that read it."""
    while True:
        geofences = load_geofences(fleet_id)
        latest = Revision.objects.filter(fleet_id=fleet_id).values_list("token", flat=True).first()
        if latest is None or latest == revision:
            return GeofenceIndex(geofences, revision)
        revision = latest


def get_geofence_indexes(fleet_ids: Collection[UUID]) -> dict[UUID, GeofenceIndex]:
    """Return a current index for each of `fleet_ids`. Call it once per batch.

    It costs one primary-key query, and three more for each fleet whose geofences changed.
    """
    indexes = dict.fromkeys(fleet_ids, EMPTY_INDEX)
    revisions = Revision.objects.filter(fleet_id__in=fleet_ids).values_list("fleet_id", "token")
    for fleet_id, revision in revisions:
        index = index_cache.get_value(fleet_id)
        if index is None or index.revision != revision:
            index = load_index(fleet_id, revision)
            index_cache.set_value(fleet_id, index)
        indexes[fleet_id] = index
    return indexes
