from django.db import migrations

from milepost.common.policies import NOBODY, VEHICLE_MEMBER, protect_table

# Django cannot declare a partitioned table. Grants and policies go on the parent only.
PARTITION_POSITIONS = """
DROP TABLE tracking_position;
CREATE TABLE tracking_position (
    vehicle_id uuid NOT NULL,
    ts timestamptz NOT NULL,
    fix bytea NOT NULL,
    PRIMARY KEY (vehicle_id, ts)
) PARTITION BY RANGE (ts);
"""

# Each fix rewrites these rows. Free space lets a new version stay in its page without an index
# update, and the TOAST target keeps an encrypted state inline with no attempt to compress it.
TUNE_STATE_TABLES = """
ALTER TABLE tracking_livestate SET (fillfactor = 40);
ALTER TABLE tracking_evaluationstate SET (fillfactor = 40, toast_tuple_target = 8160);
"""


class Migration(migrations.Migration):
    dependencies = [("tracking", "0001_initial"), ("vehicles", "0002_policies")]

    operations = [
        migrations.RunSQL(PARTITION_POSITIONS, migrations.RunSQL.noop),
        migrations.RunSQL(TUNE_STATE_TABLES, migrations.RunSQL.noop),
        protect_table("tracking_position", read=VEHICLE_MEMBER),
        protect_table("tracking_livestate", read=VEHICLE_MEMBER),
        protect_table("tracking_evaluationstate", read=VEHICLE_MEMBER),
        protect_table("tracking_checkpoint", read=NOBODY),
        protect_table("tracking_failedupload", read=NOBODY),
        protect_table("tracking_outboxentry", read=NOBODY),
        protect_table("tracking_uptimeperiod", read=NOBODY),
    ]
