from typing import Any

from django.apps import apps
from django.core.management import BaseCommand

from milepost.operations.key_rotation import list_encrypted_field_names, reencrypt_model


class Command(BaseCommand):
    help = "Re-encrypts every stored value with the first key of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        for model in filter(list_encrypted_field_names, apps.get_models()):
            self.stdout.write(f"{model._meta.label}: {reencrypt_model(model)} rows re-encrypted")
