from django.db import migrations

from milepost.common.policies import FLEET_OWNER, protect_table


class Migration(migrations.Migration):
    dependencies = [("fleets", "0002_policies"), ("ingest", "0001_initial")]

    operations = [protect_table("ingest_ingestkey", read=FLEET_OWNER, write=FLEET_OWNER)]
