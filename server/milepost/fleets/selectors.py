from django.db.models import F, OuterRef, QuerySet, Subquery

from milepost.accounts.models import User
from milepost.fleets.models import Fleet, Membership, Role


def list_fleets(user: User) -> QuerySet[Fleet]:
    """Return the user's fleets, annotated with their `role` and the earliest `owner_id`."""
    owners = Membership.objects.filter(fleet=OuterRef("pk"), role=Role.OWNER).order_by("created_at")
    return Fleet.objects.filter(memberships__user=user).annotate(
        role=F("memberships__role"), owner_id=Subquery(owners.values("user_id")[:1])
    )
