"""Reads a CSV file, as spreadsheets save it, into cells by column."""

import csv
import io
from collections import Counter
from collections.abc import Iterator
from itertools import islice
from typing import NamedTuple

from milepost.common.errors import PayloadTooLarge, Unprocessable
from milepost.vehicles.importing.columns import (
    LABELS,
    REQUIRED_COLUMNS,
    Column,
    ColumnName,
    match_heading,
)

MAX_ROW_COUNT = 5_000
MAX_ROWS_ABOVE_HEADER = 20
DELIMITERS = ",;\t|"


class InvalidFile(Unprocessable):
    default_code = "invalid_file"


class Header(NamedTuple):
    row_number: int
    delimiter: str
    headings: list[str]
    columns_by_index: dict[int, Column]


class TableRow(NamedTuple):
    """`number` counts from 1, as a spreadsheet shows it."""

    number: int
    cells: dict[ColumnName, str]
    has_surplus_cells: bool


class Table(NamedTuple):
    columns: dict[ColumnName, Column]
    ignored_headings: list[str]
    rows: list[TableRow]


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise InvalidFile(
            "This file is not UTF-8 text. In your spreadsheet, choose Save As, then CSV UTF-8."
        ) from None


def read_records(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    try:
        for row_number, record in enumerate(reader, start=1):
            yield row_number, [cell.strip() for cell in record]
    except csv.Error:
        raise InvalidFile(
            f"A cell that ends on line {reader.line_num:,} is too long. Look above it for a "
            "quotation mark that is never closed."
        ) from None


def find_header(text: str) -> Header:
    """Return the row, and the delimiter, that name the most columns."""
    leading_text = "".join(islice(io.StringIO(text, newline=""), MAX_ROWS_ABOVE_HEADER + 1))
    header = Header(0, ",", [], {})
    for delimiter in DELIMITERS:
        for row_number, headings in read_records(leading_text[: csv.field_size_limit()], delimiter):
            columns_by_index = {
                index: column
                for index, heading in enumerate(headings)
                if (column := match_heading(heading))
            }
            if len(columns_by_index) > len(header.columns_by_index):
                header = Header(row_number, delimiter, headings, columns_by_index)
    return header


def validate_header(header: Header) -> None:
    counts = Counter(column.name for column in header.columns_by_index.values())
    if not counts:
        raise InvalidFile(
            "The column headings were not found. Start from the template, and save it as CSV UTF-8."
        )
    if missing_labels := [LABELS[name] for name in REQUIRED_COLUMNS if name not in counts]:
        raise InvalidFile(
            f"Row {header.row_number} has no heading for: {', '.join(missing_labels)}. "
            "Add what is missing, or start from the template."
        )
    name, count = counts.most_common(1)[0]
    if count > 1:
        raise InvalidFile(f"{count} columns hold the {LABELS[name]}. Keep only one of them.")


def read_rows(text: str, header: Header) -> Iterator[TableRow]:
    for row_number, record in islice(read_records(text, header.delimiter), header.row_number, None):
        if any(record) and record != header.headings:
            cells = {
                column.name: record[index]
                for index, column in header.columns_by_index.items()
                if index < len(record) and record[index]
            }
            yield TableRow(row_number, cells, any(record[len(header.headings) :]))


def read_table(content: bytes) -> Table:
    text = decode_text(content)
    header = find_header(text)
    validate_header(header)
    rows = list(islice(read_rows(text, header), MAX_ROW_COUNT + 1))
    if len(rows) > MAX_ROW_COUNT:
        raise PayloadTooLarge(
            f"This file has more than {MAX_ROW_COUNT:,} vehicles. Split it into smaller files."
        )
    if not rows:
        raise InvalidFile("This file has no vehicles. Add one row for each below the headings.")
    return Table(
        columns={column.name: column for column in header.columns_by_index.values()},
        ignored_headings=[
            heading
            for index, heading in enumerate(header.headings)
            if heading and index not in header.columns_by_index
        ],
        rows=rows,
    )
