from django.db import migrations

from milepost.common.policies import VEHICLE_MEMBER, VEHICLE_OWNER, protect_table


class Migration(migrations.Migration):
    dependencies = [("maintenance", "0001_initial"), ("vehicles", "0002_policies")]

    operations = [
        protect_table("maintenance_maintenanceplan", read=VEHICLE_MEMBER, write=VEHICLE_OWNER),
        protect_table(
            "maintenance_servicerecord",
            read=VEHICLE_MEMBER,
            write=VEHICLE_OWNER,
            insert=VEHICLE_MEMBER,
        ),
    ]
