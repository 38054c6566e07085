from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from milepost.vehicles.importing.cells import CellError, parse_device_id, parse_number
from milepost.vehicles.importing.table import InvalidFile, read_table

CLEAN_FILE = "Name,Plate,Device ID,Speed limit\nCitroën,IL 1,T1,80\n"
EXPECTED_CELLS = {"name": "Citroën", "plate": "IL 1", "deviceId": "T1", "speedLimitKmh": "80"}


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_FILE.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", " , "), id="padding"),
        pytest.param(CLEAN_FILE.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN_FILE.replace("\n", "\n,,,\n\n"), id="empty rows"),
        pytest.param(CLEAN_FILE.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(f"\ufeff{CLEAN_FILE}", id="byte order mark"),
        pytest.param(f"Vehicle,,,\n\n{CLEAN_FILE}", id="title row"),
        pytest.param(f"sep=;\n{CLEAN_FILE.replace(',', ';')}", id="separator line"),
        pytest.param("speedLimitKmh,IMEI,PLATE,vehicle_name\n80,T1,IL 1,Citroën", id="headings"),
    ],
)
def test_spreadsheet_form_reads_like_the_clean_file(text):
    assert [row.cells for row in read_table(text.encode()).rows] == [EXPECTED_CELLS]


def test_row_number_counts_title_and_empty_rows():
    assert read_table(f"Fleet\n\n{CLEAN_FILE}".encode()).rows[0].number == 4


def test_unknown_column_is_reported():
    table = read_table(CLEAN_FILE.replace("limit", "limit,Driver").encode())

    assert table.ignored_headings == ["Driver"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (CLEAN_FILE.encode("cp1252"), "not UTF-8 text"),
        (CLEAN_FILE.encode("utf-16"), "not UTF-8 text"),
        (b"Van,IL 1,T1,80", "headings were not found"),
        (b"Name,Plate\nVan,IL 1", "no heading for: Device ID, Speed limit"),
        (b"Name,Plate,Device ID,IMEI,Speed limit", "2 columns hold the Device ID"),
        (b"Name,Plate,Device ID,Speed limit", "has no vehicles"),
        pytest.param(f'{CLEAN_FILE}"{"x" * 200_000}'.encode(), "never closed", id="open quote"),
    ],
)
def test_unreadable_file_names_the_cause(content, expected_message):
    with pytest.raises(InvalidFile, match=expected_message):
        read_table(content)


@given(st.binary() | st.text(',;"\n\r\x00 a1').map(lambda text: (CLEAN_FILE + text).encode()))
def test_any_content_is_read_or_refused(content):
    with suppress(InvalidFile):
        read_table(content)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("52318.5", 52_318.5),
        ("52318,5", 52_318.5),
        ("52,318.5", 52_318.5),
        ("52.318,5", 52_318.5),
        ("52\u202f318,5", 52_318.5),
        ("52'318.5", 52_318.5),
        ("52318,125", 52_318.125),
        ("0,125", 0.125),
        ("1,052,318", 1_052_318),
        ("1.052.318", 1_052_318),
        ("10,52,318", 1_052_318),
    ],
)
def test_number_is_read_in_any_locale(text, expected):
    assert parse_number(text) == expected


@pytest.mark.parametrize("text", ["52,318", "52.318", "nan", "1e5", "5,2,3", "80 mph"])
def test_ambiguous_or_malformed_number_is_refused(text):
    with pytest.raises(CellError):
        parse_number(text)


@pytest.mark.parametrize("text", ["8.6E+14", "8,61234E+14", "8.6e14", "9E+14", "861234567.00"])
def test_device_id_formatted_as_a_number_is_refused(text):
    with pytest.raises(CellError, match="Your spreadsheet turned this ID"):
        parse_device_id(text)


def test_hexadecimal_device_id_is_kept():
    assert parse_device_id("1E45") == "1E45"
