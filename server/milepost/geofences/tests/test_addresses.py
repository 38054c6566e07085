from milepost.common.geometry import Point
from milepost.geofences.addresses import find_addresses
from milepost.geofences.shapes import Circle
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.testing.factories import FleetFactory

NEAR_LUCKENWALDE = Point(52.11, 13.2)


def test_point_in_a_small_geofence_takes_its_name(fleet):
    GeofenceFactory(fleet=fleet, name="Depot", shape=Circle(NEAR_LUCKENWALDE, 999))

    assert find_addresses([(fleet, NEAR_LUCKENWALDE)]) == ["Depot"]


def test_geofence_of_2_km_across_names_nothing(fleet):
    GeofenceFactory(fleet=fleet, shape=Circle(NEAR_LUCKENWALDE, 1000))

    assert find_addresses([(fleet, NEAR_LUCKENWALDE)]) == ["3 km NE of Luckenwalde"]


def test_smallest_of_nested_geofences_names_the_point(fleet):
    GeofenceFactory(fleet=fleet, name="Depot", shape=Circle(NEAR_LUCKENWALDE, 500))
    GeofenceFactory(fleet=fleet, name="Gate", shape=Circle(NEAR_LUCKENWALDE, 50))

    assert find_addresses([(fleet, NEAR_LUCKENWALDE)]) == ["Gate"]


def test_each_fleet_of_a_batch_uses_its_own_geofences_and_unit(fleet):
    GeofenceFactory(fleet=fleet, name="Depot", shape=Circle(NEAR_LUCKENWALDE, 200))
    other_fleet = FleetFactory(unit="mi")

    addresses = find_addresses([(fleet, NEAR_LUCKENWALDE), (other_fleet, NEAR_LUCKENWALDE)])

    assert addresses == ["Depot", "2 mi NE of Luckenwalde"]


def test_empty_batch_costs_no_query(db, django_assert_num_queries):
    with django_assert_num_queries(0):
        assert find_addresses([]) == []
