from django.db import migrations

from milepost.common.policies import ROW_USER, protect_table


class Migration(migrations.Migration):
    dependencies = [("common", "0001_api_role"), ("support", "0001_initial")]

    operations = [
        protect_table("support_ticket", read=ROW_USER, insert=ROW_USER),
        migrations.RunSQL(
            "ALTER TABLE support_ticket ALTER COLUMN number RESTART WITH 1001",
            migrations.RunSQL.noop,
        ),
    ]
