from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Send `task` after the commit. A broker failure is logged and does not fail the caller.

    The message can therefore be lost: keep the work in a table that a beat task also reads.
    `arguments` are IDs only, because the broker stores them unencrypted.
    """
    transaction.on_commit(lambda: task.delay(*arguments), robust=True)
