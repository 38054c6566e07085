"""Finds the imported house number or street at a point, through a cache of grid cells."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import lru_cache
from uuid import UUID

from milepost.common.geometry import HasCoordinates
from milepost.places.cache import BoundedCache
from milepost.places.cells import Cell, get_cell_id
from milepost.places.models import CellChunk, Region

MAX_CACHE_BYTES = 64_000_000
EMPTY_CELL_BYTES = 250


class EmptyCell:
    def estimate_bytes(self) -> int:
        return EMPTY_CELL_BYTES

    def find_address(self, point: HasCoordinates) -> None:
        return None


@lru_cache(maxsize=1)
def get_cell_cache(region_ids: frozenset[UUID]) -> BoundedCache[int, Cell | EmptyCell]:
    """Return the cache for `region_ids`. An import changes them, which discards the cache."""
    return BoundedCache(MAX_CACHE_BYTES, lambda cell: cell.estimate_bytes())


def load_cells(cell_ids: Collection[int]) -> dict[int, Cell | EmptyCell]:
    chunks: defaultdict[int, list[tuple[bytes, bytes]]] = defaultdict(list)
    rows = CellChunk.objects.filter(cell_id__in=cell_ids)
    for cell_id, segments, labels in rows.values_list("cell_id", "segments", "labels"):
        chunks[cell_id].append((bytes(segments), bytes(labels)))
    return {
        cell_id: Cell(cell_id, chunks[cell_id]) if cell_id in chunks else EmptyCell()
        for cell_id in cell_ids
    }


def find_street_addresses(points: Sequence[HasCoordinates]) -> list[str | None]:
    """Return the address of each point, or None where nothing imported is near.

    One query detects a new import, and one more fetches all cells that the cache lacks.
    """
    region_ids = frozenset(Region.objects.values_list("id", flat=True) if points else ())
    if not region_ids:
        return [None] * len(points)
    cache = get_cell_cache(region_ids)
    cell_ids = [get_cell_id(point) for point in points]
    cells = {cell_id: cell for cell_id in cell_ids if (cell := cache.get_value(cell_id))}
    if missing_ids := set(cell_ids) - cells.keys():
        for cell_id, cell in load_cells(missing_ids).items():
            cache.set_value(cell_id, cell)
            cells[cell_id] = cell
    return [
        cells[cell_id].find_address(point) for cell_id, point in zip(cell_ids, points, strict=True)
    ]
