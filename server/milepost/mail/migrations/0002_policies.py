from django.db import migrations

from milepost.common.policies import NOBODY, protect_table


class Migration(migrations.Migration):
    dependencies = [("common", "0001_api_role"), ("mail", "0001_initial")]

    operations = [protect_table("mail_outgoingmail", read=NOBODY)]
