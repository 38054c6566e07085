from datetime import UTC, datetime

import pytest

from milepost.common.geometry import Point
from milepost.geofences.index import get_geofence_indexes
from milepost.geofences.services import delete_geofence, update_geofence
from milepost.geofences.shapes import Circle
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.testing.factories import FleetFactory, VehicleFactory

CREATED_AT = datetime(2026, 1, 1, tzinfo=UTC)
EDITED_AT = datetime(2026, 2, 1, tzinfo=UTC)
CENTER = Point(52.0, 13.0)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(EDITED_AT, tick=False)


@pytest.fixture
def chosen_geofence(fleet, vehicle):
    return GeofenceFactory(fleet=fleet, vehicle_ids=[vehicle.id], created_at=CREATED_AT)


@pytest.fixture
def fleet_geofence(fleet):
    return GeofenceFactory(fleet=fleet, created_at=CREATED_AT)


def get_index(fleet):
    return get_geofence_indexes([fleet.id])[fleet.id]


def get_applies_since(geofence, vehicle):
    return get_index(geofence.fleet).geofences_by_id[geofence.id].get_applies_since(vehicle.id)


def test_fleet_without_geofences_has_an_empty_index(fleet):
    assert get_index(fleet).find_containing(CENTER) == []


def test_cached_indexes_of_a_batch_cost_one_query(db, django_assert_num_queries):
    fleet_ids = [GeofenceFactory().fleet_id, GeofenceFactory().fleet_id, FleetFactory().id]
    get_geofence_indexes(fleet_ids)

    with django_assert_num_queries(1):
        get_geofence_indexes(fleet_ids)


def test_cached_index_sees_an_edit(fleet, fleet_geofence):
    get_index(fleet)

    update_geofence(fleet_geofence, {"name": "Depot"})

    assert [geofence.name for geofence in get_index(fleet).find_containing(CENTER)] == ["Depot"]


def test_cached_index_sees_a_deletion(fleet, fleet_geofence):
    get_index(fleet)

    delete_geofence(fleet_geofence)

    assert get_index(fleet).find_containing(CENTER) == []


def test_geofence_does_not_apply_to_a_vehicle_that_was_not_chosen(fleet, chosen_geofence):
    assert get_applies_since(chosen_geofence, VehicleFactory(fleet=fleet)) is None


def test_geofence_for_all_vehicles_covers_one_added_later(fleet, fleet_geofence):
    assert get_applies_since(fleet_geofence, VehicleFactory(fleet=fleet)) == CREATED_AT


@pytest.mark.parametrize("fixture_name", ["chosen_geofence", "fleet_geofence"])
def test_editing_the_shape_resets_the_state(request, vehicle, fixture_name):
    geofence = request.getfixturevalue(fixture_name)

    update_geofence(geofence, {"shape": Circle(CENTER, 300)})

    assert get_applies_since(geofence, vehicle) == EDITED_AT


def test_saving_the_same_shape_keeps_the_state(vehicle, chosen_geofence):
    update_geofence(chosen_geofence, {"name": "Depot", "shape": Circle(CENTER, 200)})

    assert get_applies_since(chosen_geofence, vehicle) == CREATED_AT


def test_adding_a_vehicle_starts_only_its_state(fleet, vehicle, chosen_geofence):
    added = VehicleFactory(fleet=fleet)

    update_geofence(chosen_geofence, {"vehicle_ids": [vehicle.id, added.id]})

    times = [get_applies_since(chosen_geofence, each) for each in (vehicle, added)]
    assert times == [CREATED_AT, EDITED_AT]


def test_switching_to_all_vehicles_starts_only_the_others(fleet, vehicle, chosen_geofence):
    other = VehicleFactory(fleet=fleet)

    update_geofence(chosen_geofence, {"applies_to_all_vehicles": True})

    times = [get_applies_since(chosen_geofence, each) for each in (vehicle, other)]
    assert times == [CREATED_AT, EDITED_AT]


def test_narrowing_to_one_vehicle_keeps_its_state(fleet, vehicle, fleet_geofence):
    other = VehicleFactory(fleet=fleet)

    update_geofence(fleet_geofence, {"applies_to_all_vehicles": False, "vehicle_ids": [vehicle.id]})

    times = [get_applies_since(fleet_geofence, each) for each in (vehicle, other)]
    assert times == [CREATED_AT, None]
