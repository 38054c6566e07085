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


class Migration(migrations.Migration):
    dependencies = [("tracking", "0001_initial"), ("vehicles", "0002_policies")]

    operations = [
        migrations.RunSQL(PARTITION_POSITIONS, migrations.RunSQL.noop),
        protect_table("tracking_position", read=VEHICLE_MEMBER),
        protect_table("tracking_livestate", read=VEHICLE_MEMBER),
        protect_table("tracking_outboxentry", read=NOBODY),
        protect_table("tracking_uptimeperiod", read=NOBODY),
    ]
