from milepost.accounts.models import User
from milepost.common.row_security import bypass_row_security
from milepost.fleets.models import Fleet, Membership, Role
from milepost.realtime.events import publish_access_change


def create_fleet(owner: User, *, name: str, time_zone: str, unit: str) -> Fleet:
    # No policy can authorize the first membership of a fleet.
    with bypass_row_security():
        fleet = Fleet.objects.create(name=name, time_zone=time_zone, unit=unit)
        Membership.objects.create(fleet=fleet, user=owner, role=Role.OWNER)
    publish_access_change(owner.id)
    return fleet
