"""Monthly partitions of the position table."""

from datetime import UTC, datetime

from dateutil.relativedelta import relativedelta
from django.db import connection
from django.utils import timezone

POSITION_TABLE = "tracking_position"
RETENTION_MONTHS = 13
MONTHS_AHEAD = 3


def get_retention_cutoff(now: datetime) -> datetime:
    return now - relativedelta(months=RETENTION_MONTHS)


def create_partitions() -> None:
    """Create the missing partitions from the retention cutoff to MONTHS_AHEAD from now."""
    this_month = timezone.now().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    with connection.cursor() as cursor:
        for month_offset in range(-RETENTION_MONTHS, MONTHS_AHEAD + 1):
            start = this_month + relativedelta(months=month_offset)
            cursor.execute(
                f"CREATE TABLE IF NOT EXISTS {POSITION_TABLE}_{start:%Y_%m} "
                f"PARTITION OF {POSITION_TABLE} FOR VALUES FROM (%s) TO (%s)",
                [start, start + relativedelta(months=1)],
            )


def drop_partitions(cutoff: datetime) -> None:
    """Drop the partitions of the months that ended by `cutoff`."""
    with connection.cursor() as cursor:
        tables = connection.introspection.get_table_list(cursor)
        for name in (table.name for table in tables if table.name.startswith(f"{POSITION_TABLE}_")):
            start = datetime.strptime(name, f"{POSITION_TABLE}_%Y_%m").replace(tzinfo=UTC)
            if start + relativedelta(months=1) <= cutoff:
                cursor.execute(f"DROP TABLE {name}")
