"""Reads streets and addresses from an OpenStreetMap file."""

from collections.abc import Iterator
from contextlib import contextmanager
from itertools import groupby
from pathlib import Path
from statistics import fmean
from tempfile import TemporaryDirectory
from typing import NamedTuple

import osmium
from osmium.osm import Node, Way

from milepost.common.geometry import Point

UNBUILT_HIGHWAYS = frozenset({"proposed", "abandoned", "razed"})
# Search finds these, but they never name a vehicle's position.
CAR_FREE_HIGHWAYS = frozenset(
    {"footway", "path", "cycleway", "bridleway", "steps", "corridor", "elevator", "platform"}
)


class InvalidOsmFileError(Exception):
    pass


class StreetRecord(NamedTuple):
    name: str
    # Several lines where the extract's boundary clipped the way.
    lines: list[list[Point]]
    is_drivable: bool


class HouseRecord(NamedTuple):
    street_name: str
    number: str
    point: Point


Record = StreetRecord | HouseRecord


@contextmanager
def translate_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise InvalidOsmFileError(
            f"Cannot read {path} as an OpenStreetMap file: {error}"
        ) from error


def open_file(path: Path) -> osmium.FileProcessor:
    node_filter = osmium.filter.KeyFilter("addr:housenumber")
    node_filter.enable_for(osmium.osm.NODE)
    return (
        osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY)
        .with_filter(node_filter)
        .with_filter(osmium.filter.KeyFilter("addr:housenumber", "highway"))
    )


def get_tag(element: Node | Way, *keys: str) -> str:
    """Return the first value among `keys`. Splitting also removes the separators of `cells`."""
    value = next((element.tags[key] for key in keys if key in element.tags), "")
    return " ".join(value.split())


def list_lines(element: Node | Way) -> list[list[Point]]:
    """Return the element's runs of consecutive nodes that the file has a location for."""
    nodes = [element] if isinstance(element, Node) else element.nodes
    runs = groupby((node.location for node in nodes), key=lambda location: location.valid())
    return [
        [Point(location.lat, location.lon) for location in locations]
        for is_valid, locations in runs
        if is_valid
    ]


def build_record(element: Node | Way) -> Record | None:
    highway, name = get_tag(element, "highway"), get_tag(element, "name", "ref")
    if isinstance(element, Way) and highway and name and highway not in UNBUILT_HIGHWAYS:
        lines = list_lines(element)
        return StreetRecord(name, lines, highway not in CAR_FREE_HIGHWAYS) if lines else None
    number = get_tag(element, "addr:housenumber")
    street_name = get_tag(element, "addr:street", "addr:place")
    if number and street_name and (lines := list_lines(element)):
        lats, lons = zip(*{point for line in lines for point in line}, strict=True)
        return HouseRecord(street_name, number, Point(fmean(lats), fmean(lons)))
    return None


def count_elements(path: Path) -> int:
    """Return how many values `read_records` yields."""
    with translate_errors(path):
        return sum(1 for _ in open_file(path))


def read_records(path: Path) -> Iterator[Record | None]:
    """Yield a record for each candidate element, or None where it has no name or location."""
    # A country's node locations take gigabytes, so they go to a file.
    with TemporaryDirectory() as directory, translate_errors(path):
        for element in open_file(path).with_locations(f"sparse_file_array,{directory}/nodes"):
            if isinstance(element, Node | Way):
                yield build_record(element)
