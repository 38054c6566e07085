from django.db import migrations

from milepost.common.policies import VEHICLE_MEMBER, VEHICLE_OWNER, protect_table


class Migration(migrations.Migration):
    dependencies = [("fuel", "0001_initial"), ("vehicles", "0002_policies")]

    operations = [
        protect_table(
            "fuel_fuelentry",
            read=VEHICLE_MEMBER,
            insert=VEHICLE_MEMBER,
            update=f"({VEHICLE_MEMBER} AND deleted_at IS NULL) OR {VEHICLE_OWNER}",
            delete=VEHICLE_OWNER,
        )
    ]
