from math import cos, sin, tau

import pytest
from django.db import connection

from milepost.common.geometry import Point
from milepost.geofences.models import Geofence
from milepost.geofences.shapes import Circle
from milepost.geofences.tests.factories import GeofenceFactory
from milepost.testing.factories import MembershipFactory, VehicleFactory
from milepost.vehicles.services import delete_vehicle

CIRCLE = {"kind": "circle", "centerLat": 52.0, "centerLon": 13.0, "radiusM": 200}
TRIANGLE = [[52.0, 13.0], [52.0, 13.01], [52.01, 13.0]]


@pytest.fixture
def geofence(fleet):
    return GeofenceFactory(fleet=fleet)


def post_geofence(client, fleet, **fields):
    return client.post("/geofences", {"fleetId": fleet.id, "name": "Depot", **CIRCLE, **fields})


def build_ring(point_count):
    angles = [tau * index / point_count for index in range(point_count)]
    return [[sin(angle), cos(angle)] for angle in angles]


def test_owner_creates_a_circle(owner_client, fleet, vehicle):
    body = post_geofence(owner_client, fleet, vehicleIds=[vehicle.id], alertOnExit=False).json()

    assert body == {
        **CIRCLE,
        "id": body["id"],
        "createdAt": body["createdAt"],
        "fleetId": str(fleet.id),
        "name": "Depot",
        "points": None,
        "vehicleIds": [str(vehicle.id)],
        "appliesToAllVehicles": False,
        "alertOnEnter": True,
        "alertOnExit": False,
    }


@pytest.mark.parametrize("points", [TRIANGLE, build_ring(50)])
def test_owner_creates_a_polygon(owner_client, fleet, points):
    response = post_geofence(owner_client, fleet, kind="polygon", points=points)

    assert response.json()["points"] == points


def test_vehicle_filter_lists_the_geofences_that_apply_to_it(owner_client, owner, fleet, vehicle):
    GeofenceFactory(fleet=fleet, name="All")
    GeofenceFactory(fleet=fleet, name="Assigned", vehicle_ids=[vehicle.id])
    GeofenceFactory(fleet=fleet, vehicle_ids=[VehicleFactory(fleet=fleet).id])
    GeofenceFactory(fleet=MembershipFactory(user=owner).fleet)

    results = owner_client.get("/geofences", {"vehicleId": vehicle.id}).json()["results"]

    assert [geofence["name"] for geofence in results] == ["All", "Assigned"]


def test_closed_ring_loses_its_repeated_point(owner_client, fleet):
    response = post_geofence(owner_client, fleet, kind="polygon", points=[*TRIANGLE, TRIANGLE[0]])

    assert response.json()["points"] == TRIANGLE


def test_geofence_without_vehicle_ids_applies_to_all_vehicles(owner_client, fleet):
    assert post_geofence(owner_client, fleet).json()["appliesToAllVehicles"] is True


@pytest.mark.parametrize(
    ("points", "expected"),
    [
        ([], "A polygon needs at least 3 corners. Add another."),
        (TRIANGLE[:2], "A polygon needs at least 3 corners. Add another."),
        (build_ring(51), "A polygon can have at most 50 corners. Remove some."),
        ([[0, 0], [1, 1], [2, 2]], "The corners lie on one line. Move one to enclose an area."),
        (
            [[0, 0], [1, 1], [0, 1], [1, 0]],
            "The outline crosses itself. Move or remove a corner so that no sides cross.",
        ),
        (
            [[80, 0], [80, 120], [81, -120]],
            "This polygon spans half the globe. Draw a smaller one.",
        ),
        (
            [[91, 0], [0, 1], [1, 1]],
            "Give each corner as [latitude, longitude], within ±90 and ±180.",
        ),
        (None, "A polygon needs this."),
    ],
)
def test_invalid_polygon_says_what_to_change(owner_client, fleet, points, expected):
    response = post_geofence(owner_client, fleet, kind="polygon", points=points)

    assert response.json()["fieldErrors"] == {"points": [expected]}


@pytest.mark.parametrize("radius_m", [49, 50_001])
def test_radius_out_of_range_says_what_to_change(owner_client, fleet, radius_m):
    response = post_geofence(owner_client, fleet, radiusM=radius_m)

    assert response.json()["fieldErrors"] == {
        "radiusM": ["Choose a radius between 50 m and 50 km."]
    }


def test_vehicle_of_another_fleet_is_refused(owner_client, fleet):
    response = post_geofence(owner_client, fleet, vehicleIds=[VehicleFactory().id])

    assert list(response.json()["fieldErrors"]) == ["vehicleIds"]


def test_geofence_beyond_the_fleet_limit_is_refused(owner_client, fleet, geofence, monkeypatch):
    monkeypatch.setattr("milepost.geofences.services.MAX_GEOFENCES_PER_FLEET", 1)

    assert post_geofence(owner_client, fleet).json()["code"] == "too_many_geofences"


def test_patch_of_the_radius_keeps_the_center(owner_client, geofence):
    owner_client.patch(f"/geofences/{geofence.id}", {"radiusM": 500})

    assert Geofence.objects.get().shape == Circle(Point(52.0, 13.0), 500)


def test_patch_of_the_kind_needs_the_new_shape(owner_client, geofence):
    response = owner_client.patch(f"/geofences/{geofence.id}", {"kind": "polygon"})

    assert list(response.json()["fieldErrors"]) == ["points"]


def test_patch_of_the_name_keeps_the_vehicles(owner_client, fleet, vehicle):
    geofence = GeofenceFactory(fleet=fleet, vehicle_ids=[vehicle.id])

    response = owner_client.patch(f"/geofences/{geofence.id}", {"name": "Depot"})

    assert response.json()["vehicleIds"] == [str(vehicle.id)]


def test_owner_deletes_a_geofence(owner_client, fleet, vehicle):
    geofence = GeofenceFactory(fleet=fleet, vehicle_ids=[vehicle.id])

    owner_client.delete(f"/geofences/{geofence.id}")

    assert not Geofence.objects.exists()


def test_write_tells_open_apps_to_refetch(owner_client, fleet, socket_events):
    post_geofence(owner_client, fleet)

    assert [event.payload["resource"] for event in socket_events] == ["geofences"]


def test_member_lists_geofences_by_name(member_client, fleet):
    for name in ("yard", "Zoo", "Airport"):
        GeofenceFactory(fleet=fleet, name=name)

    results = member_client.get("/geofences", {"fleetId": fleet.id}).json()["results"]

    assert [geofence["name"] for geofence in results] == ["Airport", "yard", "Zoo"]


def test_deleted_vehicle_is_not_listed(member_client, fleet, vehicle):
    geofence = GeofenceFactory(fleet=fleet, vehicle_ids=[vehicle.id])
    delete_vehicle(vehicle)

    assert member_client.get(f"/geofences/{geofence.id}").json()["vehicleIds"] == []


@pytest.mark.parametrize(("role", "expected"), [("member", 403), ("non_member", 404)])
def test_only_an_owner_creates(request, fleet, role, expected):
    assert post_geofence(request.getfixturevalue(f"{role}_client"), fleet).status_code == expected


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(("role", "expected"), [("member", 403), ("non_member", 404)])
def test_only_an_owner_changes(request, geofence, method, role, expected):
    send_request = getattr(request.getfixturevalue(f"{role}_client"), method)

    assert send_request(f"/geofences/{geofence.id}").status_code == expected


def test_non_member_lists_nothing(non_member_client, fleet, geofence):
    assert non_member_client.get("/geofences", {"fleetId": fleet.id}).json()["results"] == []


def test_name_and_shape_are_encrypted_in_the_database(fleet):
    GeofenceFactory(fleet=fleet, name="Depot")

    with connection.cursor() as cursor:
        cursor.execute("SELECT name || shape FROM geofences_geofence")
        (stored,) = cursor.fetchone()

    assert [text for text in (b"Depot", b"circle") if text in stored] == []
