import pytest
from django.conf import settings
from django.db import ProgrammingError, connection

from milepost.accounts.models import User
from milepost.common.row_security import (
    bypass_row_security,
    enforce_row_security,
    set_current_user,
)
from milepost.fleets.models import Fleet, Membership, Role
from milepost.ingest.keys import get_or_create_key
from milepost.ingest.models import IngestKey
from milepost.testing.trackers import build_fix, send_fixes
from milepost.tracking.models import LiveState, Position
from milepost.vehicles.models import Vehicle

# Django's own tables. The API role has no privilege on them.
FRAMEWORK_TABLES = {
    "accounts_user_groups",
    "accounts_user_user_permissions",
    "auth_group",
    "auth_group_permissions",
    "auth_permission",
    "django_admin_log",
    "django_content_type",
    "django_migrations",
    "django_session",
}


def query_column(sql, parameters=()):
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        return {row[0] for row in cursor.fetchall()}


def list_unprotected_tables():
    tables = query_column(
        """SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND NOT relispartition
        AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))"""
    )
    return tables - FRAMEWORK_TABLES


def switch_to_user(user):
    enforce_row_security()
    set_current_user(user.id)


def test_every_table_has_a_policy(db):
    assert list_unprotected_tables() == set()


def test_new_table_without_a_policy_is_detected(db):
    with connection.cursor() as cursor:
        cursor.execute("CREATE TABLE unprotected (id int)")

    assert list_unprotected_tables() == {"unprotected"}


def test_api_role_reads_no_table_without_row_security(db):
    readable_tables = query_column(
        """SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
        AND NOT relrowsecurity AND has_table_privilege(%s, oid, 'SELECT')""",
        [settings.DATABASE_API_ROLE],
    )

    assert readable_tables == set()


@pytest.mark.parametrize("model", [Vehicle, Position, LiveState, IngestKey])
def test_unfiltered_query_returns_no_row_of_another_fleet(model, vehicle, non_member):
    send_fixes(vehicle, build_fix(vehicle))

    switch_to_user(non_member)

    assert model.objects.count() == 0


@pytest.mark.parametrize("model", [Vehicle, Position, LiveState, Fleet])
def test_unfiltered_query_returns_the_rows_of_the_own_fleet(model, vehicle, member):
    send_fixes(vehicle, build_fix(vehicle))

    switch_to_user(member)

    assert model.objects.count() == 1


def test_user_sees_only_users_who_share_a_fleet(owner, member, non_member):
    switch_to_user(member)

    assert set(User.objects.all()) == {owner, member}


def test_query_without_a_user_returns_nothing(vehicle):
    enforce_row_security()

    assert Vehicle.objects.count() == 0


def test_member_reads_no_ingest_key(fleet, member):
    get_or_create_key(fleet.id)

    switch_to_user(member)

    assert IngestKey.objects.count() == 0


def test_user_cannot_join_another_fleet(fleet, non_member):
    switch_to_user(non_member)

    with pytest.raises(ProgrammingError, match="row-level security"):
        Membership.objects.create(fleet=fleet, user=non_member, role=Role.OWNER)


def test_member_cannot_promote_themselves(member):
    switch_to_user(member)

    assert Membership.objects.update(role=Role.OWNER) == 0


def test_bypass_ends_with_its_block(vehicle, non_member):
    switch_to_user(non_member)

    with bypass_row_security():
        count_inside = Vehicle.objects.count()

    assert (count_inside, Vehicle.objects.count()) == (1, 0)
