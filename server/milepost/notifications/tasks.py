from celery import shared_task

from milepost.notifications.mail_fallback import mail_due_pushes
from milepost.notifications.pushes import delete_expired_pushes


@shared_task
def deliver_pending_pushes() -> None:
    mail_due_pushes()


@shared_task
def delete_old_pushes() -> None:
    delete_expired_pushes()
