from django.db import migrations

from milepost.common.policies import FLEET_MEMBER, FLEET_OWNER, protect_table


class Migration(migrations.Migration):
    dependencies = [("fleets", "0002_policies"), ("vehicles", "0001_initial")]

    operations = [protect_table("vehicles_vehicle", read=FLEET_MEMBER, write=FLEET_OWNER)]
