import pytest
from hypothesis import given
from hypothesis import strategies as st

from milepost.common.geometry import Point, compute_distance_km
from milepost.places.gazetteer import describe_by_town, find_nearest_town, get_towns
from milepost.places.models import CellChunk
from milepost.places.reverse import find_street_addresses, get_cell_cache
from milepost.places.tests.factories import build_house, build_street, import_records

pytestmark = pytest.mark.django_db

LINDENWEG = build_street("Lindenweg", (52.0, 13.0), (52.0, 13.1))


def find_address(lat, lon):
    return find_street_addresses([Point(lat, lon)])[0]


def test_street_is_measured_to_its_line_and_not_its_nodes():
    import_records(LINDENWEG, build_street("Feldweg", (52.0005, 13.05), (52.001, 13.05)))

    assert find_address(52.0001, 13.05) == "Lindenweg"


def test_street_yields_to_a_nearby_house_on_it():
    import_records(LINDENWEG, build_house("Lindenweg", "7", 52.0003, 13.05))

    assert find_address(52.0, 13.05) == "Lindenweg 7"


def test_street_does_not_yield_to_a_house_on_another_street():
    import_records(LINDENWEG, build_house("Feldweg", "7", 52.0003, 13.05))

    assert find_address(52.0, 13.05) == "Lindenweg"


def test_street_does_not_yield_to_a_distant_house():
    import_records(LINDENWEG, build_house("Lindenweg", "7", 52.0, 13.051))

    assert find_address(52.0, 13.05) == "Lindenweg"


def test_house_number_comes_first_in_the_united_states():
    import_records(build_house("N Damen Ave", "1840", 41.915, -87.678))

    assert find_address(41.915, -87.678) == "1840 N Damen Ave"


@pytest.mark.parametrize(("lat", "expected"), [(51.9983, "Lindenweg"), (51.9981, None)])
def test_street_names_points_within_200_m_across_a_cell_boundary(lat, expected):
    import_records(LINDENWEG)

    assert find_address(lat, 13.05) == expected


def test_street_is_found_across_the_antimeridian():
    import_records(build_street("Coast Road", (-16.8, 179.99), (-16.8, 179.9999)))

    assert find_address(-16.8, -179.9995) == "Coast Road"


def test_features_of_several_flushes_are_all_found(monkeypatch):
    monkeypatch.setattr("milepost.places.importer.MAX_BUFFERED_FEATURES", 1)
    import_records(build_house("Am See", "1", 52.001, 13.0), build_house("Ring", "2", 52.002, 13.0))

    addresses = find_street_addresses([Point(52.001, 13.0), Point(52.002, 13.0)])

    assert addresses == ["Am See 1", "Ring 2"]


def test_import_leaves_one_chunk_per_cell(monkeypatch):
    monkeypatch.setattr("milepost.places.importer.MAX_BUFFERED_FEATURES", 1)

    import_records(
        build_house("Am See", "1", 52.004, 13.004), build_house("Ring", "2", 52.005, 13.004)
    )

    assert CellChunk.objects.count() == 1


def test_batch_fetches_all_missing_cells_in_one_query(django_assert_num_queries):
    import_records(LINDENWEG)
    get_cell_cache.cache_clear()

    with django_assert_num_queries(1):
        find_street_addresses([Point(52.0, 13 + index / 100) for index in range(20)])


def test_cached_batch_only_checks_for_a_new_import(django_assert_num_queries):
    import_records(LINDENWEG)
    points = [Point(52.0, 13.05), Point(10.0, 10.0)]
    # The second lookup detects the import, which discards the cells of the first.
    find_street_addresses(points)
    find_street_addresses(points)

    with django_assert_num_queries(1):
        find_street_addresses(points)


def test_point_at_a_town_center_takes_only_its_name():
    assert describe_by_town(Point(52.0903, 13.1677), "km") == "Luckenwalde"


@given(point=st.builds(Point, st.floats(-90, 90), st.floats(-180, 180)))
def test_no_sampled_town_is_nearer_than_the_nearest_town(point):
    sample_km = min(compute_distance_km(point, town) for town in get_towns()[::50])

    assert compute_distance_km(point, find_nearest_town(point)) <= sample_km + 0.001
