"""Row-level policies for migrations. Every table calls `protect_table` when it is created.

Existing databases keep the predicates that they were migrated with, so changing one here also
needs a migration that alters its policies.
"""

from django.conf import settings
from django.db import migrations

NOBODY = "false"
EVERYBODY = "true"
ROW_USER = "user_id = (SELECT current_user_id())"
# An array lets PostgreSQL use the fleet_id index. With IN, it scans every fleet's rows.
FLEET_MEMBER = "fleet_id = ANY (ARRAY(SELECT member_fleet_ids()))"
FLEET_OWNER = "fleet_id = ANY (ARRAY(SELECT owned_fleet_ids()))"
# The vehicle table's own policy filters these subqueries. A function call per row is 10x slower.
VEHICLE_MEMBER = "vehicle_id IN (SELECT id FROM vehicles_vehicle)"
VEHICLE_OWNER = f"vehicle_id IN (SELECT id FROM vehicles_vehicle WHERE {FLEET_OWNER})"


def protect_table(
    table: str,
    *,
    read: str,
    write: str = NOBODY,
    insert: str | None = None,
    update: str | None = None,
    delete: str | None = None,
) -> migrations.RunSQL:
    """Limit the API role's access to `table` with one SQL predicate for each command.

    `write` is the default for `insert`, `update` and `delete`.
    """
    role = settings.DATABASE_API_ROLE
    clauses = {
        "select": f"USING ({read})",
        "insert": f"WITH CHECK ({insert or write})",
        "update": f"USING ({update or write}) WITH CHECK ({update or write})",
        "delete": f"USING ({delete or write})",
    }
    return migrations.RunSQL(
        sql=[
            f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY",
            f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table} TO {role}",
            *(
                f"CREATE POLICY api_{command} ON {table} FOR {command} TO {role} {clause}"
                for command, clause in clauses.items()
            ),
        ],
        reverse_sql=[
            *(f"DROP POLICY api_{command} ON {table}" for command in clauses),
            f"REVOKE ALL ON {table} FROM {role}",
        ],
    )
