"""Finds the imported house number or street at a point, through a cache of grid cells."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from milepost.common.binary_protocol import use_binary_protocol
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


@use_binary_protocol()
def load_cells(cell_ids: Collection[int]) -> dict[int, Cell | EmptyCell]:
    chunks: defaultdict[int, list[tuple[bytes, bytes]]] = defaultdict(list)
    rows = CellChunk.objects.filter(cell_id__in=cell_ids)
    for cell_id, segments, labels in rows.values_list("cell_id", "segments", "labels"):
        chunks[cell_id].append((bytes(segments), bytes(labels)))
    return {
        cell_id: Cell(cell_id, chunks[cell_id]) if cell_id in chunks else EmptyCell()
        for cell_id in cell_ids
    }


class CellCache:
    """Cells that are no older than `_region_ids`. An import changes the IDs of the regions."""

    def __init__(self) -> None:
        self._reset(set())

    def _reset(self, region_ids: set[UUID]) -> None:
        self._cells = BoundedCache[int, Cell | EmptyCell](
            MAX_CACHE_BYTES, lambda cell: cell.estimate_bytes()
        )
        self._region_ids = region_ids

    def get_cells(self, cell_ids: set[int]) -> dict[int, Cell | EmptyCell]:
        """One query revalidates the cached cells, if any, and one loads the others, if any."""
        cells = {cell_id: cell for cell_id in cell_ids if (cell := self._cells.get_value(cell_id))}
        if cells:
            region_ids = set(Region.objects.values_list("id", flat=True))
            if not region_ids:
                return dict.fromkeys(cell_ids, EmptyCell())
            if region_ids != self._region_ids:
                self._reset(region_ids)
                cells = {}
        # If another thread resets the cache during the query, the result must not enter it.
        destination = self._cells
        if missing_ids := cell_ids - cells.keys():
            for cell_id, cell in load_cells(missing_ids).items():
                destination.set_value(cell_id, cell)
                cells[cell_id] = cell
        return cells


@cache
def get_cell_cache() -> CellCache:
    return CellCache()


def find_street_addresses(points: Sequence[HasCoordinates]) -> list[str | None]:
    """Return the address of each point, or None where nothing imported is near."""
    cell_ids = [get_cell_id(point) for point in points]
    cells = get_cell_cache().get_cells(set(cell_ids))
    return [
        cells[cell_id].find_address(point) for cell_id, point in zip(cell_ids, points, strict=True)
    ]
