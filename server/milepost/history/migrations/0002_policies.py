from django.db import migrations

from milepost.common.policies import NOBODY, VEHICLE_MEMBER, protect_table


class Migration(migrations.Migration):
    dependencies = [("history", "0001_initial")]

    operations = [
        protect_table("history_trip", read=VEHICLE_MEMBER),
        protect_table("history_routechunk", read=VEHICLE_MEMBER),
        protect_table("history_idleperiod", read=VEHICLE_MEMBER),
        protect_table("history_stop", read=VEHICLE_MEMBER),
        protect_table("history_signalgap", read=VEHICLE_MEMBER),
        protect_table("history_vehicledailysummary", read=VEHICLE_MEMBER),
        protect_table("history_stalesummaryrange", read=NOBODY),
    ]
