from django.conf import settings
from django.db import migrations

ROLE = settings.DATABASE_API_ROLE

# A role belongs to the whole cluster, so another database may have created it already.
CREATE_ROLE = f"""
DO $$ BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{ROLE}') THEN
        CREATE ROLE {ROLE} NOLOGIN;
    END IF;
    IF NOT (SELECT rolsuper FROM pg_roles WHERE rolname = current_user) THEN
        GRANT {ROLE} TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$
"""

CREATE_CURRENT_USER_FUNCTION = """
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
AS $$ SELECT nullif(current_setting('milepost.user_id', true), '')::uuid $$
"""


class Migration(migrations.Migration):
    initial = True

    operations = [
        migrations.RunSQL([CREATE_ROLE], migrations.RunSQL.noop),
        migrations.RunSQL([CREATE_CURRENT_USER_FUNCTION], "DROP FUNCTION current_user_id"),
    ]
