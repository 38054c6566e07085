from itertools import count

import osmium
from osmium.osm.mutable import Node, Way

from milepost.common.geometry import Point
from milepost.places.importer import import_region
from milepost.places.osm import HouseRecord, StreetRecord


def build_street(name, *coordinates):
    return StreetRecord(name, [[Point(*pair) for pair in coordinates]], is_drivable=True)


def build_house(street_name, number, lat, lon):
    return HouseRecord(street_name, number, Point(lat, lon))


def import_records(*records):
    import_region("test", records)


def write_osm_file(path, *, nodes=(), ways=()):
    """Write (tags, (lat, lon)) nodes and (tags, [(lat, lon)]) ways. None is a clipped node."""
    ids = count(1)
    with osmium.SimpleWriter(path, overwrite=True) as writer:

        def add_node(coordinate, tags=None):
            node_id = next(ids)
            if coordinate:
                writer.add_node(Node(id=node_id, location=coordinate[::-1], tags=tags or {}))
            return node_id

        for tags, coordinate in nodes:
            add_node(coordinate, tags)
        way_nodes = [[add_node(coordinate) for coordinate in line] for _, line in ways]
        for (tags, _), node_ids in zip(ways, way_nodes, strict=True):
            writer.add_way(Way(id=next(ids), nodes=node_ids, tags=tags))
    return path
