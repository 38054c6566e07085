from typing import Any

from django.apps import AppConfig
from django.db.models.signals import post_migrate


def store_towns_after_migrate(**kwargs: Any) -> None:
    from milepost.places.towns import store_towns

    # The table is absent when `migrate` stops short of this app's migrations.
    if "townlist" in kwargs.get("apps", kwargs["app_config"].apps).all_models["places"]:
        store_towns()


class PlacesConfig(AppConfig):
    name = "milepost.places"

    def ready(self) -> None:
        post_migrate.connect(store_towns_after_migrate, sender=self)
