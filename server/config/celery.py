import os

from celery import Celery
from celery.schedules import crontab
from celery.signals import task_failure, worker_process_init
from django.db import close_old_connections

from config.warm_up import warm_up_process

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.base")

INTERVAL_SECONDS_BY_TASK = {
    # Recovers the entries whose task was lost with Redis or with a worker.
    "milepost.tracking.tasks.evaluate_pending_shards": 1,
    "milepost.tracking.tasks.evaluate_offline_vehicles": 15,
    "milepost.history.tasks.rebuild_stale_summaries": 5,
    "milepost.notifications.tasks.deliver_pending_pushes": 5,
    "milepost.tracking.tasks.retry_failed_uploads": 60,
    "milepost.mail.tasks.send_pending_mail": 30,
    "milepost.maintenance.tasks.check_all_plans": 60 * 60,
}

NIGHTLY_TASKS = [
    "milepost.tracking.tasks.maintain_partitions",
    "milepost.tracking.tasks.apply_retention",
    "milepost.vehicles.tasks.delete_expired_imports",
    "milepost.accounts.tasks.delete_expired_records",
    "milepost.notifications.tasks.delete_old_pushes",
]

celery_app = Celery("milepost")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()
worker_process_init.connect(warm_up_process)
# Under CELERY_DB_REUSE_MAX, Celery itself would keep a broken connection for that many tasks.
task_failure.connect(close_old_connections)

# An interval task expires when its successor is due, so a stopped worker builds no backlog.
celery_app.conf.beat_schedule = {
    task: {"task": task, "schedule": seconds, "options": {"expires": seconds}}
    for task, seconds in INTERVAL_SECONDS_BY_TASK.items()
} | {task: {"task": task, "schedule": crontab(hour=3, minute=0)} for task in NIGHTLY_TASKS}
