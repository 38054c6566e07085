from django.apps import AppConfig

from milepost.mail.signals import delivery_attempted


class FleetsConfig(AppConfig):
    name = "milepost.fleets"

    def ready(self) -> None:
        from milepost.fleets.invitations import record_delivery

        delivery_attempted.connect(record_delivery)
