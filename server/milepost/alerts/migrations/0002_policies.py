from django.db import migrations

from milepost.common.policies import FLEET_MEMBER, protect_table


class Migration(migrations.Migration):
    dependencies = [("alerts", "0001_initial"), ("fleets", "0002_policies")]

    operations = [protect_table("alerts_alert", read=FLEET_MEMBER, update=FLEET_MEMBER)]
