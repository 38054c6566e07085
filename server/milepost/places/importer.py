"""Stores a region's streets and houses, for both search and reverse lookup."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache
from hashlib import blake2b
from itertools import pairwise
from math import ceil
from typing import NamedTuple

from django.db import connection, transaction
from django.db.models import Count

from milepost.common.geometry import Point
from milepost.places.cells import CELLS_PER_DEGREE, Feature, list_cell_ids, pack_chunk
from milepost.places.gazetteer import find_largest_town, find_nearest_town
from milepost.places.models import CellChunk, House, Region, Street
from milepost.places.osm import HouseRecord, Record, StreetRecord
from milepost.places.text import format_house_address, get_number_digits, join_words
from milepost.places.towns import Town

# These bound the memory of an import. Each flush of features adds a chunk to their cells.
MAX_BUFFERED_FEATURES = 100_000
MAX_BUFFERED_ROWS = 2000
MAX_CELLS_PER_MERGE = 100
# A suburb's streets are also found by the name of the largest town within this distance.
CITY_RADIUS_KM = 20


class ImportSummary(NamedTuple):
    street_count: int
    house_count: int


@lru_cache(maxsize=10_000)
def get_town_words(town: Town) -> str:
    return join_words(f"{town.name} {find_largest_town(town, CITY_RADIUS_KM).name} {town.area}")


def split_segment(start: Point, end: Point) -> Iterator[tuple[Point, Point]]:
    """Yield pieces no longer than a cell, so that a long diagonal lands in few cells."""
    lat_delta, lon_delta = end.lat - start.lat, end.lon - start.lon
    # OpenStreetMap splits ways at the antimeridian, where 180 may be joined to -180.
    if start == end or abs(lon_delta) > 180:
        return
    piece_count = ceil(max(abs(lat_delta), abs(lon_delta)) * CELLS_PER_DEGREE)
    fractions = (index / piece_count for index in range(piece_count + 1))
    yield from pairwise(
        Point(start.lat + lat_delta * fraction, start.lon + lon_delta * fraction)
        for fraction in fractions
    )


class RegionWriter:
    def __init__(self, region: Region) -> None:
        self._region = region
        self._streets: dict[int, Street] = {}
        self._houses: list[House] = []
        self._features: list[Feature] = []

    def add_record(self, record: Record) -> None:
        if isinstance(record, HouseRecord):
            self._add_house(record)
        else:
            self._add_way(record)
        if len(self._streets) + len(self._houses) >= MAX_BUFFERED_ROWS:
            self.flush_rows()
        if len(self._features) >= MAX_BUFFERED_FEATURES:
            self.flush_features()

    def _add_street(self, name: str, point: Point) -> Street:
        town = find_nearest_town(point)
        key = f"{self._region.id} {town.lat} {town.lon} {name}".encode()
        street_id = int.from_bytes(blake2b(key, digest_size=8).digest(), signed=True)
        if street_id not in self._streets:
            self._streets[street_id] = Street(
                id=street_id,
                region=self._region,
                name=name,
                area=town.area if town.name == town.area else f"{town.name}, {town.area}",
                country_code=town.country_code,
                lat=point.lat,
                lon=point.lon,
                name_words=join_words(name),
                town_words=get_town_words(town),
            )
        return self._streets[street_id]

    def _add_house(self, record: HouseRecord) -> None:
        street_name, number, point = record
        street = self._add_street(street_name, point)
        self._houses.append(
            House(
                street_id=street.id,
                number=number,
                number_digits=get_number_digits(number),
                lat=point.lat,
                lon=point.lon,
            )
        )
        address = format_house_address(number, street_name, street.country_code)
        self._features.append(Feature(point, point, street_name, address))

    def _add_way(self, record: StreetRecord) -> None:
        for line in record.lines:
            self._add_street(record.name, line[len(line) // 2])
            if record.is_drivable:
                self._features.extend(
                    Feature(*piece, record.name)
                    for segment in pairwise(line)
                    for piece in split_segment(*segment)
                )

    def flush_rows(self) -> None:
        Street.objects.bulk_create(self._streets.values(), ignore_conflicts=True)
        House.objects.bulk_create(self._houses)
        self._streets.clear()
        self._houses.clear()

    def flush_features(self) -> None:
        features_by_cell: defaultdict[int, list[Feature]] = defaultdict(list)
        for feature in self._features:
            for cell_id in list_cell_ids(feature):
                features_by_cell[cell_id].append(feature)
        chunks = []
        for cell_id, features in features_by_cell.items():
            segments, labels = pack_chunk(cell_id, features)
            chunks.append(
                CellChunk(region=self._region, cell_id=cell_id, segments=segments, labels=labels)
            )
        CellChunk.objects.bulk_create(chunks, batch_size=100)
        self._features.clear()


def merge_chunks(region: Region) -> None:
    """Leave one chunk per cell, so that a lookup reads adjacent pages."""
    chunks = CellChunk.objects.filter(region=region)
    split_cells = chunks.values_list("cell_id").annotate(count=Count("id")).filter(count__gt=1)
    cell_ids = sorted(cell_id for cell_id, _ in split_cells)
    for start in range(0, len(cell_ids), MAX_CELLS_PER_MERGE):
        parts = chunks.filter(cell_id__in=cell_ids[start : start + MAX_CELLS_PER_MERGE])
        merged: dict[int, CellChunk] = {}
        for part in parts.order_by("id"):
            chunk = merged.setdefault(part.cell_id, CellChunk(region=region, cell_id=part.cell_id))
            chunk.segments = b"".join([chunk.segments, part.segments])
            chunk.labels = b"".join([chunk.labels, part.labels])
        parts.delete()
        CellChunk.objects.bulk_create(merged.values())


def delete_region(name: str) -> None:
    House.objects.filter(street__region__name=name).delete()
    Region.objects.filter(name=name).delete()


def update_statistics() -> None:
    """Until autovacuum runs, the planner would take the tables for empty and scan them."""
    tables = ", ".join(model._meta.db_table for model in (CellChunk, Street, House))
    with connection.cursor() as cursor:
        cursor.execute(f"ANALYZE {tables}")


@transaction.atomic
def import_region(name: str, records: Iterable[Record]) -> ImportSummary:
    """Replace the region `name`. Lookups use its previous data until the commit."""
    delete_region(name)
    region = Region.objects.create(name=name)
    writer = RegionWriter(region)
    for record in records:
        writer.add_record(record)
    writer.flush_rows()
    writer.flush_features()
    update_statistics()
    merge_chunks(region)
    return ImportSummary(
        street_count=Street.objects.filter(region=region).count(),
        house_count=House.objects.filter(street__region=region).count(),
    )
