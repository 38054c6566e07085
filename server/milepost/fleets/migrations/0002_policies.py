from django.db import migrations

from milepost.common.policies import FLEET_MEMBER, FLEET_OWNER, ROW_USER, protect_table

# SECURITY DEFINER, because a membership policy that reads its own table recurses.
CREATE_FUNCTIONS = """
CREATE FUNCTION member_fleet_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER ROWS 2
BEGIN ATOMIC
    SELECT fleet_id FROM fleets_membership WHERE user_id = current_user_id();
END;

CREATE FUNCTION owned_fleet_ids() RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER ROWS 2
BEGIN ATOMIC
    SELECT fleet_id FROM fleets_membership WHERE user_id = current_user_id() AND role = 'owner';
END;
"""


class Migration(migrations.Migration):
    dependencies = [("common", "0001_api_role"), ("fleets", "0001_initial")]

    operations = [
        migrations.RunSQL([CREATE_FUNCTIONS], "DROP FUNCTION member_fleet_ids, owned_fleet_ids"),
        protect_table(
            "fleets_fleet",
            read="id IN (SELECT member_fleet_ids())",
            update="id IN (SELECT owned_fleet_ids())",
        ),
        protect_table(
            "fleets_membership",
            read=FLEET_MEMBER,
            update=FLEET_OWNER,
            delete=f"{FLEET_OWNER} OR {ROW_USER}",
        ),
    ]
