from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction
from tqdm import tqdm

from milepost.places.importer import import_region
from milepost.places.osm import InvalidOsmFileError, count_elements, read_records


class Command(BaseCommand):
    help = "Import streets and house numbers from an OpenStreetMap extract (.osm.pbf or .osm)."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path, help="the extract")
        parser.add_argument(
            "--region",
            help="the import replaces earlier data of this name (default: the file's name)",
        )

    @transaction.atomic
    def handle(self, *, path: Path, region: str | None, verbosity: int, **options: Any) -> None:
        if not path.is_file():
            raise CommandError(f"{path} is not a file.")
        name = region or path.name
        try:
            with tqdm(
                read_records(path),
                total=count_elements(path),
                desc=name,
                unit=" elements",
                disable=verbosity == 0,
            ) as records:
                summary = import_region(name, filter(None, records))
        except InvalidOsmFileError as error:
            raise CommandError(str(error)) from error
        if summary.street_count == 0:
            raise CommandError(f"{path} has no named street and no address. Nothing was changed.")
        self.stdout.write(
            f"Imported {summary.street_count:,} streets and {summary.house_count:,} house numbers "
            f"as region {name}."
        )
