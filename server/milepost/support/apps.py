from django.apps import AppConfig

from milepost.mail.signals import delivery_attempted


class SupportConfig(AppConfig):
    name = "milepost.support"

    def ready(self) -> None:
        from milepost.support.services import record_delivery

        delivery_attempted.connect(record_delivery)
