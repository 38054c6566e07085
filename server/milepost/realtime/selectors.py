from collections.abc import Collection
from uuid import UUID

from milepost.accounts.models import SignIn
from milepost.common.row_security import bypass_row_security
from milepost.realtime.events import get_fleet_room, get_user_room


def get_rooms_by_sign_in(sign_in_ids: Collection[UUID]) -> dict[UUID, set[str]]:
    """Return the rooms that each sign-in may join. An ended sign-in has no entry."""
    rooms_by_sign_in: dict[UUID, set[str]] = {}
    sign_ins = SignIn.objects.filter(id__in=sign_in_ids)
    with bypass_row_security():
        rows = list(sign_ins.values_list("id", "user_id", "user__memberships__fleet_id"))
    for sign_in_id, user_id, fleet_id in rows:
        rooms = rooms_by_sign_in.setdefault(sign_in_id, {get_user_room(user_id)})
        if fleet_id is not None:
            rooms.add(get_fleet_room(fleet_id))
    return rooms_by_sign_in
