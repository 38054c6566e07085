import pytest
from hypothesis import given
from hypothesis import strategies as st

from milepost.common.geometry import Point
from milepost.places.search import MAX_RESULTS, search_places
from milepost.places.tests.factories import build_house, build_street, import_records
from milepost.testing.trackers import build_fix, send_fixes

pytestmark = pytest.mark.django_db

CHICAGO = Point(41.9, -87.65)


def search_names(query):
    return [place.name for place in search_places(query, CHICAGO)]


@pytest.fixture
def _streets():
    import_records(
        build_house("North Damen Avenue", "1840", 41.915, -87.678),
        build_house("North Damen Avenue", "1840A", 41.9151, -87.678),
        build_house("North Damen Avenue", "1900B", 41.916, -87.678),
        build_house("W 35th St", "20", 41.831, -87.628),
        build_house("W Roosevelt Rd", "35", 41.867, -87.629),
        build_street("Route 66", (41.88, -87.63), (41.88, -87.631)),
        build_street("Große Straße", (52.0, 13.0), (52.0, 13.001)),
        build_street("Rue de l’Église-Sainte-Hélène", (48.0, 2.0), (48.0, 2.001)),
    )


@pytest.mark.usefixtures("_streets")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("1840 North Damen Avenue", "1840 North Damen Avenue"),
        ("north damen avenue 1840", "1840 North Damen Avenue"),
        ("1840 N Damen Ave", "1840 North Damen Avenue"),
        ("1840 dam", "1840 North Damen Avenue"),
        ("1840a damen", "1840A North Damen Avenue"),
        ("1900 damen", "1900B North Damen Avenue"),
        ("damen 1840 chicago", "1840 North Damen Avenue"),
        ("1840 N Damen Ave, Chicago, IL 60647", "1840 North Damen Avenue"),
        ("9999 damen", "North Damen Avenue"),
        ("West 35th Street", "W 35th St"),
        ("20 w 35th st", "20 W 35th St"),
        ("route 66", "Route 66"),
        ("GROSSE STRASSE", "Große Straße"),
        ("eglise sainte helene", "Rue de l’Église-Sainte-Hélène"),
    ],
)
def test_query_finds_the_address(query, expected):
    assert search_names(query) == [expected]


@pytest.mark.usefixtures("_streets")
def test_town_name_alone_does_not_list_its_streets():
    assert search_names("chicago") == ["Chicago"]


def test_town_is_found_without_an_import_and_without_accents():
    assert search_names("lodz") == ["Łódź"]


def test_largest_town_of_a_name_is_listed_after_nearer_ones():
    areas = [place.area for place in search_places("paris", CHICAGO)]

    assert (areas[0], areas[-1]) == ("Illinois, United States", "France")


@given(query=st.text(max_size=200) | st.text("&|!():*'\\<-> 1a,", max_size=20))
def test_any_text_is_a_valid_query(query):
    assert len(search_places(query, CHICAGO)) <= MAX_RESULTS


def test_response_has_the_name_area_and_position(member_client):
    import_records(build_house("Lindenweg", "7", 52.09, 13.17))

    response = member_client.get("/places", {"q": "Lindenweg 7"})

    assert response.json() == {
        "results": [
            {"name": "Lindenweg 7", "area": "Luckenwalde, Germany", "lat": 52.09, "lon": 13.17}
        ],
        "next": None,
    }


@pytest.mark.parametrize("lat", [48.0, 52.0])
def test_place_nearest_to_the_vehicles_comes_first(member_client, vehicle, lat):
    import_records(*(build_house("Lindenweg", "7", house_lat, 13.0) for house_lat in (48.0, 52.0)))
    send_fixes(vehicle, build_fix(vehicle, lat=lat))

    response = member_client.get("/places", {"q": "Lindenweg"})

    assert response.json()["results"][0]["lat"] == lat


def test_fleet_without_positions_is_located_by_its_time_zone(member_client, fleet):
    fleet.time_zone = "Europe/Paris"
    fleet.save()

    response = member_client.get("/places", {"q": "Paris", "fleetId": fleet.id})

    assert response.json()["results"][0]["area"] == "France"


def test_non_member_cannot_rank_by_the_fleet(non_member_client, fleet):
    assert non_member_client.get("/places", {"q": "Paris", "fleetId": fleet.id}).status_code == 404


def test_search_needs_a_sign_in(anonymous_client):
    assert anonymous_client.get("/places", {"q": "Paris"}).status_code == 401


@pytest.mark.parametrize("query", ["", "a", "a" * 201, "a\x00b"])
def test_unusable_query_is_a_field_error(member_client, query):
    assert list(member_client.get("/places", {"q": query}).json()["fieldErrors"]) == ["q"]
