from celery import shared_task

from milepost.vehicles.importing.services import delete_expired_uploads


@shared_task
def delete_expired_imports() -> None:
    delete_expired_uploads()
