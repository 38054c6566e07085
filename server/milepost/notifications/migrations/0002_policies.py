from django.db import migrations

from milepost.common.policies import FLEET_MEMBER, ROW_USER, protect_table

# The sign-in table's own policy limits the subquery to the user's sign-ins.
SIGN_IN_USER = "sign_in_id IN (SELECT id FROM accounts_signin)"


class Migration(migrations.Migration):
    dependencies = [("notifications", "0001_initial"), ("accounts", "0002_policies")]

    operations = [
        protect_table("notifications_notificationpreferences", read=ROW_USER, write=ROW_USER),
        protect_table("notifications_pushtoken", read=SIGN_IN_USER, write=SIGN_IN_USER),
        protect_table("notifications_push", read=f"{ROW_USER} AND {FLEET_MEMBER}", update=ROW_USER),
    ]
