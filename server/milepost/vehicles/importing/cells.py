"""Converts one cell's text. A `CellError` is worded for the user."""

import re

from milepost.vehicles.models import FuelType

# Spaces of any width and apostrophes group thousands and are never a decimal mark.
GROUPING_REGEX = re.compile(r"(?<=\d)[\s'’](?=\d{3})")
AMBIGUOUS_NUMBER_REGEX = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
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


def parse_number(text: str) -> float:
    digits = GROUPING_REGEX.sub("", text)
    if AMBIGUOUS_NUMBER_REGEX.fullmatch(digits):
        raise CellError(
            f"{quote_cell(text)} could be a whole number or a decimal. Write "
            f"{re.sub('[.,]', '', digits)} without a thousands separator, or use fewer decimals."
        )
    if DECIMAL_POINT_REGEX.fullmatch(digits):
        return float(digits.replace(",", ""))
    if DECIMAL_COMMA_REGEX.fullmatch(digits):
        return float(digits.replace(".", "").replace(",", "."))
    raise CellError(f"{quote_cell(text)} is not a number. Write it in digits, without a unit.")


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
