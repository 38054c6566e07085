from django.db import migrations

from milepost.common.policies import ROW_USER, protect_table


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial"), ("fleets", "0002_policies")]

    operations = [
        # The membership table's own policy limits the subquery to the user's fleets.
        protect_table(
            "accounts_user",
            read="id = (SELECT current_user_id()) OR id IN (SELECT user_id FROM fleets_membership)",
            update="id = (SELECT current_user_id())",
        ),
        protect_table("accounts_signin", read=ROW_USER, delete=ROW_USER),
    ]
