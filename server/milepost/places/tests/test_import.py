from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from milepost.common.geometry import Point
from milepost.places.models import House, Street
from milepost.places.reverse import find_street_addresses
from milepost.places.tests.factories import write_osm_file

pytestmark = pytest.mark.django_db

STREET_TAGS = {"highway": "residential", "name": "Lindenweg"}
HOUSE_TAGS = {"addr:street": "Lindenweg", "addr:housenumber": "7"}
LINE = [(52.0, 13.0), (52.0, 13.01)]


@pytest.fixture
def path(tmp_path):
    return tmp_path / "region.osm.pbf"


def run_import(path, **options):
    output = StringIO()
    call_command("import_places", path, stdout=output, **{"verbosity": 0, **options})
    return output.getvalue()


def find_address(lat, lon):
    return find_street_addresses([Point(lat, lon)])[0]


def test_import_reports_what_it_stored(path):
    write_osm_file(path, nodes=[(HOUSE_TAGS, (52.0002, 13.0))], ways=[(STREET_TAGS, LINE)])

    assert run_import(path) == "Imported 1 streets and 1 house numbers as region region.osm.pbf.\n"


def test_import_shows_a_progress_bar(path, capsys):
    run_import(write_osm_file(path, ways=[(STREET_TAGS, LINE)]), verbosity=1)

    assert "100%" in capsys.readouterr().err


def test_building_is_addressed_at_its_center(path):
    outline = [(52.0, 13.0), (52.0, 13.0002), (52.0002, 13.0002), (52.0002, 13.0), (52.0, 13.0)]

    run_import(write_osm_file(path, ways=[(HOUSE_TAGS, outline)]))

    assert House.objects.values_list("lat", "lon").get() == pytest.approx((52.0001, 13.0001))


def test_unnamed_road_takes_its_reference(path):
    run_import(write_osm_file(path, ways=[({"highway": "motorway", "ref": "A 9"}, LINE)]))

    assert find_address(52.0, 13.005) == "A 9"


def test_footway_does_not_name_a_position(path):
    run_import(write_osm_file(path, ways=[({"highway": "footway", "name": "Uferweg"}, LINE)]))

    assert find_address(52.0, 13.005) is None


def test_clipped_way_keeps_its_remaining_segments(path):
    run_import(write_osm_file(path, ways=[(STREET_TAGS, [None, *LINE, None])]))

    assert find_address(52.0, 13.005) == "Lindenweg"


def test_clipped_way_is_not_joined_across_its_missing_nodes(path):
    line = [*LINE, None, (52.0, 13.03), (52.0, 13.04)]

    run_import(write_osm_file(path, ways=[(STREET_TAGS, line)]))

    assert find_address(52.0, 13.02) is None


def test_way_with_no_remaining_node_is_skipped(path):
    ways = [(STREET_TAGS, LINE), ({**STREET_TAGS, "name": "Fernweg"}, [None, None])]

    run_import(write_osm_file(path, ways=ways))

    assert Street.objects.get().name == "Lindenweg"


def test_second_import_adds_no_duplicates(path):
    write_osm_file(path, nodes=[(HOUSE_TAGS, (52.0002, 13.0))], ways=[(STREET_TAGS, LINE)])
    run_import(path)

    run_import(path)

    assert (Street.objects.count(), House.objects.count()) == (1, 1)


def test_cached_lookup_sees_a_later_import(path):
    run_import(write_osm_file(path, ways=[(STREET_TAGS, LINE)]))
    find_address(52.0, 13.005)

    run_import(write_osm_file(path, ways=[({**STREET_TAGS, "name": "Eichenweg"}, LINE)]))

    assert find_address(52.0, 13.005) == "Eichenweg"


def test_import_keeps_other_regions(path):
    run_import(write_osm_file(path, ways=[(STREET_TAGS, LINE)]), region="north")

    run_import(write_osm_file(path, nodes=[(HOUSE_TAGS, (48.0, 11.0))]), region="south")

    assert find_address(52.0, 13.005) == "Lindenweg"


def test_control_characters_in_a_name_become_spaces(path):
    run_import(write_osm_file(path, ways=[({**STREET_TAGS, "name": "Am\x1e\x1fSee"}, LINE)]))

    assert find_address(52.0, 13.005) == "Am See"


def test_missing_file_is_a_clear_error(path):
    with pytest.raises(CommandError, match="is not a file"):
        run_import(path)


@pytest.mark.parametrize("name", ["region.osm.pbf", "region.osm", "region.txt"])
def test_file_of_another_format_is_a_clear_error(tmp_path, name):
    (tmp_path / name).write_text("<html>Not found</html>")

    with pytest.raises(CommandError, match="as an OpenStreetMap file"):
        run_import(tmp_path / name)


def test_file_without_streets_keeps_the_previous_import(path):
    run_import(write_osm_file(path, ways=[(STREET_TAGS, LINE)]))

    with pytest.raises(CommandError, match="Nothing was changed"):
        run_import(write_osm_file(path))

    assert find_address(52.0, 13.005) == "Lindenweg"
