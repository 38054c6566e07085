"""Finds towns, streets and house numbers by text."""

import re
from collections.abc import Iterable
from functools import cache
from heapq import nsmallest
from math import cos, radians

from django.contrib.postgres.search import SearchQuery
from django.db.models import F, QuerySet, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Abs, Least

from milepost.common.geometry import Point, compute_distance_km
from milepost.common.structs import CamelStruct
from milepost.places.gazetteer import get_towns
from milepost.places.models import House, Street
from milepost.places.text import format_house_address, join_words, normalize_text, split_words

MAX_RESULTS = 10
MAX_TOWN_RESULTS = 4
MAX_WORDS = 12
MAX_ADDRESS_PARTS = 4
# A house number is looked for on this many matching streets, the nearest first.
MAX_CANDIDATE_STREETS = 200
# 12, 12a, 12 bis, 12-14 or 12/3, but not 12th.
HOUSE_NUMBER_PATTERN = re.compile(r"\b(\d+)(?:[a-z]|[-/]\d+[a-z]?| ?bis| ?ter)?\b")

ABBREVIATIONS = {
    "avenue": "ave",
    "boulevard": "blvd",
    "court": "ct",
    "drive": "dr",
    "highway": "hwy",
    "lane": "ln",
    "parkway": "pkwy",
    "place": "pl",
    "road": "rd",
    "saint": "st",
    "street": "st",
    "north": "n",
    "east": "e",
    "south": "s",
    "west": "w",
}


class Place(CamelStruct):
    name: str
    # The town, state and country, which tell equal names apart.
    area: str
    lat: float
    lon: float


def build_word_query(word: str) -> str:
    """Return a tsquery for a word that starts with `word`, or abbreviates or expands it."""
    synonyms = [long for long, short in ABBREVIATIONS.items() if short == word]
    if word in ABBREVIATIONS:
        synonyms.append(ABBREVIATIONS[word])
    return f"({' | '.join([f'{word}:*', *synonyms])})"


def build_squared_distance(center: Point) -> Combinable:
    """Return an expression that orders rows with `lat` and `lon` by distance from `center`."""
    # Rounded, as PostgreSQL raises an underflow when it squares a value such as 1e-200.
    lat, lon = round(center.lat, 5), round(center.lon, 5)
    lon_delta = Abs(F("lon") - lon)
    east = Least(lon_delta, Value(360.0) - lon_delta) * cos(radians(lat))
    north = F("lat") - lat
    return east * east + north * north


def filter_streets(words: list[str], center: Point) -> QuerySet[Street]:
    """Return the streets that match all `words`, one or more by name, the nearest first."""
    if not words:
        return Street.objects.none()
    word_queries = [build_word_query(word) for word in words]
    streets = Street.objects.filter(
        search_vector=SearchQuery(" & ".join(word_queries), config="simple", search_type="raw"),
        name_vector=SearchQuery(" | ".join(word_queries), config="simple", search_type="raw"),
    )
    return streets.order_by(build_squared_distance(center))


def search_streets(words: list[str], center: Point) -> list[Place]:
    rows = filter_streets(words, center).values("name", "area", "lat", "lon")
    return [Place(**row) for row in rows[:MAX_RESULTS]]


def search_houses(number: re.Match[str], street_words: list[str], center: Point) -> list[Place]:
    """Return the houses with `number`, or else those with its digits, such as 12a for 12."""
    streets = filter_streets(street_words, center).values("id")[:MAX_CANDIDATE_STREETS]
    houses = House.objects.filter(street__in=streets, number_digits=number.group(1))
    nearest = houses.select_related("street").order_by(build_squared_distance(center))
    candidates = list(nearest[:MAX_CANDIDATE_STREETS])
    typed_number = "".join(split_words(number.group()))
    exact = [house for house in candidates if "".join(split_words(house.number)) == typed_number]
    return [
        Place(
            name=format_house_address(house.number, house.street.name, house.street.country_code),
            area=house.street.area,
            lat=house.lat,
            lon=house.lon,
        )
        for house in exact or candidates
    ]


@cache
def get_town_texts() -> list[str]:
    """Return " name words | area words" for each town. A space precedes every word."""
    join_area_words = cache(join_words)
    return [f" {join_words(town.name)} | {join_area_words(town.area)}" for town in get_towns()]


def search_towns(words: list[str], center: Point) -> list[Place]:
    """Return the nearest matching towns and the largest one, however far away it is."""
    first, *others = (f" {word}" for word in words)
    towns = [
        town
        for town, text in zip(get_towns(), get_town_texts(), strict=True)
        if first in text
        and text.index(first) < text.index("|")
        and all(other in text for other in others)
    ]
    # "Paris" hides "Paris 12e Arrondissement".
    towns = [town for town in towns if set(split_words(town.name)) <= set(words)] or towns
    nearest = nsmallest(
        MAX_TOWN_RESULTS - 1, towns[1:], key=lambda town: compute_distance_km(center, town)
    )
    return [
        Place(name=town.name, area=town.area, lat=town.lat, lon=town.lon)
        for town in towns[:1] + nearest
    ]


def sort_distinct(places: Iterable[Place], center: Point) -> list[Place]:
    """Sort by distance, and keep only the nearest of places that read the same."""
    distinct: dict[tuple[str, str], Place] = {}
    for place in sorted(places, key=lambda place: compute_distance_km(center, place)):
        distinct.setdefault((place.name, place.area), place)
    return list(distinct.values())


def search_addresses(text: str, center: Point) -> list[Place]:
    """Try the first and the last number of `text` as a house number, and as part of a name."""
    numbers = list(HOUSE_NUMBER_PATTERN.finditer(text))
    readings = [
        (number, split_words(f"{text[: number.start()]} {text[number.end() :]}"))
        for number in numbers[:1] + numbers[1:][-1:]
    ]
    places = search_streets(split_words(text), center)
    for number, street_words in readings:
        places += search_houses(number, street_words, center)
    if not places and readings:
        return search_streets(readings[0][1], center)
    return places


def search_places(query: str, center: Point) -> list[Place]:
    """Return the places that match `query`, the nearest to `center` first.

    While nothing matches, the last comma-separated part, such as a postcode, is dropped.
    """
    parts = normalize_text(query).split(",")[:MAX_ADDRESS_PARTS]
    for part_count in range(len(parts), 0, -1):
        text = " ".join(parts[:part_count])
        words = split_words(text)
        if not 0 < len(words) <= MAX_WORDS:
            continue
        towns = search_towns(words, center)
        addresses = sort_distinct(search_addresses(text, center), center)
        if towns or addresses:
            return sort_distinct(towns + addresses[: MAX_RESULTS - len(towns)], center)
    return []
