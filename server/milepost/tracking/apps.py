from django.apps import AppConfig
from django.db import connection
from django.db.models.signals import post_migrate

from milepost.tracking.partitions import POSITION_TABLE, create_partitions


def create_partitions_after_migrate(**signal_arguments: object) -> None:
    if POSITION_TABLE in connection.introspection.table_names():
        create_partitions()


class TrackingConfig(AppConfig):
    name = "milepost.tracking"

    def ready(self) -> None:
        post_migrate.connect(create_partitions_after_migrate, sender=self)
