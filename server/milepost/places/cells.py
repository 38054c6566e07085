"""The grid of reverse lookups. A cell holds every feature within `MAX_DISTANCE_M` of it."""

from collections.abc import Iterable, Sequence
from math import cos, floor, radians
from typing import NamedTuple

import numpy as np

from milepost.common.geometry import EARTH_RADIUS_KM, HasCoordinates, Point

# Changing either of these two values invalidates the imported chunks.
CELLS_PER_DEGREE = 128
MAX_DISTANCE_M = 200

MAX_HOUSE_DISTANCE_M = 50
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
METRES_PER_DEGREE = radians(EARTH_RADIUS_KM * 1000)
# Keeps the margin to a few columns near the poles.
MIN_LONGITUDE_SCALE = 0.05
CELL_OVERHEAD_BYTES = 1000
BYTES_PER_FEATURE = 33

# `start` and `end` are metres east (real) and north (imaginary) of the cell's corner.
SEGMENT_DTYPE = np.dtype([("start", "<c8"), ("end", "<c8")])
# One ASCII control character ends each label, and another separates its two fields.
LABEL_TERMINATOR = b"\x1e"
FIELD_SEPARATOR = "\x1f"


class Feature(NamedTuple):
    """A segment of a street, or a house, whose `start` equals its `end`."""

    start: Point
    end: Point
    street_name: str
    # The full address of a house. Empty for a street.
    house_address: str = ""


def get_cell_id(point: HasCoordinates) -> int:
    row, column = floor(point.lat * CELLS_PER_DEGREE), floor(point.lon * CELLS_PER_DEGREE)
    return row * COLUMN_COUNT + column % COLUMN_COUNT


def list_cell_ids(feature: Feature) -> list[int]:
    """Return the cells within `MAX_DISTANCE_M` of the feature's bounding box."""
    south, north = sorted((feature.start.lat, feature.end.lat))
    west, east = sorted((feature.start.lon, feature.end.lon))
    lat_margin = MAX_DISTANCE_M / METRES_PER_DEGREE
    lon_margin = lat_margin / max(cos(radians(south)), MIN_LONGITUDE_SCALE)
    rows = list_grid_indexes(south - lat_margin, north + lat_margin)
    columns = list_grid_indexes(west - lon_margin, east + lon_margin)
    return [row * COLUMN_COUNT + column % COLUMN_COUNT for row in rows for column in columns]


def list_grid_indexes(low_degrees: float, high_degrees: float) -> range:
    return range(floor(low_degrees * CELLS_PER_DEGREE), floor(high_degrees * CELLS_PER_DEGREE) + 1)


def project_point(point: HasCoordinates, cell_id: int) -> complex:
    """Return `point` in metres east (real) and north (imaginary) of the cell's corner."""
    row, column = divmod(cell_id, COLUMN_COUNT)
    corner_lat, corner_lon = row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE
    east = ((point.lon - corner_lon + 180) % 360 - 180) * cos(radians(corner_lat))
    return complex(east, point.lat - corner_lat) * METRES_PER_DEGREE


def pack_chunk(cell_id: int, features: Sequence[Feature]) -> tuple[bytes, bytes]:
    """Return the `segments` and `labels` of a `CellChunk`."""
    segments = [
        (project_point(feature.start, cell_id), project_point(feature.end, cell_id))
        for feature in features
    ]
    labels = b"".join(
        f"{feature.street_name}{FIELD_SEPARATOR}{feature.house_address}".encode() + LABEL_TERMINATOR
        for feature in features
    )
    return np.array(segments, SEGMENT_DTYPE).tobytes(), labels


class Cell:
    """A cell's features as arrays, which measures the distance to all of them at once."""

    def __init__(self, cell_id: int, chunks: Iterable[tuple[bytes, bytes]]) -> None:
        self._id = cell_id
        packed_segments, packed_labels = zip(*chunks, strict=True)
        segments = np.frombuffer(b"".join(packed_segments), SEGMENT_DTYPE)
        self._starts = segments["start"].copy()
        self._vectors = segments["end"] - self._starts
        self._is_house = self._vectors == 0
        self._inverse_vectors = 1 / np.where(self._is_house, 1, self._vectors)
        # As strings, the labels would take four times the memory and most of the loading time.
        self._labels = LABEL_TERMINATOR + b"".join(packed_labels)
        self._label_offsets = np.flatnonzero(
            np.frombuffer(self._labels, np.uint8) == ord(LABEL_TERMINATOR)
        )

    def estimate_bytes(self) -> int:
        return CELL_OVERHEAD_BYTES + len(self._labels) + BYTES_PER_FEATURE * len(self._starts)

    def _get_label(self, index: int) -> list[str]:
        """Return the feature's `street_name` and `house_address`."""
        start, end = self._label_offsets[index : index + 2].tolist()
        return self._labels[start + 1 : end].decode().split(FIELD_SEPARATOR)

    def find_address(self, point: HasCoordinates) -> str | None:
        """Return the nearest house or street. A street yields to a nearby house that is on it."""
        offsets = project_point(point, self._id) - self._starts
        # The real part of offset / vector is the position of the projection along the segment.
        fractions = np.minimum(np.maximum((offsets * self._inverse_vectors).real, 0), 1)
        distances = np.abs(offsets - fractions * self._vectors)
        nearest_index = int(distances.argmin())
        if distances[nearest_index] > MAX_DISTANCE_M:
            return None
        street_name, house_address = self._get_label(nearest_index)
        if house_address:
            return house_address
        house_indexes = (self._is_house & (distances <= MAX_HOUSE_DISTANCE_M)).nonzero()[0]
        for index in sorted(house_indexes.tolist(), key=distances.item):
            house_street_name, house_address = self._get_label(index)
            if house_street_name == street_name:
                return house_address
        return street_name
