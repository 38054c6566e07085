"""Converts one cell's text. A `CellError` is worded for the user."""

import re
from collections.abc import Iterable

from milepost.vehicles.models import FuelType

# Spaces of any width and apostrophes group thousands and are never a decimal mark.
GROUPING_REGEX = re.compile(r"(?<=\d)[\s'’](?=\d{3})")
DECIMAL_POINT_REGEX = re.compile(r"-?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?", re.ASCII)
DECIMAL_COMMA_REGEX = re.compile(r"-?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?", re.ASCII)
# Without a decimal mark or a plus sign, text such as 12E4 can be a hexadecimal ID.
SCIENTIFIC_NOTATION_REGEX = re.compile(r"\d([.,]\d+E\+?|E\+)\d+", re.IGNORECASE)
ZERO_DECIMALS_REGEX = re.compile(r"\d+[.,]0+")
FUEL_TYPES_BY_ALIAS = {"gasoline": FuelType.PETROL, "ev": FuelType.ELECTRIC}
MAX_QUOTED_LENGTH = 30


class CellError(ValueError):
    pass


def quote_cell(text: str) -> str:
    return f"“{text[:MAX_QUOTED_LENGTH]}…”" if len(text) > MAX_QUOTED_LENGTH else f"“{text}”"


def list_interpretations(text: str) -> dict[str, float]:
    """Return the value of `text` by each decimal mark with which it is a number."""
    digits = GROUPING_REGEX.sub("", text)
    values_by_mark = {}
    if DECIMAL_POINT_REGEX.fullmatch(digits):
        values_by_mark["."] = float(digits.replace(",", ""))
    if DECIMAL_COMMA_REGEX.fullmatch(digits):
        values_by_mark[","] = float(digits.replace(".", "").replace(",", "."))
    return values_by_mark


def find_decimal_mark(texts: Iterable[str]) -> str | None:
    """Return the decimal mark that the unambiguous numbers among `texts` agree on."""
    marks = {
        mark
        for values_by_mark in map(list_interpretations, texts)
        for mark in values_by_mark
        if len(values_by_mark) == 1
    }
    return marks.pop() if len(marks) == 1 else None


def parse_number(text: str, decimal_mark: str | None = None) -> float:
    values_by_mark = list_interpretations(text)
    if decimal_mark in values_by_mark:
        return values_by_mark[decimal_mark]
    values = set(values_by_mark.values())
    if not values:
        raise CellError(f"{quote_cell(text)} is not a number. Write it in digits, without a unit.")
    if len(values) > 1:
        raise CellError(
            f"{quote_cell(text)} could be a whole number or a decimal. Write {max(values):.0f} "
            "without a thousands separator, or use fewer decimals."
        )
    return values.pop()


def parse_device_id(text: str) -> str:
    if SCIENTIFIC_NOTATION_REGEX.fullmatch(text) or ZERO_DECIMALS_REGEX.fullmatch(text):
        raise CellError(
            f"Your spreadsheet turned this ID into the number {text}. Format the column as text, "
            "enter the ID again and save."
        )
    return text


def parse_fuel_type(text: str) -> str:
    fuel_type = FUEL_TYPES_BY_ALIAS.get(text.lower(), text.lower())
    if fuel_type not in FuelType.values:
        raise CellError(f"{quote_cell(text)} is not petrol, diesel, electric or other.")
    return fuel_type
