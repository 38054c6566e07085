from django.db import migrations

from milepost.common.policies import EVERYBODY, protect_table


class Migration(migrations.Migration):
    dependencies = [("common", "0001_api_role"), ("places", "0001_initial")]

    operations = [
        protect_table(f"places_{name}", read=EVERYBODY)
        for name in ("townlist", "region", "cellchunk", "street", "house")
    ]
