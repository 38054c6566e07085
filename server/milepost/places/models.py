"""Public map data. It belongs to no fleet, so it is not encrypted."""

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models

from milepost.common.models import BaseModel


class TownList(models.Model):
    """The GeoNames towns, packed into one row that a process reads once."""

    source_version = models.CharField(primary_key=True)
    packed_towns = models.BinaryField()


class Region(BaseModel):
    """One imported OpenStreetMap file. Importing it again gives it a new ID."""

    name = models.CharField(unique=True)


class CellChunk(models.Model):
    """Packed `cells.Feature` values near one grid cell. A cell has one chunk per region."""

    region = models.ForeignKey(Region, on_delete=models.CASCADE, related_name="+")
    cell_id = models.BigIntegerField(db_index=True)
    segments = models.BinaryField()
    labels = models.BinaryField()


class Street(models.Model):
    """The ways and addresses that share a street name and a nearest town, for search."""

    # A hash of the region, name and town, so that an import needs no lookup table in memory.
    id = models.BigIntegerField(primary_key=True)
    region = models.ForeignKey(Region, on_delete=models.CASCADE, related_name="+")
    name = models.CharField()
    # "Logan Square, Illinois, United States".
    area = models.CharField()
    country_code = models.CharField()
    lat = models.FloatField()
    lon = models.FloatField()
    # Normalized words. A match needs at least one of the name.
    name_words = models.CharField()
    town_words = models.CharField()
    search_vector = models.GeneratedField(
        expression=SearchVector("name_words", "town_words", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )
    # A separate vector, because an index stores no weights and would return the whole town.
    name_vector = models.GeneratedField(
        expression=SearchVector("name_words", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        indexes = [GinIndex(fields=["search_vector", "name_vector"], name="street_by_words")]


class House(models.Model):
    # No constraint: it would queue a deferred check for each of millions of imported rows.
    street = models.ForeignKey(
        Street, on_delete=models.DO_NOTHING, db_constraint=False, db_index=False, related_name="+"
    )
    number = models.CharField()
    # The first run of digits in `number`, so that "12" also finds "12a" and "12 bis".
    number_digits = models.CharField()
    lat = models.FloatField()
    lon = models.FloatField()

    class Meta:
        indexes = [models.Index(fields=["street", "number_digits"], name="house_by_number")]
